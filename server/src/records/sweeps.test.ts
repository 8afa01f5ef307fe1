import { beforeEach, expect, test, vi } from 'vitest';
import { wipeAccount } from '../accounts/accounts';
import { withAccount } from '../accounts/withAccount';
import { SUBJECTS } from '../app/subjects';
import { deletion, readingChange, tankChange } from '../testing/changes';
import { serverForTest } from '../testing/forTest';
import { latestRecords } from './scan';
import { PAGES_AT_ONCE } from './sweeps';

const PAGES = 2 * PAGES_AT_ONCE + 1;

const onPageSwept = vi.fn();
let server, user, tank, kept;
beforeEach(async () => {
  onPageSwept.mockReset();
  const onRecordsDeleted = async (_, { kind }) =>
    kind === 'reading' && onPageSwept(onPageSwept.mock.calls.length + 1);
  server = await serverForTest({
    env: { LOG_LEVEL: 'silent' },
    subjects: [...SUBJECTS, { name: 'watcher', onRecordsDeleted }],
  });
  user = await server.signUp();
  const other = tankChange();
  await user.push((tank = tankChange()), other);
  await user.push((kept = readingChange(other.id)));
  // Each push makes a page.
  for (let page = 0; page < PAGES; page++)
    await user.push(readingChange(tank.id));
});

const readings = () =>
  latestRecords(server.context, user.account, 'reading', { most: 99 });
const markersSince = async (cursor) =>
  (await user.pull(cursor)).changes.filter((change) => change.deleted);

test("another account's write gets in while a long history is deleted", async () => {
  const neighbour = await server.signUp();
  const { cursor } = await user.pull();
  let turn;
  onPageSwept.mockImplementation(async (page) => {
    if (page === 1)
      turn = withAccount(server.context, neighbour.account, async () => 'had');
    // Were the deletion one transaction, SQLite would stay here for ever.
    if (page === PAGES) await turn;
  });
  await user.push(deletion(tank));
  expect(await turn).toBe('had');
  expect(await markersSince(cursor)).toHaveLength(1 + PAGES);
  expect(await readings()).toMatchObject([{ id: kept.id }]);
});

test("a tank's deletion that is cut short is finished after a restart", async () => {
  onPageSwept.mockImplementation((page) => {
    if (page === PAGES_AT_ONCE + 1) throw new Error('Broken on purpose');
  });
  expect(await user.push(deletion(tank))).toMatchObject([
    { status: 'applied' },
  ]);
  const { cursor } = await user.pull();

  await server.restart();
  await server.runJobs();
  expect(await markersSince(cursor)).toHaveLength(PAGES - PAGES_AT_ONCE);
  expect(await readings()).toMatchObject([{ id: kept.id }]);
});

test('a wipe that is cut short is finished too', async () => {
  const rowsLeft = async (table) =>
    (await server.context.db.selectFrom(table).selectAll().execute()).length;
  await withAccount(server.context, user.account, (transaction) =>
    wipeAccount({ ...transaction, afterCommit() {} }, user.account),
  );
  expect(await rowsLeft('records')).toBeGreaterThan(PAGES);

  await server.runJobs();
  for (const table of ['records', 'recordPages', 'accountSweeps'])
    expect(await rowsLeft(table)).toBe(0);
});

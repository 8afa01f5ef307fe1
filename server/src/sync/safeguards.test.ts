import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
} from 'vitest';
import { LIMITS } from '@reef/core/limits';
import { HOUR } from '@reef/core/time/zoned';
import { withAccount } from '../accounts/withAccount';
import { storeVersions } from '../records/recordTable';
import { toVersion } from '../records/version';
import {
  change,
  deletion,
  edited,
  iso,
  readingChange,
  tankChange,
} from '../testing/changes';
import { startTestServer } from '../testing/testServer';

let server, user, tank;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  user = await server.signUp();
  tank = tankChange();
  await user.push(tank);
});

const outcomes = (results) =>
  results.map(({ status, error }) => error?.code ?? status);
const liveData = async () =>
  (await user.pull()).changes.flatMap(({ data }) => data ?? []);

/** Stores a version unchecked, as an earlier release did. */
const plant = (version) =>
  withAccount(server.context, user.account, (transaction) =>
    storeVersions(transaction, [version], new Map()),
  );

test('a push that names a cursor applies only if nothing has happened since', async () => {
  const { cursor: since } = await user.pull();
  const push = () =>
    user.post('/sync/push', { since, changes: [readingChange(tank.id)] });
  expect((await push()).status).toBe(200);
  expect(await push()).toMatchObject({
    status: 409,
    body: { error: { code: 'pull_first' } },
  });
  expect(await liveData()).toHaveLength(2);
});

test('unknown fields and the dates of fields are kept, but no second id or owner', async () => {
  const later = {
    ...edited(tank, { lighting: { hours: [9, 21] } }),
    fieldStamps: { '*': 1, lighting: 2 },
  };
  await user.push(
    edited(later, { id: tank.id, ownerId: user.id, tankId: 7 }, 0),
  );
  expect((await user.pull()).changes).toEqual([later]);
});

test('a stamp from when the clock was fast does not block later edits', async () => {
  server.advanceClock(8 * HOUR);
  const whileFast = edited(tank, { name: 'Fast' }, 8 * HOUR);
  await user.signIn();
  await user.push(whileFast);
  server.advanceClock(-8 * HOUR);
  await user.signIn();
  const results = await user.push(
    edited(whileFast, { name: 'Corrected' }),
    whileFast,
  );
  expect(outcomes(results)).toEqual(['applied', 'stale']);
  expect(await liveData()).toMatchObject([{ name: 'Corrected' }]);
});

describe('an expense with a receipt', () => {
  let expense, receipt;
  beforeEach(async () => {
    const tankId = tank.id;
    expense = change('expense', {
      tankId,
      category: 'food',
      amount: 5,
      currency: 'EUR',
      date: '2026-03-09',
    });
    receipt = change('media', {
      tankId,
      expenseId: expense.id,
      kind: 'photo',
      storagePath: '',
      corrected: false,
    });
    await user.push(receipt, expense);
  });
  const untanked = (record) => edited(record, { tankId: undefined });
  const tanksLeft = async () => (await liveData()).map(({ tankId }) => tankId);

  test('moved to no tank outlives its old tank, in whatever order it is sent', async () => {
    await user.push(deletion(tank), untanked(receipt), untanked(expense));
    expect(await tanksLeft()).toEqual([undefined, undefined]);
  });

  test('takes a receipt that was left behind out of the tank too', async () => {
    await user.push(untanked(expense));
    await user.push(deletion(tank));
    expect(await tanksLeft()).toEqual([undefined, undefined]);
  });

  test('keeps a receipt that names no tank but was filed under the old one', async () => {
    await user.push(untanked(receipt));
    await user.push(untanked(expense));
    await user.push(deletion(tank));
    expect(await tanksLeft()).toEqual([undefined, undefined]);
  });

  test('stays where it is when moved into a deleted tank', async () => {
    const frag = tankChange('Frag');
    await user.push(frag, deletion(frag));
    expect(await user.push(edited(expense, { tankId: frag.id }))).toMatchObject(
      [{ status: 'stale', current: expense }],
    );
  });
});

describe('size', () => {
  const hugeStamp = () =>
    iso(Date.now()).replace('Z', `${'0'.repeat(3_000_000)}Z`);

  test('is checked for the whole change, and depth too', async () => {
    const marker = { ...deletion(tank), updatedAt: hugeStamp() };
    const fieldStamps = Object.fromEntries(
      Array.from({ length: 5_000 }, (_, n) => [`field${n}`, n]),
    );
    const nested = JSON.parse('['.repeat(40) + ']'.repeat(40));
    const results = await user.push(
      marker,
      { ...edited(tank), fieldStamps },
      edited(tank, { nested }),
    );
    expect(outcomes(results)).toEqual([
      'too_large',
      'too_large',
      'invalid_record',
    ]);
  });

  test('of a stored page never leaves a pull empty with more to come', async () => {
    await plant(
      toVersion({
        ...deletion(readingChange(tank.id)),
        updatedAt: hugeStamp(),
      }),
    );
    await user.push(readingChange(tank.id));
    const sizes = [];
    for (
      let page = { cursor: '', hasMore: true };
      page.hasMore && sizes.length < 9;
    ) {
      page = (await user.get(`/sync/pull?since=${page.cursor}`)).body;
      sizes.push(page.changes.length);
    }
    expect(sizes).toEqual([1, 1, 1]);
  });

  test('a long list of faults is refused with the first', async () => {
    const map = () =>
      change('parMap', {
        tankId: tank.id,
        mediaId: tank.id,
        createdAt: tank.updatedAt,
        points: Array(21_000).fill({}),
      });
    const results = await user.push(Array.from({ length: 79 }, map));
    expect(new Set(results.map(({ error }) => error.message)).size).toBe(1);
    expect(results[0].error.message).toMatch(/^points/);
  });
});

describe('the quota', () => {
  const account = (query) => query.where('number', '=', user.account.number);
  const usage = () =>
    account(server.context.db.selectFrom('accounts'))
      .select(['recordCount', 'recordBytes'])
      .executeTakeFirst();
  const setUsage = (used) =>
    account(server.context.db.updateTable('accounts')).set(used).execute();

  test('counts every record and marker, at its stored size', async () => {
    const frag = tankChange('Frag');
    const readings = [tank, tank, frag].map(({ id }) => readingChange(id));
    await user.push(frag, ...readings, deletion(readingChange(tank.id)));
    await user.push(
      edited(readings[0], { note: 'x'.repeat(4_000) }),
      deletion(frag),
    );
    const pages = await server.context.db
      .selectFrom('recordPages')
      .select('sealed')
      .where('account', '=', user.account.number)
      .execute();
    expect(await usage()).toEqual({
      recordCount: 6,
      recordBytes: pages.reduce((sum, { sealed }) => sum + sealed.length, 0),
    });
  });

  test.each([
    { recordCount: LIMITS.accountRecords },
    { recordBytes: LIMITS.accountRecordBytes },
  ])('at %j refuses new records and markers, but no edit', async (used) => {
    await setUsage(used);
    const unknown = readingChange(tank.id);
    expect(
      outcomes(await user.push(unknown, deletion(unknown), edited(tank))),
    ).toEqual(['account_full', 'account_full', 'applied']);
  });

  test('that edits have overrun still takes a delete', async () => {
    await setUsage({ recordBytes: LIMITS.accountRecordBytes * 1.5 });
    expect(outcomes(await user.push(edited(tank), deletion(tank)))).toEqual([
      'account_full',
      'applied',
    ]);
  });
});

import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { wipeAccount } from '../accounts/accounts';
import {
  deletion,
  edited,
  readingChange,
  tankChange,
} from '../testing/changes';
import { serverForTest } from '../testing/forTest';
import { openPage } from './pageCodec';

/** Every value of every table, as text. */
async function dump({ context: { db } }) {
  const values = [];
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(db);
    values.push(...rows.flatMap(Object.values));
  }
  return values.join('\n');
}

const filesIn = (folder) =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => readFileSync(join(entry.parentPath, entry.name), 'latin1'))
    .join('\n');

const pagesOf = ({ context }, { account }) =>
  context.db
    .selectFrom('recordPages')
    .selectAll()
    .where('account', '=', account.number)
    .execute();

test("no account reads or changes another's records, whatever ids it sends", async () => {
  const server = await serverForTest();
  const [owner, other] = [await server.signUp(), await server.signUp()];
  const tank = tankChange('Private reef');
  const reading = readingChange(tank.id);
  await owner.push(tank, reading);
  const before = await owner.pull();

  const older = edited(tank, { name: 'Theirs', ownerId: owner.id }, -1000);
  const results = await other.push(
    older,
    edited(reading, { value: 1 }),
    readingChange(tank.id),
    deletion(tank),
  );
  expect(results.map(({ status }) => status)).toEqual(Array(4).fill('applied'));
  expect(
    JSON.stringify([
      results,
      await other.pull(),
      (await other.get(`/sync/pull?since=${before.cursor}`)).body,
    ]),
  ).not.toContain('Private reef');
  expect(await owner.pull()).toEqual(before);
  expect((await owner.push(readingChange(tank.id)))[0].status).toBe('applied');
});

test("no tank name, reading, password or token is in the server's files or tables", async () => {
  const server = await serverForTest();
  const user = await server.signUp();
  const tank = tankChange('Secret lagoon');
  const takenAt = '2021-07-14T09:26:53.000Z';
  await user.push(tank, readingChange(tank.id, { value: 8.31415, takenAt }));

  const stored = (await dump(server)) + filesIn(server.env.DATA_DIR);
  expect(stored).toContain(user.email);
  const { refreshToken, storeKey } = user.session;
  for (const secret of [
    'Secret lagoon',
    'alkalinity',
    '8.31415',
    takenAt,
    String(Date.parse(takenAt)),
    user.password,
    refreshToken.split('.')[1],
    storeKey,
    server.env.MASTER_KEY,
  ]) {
    expect(stored.includes(secret), secret).toBe(false);
  }
});

test('what was edited or deleted is gone even for one who has the key', async () => {
  const server = await serverForTest();
  const user = await server.signUp();
  const [kept, doomed] = [tankChange('Old name'), tankChange('Doomed')];
  const removed = readingChange(kept.id, { note: 'Removed' });
  await user.push(
    kept,
    doomed,
    removed,
    readingChange(kept.id, { note: 'Neighbour' }),
    readingChange(doomed.id, { note: 'Swept' }),
  );
  await user.push(
    edited(kept, { name: 'New name' }),
    deletion(removed),
    deletion(doomed),
  );

  const opened = (await pagesOf(server, user))
    .map((page) => JSON.stringify(openPage(user.account, page)))
    .join();
  expect(opened).toContain('Neighbour');
  expect(opened).not.toMatch(/Old name|Doomed|Removed|Swept/);
});

test('the sealed bytes of a deleted record leave the files too', async () => {
  const server = await serverForTest({ embedded: true });
  const user = await server.signUp();
  const tank = tankChange();
  await user.push(tank);
  const [{ sealed }] = await pagesOf(server, user);
  const onDisk = () =>
    filesIn(server.env.DATA_DIR).includes(sealed.toString('latin1'));
  expect(onDisk()).toBe(true);
  await user.push(deletion(tank));
  await server.runJobs();
  expect(onDisk()).toBe(false);
});

test("a page opens only under its own account's key and number", async () => {
  const server = await serverForTest();
  const [owner, other] = [await server.signUp(), await server.signUp()];
  await owner.push(tankChange('Mine'));
  const [page] = await pagesOf(server, owner);
  expect(openPage(owner.account, page)[0].data.name).toBe('Mine');
  expect(() => openPage(other.account, page)).toThrow();
  expect(() => openPage(owner.account, { ...page, number: 2 })).toThrow();
});

test('a wipe leaves nothing of the account, and all of the others', async () => {
  const server = await serverForTest();
  const [leaver, stayer] = [await server.signUp(), await server.signUp()];
  const tank = tankChange();
  await stayer.push(tank);
  await leaver.push(tank, readingChange(tank.id));
  await wipeAccount(server.context, leaver.account);

  expect(await dump(server)).not.toMatch(
    new RegExp(`${leaver.id}|${leaver.email}`),
  );
  expect(await pagesOf(server, leaver)).toEqual([]);
  expect(
    await server.context.db.selectFrom('records').selectAll().execute(),
  ).toHaveLength(1);
  expect((await leaver.get('/sync/pull')).status).toBe(401);
  expect((await stayer.pull()).changes).toEqual([tank]);
});

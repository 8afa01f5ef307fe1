import { existsSync } from 'node:fs';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { DAY, HOUR } from '@reef/core/time/zoned';
import { findAccount } from '../accounts/accounts';
import { tankWithPi } from '../controllers/testing/linkedTank';
import { accountFolder } from '../media/folders';
import { mediaForm, PHOTO } from '../media/testing/uploads';
import { latestRecords } from '../records/scan';
import { tankChange } from '../testing/changes';
import { startTestServer } from '../testing/testServer';

let server, user;
beforeEach(async () => {
  server = await startTestServer();
  user = await server.signUp();
  await user.push(tankChange());
});
afterEach(() => server.close());

const askToDelete = (password = user.password) =>
  user.delete('/account', { password });
const tanksOf = ({ account }) =>
  latestRecords(server.context, account, 'tank', { most: 99 });
async function wait(ms) {
  server.advanceClock(ms);
  await server.runJobs();
}

test('a wrong password changes nothing, and guesses run out', async () => {
  for (let guess = 0; guess < 10; guess++)
    expect((await askToDelete('wrong')).status).toBe(403);
  expect((await askToDelete()).status).toBe(429);
  expect((await user.get('/account')).body.wipeAt).toBeNull();
});

test('deleting signs out every device', async () => {
  const otherDevice = { ...user.session };
  await user.signIn();
  expect((await askToDelete()).status).toBe(200);
  expect((await user.get('/account')).status).toBe(401);
  expect((await server.post('/auth/refresh', otherDevice)).status).toBe(401);
});

test('the account is wiped after seven days, not before, and no other', async () => {
  const neighbour = await server.signUp();
  await neighbour.push(tankChange());
  const { wipeAt } = (await askToDelete()).body;

  await wait(7 * DAY - HOUR);
  expect((await user.signIn()).user.wipeAt).toBe(wipeAt);
  expect((await askToDelete()).body.wipeAt).toBe(wipeAt);
  expect(await tanksOf(user)).toHaveLength(1);

  await wait(HOUR);
  expect(await findAccount(server.context, { id: user.id })).toBeUndefined();
  expect(await tanksOf(user)).toEqual([]);
  expect(await tanksOf(neighbour)).toHaveLength(1);
  expect((await (await server.signUp(user.email)).pull()).changes).toEqual([]);
});

test('a wipe leaves no media file, credential, key or other row of the account', async () => {
  const { server, keeper, link } = await tankWithPi();
  await link();
  await keeper.post('/media', mediaForm(PHOTO));
  const { db } = server.context;
  async function remains() {
    const found = [];
    for (const { name, columns } of await db.introspection.getTables()) {
      const owner = columns.find((column) => /^account/.test(column.name));
      const rows = await db.selectFrom(name).selectAll().execute();
      // A purchase stays, without its owner.
      if (rows.some((row) => name === 'accounts' || row[owner?.name]))
        found.push(name);
    }
    if (existsSync(accountFolder(server.context, keeper.account)))
      found.push('files');
    return found;
  }

  await keeper.delete('/account', { password: keeper.password });
  expect(await remains()).toEqual(
    expect.arrayContaining([
      'accounts',
      'controllerSecrets',
      'mediaFiles',
      'records',
      'recordPages',
      'files',
    ]),
  );
  server.advanceClock(7 * DAY);
  await server.runJobs();
  expect(await remains()).toEqual([]);
});

test('keeping the account calls the wipe off', async () => {
  await askToDelete();
  await user.signIn();
  expect((await user.post('/account/keep')).body.wipeAt).toBeNull();
  await wait(8 * DAY);
  expect(await tanksOf(user)).toHaveLength(1);
});

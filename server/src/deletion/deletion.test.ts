import { afterEach, beforeEach, expect, test } from 'vitest';
import { DAY, HOUR } from '@reef/core/time/zoned';
import { findAccount } from '../accounts/accounts';
import { listRecords } from '../records/read';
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
const tanksOf = ({ account }) => listRecords(server.context, account, 'tank');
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

test('keeping the account calls the wipe off', async () => {
  await askToDelete();
  await user.signIn();
  expect((await user.post('/account/keep')).body.wipeAt).toBeNull();
  await wait(8 * DAY);
  expect(await tanksOf(user)).toHaveLength(1);
});

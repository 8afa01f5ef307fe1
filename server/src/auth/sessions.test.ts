import { expect, test } from 'vitest';
import { MINUTE } from '@reef/core/time/zoned';
import { serverForTest } from '../testing/forTest';
import { MOST_SESSIONS, openSession } from './sessions';

test('past 1,000 sessions, the one unused the longest ends', async () => {
  const server = await serverForTest();
  const [user, other] = [await server.signUp(), await server.signUp()];
  const openMore = (count) =>
    server.context.db.transaction().execute(async (db) => {
      for (let opened = 0; opened < count; opened += 1)
        await openSession({ ...server.context, db }, user.account);
    });
  server.advanceClock(MINUTE);
  await openMore(MOST_SESSIONS - 1);
  expect((await user.get('/account')).status).toBe(200);
  await openMore(1);
  expect((await user.get('/account')).status).toBe(401);
  expect((await other.get('/account')).status).toBe(200);
});

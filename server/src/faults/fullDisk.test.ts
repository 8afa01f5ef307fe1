import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { manyReadings, tankChange } from '../testing/changes';
import { serverForTest } from '../testing/forTest';

test('a full disk refuses a push whole, and takes it once there is room', async () => {
  const server = await serverForTest({
    embedded: true,
    env: { LOG_LEVEL: 'silent' },
  });
  const allowPages = (count) =>
    sql.raw(`pragma max_page_count = ${count}`).execute(server.context.db);
  const user = await server.signUp();
  const tank = tankChange();
  await user.push(tank);

  // SQLite fails at its page limit just as it does on a full disk.
  await allowPages(1);
  const changes = manyReadings(tank.id, 1000);
  const refused = await user.post('/sync/push', { changes });
  expect(refused.status).toBe(507);
  expect(refused.body.error).toEqual({
    code: 'storage_full',
    message: expect.stringContaining('not saved'),
  });
  expect((await user.pull()).changes).toEqual([tank]);

  await allowPages(1e6);
  await user.push(changes);
  expect((await user.pull()).changes).toHaveLength(1001);
});

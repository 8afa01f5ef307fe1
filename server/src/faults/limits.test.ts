import { gzipSync } from 'node:zlib';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { LIMITS } from '@reef/core/limits';
import {
  change,
  deletion,
  edited,
  manyReadings,
  readingChange,
  tankChange,
} from '../testing/changes';
import { buildCommandLine } from '../testing/commandLine';
import { serverForTest } from '../testing/forTest';
import { createStorage } from '../testing/storage';

const MB = 1024 * 1024;
const json = { 'content-type': 'application/json' };
const gzip = { ...json, 'content-encoding': 'gzip' };
const tank = tankChange();

let cli, storage, server, user;
beforeAll(async () => {
  cli = buildCommandLine();
  storage = await createStorage();
  server = await cli.serve({
    ...storage.env,
    NODE_OPTIONS: '--max-old-space-size=192',
  });
  user = await server.signUp();
  await user.push(tank);
});
afterEach(async () => expect((await user.pull()).changes).toEqual([tank]));
afterAll(async () => {
  await server.stop();
  await storage.remove();
  cli.remove();
});

function expectRefusal({ status, body }, limit) {
  expect(status).toBe(413);
  expect(body.error).toEqual({
    code: 'too_large',
    message: expect.stringContaining(limit),
  });
}

test('a push of 1,001 changes', async () => {
  const changes = manyReadings(tank.id, LIMITS.pushChanges + 1);
  expectRefusal(await user.post('/sync/push', { changes }), '1,000 changes');
});

test('a push of as many changes as fit in 5 MB', async () => {
  const body = `{"changes":[${'{},'.repeat(1_700_000)}{}]}`;
  expectRefusal(await user.post('/sync/push', body, json), '1,000 changes');
});

test.each([5 * MB + 1, 64 * MB])('a push of %i bytes', async (size) => {
  expectRefusal(
    await user.post('/sync/push', Buffer.alloc(size, ' '), json),
    '5 MB',
  );
});

test('a push that unpacks to 2 GB', async () => {
  const bomb = Buffer.concat(
    Array(256).fill(gzipSync(Buffer.alloc(8 * MB, ' '))),
  );
  expectRefusal(await user.post('/sync/push', bomb, gzip), '5 MB');
});

test('a sign-in of 2 MB', async () => {
  expectRefusal(
    await server.post('/auth/login', Buffer.alloc(2 * MB, ' '), json),
    '128 KB',
  );
});

test('a record over 64 KB, however it is made up', async () => {
  const parMap = (points) =>
    change('parMap', {
      tankId: tank.id,
      mediaId: tank.id,
      createdAt: tank.updatedAt,
      points,
    });
  const changes = [
    parMap(Array(4000).fill({ x: 0.5, y: 0.5, par: 200 })),
    parMap(Array(500_000).fill({})),
    parMap('NESTED'),
    readingChange(tank.id, { note: '🐠'.repeat(17_000) }),
  ];
  const nested = '['.repeat(200_000) + ']'.repeat(200_000);
  const body = JSON.stringify({ changes }).replace('"NESTED"', nested);
  const { results } = (await user.post('/sync/push', body, json)).body;
  expect(results.map(({ error }) => error.message)).toEqual(
    Array(4).fill('One record may be at most 64 KB'),
  );
});

test('a full account takes edits and deletes, but no new record', async () => {
  const { context, signUp } = await serverForTest();
  const keeper = await signUp();
  const [last, extra] = manyReadings(tank.id, 2);
  await context.db
    .updateTable('accounts')
    .set({ recordCount: LIMITS.accountRecords - 1 })
    .execute();

  const results = await keeper.push(last, extra, edited(last));
  expect(results.map(({ status }) => status)).toEqual([
    'applied',
    'rejected',
    'applied',
  ]);
  expect(results[1].error.message).toContain('5 million records');
  expect((await keeper.push(extra))[0].status).toBe('rejected');
  expect((await keeper.push(deletion(last, 5)))[0].status).toBe('applied');
});

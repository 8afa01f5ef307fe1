import { existsSync, renameSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { DAY } from '@reef/core/time/zoned';
import { SUBJECTS } from '../app/subjects';
import { tankChange } from '../testing/changes';
import { buildCommandLine } from '../testing/commandLine';
import { serverForTest, storageForTest } from '../testing/forTest';
import { startTestServer } from '../testing/testServer';

/** Stands for an older version: it lacks one of today's migrations. */
const OLDER = SUBJECTS.filter(({ name }) => name !== 'controllers');

async function olderServer(embedded) {
  const storage = await storageForTest({ embedded });
  const env = { ...storage.env, LOG_LEVEL: 'error' };
  const server = await startTestServer({ env, subjects: OLDER });
  const user = await server.signUp();
  const tank = tankChange();
  await user.push(tank);
  const { cursor } = await user.pull();
  await server.close();
  const copy = join(env.DATA_DIR, 'before-upgrade.sqlite');
  return { ...storage, env, user, tank, cursor, copy };
}

test("a newer version's backup leaves the database to the older one", async () => {
  const cli = buildCommandLine();
  onTestFinished(cli.remove);
  const { folder, env, user, cursor, copy } = await olderServer(false);
  const backup = ['backup', join(folder, 'backup')];
  expect((await cli.run(backup, env, 'a passphrase')).code).toBe(0);

  const older = await serverForTest({ env, subjects: OLDER });
  expect(await user.at(older).pull(cursor)).toEqual({ changes: [], cursor });
  expect(existsSync(copy)).toBe(false);
});

test('the copy kept before a migration is the way back', async () => {
  const { env, user, tank, cursor, copy } = await olderServer(true);
  await (await startTestServer({ env })).close();
  await expect(startTestServer({ env, subjects: OLDER })).rejects.toThrow(
    'A newer version has upgraded this database',
  );

  renameSync(copy, join(env.DATA_DIR, 'reef.sqlite'));
  const back = user.at(await serverForTest({ env, subjects: OLDER }));
  expect((await back.get(`/sync/pull?since=${cursor}`)).status).toBe(410);
  expect((await back.pull()).changes).toEqual([tank]);
});

test('that copy is removed after 30 days', async () => {
  const { env, copy } = await olderServer(true);
  const server = await serverForTest({ env });
  const isKeptAfter = async (days) => {
    server.advanceClock(days * DAY);
    await server.runJobs();
    return existsSync(copy);
  };
  expect(await isKeptAfter(29)).toBe(true);
  expect(await isKeptAfter(2)).toBe(false);
});

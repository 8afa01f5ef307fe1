import {
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  mkdirSync,
} from 'node:fs';
import { once } from 'node:events';
import { request } from 'node:http';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { manyReadings, tankChange } from './testing/changes';
import { buildCommandLine } from './testing/commandLine';
import { storageForTest } from './testing/forTest';

let cli;
beforeAll(() => void (cli = buildCommandLine()));
afterAll(() => cli.remove());

test('the master key is made once, apart from the data, and must match it', async () => {
  const { MASTER_KEY: anotherKey, ...env } = (await storageForTest()).env;
  const first = await cli.serve(env, []);
  const user = await first.signUp();
  await user.push(tankChange('Kept'));
  expect(await first.stop()).toMatchObject({ code: 0, stderr: '' });

  const keyFile = join(env.CONFIG_DIR, 'master.key');
  expect(statSync(keyFile).mode & 0o777).toBe(0o600);
  for (const name of readdirSync(env.DATA_DIR))
    expect(statSync(join(env.DATA_DIR, name)).mode & 0o077).toBe(0);
  const MASTER_KEY = readFileSync(keyFile, 'utf8').trim();
  rmSync(keyFile);
  expect(await cli.run(['serve'], env)).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^The master key .* is missing/),
  });
  expect(readdirSync(env.CONFIG_DIR)).toEqual([]);
  expect(
    await cli.run(['serve'], { ...env, MASTER_KEY: anotherKey }),
  ).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^The master key in MASTER_KEY is wrong/),
  });

  const second = await cli.serve({ ...env, MASTER_KEY });
  expect((await user.at(second).pull()).changes[0].data.name).toBe('Kept');
  await second.stop();
});

test.each([
  [{ PORT: 'eighty' }, 'PORT: Must be a whole number from 0 to 65535'],
  [{ MASTER_KEY: 'c2hvcnQ=' }, 'must be 32 bytes in base64'],
  [{ TRUST_PROXY: 'everyone' }, 'TRUST_PROXY: '],
])('the setting %o stops the start with one line', async (setting, message) => {
  const { env } = await storageForTest();
  const { code, stderr } = await cli.run(['serve'], { ...env, ...setting });
  expect(code).toBe(1);
  expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(message)]);
});

test('a client that hangs up is not logged as an error', async () => {
  const server = await cli.serve((await storageForTest()).env);
  const user = await server.signUp();
  // Each time the hang-up races the compressed answer.
  for (let time = 0; time < 20; time++) {
    const sending = request(`${server.url}/sync/push`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${user.session.accessToken}`,
        'content-type': 'application/json',
        'accept-encoding': 'gzip',
      },
    }).on('error', () => {});
    const changes = manyReadings(tankChange().id, 50);
    await once(sending.end(JSON.stringify({ changes })), 'finish');
    sending.destroy();
    await user.push(changes);
  }
  expect(await server.stop()).toMatchObject({ code: 0, stderr: '' });
});

test("an operator's command on the wrong folder says so, and makes nothing", async () => {
  const { folder, env } = await storageForTest({ embedded: true });
  expect(await cli.run(['grant', 'keeper@example.com'], env)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Set DATA_DIR as the server has it'),
  });
  expect(readdirSync(folder)).toEqual([]);
});

test('the demo serves, holds its port, and leaves nothing behind', async () => {
  const { folder, env } = await storageForTest();
  const TMPDIR = join(folder, 'tmp');
  mkdirSync(TMPDIR);
  const demo = await cli.serve({ ...env, TMPDIR }, ['demo']);
  expect((await demo.get('/health')).body.demo).toBe(true);
  expect(readdirSync(folder)).toEqual(['tmp']);

  const clash = await cli.run(['serve'], {
    ...env,
    PORT: new URL(demo.url).port,
  });
  expect(clash).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Set HOST or PORT'),
  });
  await demo.stop('SIGINT');
  expect(readdirSync(TMPDIR)).toEqual([]);
});

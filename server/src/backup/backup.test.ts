import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { readingChange, tankChange } from '../testing/changes';
import { buildCommandLine } from '../testing/commandLine';
import { serverForTest, storageForTest } from '../testing/forTest';
import { POSTGRES_URL } from '../testing/storage';

const PASSPHRASE = 'four tangs in a row\n';
const PHOTO = join('media', 'account', 'photo');

let cli;
beforeAll(() => void (cli = buildCommandLine()));
afterAll(() => cli.remove());

/** Backs up a serving server, and gives a machine with no data and no key. */
async function backedUp({ embedded = true } = {}) {
  const server = await serverForTest({ embedded });
  const user = await server.signUp();
  const tank = tankChange('Backed up');
  await user.push(tank);
  mkdirSync(join(server.env.DATA_DIR, PHOTO, '..'), { recursive: true });
  writeFileSync(join(server.env.DATA_DIR, PHOTO), 'sealed bytes');

  const { folder, env } = await storageForTest({ embedded: true });
  const backup = join(folder, 'backup');
  expect(
    await cli.run(['backup', backup], server.env, PASSPHRASE),
  ).toMatchObject({ code: 0 });
  return { server, user, tank, backup, empty: { ...env, MASTER_KEY: '' } };
}

const refusal = (message) => ({
  code: 1,
  stderr: expect.stringContaining(message),
});

test('a restore brings everything back, and devices are told to resend', async () => {
  const { server, user, tank, backup, empty } = await backedUp();
  const atBackup = (await user.pull()).cursor;
  const later = readingChange(tank.id);
  await user.push(later);
  expect(readFileSync(join(backup, 'backup.json'), 'utf8')).not.toContain(
    server.env.MASTER_KEY,
  );

  expect(await cli.run(['restore', backup], empty, PASSPHRASE)).toMatchObject({
    code: 0,
  });
  expect(readFileSync(join(empty.DATA_DIR, PHOTO), 'utf8')).toBe(
    'sealed bytes',
  );
  const restored = user.at(await serverForTest({ env: empty }));
  expect((await restored.get(`/sync/pull?since=${atBackup}`)).status).toBe(410);
  expect((await restored.pull()).changes).toEqual([tank]);
  await restored.signIn();
  await restored.push(tank, later);
  expect((await restored.pull()).changes).toEqual([tank, later]);
});

test('nothing is replaced, and a refused restore writes nothing', async () => {
  const { server, backup, empty } = await backedUp();
  const restore = (env, passphrase = PASSPHRASE) =>
    cli.run(['restore', backup], env, passphrase);
  expect(
    await cli.run(['backup', backup], server.env, PASSPHRASE),
  ).toMatchObject(refusal('is not empty'));
  expect(await cli.run(['backup', backup], empty, PASSPHRASE)).toMatchObject(
    refusal('There is no database'),
  );
  expect(await restore(server.env)).toMatchObject(
    refusal('already holds a database'),
  );
  expect(await restore(empty, '')).toMatchObject(refusal('BACKUP_PASSPHRASE'));
  expect(
    await restore({ ...empty, BACKUP_PASSPHRASE: 'a guess' }),
  ).toMatchObject(refusal('passphrase is wrong'));
  expect(
    await restore({
      ...empty,
      MASTER_KEY: Buffer.alloc(32).toString('base64'),
    }),
  ).toMatchObject(refusal('Another master key'));

  truncateSync(join(backup, 'reef.sqlite'), 20_000);
  expect(await restore(empty)).toMatchObject(refusal('malformed'));
  expect(readdirSync(empty.DATA_DIR)).toEqual([]);
  expect(existsSync(empty.CONFIG_DIR)).toBe(false);
});

test.runIf(POSTGRES_URL)(
  'on PostgreSQL it carries the key and the media, and ends old cursors',
  async () => {
    const { server, user, tank, backup, empty } = await backedUp({
      embedded: false,
    });
    const { cursor } = await user.pull();
    const env = { ...empty, DATABASE_URL: server.env.DATABASE_URL };
    expect(await cli.run(['restore', backup], env, PASSPHRASE)).toMatchObject({
      code: 0,
    });
    expect(existsSync(join(env.DATA_DIR, PHOTO))).toBe(true);
    const restored = user.at(await serverForTest({ env }));
    expect((await restored.get(`/sync/pull?since=${cursor}`)).status).toBe(410);
    expect((await restored.pull()).changes).toEqual([tank]);
  },
);

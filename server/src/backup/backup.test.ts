import {
  cpSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { DAY } from '@reef/core/time/zoned';
import { findAccount } from '../accounts/accounts';
import { mediaForm, VIDEO } from '../media/testing/uploads';
import { readingChange, tankChange } from '../testing/changes';
import { signUpAt } from '../testing/client';
import { buildCommandLine } from '../testing/commandLine';
import { serverForTest, storageForTest } from '../testing/forTest';
import { POSTGRES_URL } from '../testing/storage';

const PASSPHRASE = 'four tangs in a row\n';

// A test here starts up to eight processes.
vi.setConfig({ testTimeout: 180_000 });

let cli;
beforeAll(() => void (cli = buildCommandLine()));
afterAll(() => cli.remove());

/** Backs up a serving server, and gives a machine with no data and no key. */
async function backedUp({ embedded = true, prepare = undefined } = {}) {
  const server = await serverForTest({ embedded });
  const user = await server.signUp();
  const tank = tankChange('Backed up');
  await user.push(tank);
  const { id } = (await user.post('/media', mediaForm(VIDEO))).body;
  const video = { id, path: `media/${user.id}/${id}.original` };
  await prepare?.(server, user);

  const { folder, env } = await storageForTest({ embedded: true });
  const backup = join(folder, 'backup');
  expect(
    await cli.run(['backup', backup], server.env, PASSPHRASE),
  ).toMatchObject({ code: 0 });
  const { DATABASE_URL } = server.env;
  const empty = { ...env, MASTER_KEY: '', DATABASE_URL };
  const restore = (...options) =>
    cli.run(['restore', backup, ...options], empty, PASSPHRASE);
  return { server, user, tank, video, backup, empty, restore };
}

const servesWhole = async (user, video) =>
  (await user.get(`/media/${video.id}`)).bytes.equals(VIDEO);

const refusal = (message) => ({
  code: 1,
  stderr: expect.stringMatching(message),
});

test('a restore brings everything back, and devices are told to resend', async () => {
  const { server, user, tank, video, backup, empty } = await backedUp();
  const atBackup = (await user.pull()).cursor;
  const later = readingChange(tank.id);
  await user.push(later);
  expect(readFileSync(join(backup, 'backup.json'), 'utf8')).not.toContain(
    server.env.MASTER_KEY,
  );

  expect(await cli.run(['restore', backup], empty, PASSPHRASE)).toMatchObject({
    code: 0,
  });
  const restored = user.at(await serverForTest({ env: empty }));
  expect((await restored.get(`/sync/pull?since=${atBackup}`)).status).toBe(410);
  expect((await restored.pull()).changes).toEqual([tank]);
  expect(await servesWhole(restored, video)).toBe(true);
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
  expect(await restore(empty)).toMatchObject(
    refusal('reef.sqlite has 20000 bytes'),
  );
  expect(readdirSync(empty.DATA_DIR)).toEqual([]);
  expect(existsSync(empty.CONFIG_DIR)).toBe(false);
});

test('a restore that stops midway is not served, and can be run again', async () => {
  const { user, video, empty, restore } = await backedUp({ embedded: false });
  const target = join(empty.DATA_DIR, video.path);
  mkdirSync(target, { recursive: true });
  expect((await restore()).code).toBe(1);
  expect(await cli.run(['serve'], empty)).toMatchObject(
    refusal('did not finish'),
  );

  rmSync(target, { recursive: true });
  writeFileSync(target, 'the start of a copy');
  writeFileSync(`${target}.part`, 'the start of another');
  expect((await restore()).code).toBe(0);
  expect(existsSync(`${target}.part`)).toBe(false);
  const restored = user.at(await serverForTest({ env: empty }));
  expect(await servesWhole(restored, video)).toBe(true);
});

test.each([
  ['is missing', (path) => rmSync(join(path, '../..'), { recursive: true })],
  ['has 2000 bytes of', (path) => truncateSync(path, 2000)],
  ['has changed', (path) => writeFileSync(path, 'rot', { flag: 'r+' })],
])('a backup in which a video %s is refused by name', async (damage, harm) => {
  const { user, tank, video, backup, empty, restore } = await backedUp({
    embedded: false,
  });
  harm(join(backup, video.path));
  expect(await restore()).toMatchObject(refusal(`${video.path} ${damage}`));
  expect(readdirSync(empty.DATA_DIR)).toEqual([]);

  expect(await restore('--skip-damaged')).toMatchObject({
    code: 0,
    stderr: expect.stringContaining(`Left out: ${video.path}`),
  });
  const restored = user.at(await serverForTest({ env: empty }));
  expect((await restored.pull()).changes).toEqual([tank]);
  expect((await restored.get(`/media/${video.id}`)).status).toBe(404);
});

test("a backup's list can't send a file outside the data folder", async () => {
  const { backup, restore } = await backedUp();
  const file = join(backup, 'backup.json');
  writeFileSync(
    file,
    readFileSync(file, 'utf8').replace('"media/', '"../media/'),
  );
  expect(await restore()).toMatchObject(refusal('missing or damaged'));
});

test('a restore starts the grace period of a deletion again', async () => {
  const { user, empty, restore } = await backedUp({
    embedded: false,
    async prepare(server, leaver) {
      server.advanceClock(-8 * DAY);
      await leaver.delete('/account', { password: leaver.password });
    },
  });
  await restore();
  const server = await serverForTest({ env: { ...empty, LOG_LEVEL: 'error' } });
  const isKeptAfter = async (days) => {
    server.advanceClock(days * DAY);
    await server.restart();
    await server.runJobs();
    return !!(await findAccount(server.context, { id: user.id }));
  };
  expect(await isKeptAfter(6.9)).toBe(true);
  expect(await isKeptAfter(0.2)).toBe(false);
});

test('devices are also told when a backup is put back by hand', async () => {
  const { server, user, backup, empty } = await backedUp();
  const { cursor } = await user.pull();
  cpSync(backup, empty.DATA_DIR, { recursive: true });
  const { MASTER_KEY } = server.env;
  const copy = user.at(await serverForTest({ env: { ...empty, MASTER_KEY } }));
  expect((await copy.get(`/sync/pull?since=${cursor}`)).status).toBe(410);
});

test.runIf(POSTGRES_URL)(
  'on PostgreSQL it carries the key and the media, and ends old cursors',
  async () => {
    const { user, tank, video, empty, restore } = await backedUp({
      embedded: false,
    });
    const { cursor } = await user.pull();
    expect((await restore()).code).toBe(0);
    const restored = user.at(await serverForTest({ env: empty }));
    expect(await servesWhole(restored, video)).toBe(true);
    expect((await restored.get(`/sync/pull?since=${cursor}`)).status).toBe(410);
    expect((await restored.pull()).changes).toEqual([tank]);
  },
);

// Backups of the stored 0.1 data, one in each format. Never make them again.
describe.each(['0.1', 'with-file-list'])('the stored backup %s', (name) => {
  const known = JSON.parse(
    readFileSync(
      new URL('../db/fixtures/0.1/contents.json', import.meta.url),
      'utf8',
    ),
  );
  async function unpacked() {
    const { folder, env } = await storageForTest({ embedded: true });
    const backup = join(folder, 'backup');
    cpSync(new URL(`fixtures/${name}`, import.meta.url), backup, {
      recursive: true,
    });
    const empty = { ...env, MASTER_KEY: '', LOG_LEVEL: 'error' };
    const restore = () => cli.run(['restore', backup], empty, PASSPHRASE);
    return { backup, empty, restore };
  }

  test('restores whole', async () => {
    const { empty, restore } = await unpacked();
    expect(await restore()).toMatchObject({ code: 0, stderr: '' });
    const server = await serverForTest({ env: empty });
    const user = await signUpAt(() => server.url, {
      email: known.user.email,
      route: '/auth/login',
    });
    expect((await user.pull()).changes).toEqual(known.changes);
    const photo = `/media/${known.photo.id}`;
    expect((await user.get(photo)).bytes.toString('base64')).toBe(
      known.photo.base64,
    );
    expect((await user.get(`${photo}/thumbnail`)).status).toBe(200);
  });

  test('is refused without its media, or with part of a file', async () => {
    const { backup, restore } = await unpacked();
    const photo = `media/${known.user.id}/${known.photo.id}.original`;
    truncateSync(join(backup, photo), 30);
    expect(await restore()).toMatchObject(refusal(`${photo} has 30 bytes`));
    rmSync(join(backup, 'media'), { recursive: true });
    expect(await restore()).toMatchObject(refusal(`${photo} is missing`));
    truncateSync(join(backup, 'reef.sqlite'), 20_000);
    expect(await restore()).toMatchObject(refusal(/malformed|20000 bytes/));
  });
});

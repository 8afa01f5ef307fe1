import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  expect,
  test,
} from 'vitest';
import { LIMITS } from '@reef/core/limits';
import { MOST_FILES } from '../media/room';
import {
  beginUpload,
  blank,
  mediaForm,
  PHOTO,
  VIDEO,
} from '../media/testing/uploads';
import { buildCommandLine } from '../testing/commandLine';
import { startTestServer } from '../testing/testServer';

const MB = 1024 * 1024;

// The capped process serves; the one in here only lends its database.
let cli, inProcess, server, user, idleMegabytes;
const peak = () => (process.platform === 'linux' ? server.peakMegabytes() : 0);
beforeAll(async () => {
  cli = buildCommandLine();
  inProcess = await startTestServer();
  server = await cli.serve({
    ...inProcess.env,
    NODE_OPTIONS: '--max-old-space-size=192',
  });
  await (await server.signUp()).post('/media', mediaForm(PHOTO));
  idleMegabytes = peak();
});
beforeEach(async () => {
  user = await server.signUp();
});
afterEach(async () => {
  // The heap's cap does not count buffers, which is where a file would be.
  expect(peak() - idleMegabytes).toBeLessThan(150);
  const { mediaDir } = inProcess.context.config;
  expect(await readdir(join(mediaDir, 'incoming'))).toEqual([]);
});
afterAll(async () => {
  await server.stop();
  await inProcess.close();
  cli.remove();
});

/** Sends so much of a file and never the rest, so only an early answer comes. */
async function refusalAfter(start, bytes, headers?) {
  const sending = beginUpload(server, user, headers);
  const answered = once(sending, 'response');
  sending.write(start);
  const filler = Buffer.alloc(MB);
  for (let sent = 0; sent < bytes; sent += MB) sending.write(filler);
  const [response] = await answered;
  const { error } = await json(response);
  sending.destroy();
  expect(response.statusCode).toBe(413);
  return error.message;
}

async function leaveRoom(bytes) {
  const share = LIMITS.accountMediaBytes / 8;
  const rows = [share - bytes, ...Array(7).fill(share)].map((bytes) => ({
    accountId: user.id,
    id: randomUUID(),
    bytes,
    sealed: Buffer.alloc(1),
  }));
  await inProcess.context.db.insertInto('mediaFiles').values(rows).execute();
}

test.each([
  ['25 MB for a photo', PHOTO, LIMITS.photoBytes],
  ['200 MB for a video', VIDEO, LIMITS.videoBytes],
])(
  '%s, as it arrives or from the stated length',
  async (limit, start, bytes) => {
    const message = `“big” is over the limit of ${limit}.`;
    expect(await refusalAfter(start, bytes)).toBe(message);
    const stated = { 'content-length': bytes + 30 * MB };
    expect(await refusalAfter(start, 0, stated)).toBe(message);
  },
);

test('100 megapixels, before any is decoded', async () => {
  const jpeg = await blank(8, 8).jpeg().toBuffer();
  const sizeAt = jpeg.indexOf('ffc0', 0, 'hex') + 5;
  jpeg.writeUInt16BE(10_001, sizeAt);
  jpeg.writeUInt16BE(10_000, sizeAt + 2);
  const { status, body } = await user.post('/media', mediaForm(jpeg));
  expect(status).toBe(413);
  expect(body.error.message).toMatch(/“reef.jpg”.*100 megapixels/);
});

test('10 GB for an account, as it arrives or from the stated length', async () => {
  await leaveRoom(2 * MB);
  expect(await refusalAfter(VIDEO, 2 * MB)).toContain('10 GB');
  const stated = { 'content-length': 100 * MB };
  expect(await refusalAfter(VIDEO, 0, stated)).toContain('10 GB');
});

test('of two uploads at once one gets the last room, and can be repeated', async () => {
  await leaveRoom(PHOTO.length);
  const upload = (id) => user.post('/media', mediaForm(PHOTO, { id }));
  const replies = await Promise.all([randomUUID(), randomUUID()].map(upload));
  const [stored, refused] = replies.sort((a, b) => a.status - b.status);
  expect(refused.body.error.code).toBe('media_full');
  expect((await upload(stored.body.id)).status).toBe(200);
});

test("a video's thumbnail takes room too", async () => {
  await leaveRoom(2 * VIDEO.length);
  const upload = () =>
    user.post('/media', mediaForm(VIDEO, { thumbnail: PHOTO }));
  expect((await upload()).status).toBe(200);
  expect((await upload()).body.error.code).toBe('media_full');
});

test('100,000 files for an account, however small', async () => {
  for (let stored = 0; stored < MOST_FILES; stored += 5_000) {
    const rows = Array.from({ length: 5_000 }, (_, at) => ({
      accountId: user.id,
      id: `${stored + at}`,
      bytes: 12,
      sealed: Buffer.alloc(1),
    }));
    await inProcess.context.db.insertInto('mediaFiles').values(rows).execute();
  }
  const { body } = await user.post('/media', mediaForm(PHOTO));
  expect(body.error.message).toContain('100,000 files');
});

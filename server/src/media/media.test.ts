import { randomUUID } from 'node:crypto';
import { readdir, readFile, rm, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { change, deletion, tankChange } from '../testing/changes';
import { startTestServer } from '../testing/testServer';
import { accountFolder, incomingFolder, mediaPath } from './folders';
import { ABANDONED_AFTER_MS } from './incoming';
import {
  beginUpload,
  FILE_PART_HEAD,
  mediaForm,
  PHOTO,
  VIDEO,
} from './testing/uploads';

const server = await startTestServer();
afterAll(() => server.close());

let keeper;
beforeEach(async () => {
  keeper = await server.signUp();
});

const upload = (bytes, { as = keeper, ...fields } = {}) =>
  as.post('/media', mediaForm(bytes, fields));
const filesIn = (folder) => readdir(folder).catch(() => []);
const onDisk = () => filesIn(accountFolder(server.context, keeper.account));
const mediaChange = (tankId) =>
  change('media', { tankId, kind: 'photo', storagePath: '', corrected: false });

describe('storing media', () => {
  it('gives back the same bytes, which are sealed on the disk', async () => {
    const { body } = await upload(PHOTO);
    expect(body.storagePath).toBe(`media/${body.id}`);
    const reply = await keeper.get(`/media/${body.id}`);
    expect(reply.headers.get('content-type')).toBe('image/jpeg');
    expect(reply.bytes.equals(PHOTO)).toBe(true);

    const path = mediaPath(server.context, keeper.account, body.id, 'original');
    expect(PHOTO.includes('A reef keeper')).toBe(true);
    expect((await readFile(path)).includes('A reef keeper')).toBe(false);
  });

  it('makes a small upright thumbnail', async () => {
    const { body } = await upload(PHOTO);
    const { bytes } = await keeper.get(`/media/${body.id}/thumbnail`);
    expect(await sharp(bytes).metadata()).toMatchObject({
      width: 427,
      height: 640,
    });
  });

  it("takes a video's thumbnail from the device, if it sends one", async () => {
    const thumbnailOf = async (thumbnail) =>
      keeper.get(
        `/media/${(await upload(VIDEO, { thumbnail })).body.id}/thumbnail`,
      );
    expect((await thumbnailOf(PHOTO)).status).toBe(200);
    expect((await thumbnailOf(undefined)).status).toBe(204);
  });

  it('is for the owner alone, even where ids collide', async () => {
    const { id } = (await upload(PHOTO)).body;
    const other = await server.signUp();
    expect((await other.get(`/media/${id}`)).status).toBe(404);
    expect((await other.get(`/media/${id}/thumbnail`)).status).toBe(404);
    expect((await server.get(`/media/${id}`)).status).toBe(401);
    expect((await upload(VIDEO, { id, as: other })).status).toBe(200);
    expect((await keeper.get(`/media/${id}`)).bytes.equals(PHOTO)).toBe(true);
  });

  it('can be repeated, even at once, but never replaces an original', async () => {
    const id = randomUUID();
    const replies = await Promise.all(
      [1, 2, 3].map(() => upload(PHOTO, { id })),
    );
    expect(replies.map(({ body }) => body.id)).toEqual([id, id, id]);
    expect((await upload(VIDEO, { id })).status).toBe(409);
    expect((await keeper.get(`/media/${id}`)).bytes.equals(PHOTO)).toBe(true);
    expect(await onDisk()).toHaveLength(2);
  });

  it.each([
    ['lost', 'original', (path) => rm(path)],
    ['cut short', 'original', (path) => truncate(path, 70_000)],
    ['changed', 'original', (path) => writeFile(path, 'rot', { flag: 'r+' })],
    ['emptied', 'thumbnail', (path) => truncate(path)],
  ])(
    'takes a file again after the disk %s its %s',
    async (_, variant, harm) => {
      const { id } = (await upload(VIDEO, { thumbnail: PHOTO })).body;
      const still = (await keeper.get(`/media/${id}/thumbnail`)).bytes;
      await harm(mediaPath(server.context, keeper.account, id, variant));
      await upload(VIDEO, { id, thumbnail: PHOTO });
      expect((await keeper.get(`/media/${id}`)).bytes.equals(VIDEO)).toBe(true);
      expect((await keeper.get(`/media/${id}/thumbnail`)).bytes).toEqual(still);
    },
  );

  it('never serves part of a file as the whole', async () => {
    const { id } = (await upload(VIDEO)).body;
    const path = mediaPath(server.context, keeper.account, id, 'original');
    await truncate(path, 70_000);
    expect((await keeper.get(`/media/${id}`)).status).toBe(404);
  });

  it('serves byte ranges', async () => {
    const { id } = (await upload(VIDEO)).body;
    const get = (range) =>
      keeper.get(`/media/${id}`, { range: `bytes=${range}` });
    const last = VIDEO.length - 1;
    for (const [range, start, end] of [
      ['0-0', 0, 0],
      ['65000-140000', 65_000, 140_000],
      ['199000-', 199_000, last],
      ['199000-999999', 199_000, last],
      ['-10', last - 9, last],
    ]) {
      const { status, headers, bytes } = await get(range);
      expect(status).toBe(206);
      expect(headers.get('content-range')).toBe(
        `bytes ${start}-${end}/${VIDEO.length}`,
      );
      expect(bytes.equals(VIDEO.subarray(start, end + 1))).toBe(true);
    }
    expect((await get(`${VIDEO.length}-`)).status).toBe(416);
    for (const range of ['-999999', '0-1,5-6', 'some']) {
      const { status, bytes } = await get(range);
      expect([status, bytes.length]).toEqual([200, VIDEO.length]);
    }
  });
});

describe('refusing media', () => {
  it.each([
    [
      'text',
      415,
      /isn't a photo or video/,
      () => Buffer.from('<svg></svg>'.repeat(1e5)),
    ],
    ['an empty file', 415, /isn't a photo or video/, () => Buffer.alloc(0)],
    ['a cut-off photo', 422, /can't be read/, () => PHOTO.subarray(0, 2000)],
  ])(
    'refuses %s by name and keeps nothing',
    async (_, status, reason, make) => {
      const reply = await upload(await make(), { name: 'my file.jpg' });
      expect(reply.status).toBe(status);
      expect(reply.body.error.message).toMatch(reason);
      expect(reply.body.error.message).toContain('“my file.jpg”');
      expect(await onDisk()).toEqual([]);
      expect(await filesIn(incomingFolder(server.context))).toEqual([]);
    },
  );

  it('explains a request that is not an upload', async () => {
    const empty = new FormData();
    empty.append('note', 'no file');
    const replies = [
      await keeper.post('/media', { file: 'reef.jpg' }),
      await keeper.post('/media', empty),
      await upload(PHOTO, { id: 'reef/1' }),
      await keeper.post('/media', `${FILE_PART_HEAD}ab`, {
        'content-type': 'multipart/form-data; boundary=x',
      }),
      await keeper.post('/media', 'reef', {
        'content-type': 'multipart/form-data',
      }),
    ];
    expect(replies.map(({ status }) => status)).toEqual([
      400, 400, 400, 400, 400,
    ]);
  });

  it('keeps nothing of an upload that is cut off', async () => {
    const incoming = () => filesIn(incomingFolder(server.context));
    const sending = beginUpload(server, keeper);
    sending.write(VIDEO);
    await expect.poll(incoming, { timeout: 30_000 }).toHaveLength(1);
    sending.destroy();
    await expect.poll(incoming, { timeout: 30_000 }).toEqual([]);
    expect(await onDisk()).toEqual([]);
  });
});

describe('removing media', () => {
  it('goes with its record or its tank, and does not come back', async () => {
    const tank = tankChange();
    const [first, second] = [mediaChange(tank.id), mediaChange(tank.id)];
    const elsewhere = mediaChange(undefined);
    await keeper.push(tank, first, second, elsewhere);
    for (const { id } of [first, second, elsewhere])
      await upload(PHOTO, { id });

    await keeper.push(deletion(first));
    expect(await onDisk()).toHaveLength(4);
    await keeper.push(deletion(tank));
    expect((await upload(PHOTO, { id: second.id })).status).toBe(410);
    expect((await onDisk()).sort()).toEqual([
      `${elsewhere.id}.original`,
      `${elsewhere.id}.thumbnail`,
    ]);
  });

  it('goes when its record arrives late for a deleted tank', async () => {
    const tank = tankChange();
    const late = mediaChange(tank.id);
    await keeper.push(tank);
    await keeper.push(deletion(tank));
    await upload(PHOTO, { id: late.id });
    await keeper.push(late);
    expect(await onDisk()).toEqual([]);
  });

  it('clears an upload that a killed server left, once it is old', async () => {
    const folder = incomingFolder(server.context);
    await upload(PHOTO);
    await writeFile(join(folder, 'left'), 'half a file');
    await server.runJobs();
    expect(await filesIn(folder)).toEqual(['left']);
    server.advanceClock(ABANDONED_AFTER_MS + 60_000);
    await server.runJobs();
    expect(await filesIn(folder)).toEqual([]);
  });
});

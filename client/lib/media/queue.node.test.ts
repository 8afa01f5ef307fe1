import { randomBytes, randomUUID } from 'node:crypto';
import { AxiosError } from 'axios';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { downloadOriginal, uploadMedia } from '../api/media';
import { createStore } from '../store/createStore';
import { createMemoryStorage } from '../store/testing/memoryStorage';
import { editHoldings, openHeld, readHoldings } from './holdings';
import { addMedia, mediaWrites, stageMedia } from './adding';
import { openMedia, trimCache } from './cache';
import { PIECE_BYTES } from './mediaFile';
import { buildFile } from './scratchFiles';
import { sendWaiting, tidyHoldings } from './uploads';

vi.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
vi.mock('./scratchFiles', () => import('./scratchFiles.web'));
vi.mock('../api/media', () => ({
  uploadMedia: vi.fn(),
  downloadOriginal: vi.fn(),
  downloadThumbnail: vi.fn(),
}));

function jpegOf(size) {
  const builder = buildFile();
  builder.append(
    Buffer.concat([Buffer.from('ffd8ff', 'hex'), randomBytes(size - 3)]),
  );
  return builder.finish();
}
const photo = (size = 100) => ({
  name: 'reef.jpg',
  kind: 'photo',
  original: jpegOf(size),
  thumbnail: jpegOf(10),
});
const bytesOf = async (file) => Buffer.from(await file.read(0, file.size));
const answer = (status, message) =>
  new AxiosError('', '', undefined, undefined, {
    status,
    data: { error: { message } },
  });

let values, store;
const pieceKeys = () =>
  [...values.keys()].filter((key) => /media\/.{36}\//.test(key));
async function send() {
  await tidyHoldings(store);
  return sendWaiting(store, new AbortController().signal, () => {});
}

/** The store as it is once the server has accepted every record. */
function afterSync(real) {
  const synced = (record) => record && { ...record, sync: 'synced' };
  return {
    ...real,
    get: async (...args) => synced(await real.get(...args)),
    list: async (...args) => (await real.list(...args)).map(synced),
  };
}

beforeEach(() => {
  vi.resetAllMocks();
  values = new Map();
  store = afterSync(createStore(createMemoryStorage(values)));
});

describe('the upload queue', () => {
  it('keeps a file through a restart and sends it once, byte for byte', async () => {
    const picked = photo(PIECE_BYTES + 5);
    const id = await addMedia(store, picked, {});
    store = afterSync(createStore(createMemoryStorage(values)));
    await send();
    await send();

    expect(uploadMedia).toHaveBeenCalledOnce();
    const [sentId, { original }] = uploadMedia.mock.calls[0];
    expect(sentId).toBe(id);
    expect(
      (await bytesOf(original)).equals(await bytesOf(picked.original)),
    ).toBe(true);
  });

  it('holds a file back until its record is on the server', async () => {
    store = createStore(createMemoryStorage(values));
    await addMedia(store, photo(), {});
    await send();
    expect(uploadMedia).not.toHaveBeenCalled();
  });

  it('tries again after a failure, which holds up no other file', async () => {
    const first = await addMedia(store, photo(), {});
    const second = await addMedia(store, photo(), {});
    uploadMedia.mockRejectedValueOnce(answer(503));
    expect(await send()).toBe(false);
    expect(await send()).toBe(true);
    expect(uploadMedia.mock.calls.map(([id]) => id)).toEqual([
      first,
      second,
      first,
    ]);
  });

  it('keeps a refused file with the reason, and stops sending it', async () => {
    const id = await addMedia(store, photo(), {});
    uploadMedia.mockRejectedValue(answer(413, 'The account is full.'));
    await send();
    await send();
    await editHoldings(store, (editor) => trimCache(editor, 0));

    expect(uploadMedia).toHaveBeenCalledOnce();
    expect((await readHoldings(store))[id].refusal).toBe(
      'The account is full.',
    );
    expect(await openHeld(store, id, 'original')).toBeDefined();
  });

  it('queues a held file again after the server was restored', async () => {
    await addMedia(store, photo(), {});
    await send();
    await store.replica.startOver();
    await send();
    expect(uploadMedia).toHaveBeenCalledTimes(2);
  });
});

describe('the files on the device', () => {
  it('leaves nothing behind when the records are refused', async () => {
    await expect(addMedia(store, photo(), { tankId: 'no' })).rejects.toThrow(
      'Not saved',
    );
    expect(await store.list('media')).toEqual([]);
    expect(await readHoldings(store)).toEqual({});
    expect(pieceKeys()).toEqual([]);
  });

  it('removes the files of a deleted record', async () => {
    const id = await addMedia(store, photo(PIECE_BYTES + 5), {});
    expect(pieceKeys()).toHaveLength(3);
    await send();
    await store.write([{ kind: 'media', id, deleted: true }]);
    await tidyHoldings(store);
    expect(pieceKeys()).toEqual([]);
  });

  it('never sends the photo of an abandoned form, and drops it in time', async () => {
    const id = await stageMedia(store, photo());
    await send();
    expect(uploadMedia).not.toHaveBeenCalled();
    expect(await store.list('media')).toEqual([]);
    expect(pieceKeys()).toHaveLength(2);

    await editHoldings(store, ({ amend }) => amend(id, { usedAt: 1 }));
    await tidyHoldings(store);
    expect(pieceKeys()).toEqual([]);
    await expect(mediaWrites(store, id, {})).rejects.toThrow('Choose it again');
  });

  it('lets a receipt follow its expense, and go when it is replaced', async () => {
    const [expenseId, tankId] = [randomUUID(), randomUUID()];
    const first = await addMedia(store, photo(), { expenseId });
    await store.write(await mediaWrites(store, first, { expenseId, tankId }));
    expect(await store.list('media')).toMatchObject([{ id: first, tankId }]);

    const second = await stageMedia(store, photo());
    await store.write(await mediaWrites(store, second, { expenseId }));
    expect(await store.list('media')).toMatchObject([{ id: second }]);
  });

  it('downloads a file once', async () => {
    const id = randomUUID();
    downloadOriginal.mockResolvedValue(jpegOf(50));
    await openMedia(store, id, 'original');
    expect((await openMedia(store, id, 'original')).size).toBe(50);
    expect(downloadOriginal).toHaveBeenCalledOnce();
  });

  it('evicts the least recently used original, and never a waiting one', async () => {
    const used = await addMedia(store, photo(), {});
    const unused = await addMedia(store, photo(), {});
    await send();
    const waiting = await addMedia(store, photo(), {});
    await editHoldings(store, ({ amend }) => amend(unused, { usedAt: 1 }));
    await editHoldings(store, (editor) => trimCache(editor, 150));

    const holdings = await readHoldings(store);
    expect(holdings[unused].sizes).toEqual({ thumbnail: 10 });
    expect(holdings[used].sizes.original).toBe(100);
    expect(holdings[waiting].sizes.original).toBe(100);
  });
});

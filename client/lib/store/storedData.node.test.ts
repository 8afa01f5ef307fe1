import { TIME_FIELDS } from '@reef/core/records/kinds';
import { DAY } from '@reef/core/time/zoned';
import { openDB } from 'idb';
import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createStore } from './createStore';
import sealedEntries from './fixtures/format-1.indexeddb.json';
import queueInFormat1 from './fixtures/format-1.queue.json';
import queueInFormat2 from './fixtures/format-2.queue.json';
import { openSqliteFile } from './testing/betterSqlite';
import { openBrowserStorage } from './testing/browserStorage';
import { createMemoryStorage } from './testing/memoryStorage';
import { asChange, iso, reading, START } from './testing/writes';

// The fixtures stand for stores on keepers' devices: never write them again.
const id = (n) => `00000000-0000-4000-8000-00000000000${n}`;
const [TANK, SYNCED, DELETED_TANK, PENDING] = [1, 2, 4, 5].map(id);

function onPhone() {
  const folder = mkdtempSync(join(tmpdir(), 'reef-stored-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const file = join(folder, 'records.db');
  copyFileSync(new URL('fixtures/format-1.sqlite', import.meta.url), file);
  return openSqliteFile(file);
}

async function inBrowser() {
  const bytes = (text) => Uint8Array.from(Buffer.from(text, 'base64'));
  const db = await openDB('stored', 1, {
    upgrade: (fresh) => void fresh.createObjectStore('entries'),
  });
  for (const { key, iv, cipherText, isText } of sealedEntries) {
    await db.put(
      'entries',
      { iv: bytes(iv), cipherText: bytes(cipherText).buffer, isText },
      key,
    );
  }
  db.close();
  return openBrowserStorage('stored');
}

test.each([
  ['a phone', onPhone],
  ['a browser', inBrowser],
])('a store that %s wrote in format 1 opens whole', async (_, open) => {
  const store = createStore(await open());
  const series = { paramKey: 'alkalinity', source: 'manual' };

  expect(await store.get('reading', SYNCED)).toMatchObject({
    value: 8,
    sync: 'synced',
  });
  expect(await store.seriesHeads(TANK)).toMatchObject([
    { count: 3, newest: { id: PENDING, value: 8.4, sync: 'pending' } },
  ]);
  expect(await store.daySummaries(TANK, series)).toMatchObject([
    { day: START, mean: 8.5 },
    { day: START + DAY, mean: 8.4 },
  ]);
  expect(await store.replica.cursor()).toBe('0123456789ab-4');
  expect(await store.replica.counts()).toEqual({ pending: 1, failed: 1 });
  expect(await store.getLocal('draft')).toEqual({ typed: '8,2' });
  expect([...(await store.getBytes('photo'))]).toEqual([1, 2, 3]);

  await store.discard();
  expect(await store.list('tank')).toMatchObject([{ name: 'Display 300L' }]);
  await expect(store.write([reading(DELETED_TANK)])).rejects.toThrow('deleted');
  await store.storage.close();
});

test.each([
  [1, queueInFormat1],
  [2, queueInFormat2],
])(
  'what was queued in format %i is summed, merged and sent',
  async (_, values) => {
    const store = createStore(
      createMemoryStorage(new Map(Object.entries(values))),
    );
    expect(await store.sums('doseLog', new Map())).toMatchObject([
      { total: 42 },
    ]);

    const corrected = reading(TANK, START, { value: 7.5 }, SYNCED);
    await store.replica.applyPage({
      changes: [asChange(corrected, START + DAY)],
      cursor: 'c',
    });
    const queue = [];
    for await (const changes of store.replica.pending()) queue.push(...changes);
    expect(queue).toMatchObject([
      { id: SYNCED, data: { value: 7.5, note: 'Queued note' } },
      { type: 'doseLog', data: { ml: 12 } },
      { id: DELETED_TANK, deleted: true },
    ]);
  },
);

test('a store in a later format is refused, not misread', async () => {
  const values = new Map([['catalogue', '{"format":3}']]);
  const store = createStore(createMemoryStorage(values));
  await expect(store.list('tank')).rejects.toThrow('newer version');
});

test('a kind that a newer app dates is found by date once this one does too', async () => {
  const storage = createMemoryStorage();
  const data = { tankId: TANK, fedAt: iso(START) };
  const change = asChange({ kind: 'feeding', id: SYNCED, data }, START);
  await createStore(storage).replica.applyPage({
    changes: [change],
    cursor: 'c',
  });

  TIME_FIELDS.feeding = 'fedAt';
  onTestFinished(() => void delete TIME_FIELDS.feeding);
  const upgraded = createStore(storage);
  expect(
    await upgraded.list('feeding', { from: START, to: START + 1 }),
  ).toEqual([{ ...data, id: SYNCED, sync: 'synced' }]);
  expect(await upgraded.get('feeding', SYNCED)).toBeDefined();
});

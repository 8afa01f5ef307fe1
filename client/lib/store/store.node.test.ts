import { DAY, HOUR } from '@reef/core/time/zoned';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  afterAll,
  afterEach,
  beforeEach,
  describe,
  expect,
  test,
  vi,
} from 'vitest';
import { createStore } from './createStore';
import { openSqliteFile } from './testing/betterSqlite';
import { openBrowserStorage } from './testing/browserStorage';
import { iso, reading, removal, START, tank } from './testing/writes';

const folder = mkdtempSync(join(tmpdir(), 'reef-store-'));
afterAll(() => rmSync(folder, { recursive: true }));

const MANUAL = { paramKey: 'alkalinity', source: 'manual' };
const ids = (records) => records.map(({ id }) => id);

describe.each([
  ['SQLite', (name) => openSqliteFile(join(folder, name))],
  ['IndexedDB', openBrowserStorage],
])('the store on %s', (_, open) => {
  const display = tank();
  const tankId = display.id;
  let name, store;

  beforeEach(async () => {
    name = randomUUID();
    store = createStore(await open(name));
    await store.write([display]);
  });
  afterEach(() => store.storage.close());

  async function reopen() {
    await store.storage.close();
    store = createStore(await open(name));
  }

  test('keeps records, their place in the queue and local values', async () => {
    const first = reading(tankId, START, { note: 'Ça va 🐠' });
    await store.write([first]);
    await store.setLocal('draft', { typed: '8,2' });
    await store.setBytes('photo', new Uint8Array([0, 255, 7]));
    await reopen();

    expect(await store.get('reading', first.id)).toStrictEqual({
      ...first.data,
      id: first.id,
      sync: 'pending',
    });
    expect(await store.list('tank')).toMatchObject([display.data]);
    expect(await store.replica.counts()).toEqual({ pending: 2, failed: 0 });
    expect(await store.getLocal('draft')).toEqual({ typed: '8,2' });
    expect([...(await store.getBytes('photo'))]).toEqual([0, 255, 7]);
  });

  test('removes local values, and everything when erased', async () => {
    await store.setLocal('draft', 1);
    await store.setLocal('draft', undefined);
    expect(await store.getLocal('draft')).toBeUndefined();
    await store.storage.erase();
    store = createStore(await open(name));
    expect(await store.list('tank')).toEqual([]);
  });

  test('drops a draft with the writes that save it, and only then', async () => {
    await store.setLocal('draft', '8');
    const invalid = reading(tankId, START, { value: NaN });
    await expect(store.write([invalid], 'draft')).rejects.toThrow('Not saved');
    expect(await store.getLocal('draft')).toBe('8');

    await Promise.all([
      store.setLocal('draft', '8,'),
      store.setLocal('draft', '8,2'),
      store.write([reading(tankId)], 'draft'),
    ]);
    await reopen();
    expect(await store.getLocal('draft')).toBeUndefined();
    expect(await store.readings({ tankId })).toHaveLength(1);
  });

  test('saves none of the writes when one is invalid', async () => {
    await expect(
      store.write([reading(tankId), reading(tankId, START, { value: 'x' })]),
    ).rejects.toThrow('Not saved: Enter a number (reading.value).');
    expect(await store.readings({ tankId })).toEqual([]);
  });

  test('reads by span and limit across blocks, newest first', async () => {
    const writes = Array.from({ length: 1_500 }, (_, hour) =>
      reading(tankId, START + hour * HOUR, {
        paramKey: hour % 3 ? 'alkalinity' : 'calcium',
      }),
    );
    await store.write(writes);
    const [from, to] = [START + 100 * HOUR, START + 900 * HOUR];

    expect(ids(await store.readings({ tankId, from, to }))).toEqual(
      ids(writes.slice(100, 900)).reverse(),
    );
    expect(ids(await store.readings({ tankId, to, limit: 5 }))).toEqual(
      ids(writes.slice(895, 900)).reverse(),
    );
    expect(await store.readings({ tankId, paramKey: 'calcium' })).toHaveLength(
      500,
    );
  });

  test('keeps heads and day summaries true through edits and deletes', async () => {
    const [a, b, c] = [8, 9, 7].map((value, n) =>
      reading(tankId, START + n * HOUR, { value }),
    );
    await store.write([a, b, c]);
    await store.write([
      { ...a, data: { ...a.data, takenAt: iso(START + 400 * DAY) } },
      removal(c),
    ]);

    expect(await store.get('reading', c.id)).toBeUndefined();
    expect(await store.seriesHeads(tankId)).toMatchObject([
      { ...MANUAL, count: 2, firstAt: START + HOUR, newest: { id: a.id } },
    ]);
    expect(await store.daySummaries(tankId, MANUAL)).toEqual([
      { day: START, count: 1, low: 9, mean: 9, high: 9 },
      { day: START + 400 * DAY, count: 1, low: 8, mean: 8, high: 8 },
    ]);
  });

  test('deleting a tank takes its records and refuses new ones', async () => {
    const frag = tank('Frag');
    const [gone, kept] = [reading(tankId), reading(frag.id)];
    await store.write([frag, gone, kept]);
    await store.write([removal(display)]);

    expect(await store.get('reading', gone.id)).toBeUndefined();
    expect(await store.seriesHeads(tankId)).toEqual([]);
    expect(ids(await store.readings({ tankId: frag.id }))).toEqual([kept.id]);
    await expect(store.write([gone])).rejects.toThrow('that tank was deleted');
  });

  test('loses none of many writes made at once, and reports each', async () => {
    const listener = vi.fn();
    store.subscribe(listener);
    await Promise.all(
      Array.from({ length: 20 }, () => store.write([reading(tankId)])),
    );
    expect(await store.readings({ tankId })).toHaveLength(20);
    expect(listener.mock.calls).toEqual(Array(20).fill([['reading']]));
  });
});

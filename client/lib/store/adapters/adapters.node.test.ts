import { openDB } from 'idb';
import { expect, test, vi } from 'vitest';
import { createStore } from '../createStore';
import { connect, openSqliteFile } from '../testing/betterSqlite';
import { openBrowserStorage } from '../testing/browserStorage';
import { reading, tank } from '../testing/writes';

test('SQLite without SQLCipher is refused', async () => {
  const plain = connect(':memory:', { claimsCipher: false });
  await expect(openSqliteFile(':memory:', plain)).rejects.toThrow('SQLCipher');
});

test('a full disk saves nothing, says so, and recovers', async () => {
  const connection = connect(':memory:');
  const store = createStore(await openSqliteFile(':memory:', connection));
  const display = tank();
  const readings = Array.from({ length: 2_000 }, () => reading(display.id));
  await store.write([display]);

  connection.db.pragma('max_page_count = 20');
  await expect(store.write(readings)).rejects.toThrow('out of storage space');
  expect(await store.replica.counts()).toEqual({ pending: 1, failed: 0 });

  connection.db.pragma('max_page_count = 100000');
  await store.write(readings);
  expect(await store.readings({ tankId: display.id })).toHaveLength(2_000);
});

test('IndexedDB holds no readable text, and another key opens nothing', async () => {
  const store = createStore(await openBrowserStorage('sealed'));
  await store.write([tank('Secret lagoon')]);
  const db = await openDB('sealed');
  const stored = await db.getAll('entries');
  const text = stored.map(({ cipherText }) => Buffer.from(cipherText)).join();

  expect(stored.length).toBeGreaterThan(0);
  expect(text + (await db.getAllKeys('entries'))).not.toContain('lagoon');
  const stranger = createStore(await openBrowserStorage('sealed', 2));
  await expect(stranger.list('tank')).rejects.toThrow();
});

test('an IndexedDB request that fails takes the whole write with it', async () => {
  const store = createStore(await openBrowserStorage('aborted'));
  const { put } = IDBObjectStore.prototype;
  const spy = vi
    .spyOn(IDBObjectStore.prototype, 'put')
    .mockImplementationOnce(put)
    .mockImplementationOnce(() => {
      throw new DOMException('No room', 'QuotaExceededError');
    });

  await expect(store.write([tank()])).rejects.toThrow('out of storage space');
  spy.mockRestore();
  expect(await (await openDB('aborted')).count('entries')).toBe(0);
});

test('another tab hears of a write and sees it', async () => {
  const first = createStore(await openBrowserStorage('shared'));
  const second = createStore(await openBrowserStorage('shared'));
  const heard = new Promise((resolve) => second.subscribe(resolve));
  await first.write([tank()]);
  expect(await heard).toEqual(['tank']);
  expect(await second.list('tank')).toHaveLength(1);
});

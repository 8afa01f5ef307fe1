import { expect, test, vi } from 'vitest';
import { createStore } from '../createStore';
import { createMemoryStorage } from '../testing/memoryStorage';
import { tank } from '../testing/writes';
import { MANIFEST_KEY } from './manifest';

async function storeWithTank() {
  const storage = createMemoryStorage();
  const store = createStore(storage);
  await store.write([tank()]);
  return { storage, store };
}

const counted = async (lists) =>
  (await Promise.all(lists)).map(({ length }) => length);

test('reads that overlap fetch each value once', async () => {
  const { storage, store } = await storeWithTank();
  const read = vi.spyOn(storage, 'read');
  const lists = [store.list('tank'), store.list('tank'), store.list('task')];
  expect(await counted(lists)).toEqual([1, 1, 0]);
  const keys = read.mock.calls.flat(2);
  expect(keys).toContain(MANIFEST_KEY);
  expect(keys).toEqual([...new Set(keys)]);
});

test('a read sees the writes that were asked for before it, and no others', async () => {
  const { store } = await storeWithTank();
  const before = store.list('tank');
  const writing = store.write([tank()]);
  expect(await counted([before, store.list('tank')])).toEqual([1, 2]);
  await writing;
});

test("a read sees another tab's write", async () => {
  const { storage, store } = await storeWithTank();
  await store.list('tank');
  await createStore(storage).write([tank()]);
  expect(await store.list('tank')).toHaveLength(2);
});

test.each(['lock', 'read'])(
  'a failed %s fails its reads, and not the next',
  async (step) => {
    const { storage, store } = await storeWithTank();
    vi.spyOn(storage, step).mockRejectedValueOnce(new Error('Disk fault'));
    await expect(store.list('tank')).rejects.toThrow('Disk fault');
    expect(await store.list('tank')).toHaveLength(1);
  },
);

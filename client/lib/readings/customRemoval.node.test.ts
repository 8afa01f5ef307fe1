import { expect, test, vi } from 'vitest';
import { createStore } from '../store/createStore';
import { createMemoryStorage } from '../store/testing/memoryStorage';
import { planCustomRemoval } from './customRemoval';

vi.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));

const record = (kind, data, id = crypto.randomUUID()) => ({ kind, id, data });

test('a custom parameter leaves nothing pointing at it, and undo restores all', async () => {
  const store = createStore(createMemoryStorage());
  const tankId = crypto.randomUUID();
  const takenAt = '2026-03-09T18:00:00.000Z';
  const paramKey = 'custom:doc';
  await store.write([
    record(
      'tank',
      { name: 'Display', volumeLiters: 300, createdAt: takenAt },
      tankId,
    ),
    record('parameterDef', {
      key: paramKey,
      label: 'DOC',
      defaultMin: 0,
      defaultMax: 1,
    }),
    record('tankTarget', { tankId, paramKey, min: 0, max: 2 }),
    record('product', {
      name: 'Carbon',
      type: 'custom',
      paramKey,
      effectPerMlPer100L: 1,
    }),
    record('reading', {
      tankId,
      paramKey,
      value: 1,
      takenAt,
      source: 'manual',
    }),
    record('reading', {
      tankId,
      paramKey: 'ph',
      value: 8,
      takenAt,
      source: 'manual',
    }),
  ]);
  const everything = () =>
    Promise.all([
      store.list('parameterDef'),
      store.list('tankTarget'),
      store.list('product'),
      store.readings({ tankId }),
    ]);
  const before = await everything();

  const { writes, undo, readingCount } = await planCustomRemoval(
    store,
    paramKey,
  );
  await store.write(writes);
  const after = await everything();
  expect(readingCount).toBe(1);
  expect(after).toMatchObject([
    [],
    [],
    [{ name: 'Carbon' }],
    [{ paramKey: 'ph' }],
  ]);
  expect(JSON.stringify(after)).not.toContain(paramKey);

  await store.write(undo);
  expect(await everything()).toEqual(before);
});

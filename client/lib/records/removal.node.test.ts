import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createStore } from '../store/createStore';
import { createMemoryStorage } from '../store/testing/memoryStorage';
import { planRemoval } from './removal';

async function stockedStore() {
  const store = createStore(createMemoryStorage());
  const [tankId, productId, bottleId, doseId] = Array.from({ length: 4 }, () =>
    randomUUID(),
  );
  const now = new Date().toISOString();
  await store.write([
    {
      kind: 'tank',
      id: tankId,
      data: { name: 'Display', volumeLiters: 300, createdAt: now },
    },
    { kind: 'product', id: productId, data: { name: 'Mix', type: 'two_part' } },
    {
      kind: 'bottle',
      id: bottleId,
      data: { productId, capacityMl: 1000, remainingMl: 1000 },
    },
    {
      kind: 'doseLog',
      id: doseId,
      data: { tankId, productId, bottleId, ml: 30, dosedAt: now },
    },
  ]);
  return { store, productId, bottleId, doseId };
}

test('a deleted bottle leaves its doses, pointing at nothing', async () => {
  const { store, bottleId, doseId } = await stockedStore();
  await store.write((await planRemoval(store, 'bottle', bottleId)).writes);
  const { ml, bottleId: link } = await store.get('doseLog', doseId);
  expect([ml, link]).toEqual([30, undefined]);
});

test('a product takes its bottles and doses, and undo restores them whole', async () => {
  const { store, productId, bottleId, doseId } = await stockedStore();
  const { writes, undo, dependants } = await planRemoval(
    store,
    'product',
    productId,
  );
  expect(dependants).toBe(2);
  await store.write(writes);
  expect([
    ...(await store.list('bottle')),
    ...(await store.list('doseLog')),
  ]).toEqual([]);
  await store.write(undo);
  expect(await store.get('doseLog', doseId)).toMatchObject({
    bottleId,
    ml: 30,
  });
});

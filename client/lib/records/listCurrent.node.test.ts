import { randomUUID } from 'node:crypto';
import { aBottle, aDose } from '@reef/core/dosing/testing/builders';
import { aTask } from '@reef/core/maintenance/testing/arbitraries';
import { expect, test } from 'vitest';
import { createStore } from '../store/createStore';
import { createMemoryStorage } from '../store/testing/memoryStorage';
import { listCurrent } from './listCurrent';

test('bottles and tasks are listed as they stand now', async () => {
  const store = createStore(createMemoryStorage());
  const [tankId, productId, bottleId, taskId, doseId, doneId] = Array.from(
    { length: 6 },
    () => randomUUID(),
  );
  const now = new Date().toISOString();
  await store.write([
    {
      kind: 'tank',
      id: tankId,
      data: { name: 'Display', volumeLiters: 300, createdAt: now },
    },
    { kind: 'product', id: productId, data: { name: 'Alk', type: 'custom' } },
    { kind: 'bottle', id: bottleId, data: aBottle({ productId }) },
    {
      kind: 'doseLog',
      id: doseId,
      data: aDose({ tankId, productId, bottleId }),
    },
    { kind: 'task', id: taskId, data: aTask({ tankId }) },
    {
      kind: 'taskCompletion',
      id: doneId,
      data: { taskId, doneAt: now, doneOn: '2026-03-02' },
    },
  ]);
  expect(await listCurrent(store, 'bottle', 'UTC')).toMatchObject([
    { remainingMl: 970 },
  ]);
  expect(await listCurrent(store, 'task', 'UTC')).toMatchObject([
    { nextDue: '2026-03-09' },
  ]);
});

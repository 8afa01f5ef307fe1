import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createStore } from '../store/createStore';
import { createMemoryStorage } from '../store/testing/memoryStorage';
import { loadCareMarks } from './careMarks';

const march = (day) => `2026-03-${day}T10:00:00Z`;

test('a chart marks its tank’s linked doses and water changes', async () => {
  const store = createStore(createMemoryStorage());
  const add = async (kind, data) => {
    const id = randomUUID();
    await store.write([{ kind, id, data }]);
    return id;
  };
  const addTank = (name) =>
    add('tank', { name, volumeLiters: 300, createdAt: march(10) });
  const addProduct = (name, paramKey) =>
    add('product', { name, paramKey, type: 'two_part' });
  const [display, frag] = [await addTank('Display'), await addTank('Frag')];
  const alk = await addProduct('Alk mix', 'alkalinity');

  for (const [tankId, productId, day] of [
    [display, alk, 15],
    [display, alk, 11],
    [display, await addProduct('Calcium mix', 'calcium'), 15],
    [frag, alk, 15],
  ]) {
    await add('doseLog', { tankId, productId, ml: 30, dosedAt: march(day) });
  }
  for (const [tankId, category] of [
    [display, 'water_change'],
    [display, 'Deep clean'],
    [frag, 'Water change'],
  ]) {
    const taskId = await add('task', {
      tankId,
      category,
      title: 'Sunday job',
      scheduleType: 'weekly',
      anchorDate: '2026-03-01',
      nextDue: '2026-03-20',
      remind: false,
    });
    await add('taskCompletion', { taskId, doneAt: march(13) });
  }

  const span = { from: Date.parse(march(12)), to: Date.parse(march(20)) };
  expect(await loadCareMarks(store, display, 'alkalinity', span)).toEqual([
    { time: Date.parse(march(13)), kind: 'waterChange', label: 'Sunday job' },
    { time: Date.parse(march(15)), kind: 'dose', label: 'Alk mix, 30 ml' },
  ]);
  const years = { ...span, from: Date.parse('2020-01-01') };
  expect(await loadCareMarks(store, display, 'alkalinity', years)).toEqual([]);
});

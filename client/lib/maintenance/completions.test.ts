import { createTestStore } from '@/testing/session';
import { newId } from '../store/newId';
import { completeTask, undoCompletion } from './completions';

test('Done pressed during an undo still remembers the date that was due', async () => {
  const store = createTestStore();
  const [tankId, id] = [newId(), newId()];
  const clock = { now: Date.now(), timeZone: 'UTC' };
  const tank = {
    name: 'Display',
    volumeLiters: 300,
    createdAt: '2020-01-01T00:00:00Z',
  };
  const task = {
    tankId,
    title: 'Change water',
    category: 'Water change',
    scheduleType: 'weekly',
    anchorDate: '2020-01-01',
    nextDue: '2020-02-02',
    remind: false,
  };
  await store.write([
    { kind: 'tank', id: tankId, data: tank },
    { kind: 'task', id, data: task },
  ]);

  const first = await completeTask(store, id, clock);
  const [, second] = await Promise.all([
    undoCompletion(store, first.completion),
    completeTask(store, id, clock),
  ]);
  await undoCompletion(store, second.completion);
  expect((await store.get('task', id)).nextDue).toBe('2020-02-02');
});

import { createTestStore } from '@/testing/session';
import { completeTask, undoCompletion } from './completions';
import { addOverdueTask } from './testing/overdueTask';

test('Done pressed during an undo still remembers the date that was due', async () => {
  const store = createTestStore();
  const { id } = await addOverdueTask(store);
  const clock = { now: Date.now(), timeZone: 'UTC' };

  const first = await completeTask(store, id, clock);
  const [, second] = await Promise.all([
    undoCompletion(store, first.completion),
    completeTask(store, id, clock),
  ]);
  await undoCompletion(store, second.completion);
  expect((await store.get('task', id)).nextDue).toBe('2020-02-02');
});

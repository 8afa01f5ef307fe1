import { readCompletions } from '@reef/core/maintenance/dueDate';
import { correctedNow } from '@reef/core/time/zoned';
import type { RecordStore } from '../store/recordStore';

/** Every task, with only the completions that can bear on its date. */
export async function loadTasks(store: RecordStore) {
  const tasks = await store.list('task');
  const completions = await readCompletions(tasks, correctedNow(), (from) =>
    store.list('taskCompletion', { from }),
  );
  return { tasks, completions };
}

import { completionsMatterFrom } from '@reef/core/maintenance/agenda';
import type { RecordStore } from '../store/recordStore';

/** Every task, with only the completions that can bear on its date. */
export async function loadTasks(store: RecordStore) {
  const tasks = await store.list('task');
  const from = completionsMatterFrom(tasks, Date.now());
  return { tasks, completions: await store.list('taskCompletion', { from }) };
}

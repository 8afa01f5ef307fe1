import type { AgendaItem } from '@reef/core/maintenance/agenda';
import { dueAfterRevising, markDone } from '@reef/core/maintenance/completing';
import type { Identified } from '@reef/core/records/kinds';
import { type Clock, systemClock } from '@reef/core/time/zoned';
import { newId } from '../store/newId';
import type { RecordStore, Write } from '../store/recordStore';
import { loadTasks } from './loadTasks';

type Completion = Identified<'taskCompletion'>;

export async function completeTask(
  store: RecordStore,
  item: AgendaItem,
  clock: Clock,
) {
  const { completion, nextDue } = markDone(item, clock);
  const id = newId();
  await store.write([
    { kind: 'taskCompletion', id, data: completion },
    { kind: 'task', id: item.task.id, data: { ...item.task, nextDue } },
  ]);
  return { completion: { ...completion, id }, nextDue };
}

/** Keeps a task's date true when a completion of it is edited or removed. */
export async function redateTask(
  store: RecordStore,
  revision: { removed: Completion; added?: Completion },
): Promise<Write[]> {
  const { tasks, completions } = await loadTasks(store);
  const task = tasks.find(({ id }) => id === revision.removed.taskId);
  if (!task) return [];
  const { timeZone } = systemClock();
  const nextDue = dueAfterRevising(task, completions, revision, timeZone);
  return nextDue === task.nextDue
    ? []
    : [{ kind: 'task', id: task.id, data: { ...task, nextDue } }];
}

export async function undoCompletion(store: RecordStore, removed: Completion) {
  await store.write([
    { kind: 'taskCompletion', id: removed.id, deleted: true },
    ...(await redateTask(store, { removed })),
  ]);
}

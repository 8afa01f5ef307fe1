import { dueDate } from '@reef/core/maintenance/agenda';
import { dueAfterRevising, markDone } from '@reef/core/maintenance/completing';
import type { Identified } from '@reef/core/records/kinds';
import { type Clock, systemClock } from '@reef/core/time/zoned';
import { newId } from '../store/newId';
import type { RecordStore, Write } from '../store/recordStore';
import { loadTasks } from './loadTasks';

type Completion = Identified<'taskCompletion'>;

const LOCK = 'completions';

/** Reads the task again, because the row on screen can be a moment behind. */
export const completeTask = (
  store: RecordStore,
  taskId: string,
  clock: Clock,
) =>
  store.lock(LOCK, async () => {
    const { tasks, completions } = await loadTasks(store);
    const task = tasks.find(({ id }) => id === taskId);
    if (!task) throw new Error('That task was deleted.');
    const dueOn = dueDate(task, completions, clock.timeZone);
    const { completion, nextDue } = markDone({ task, dueOn }, clock);
    const id = newId();
    await store.write([
      { kind: 'taskCompletion', id, data: completion },
      { kind: 'task', id: taskId, data: { ...task, nextDue } },
    ]);
    return { completion: { ...completion, id }, nextDue };
  });

/** Keeps a task's date true when a completion of it is edited or removed. */
export async function redateTask(
  store: RecordStore,
  revision: { removed: Completion; added?: Completion },
): Promise<{ writes: Write[]; undo: Write[] }> {
  const { tasks, completions } = await loadTasks(store);
  const task = tasks.find(({ id }) => id === revision.removed.taskId);
  if (!task) return { writes: [], undo: [] };
  const { timeZone } = systemClock();
  const nextDue = dueAfterRevising(task, completions, revision, timeZone);
  const dated = (date: string): Write[] =>
    nextDue === task.nextDue
      ? []
      : [{ kind: 'task', id: task.id, data: { ...task, nextDue: date } }];
  return { writes: dated(nextDue), undo: dated(task.nextDue) };
}

export const undoCompletion = (store: RecordStore, removed: Completion) =>
  store.lock(LOCK, async () =>
    store.write([
      { kind: 'taskCompletion', id: removed.id, deleted: true },
      ...(await redateTask(store, { removed })).writes,
    ]),
  );

import {
  isTaskToTest,
  newCompletion,
  putsOff,
} from '@reef/core/maintenance/completing';
import { storedDates } from '@reef/core/maintenance/dueDate';
import { derivedId } from '@reef/core/records/ids';
import type { Identified } from '@reef/core/records/kinds';
import { type Clock, systemClock } from '@reef/core/time/zoned';
import { newId } from '../store/newId';
import type { RecordStore, Write } from '../store/recordStore';
import { loadTasks } from './loadTasks';

type Task = Identified<'task'>;
type Completion = Identified<'taskCompletion'>;

const LOCK = 'completions';

const changing = (base: Task, data: Task): Write => ({
  kind: 'task',
  id: base.id,
  base,
  data,
});

function completing(
  task: Task,
  history: Completion[],
  completion: Completion,
  timeZone: string,
) {
  const dates = storedDates(task, history, [...history, completion], timeZone);
  const writes: Write[] = [
    { kind: 'taskCompletion', id: completion.id, data: completion },
    changing(task, { ...task, ...dates }),
  ];
  return { writes, nextDue: dates.nextDue };
}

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
    const completion = {
      ...newCompletion(task, completions, clock),
      id: newId(),
    };
    const { writes, nextDue } = completing(
      task,
      completions,
      completion,
      clock.timeZone,
    );
    await store.write(writes);
    return { completion, nextDue };
  });

/** The writes that complete the Testing tasks which a new test has done. */
export async function completionsByTest(
  store: RecordStore,
  testWrites: Write[],
) {
  const readings = testWrites.flatMap((write) =>
    write.kind === 'reading' && 'data' in write ? [write.data] : [],
  );
  const [first] = readings;
  if (!first) return [];
  const clock = systemClock();
  const paramKeys = readings.map(({ paramKey }) => paramKey);
  const { tasks, completions } = await loadTasks(store);
  return tasks
    .filter(
      (task) => task.tankId === first.tankId && isTaskToTest(task, paramKeys),
    )
    .flatMap((task) => {
      const done = newCompletion(
        task,
        completions,
        clock,
        Date.parse(first.takenAt),
      );
      if (!putsOff(task, done)) return [];
      const id = derivedId('taskCompletion', task.id, done.doneOn!);
      return completing(task, completions, { ...done, id }, clock.timeZone)
        .writes;
    });
}

/** Keeps a task's stored date true when a completion of it is edited or removed. */
export async function redateTask(
  store: RecordStore,
  { removed, added }: { removed: Completion; added?: Completion },
): Promise<{ writes: Write[]; undo: Write[] }> {
  const task = await store.get('task', removed.taskId);
  if (!task) return { writes: [], undo: [] };
  // The completion before it can be of any age.
  const before = await store.list('taskCompletion');
  const others = before.filter(({ id }) => id !== removed.id);
  const after = added ? [...others, added] : others;
  const redated = {
    ...task,
    ...storedDates(task, before, after, systemClock().timeZone),
  };
  return redated.nextDue === task.nextDue &&
    redated.derivedDue === task.derivedDue
    ? { writes: [], undo: [] }
    : { writes: [changing(task, redated)], undo: [changing(redated, task)] };
}

export const undoCompletion = (store: RecordStore, removed: Completion) =>
  store.lock(LOCK, async () =>
    store.write([
      { kind: 'taskCompletion', id: removed.id, deleted: true },
      ...(await redateTask(store, { removed })).writes,
    ]),
  );

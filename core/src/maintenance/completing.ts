import type { Identified, RecordData } from '../records/kinds';
import { localDate, type Clock } from '../time/zoned';
import { dueDate, governingCompletion, type AgendaItem } from './agenda';
import { dueAfter } from './schedule';

type Task = Identified<'task'>;
type Completion = Identified<'taskCompletion'>;

/** What "Done" saves: a completion, and the task's next date. */
export function markDone(
  { task, dueOn }: Pick<AgendaItem, 'task' | 'dueOn'>,
  { now, timeZone }: Clock,
): { completion: RecordData<'taskCompletion'>; nextDue: string } {
  const doneOn = localDate(now, timeZone);
  return {
    completion: {
      taskId: task.id,
      tankId: task.tankId,
      doneAt: new Date(now).toISOString(),
      doneOn,
      wasDue: dueOn,
      note: '',
    },
    nextDue: dueAfter(task, doneOn),
  };
}

/** The task's date once a completion is removed, or replaced by its edit. */
export function dueAfterRevising(
  task: Task,
  completions: readonly Completion[],
  { removed, added }: { removed: Completion; added?: Completion },
  timeZone: string,
) {
  const others = completions.filter(({ id }) => id !== removed.id);
  const governed = governingCompletion(task, [...others, removed]) === removed;
  const nextDue = governed ? (removed.wasDue ?? task.anchorDate) : task.nextDue;
  return dueDate(
    { ...task, nextDue },
    added ? [...others, added] : others,
    timeZone,
  );
}

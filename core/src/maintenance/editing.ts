import type { Identified, RecordData } from '../records/kinds';
import { taskSchema } from '../records/maintenance';
import type { Clock } from '../time/zoned';
import * as z from 'zod';
import { enteredAt, newestCompletion, storedDates } from './dueDate';
import { firstDue } from './schedule';
import { TESTING } from './wording';

type Task = Identified<'task'>;

/** Drops what belongs to another schedule or category, whose field is no longer shown. */
export const taskFormSchema = z.preprocess(
  (task: RecordData<'task'>) => ({
    ...task,
    paramKey: task.category === TESTING ? task.paramKey : undefined,
    n: task.scheduleType === 'every_n_days' ? task.n : undefined,
    weekdays: task.scheduleType === 'weekdays' ? task.weekdays : undefined,
  }),
  taskSchema,
);

/** How the task's `nextDue` came to be what it is in the form. */
type DateOrigin = 'new' | 'moved' | 'kept';

/** The dates to save. A date that was kept follows the newest completion. */
export function settleDates(
  task: Task,
  origin: DateOrigin,
  completions: readonly RecordData<'taskCompletion'>[],
  { now, timeZone }: Clock,
): Pick<Task, 'nextDue'> & Partial<Task> {
  if (origin === 'kept') {
    const dates = storedDates(task, completions, completions, timeZone);
    return { ...dates, nextDue: firstDue(task, dates.nextDue) };
  }
  // The completion may come from a device whose clock is ahead.
  const newest = newestCompletion(task, completions);
  const movedAt = Math.max(now, newest ? enteredAt(newest) : 0);
  return {
    anchorDate: task.nextDue,
    nextDue: firstDue(task, task.nextDue),
    derivedDue: undefined,
    ...(origin === 'moved' && {
      rescheduledAt: new Date(movedAt).toISOString(),
    }),
  };
}

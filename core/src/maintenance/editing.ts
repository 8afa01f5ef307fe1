import type { Identified, RecordData } from '../records/kinds';
import { taskSchema } from '../records/maintenance';
import type { Clock } from '../time/zoned';
import * as z from 'zod';
import { dueDate } from './agenda';
import { firstDue } from './schedule';

type Task = Identified<'task'>;

/** Drops what belongs to another schedule, whose field is no longer shown. */
export const taskFormSchema = z.preprocess(
  (task: RecordData<'task'>) => ({
    ...task,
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
    return { nextDue: firstDue(task, dueDate(task, completions, timeZone)) };
  }
  return {
    anchorDate: task.nextDue,
    nextDue: firstDue(task, task.nextDue),
    ...(origin === 'moved' && { rescheduledAt: new Date(now).toISOString() }),
  };
}

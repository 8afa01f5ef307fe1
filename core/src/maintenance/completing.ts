import type { Identified, RecordData } from '../records/kinds';
import { localDate, type Clock } from '../time/zoned';
import { dueDate, enteredAt, movedAt } from './dueDate';
import { dueAfter } from './schedule';
import { TESTING } from './wording';

type Task = Identified<'task'>;
type Completion = RecordData<'taskCompletion'>;

const iso = (time: number) => new Date(time).toISOString();

/** What "Done" logs. */
export const newCompletion = (
  task: Task,
  history: readonly Completion[],
  { now, timeZone }: Clock,
  doneAt = now,
): Completion => ({
  taskId: task.id,
  tankId: task.tankId,
  doneAt: iso(doneAt),
  doneOn: localDate(doneAt, timeZone),
  wasDue: dueDate(task, history, timeZone),
  // The date may have been moved on a device whose clock is ahead.
  loggedAt: iso(Math.max(now, movedAt(task) + 1)),
  note: '',
});

/** The fields that change when a completion is given another time. */
export const retimed = (
  saved: Completion,
  doneAt: string,
  timeZone: string,
) => ({
  doneAt,
  doneOn: localDate(Date.parse(doneAt), timeZone),
  loggedAt: saved.loggedAt ?? iso(enteredAt(saved)),
});

export const isTaskToTest = (
  { category, paramKey }: Task,
  paramKeys: readonly string[],
) => category === TESTING && (!paramKey || paramKeys.includes(paramKey));

/** A second test in a day, or an old one typed in, puts nothing off and is no completion. */
export const putsOff = (task: Task, { doneOn, wasDue }: Completion) =>
  dueAfter(task, doneOn!) > wasDue!;

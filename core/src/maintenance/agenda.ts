import type { Identified, RecordData } from '../records/kinds';
import { DAY, daysBetween, localDate, type Clock } from '../time/zoned';
import { dueAfter, longestGap } from './schedule';

type Task = Identified<'task'>;
type Completion = RecordData<'taskCompletion'>;

export interface AgendaItem<T extends Task = Task> {
  task: T;
  dueOn: string;
  /** 0 today; below 0 when overdue. */
  daysAway: number;
}

const completionDate = (completion: Completion, timeZone: string) =>
  completion.doneOn ?? localDate(Date.parse(completion.doneAt), timeZone);

/** The completion from which the task's next date follows, if there is one. */
export function governingCompletion<C extends Completion>(
  task: Task,
  completions: readonly C[],
) {
  let since = task.rescheduledAt ? Date.parse(task.rescheduledAt) : -Infinity;
  let newest: C | undefined;
  for (const completion of completions) {
    if (completion.taskId !== task.id) continue;
    const doneAt = Date.parse(completion.doneAt);
    if (doneAt > since) [newest, since] = [completion, doneAt];
  }
  return newest;
}

/**
 * Completions outrank the stored `nextDue`, because sync may keep the task as
 * saved by a device that had not yet heard of the newest one.
 */
export function dueDate(
  task: Task,
  completions: readonly Completion[],
  timeZone: string,
) {
  const newest = governingCompletion(task, completions);
  return newest
    ? dueAfter(task, completionDate(newest, timeZone))
    : task.nextDue;
}

/** No completion before this time can keep one of these tasks from being due. */
export const completionsMatterFrom = (tasks: readonly Task[], now: number) =>
  now - (Math.max(0, ...tasks.map(longestGap)) + 2) * DAY;

/** Soonest first. Overdue tasks count as due today. */
export function agendaOf<T extends Task>(
  tasks: readonly T[],
  completions: readonly Completion[],
  { now, timeZone }: Clock,
): { due: AgendaItem<T>[]; upcoming: AgendaItem<T>[] } {
  const today = localDate(now, timeZone);
  const items = tasks
    .map((task) => {
      const dueOn = dueDate(task, completions, timeZone);
      return { task, dueOn, daysAway: daysBetween(today, dueOn) };
    })
    .sort(
      (a, b) =>
        a.daysAway - b.daysAway || a.task.title.localeCompare(b.task.title),
    );
  return {
    due: items.filter((item) => item.daysAway <= 0),
    upcoming: items.filter((item) => item.daysAway > 0),
  };
}

import type { Identified, RecordData } from '../records/kinds';
import { DAY, localDate } from '../time/zoned';
import { dueAfter, firstDue, longestGap } from './schedule';

type Task = Identified<'task'>;
type Completion = RecordData<'taskCompletion'>;

export const completionDate = (completion: Completion, timeZone: string) =>
  completion.doneOn ?? localDate(Date.parse(completion.doneAt), timeZone);

export const enteredAt = ({ doneAt, loggedAt = doneAt }: Completion) =>
  Math.max(Date.parse(doneAt), Date.parse(loggedAt));

export const movedAt = ({ rescheduledAt }: Task) =>
  rescheduledAt ? Date.parse(rescheduledAt) : -Infinity;

const byAge = (a: Completion, b: Completion) =>
  Date.parse(a.doneAt) - Date.parse(b.doneAt) || enteredAt(a) - enteredAt(b);

export const newestCompletion = (
  task: Task,
  completions: readonly Completion[],
) =>
  completions
    .filter(({ taskId }) => taskId === task.id)
    .sort(byAge)
    .at(-1);

/** The newest completion, unless the date was moved after it was entered. */
function governingCompletion(task: Task, completions: readonly Completion[]) {
  const newest = newestCompletion(task, completions);
  return newest && enteredAt(newest) > movedAt(task) ? newest : undefined;
}

const isDueCopied = (task: Task) => task.nextDue === task.derivedDue;

/**
 * A task's date, from its schedule and its history. The stored `nextDue` counts
 * only where somebody set it, because sync can leave a copy out of date.
 */
export function dueDate(
  task: Task,
  completions: readonly Completion[],
  timeZone: string,
) {
  const newest = governingCompletion(task, completions);
  if (newest) return dueAfter(task, completionDate(newest, timeZone));
  return isDueCopied(task) ? firstDue(task, task.anchorDate) : task.nextDue;
}

/** What a task's record holds once its history goes from `before` to `after`. */
export function storedDates(
  task: Task,
  before: readonly Completion[],
  after: readonly Completion[],
  timeZone: string,
): Pick<Task, 'anchorDate' | 'nextDue' | 'derivedDue'> {
  const start = firstDue(task, task.anchorDate);
  const setDue = governingCompletion(task, before)
    ? start
    : dueDate(task, before, timeZone);
  if (!governingCompletion(task, after)) {
    return {
      anchorDate: task.anchorDate,
      nextDue: setDue,
      derivedDue: undefined,
    };
  }
  const nextDue = dueDate(task, after, timeZone);
  return {
    anchorDate: setDue === start ? task.anchorDate : setDue,
    nextDue,
    derivedDue: nextDue,
  };
}

/** Time zones and clocks differ by less than this. */
const SLACK_DAYS = 2;

/**
 * As much history as gives every task the date that all of it would. `read`
 * returns the completions since a time, or all of them.
 */
export async function readCompletions<C extends Completion>(
  tasks: readonly Task[],
  now: number,
  read: (from?: number) => Promise<C[]>,
) {
  const starts = tasks.map(
    (task) =>
      Math.min(now, Date.parse(task.nextDue)) -
      (longestGap(task) + SLACK_DAYS) * DAY,
  );
  const recent = await read(Math.min(now, ...starts));
  const isSourceMissing = tasks.some(
    (task) => isDueCopied(task) && !newestCompletion(task, recent),
  );
  return isSourceMissing ? read() : recent;
}

import type { Identified, RecordData } from '../records/kinds';
import { daysBetween, localDate, type Clock } from '../time/zoned';
import { completionDate, dueDate, newestCompletion } from './dueDate';

type Task = Identified<'task'>;
type Completion = RecordData<'taskCompletion'>;

export interface AgendaItem<T extends Task = Task> {
  task: T;
  dueOn: string;
  /** 0 today; below 0 when overdue. */
  daysAway: number;
  doneToday: boolean;
}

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
      const newest = newestCompletion(task, completions);
      const doneToday = !!newest && completionDate(newest, timeZone) === today;
      return { task, dueOn, doneToday, daysAway: daysBetween(today, dueOn) };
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

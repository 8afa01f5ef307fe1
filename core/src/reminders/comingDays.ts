import type { AgendaItem } from '../maintenance/agenda';
import { dueAfter } from '../maintenance/schedule';

/**
 * The next `count` days on which a task is due, from `from` on. An overdue one
 * is due on `from`; later days assume that it is done each time.
 */
export function comingDays(
  { task, dueOn }: AgendaItem,
  from: string,
  count: number,
) {
  const days = [dueOn < from ? from : dueOn];
  while (days.length < count) days.push(dueAfter(task, days.at(-1)!));
  return days;
}

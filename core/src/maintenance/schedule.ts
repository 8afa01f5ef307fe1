import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { RecordData } from '../records/kinds';
import { shiftDate } from '../time/zoned';

export type Schedule = Pick<
  RecordData<'task'>,
  'scheduleType' | 'n' | 'weekdays'
>;

const shiftMonths = (date: string, months: number) =>
  lightFormat(addMonths(parseISO(date), months), 'yyyy-MM-dd');

function nextWeekday(date: string, weekdays: readonly number[]) {
  const today = new Date(date).getUTCDay();
  const waits = weekdays.map((day) => (day - today + 7) % 7 || 7);
  return shiftDate(date, Math.min(7, ...waits));
}

/** The date on which a task done on `doneOn` is next due. */
export function dueAfter(schedule: Schedule, doneOn: string): string {
  switch (schedule.scheduleType) {
    case 'weekly':
      return shiftDate(doneOn, 7);
    case 'fortnightly':
      return shiftDate(doneOn, 14);
    case 'monthly':
      return shiftMonths(doneOn, 1);
    case 'yearly':
      return shiftMonths(doneOn, 12);
    case 'every_n_days':
      return shiftDate(doneOn, schedule.n ?? 1);
    case 'weekdays':
      return nextWeekday(doneOn, schedule.weekdays ?? []);
  }
}

/** A task on chosen weekdays starts on the first of them from its anchor. */
export const firstDue = (schedule: Schedule, anchorDate: string) =>
  schedule.scheduleType === 'weekdays'
    ? dueAfter(schedule, shiftDate(anchorDate, -1))
    : anchorDate;

const LONGEST_GAPS = {
  weekly: 7,
  fortnightly: 14,
  monthly: 31,
  yearly: 366,
  weekdays: 7,
};

/** The most days that can pass between a completion and the next due date. */
export const longestGap = ({ scheduleType, n = 1 }: Schedule) =>
  scheduleType === 'every_n_days' ? n : LONGEST_GAPS[scheduleType];

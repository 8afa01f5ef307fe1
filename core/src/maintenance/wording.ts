import type { Schedule } from './schedule';
import { dateText } from '../time/dateText';
import { counted } from '../verdict/wording';

export const WATER_CHANGE = 'Water change';

export const TESTING = 'Testing';

export const TASK_CATEGORIES = [
  WATER_CHANGE,
  TESTING,
  'Filter swap',
  'Probe calibration',
  'Dosing',
  'Equipment check',
  'Deep clean',
  'Custom',
] as const;

/** Other clients write `water_change`, so only the letters are compared. */
export const isWaterChange = (category: string) =>
  /^water[\W_]*changes?$/i.test(category);

export const SCHEDULE_NAMES: Record<Schedule['scheduleType'], string> = {
  weekly: 'Weekly',
  fortnightly: 'Fortnightly',
  monthly: 'Monthly',
  yearly: 'Yearly',
  every_n_days: 'Every N days',
  weekdays: 'Chosen weekdays',
};

export const WEEKDAYS = [
  { day: 1, name: 'Mon' },
  { day: 2, name: 'Tue' },
  { day: 3, name: 'Wed' },
  { day: 4, name: 'Thu' },
  { day: 5, name: 'Fri' },
  { day: 6, name: 'Sat' },
  { day: 0, name: 'Sun' },
] as const;

const describeInterval = (days: number) =>
  days === 1 ? 'Every day' : `Every ${days} days`;

export function describeSchedule({ scheduleType, n = 1, weekdays }: Schedule) {
  if (scheduleType === 'every_n_days') return describeInterval(n);
  if (scheduleType !== 'weekdays') return SCHEDULE_NAMES[scheduleType];
  const chosen = WEEKDAYS.filter(({ day }) => weekdays?.includes(day));
  return chosen.length === WEEKDAYS.length
    ? describeInterval(1)
    : chosen.map(({ name }) => name).join(', ');
}

export function describeDue(daysAway: number) {
  if (daysAway < 0) return `${counted(-daysAway, 'day')} overdue`;
  if (daysAway === 0) return 'Due today';
  return daysAway === 1 ? 'Due tomorrow' : `Due in ${daysAway} days`;
}

/** Says so when Done leaves the date where it was. */
export function describeDone(
  { title, scheduleType }: Schedule & { title: string },
  wasDue: string | undefined,
  nextDue: string,
) {
  if (nextDue !== wasDue)
    return `“${title}” done. Next due ${dateText(nextDue)}`;
  const why = scheduleType === 'weekdays' ? ', its next chosen day' : '';
  return `“${title}” logged for today. It is still due ${dateText(nextDue)}${why}`;
}

import { dateText } from '@reef/core/time/dateText';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** For this long, a date needs no year. */
const RECENT_DAYS = 182;

/** `today` is the local date, from `useToday`. */
export function dayOf(time: number | string, today: string) {
  const age = differenceInCalendarDays(parseISO(today), time);
  if (age === 0) return 'Today';
  if (age === 1) return 'Yesterday';
  return age > 0 && age < RECENT_DAYS ? format(time, 'd MMM') : dateText(time);
}

export const momentOf = (time: number | string, today: string) =>
  `${dayOf(time, today)}, ${format(time, 'HH:mm')}`;

import { dateText } from '@reef/core/time/dateText';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

export function dayOf(time: number | string) {
  if (isToday(time)) return 'Today';
  if (isYesterday(time)) return 'Yesterday';
  const isRecent = differenceInMonths(Date.now(), time) < 6;
  return isRecent ? format(time, 'd MMM') : dateText(time);
}

export const momentOf = (time: number | string) =>
  `${dayOf(time)}, ${format(time, 'HH:mm')}`;

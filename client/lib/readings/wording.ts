import { differenceInMonths } from 'date-fns/differenceInMonths';
import { format } from 'date-fns/format';

import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

export function dayOf(time: number | string) {
  if (isToday(time)) return 'Today';
  if (isYesterday(time)) return 'Yesterday';
  const isRecent = differenceInMonths(Date.now(), time) < 6;
  return format(time, isRecent ? 'd MMM' : 'd MMM yyyy');
}

export const momentOf = (time: number | string) =>
  `${dayOf(time)}, ${format(time, 'HH:mm')}`;

export const sampleDay = (date: string) =>
  format(`${date}T12:00`, 'd MMM yyyy');

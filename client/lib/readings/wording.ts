import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

export function dayOf(time: number | string) {
  if (isToday(time)) return 'Today';
  if (isYesterday(time)) return 'Yesterday';
  return format(time, isThisYear(time) ? 'd MMM' : 'd MMM yyyy');
}

export const momentOf = (time: number | string) =>
  `${dayOf(time)}, ${format(time, 'HH:mm')}`;

export const sampleDay = (date: string) =>
  format(`${date}T12:00`, 'd MMM yyyy');

export const counted = (count: number, noun: string) =>
  `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

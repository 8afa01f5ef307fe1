import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date, or an instant on this device's calendar. */
export const dateText = (date: string) => format(parseISO(date), 'd MMM yyyy');

export const momentText = (instant: string) =>
  format(parseISO(instant), 'd MMM yyyy, HH:mm');

export const monthText = (month: string) =>
  format(parseISO(month), 'MMMM yyyy');

import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** Takes ISO text or epoch milliseconds. An instant is shown in local time. */
const showing = (pattern: string) => (when: string | number) =>
  format(typeof when === 'string' ? parseISO(when) : when, pattern);

export const dateText = showing('d MMM yyyy');

export const momentText = showing('d MMM yyyy, HH:mm');

export const monthText = showing('MMMM yyyy');

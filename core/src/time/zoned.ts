import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The moment and place from which a rule is judged. */
export interface Clock {
  now: number;
  timeZone: string;
}

export const systemClock = (): Clock => ({
  now: Date.now(),
  timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
});

export function isTimeZone(timeZone: string) {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** The `YYYY-MM-DD` on the local calendar at an instant. */
export const localDate = (time: number, timeZone: string) =>
  formatInTimeZone(time, timeZone, 'yyyy-MM-dd');

/** The instant at which local clocks show `HH:mm` on a date. */
export const localInstant = (date: string, time: string, timeZone: string) =>
  fromZonedTime(`${date}T${time}`, timeZone).getTime();

export const shiftDate = (date: string, days: number) =>
  new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);

export const daysBetween = (from: string, to: string) =>
  Math.round((Date.parse(to) - Date.parse(from)) / DAY);

export function startOfLocalDay(
  time: number,
  daysBefore: number,
  timeZone: string,
) {
  const date = shiftDate(localDate(time, timeZone), -daysBefore);
  const midnight = localInstant(date, '00:00', timeZone);
  // Where clocks jump at midnight, the day begins at 01:00.
  return localDate(midnight, timeZone) === date ? midnight : midnight + HOUR;
}

import { zoneOffsets } from './zoneOffsets';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The moment and place from which a rule is judged. */
export interface Clock {
  now: number;
  timeZone: string;
}

let correction = 0;

/**
 * Takes how far the server's clock is ahead of this one. Under a minute is
 * left alone, so that times agree with those that the device shows.
 */
export function correctSystemClock(offset: number) {
  correction = Math.abs(offset) < MINUTE ? 0 : offset;
}

export const clockCorrection = () => correction;

/** The time to date a record with. `Date.now()` is only for durations. */
export const correctedNow = () => Date.now() + correction;

export const nowInstant = () => new Date(correctedNow()).toISOString();

export const systemClock = (): Clock => ({
  now: correctedNow(),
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

const utcDate = (time: number) => new Date(time).toISOString().slice(0, 10);

/** The `YYYY-MM-DD` on the local calendar at an instant. */
export const localDate = (time: number, timeZone: string) =>
  utcDate(time + zoneOffsets(timeZone).offsetAt(time));

/** The instant at which local clocks show `HH:mm` on a date. */
export const localInstant = (date: string, time: string, timeZone: string) =>
  zoneOffsets(timeZone).instantOf(Date.parse(`${date}T${time}Z`));

export const shiftDate = (date: string, days: number) =>
  utcDate(Date.parse(date) + days * DAY);

export const daysBetween = (from: string, to: string) =>
  Math.round((Date.parse(to) - Date.parse(from)) / DAY);

export function startOfLocalDay(
  time: number,
  daysBefore: number,
  timeZone: string,
) {
  const date = shiftDate(localDate(time, timeZone), -daysBefore);
  return localInstant(date, '00:00', timeZone);
}

import { correctedNow, localDate, MINUTE, systemClock } from '../time/zoned';
import { calendarDate, instant } from './fields';

// For forms only. Record schemas take any time, because clocks differ.
const IN_THE_FUTURE = "Can't be in the future";

export const pastInstant = instant.refine(
  (time) => Date.parse(time) <= correctedNow() + MINUTE,
  IN_THE_FUTURE,
);

export const pastDate = calendarDate.refine((date) => {
  const { now, timeZone } = systemClock();
  return date <= localDate(now, timeZone);
}, IN_THE_FUTURE);

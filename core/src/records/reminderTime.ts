import * as z from 'zod';

export const DEFAULT_REMINDER_TIME = '09:00';

/** A time on the local clock, as `HH:mm`. */
export const reminderTime = z.iso.time({
  precision: -1,
  error: 'Enter a time such as 09:00',
});

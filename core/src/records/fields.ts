import * as z from 'zod';

export const recordId = z.guid('Must be a UUID');

const LONGEST_INSTANT = '2026-03-09T18:00:00.123456789+01:00'.length;

/**
 * Spellings differ (`…00Z`, `…00.000Z`), so compare with `Date.parse`. Digits
 * past the nanosecond are dropped.
 */
export const instant = z.iso
  .datetime({
    offset: true,
    abort: true,
    error: 'Must be an ISO 8601 time such as 2026-03-09T18:00:00Z',
  })
  .overwrite((time) => time.replace(/(\.\d{9})\d+/, '$1'))
  .max(LONGEST_INSTANT);

export const calendarDate = z.iso.date({
  error: ({ input }) =>
    input ? 'Must be a date such as 2026-03-09' : 'Enter a date',
});

export const optionalText = (max: number) =>
  z.string().trim().max(max, `Use at most ${max} characters`).optional();

export const requiredText = (what: string, max: number) =>
  z
    .string(`Enter ${what}`)
    .trim()
    .min(1, `Enter ${what}`)
    .max(max, `Use at most ${max} characters`);

export const notes = z.string().max(4000, 'Use at most 4,000 characters');

export const finiteNumber = z.number('Enter a number');

export const positiveNumber = finiteNumber.positive('Must be more than 0');

export const nonNegativeNumber = finiteNumber.nonnegative("Can't be below 0");

export const wholeNumberBetween = (min: number, max: number) => {
  const message = `Enter a whole number from ${min} to ${max}`;
  return z.int(message).min(min, message).max(max, message);
};

export const parameterKey = z.string().min(1).max(64);

export const currencyCode = z
  .string()
  .regex(/^[A-Z]{3}$/, 'Enter a three-letter currency code such as EUR');

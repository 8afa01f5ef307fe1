import { expect, test } from 'vitest';
import { periodOf } from './period';

test.each([
  ['weekly', '2026-03-09T06:59Z', 'UTC', '2026-03-02'],
  ['weekly', '2026-03-09T07:00Z', 'UTC', '2026-03-09'],
  ['weekly', '2026-03-08T21:00Z', 'Australia/Sydney', '2026-03-09'],
  ['weekly', '2027-01-03T12:00Z', 'UTC', '2026-12-28'],
  ['monthly', '2026-03-01T12:00Z', 'America/Los_Angeles', '2026-02'],
  ['monthly', '2026-03-01T15:00Z', 'America/Los_Angeles', '2026-03'],
])('the %s period at %s in %s is %s', (frequency, time, timeZone, period) => {
  expect(periodOf(frequency, { now: Date.parse(time), timeZone })).toBe(period);
});

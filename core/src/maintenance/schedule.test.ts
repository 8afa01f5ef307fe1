import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { dueAfter, firstDue, longestGap } from './schedule';
import { clocks, schedules, SEEDED, wallClock } from './testing/arbitraries';
import { describeSchedule } from './wording';

afterEach(() => vi.unstubAllEnvs());

test.each([
  [{ scheduleType: 'weekly' }, '2026-12-28', '2027-01-04'],
  [{ scheduleType: 'fortnightly' }, '2028-02-20', '2028-03-05'],
  [{ scheduleType: 'monthly' }, '2026-01-31', '2026-02-28'],
  [{ scheduleType: 'monthly' }, '2028-01-31', '2028-02-29'],
  [{ scheduleType: 'monthly' }, '2100-01-31', '2100-02-28'],
  [{ scheduleType: 'yearly' }, '2028-02-29', '2029-02-28'],
  [{ scheduleType: 'every_n_days', n: 365 }, '2028-01-01', '2028-12-31'],
  [{ scheduleType: 'weekdays', weekdays: [1] }, '2026-03-02', '2026-03-09'],
  [{ scheduleType: 'weekdays', weekdays: [4, 0] }, '2026-03-05', '2026-03-08'],
])('%j done on %s is next due on %s', (schedule, doneOn, expected) => {
  expect(dueAfter(schedule, doneOn)).toBe(expected);
});

/** Turns the calendar one page at a time until the schedule's rule is met. */
function walk({ scheduleType, n, weekdays }, doneOn) {
  const start = new Date(doneOn);
  const days = { weekly: 7, fortnightly: 14, every_n_days: n }[scheduleType];
  const months = { monthly: 1, yearly: 12 }[scheduleType];
  const monthOf = (date) => date.getUTCFullYear() * 12 + date.getUTCMonth();
  for (let page = 1; ; page += 1) {
    const date = new Date(+start + page * 86_400_000);
    const endsMonth = new Date(+date + 86_400_000).getUTCDate() === 1;
    if (
      page === days ||
      weekdays?.includes(date.getUTCDay()) ||
      (monthOf(date) - monthOf(start) === months &&
        (date.getUTCDate() === start.getUTCDate() || endsMonth))
    ) {
      return { date: date.toISOString().slice(0, 10), pages: page };
    }
  }
}

test('every schedule agrees with a walk through the calendar, in any zone', () => {
  fc.assert(
    fc.property(schedules, clocks, (schedule, { now, timeZone }) => {
      vi.stubEnv('TZ', timeZone);
      const doneOn = wallClock(now, timeZone).slice(0, 10);
      const { date, pages } = walk(schedule, doneOn);
      expect(dueAfter(schedule, doneOn)).toBe(date);
      expect(pages).toBeLessThanOrEqual(longestGap(schedule));
    }),
    { ...SEEDED, numRuns: 1000 },
  );
});

test('a weekday task starts on its anchor only when that day is chosen', () => {
  const mondays = { scheduleType: 'weekdays', weekdays: [1] };
  expect(firstDue(mondays, '2026-03-02')).toBe('2026-03-02');
  expect(firstDue(mondays, '2026-03-03')).toBe('2026-03-09');
  expect(firstDue({ scheduleType: 'weekly' }, '2026-03-03')).toBe('2026-03-03');
});

test('weekdays are named from Monday', () => {
  expect(
    describeSchedule({ scheduleType: 'weekdays', weekdays: [0, 3, 1] }),
  ).toBe('Mon, Wed, Sun');
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { clocks, SEEDED, wallClock } from '../maintenance/testing/arbitraries';
import { DAY } from '../time/zoned';
import { doseTimes, progressToday, splitMl } from './plans';
import { aDose, aPlan } from './testing/builders';

const NOON = { now: Date.parse('2026-03-02T12:00Z'), timeZone: 'UTC' };

const progressOf = (plan, doses, clock) =>
  progressToday(plan, { plans: [plan], doses }, clock);

test('split doses are spread over twelve hours', () => {
  expect(doseTimes({ splits: 1 })).toEqual(['09:00']);
  expect(doseTimes({ splits: 3 })).toEqual(['09:00', '15:00', '21:00']);
  expect(doseTimes({ splits: 2, remindAt: '20:30' })).toEqual([
    '08:30',
    '20:30',
  ]);
});

test('a dose is due from its time until it is logged', () => {
  const plan = aPlan({ splits: 3 });
  expect(progressOf(plan, [], NOON).due).toBe(true);
  expect(progressOf({ ...plan, active: false }, [], NOON).due).toBe(false);
  expect(progressOf(plan, [aDose({ tankId: 'b' })], NOON).due).toBe(true);
  expect(progressOf(plan, [aDose({ ml: 10 })], NOON)).toEqual({
    loggedMl: 10,
    openTimes: ['15:00', '21:00'],
    due: false,
  });
});

test('each suggested dose closes exactly one of the day’s times', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 50_000 }),
      fc.integer({ min: 1, max: 24 }),
      fc.nat(24),
      (tenths, splits, count) => {
        const plan = aPlan({ mlPerDay: tenths / 10, splits });
        const given = Math.min(count, splits);
        const doses = Array(given).fill(aDose({ ml: splitMl(plan) }));
        expect(progressOf(plan, doses, NOON).openTimes).toHaveLength(
          splits - given,
        );
      },
    ),
    SEEDED,
  );
});

test('today’s doses are those of the local calendar day', () => {
  fc.assert(
    fc.property(clocks, fc.nat(1.2 * DAY), (clock, age) => {
      const [today, dosedOn] = [clock.now, clock.now - age].map((time) =>
        wallClock(time, clock.timeZone).slice(0, 10),
      );
      const dose = aDose({ dosedAt: new Date(clock.now - age).toISOString() });
      expect(progressOf(aPlan(), [dose], clock).loggedMl).toBe(
        today === dosedOn ? 30 : 0,
      );
    }),
    SEEDED,
  );
});

test('two plans for one product share its doses, the earlier first', () => {
  const plans = [
    aPlan({ id: 'late', mlPerDay: 20, remindAt: '11:00' }),
    aPlan({ id: 'early', mlPerDay: 10 }),
  ];
  const after = (ml) =>
    plans.map((plan) =>
      progressToday(plan, { plans, doses: [aDose({ ml })] }, NOON),
    );
  expect(after(10)).toMatchObject([
    { loggedMl: 0, due: true },
    { loggedMl: 10, due: false },
  ]);
  expect(after(35)).toMatchObject([
    { loggedMl: 25, due: false },
    { loggedMl: 10, due: false },
  ]);
});

test('an extra dose leaves the plan’s due, and a pump is never due', () => {
  expect(progressOf(aPlan(), [aDose({ extra: true })], NOON).due).toBe(true);
  expect(progressOf(aPlan({ pumped: true }), [], NOON).due).toBe(false);
});

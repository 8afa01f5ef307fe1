import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SEEDED } from '../maintenance/testing/arbitraries';
import { formatMl } from './amounts';
import {
  dailyRiseLimit,
  guidedDose,
  outsizeShare,
  riseFrom,
} from './guidedDose';

const ask = (fields) =>
  guidedDose({
    current: 7,
    target: 8.5,
    volumeLiters: 300,
    effectPerMlPer100L: 0.053,
    plannedMlPerDay: 30,
    dailyLimit: dailyRiseLimit('alkalinity', { min: 7.5, max: 9 }),
    ...fields,
  });

test('a dose under three times the plan can still be too much for a day', () => {
  const { ml, overPlan, spread } = ask();
  expect(formatMl(ml)).toBe('84.9 ml');
  expect(overPlan).toBe(false);
  expect([spread.days, formatMl(spread.mlPerDay)]).toEqual([2, '42.5 ml']);
});

test('an SPS target spreads the same rise over three days', () => {
  const dailyLimit = dailyRiseLimit('alkalinity', { min: 7.5, max: 8.5 });
  const { spread } = ask({ dailyLimit });
  expect([spread.days, formatMl(spread.mlPerDay)]).toEqual([3, '28.3 ml']);
});

test('a rise of exactly the daily limit is one dose', () => {
  const answer = ask({
    current: 400,
    target: 420,
    effectPerMlPer100L: 0.37,
    dailyLimit: dailyRiseLimit('calcium', { min: 400, max: 450 }),
  });
  expect(formatMl(answer.ml)).toBe('162.2 ml');
  expect(answer.spread).toBeUndefined();
  expect(ask({ current: 7.3, target: 8.3 }).spread).toBeUndefined();
});

test('the plan warning needs an active plan', () => {
  expect(ask({ plannedMlPerDay: 28 }).overPlan).toBe(true);
  expect(ask({ plannedMlPerDay: 0 }).overPlan).toBe(false);
});

test.each([8.5, 9])('at %d dKH no dose is needed', (current) => {
  expect(ask({ current })).toEqual({ outcome: 'notNeeded' });
});

test.each([undefined, 0])('a strength of %s is refused', (strength) => {
  expect(ask({ effectPerMlPer100L: strength }).outcome).toBe('noStrength');
});

test('the doses reach the target in the fewest days within the limit', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 60 }),
      fc.integer({ min: 10, max: 5000 }),
      (tenths, volumeLiters) => {
        const { ml, spread } = ask({ target: 7 + tenths / 10, volumeLiters });
        const { days, mlPerDay } = spread ?? { days: 1, mlPerDay: ml };
        const dailyRise = (mlPerDay * 0.053 * 100) / volumeLiters;
        expect(dailyRise * days).toBeCloseTo(tenths / 10, 9);
        expect(days).toBe(Math.ceil(tenths / 10));
      },
    ),
    SEEDED,
  );
});

test('a trace dose is never rounded to nothing', () => {
  expect(formatMl(0.0042)).toBe('0.0042 ml');
});

test('what was dosed since the reading is not offered again', () => {
  const after = (ml) => ask({ dosedSince: riseFrom(ml, 0.053, 300) });
  expect(formatMl(after(42.5).ml)).toBe('42.4 ml');
  expect(after(84.9).outcome).toBe('notNeeded');
  expect(after(347).outcome).toBe('notNeeded');
});

test('a dose of over a hundredth of the tank is past belief', () => {
  expect(outsizeShare(30_000, 300)).toBe(0.1);
  expect(outsizeShare(3000, 300)).toBeUndefined();
});

test('every parameter has a daily limit', () => {
  expect(dailyRiseLimit('ph', { min: 7.8, max: 8.4 })).toBe(0.2);
  expect(dailyRiseLimit('custom:tds', { min: 2, max: 7 })).toBe(5);
});

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createCatalogue } from '../../parameters/catalogue';
import { storedValue } from '../../parameters/exactValue';
import { DAY } from '../../time/zoned';
import { judgeParameter } from '../../verdict/verdict';
import { adviseDose } from './advice';
import { closedLoop, KEEPERS } from './testing/closedLoop';

const alkalinity = createCatalogue().get('alkalinity');
const now = Date.parse('2026-11-20T19:00:00Z');
const daysAgo = (days) => now - days * DAY;
const pumped = (mlPerDay, from = 150, to = 0) => ({
  from: daysAgo(from),
  to: daysAgo(to),
  ml: mlPerDay * (from - to),
});
const logged = (ml, days) => ({ from: daysAgo(days), to: daysAgo(days), ml });

function advise(
  values,
  {
    gap = 7,
    age = 0,
    ages,
    parameter = alkalinity,
    unit = parameter.units[0],
    mlPerDay = 30,
    ...rest
  } = {},
) {
  const readings = values.map((value, at) => ({
    paramKey: parameter.key,
    source: 'manual',
    takenAt: new Date(
      daysAgo(ages?.[at] ?? age + gap * (values.length - 1 - at)),
    ).toISOString(),
    ...storedValue(value, parameter, unit),
  }));
  return adviseDose({
    series: judgeParameter(readings, parameter, parameter, {
      now,
      timeZone: 'UTC',
    }),
    parameter,
    target: parameter,
    volumeLiters: 300,
    effectPerMlPer100L: 0.053,
    mlPerDay,
    intake: mlPerDay > 0 ? [pumped(mlPerDay)] : [],
    now,
    ...rest,
  });
}

const FALLING = [8.6, 8.4, 8.2, 8, 7.8];
const FLAT = [8.2, 8.3, 8.2, 8.3, 8.2];

test('a tank on 30 ml that falls 0.1 dKH a day uses 0.63, and 35.7 ml holds it', () => {
  const advice = advise([8.6, 8.5, 8.4, 8.3, 8.2, 8.1, 8, 7.9], { gap: 1 });
  expect(advice).toMatchObject({
    outcome: 'raise',
    mlPerDay: 36,
    limited: true,
  });
  expect(advice.working.usePerDay).toBeCloseTo(0.63, 2);
  expect(Math.abs(advice.working.holdingMl - 35.7)).toBeLessThan(0.3);
});

test.each([
  [FALLING, 'raise'],
  [FLAT, 'keep'],
  [[8.1, 8.3, 8.5, 8.7, 8.9], 'lower'],
  [[7.2, 7.3, 7.2, 7.3, 7.2], 'raise'],
  [[8.2, 8.3, 6.9, 8.3, 8.2], 'keep'],
])('after weekly tests of %j the advice is to %s', (values, outcome) => {
  expect(advise(values).outcome).toBe(outcome);
});

test('a jump out of range that a retest confirms is acted on', () => {
  const values = [...FLAT, 9.6, 9.6];
  const ages = [36, 29, 22, 15, 8, 1, 0];
  expect(advise(values, { ages }).outcome).toBe('lower');
});

test('a raise that could cross the range in ten days waits for a retest', () => {
  const values = [8.4, 7.8, 7.2];
  expect(advise(values, { mlPerDay: 56 })).toEqual({
    outcome: 'wait',
    reason: 'sudden',
  });
  expect(
    advise([...values, 7.1], { mlPerDay: 56, ages: [15, 8, 1, 0] }).outcome,
  ).toBe('raise');
});

test('one surprising test is enough for a cut, but not for a raise', () => {
  const after = (value) => advise([...FLAT, value], { mlPerDay: 56 }).outcome;
  expect([after(8.8), after(7.6)]).toEqual(['lower', 'wait']);
});

test('a tank above mid-range is given nothing for growth', () => {
  const { mlPerDay, working } = advise([9.1, 9.1, 9.1, 9.1, 9.1]);
  const towardMiddle = (working.aim - working.level) / 17 / (0.053 / 3);
  expect(Math.abs(working.holdingMl + towardMiddle - mlPerDay)).toBeLessThan(
    0.1,
  );
});

test('logged doses count as a pump does', () => {
  const intake = Array.from({ length: 40 }, (_, day) => logged(30, day + 0.5));
  expect(advise(FALLING, { intake }).mlPerDay).toBe(advise(FALLING).mlPerDay);
});

test('a one-off correction is not taken for a fall in demand', () => {
  const { working } = advise([8.4, 8.2, 8, 8.3, 8.1, 7.9], {
    intake: [pumped(30), logged(28.3, 17)],
  });
  expect(working.usePerDay).toBeCloseTo(0.53 + 0.2 / 7, 1.7);
});

test("another product's share is not asked of this one", () => {
  const kalk = { ...pumped(500), effectPerMlPer100L: 0.00113 };
  const advice = advise(FLAT, {
    intake: [pumped(30), kalk],
    otherRisePerDay: 0.565 / 3,
  });
  expect(advice.outcome).toBe('keep');
  expect(advice.working.usePerDay).toBeCloseTo(0.72, 1.7);
  expect(Math.abs(advice.working.holdingMl - 30)).toBeLessThan(0.6);
});

test('with no dose yet it starts one, inside the daily limit', () => {
  expect(advise(FALLING, { mlPerDay: 0 }).mlPerDay).toBeCloseTo(3, 0);
  expect(
    advise([9.5, 8.5, 7.5, 6.5, 5.5, 4.5, 3.5], { gap: 1, mlPerDay: 0 }),
  ).toMatchObject({ mlPerDay: 56, limited: true });
  expect(advise([9.6, 9.6, 9.5, 9.6], { mlPerDay: 0 })).toMatchObject({
    outcome: 'keep',
    mlPerDay: 0,
  });
});

test.each([
  ['stale', FALLING, { age: 11 }],
  ['sudden', [...FLAT, 6.9], {}],
  ['fewTests', [8.4, 8.2], {}],
  ['fewTests', FALLING, { intake: [pumped(30, 10)] }],
  ['changed', FALLING, { changedAt: daysAgo(2) }],
  ['changed', FALLING, { age: 1, intake: [pumped(30), logged(60, 0.5)] }],
  ['unrecorded', FALLING, { intake: [] }],
  [
    'unrecorded',
    FLAT,
    { intake: [logged(30, 30), logged(30, 9), logged(30, 2)] },
  ],
])('it waits: %s (case %#)', (reason, values, options) => {
  expect(advise(values, options)).toMatchObject({ outcome: 'wait', reason });
});

describe('any tank', () => {
  const between = (min, max) =>
    fc.integer({ min: min * 100, max: max * 100 }).map((n) => n / 100);
  const tanks = fc.record({
    values: fc
      .tuple(
        between(5, 12),
        between(-0.6, 0.6),
        fc.array(between(-0.15, 0.15), { minLength: 3, maxLength: 9 }),
      )
      .map(([start, slope, errors]) =>
        errors.map((error, at) => Math.max(0.5, start + slope * at + error)),
      ),
    gap: fc.integer({ min: 2, max: 10 }),
    mlPerDay: fc.oneof(fc.constant(0), between(0.5, 80)),
    volumeLiters: between(200, 2000),
  });
  const check = (holds) => {
    let advised = 0;
    fc.assert(
      fc.property(tanks, ({ values, ...options }) => {
        const advice = advise(values, options);
        if (advice.outcome === 'wait') return;
        advised += 1;
        holds(advice, values, options);
      }),
      { seed: 20270106, numRuns: 300 },
    );
    expect(advised).toBeGreaterThan(150);
  };

  test('gets no dose that is negative or past its limits', () =>
    check(({ mlPerDay: advised }, _, { mlPerDay, volumeLiters }) => {
      const most = mlPerDay ? 1.2 * mlPerDay : volumeLiters / 100 / 0.053;
      expect(advised).toBeGreaterThanOrEqual(0.8 * mlPerDay * (1 - 1e-6));
      expect(advised).toBeLessThanOrEqual(most * (1 + 1e-6));
    }));

  test('gets the same advice in any unit', () =>
    check(({ outcome, mlPerDay }, values, options) => {
      for (const unit of alkalinity.units.slice(1)) {
        expect(
          advise(values.map(unit.fromCanonical), { ...options, unit }),
        ).toMatchObject({ outcome, mlPerDay });
      }
    }));

  test('gets the same advice for twice the water at twice the strength', () =>
    check(({ mlPerDay }, values, options) => {
      const doubled = {
        ...options,
        volumeLiters: 2 * options.volumeLiters,
        effectPerMlPer100L: 0.106,
      };
      expect(advise(values, doubled).mlPerDay).toBe(mlPerDay);
    }));
});

test('a keeper who follows it for half a year stays in range', () => {
  const result = closedLoop(KEEPERS['Follows the advice'], {
    seed: 7,
    tanks: 60,
  });
  expect(result.percentOut).toBeLessThan(3);
  expect(result.changes).toBeLessThan(8);
  expect(result.passedTen).toBe(0);
});

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { storedValue } from '../parameters/exactValue';
import { findUnit } from '../parameters/units';
import { DAY, MINUTE, startOfLocalDay } from '../time/zoned';
import { alertsOf } from './alerts';
import { describeAlert } from './alertWording';
import cases from './fixtures/verdicts.json';
import { catalogue, clock, judge, reading } from './testing/readings';
import { describeVerdict } from './trendWording';
import { judgeParameter, verdictFigures } from './verdict';
import { explainVerdict } from './working';

function allWords(readings) {
  const [verdict] = judge(readings);
  const [unit] = verdict.parameter.units;
  return JSON.stringify([
    describeVerdict(verdict, unit, clock),
    alertsOf([verdict]).map((alert) => describeAlert(alert, unit, clock)),
    explainVerdict(verdict, unit, clock),
  ]);
}

test.each(cases)(
  'worked case: $name',
  ({ paramKey, min, max, now, timeZone, readings, expected }) => {
    const verdict = judgeParameter(
      readings.map((each) => ({ ...each, paramKey })),
      catalogue.get(paramKey),
      { min, max },
      { now: Date.parse(now), timeZone },
    );
    const near = (figure) =>
      figure === null ? null : expect.closeTo(figure, 5);
    expect(verdictFigures(verdict)).toMatchObject({
      ...expected,
      changePerWeek: near(expected.changePerWeek),
      stability: near(expected.stability),
    });
  },
);

describe('any readings', () => {
  const histories = fc
    .array(
      fc.record({
        value: fc.double({ min: 0, max: 40, noNaN: true }),
        minutesAgo: fc.oneof(fc.nat(60 * 24 * 45), fc.nat(3)),
        source: fc.constantFrom('manual', 'controller', 'icp'),
        controllerId: fc.constantFrom('a', 'b'),
      }),
      { minLength: 1, maxLength: 40, size: 'max' },
    )
    .map((rows) =>
      rows.map(({ value, minutesAgo, source, controllerId }, id) =>
        reading('alkalinity', value, (minutesAgo * MINUTE) / DAY, source, {
          controllerId,
          id: String(id),
        }),
      ),
    );
  const run = { seed: 20261120, numRuns: 300 };

  test('give the same verdict in any order', () => {
    const shuffled = histories.chain((all) =>
      fc.tuple(
        fc.constant(all),
        fc.shuffledSubarray(all, { minLength: all.length }),
      ),
    );
    fc.assert(
      fc.property(shuffled, ([one, other]) => {
        expect(judge(other)).toEqual(judge(one));
      }),
      run,
    );
  });

  test('never yield NaN, in figures or in words', () => {
    fc.assert(
      fc.property(histories, (readings) => {
        const numbers = [];
        JSON.stringify(judge(readings)[0].series, (_, value) => {
          if (typeof value === 'number') numbers.push(value);
          return value;
        });
        expect(numbers.filter((number) => !Number.isFinite(number))).toEqual(
          [],
        );
        expect(allWords(readings)).not.toMatch(
          /NaN|undefined|null|Infinity|\de[-+]/,
        );
      }),
      run,
    );
  });
});

test('78 °F is in range under a 78 °F maximum, though stored as 25.6 °C', () => {
  const temperature = catalogue.get('temperature');
  const fahrenheit = findUnit(temperature, '°F');
  const typed = {
    ...reading('temperature', 0, 0),
    ...storedValue(78, temperature, fahrenheit),
  };
  const target = { min: 24, max: fahrenheit.toCanonical(78) };
  expect(judgeParameter([typed], temperature, target, clock).range).toBe('in');
});

test('stability is provisional under three test days', () => {
  const provisional = (days) =>
    judge(days.map((day) => reading('ph', 8.1, day)))[0].stability.provisional;
  expect([provisional([0, 0.1, 1]), provisional([0, 1, 2])]).toEqual([
    true,
    false,
  ]);
});

test('a day that skips midnight starts at its first hour', () => {
  const start = startOfLocalDay(
    Date.parse('2026-09-06T16:00:00Z'),
    0,
    'America/Santiago',
  );
  expect(new Date(start).toISOString()).toBe('2026-09-06T04:00:00.000Z');
});

test('a reading whose custom parameter is missing gets no verdict', () => {
  expect(judge([reading('custom:rubidium', 8, 0)])).toEqual([]);
});

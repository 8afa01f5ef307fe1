import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createCatalogue } from '../parameters/catalogue';
import { storedValue } from '../parameters/exactValue';
import { findUnit } from '../parameters/units';
import { DAY, MINUTE, startOfLocalDay } from '../time/zoned';
import { alertsOf, overdueOf } from './alerts';
import { describeAlert } from './alertWording';
import cases from './fixtures/verdicts.json';
import { judgeParameter, judgeTank, verdictFigures } from './verdict';
import { describeAge, describeVerdict, driftLabel } from './wording';

const catalogue = createCatalogue();
const clock = { now: Date.parse('2026-11-20T19:00:00Z'), timeZone: 'UTC' };

const reading = (paramKey, value, daysAgo, source = 'manual', more = {}) => ({
  paramKey,
  value,
  source,
  takenAt: new Date(clock.now - daysAgo * DAY).toISOString(),
  ...more,
});
const daily = (key, values) =>
  values.map((value, day) => reading(key, value, values.length - 1 - day));
const judge = (readings) =>
  judgeTank(readings, catalogue, (parameter) => parameter, clock);
const sentence = (readings) => {
  const [verdict] = judge(readings);
  return describeVerdict(verdict, verdict.parameter.units[0]);
};
const alertTitles = (readings) =>
  alertsOf(judge(readings)).map(
    (alert) => describeAlert(alert, alert.verdict.parameter.units[0]).title,
  );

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
        expect(`${sentence(readings)} ${alertTitles(readings)}`).not.toMatch(
          /NaN|undefined|null/,
        );
      }),
      run,
    );
  });
});

describe('the sentence', () => {
  test.each([
    [
      daily('alkalinity', [8.6, 8.5, 8.5, 8.4, 8.3, 8.3, 8.2, 8.1]),
      '8.1 dKH, in range. Falling 0.48 a week over 8 tests; below 7.5 in about 8 days.',
    ],
    [
      daily('alkalinity', [8.2, 8.2, 8.2]),
      '8.2 dKH, in range. Steady over 3 tests.',
    ],
    [
      daily('alkalinity', [10.2]),
      '10.2 dKH, high. Not enough tests to tell drift.',
    ],
    [
      [reading('alkalinity', 9.6, 12)],
      '9.6 dKH, was high. That is over 10 days old, so test again.',
    ],
    [
      [reading('alkalinity', 8, 7), reading('alkalinity', 8.5, 0)],
      '8.5 dKH, in range. Possible drift: retest. Rising 0.5 a week over 2 tests; above 9 in about 7 days.',
    ],
    [
      daily('ammonia', [0.09, 0.06, 0.03]),
      '0.03 ppm, in range. Falling 0.21 a week over 3 tests.',
    ],
  ])('case %#', (readings, words) => {
    expect(sentence(readings)).toBe(words);
  });

  test('calls a change under the noise floor possible drift', () => {
    const [verdict] = judge(daily('calcium', [430, 428, 427, 425, 424]));
    expect(driftLabel(verdict)).toBe('Possible drift');
  });

  test('gives a slope in the unit on show', () => {
    const [verdict] = judge(daily('temperature', [25, 25.1, 25.2, 25.3]));
    expect(
      describeVerdict(verdict, findUnit(verdict.parameter, '°F')),
    ).toContain('Rising 1.26 a week');
  });

  test.each([
    [0, 'just now'],
    [0.5, '12 h ago'],
    [0.9, 'yesterday'],
    [12, '12 days ago'],
    [800, '2 years ago'],
  ])('ages %d days as %s', (days, words) =>
    expect(describeAge(reading('ph', 8, days).takenAt, clock)).toBe(words),
  );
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

describe('alerts', () => {
  test('a low test is not hidden by a newer probe reading', () => {
    const verdicts = judge([
      reading('salinity', 32.5, 0.02),
      reading('salinity', 35, 0.01, 'controller'),
    ]);
    expect(verdicts[0].range).toBe('in');
    expect(alertsOf(verdicts)).toMatchObject([
      { kind: 'outOfRange', series: { newest: { source: 'manual' } } },
    ]);
  });

  test('come most urgent first', () => {
    expect(
      alertTitles([
        ...daily('calcium', [430, 428, 427, 425, 424]),
        reading('ph', 7.5, 30),
        ...daily('alkalinity', [8.6, 8.4, 8.2]),
        reading('copper', 0.5, 3, 'icp'),
        reading('nitrate', 16, 1),
        reading('phosphate', 0.4, 1),
      ]),
    ).toEqual([
      'Phosphate is high',
      'Nitrate is high',
      'Copper is high',
      'Alkalinity is falling',
      'pH was low',
      'Calcium may be falling',
    ]);
  });

  test('stay quiet for falling ammonia and for a superseded lab result', () => {
    expect(
      alertTitles([
        ...daily('ammonia', [0.09, 0.06, 0.03]),
        reading('calcium', 480, 5, 'icp'),
        reading('calcium', 420, 1),
      ]),
    ).toEqual([]);
  });

  test('name what is overdue for a test', () => {
    const verdicts = judge([
      reading('alkalinity', 8, 11),
      reading('calcium', 420, 11),
      reading('iron', 0, 200, 'icp'),
    ]);
    expect(overdueOf(verdicts).map(({ parameter }) => parameter.key)).toEqual([
      'alkalinity',
    ]);
  });
});

test('a reading whose custom parameter is missing gets no verdict', () => {
  expect(judge([reading('custom:rubidium', 8, 0)])).toEqual([]);
});

import { describe, expect, test } from 'vitest';
import { createCatalogue } from '../../parameters/catalogue';
import { createDice } from '../../testing/dice';
import { DAY, HOUR } from '../../time/zoned';
import { dayReading } from '../series';
import { judgeParameter } from '../verdict';
import { runTrial } from './testing/trial';

const catalogue = createCatalogue([
  {
    key: 'custom:par',
    label: 'PAR',
    canonicalUnit: '',
    defaultMin: 200,
    defaultMax: 300,
  },
]);
const clock = { now: Date.parse('2026-11-20T19:00:00Z'), timeZone: 'UTC' };
const daysAgo = (days) => clock.now - days * DAY;

const reading = (paramKey, value, time, source = 'manual') => ({
  paramKey,
  value,
  source,
  takenAt: new Date(time).toISOString(),
});
const judgeReadings = (readings, target) => {
  const parameter = catalogue.get(readings[0].paramKey);
  return judgeParameter(readings, parameter, target ?? parameter, clock);
};
const tests = (key, values, { gap = 7, age = 0 } = {}) =>
  values.map((value, at) =>
    reading(key, value, daysAgo(age + gap * (values.length - 1 - at))),
  );
const judge = (key, values, options = {}) =>
  judgeReadings(tests(key, values, options), options.target);
const alkalinity = (...values) => judge('alkalinity', values);

describe('a real drift', () => {
  test('is named with its rate, its start and when it leaves the range', () => {
    const { trend, sudden } = alkalinity(9, 8.8, 8.5, 8.3, 8, 7.8);
    expect(trend).toMatchObject({
      direction: 'falling',
      outlook: 'leaving',
      line: [{ time: daysAgo(35) }, { time: clock.now }],
      forecast: { side: 'low', limit: 7.5, atLimit: false },
    });
    expect(trend.perWeek).toBeCloseTo(-0.24, 1.5);
    expect(Math.ceil(trend.forecast.days)).toBe(9);
    expect(sudden).toBeUndefined();
  });

  test('is seen over 13 weeks though no week shows it', () => {
    const { trend, drift } = alkalinity(
      8.7,
      8.6,
      8.7,
      8.5,
      8.4,
      8.2,
      8.3,
      8.1,
      8,
      7.9,
      7.8,
      7.7,
      7.5,
    );
    expect(drift.direction).toBe('steady');
    expect(trend).toMatchObject({
      direction: 'falling',
      outlook: 'leaving',
      forecast: { atLimit: true },
    });
    expect(trend.perWeek).toBeCloseTo(-0.1, 1.5);
  });

  test.each([
    ['calcium', 7, [450, 443, 436, 429, 422, 415], -7],
    ['magnesium', 30, [1380, 1345, 1300, 1265], -9.1],
    ['alkalinity', 1, [8.6, 8.5, 8.5, 8.4, 8.3, 8.3, 8.2, 8.1], -0.475],
    ['custom:par', 7, [280, 276, 269, 266, 259, 255], -5.1],
  ])('in %s, tested every %d days', (key, gap, values, perWeek) => {
    const { trend } = judge(key, values, { gap });
    expect(trend.direction).toBe('falling');
    expect(Math.abs(trend.perWeek / perWeek - 1)).toBeLessThan(0.2);
  });

  test('is recovering when it heads back into range', () => {
    expect(alkalinity(11, 10.2, 9.4)).toMatchObject({
      range: 'high',
      trend: { direction: 'falling', outlook: 'recovering' },
      sudden: undefined,
    });
  });

  test('is worsening when it heads further out', () => {
    expect(alkalinity(8, 7.8, 7.6, 7.3, 7.1)).toMatchObject({
      trend: { outlook: 'worsening' },
      outSince: { time: daysAgo(7), orEarlier: false },
    });
  });

  test('is forecast from now, not from the last test', () => {
    const { trend } = judge('calcium', [450, 440, 430, 420, 410], { age: 20 });
    expect(trend.forecast).toMatchObject({ limit: 400, atLimit: false });
    expect(trend.forecast.days).toBeLessThan(-10);
  });

  test('is never forecast to pass zero', () => {
    const { trend } = judge('nitrate', [10, 8, 6, 4], {
      target: { min: 0, max: 10 },
    });
    expect(trend.direction).toBe('falling');
    expect([trend.forecast, trend.outlook]).toEqual([undefined, undefined]);
  });

  test('is dropped once it has stopped', () => {
    expect(
      alkalinity(8.9, 8.7, 8.4, 8.2, 8, 8, 8.1, 8, 8).trend.direction,
    ).toBe('level');
  });

  test('turns when the keeper turns it', () => {
    expect(
      alkalinity(8.6, 8.4, 8.1, 7.9, 7.6, 7.8, 8.1, 8.3, 8.5).trend.direction,
    ).toBe('rising');
  });
});

describe('scatter', () => {
  test('is level, though it trips the 7-day drift', () => {
    expect(alkalinity(8.2, 8, 8.2, 8.1, 8.3, 8)).toMatchObject({
      trend: { direction: 'level' },
      sudden: undefined,
      drift: { direction: 'falling', withinScatter: true },
    });
  });

  test.each([
    [[1340], 3],
    [[1340, 1340], 2],
    [[1340, 1340, 1370], 1],
  ])('in %j is too little to tell', (values, needed) => {
    const { trend } = judge('magnesium', values);
    expect(trend).toMatchObject({ direction: 'unknown', needed });
    expect(trend.forecast).toBeUndefined();
  });

  test("is learnt from the keeper's own tests", () => {
    const wide = alkalinity(8.2, 8.7, 7.9, 8.5, 7.8, 8.6, 8, 8.5, 7.7);
    const tight = alkalinity(8.2, 8.2, 8.3, 8.2, 8.2, 8.2, 8.3, 8.2, 7.7);
    expect(wide.trend.scatter).toBeGreaterThan(3 * tight.trend.scatter);
    expect([wide.sudden, tight.sudden?.state]).toEqual([
      undefined,
      'unconfirmed',
    ]);
  });

  test('grows with the level of a nutrient', () => {
    expect(judge('nitrate', [50, 45, 55, 50, 44, 52])).toMatchObject({
      trend: { direction: 'level' },
      sudden: undefined,
    });
  });
});

describe('a sudden change', () => {
  const usual = [8.2, 8.3, 8.2, 8.2];

  test('is told at once, taken back by the next test, and never a fall', () => {
    const verdicts = [[10.6], [10.6, 8.2], [10.6, 8.2, 8.2]].map((rest) =>
      alkalinity(...usual, ...rest),
    );
    expect(verdicts.map(({ sudden }) => sudden?.state)).toEqual([
      'unconfirmed',
      'reverted',
      undefined,
    ]);
    expect(verdicts.map(({ trend }) => trend.direction)).toEqual([
      'level',
      'level',
      'level',
    ]);
    expect(verdicts[0]).toMatchObject({
      range: 'high',
      drift: { withinScatter: false },
    });
  });

  test('that holds is a step and no trend', () => {
    expect(alkalinity(...usual, 6.9, 6.9)).toMatchObject({
      sudden: { state: 'confirmed', odd: { value: 6.9 } },
      trend: { direction: 'unknown' },
    });
    expect(alkalinity(...usual, 6.9, 6.9, 7, 6.9).trend.direction).toBe(
      'level',
    );
  });

  test('is settled by a retest minutes later', () => {
    const readings = [
      ...tests('alkalinity', [...usual, 6.9], { age: 0.01 }),
      reading('alkalinity', 8.2, clock.now),
    ];
    expect(judgeReadings(readings).sudden.state).toBe('reverted');
  });

  test('needs only one test before it', () => {
    expect(alkalinity(8.4, 6.9).sudden.state).toBe('unconfirmed');
  });

  test('is not one notch of a coarse kit', () => {
    expect(
      alkalinity(8.3, 8.3, 8.3, 8.3, 8.3, 8.3, 8.3, 8).sudden,
    ).toBeUndefined();
  });
});

test('out of range says for how long, and whether only just', () => {
  expect(judge('nitrate', [0, 0, 0, 0, 0])).toMatchObject({
    range: 'low',
    marginal: false,
    outSince: { time: daysAgo(28), orEarlier: false },
  });
  expect(alkalinity(9.1).marginal).toBe(true);
  expect(judge('nitrate', Array(30).fill(0)).outSince.orEarlier).toBe(true);
});

test('a reading dated ahead is never the newest', () => {
  const ahead = reading('alkalinity', 8.5, daysAgo(-30));
  expect(
    judgeReadings([ahead, reading('alkalinity', 5.5, clock.now)]).range,
  ).toBe('low');
  expect(judgeReadings([ahead])).toBeUndefined();
});

describe('a probe', () => {
  const probe = (meanOn) =>
    Array.from({ length: 90 * 24 }, (_, hours) => {
      const time = clock.now - hours * HOUR;
      const cycle = 0.15 * Math.sin((2 * Math.PI * time) / DAY);
      return reading(
        'ph',
        meanOn(Math.floor(hours / 24)) + cycle,
        time,
        'controller',
      );
    });

  test.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'that cycles daily and wanders has no trend (seed %d)',
    (seed) => {
      const dice = createDice(seed);
      let wander = 0;
      const means = Array.from({ length: 90 }, () => {
        wander = 0.8 * wander + 0.012 * dice.normal();
        return 8.15 + wander;
      });
      expect(judgeReadings(probe((age) => means[age]))).toMatchObject({
        trend: { direction: 'level' },
        sudden: undefined,
      });
    },
  );

  test('has a trend once it has moved by the noise floor', () => {
    const directionAt = (perDay) =>
      judgeReadings(probe((age) => 8 + perDay * Math.min(age, 40))).trend
        .direction;
    expect([directionAt(0.001), directionAt(0.005)]).toEqual([
      'level',
      'falling',
    ]);
  });

  test('is judged the same from stored daily summaries', () => {
    const readings = probe((age) => 8 + 0.003 * age);
    const isRecent = ({ takenAt }) => Date.parse(takenAt) >= daysAgo(16);
    const days = Array.from({ length: 89 }, (_, age) => {
      const day = (Math.floor(clock.now / DAY) - age - 1) * DAY;
      const values = readings
        .filter(
          ({ takenAt }) => Math.floor(Date.parse(takenAt) / DAY) * DAY === day,
        )
        .map(({ value }) => value);
      const mean = values.reduce((a, b) => a + b) / values.length;
      return dayReading(readings[0], { day, mean, count: values.length });
    });
    const { trend } = judgeReadings([...readings.filter(isRecent), ...days]);
    expect(trend.direction).toBe('falling');
    expect(trend.perWeek).toBeCloseTo(judgeReadings(readings).trend.perWeek, 6);
  });
});

test('on simulated weekly tests it beats a t test on the last five', () => {
  const { Trend: trend, 'Last five tests': baseline } = runTrial({
    seed: 3,
    tanks: 12,
  });
  expect(trend.falseAlarms).toBeLessThan(baseline.falseAlarms);
  expect(trend.named).toBeGreaterThan(1.5 * baseline.named);
  expect(trend.lingering).toBeLessThan(15);
  expect(trend.falseSudden).toBeLessThan(2);
});

import { describe, expect, test } from 'vitest';
import { alertTitle, describeLabAlerts } from './alertWording';
import { attentionOf, markSeen } from './attention';
import { clock, judge, reading, tests } from './testing/readings';

const attend = (readings, settings = [], targets) =>
  attentionOf(judge(readings, targets), settings, clock.now);
const titles = (...args) => attend(...args).alerts.map(alertTitle);
const keys = (verdicts) => verdicts.map(({ parameter }) => parameter.key);
const seeAll = (readings) => {
  const { alerts, lab } = attend(readings);
  return markSeen([...alerts, ...lab], true, []);
};

const FALLING = tests('alkalinity', [9, 8.8, 8.5, 8.3, 8, 7.8]);

describe('alerts', () => {
  test('come most urgent first', () => {
    expect(
      titles([
        reading('ph', 7.5, 30),
        ...FALLING,
        reading('nitrate', 16, 1),
        ...tests('calcium', [445, 445, 450, 445, 445, 400]),
        reading('phosphate', 0.4, 1),
      ]),
    ).toEqual([
      'Phosphate is high',
      'Calcium dropped suddenly',
      'Nitrate is just high',
      'Alkalinity is falling',
      'pH was low',
    ]);
  });

  test('judge every series, so a newer probe reading hides no low test', () => {
    const { tracked, alerts } = attend([
      reading('salinity', 32, 0.02),
      reading('salinity', 35, 0.01, 'controller'),
    ]);
    expect(tracked[0].range).toBe('in');
    expect(alerts).toMatchObject([
      { kind: 'outOfRange', series: { newest: { source: 'manual' } } },
    ]);
  });

  test('stay quiet for falling ammonia, and for a reading dated ahead', () => {
    expect(
      titles([
        ...tests('ammonia', [0.09, 0.06, 0.03], { gap: 1 }),
        reading('calcium', 420, 1),
        reading('calcium', 300, -30),
      ]),
    ).toEqual([]);
  });
});

describe('lab results', () => {
  test('are kept apart from live chemistry, as one row', () => {
    const { alerts, lab } = attend([
      ...FALLING,
      reading('copper', 0.5, 30, 'icp'),
      reading('potassium', 300, 30, 'icp'),
    ]);
    expect(alerts.map(alertTitle)).toEqual(['Alkalinity is falling']);
    expect(describeLabAlerts(lab, clock)).toEqual({
      title: '2 lab results out of range',
      detail: 'Potassium low, Copper high. Sampled 30 days ago.',
    });
  });

  test('raise nothing once stale, or once a test is newer', () => {
    expect(
      attend([
        reading('copper', 0.5, 200, 'icp'),
        reading('calcium', 480, 5, 'icp'),
        reading('calcium', 420, 1),
      ]),
    ).toMatchObject({ alerts: [], lab: [], overdue: [] });
  });
});

describe('nitrate and phosphate at zero', () => {
  const zero = [reading('nitrate', 0, 1), reading('phosphate', 0, 1)];

  test('are one named warning', () => {
    expect(titles(zero)).toEqual(['Nitrate and phosphate are both at zero']);
  });

  test('need both to be current, tracked and unwanted', () => {
    expect(titles([zero[0], reading('phosphate', 0, 30)])).toEqual([
      'Nitrate is low',
      'Phosphate was low',
    ]);
    expect(titles(zero, [{ paramKey: 'nitrate', tracked: false }])).toEqual([
      'Phosphate is low',
    ]);
    const fromZero = { min: 0, max: 1 };
    expect(
      titles(zero, [], { nitrate: fromZero, phosphate: fromZero }),
    ).toEqual([]);
  });

  test('come back after Seen when either is tested again', () => {
    const settings = seeAll(zero);
    expect(titles(zero, settings)).toEqual([]);
    expect(
      titles([...zero, reading('phosphate', 0, 0)], settings),
    ).toHaveLength(1);
  });
});

describe('Seen', () => {
  const high = [reading('phosphate', 0.3, 2)];

  test('quiets an alert until the next result, and can be taken back', () => {
    const settings = seeAll(high);
    const { alerts, seen } = attend(high, settings);
    expect([alerts.length, seen.length]).toEqual([0, 1]);
    expect(titles([...high, reading('phosphate', 0.3, 0)], settings)).toEqual([
      'Phosphate is high',
    ]);
    expect(titles(high, markSeen(seen, false, settings))).toHaveLength(1);
  });

  test('ends when the result is corrected, or a new target puts it out', () => {
    expect(titles([reading('phosphate', 0.9, 2)], seeAll(high))).toHaveLength(
      1,
    );
    expect(
      titles(FALLING, seeAll(FALLING), { alkalinity: { min: 8.5, max: 10 } }),
    ).toEqual(['Alkalinity is low, and falling']);
  });

  test("holds for a day of a probe's readings, unless they really move", () => {
    const probe = (value, daysAgo) =>
      reading('temperature', value, daysAgo, 'controller');
    const first = probe(28, 1.5);
    const after = (next) => titles([first, next], seeAll([first])).length;
    expect([probe(28.2, 1), probe(29, 1), probe(28, 0)].map(after)).toEqual([
      0, 1, 1,
    ]);
  });

  test("of one source leaves another's alert, and keeps the tracking", () => {
    const both = [...high, reading('phosphate', 0.2, 1, 'controller')];
    const before = [{ paramKey: 'phosphate', tracked: true }];
    const one = markSeen([attend(both).alerts[0]], true, before);
    expect(one).toMatchObject([{ tracked: true }]);
    const { alerts } = attend(both, one);
    expect(alerts).toHaveLength(1);
    expect(titles(both, markSeen(alerts, true, one))).toEqual([]);
  });
});

describe('overdue tests', () => {
  test('are those by hand that have gone stale', () => {
    expect(
      keys(
        attend([reading('alkalinity', 8, 11), reading('calcium', 420, 11)])
          .overdue,
      ),
    ).toEqual(['alkalinity']);
  });

  test('leave out, with its alerts, what is not tracked', () => {
    expect(
      attend(
        [reading('ph', 7.2, 30), reading('orp', 100, 0)],
        ['ph', 'orp'].map((paramKey) => ({ paramKey, tracked: false })),
      ),
    ).toMatchObject({ tracked: [], alerts: [], overdue: [] });
  });

  test.each([
    ['ammonia from cycling', reading('ammonia', 0.25, 700), true],
    ['ammonia that was gone', reading('ammonia', 0, 45), true],
    ['ammonia that was not', reading('ammonia', 0.5, 45), false],
    ['magnesium, a month late', reading('magnesium', 1300, 65), false],
    ['pH, three months late', reading('ph', 8.1, 100), true],
  ])('drop what is no longer tested: %s', (_, old, isDropped) => {
    const { resting, overdue } = attend([old, reading('alkalinity', 8, 1)]);
    expect(keys(isDropped ? resting : overdue)).toEqual([old.paramKey]);
    expect(isDropped ? overdue : resting).toEqual([]);
  });

  test('still remind a keeper who has stopped altogether, or only has a probe', () => {
    const old = [reading('alkalinity', 8, 200), reading('calcium', 420, 200)];
    const probe = reading('temperature', 25, 0, 'controller');
    expect(attend(old).overdue).toHaveLength(2);
    expect(attend([...old, probe]).overdue).toHaveLength(2);
    expect(attend([reading('ammonia', 0, 700), probe]).overdue).toEqual([]);
  });
});

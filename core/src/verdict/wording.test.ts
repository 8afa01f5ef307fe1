import { describe, expect, test } from 'vitest';
import { findUnit } from '../parameters/units';
import { alertsOf, isUrgent } from './alerts';
import { describeAlert } from './alertWording';
import { catalogue, clock, judge, reading, tests } from './testing/readings';
import { describeDrift, describeVerdict, trendLabel } from './trendWording';
import { describeAge, describeStability, formatEstimate } from './wording';
import { explainVerdict } from './working';

function wordsFor(readings, targets) {
  const [verdict] = judge(readings, targets);
  const [unit] = verdict.parameter.units;
  const alerts = alertsOf([verdict]);
  return {
    sentence: describeVerdict(verdict, unit, clock),
    label: trendLabel(verdict, unit),
    drift: describeDrift(verdict, unit),
    stability: describeStability(verdict),
    alerts: alerts.map((alert) => describeAlert(alert, unit, clock).title),
    isRed: alerts.some(isUrgent),
    working: Object.fromEntries(
      explainVerdict(verdict, unit, clock).map(({ title, paragraphs }) => [
        title,
        paragraphs.join(' '),
      ]),
    ),
  };
}

const alkalinity = (...values) => wordsFor(tests('alkalinity', values));
const like = (pattern) => expect.stringMatching(pattern);

describe('a trend', () => {
  test('gives its rate, its start and when it leaves the range', () => {
    expect(alkalinity(9, 8.8, 8.5, 8.3, 8, 7.8)).toMatchObject({
      sentence: like(
        /^7\.8 dKH, in range\. Falling 0\.2[345] dKH a week since 16 Oct; below 7\.5 in about 9 days\.$/,
      ),
      label: like(/^Falling 0\.2[345] dKH a week$/),
      alerts: ['Alkalinity is falling'],
    });
  });

  test('over thirteen weeks has reached the minimum', () => {
    // prettier-ignore
    const words = alkalinity(8.7, 8.6, 8.7, 8.5, 8.4, 8.2, 8.3, 8.1, 8, 7.9, 7.8, 7.7, 7.5);
    expect(words).toMatchObject({
      sentence: like(/Falling 0\.11? dKH a week since .*; at the minimum\.$/),
      alerts: ['Alkalinity is falling'],
    });
  });

  test.each([
    [tests('calcium', [450, 443, 436, 429, 422, 415]), /^Falling 7 ppm a week/],
    [tests('magnesium', [1380, 1345, 1300, 1265], { gap: 30 }), /^Falling/],
    [
      tests('alkalinity', [8.6, 8.5, 8.5, 8.4, 8.3, 8.3, 8.2, 8.1], { gap: 1 }),
      /^Falling/,
    ],
  ])('is named at any pace of testing, case %#', (readings, label) => {
    expect(wordsFor(readings).label).toMatch(label);
  });

  test('back toward the range is recovering', () => {
    expect(alkalinity(11, 10.2, 9.4)).toMatchObject({
      sentence: like(
        /^9\.4 dKH, high\. High for 2 weeks\. Recovering: falling 0\.8 dKH a week since 6 Nov\.$/,
      ),
      alerts: ['Alkalinity is high, and recovering'],
    });
  });

  test('away from the range is named in the alert', () => {
    expect(alkalinity(8.3, 8, 7.8, 7.5, 7.3, 7).alerts).toEqual([
      'Alkalinity is low, and falling',
    ]);
  });

  test('is forecast from now, not from the last test', () => {
    expect(
      wordsFor(tests('calcium', [450, 440, 430, 420, 410], { age: 20 })),
    ).toMatchObject({
      sentence: like(/Probably below 400 by now\. Test\.$/),
      alerts: ['Calcium is falling'],
    });
  });

  test('toward zero, on a target from zero, has no forecast and no alert', () => {
    expect(
      wordsFor(tests('nitrate', [10, 8, 6, 4]), {
        nitrate: { min: 0, max: 10 },
      }),
    ).toMatchObject({
      sentence: like(/Falling (1\.[7-9]|2) ppm a week since 30 Oct\.$/),
      alerts: [],
    });
  });

  test('is given in the unit on show', () => {
    const [verdict] = judge(tests('temperature', [24.5, 25, 25.5, 26, 26.5]));
    expect(trendLabel(verdict, findUnit(verdict.parameter, '°F'))).toMatch(
      /^Rising 0\.[89] °F a week$/,
    );
  });

  test.each([
    [3.208, '3'],
    [0.243, '0.24'],
    [0.096, '0.1'],
    [0.0072, '0.007'],
    [12.3, '12'],
    [0, '0'],
  ])('gives a rate of %d as %s', (rate, text) => {
    const calcium = catalogue.get('calcium');
    expect(formatEstimate(rate, calcium, calcium.units[0])).toBe(text);
  });
});

describe('no trend', () => {
  test("is found in a kit's scatter, and the 7-day drift says so", () => {
    expect(alkalinity(8.2, 8, 8.2, 8.1, 8.3, 8)).toMatchObject({
      label: 'Level',
      drift: '−0.3 dKH, within scatter',
      alerts: [],
    });
  });

  test('is found in one notch of a kit, and it says what would tell', () => {
    expect(wordsFor(tests('magnesium', [1340, 1340, 1370]))).toMatchObject({
      sentence:
        '1370 ppm, in range. Too early to tell a trend: it takes about 1 more weekly test.',
      alerts: [],
    });
  });

  test("is found in a probe's day-night cycle", () => {
    const readings = Array.from({ length: 90 * 24 }, (_, hour) =>
      reading(
        'ph',
        8.15 +
          0.15 * Math.sin((hour / 12) * Math.PI) +
          0.02 * Math.sin(hour / 200),
        hour / 24,
        'controller',
      ),
    );
    expect(wordsFor(readings)).toMatchObject({ label: 'Level', alerts: [] });
  });

  test('is told from a stale test, or from lab results', () => {
    expect(wordsFor([reading('alkalinity', 9.6, 12)]).sentence).toBe(
      '9.6 dKH, was high. Over 10 days old, so test again.',
    );
    expect(wordsFor([reading('calcium', 420, 3, 'icp')]).sentence).toBe(
      "420 ppm, in range. Lab results don't count toward a trend.",
    );
  });
});

describe('a sudden change', () => {
  const calm = [8.2, 8.3, 8.2, 8.2];

  test('is an alert at once, then back to normal, and never a fall', () => {
    expect(alkalinity(...calm, 10.6)).toMatchObject({
      sentence: '10.6 dKH, high. Up 2.4 dKH since 13 Nov. Retest.',
      alerts: ['Alkalinity jumped, and is high'],
    });
    expect(alkalinity(...calm, 10.6, 8.2)).toMatchObject({
      sentence: '8.2 dKH, in range. Back to normal after 10.6.',
      alerts: [],
    });
    expect(alkalinity(...calm, 10.6, 8.2, 8.2)).toMatchObject({
      sentence: expect.not.stringMatching(/falling/i),
      alerts: [],
    });
  });

  test('names the weekday of a recent test, and settles at a new level', () => {
    const before = tests('alkalinity', [8.4, 8.4, 8.5, 8.4], { age: 3 });
    expect(wordsFor([...before, reading('alkalinity', 6.9, 0)]).sentence).toBe(
      '6.9 dKH, low. Down 1.5 dKH since Tuesday. Retest.',
    );
    expect(alkalinity(8.4, 8.4, 8.5, 8.4, 6.9, 6.9).sentence).toBe(
      '6.9 dKH, low. Low for 7 days. Now around 6.9, down from 8.4.',
    );
  });

  test('is an alert inside the range too', () => {
    expect(alkalinity(8.8, 8.9, 8.8, 8.8, 7.7)).toMatchObject({
      label: 'Down 1.1 dKH suddenly',
      alerts: ['Alkalinity dropped suddenly'],
      isRed: false,
    });
  });

  test('is good news when ammonia goes', () => {
    expect(wordsFor(tests('ammonia', [1, 1, 1, 1, 0]))).toMatchObject({
      sentence: expect.not.stringMatching(/Retest/),
      alerts: [],
    });
  });
});

describe('out of range', () => {
  test('says for how long, with no praise for its stability', () => {
    expect(wordsFor(tests('nitrate', [0, 0, 0, 0, 0]))).toMatchObject({
      sentence: like(/, low\. Low for 4 weeks\./),
      stability: '100',
      alerts: ['Nitrate is low'],
      isRed: true,
    });
  });

  test('by less than the noise floor is amber, and still an alert', () => {
    expect(alkalinity(9.2)).toMatchObject({
      sentence: like(/^9\.2 dKH, just high\./),
      alerts: ['Alkalinity is just high'],
      isRed: false,
    });
  });
});

test('a young stability score says what it rests on', () => {
  expect(alkalinity(8.2, 8.3).stability).toBe('95, on only 2 tests');
  expect(alkalinity(8.2, 8.3, 8.2).stability).toBe('96, stable');
});

test("the working uses the keeper's own numbers", () => {
  expect(alkalinity(9, 8.8, 8.5, 8.3, 8, 7.8).working).toEqual({
    Range: like(/20 Nov, is 7\.8 dKH: inside your target of 7\.5–9\./),
    Trend: like(
      /Your 6 tests since 16 Oct follow a line from 9\.0 dKH to 7\.8 dKH\..*below 7\.5 in about 9 days/,
    ),
    '7-day drift': like(/last 2 tests.*falls 0\.2 dKH a week.*not flagged/),
    Stability: like(/3 tests ran from 7\.8 to 8\.3 dKH.*leaves 83/),
  });
  expect(alkalinity(8.2, 8.3, 8.2, 8.2, 10.6).working['Sudden change']).toMatch(
    /about 8\.2 dKH on 20 Nov, and it read 10\.6 dKH/,
  );
});

test.each([
  [0, 'just now'],
  [0.5, '12 h ago'],
  [0.9, 'yesterday'],
  [12, '12 days ago'],
  [800, '2 years ago'],
])('an age of %d days is %s', (days, words) =>
  expect(describeAge(reading('ph', 8, days).takenAt, clock)).toBe(words),
);

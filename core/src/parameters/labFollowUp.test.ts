import { expect, test } from 'vitest';
import { DAY } from '../time/zoned';
import { formatDifference } from './difference';
import { kitDisagreements, labCourses } from './labFollowUp';
import { catalogue, measure } from './testing/lookUp';

const results = (values, day = 10) =>
  Object.entries(values).map(([paramKey, value]) => ({
    paramKey,
    value,
    takenAt: new Date(day * DAY).toISOString(),
  }));

/** The reports come oldest first. */
const courses = (...reports) =>
  labCourses(
    reports.map((each) => results(each)).reverse(),
    catalogue,
    (each) => each,
  );

test('tin that climbs inside its range leads, and is a warning', () => {
  const [first, second] = courses(
    { calcium: 425, potassium: 400, tin: 0.0015 },
    { calcium: 410, potassium: 402, tin: 0.0048 },
    { calcium: 438, potassium: 399, tin: 0.0096 },
  );
  expect(first).toMatchObject({
    parameter: { key: 'tin' },
    range: 'in',
    news: 'nearingMax',
  });
  expect(second).toMatchObject({
    parameter: { key: 'calcium' },
    news: undefined,
  });
});

test.each([
  ['tin', [0.04, 0.004], 'back'],
  ['tin', [0.004, 0.04], 'left'],
  ['tin', [0.02, 0.04], 'worse'],
  ['tin', [0.04, 0.02], 'closer'],
  ['tin', [0.02, 0.021], undefined],
  ['tin', [0.009, 0.005, 0.001], undefined],
  ['tin', [0, 0.009], 'nearingMax'],
  ['iodine', [0.075, 0.06, 0.045], 'nearingMin'],
  ['iodine', [0.02, 0.2], 'left'],
  ['iodine', [0.06], undefined],
])('%s going %j is %s', (key, values, news) => {
  expect(courses(...values.map((value) => ({ [key]: value })))[0].news).toBe(
    news,
  );
});

test('a report that did not measure an element is passed over', () => {
  const [tin, lead] = courses(
    { tin: 0.04, lead: 0.1 },
    { lead: 0 },
    { tin: 0.004 },
  );
  expect(tin).toMatchObject({ previous: { value: 0.04 }, news: 'back' });
  expect(lead).toMatchObject({
    previous: undefined,
    movement: 0,
    news: undefined,
  });
});

test.each([
  ['far apart', [[9, 470]], 470],
  ['within a kit’s scatter', [[9, 435]], undefined],
  ['a week apart', [[3, 470]], undefined],
  [
    'one botched test beside a good one',
    [
      [10, 470],
      [11, 415],
    ],
    undefined,
  ],
  [
    'low twice',
    [
      [8, 360],
      [11, 370],
    ],
    370,
  ],
])('a lab’s calcium of 410 and a kit %s', (_, tests, kit) => {
  const found = kitDisagreements(
    results({ calcium: 410 }),
    tests.flatMap(([day, calcium]) => results({ calcium }, day)),
    catalogue,
  );
  expect(found[0]?.kit.value).toBe(kit);
});

test.each([
  ['tin', 'µg/L', { value: 0.0048 }, { value: 0.0096 }, '+4.8'],
  [
    'tin',
    'µg/L',
    { value: 0.0048 },
    { value: 0, belowDetection: true },
    '−4.8',
  ],
  ['alkalinity', 'dKH', { value: 8.3 }, { value: 8.3 }, '0'],
  ['temperature', '°F', { value: 25 }, { value: 26 }, '+1.8'],
])(
  'a difference in %s is that of the figures shown',
  (key, unitId, from, to, text) => {
    expect(formatDifference(from, to, measure(key, unitId)[1])).toBe(text);
  },
);

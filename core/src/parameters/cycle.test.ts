import { expect, test } from 'vitest';
import { DAY } from '../time/zoned';
import { cycleStage } from './cycle';

/** Each test is its day, then ammonia, nitrite and nitrate. */
const stageAfter = (tests) =>
  cycleStage(
    tests.flatMap(([day, ...values]) =>
      values.map((value, at) => ({
        paramKey: ['ammonia', 'nitrite', 'nitrate'][at],
        value,
        takenAt: new Date(day * DAY).toISOString(),
      })),
    ),
    100 * DAY,
  );

const RISE = [
  [0, 2, 0, 0],
  [10, 0.5, 1, 5],
  [20, 0, 2, 50],
];

test.each([
  ['no tests', [], 'untested'],
  [
    'new water with nitrate from the tap',
    [
      [0, 0, 0, 5],
      [3, 0, 0, 5],
    ],
    'notStarted',
  ],
  [
    'ammonia alone, fallen',
    [
      [0, 2],
      [9, 0],
    ],
    'untested',
  ],
  ['the first days', RISE.slice(0, 2), 'ammonia'],
  ['the nitrite peak', RISE, 'nitrite'],
  ['one clear test', [...RISE, [30, 0, 0, 20]], 'retest'],
  [
    'two clear tests in one hour',
    [...RISE, [30, 0, 0, 20], [30.04, 0, 0, 20]],
    'retest',
  ],
  [
    'nitrate seen only beside nitrite',
    [...RISE, [30, 0, 0], [32, 0, 0]],
    'nitrate',
  ],
  ['two clear days', [...RISE, [30, 0, 0, 20], [31, 0.05, 0]], 'finished'],
  ['a relapse', [...RISE, [30, 0, 0, 20], [31, 0, 0], [35, 0.5, 0]], 'ammonia'],
  ['a test dated ahead', [...RISE, [30, 0, 0, 20], [130, 0, 0, 20]], 'retest'],
])('%s', (_, tests, stage) => expect(stageAfter(tests)).toBe(stage));

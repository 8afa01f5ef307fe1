import { createCatalogue } from '@reef/core/parameters/catalogue';
import { DAY } from '@reef/core/time/zoned';
import { expect, test } from 'vitest';
import { rememberingJudge } from './rememberingJudge';

const alkalinity = createCatalogue().get('alkalinity');
const takenAt = '2026-11-20T19:00:00Z';
const today = { now: Date.parse(takenAt), timeZone: 'UTC' };

const judge = (value, { target = alkalinity, clock = today } = {}) =>
  rememberingJudge('tank')(
    [{ paramKey: 'alkalinity', source: 'manual', takenAt, value }],
    alkalinity,
    target,
    clock,
  );

test('equal readings are judged once', () => {
  expect(judge(8.2)).toBe(judge(8.2));
});

test.each([
  ['value', () => judge(6), { range: 'low' }],
  [
    'target',
    () => judge(8.2, { target: { min: 7, max: 8 } }),
    { range: 'high' },
  ],
  [
    'time',
    () => judge(8.2, { clock: { ...today, now: today.now + 60 * DAY } }),
    { stale: true },
  ],
])('another %s is judged again', (_, judgeAgain, expected) => {
  expect(judge(8.2)).toMatchObject({ range: 'in', stale: false });
  expect(judgeAgain()).toMatchObject(expected);
});

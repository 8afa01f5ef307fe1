import { expect, test } from 'vitest';
import { DAY } from '../time/zoned';
import { presetTarget, targetsForKind } from './tankKinds';
import { catalogue } from './testing/lookUp';
import { usualParameterKeys } from './usualParameters';

const onDay = (day) => new Date(day * DAY).toISOString();
const tested = (paramKey, firstDay, lastDay) => ({
  paramKey,
  firstAt: firstDay * DAY,
  lastAt: lastDay * DAY,
});
const TANK = { createdAt: onDay(0) };

test('the usual parameters start broad, then follow the habit', () => {
  expect(usualParameterKeys([], TANK)).toHaveLength(7);
  expect(usualParameterKeys([tested('ph', 0, 3)], TANK)).toHaveLength(8);
  const habits = [
    tested('alkalinity', 0, 100),
    tested('magnesium', 0, 60),
    tested('ammonia', 0, 20),
  ];
  expect(usualParameterKeys(habits, TANK)).toEqual(['alkalinity', 'magnesium']);
});

test('back-filling one parameter in a new tank leaves the usual rows', () => {
  const tank = { createdAt: onDay(35) };
  expect(usualParameterKeys([tested('alkalinity', 0, 35)], tank)).toHaveLength(
    7,
  );
});

test('a cycling tank keeps its three rows, and gets a reef’s when it becomes one', () => {
  const habits = [tested('ammonia', 0, 40)];
  expect(usualParameterKeys(habits, { ...TANK, kind: 'cycling' })).toEqual([
    'ammonia',
    'nitrite',
    'nitrate',
  ]);
  expect(
    usualParameterKeys(habits, { ...TANK, kind: 'sps', kindSince: onDay(41) }),
  ).toContain('alkalinity');
});

test('saving a tank of the same kind changes no target', () => {
  expect(targetsForKind(catalogue.all, (each) => each, 'sps', 'sps')).toEqual(
    [],
  );
});

test("a change of kind leaves the keeper's own targets alone", () => {
  const [alkalinity, nitrate] = ['alkalinity', 'nitrate'].map(catalogue.get);
  const targetOf = (each) =>
    each === alkalinity ? { min: 8, max: 9 } : presetTarget(each, 'cycling');
  expect(
    targetsForKind([alkalinity, nitrate], targetOf, 'cycling', 'sps'),
  ).toEqual([[nitrate, { min: 2, max: 10 }]]);
});

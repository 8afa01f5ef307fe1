import { expect, test } from 'vitest';
import { describeQuietTest, testChanges } from './testChanges';
import { catalogue } from './testing/lookUp';

const results = (day, values) =>
  Object.entries(values).map(([paramKey, value]) => ({
    paramKey,
    value,
    takenAt: `2026-03-${day}T12:00:00`,
  }));

const LAST = results(10, { alkalinity: 8.3, calcium: 410, nitrate: 5 });

test.each([
  [
    17,
    { alkalinity: 8.2, calcium: 415 },
    'Test saved. All in range. Much as last time',
  ],
  [
    17,
    { alkalinity: 8, calcium: 450, nitrate: 5 },
    'Test saved. All in range. Ca +40, Alk −0.3',
  ],
  [17, { magnesium: 1350 }, 'Test saved. All in range'],
  [17, { magnesium: 1100 }, 'Test saved'],
  ['03', { alkalinity: 6 }, 'Test saved for 3 Mar 2026'],
])('on day %s, %j reads "%s"', (day, values, text) => {
  const changes = testChanges(
    results(day, values),
    (key) => LAST.find(({ paramKey }) => paramKey === key),
    catalogue,
  );
  expect(
    describeQuietTest(changes, (each) => each, { unitSystem: 'metric' }),
  ).toBe(text);
});

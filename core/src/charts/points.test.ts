import fc from 'fast-check';
import { expect, test } from 'vitest';
import { figuresOf, thin } from './points';

const pointsOf = (values) =>
  values.map((value, time) => ({
    time,
    value,
    low: value,
    high: value,
    count: 1,
  }));

test('thinning keeps the ends and the extremes of every slice', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer(), { minLength: 1, maxLength: 400, size: 'max' }),
      fc.integer({ min: 1, max: 50 }),
      (values, length) => {
        const points = pointsOf(values);
        const kept = thin(points, length);
        expect([kept[0], kept.at(-1)]).toEqual([points[0], points.at(-1)]);
        expect(kept.length).toBeLessThanOrEqual(
          2 * Math.ceil(values.length / length) + 2,
        );
        for (let start = 0; start < values.length; start += length) {
          const { low, high } = figuresOf(points.slice(start, start + length));
          expect(
            figuresOf(
              kept.filter(({ time }) => time >= start && time < start + length),
            ),
          ).toMatchObject({ low, high });
        }
      },
    ),
    { seed: 7 },
  );
});

test('a summarised day weighs as many readings as it holds', () => {
  const day = { time: 9, value: 8, low: 7, high: 9, count: 3 };
  expect(figuresOf([...pointsOf([12]), day])).toEqual({
    count: 4,
    low: 7,
    high: 12,
    mean: 9,
  });
});

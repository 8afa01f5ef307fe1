import { builtInParameter } from '@reef/core/parameters/catalogue';
import { DAY, MINUTE } from '@reef/core/time/zoned';
import { expect, it } from 'vitest';
import { sift } from './sifting';

/** Samples are `[minute, value]`, and it is now minute 100. */
function sifted(key, samples, { unit = '', chosen = '', since = -DAY } = {}) {
  return sift(
    samples.map(([minute, value]) => ({ time: minute * MINUTE, value, unit })),
    {
      parameter: builtInParameter(key),
      feed: { unit: chosen },
      since,
      now: 100 * MINUTE,
      intervalMs: 15 * MINUTE,
    },
  );
}
const minutes = ({ values }) => values.map(({ time }) => time / MINUTE);
const everyMinute = (from, to) =>
  Array.from({ length: to - from + 1 }, (_, at) => [from + at, 8.1]);

it('keeps one sample per interval, and the newest', () => {
  expect(minutes(sifted('ph', everyMinute(0, 55)))).toEqual([
    0, 15, 30, 45, 55,
  ]);
});

it('keeps one sample, not two, when a refresh is a minute late', () => {
  expect(minutes(sifted('ph', everyMinute(0, 16), { since: 0 }))).toEqual([16]);
});

it('leaves a sample from the future for later', () => {
  const result = sifted('ph', everyMinute(100, 103));
  expect(minutes(result)).toEqual([100]);
  expect(result).toMatchObject({ skipped: 0, seenUntil: 100 * MINUTE });
});

it('counts a bad value that was sent twice once', () => {
  const twice = [1, 1].map((minute) => [minute, 0]);
  expect(sifted('ph', twice)).toMatchObject({ values: [], skipped: 1 });
});

it('takes 0 for a nutrient, but not 0 °C sent as 32 °F', () => {
  expect(sifted('nitrate', [[1, 0]]).values).toMatchObject([{ value: 0 }]);
  expect(sifted('temperature', [[1, 32]], { unit: '°F' }).skipped).toBe(1);
});

it("trusts the sensor's unit first, then the keeper's", () => {
  const alkalinity = (units) => sifted('alkalinity', [[1, 3]], units).values[0];
  expect(alkalinity({ unit: 'dKh', chosen: 'meq/L' }).value).toBe(3);
  expect(alkalinity({ unit: ' ', chosen: 'meq/L' }).value).toBeCloseTo(8.4);
});

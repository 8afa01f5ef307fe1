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
      target: builtInParameter(key),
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

it("keeps an interval's extremes only when they are out of range", () => {
  const odd = { 5: 29.5, 6: 31, 7: 29, 9: 21, 20: 25.9, 22: 25.1, 50: 20 };
  const heater = everyMinute(0, 55).map(([at]) => [at, odd[at] ?? 25.5]);
  expect(minutes(sifted('temperature', heater))).toEqual([
    0, 6, 9, 15, 30, 45, 50, 55,
  ]);
});

it('judges an extreme in the canonical unit', () => {
  const samples = [78, 79, 88, 78].map((value, at) => [at, value]);
  const { values } = sifted('temperature', samples, { unit: '°F' });
  expect(values.map(({ entered }) => entered.value)).toEqual([78, 88, 78]);
});

it('tells a probe that has failed from a glitch', () => {
  const hasFailed = (lastGood) =>
    sifted('temperature', [
      [lastGood, 25.5],
      [99, 85],
    ]).hasFailed;
  expect([98, 30].map(hasFailed)).toEqual([false, true]);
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

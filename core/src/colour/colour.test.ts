import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { measureCast } from './cast';
import { colourCorrector } from './correct';
import { luminance, toByte, toLinear } from './srgb';

const GREYS = [0.05, 0.1, 0.2, 0.35, 0.6, 0.85].map((v) => [v, v, v]);
const BLUE_LIGHT = [0.15, 0.4, 1];
const VIOLET_LIGHT = [0.3, 0.12, 1];

const photograph = (patches, light) =>
  Uint8ClampedArray.from(
    patches.flatMap((patch) => [
      ...patch.map((value, channel) => toByte(value * light[channel])),
      255,
    ]),
  );

function corrected(pixels, strength) {
  const copy = pixels.slice();
  colourCorrector(measureCast([pixels]), strength)(copy);
  return copy;
}

const patchesOf = (pixels) =>
  Array.from({ length: pixels.length / 4 }, (_, index) => [
    ...pixels.subarray(index * 4, index * 4 + 3),
  ]);
const tint = (patch) => Math.max(...patch) - Math.min(...patch);
const worstTint = (pixels) => Math.max(...patchesOf(pixels).map(tint));

describe('colour correction', () => {
  it.each([
    ['blue', BLUE_LIGHT],
    ['violet', VIOLET_LIGHT],
  ])('makes a grey chart under %s light neutral again', (_, light) => {
    const chart = photograph(GREYS, light);
    expect(worstTint(chart)).toBeGreaterThan(130);
    expect(worstTint(corrected(chart, 100))).toBeLessThanOrEqual(2);
  });

  it('finds the cast that the chart was given', () => {
    const [red, green, blue] = measureCast([photograph(GREYS, BLUE_LIGHT)]);
    expect(blue / red).toBeCloseTo(0.15, 2);
    expect(blue / green).toBeCloseTo(0.4, 2);
  });

  it('keeps the brightness of each patch', () => {
    const chart = photograph(GREYS, BLUE_LIGHT);
    const brightness = (pixels) =>
      patchesOf(pixels).map((patch) =>
        toByte(luminance(...patch.map(toLinear))),
      );
    brightness(corrected(chart, 100)).forEach((value, index) =>
      expect(Math.abs(value - brightness(chart)[index])).toBeLessThanOrEqual(1),
    );
  });

  it('removes more of the cast as strength rises', () => {
    const chart = photograph(GREYS, BLUE_LIGHT);
    const tints = [0, 20, 40, 60, 80, 100].map((strength) =>
      worstTint(corrected(chart, strength)),
    );
    tints.slice(1).forEach((value, index) => {
      expect(value).toBeLessThan(tints[index]);
    });
  });

  it('changes nothing at strength 0', () => {
    fc.assert(
      fc.property(
        fc.uint8ClampedArray({ minLength: 256, maxLength: 256 }),
        (pixels) => {
          const copy = pixels.slice();
          colourCorrector([5, 0.9, 0.2], 0)(copy);
          expect(copy).toEqual(pixels);
        },
      ),
      { seed: 12 },
    );
  });

  it('keeps an orange coral orange', () => {
    const scene = photograph([...GREYS, [0.5, 0.2, 0.03]], BLUE_LIGHT);
    const [red, green, blue] = patchesOf(corrected(scene, 100)).at(-1);
    expect(red).toBeGreaterThan(green + 30);
    expect(green).toBeGreaterThan(blue + 30);
  });

  it('keeps overexposed sand neutral', () => {
    const scene = photograph([...GREYS, [2, 2, 2]], BLUE_LIGHT);
    expect(worstTint(corrected(scene, 100))).toBeLessThanOrEqual(2);
  });

  it.each([
    ['neutral', [1, 1, 1]],
    ['warm', [1, 0.8, 0.5]],
    ['no', [0, 0, 0]],
  ])('leaves a picture in %s light alone', (_, light) => {
    const chart = photograph(GREYS, light);
    expect(corrected(chart, 100)).toEqual(chart);
  });

  it('stays finite when red and green hold nothing', () => {
    const gains = measureCast([photograph([[1, 1, 1]], [0, 0, 1])]);
    expect(gains.every(Number.isFinite)).toBe(true);
  });
});

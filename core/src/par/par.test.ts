import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  cssColour,
  HEAT_RAMP,
  heatBands,
  heatColour,
  heatScale,
  legendTicks,
} from './heat';
import { parAt, summarisePar } from './interpolate';

const fraction = fc.integer({ min: 0, max: 10_000 }).map((n) => n / 10_000);
const aspect = fc.double({ min: 0.2, max: 5, noNaN: true });
const readings = fc.uniqueArray(
  fc.record({ x: fraction, y: fraction, par: fc.nat(3000) }),
  { minLength: 1, maxLength: 30, selector: ({ x, y }) => `${x} ${y}` },
);

describe('parAt', () => {
  it('is exact at every reading', () => {
    fc.assert(
      fc.property(readings, aspect, (points, ratio) => {
        for (const { x, y, par } of points) {
          expect(parAt(points, x, y, ratio)).toBe(par);
          expect(parAt(points, x + 1e-8, y, ratio)).toBeCloseTo(par, 2);
        }
      }),
      { seed: 7 },
    );
  });

  it('stays within the range of the readings', () => {
    fc.assert(
      fc.property(readings, fraction, fraction, (points, x, y) => {
        const { low, high } = summarisePar(points);
        expect(parAt(points, x, y, 2)).toBeGreaterThanOrEqual(low - 1e-6);
        expect(parAt(points, x, y, 2)).toBeLessThanOrEqual(high + 1e-6);
      }),
      { seed: 7 },
    );
  });

  it('measures distance on the photo, not in fractions of its sides', () => {
    const points = [
      { x: 1, y: 0, par: 100 },
      { x: 0, y: 1, par: 300 },
    ];
    expect(parAt(points, 0, 0, 1)).toBeCloseTo(200);
    expect(parAt(points, 0, 0, 3)).toBeGreaterThan(290);
  });

  it('averages readings on one spot', () => {
    const points = [100, 200].map((par) => ({ x: 0.5, y: 0.5, par }));
    expect(parAt(points, 0.5, 0.5, 1)).toBe(150);
  });
});

describe('the heat overlay', () => {
  const points = [
    { x: 0, y: 0.25, par: 80 },
    { x: 1, y: 0.75, par: 400 },
  ];

  it('gives each legend tick its own colour', () => {
    const scale = heatScale(points);
    expect(legendTicks(scale)).toEqual([80, 160, 240, 320, 400]);
    expect(legendTicks(scale).map((par) => heatColour(par, scale))).toEqual(
      HEAT_RAMP,
    );
  });

  it('has a scale for a single reading', () => {
    expect(heatScale([{ x: 0, y: 0, par: 200 }])).toEqual({
      low: 200,
      high: 220,
    });
  });

  it('paints each reading where it was taken', () => {
    const [top, bottom] = heatBands(points, 2, { bands: 2, stops: 3 });
    expect(top[0]).toBe(cssColour(HEAT_RAMP[0]));
    expect(bottom[2]).toBe(cssColour(HEAT_RAMP[4]));
  });

  it('is empty without readings', () => {
    expect(heatBands([], 2, { bands: 2, stops: 3 })).toEqual([]);
  });
});

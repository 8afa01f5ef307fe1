import { parAt, summarisePar, type ParPoint } from './interpolate';

type Rgb = readonly [red: number, green: number, blue: number];

/** Lightness rises all the way, so the order survives colour blindness. */
export const HEAT_RAMP: readonly Rgb[] = [
  [30, 20, 130],
  [125, 20, 165],
  [205, 70, 120],
  [248, 148, 65],
  [245, 245, 60],
];

export const HEAT_OPACITY = 0.7;

interface HeatScale {
  low: number;
  high: number;
}

const SCALE_STEP = 20;

/** Round ends around the readings, so that the legend's ticks are whole. */
export function heatScale(points: readonly ParPoint[]): HeatScale {
  const { low, high } = summarisePar(points);
  const floor = Math.floor(low / SCALE_STEP) * SCALE_STEP;
  const ceiling = Math.ceil(high / SCALE_STEP) * SCALE_STEP;
  return { low: floor, high: Math.max(ceiling, floor + SCALE_STEP) };
}

/** The PAR value at each colour of the ramp. */
export const legendTicks = ({ low, high }: HeatScale) =>
  HEAT_RAMP.map(
    (_, index) => low + ((high - low) * index) / (HEAT_RAMP.length - 1),
  );

export function heatColour(par: number, { low, high }: HeatScale): Rgb {
  const last = HEAT_RAMP.length - 1;
  const place = Math.min(1, Math.max(0, (par - low) / (high - low))) * last;
  const index = Math.min(last - 1, Math.floor(place));
  const from = HEAT_RAMP[index]!;
  const to = HEAT_RAMP[index + 1]!;
  const mix = (channel: 0 | 1 | 2) =>
    Math.round(from[channel] + (to[channel] - from[channel]) * (place - index));
  return [mix(0), mix(1), mix(2)];
}

export const cssColour = (colour: Rgb) => `rgb(${colour.join(', ')})`;

/**
 * The overlay as horizontal bands, top first. Each is a gradient whose stops
 * run evenly from the photo's left edge to its right.
 */
export function heatBands(
  points: readonly ParPoint[],
  aspect: number,
  { bands, stops }: { bands: number; stops: number },
): string[][] {
  if (points.length === 0) return [];
  const scale = heatScale(points);
  return Array.from({ length: bands }, (_, band) =>
    Array.from({ length: stops }, (_, stop) => {
      const par = parAt(
        points,
        stop / (stops - 1),
        (band + 0.5) / bands,
        aspect,
      );
      return cssColour(heatColour(par, scale));
    }),
  );
}

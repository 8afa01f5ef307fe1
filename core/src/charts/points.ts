import { exactValue } from '../parameters/exactValue';
import { extremes } from '../verdict/sample';
import type { JudgedReading } from '../verdict/verdict';

/** One reading, or a day of them with `value` as their mean. */
export interface ChartPoint {
  time: number;
  value: number;
  low: number;
  high: number;
  count: number;
  reading?: JudgedReading;
}

export function readingPoint(reading: JudgedReading): ChartPoint {
  const value = exactValue(reading);
  return {
    time: Date.parse(reading.takenAt),
    value,
    low: value,
    high: value,
    count: 1,
    reading,
  };
}

/** Keeps the ends, and each slice of time's lowest and highest: no spike is lost. */
export function thin(points: ChartPoint[], sliceLength: number) {
  const slices = new Map<number, { lowest: ChartPoint; highest: ChartPoint }>();
  for (const point of points) {
    const key = Math.floor(point.time / sliceLength);
    const slice = slices.get(key);
    if (!slice) slices.set(key, { lowest: point, highest: point });
    else if (point.low < slice.lowest.low) slice.lowest = point;
    if (slice && point.high > slice.highest.high) slice.highest = point;
  }
  const kept = new Set([
    points[0],
    points.at(-1),
    ...[...slices.values()].flatMap(Object.values),
  ]);
  return points.filter((point) => kept.has(point));
}

/** `points` must not be empty. */
export function figuresOf(points: readonly ChartPoint[]) {
  const count = points.reduce((sum, point) => sum + point.count, 0);
  return {
    count,
    low: extremes(points.map(({ low }) => low)).low,
    high: extremes(points.map(({ high }) => high)).high,
    mean:
      points.reduce((sum, point) => sum + point.value * point.count, 0) / count,
  };
}

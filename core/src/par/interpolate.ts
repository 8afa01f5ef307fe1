import type { RecordData } from '../records/kinds';

export type ParPoint = RecordData<'parMap'>['points'][number];

/** The usual 2 sags to the mean between readings and draws bull's-eyes. */
const DISTANCE_POWER = 3;

/** Closer than this, in photo heights, is the same spot. */
const SAME_SPOT = 1e-9;

/**
 * Inverse-distance weighting: exact at each reading and never outside their
 * range. `aspect` is the photo's width over its height, so that distances are
 * true in a long tank. Readings on one spot are averaged.
 */
export function parAt(
  points: readonly ParPoint[],
  x: number,
  y: number,
  aspect: number,
): number {
  const distance = (point: ParPoint) =>
    Math.hypot((point.x - x) * aspect, point.y - y);
  const here = points.filter((point) => distance(point) < SAME_SPOT);
  if (here.length > 0) return summarisePar(here).mean;

  let weights = 0;
  let total = 0;
  for (const point of points) {
    const weight = distance(point) ** -DISTANCE_POWER;
    weights += weight;
    total += weight * point.par;
  }
  return total / weights;
}

export function summarisePar(points: readonly ParPoint[]) {
  const values = points.map((point) => point.par);
  return {
    low: Math.min(...values),
    mean: values.reduce((sum, value) => sum + value, 0) / values.length,
    high: Math.max(...values),
  };
}

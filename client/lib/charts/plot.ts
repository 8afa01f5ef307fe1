import type { ChartPoint } from '@reef/core/charts/points';
import type { Unit } from '@reef/core/parameters/units';
import { extremes } from '@reef/core/verdict/sample';
import type { TimeRange } from './spans';
import { timeTicks, valueAxis } from './ticks';

const MARGIN = { left: 38, right: 10, top: 10, bottom: 26 };
const PIXELS_PER_DATE = 64;
const PIXELS_PER_DIGIT = 7;

export type Plot = ReturnType<typeof createPlot>;

/** Maps true time and canonical values to pixels, with all of `values` in view. */
export function createPlot(
  size: { width: number; height: number },
  range: TimeRange,
  values: readonly number[],
  unit: Unit,
) {
  const { low, high } = extremes(values);
  const { floor, step, labels } = valueAxis(
    unit.fromCanonical(low),
    unit.fromCanonical(high),
  );
  const { top } = MARGIN;
  const left = Math.max(
    MARGIN.left,
    ...labels.map((label) => (label.length + 2) * PIXELS_PER_DIGIT),
  );
  const right = size.width - MARGIN.right;
  const bottom = size.height - MARGIN.bottom;
  const x = (time: number) =>
    left + ((time - range.from) / (range.to - range.from)) * (right - left);
  const stepsUp = (value: number) => (unit.fromCanonical(value) - floor) / step;

  return {
    ...size,
    left,
    right,
    top,
    bottom,
    x,
    y: (value: number) =>
      bottom - (stepsUp(value) / (labels.length - 1)) * (bottom - top),
    /** A value's height in steps of the axis. */
    stepsUp,
    /** From the foot of the axis to its top. */
    valueLabels: labels,
    timePerPixel: (range.to - range.from) / (right - left),
    dates: timeTicks(
      range,
      Math.max(2, Math.floor((right - left) / PIXELS_PER_DATE)),
    ).map(({ at, label }) => ({ x: x(at), label })),
  };
}

/** Nearest in time, with height deciding between points that are close in time. */
export function nearestTo<T extends { point: ChartPoint }>(
  candidates: readonly T[],
  plot: Plot,
  x: number,
  y: number,
) {
  const distance = ({ point }: T) =>
    Math.hypot(plot.x(point.time) - x, (plot.y(point.value) - y) / 8);
  return candidates.reduce((best, other) =>
    distance(other) < distance(best) ? other : best,
  );
}

import type { ChartPoint } from '@reef/core/charts/points';
import type { Target } from '@reef/core/parameters/targets';
import type { Unit } from '@reef/core/parameters/units';
import { extremes } from '@reef/core/verdict/sample';
import type { TimeRange } from './spans';
import { timeTicks, valueTicks } from './ticks';

const MARGIN = { left: 42, right: 10, top: 10, bottom: 26 };
const PIXELS_PER_DATE = 64;
const PIXELS_PER_DIGIT = 7;

export type Plot = ReturnType<typeof createPlot>;

/** Maps true time and canonical values to pixels. The target is always in view. */
export function createPlot(
  size: { width: number; height: number },
  range: TimeRange,
  points: readonly ChartPoint[],
  target: Target,
  unit: Unit,
) {
  const { low, high } = extremes([
    target.min,
    target.max,
    ...points.flatMap((point) => [point.low, point.high]),
  ]);
  const [least, most] = [unit.fromCanonical(low), unit.fromCanonical(high)];
  const padding = (most - least) * 0.12;
  const floor = least - padding;
  const ceiling = most + padding;

  const ticks = valueTicks(least >= 0 ? Math.max(0, floor) : floor, ceiling);
  const { top } = MARGIN;
  const left = Math.max(
    MARGIN.left,
    ...ticks.map(({ label }) => (label.length + 2) * PIXELS_PER_DIGIT),
  );
  const right = size.width - MARGIN.right;
  const bottom = size.height - MARGIN.bottom;
  const x = (time: number) =>
    left + ((time - range.from) / (range.to - range.from)) * (right - left);
  const yOfFigure = (figure: number) =>
    bottom - ((figure - floor) / (ceiling - floor)) * (bottom - top);

  return {
    ...size,
    left,
    right,
    top,
    bottom,
    x,
    y: (value: number) => yOfFigure(unit.fromCanonical(value)),
    timePerPixel: (range.to - range.from) / (right - left),
    rows: ticks.map(({ at, label }) => ({ y: yOfFigure(at), label })),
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

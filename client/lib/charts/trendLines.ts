import type { Sample } from '@reef/core/verdict/sample';
import { movingTrend } from '@reef/core/verdict/trendWording';
import type { Verdict } from '@reef/core/verdict/verdict';
import type { TimeRange } from './spans';

/** The share of a span that a chart adds, at most, to show a forecast. */
const MOST_AHEAD = 0.4;

/** The part of a straight line that lies within a range. */
function clipLine([start, end]: [Sample, Sample], range: TimeRange) {
  const from = Math.max(start.time, range.from);
  const to = Math.min(end.time, range.to);
  const slope = (end.value - start.value) / (end.time - start.time);
  return from < to
    ? [from, to].map((time) => ({
        time,
        value: start.value + slope * (time - start.time),
      }))
    : undefined;
}

/** Runs a range on to where the trend leaves the target, or toward it. */
export function withForecast(range: TimeRange, { trend }: Verdict): TimeRange {
  const crossing = trend?.forecast?.time;
  if (!crossing || crossing <= range.to) return range;
  const furthest = range.to + MOST_AHEAD * (range.to - range.from);
  return { ...range, to: Math.min(crossing, furthest) };
}

/** The fitted trend from where it began, and its forecast up to the target's bound. */
export function trendLinesOf(verdict: Verdict, range: TimeRange) {
  const trend = movingTrend(verdict);
  if (!trend) return {};
  const { line, forecast } = trend;
  return {
    fitted: clipLine(line, range),
    forecast:
      forecast &&
      clipLine(
        [line[1], { time: forecast.time, value: forecast.limit }],
        range,
      ),
  };
}

import type { Target } from '../parameters/targets';
import { startOfLocalDay } from '../time/zoned';
import { extremes, mean, type Sample } from './sample';

export const STABILITY_DAYS = 14;

export interface Stability {
  score: number;
  grade: 'steady' | 'fair' | 'unsteady';
  deviation: number;
  count: number;
  low: number;
  high: number;
  /** It rests on fewer than three test days. */
  provisional: boolean;
}

function hasThreeDays(samples: readonly Sample[], timeZone: string) {
  const earlierDay = (later: Sample) => {
    const dayStart = startOfLocalDay(later.time, 0, timeZone);
    return samples.filter(({ time }) => time < dayStart).at(-1);
  };
  const second = earlierDay(samples.at(-1)!);
  return !!second && !!earlierDay(second);
}

/** `samples` are one series, oldest first. Undefined means not enough tests. */
export function judgeStability(
  samples: readonly Sample[],
  target: Target,
  timeZone: string,
): Stability | undefined {
  const start = startOfLocalDay(samples.at(-1)!.time, STABILITY_DAYS, timeZone);
  const window = samples.filter(({ time }) => time >= start);
  const count = window.length;
  if (count < 2) return undefined;

  const values = window.map(({ value }) => value);
  const average = mean(values);
  const deviation = Math.sqrt(
    (mean(values.map((value) => (value - average) ** 2)) * count) / (count - 1),
  );
  const score =
    100 - Math.min(100, (100 * deviation) / (target.max - target.min));
  // Graded as it is shown, so that a 90 is never called fair.
  const shown = Math.round(score);
  return {
    score,
    grade: shown >= 90 ? 'steady' : shown >= 80 ? 'fair' : 'unsteady',
    deviation,
    count,
    ...extremes(values),
    provisional: !hasThreeDays(window, timeZone),
  };
}

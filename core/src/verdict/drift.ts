import type { Parameter } from '../parameters/catalogue';
import { type Target } from '../parameters/targets';
import { DAY, startOfLocalDay } from '../time/zoned';
import { mean, type Sample, SLACK } from './sample';

const DRIFT_DAYS = 7;
export const DRIFT_SHARE = 0.15;
const REACH_BACK_DAYS = 35;
const ERRORS_OF_SCATTER = 2.5;

/** Over less, a retest or the day-night cycle would fake a slope. */
export const LEAST_SPAN_DAYS = { manual: 2, controller: 6 };

export interface Drift {
  direction: 'rising' | 'falling' | 'steady';
  changePerWeek: number;
  /** The weekly change beyond which it counts as drift. */
  threshold: number;
  count: number;
  /** Flagged, but the kit's scatter alone could have made it. */
  withinScatter: boolean;
  /** A fall in something that only has a ceiling. */
  harmless: boolean;
  /** The ends of the fitted line. */
  line: [Sample, Sample];
}

type Source = keyof typeof LEAST_SPAN_DAYS;

function driftWindow(
  samples: readonly Sample[],
  source: Source,
  timeZone: string,
) {
  const newest = samples.at(-1)!.time;
  const start = startOfLocalDay(newest, DRIFT_DAYS, timeZone);
  const spansEnough = ({ time }: Sample) =>
    newest - time >= LEAST_SPAN_DAYS[source] * DAY;

  const window = samples.filter(({ time }) => time >= start);
  if (spansEnough(window[0]!)) return window;
  if (source !== 'manual') return undefined;

  const reach = samples.filter(
    ({ time }) => newest - time <= REACH_BACK_DAYS * DAY,
  );
  const farEnough = reach.filter(spansEnough).length;
  return farEnough > 0 ? reach.slice(farEnough - 1) : undefined;
}

function fitLine(samples: readonly Sample[]) {
  const origin = samples[0]!.time;
  const dayOf = (time: number) => (time - origin) / DAY;
  const midDay = mean(samples.map(({ time }) => dayOf(time)));
  const midValue = mean(samples.map(({ value }) => value));
  const dayVariance = mean(
    samples.map(({ time }) => (dayOf(time) - midDay) ** 2),
  );
  const perDay =
    mean(
      samples.map(
        ({ time, value }) => (dayOf(time) - midDay) * (value - midValue),
      ),
    ) / dayVariance;
  const at = ({ time }: Sample) => ({
    time,
    value: midValue + perDay * (dayOf(time) - midDay),
  });
  return {
    perDay,
    /** The standard error of `perDay` for a scatter of 1. */
    error: 1 / Math.sqrt(samples.length * dayVariance),
    line: [at(samples[0]!), at(samples.at(-1)!)] as Drift['line'],
  };
}

/** `samples` are one series, oldest first. Undefined means not enough tests. */
export function judgeDrift(
  samples: readonly Sample[],
  source: Source,
  parameter: Parameter,
  target: Target,
  timeZone: string,
  scatter: number,
): Drift | undefined {
  const window = driftWindow(samples, source, timeZone);
  if (!window) return undefined;

  const { perDay, error, line } = fitLine(window);
  const changePerWeek = perDay * DRIFT_DAYS;
  const threshold = DRIFT_SHARE * (target.max - target.min);
  const size = Math.abs(changePerWeek);
  const flagged = size > threshold + SLACK;
  const harmless = flagged && perDay < 0 && parameter.ceilingOnly;
  return {
    direction: !flagged ? 'steady' : perDay > 0 ? 'rising' : 'falling',
    changePerWeek,
    threshold,
    count: window.length,
    withinScatter:
      flagged &&
      (size < parameter.noiseFloor - SLACK ||
        Math.abs(perDay) < ERRORS_OF_SCATTER * error * scatter),
    harmless,
    line,
  };
}

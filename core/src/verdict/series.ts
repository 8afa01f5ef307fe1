import type { Parameter } from '../parameters/catalogue';
import { rangeOf, type RangeStatus, type Target } from '../parameters/targets';
import type { RecordData } from '../records/kinds';
import { type Clock, DAY } from '../time/zoned';
import { type Drift, judgeDrift } from './drift';
import { type Sample, SLACK } from './sample';
import { judgeStability, type Stability, STABILITY_DAYS } from './stability';
import { trendHistory } from './trend/history';
import type { Sudden } from './trend/sudden';
import { judgeTrend, type Trend, TREND_DAYS } from './trend/trend';

export type JudgedReading = Omit<RecordData<'reading'>, 'tankId'> & {
  id?: string;
  /** Set on a stored day's mean, which stands in for that many readings. */
  dayCount?: number;
};

export type Source = JudgedReading['source'];

/**
 * How far before a series' newest reading a verdict needs single readings.
 * For the rest of `TREND_DAYS` a controller's `dayReading`s serve.
 */
export const LOOK_BACK: Record<Source, number> = {
  manual: TREND_DAYS * DAY,
  // The window opens at a local midnight, and a day can have 25 hours.
  controller: (STABILITY_DAYS + 2) * DAY,
  icp: 0,
};

/** The manual tests, one controller, or the lab results of one parameter. */
export interface SeriesVerdict {
  newest: JudgedReading;
  /** The readings within `LOOK_BACK`, oldest first. */
  samples: Sample[];
  /** What the trend rests on, oldest first: tests, or daily means. */
  history: Sample[];
  isDaily: boolean;
  range: RangeStatus;
  /** Out of range by less than the noise floor. */
  marginal: boolean;
  /** When it left the range; `orEarlier` if all that was looked at is out. */
  outSince?: { time: number; orEarlier: boolean };
  stale: boolean;
  /** These four are unknown for lab results and for a stale series. */
  trend?: Trend;
  sudden?: Sudden;
  drift?: Drift;
  stability?: Stability;
}

export interface Dated extends Sample {
  reading: JudgedReading;
}

export const seriesName = ({
  source,
  controllerId,
}: Pick<JudgedReading, 'source' | 'controllerId'>) =>
  source === 'controller' ? `controller:${controllerId}` : source;

export const isStale = (time: number, parameter: Parameter, now: number) =>
  now - time > parameter.staleDays * DAY;

/** A stored summary of one UTC day, in the form that verdicts take. */
export const dayReading = (
  series: Pick<JudgedReading, 'paramKey' | 'source' | 'controllerId'>,
  { day, mean, count }: { day: number; mean: number; count: number },
): JudgedReading => ({
  paramKey: series.paramKey,
  source: series.source,
  controllerId: series.controllerId,
  takenAt: new Date(day).toISOString(),
  value: mean,
  dayCount: count,
});

function outSince(
  samples: readonly Sample[],
  history: readonly Sample[],
  target: Target,
): SeriesVerdict['outSince'] {
  const range = rangeOf(samples.at(-1)!.value, target);
  if (range === 'in') return undefined;
  const all = [
    ...history.filter(({ time }) => time < samples[0]!.time),
    ...samples,
  ];
  const left =
    all
      .map(({ value }) => rangeOf(value, target) === range)
      .lastIndexOf(false) + 1;
  const { time } = all[left]!;
  const fillsWindow = all.at(-1)!.time - time > 0.75 * TREND_DAYS * DAY;
  return { time, orEarlier: left === 0 && fillsWindow };
}

/** `dated` are its readings and `days` its `dayReading`s, oldest first. */
export function judgeSeries(
  dated: Dated[],
  days: Dated[],
  parameter: Parameter,
  target: Target,
  { now, timeZone }: Clock,
): SeriesVerdict {
  const { reading: newest, time, value } = dated.at(-1)!;
  const { source } = newest;
  const all = dated.map(({ time, value }) => ({ time, value }));
  const samples = all.filter((each) => time - each.time <= LOOK_BACK[source]);
  const { history, isDaily } = trendHistory(
    all,
    days.map(({ time, value, reading }) => ({
      time: time + DAY / 2,
      value,
      count: reading.dayCount!,
    })),
    source === 'controller',
  );
  const range = rangeOf(value, target);
  const outBy = Math.max(target.min - value, value - target.max);
  const facts = {
    newest,
    samples,
    history,
    isDaily,
    range,
    marginal: range !== 'in' && outBy < parameter.noiseFloor - SLACK,
    outSince: outSince(samples, history, target),
    stale: isStale(time, parameter, now),
  };
  if (facts.stale || source === 'icp') return facts;
  const { trend, sudden } = judgeTrend({
    samples: history,
    isProbe: isDaily,
    newest: value,
    parameter,
    target,
    now,
  });
  return {
    ...facts,
    trend,
    sudden,
    drift: judgeDrift(
      samples,
      source,
      parameter,
      target,
      timeZone,
      trend.scatter,
    ),
    stability: judgeStability(samples, target, timeZone),
  };
}

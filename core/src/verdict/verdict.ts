import { groupBy } from '../groupBy';
import type { Catalogue, Parameter } from '../parameters/catalogue';
import { exactValue } from '../parameters/exactValue';
import { rangeOf, type RangeStatus, type Target } from '../parameters/targets';
import type { RecordData } from '../records/kinds';
import { type Clock, DAY } from '../time/zoned';
import { type Drift, judgeDrift, REACH_BACK_DAYS } from './drift';
import type { Sample } from './sample';
import { judgeStability, type Stability, STABILITY_DAYS } from './stability';

export type JudgedReading = Omit<RecordData<'reading'>, 'tankId'> & {
  id?: string;
};

export type Source = JudgedReading['source'];

/** How far before a series' newest reading a verdict may look. */
export const LOOK_BACK: Record<Source, number> = {
  manual: REACH_BACK_DAYS * DAY,
  // The window opens at a local midnight, and a day can have 25 hours.
  controller: (STABILITY_DAYS + 2) * DAY,
  icp: 0,
};

/** The manual tests, one controller, or the lab results of one parameter. */
export interface SeriesVerdict {
  newest: JudgedReading;
  /** Oldest first. */
  samples: Sample[];
  range: RangeStatus;
  stale: boolean;
  drift?: Drift;
  stability?: Stability;
}

export interface Verdict extends SeriesVerdict {
  parameter: Parameter;
  target: Target;
  /** Newest first. */
  series: SeriesVerdict[];
  /** The series that gives the drift and stability: never lab results. */
  trend?: SeriesVerdict;
}

interface Dated extends Sample {
  reading: JudgedReading;
}

const compareIds = (a = '', b = '') => (a < b ? -1 : Number(a > b));

const oldestFirst = (a: Dated, b: Dated) =>
  a.time - b.time ||
  compareIds(a.reading.id, b.reading.id) ||
  a.value - b.value;

const seriesName = ({
  source,
  controllerId,
}: Pick<JudgedReading, 'source' | 'controllerId'>) =>
  source === 'controller' ? `controller:${controllerId}` : source;

export const isStale = (time: number, parameter: Parameter, now: number) =>
  now - time > parameter.staleDays * DAY;

function judgeSeries(
  dated: Dated[],
  parameter: Parameter,
  target: Target,
  { now, timeZone }: Clock,
): SeriesVerdict {
  const { reading: newest, time, value } = dated.at(-1)!;
  const { source } = newest;
  const samples = dated
    .filter((sample) => time - sample.time <= LOOK_BACK[source])
    .map(({ time, value }) => ({ time, value }));
  const stale = isStale(time, parameter, now);
  const facts = { newest, samples, range: rangeOf(value, target), stale };
  if (stale || source === 'icp') return facts;
  return {
    ...facts,
    drift: judgeDrift(samples, source, parameter, target, timeZone),
    stability: judgeStability(samples, target, timeZone),
  };
}

/** Judges one parameter of one tank. The readings may come in any order. */
export function judgeParameter(
  readings: readonly JudgedReading[],
  parameter: Parameter,
  target: Target,
  clock: Clock,
): Verdict | undefined {
  const dated = readings
    .map((reading) => ({
      reading,
      time: Date.parse(reading.takenAt),
      value: exactValue(reading),
    }))
    .sort(oldestFirst);
  const series = [
    ...groupBy(dated, ({ reading }) => seriesName(reading)).values(),
  ]
    .sort((a, b) => oldestFirst(b.at(-1)!, a.at(-1)!))
    .map((each) => judgeSeries(each, parameter, target, clock));

  const [latest] = series;
  if (!latest) return undefined;
  const trend = series.find(({ newest }) => newest.source !== 'icp');
  const drift = trend?.drift;
  return {
    ...latest,
    parameter,
    target,
    series,
    trend,
    drift:
      drift && latest.range !== 'in' ? { ...drift, daysToLimit: null } : drift,
    stability: trend?.stability,
  };
}

/** A verdict for each of the catalogue's parameters that has readings, in its order. */
export function judgeTank(
  readings: readonly JudgedReading[],
  catalogue: Catalogue,
  targetOf: (parameter: Parameter) => Target,
  clock: Clock,
) {
  const byKey = groupBy(readings, ({ paramKey }) => paramKey);
  return catalogue.all.flatMap(
    (parameter) =>
      judgeParameter(
        byKey.get(parameter.key) ?? [],
        parameter,
        targetOf(parameter),
        clock,
      ) ?? [],
  );
}

/** The verdict as plain, unrounded figures, with null for an unknown one. */
export const verdictFigures = ({
  range,
  stale,
  drift,
  stability,
}: Verdict) => ({
  range,
  stale,
  drift: drift?.direction ?? ('unknown' as const),
  changePerWeek: drift?.changePerWeek ?? null,
  daysToLimit: drift?.daysToLimit ?? null,
  stability: stability?.score ?? null,
});

import { groupBy } from '../groupBy';
import type { Catalogue, Parameter } from '../parameters/catalogue';
import { exactValue } from '../parameters/exactValue';
import type { Target } from '../parameters/targets';
import { type Clock, MINUTE } from '../time/zoned';
import {
  type Dated,
  type JudgedReading,
  judgeSeries,
  seriesName,
  type SeriesVerdict,
} from './series';

export type { JudgedReading, SeriesVerdict, Source } from './series';

/** Clocks differ by this much without anyone noticing. */
const CLOCK_SLACK = 5 * MINUTE;

/** Its trend, sudden change, drift and stability are those of `headline`. */
export interface Verdict extends SeriesVerdict {
  parameter: Parameter;
  target: Target;
  /** Newest first. */
  series: SeriesVerdict[];
  /** The series with the newest reading, lab results aside. */
  headline?: SeriesVerdict;
}

const compareIds = (a = '', b = '') => (a < b ? -1 : Number(a > b));

const oldestFirst = (a: Dated, b: Dated) =>
  a.time - b.time ||
  compareIds(a.reading.id, b.reading.id) ||
  a.value - b.value;

/** Such a reading is never the newest, and enters no verdict. */
export const isDatedAhead = ({ takenAt }: { takenAt: string }, now: number) =>
  Date.parse(takenAt) > now + CLOCK_SLACK;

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
    .filter(({ time }) => time <= clock.now + CLOCK_SLACK)
    .sort(oldestFirst);
  const bySeries = (isDay: boolean) =>
    groupBy(
      dated.filter(({ reading }) => !!reading.dayCount === isDay),
      ({ reading }) => seriesName(reading),
    );
  const days = bySeries(true);
  const series = [...bySeries(false)]
    .sort(([, a], [, b]) => oldestFirst(b.at(-1)!, a.at(-1)!))
    .map(([name, each]) =>
      judgeSeries(each, days.get(name) ?? [], parameter, target, clock),
    );

  const [latest] = series;
  if (!latest) return undefined;
  const headline = series.find(({ newest }) => newest.source !== 'icp');
  const { trend, sudden, drift, stability } = headline ?? {};
  return {
    ...latest,
    parameter,
    target,
    series,
    headline,
    trend,
    sudden,
    drift,
    stability,
  };
}

/** A verdict for each of the catalogue's parameters that has readings, in its order. */
export function judgeTank(
  readings: readonly JudgedReading[],
  catalogue: Catalogue,
  targetOf: (parameter: Parameter) => Target,
  clock: Clock,
  judge = judgeParameter,
) {
  const byKey = groupBy(readings, ({ paramKey }) => paramKey);
  return catalogue.all.flatMap(
    (parameter) =>
      judge(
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
  trend,
  sudden,
}: Verdict) => ({
  range,
  stale,
  drift: drift?.direction ?? ('unknown' as const),
  changePerWeek: drift?.changePerWeek ?? null,
  stability: stability?.score ?? null,
  trend: trend?.direction ?? ('unknown' as const),
  trendPerWeek: trend && trend.direction !== 'unknown' ? trend.perWeek : null,
  sudden: sudden?.state === 'unconfirmed',
});

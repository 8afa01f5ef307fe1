import { type ChartPoint, readingPoint } from '@reef/core/charts/points';
import { exactValue } from '@reef/core/parameters/exactValue';
import { isWithin, rangeOf, type Target } from '@reef/core/parameters/targets';
import { DAY } from '@reef/core/time/zoned';
import type {
  RecordStore,
  SeriesHead,
  SeriesKey,
  TimeSpan,
} from '../store/recordStore';

/** Past this, a series is drawn from its stored daily summaries. */
const MOST_READINGS = 3000;
const DAYS_PER_READ = 31;

export interface ChartSeries {
  key: SeriesKey;
  /** Oldest first. */
  points: ChartPoint[];
}

export async function loadSeries(
  store: RecordStore,
  tankId: string,
  head: SeriesHead,
  from: number,
): Promise<ChartSeries> {
  const { paramKey, source, controllerId, count, newest } = head;
  const key = { paramKey, source, controllerId };
  const read = async (span: TimeSpan) =>
    (await store.readings({ tankId, ...key, ...span }))
      .map(readingPoint)
      .reverse();
  if (count <= MOST_READINGS) return { key, points: await read({ from }) };

  const firstWholeDay = Math.ceil(from / DAY) * DAY;
  const days = await store.daySummaries(tankId, key, { from: firstWholeDay });
  if (days.reduce((sum, day) => sum + day.count, 0) <= MOST_READINGS)
    return { key, points: await read({ from }) };

  const end = Date.parse(newest.takenAt);
  const summarised = days.map(({ day, mean, ...figures }) => ({
    time: Math.min(day + DAY / 2, end),
    value: mean,
    ...figures,
  }));
  return {
    key,
    points: [...(await read({ from, to: firstWholeDay })), ...summarised],
  };
}

/** Leaves out readings that are dated ahead, and series that have no others. */
export const upTo = (series: readonly ChartSeries[], end: number) =>
  series
    .map(({ key, points }) => ({
      key,
      points: points.filter(({ time }) => time <= end),
    }))
    .filter(({ points }) => points.length > 0);

/** Exact: of summarised days, it reads those that straddle a bound. */
export async function countInRange(
  store: RecordStore,
  tankId: string,
  { key, points }: ChartSeries,
  target: Target,
) {
  let inRange = 0;
  const runs: Required<TimeSpan>[] = [];
  for (const { time, low, high, count } of points) {
    const standing = rangeOf(low, target);
    if (standing === rangeOf(high, target)) {
      if (standing === 'in') inRange += count;
      continue;
    }
    const day = Math.floor(time / DAY) * DAY;
    const run = runs.at(-1);
    if (run?.to === day && day - run.from < DAYS_PER_READ * DAY) run.to += DAY;
    else runs.push({ from: day, to: day + DAY });
  }
  for (const run of runs) {
    const readings = await store.readings({ tankId, ...key, ...run });
    inRange += readings.filter((reading) =>
      isWithin(exactValue(reading), target),
    ).length;
  }
  return inRange;
}

import { groupBy } from '../../groupBy';
import { DAY } from '../../time/zoned';
import { mean, median, type Sample } from '../sample';
import { TREND_DAYS } from './trend';

/** The mean of one UTC day, at its middle. */
export interface DailyMean extends Sample {
  count: number;
}

/** Past this many, tests are an imported probe's log and are judged by day. */
const MOST_TESTS = 2 * TREND_DAYS;
const FULL_DAY_SHARE = 0.9;

const dayOf = ({ time }: Sample) => Math.floor(time / DAY);

/** `stored` days win, as the samples may hold only a part of them. */
function dailyMeans(samples: readonly Sample[], stored: readonly DailyMean[]) {
  const days = new Map(stored.map((day) => [dayOf(day), day]));
  for (const [day, each] of groupBy(samples, dayOf)) {
    if (days.has(day)) continue;
    days.set(day, {
      time: (day + 0.5) * DAY,
      value: mean(each.map(({ value }) => value)),
      count: each.length,
    });
  }
  return [...days.values()].sort((a, b) => a.time - b.time);
}

/** A part of a day would show the day-night cycle as a change. */
function withoutPartDays(days: DailyMean[]) {
  const full = FULL_DAY_SHARE * median(days.map(({ count }) => count));
  return days.filter(
    ({ count }, at) => count >= full || (at > 0 && at < days.length - 1),
  );
}

/** What one series' trend rests on: its tests, or its daily means. */
export function trendHistory(
  samples: readonly Sample[],
  storedDays: readonly DailyMean[],
  isController: boolean,
) {
  const newest = samples.at(-1)!.time;
  const isRecent = ({ time }: Sample) => newest - time <= TREND_DAYS * DAY;
  const tests = samples.filter(isRecent);
  if (!isController && tests.length <= MOST_TESTS)
    return { history: tests, isDaily: false };
  const days = dailyMeans(
    tests,
    storedDays.filter((day) => isRecent(day) && dayOf(day) <= newest / DAY),
  );
  const history = withoutPartDays(days).map(({ time, value }) => ({
    time: Math.min(time, newest),
    value,
  }));
  return { history, isDaily: true };
}

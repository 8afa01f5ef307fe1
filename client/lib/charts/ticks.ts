import { formatNumber } from '@reef/core/numbers/formatNumber';
import { DAY } from '@reef/core/time/zoned';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { eachYearOfInterval } from 'date-fns/eachYearOfInterval';
import { format } from 'date-fns/format';
import type { TimeRange } from './spans';

interface Tick {
  at: number;
  label: string;
}

/** About four round figures from `low` to `high`. */
export function valueTicks(low: number, high: number): Tick[] {
  const rough = (high - low) / 5;
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = power * ([1, 2, 5].find((size) => size * power >= rough) ?? 10);
  const decimals = Math.min(
    12,
    Math.max(0, -Math.floor(Math.log10(step) + 1e-9)),
  );
  const first = Math.ceil(low / step);
  return Array.from(
    { length: Math.floor(high / step) - first + 1 },
    (_, index) => {
      const at = (first + index) * step;
      return { at, label: formatNumber(at, decimals, decimals) };
    },
  );
}

const CALENDARS = [
  { fromDays: 1100, each: eachYearOfInterval, pattern: 'yyyy' },
  { fromDays: 120, each: eachMonthOfInterval, pattern: "MMM ''yy" },
  { fromDays: 0, each: eachDayOfInterval, pattern: 'd MMM' },
];

/** At most `most` evenly spaced days, months or years on the local calendar. */
export function timeTicks({ from, to }: TimeRange, most: number): Tick[] {
  const { each, pattern } = CALENDARS.find(
    ({ fromDays }) => to - from >= fromDays * DAY,
  )!;
  const starts = each({ start: from, end: to })
    .map(Number)
    .filter((at) => at >= from);
  const step = Math.ceil(starts.length / most);
  return starts
    .filter((_, index) => (starts.length - 1 - index) % step === 0)
    .map((at) => ({ at, label: format(at, pattern) }));
}

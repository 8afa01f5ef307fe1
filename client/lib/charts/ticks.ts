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

/** A few round steps that hold `least` to `most`, with a little room to spare. */
export function valueAxis(least: number, most: number) {
  const room = (most - least) * 0.04;
  const low = least >= 0 ? Math.max(0, least - room) : least - room;
  const high = most + room;
  const rough = (high - low) / 6;
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = power * ([1, 2, 5].find((size) => size * power >= rough) ?? 10);
  const decimals = Math.min(
    12,
    Math.max(0, -Math.floor(Math.log10(step) + 1e-9)),
  );
  const first = Math.floor(low / step);
  return {
    floor: first * step,
    step,
    labels: Array.from(
      { length: Math.ceil(high / step) - first + 1 },
      (_, index) => formatNumber((first + index) * step, decimals, decimals),
    ),
  };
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

import { type Clock, DAY, startOfLocalDay } from '@reef/core/time/zoned';
import { isDatedAhead } from '@reef/core/verdict/verdict';
import type { SeriesHead } from '../store/recordStore';

export const SPANS = [
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
  { value: 90, label: '90 days' },
  { value: 365, label: 'Year' },
  { value: 'all', label: 'All' },
] as const;

export type Span = (typeof SPANS)[number]['value'];

export interface TimeRange {
  from: number;
  to: number;
}

/** "All" runs from the first reading to the last; the others end now. No span takes in a reading that is dated ahead. */
export function rangeOfSpan(
  span: Span,
  heads: readonly SeriesHead[],
  { now, timeZone }: Clock,
): TimeRange {
  const newest = heads.map(({ newest }) =>
    isDatedAhead(newest, now) ? now : Date.parse(newest.takenAt),
  );
  if (span !== 'all' || heads.length === 0) {
    return {
      from: startOfLocalDay(now, span === 'all' ? 30 : span, timeZone),
      to: Math.max(now, ...newest),
    };
  }
  const from = Math.min(now, ...heads.map(({ firstAt }) => firstAt));
  const to = Math.max(...newest);
  const margin = to - from < DAY ? DAY : 0;
  return { from: from - margin, to: to + margin };
}

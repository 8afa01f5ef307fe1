import { formatNumber } from '../numbers/formatNumber';
import { formatBound, formatReading, withUnit } from '../parameters/format';
import type { Target } from '../parameters/targets';
import { changeInUnit, type Unit } from '../parameters/units';
import {
  type Clock,
  daysBetween,
  HOUR,
  localDate,
  MINUTE,
} from '../time/zoned';
import type { Drift } from './drift';
import { SLACK } from './sample';
import type { Stability } from './stability';
import type { SeriesVerdict, Source, Verdict } from './verdict';

export const SOURCE_NAMES: Record<Source, string> = {
  manual: 'Test',
  controller: 'Controller',
  icp: 'Lab',
};

export const counted = (count: number, noun: string) =>
  `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

export const countOf = (count: number, source: Source) =>
  counted(count, source === 'manual' ? 'test' : 'reading');

export function describeAge(takenAt: string, { now, timeZone }: Clock) {
  const time = Date.parse(takenAt);
  const age = now - time;
  if (age < MINUTE) return 'just now';
  if (age < HOUR) return `${Math.floor(age / MINUTE)} min ago`;
  const days = daysBetween(localDate(time, timeZone), localDate(now, timeZone));
  if (days === 0) return `${Math.floor(age / HOUR)} h ago`;
  if (days === 1) return 'yesterday';
  if (days < 60) return `${days} days ago`;
  return days < 730
    ? `${Math.floor(days / 30)} months ago`
    : `${Math.floor(days / 365)} years ago`;
}

/** The size of a canonical difference, one decimal finer than a value. */
export const formatChange = (
  change: number,
  { min, max }: Target,
  unit: Unit,
) =>
  formatNumber(
    Math.abs(changeInUnit(change, (min + max) / 2, unit)) + SLACK,
    unit.decimals + 1,
  );

export function describeValue(
  { newest, range, stale }: SeriesVerdict,
  unit: Unit,
) {
  const standing = range === 'in' ? 'in range' : range;
  return `${withUnit(formatReading(newest, unit), unit)}, ${stale ? 'was ' : ''}${standing}.`;
}

/** A few words for a tile. */
export function driftLabel({ drift, stale, headline }: Verdict) {
  if (stale || headline?.stale) return 'Test again';
  if (!headline) return 'Lab result';
  if (!drift) return 'Not enough tests';
  if (drift.doubtful && !drift.harmless) return 'Possible drift';
  return { rising: 'Rising', falling: 'Falling', steady: 'Steady' }[
    drift.direction
  ];
}

function forecast(
  { daysToLimit, direction }: Drift,
  target: Target,
  unit: Unit,
) {
  if (daysToLimit === null) return '';
  const limit =
    direction === 'rising'
      ? `above ${formatBound(target.max, unit)}`
      : `below ${formatBound(target.min, unit)}`;
  return `; ${limit} ${daysToLimit === 0 ? 'within a day' : `in about ${counted(daysToLimit, 'day')}`}`;
}

export function describeDrift(
  drift: Drift,
  source: Source,
  target: Target,
  unit: Unit,
) {
  const over = `over ${countOf(drift.count, source)}`;
  if (drift.direction === 'steady') return `Steady ${over}.`;
  const direction = drift.direction === 'rising' ? 'Rising' : 'Falling';
  const rate = `${direction} ${formatChange(drift.changePerWeek, target, unit)} a week ${over}${forecast(drift, target, unit)}.`;
  return drift.doubtful && !drift.harmless
    ? `Possible drift: retest. ${rate}`
    : rate;
}

export function describeTrend(
  { drift, stale, headline, target, parameter }: Verdict,
  unit: Unit,
) {
  if (stale)
    return `That is over ${parameter.staleDays} days old, so test again.`;
  if (!headline) return "Lab results don't count toward drift or stability.";
  if (headline.stale) return 'No recent tests to tell drift.';
  if (drift) return describeDrift(drift, headline.newest.source, target, unit);
  return headline.newest.source === 'manual'
    ? 'Not enough tests to tell drift.'
    : 'Not enough days of readings to tell drift.';
}

export const describeVerdict = (verdict: Verdict, unit: Unit) =>
  `${describeValue(verdict, unit)} ${describeTrend(verdict, unit)}`;

export const describeStability = ({ score, grade, provisional }: Stability) =>
  `${Math.round(score)}, ${grade}${provisional ? ' (provisional)' : ''}`;

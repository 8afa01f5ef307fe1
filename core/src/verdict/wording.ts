import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { formatNumber } from '../numbers/formatNumber';
import { formatMeasured } from '../parameters/format';
import type { Target } from '../parameters/targets';
import { changeInUnit, type Unit } from '../parameters/units';
import {
  type Clock,
  DAY,
  daysBetween,
  HOUR,
  localDate,
  MINUTE,
} from '../time/zoned';
import type { Finding } from './alerts';
import { SLACK } from './sample';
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

/** The day on the keeper's calendar, such as "12 Oct". */
export const describeDay = (
  time: number,
  timeZone: string,
  pattern = 'd MMM',
) => format(parseISO(localDate(time, timeZone)), pattern);

/** In the largest unit that still gives it fairly. */
export function describeSpan(days: number) {
  if (Math.round(days) < 14) return counted(Math.round(days), 'day');
  if (days < 75) return counted(Math.round(days / 7), 'week');
  return days < 730
    ? counted(Math.round(days / 30.4), 'month')
    : counted(Math.floor(days / 365), 'year');
}

export const capitalised = (text: string) =>
  text.charAt(0).toUpperCase() + text.slice(1);

const sizeIn = (change: number, { min, max }: Target, unit: Unit) =>
  Math.abs(changeInUnit(change, (min + max) / 2, unit)) * (1 + SLACK);

function toFigures(size: number, figures: number) {
  const rounded = Number(size.toPrecision(figures));
  const magnitude = rounded ? Math.floor(Math.log10(rounded)) : 0;
  return formatNumber(
    rounded,
    Math.max(0, Math.min(12, figures - 1 - magnitude)),
  );
}

/** The size of a canonical difference between readings, to three figures at most. */
export const formatChange = (change: number, target: Target, unit: Unit) =>
  formatNumber(
    Number(sizeIn(change, target, unit).toPrecision(3)),
    unit.decimals + 1,
  );

/** A fitted figure is good to a quarter or so: 0.24, 0.5 or 7, never 3.208. */
export function formatEstimate(change: number, target: Target, unit: Unit) {
  const size = sizeIn(change, target, unit);
  return toFigures(size, /^[12]/.test(size.toExponential()) ? 2 : 1);
}

/** "in range", "just high", "was low". */
export function standingOf({ range, marginal, stale }: SeriesVerdict) {
  const side = range === 'in' ? 'in range' : range;
  if (stale) return `was ${side}`;
  return marginal ? `just ${side}` : side;
}

/** How long its readings have been out of range, such as "4 weeks". */
export function timeOut({ outSince, newest, stale }: SeriesVerdict) {
  if (!outSince || stale) return undefined;
  const length = Date.parse(newest.takenAt) - outSince.time;
  if (outSince.orEarlier) return 'over 3 months';
  if (length >= DAY) return describeSpan(length / DAY);
  return newest.source === 'controller' && length >= HOUR
    ? counted(Math.floor(length / HOUR), 'hour')
    : undefined;
}

/** "Low for 4 weeks.", once more than one reading shows it. */
export function describeTimeOut(series: SeriesVerdict) {
  const length = timeOut(series);
  return length && `${capitalised(series.range)} for ${length}.`;
}

export const newestText = ({ verdict, series }: Finding, unit: Unit) =>
  formatMeasured(series.newest, verdict.parameter, unit, verdict.target);

export const describeValue = (finding: Finding, unit: Unit) =>
  `${newestText(finding, unit)}, ${standingOf(finding.series)}.`;

const GRADES = { steady: 'stable', fair: 'fair', unsteady: 'unstable' };

/** "89, fair". A score earns no word while it is young, or praise while out of range. */
export function describeStability({ stability, range, headline }: Verdict) {
  if (!stability || !headline) return undefined;
  const { score, grade, provisional, count } = stability;
  const shown = Math.round(score);
  if (provisional)
    return `${shown}, on only ${countOf(count, headline.newest.source)}`;
  return range === 'in' || grade === 'unsteady'
    ? `${shown}, ${GRADES[grade]}`
    : `${shown}`;
}

export const sentences = (...parts: (string | false | undefined)[]) =>
  parts.filter(Boolean).join(' ');

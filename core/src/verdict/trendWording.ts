import { formatBound, formatValue, withUnit } from '../parameters/format';
import type { Unit } from '../parameters/units';
import { type Clock, DAY, daysBetween, localDate } from '../time/zoned';
import { type Finding, isSuddenAlert } from './alerts';
import type { SeriesVerdict, Verdict } from './verdict';
import {
  capitalised,
  counted,
  describeDay,
  describeSpan,
  describeTimeOut,
  describeValue,
  formatChange,
  formatEstimate,
  sentences,
} from './wording';

/** With this many tests and no answer, it is their scatter that hides one. */
const ENOUGH_TESTS = 4;

/** The trend, where it is going somewhere. */
export const movingTrend = ({ trend }: SeriesVerdict) =>
  trend?.direction === 'rising' || trend?.direction === 'falling'
    ? trend
    : undefined;

/** "falling 0.1 dKH a week". */
export function rateOf({ verdict, series }: Finding, unit: Unit) {
  const trend = movingTrend(series);
  return (
    trend &&
    `${trend.direction} ${withUnit(formatEstimate(trend.perWeek, verdict.target, unit), unit)} a week`
  );
}

/** "below 7.5 in about 3 weeks", counted from now. */
export function forecastOf(series: SeriesVerdict, unit: Unit, now: number) {
  const { trend, newest } = series;
  if (!trend?.forecast) return undefined;
  const { side, limit, days, atLimit } = trend.forecast;
  const beyond = `${side === 'low' ? 'below' : 'above'} ${formatBound(limit, unit)}`;
  if (atLimit && now - Date.parse(newest.takenAt) < 2 * DAY)
    return { text: `at the ${side === 'low' ? 'minimum' : 'maximum'}` };
  if (days < 0) return { text: `probably ${beyond} by now`, isPast: true };
  return {
    text: `${beyond} ${days < 1 ? 'within a day' : `in about ${describeSpan(Math.ceil(days))}`}`,
  };
}

function describeSince(time: number, { now, timeZone }: Clock) {
  const days = daysBetween(localDate(time, timeZone), localDate(now, timeZone));
  if (days < 2) return days < 1 ? 'earlier today' : 'yesterday';
  return describeDay(time, timeZone, days < 7 ? 'EEEE' : undefined);
}

/** "Down 1.5 dKH", while one test stands alone. */
function jumpOf({ verdict, series: { sudden } }: Finding, unit: Unit) {
  if (sudden?.state !== 'unconfirmed') return undefined;
  const change = sudden.odd.value - sudden.before.value;
  return `${change < 0 ? 'Down' : 'Up'} ${withUnit(formatChange(change, verdict.target, unit), unit)}`;
}

export function describeSudden(finding: Finding, unit: Unit, clock: Clock) {
  const { sudden, isDaily, history } = finding.series;
  if (!sudden) return undefined;
  const { state, odd, before, expected } = sudden;
  if (state === 'reverted')
    return `Back to normal after ${formatValue(odd.value, unit)}.`;
  if (state === 'confirmed') {
    const level = (odd.value + history.at(-1)!.value) / 2;
    return `Now around ${formatValue(level, unit)}, ${level < expected ? 'down' : 'up'} from ${formatValue(before.value, unit)}.`;
  }
  return sentences(
    `${jumpOf(finding, unit)} since ${describeSince(before.time, clock)}${isDaily ? ', by the daily mean' : ''}.`,
    isSuddenAlert(finding) && (isDaily ? 'Check it with a test.' : 'Retest.'),
  );
}

/** What it takes to tell a trend: "2 more weekly tests". */
export const stillNeeded = (needed: number, { isDaily }: SeriesVerdict) =>
  isDaily
    ? `${counted(needed, 'more day')} of readings`
    : counted(needed, 'more weekly test');

function describeDirection(finding: Finding, unit: Unit, clock: Clock) {
  const { series } = finding;
  const { trend, history } = series;
  if (!trend) return undefined;
  if (trend.direction === 'unknown') {
    const reason =
      history.length < ENOUGH_TESTS
        ? 'Too early to tell a trend'
        : 'No clear trend';
    return `${reason}: it takes about ${stillNeeded(trend.needed, series)}.`;
  }
  const since = `since ${describeDay(trend.line[0].time, clock.timeZone)}`;
  const rate = rateOf(finding, unit);
  if (!rate) return `Level ${since}.`;
  if (trend.outlook === 'recovering') return `Recovering: ${rate} ${since}.`;
  const forecast = forecastOf(series, unit, clock.now);
  const moving = `${capitalised(rate)} ${since}`;
  if (!forecast) return `${moving}.`;
  return forecast.isPast
    ? `${moving}. ${capitalised(forecast.text)}. Test.`
    : `${moving}; ${forecast.text}.`;
}

/** Where one series is going. With `onlyNews`, nothing unless it is going somewhere. */
export function describeCourse(
  finding: Finding,
  unit: Unit,
  clock: Clock,
  { onlyNews = false } = {},
) {
  const { sudden } = finding.series;
  const hasDirection = movingTrend(finding.series)
    ? sudden?.state !== 'unconfirmed'
    : !sudden && !onlyNews;
  return sentences(
    describeSudden(finding, unit, clock),
    hasDirection && describeDirection(finding, unit, clock),
  );
}

/** All that follows the value and its range. */
export function describeTrend(verdict: Verdict, unit: Unit, clock: Clock) {
  const { stale, headline, parameter } = verdict;
  if (!headline) return "Lab results don't count toward a trend.";
  if (stale) return `Over ${parameter.staleDays} days old, so test again.`;
  if (headline.stale) return 'No recent tests to tell a trend.';
  return sentences(
    describeTimeOut(verdict),
    describeCourse({ verdict, series: headline }, unit, clock),
  );
}

export const describeVerdict = (verdict: Verdict, unit: Unit, clock: Clock) =>
  `${describeValue({ verdict, series: verdict }, unit)} ${describeTrend(verdict, unit, clock)}`;

/** A few words, for a tile or a row. */
export function trendLabel(verdict: Verdict, unit: Unit) {
  const { headline: series, trend, sudden } = verdict;
  if (!series) return 'Lab result';
  if (!trend) return 'Test again';
  const finding = { verdict, series };
  const jump = jumpOf(finding, unit);
  if (jump) return `${jump} suddenly`;
  const rate = rateOf(finding, unit);
  if (rate) return capitalised(rate);
  if (sudden)
    return sudden.state === 'reverted' ? 'Back to normal' : 'At a new level';
  if (trend.direction !== 'unknown') return 'Level';
  return series.history.length < ENOUGH_TESTS
    ? 'Too early for a trend'
    : 'No clear trend';
}

/** The 7-day figure: "−0.3 dKH, within scatter". */
export function describeDrift({ drift, target }: Verdict, unit: Unit) {
  if (!drift) return undefined;
  const { changePerWeek, direction, withinScatter } = drift;
  const size = formatChange(changePerWeek, target, unit);
  const sign = Number(size) === 0 ? '' : changePerWeek < 0 ? '−' : '+';
  const change = withUnit(`${sign}${size}`, unit);
  if (direction === 'steady') return change;
  return `${change}, ${withinScatter ? 'within scatter' : 'flagged'}`;
}

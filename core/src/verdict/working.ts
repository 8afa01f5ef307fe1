import {
  formatBound,
  formatRange,
  formatValue,
  withUnit,
} from '../parameters/format';
import type { Unit } from '../parameters/units';
import type { Clock } from '../time/zoned';
import { DRIFT_SHARE, LEAST_SPAN_DAYS } from './drift';
import { STABILITY_DAYS } from './stability';
import { ALERT_DAYS } from './trend/outlook';
import { TREND_DAYS } from './trend/trend';
import { describeTrend, forecastOf, stillNeeded } from './trendWording';
import type { Verdict } from './verdict';
import {
  counted,
  countOf,
  describeDay,
  formatChange,
  formatEstimate,
  newestText,
} from './wording';

/** A verdict, with the ways to write its figures. */
function workingOf(verdict: Verdict, unit: Unit, clock: Clock) {
  const { target } = verdict;
  return {
    verdict,
    unit,
    clock,
    day: (time: number) => describeDay(time, clock.timeZone),
    value: (value: number) => withUnit(formatValue(value, unit), unit),
    change: (size: number) => withUnit(formatChange(size, target, unit), unit),
    estimate: (size: number) =>
      withUnit(formatEstimate(size, target, unit), unit),
  };
}

type Part = (
  working: ReturnType<typeof workingOf>,
) => (string | false | undefined)[];

const range: Part = ({ verdict, unit, day, change }) => {
  const { newest, target, parameter, marginal } = verdict;
  const standing = {
    in: `inside your target of ${formatRange(target, unit)}`,
    low: `below your minimum of ${formatBound(target.min, unit)}`,
    high: `above your maximum of ${formatBound(target.max, unit)}`,
  }[verdict.range];
  return [
    `The newest reading, from ${day(Date.parse(newest.takenAt))}, is ${newestText({ verdict, series: verdict }, unit)}: ${standing}. It counts as current for ${parameter.staleDays} days.`,
    marginal &&
      `It is out by less than ${change(parameter.noiseFloor)}, which two tests of the same water can differ by. So it is “just ${verdict.range}”.`,
  ];
};

const sudden: Part = ({ verdict, day, value }) => {
  if (!verdict.sudden) return [];
  const { state, odd, expected } = verdict.sudden;
  return [
    `The earlier readings pointed to about ${value(expected)} on ${day(odd.time)}, and it read ${value(odd.value)}. That is too far off to be ordinary scatter.`,
    {
      unconfirmed:
        'Either the water changed or the test went wrong. The next one will tell which, and until then it is left out of the trend.',
      reverted: 'The next one was back where expected, so it is set aside.',
      confirmed:
        'The next one agreed, so the level has really moved. A single step is not a trend.',
    }[state],
  ];
};

const trend: Part = ({ verdict, unit, clock, day, value, estimate }) => {
  const { trend, headline } = verdict;
  if (!trend || !headline) return [describeTrend(verdict, unit, clock)];
  const noun = headline.isDaily ? 'daily mean' : 'test';
  const scatter = `No ${noun} is exact: one usually lands within about ${estimate(trend.scatter)} of the true level, judging by typical ${headline.isDaily ? 'probes' : 'kits'} and by your ${counted(headline.history.length, noun)} in the last ${TREND_DAYS} days.`;
  if (trend.direction === 'unknown') {
    return [
      scatter,
      `So far they ${trend.leaning ? `hint that it is ${trend.leaning}, but scatter alone could do that` : 'could mean a level tank or a slow move'}. It takes about ${stillNeeded(trend.needed, headline)} to tell.`,
    ];
  }
  const [first, last] = trend.line;
  const run = `Your ${counted(trend.count, noun)} since ${day(first.time)}`;
  if (trend.direction === 'level') {
    return [
      scatter,
      `${run} stay around ${value(last.value)}, with no lasting move either way. So it is level.`,
    ];
  }
  const forecast = forecastOf(headline, unit, clock.now);
  return [
    scatter,
    `${run} follow a line from ${value(first.value)} to ${value(last.value)}. A steady move explains that better than scatter or a single step does, so it is ${trend.direction}, by about ${estimate(trend.perWeek)} a week.`,
    forecast &&
      `If nothing changes, that line puts it ${forecast.text}. A trend is an alert when it leaves your range within ${ALERT_DAYS} days.`,
    trend.outlook === 'recovering' && 'It is heading back toward your range.',
    trend.outlook === 'worsening' && 'It is moving further from your range.',
  ];
};

const drift: Part = ({ verdict: { drift, headline }, day, change }) => {
  if (!drift || !headline) {
    return [
      `It needs recent tests at least ${LEAST_SPAN_DAYS.manual} days apart, or ${LEAST_SPAN_DAYS.controller} days of a controller's readings.`,
    ];
  }
  const [first, last] = drift.line;
  const flagged = drift.direction !== 'steady';
  return [
    `A straight line through just the last ${countOf(drift.count, headline.newest.source)}, from ${day(first.time)} to ${day(last.time)}, ${drift.changePerWeek < 0 ? 'falls' : 'rises'} ${change(drift.changePerWeek)} a week. It is flagged past ${DRIFT_SHARE * 100}% of your target's width, which is ${change(drift.threshold)}, so this is ${flagged ? '' : 'not '}flagged.`,
    flagged &&
      (drift.withinScatter
        ? 'Scatter alone can make a change of that size, so it is shown in grey.'
        : 'By itself it raises no alert: the trend does that.'),
  ];
};

const stability: Part = ({ verdict, unit, value, change }) => {
  const { stability, headline, target } = verdict;
  if (!stability || !headline) {
    return [
      `It needs two recent tests within ${STABILITY_DAYS} days of each other.`,
    ];
  }
  const { count, low, high, deviation, score, provisional } = stability;
  return [
    `Over ${STABILITY_DAYS} days, ${countOf(count, headline.newest.source)} ran from ${formatValue(low, unit)} to ${value(high)}, typically ${change(deviation)} from their average (the standard deviation).`,
    `Against a target ${change(target.max - target.min)} wide, that takes ${100 - Math.round(score)} off 100 and leaves ${Math.round(score)}. From 90 is stable, and from 80 is fair.`,
    provisional && 'It is a rough figure until you have tested on three days.',
    verdict.range !== 'in' &&
      'However stable it is, the value is out of range, and that comes first.',
  ];
};

const PARTS = {
  Range: range,
  'Sudden change': sudden,
  Trend: trend,
  '7-day drift': drift,
  Stability: stability,
};

/** How a verdict was reached, with the keeper's own numbers. */
export function explainVerdict(verdict: Verdict, unit: Unit, clock: Clock) {
  const working = workingOf(verdict, unit, clock);
  return Object.entries(PARTS)
    .map(([title, part]) => ({
      title,
      paragraphs: part(working).filter((text): text is string => !!text),
    }))
    .filter(({ paragraphs }) => paragraphs.length > 0);
}

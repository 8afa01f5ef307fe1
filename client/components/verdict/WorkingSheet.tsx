import {
  formatBound,
  formatRange,
  formatReading,
  formatValue,
  withUnit,
} from '@reef/core/parameters/format';
import type { Unit } from '@reef/core/parameters/units';
import { DRIFT_SHARE, LEAST_SPAN_DAYS } from '@reef/core/verdict/drift';
import { STABILITY_DAYS } from '@reef/core/verdict/stability';
import type { Verdict } from '@reef/core/verdict/verdict';
import {
  countOf,
  describeStability,
  describeTrend,
  formatChange,
} from '@reef/core/verdict/wording';
import { format } from 'date-fns/format';
import { useSourceNamer, useUnit } from '@/hooks/verdicts';
import { AppText } from '../AppText';
import { Section } from '../Section';
import { Sheet } from '../Sheet';

const day = (time: number | string) => format(time, 'd MMM');

function rangeWorking(
  { newest, range, target, parameter }: Verdict,
  unit: Unit,
) {
  const standing = {
    in: `inside your target of ${formatRange(target, unit)}`,
    low: `below your minimum of ${formatBound(target.min, unit)}`,
    high: `above your maximum of ${formatBound(target.max, unit)}`,
  }[range];
  return [
    `The newest reading, from ${day(newest.takenAt)}, is ${withUnit(formatReading(newest, unit), unit)}: ${standing}. It counts as current for ${parameter.staleDays} days.`,
  ];
}

function driftWorking(verdict: Verdict, unit: Unit) {
  const { drift, headline, target, parameter } = verdict;
  const size = (change: number) =>
    withUnit(formatChange(change, target, unit), unit);
  if (!drift || !headline) {
    return [
      describeTrend(verdict, unit),
      `Drift needs recent tests at least ${LEAST_SPAN_DAYS.manual} days apart, or ${LEAST_SPAN_DAYS.controller} days of a controller's readings.`,
    ];
  }
  const [first, last] = drift.line;
  const flagged = drift.direction !== 'steady';
  return [
    `The best straight line through ${countOf(drift.count, headline.newest.source)}, from ${day(first.time)} to ${day(last.time)}, ${drift.changePerWeek < 0 ? 'falls' : 'rises'} ${size(drift.changePerWeek)} a week.`,
    `Drift is a weekly change of more than ${DRIFT_SHARE * 100}% of your target's width, which is ${size(drift.threshold)}. So this is ${drift.direction}.`,
    drift.harmless &&
      'A fall in something that only has a ceiling is good news.',
    flagged &&
      drift.doubtful &&
      !drift.harmless &&
      (drift.count === 2
        ? 'It rests on two tests, and either could be off. Retest to be sure.'
        : `Hobby kits can differ by ${size(parameter.noiseFloor)} between tests, so this may be noise. Retest to be sure.`),
  ];
}

function stabilityWorking(
  { stability, headline, target, range }: Verdict,
  unit: Unit,
) {
  if (!stability || !headline)
    return [
      `Stability needs two recent tests within ${STABILITY_DAYS} days of each other.`,
    ];
  const { count, low, high, deviation, provisional } = stability;
  const spread = formatChange(deviation, target, unit);
  const width = formatChange(target.max - target.min, target, unit);
  return [
    `Over ${STABILITY_DAYS} days, ${countOf(count, headline.newest.source)} ran from ${formatValue(low, unit)} to ${withUnit(formatValue(high, unit), unit)}, with a standard deviation of ${spread}.`,
    `The score is 100 less that deviation as a share of your target's width (${spread} of ${width}): ${describeStability(stability)}. From 90 is steady, and from 80 is fair.`,
    provisional && 'It is provisional until you have tested on three days.',
    range !== 'in' &&
      'However stable it is, the value is out of range, and that comes first.',
  ];
}

interface WorkingSheetProps {
  verdict: Verdict;
  visible: boolean;
  onClose: () => void;
}

/** Shows how the verdict was reached, with the keeper's own numbers. */
export function WorkingSheet({ verdict, ...sheet }: WorkingSheetProps) {
  const unit = useUnit(verdict.parameter);
  const nameOf = useSourceNamer();
  const { headline, series } = verdict;
  const parts = {
    Range: rangeWorking,
    Drift: driftWorking,
    Stability: stabilityWorking,
  };
  return (
    <Sheet title="How this is worked out" {...sheet}>
      {Object.entries(parts).map(([title, working]) => (
        <Section key={title} title={title}>
          {working(verdict, unit).map(
            (text) =>
              text && (
                <AppText key={text} className="px-1">
                  {text}
                </AppText>
              ),
          )}
        </Section>
      ))}
      {headline && series.length > 1 && (
        <AppText variant="caption" className="px-1">
          Sources are never mixed. Drift and stability here come from:{' '}
          {nameOf(headline.newest)}.
        </AppText>
      )}
    </Sheet>
  );
}

import { roundTo } from '../numbers/formatNumber';
import { exactValue } from '../parameters/exactValue';
import { canonicalUnitOf } from '../parameters/units';
import type { SeriesVerdict, Verdict } from './verdict';

/** Most urgent first. */
const KINDS = [
  'outOfRange',
  'noNutrients',
  'sudden',
  'justOut',
  'trend',
  'wasOutOfRange',
  'lab',
] as const;

/** One series of one parameter. */
export interface Finding {
  verdict: Verdict;
  series: SeriesVerdict;
}

export interface Alert extends Finding {
  kind: (typeof KINDS)[number];
  /** Phosphate, where the alert is nitrate's and about both. */
  partner?: Finding;
}

export const findingsOf = (alert: Alert): Finding[] =>
  alert.partner ? [alert, alert.partner] : [alert];

/** A fall in something that has only a ceiling is good news. */
export const isSuddenAlert = ({ verdict, series: { sudden } }: Finding) =>
  sudden?.state === 'unconfirmed' &&
  !(verdict.parameter.ceilingOnly && sudden.odd.value < sudden.before.value);

function kindOf(finding: Finding): Alert['kind'] | undefined {
  const { range, marginal, stale, trend, newest } = finding.series;
  const isLab = newest.source === 'icp';
  if (stale || isLab) {
    // These speak only while nothing is newer, and an old lab result not at all.
    const isLatest = finding.series === finding.verdict.series[0];
    if (range === 'in' || !isLatest || (stale && isLab)) return undefined;
    return isLab ? 'lab' : 'wasOutOfRange';
  }
  if (range !== 'in' && !marginal) return 'outOfRange';
  if (isSuddenAlert(finding)) return 'sudden';
  if (range !== 'in') return 'justOut';
  return trend?.outlook === 'leaving' ? 'trend' : undefined;
}

/** Lower is more urgent: further out of range, or sooner to leave it. */
function leeway({ kind, verdict: { target }, series }: Alert) {
  if (kind === 'trend') return series.trend!.forecast!.days;
  const value = exactValue(series.newest);
  return (
    Math.min(value - target.min, target.max - value) / (target.max - target.min)
  );
}

// A trace element far off its band matters less than alkalinity a little off.
const isTrace = ({ verdict }: Alert) =>
  Number(verdict.parameter.group === 'lab');

function atZero(verdicts: readonly Verdict[], key: string) {
  const verdict = verdicts.find(({ parameter }) => parameter.key === key);
  const series = verdict?.series[0];
  if (!verdict || !series || series.stale) return undefined;
  const { decimals } = canonicalUnitOf(verdict.parameter);
  return roundTo(exactValue(series.newest), decimals) === 0
    ? { verdict, series }
    : undefined;
}

/** A keeper whose targets allow zero of both has chosen it. */
function noNutrients(verdicts: readonly Verdict[]): Alert | undefined {
  const nitrate = atZero(verdicts, 'nitrate');
  const phosphate = atZero(verdicts, 'phosphate');
  return nitrate &&
    phosphate &&
    [nitrate, phosphate].some(({ series }) => series.range === 'low')
    ? { kind: 'noNutrients', ...nitrate, partner: phosphate }
    : undefined;
}

/**
 * Judges every series, so that a probe never hides a test. Most urgent first.
 * `attentionOf` leaves out those that the keeper has quieted.
 */
export function alertsOf(verdicts: readonly Verdict[]): Alert[] {
  const joint = noNutrients(verdicts);
  const covered = joint ? findingsOf(joint).map(({ series }) => series) : [];
  return verdicts
    .flatMap((verdict) =>
      verdict.series.flatMap((series): Alert[] => {
        const kind = kindOf({ verdict, series });
        return kind && !covered.includes(series)
          ? [{ kind, verdict, series }]
          : [];
      }),
    )
    .concat(joint ?? [])
    .sort(
      (a, b) =>
        KINDS.indexOf(a.kind) - KINDS.indexOf(b.kind) ||
        isTrace(a) - isTrace(b) ||
        leeway(a) - leeway(b),
    );
}

/** Red; the rest are amber. */
export const isUrgent = ({ kind }: Alert) =>
  kind === 'outOfRange' || kind === 'noNutrients';

import type { SeriesVerdict, Verdict } from './verdict';

const KINDS = [
  'outOfRange',
  'drift',
  'wasOutOfRange',
  'possibleDrift',
] as const;

export interface Alert {
  kind: (typeof KINDS)[number];
  verdict: Verdict;
  series: SeriesVerdict;
}

function kindOf(
  series: SeriesVerdict,
  isLatest: boolean,
): Alert['kind'] | undefined {
  const { range, stale, drift, newest } = series;
  // A stale series or a lab result speaks only while nothing is newer.
  if ((stale || newest.source === 'icp') && !isLatest) return undefined;
  if (range !== 'in') return stale ? 'wasOutOfRange' : 'outOfRange';
  if (!drift || drift.direction === 'steady' || drift.harmless)
    return undefined;
  return drift.doubtful ? 'possibleDrift' : 'drift';
}

/** Lower is more urgent: further out of range, or sooner to leave it. */
function leeway({ verdict: { target }, series }: Alert) {
  if (series.range === 'in')
    return series.drift?.daysToLimit ?? Number.MAX_SAFE_INTEGER;
  const { value } = series.samples.at(-1)!;
  return (
    Math.min(value - target.min, target.max - value) / (target.max - target.min)
  );
}

// A trace element far off its band matters less than alkalinity a little off.
const isTrace = ({ verdict }: Alert) =>
  Number(verdict.parameter.group === 'lab');

/** Judges every series, so that a probe never hides a test. Most urgent first. */
export const alertsOf = (verdicts: readonly Verdict[]): Alert[] =>
  verdicts
    .flatMap((verdict) =>
      verdict.series.flatMap((series, index) => {
        const kind = kindOf(series, index === 0);
        return kind ? [{ kind, verdict, series }] : [];
      }),
    )
    .sort(
      (a, b) =>
        KINDS.indexOf(a.kind) - KINDS.indexOf(b.kind) ||
        isTrace(a) - isTrace(b) ||
        leeway(a) - leeway(b),
    );

/** What the keeper tests by hand and has not tested lately. */
export const overdueOf = (verdicts: readonly Verdict[]) =>
  verdicts.filter(
    ({ stale, series }) =>
      stale && series.some(({ newest }) => newest.source === 'manual'),
  );

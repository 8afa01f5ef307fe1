import type { Parameter } from '../../parameters/catalogue';
import type { Target } from '../../parameters/targets';
import { DAY, HOUR } from '../../time/zoned';
import { type Sample, WEEK } from '../../verdict/sample';
import type { SeriesVerdict } from '../../verdict/series';
import { noiseFloorOf } from '../../verdict/trend/noise';
import { riseFrom } from '../guidedDose';
import { type Intake, mlWithin } from './intake';

/** Levels are in the parameter's canonical unit. */
export interface AdviceQuestion {
  /** The verdict's headline series. */
  series: SeriesVerdict;
  parameter: Parameter;
  target: Target;
  volumeLiters: number;
  effectPerMlPer100L: number;
  /** The present daily dose of the product; 0 with no plan. */
  mlPerDay: number;
  /** When the daily dose of anything that moves the parameter last changed. */
  changedAt?: number;
  /** When the latest one-off correction went in. */
  correctedAt?: number;
  /** What the plans of other products now add in a day. */
  otherRisePerDay?: number;
  /** All that went in, up to now. */
  intake: readonly Intake[];
  now: number;
}

/** Why there is no advice yet, with what would help. */
export type NoAdvice =
  /** `sudden`: the last test is a surprise, which a retest would settle. */
  | { outcome: 'wait'; reason: 'stale' | 'sudden' }
  | { outcome: 'wait'; reason: 'fewTests'; needed: number }
  | { outcome: 'wait'; reason: 'changed'; retestAt: number }
  /** Far less is on record than the plan says: log it, or mark the pump. */
  | { outcome: 'wait'; reason: 'unrecorded'; recordedShare: number };

interface Evidence {
  /** The tests for which it is known what went in. */
  samples: Sample[];
  /** What dosing alone added in a span. */
  riseWithin: (from: number, to: number) => number;
  risePerMl: number;
  /** What the present doses add in a day. */
  risePerDay: number;
}

const LEAST = { tests: 3, span: 6 * DAY };
const CHANGE_SHOWS_AFTER = 4 * DAY;
const RECORDED = { span: 3 * WEEK, leastShare: 0.85 };

/** What advice can rest on, or why it has to wait. */
export function gatherEvidence(question: AdviceQuestion): Evidence | NoAdvice {
  const { series, parameter, target, mlPerDay, intake, now } = question;
  const {
    changedAt = -Infinity,
    correctedAt = -Infinity,
    otherRisePerDay = 0,
  } = question;
  if (!series.trend) return { outcome: 'wait', reason: 'stale' };
  if (series.sudden?.state === 'unconfirmed')
    return { outcome: 'wait', reason: 'sudden' };

  const riseOf = (ml: number, effect = question.effectPerMlPer100L) =>
    riseFrom(ml, effect, question.volumeLiters);
  const riseWithin = (from: number, to: number) =>
    intake.reduce(
      (sum, each) =>
        sum + riseOf(mlWithin(each, from, to), each.effectPerMlPer100L),
      0,
    );
  const planned = riseOf(mlPerDay) + otherRisePerDay;
  if (planned > 0 && intake.length === 0)
    return { outcome: 'wait', reason: 'unrecorded', recordedShare: 0 };

  // Before a plan's first record, nobody knows what went in.
  const knownFrom =
    planned > 0
      ? intake.reduce((first, { from }) => Math.min(first, from), Infinity)
      : -Infinity;
  const samples = series.history.filter(({ time }) => time > knownFrom - HOUR);
  const [first, last] = [samples[0], samples.at(-1)];
  if (
    !first ||
    !last ||
    samples.length < LEAST.tests ||
    last.time - first.time < LEAST.span
  ) {
    const needed = Math.max(1, LEAST.tests - samples.length);
    return { outcome: 'wait', reason: 'fewTests', needed };
  }

  if (last.time - changedAt < CHANGE_SHOWS_AFTER) {
    const retestAt = Math.max(now, changedAt + WEEK);
    return { outcome: 'wait', reason: 'changed', retestAt };
  }
  const usual = planned * ((now - last.time) / DAY + 1);
  const isCorrected =
    correctedAt >= Date.parse(series.newest.takenAt) ||
    riseWithin(last.time, now + 1) >
      usual + noiseFloorOf(parameter, target) / 2;
  // On top of a correction, a dose that also makes for the middle would overshoot.
  if (isCorrected)
    return { outcome: 'wait', reason: 'changed', retestAt: now + DAY };

  const from = Math.max(first.time, changedAt, last.time - RECORDED.span);
  const due = (planned * (last.time - from)) / DAY;
  const recordedShare =
    due > 0 ? Math.min(1, riseWithin(from, last.time) / due) : 1;
  if (recordedShare < RECORDED.leastShare)
    return { outcome: 'wait', reason: 'unrecorded', recordedShare };
  return {
    samples,
    riseWithin,
    risePerMl: riseOf(1),
    risePerDay: planned * recordedShare,
  };
}

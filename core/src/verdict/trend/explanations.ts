import type { Estimate } from './estimate';

/** One account of the latest tests: flat, or on a ramp, since some test. */
export interface Explanation {
  weight: number;
  isRamp: boolean;
  /** The index of the test at which it began. */
  start: number;
  /** Its rate is per week. */
  estimate: Estimate;
}

/** How often each thing happens to a tank, per week. */
const HAZARDS = { rampStarts: 0.04, rampStops: 0.125, levelSteps: 0.012 };
const ALREADY_ON_A_RAMP = 0.1;
/** A long gap is no reason to doubt a line that the tests lie on. */
const LONGEST_DOUBT_WEEKS = 2;
/** A new kit or a correction can come between two tests of one evening. */
const SHORTEST_STEP_WEEKS = 0.3;

/** Rates per week and sizes, in typical scatters. */
const SLOW_RAMPS = [
  { share: 0.25, rate: 0.5, spread: 0.22 },
  { share: 0.25, rate: -0.5, spread: 0.22 },
];
const FAST_RAMPS = [
  { share: 0.19, rate: 1.45, spread: 0.65 },
  { share: 0.19, rate: -1.45, spread: 0.65 },
  { share: 0.108, rate: 0, spread: 5 },
  { share: 0.012, rate: 0, spread: 25 },
];
const STEPS = [
  { share: 0.85, size: 3 },
  { share: 0.15, size: 15 },
];

export const weightOf = (weighted: readonly { weight: number }[]) =>
  weighted.reduce((sum, { weight }) => sum + weight, 0);

export const weightedMean = <T extends { weight: number }>(
  weighted: readonly T[],
  figureOf: (each: T) => number,
) =>
  weighted.reduce((sum, each) => sum + each.weight * figureOf(each), 0) /
  weightOf(weighted);

export const flatAt = (level: number, levelVariance: number): Estimate => ({
  level,
  rate: 0,
  levelVariance,
  rateVariance: 0,
  covariance: 0,
});

function pooled(explanations: readonly Explanation[]) {
  const level = weightedMean(explanations, ({ estimate }) => estimate.level);
  return flatAt(
    level,
    weightedMean(
      explanations,
      ({ estimate }) => estimate.levelVariance + (estimate.level - level) ** 2,
    ),
  );
}

const chanceWithin = (weeks: number, hazard: number) =>
  1 - Math.exp(-hazard * weeks);

/** All that may have happened in the `weeks` before the test at `index`. */
export function whatMayFollow(
  known: readonly Explanation[],
  index: number,
  weeks: number,
  typicalScatter: number,
) {
  const doubted = Math.min(weeks, LONGEST_DOUBT_WEEKS);
  const starts =
    index === 1 ? ALREADY_ON_A_RAMP : chanceWithin(weeks, HAZARDS.rampStarts);
  const stops = chanceWithin(doubted, HAZARDS.rampStops);
  const steps = chanceWithin(doubted + SHORTEST_STEP_WEEKS, HAZARDS.levelSteps);
  const total = weightOf(known);
  const { level, levelVariance } = pooled(known);

  const newRamp = ({ share, rate, spread }: (typeof SLOW_RAMPS)[number]) => ({
    weight: total * starts * share,
    isRamp: true,
    start: index - 1,
    estimate: {
      level,
      rate: rate * typicalScatter,
      levelVariance,
      rateVariance: (spread * typicalScatter) ** 2,
      covariance: 0,
    },
  });
  const newStep = ({ share, size }: (typeof STEPS)[number]) => ({
    weight: total * steps * share,
    isRamp: false,
    start: index,
    estimate: flatAt(level, levelVariance + (size * typicalScatter) ** 2),
  });

  const gradual: Explanation[] = known.map(
    ({ weight, isRamp, start, estimate }) => ({
      weight: weight * (1 - starts) * (1 - steps) * (isRamp ? 1 - stops : 1),
      isRamp,
      start,
      estimate,
    }),
  );
  gradual.push(...SLOW_RAMPS.map(newRamp));
  const ramps = known.filter(({ isRamp }) => isRamp);
  if (weightOf(ramps) > 0) {
    gradual.push({
      weight: weightOf(ramps) * stops,
      isRamp: false,
      start: index - 1,
      estimate: pooled(ramps),
    });
  }
  return {
    gradual,
    abrupt: [...FAST_RAMPS.map(newRamp), ...STEPS.map(newStep)],
  };
}

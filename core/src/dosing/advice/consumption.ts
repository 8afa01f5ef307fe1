import { DAY } from '../../time/zoned';
import type { Sample } from '../../verdict/sample';
import { advance, type Estimate, observe } from '../../verdict/trend/estimate';
import { weightedMean } from '../../verdict/trend/explanations';
import type { Noise } from '../../verdict/trend/noise';

/** The share by which a tank's use strays in a week. */
const USE_WANDER = 0.024;
/** Water changes and top-ups, in squared scatters a day. */
const LEVEL_WANDER = 0.01;
/** A test this many standard errors from its prediction is set aside. */
export const ODD_SURPRISE = 4.5;

/** The time from one test to the next, and what the label says was added. */
interface Interval {
  days: number;
  rise: number;
  value: number;
}

/** What the tests alone can't settle at first, each choice with its chance. */
interface Assumption {
  scatter: number;
  /** The true strength over the label's: volumes and pumps are a little off. */
  strength: number;
  /** The share by which the use grows in a week, as corals do. */
  growth: number;
  weight: number;
}

const STRENGTHS = [
  [0.8, 0.27],
  [1, 0.46],
  [1.25, 0.27],
] as const;
const GROWTHS = [
  [0, 0.33],
  [0.007, 0.4],
  [0.014, 0.27],
] as const;

const assumptionsOf = ({ scatters }: Noise): Assumption[] =>
  scatters.flatMap(({ scatter, weight }) =>
    STRENGTHS.flatMap(([strength, strengthChance]) =>
      GROWTHS.map(([growth, growthChance]) => ({
        scatter,
        strength,
        growth,
        weight: weight * strengthChance * growthChance,
      })),
    ),
  );

function follow(
  firstValue: number,
  intervals: Interval[],
  { scatter, strength, growth }: Assumption,
  roughUse: number,
  levelWander: number,
) {
  const wander = {
    level: (LEVEL_WANDER + levelWander / 7) * scatter ** 2,
    rate: (USE_WANDER * strength * roughUse) ** 2 / 7,
  };
  let estimate: Estimate = {
    level: firstValue,
    rate: (-strength * intervals[0]!.rise) / Math.max(1, intervals[0]!.days),
    levelVariance: scatter ** 2,
    rateVariance: roughUse ** 2,
    covariance: 0,
  };
  let [oddMiss, surprise, logLikelihood] = [0, 0, 0];
  for (const { days, rise, value } of intervals) {
    const growing = (estimate.rate * growth * days) / 7;
    estimate = advance(estimate, days, wander);
    estimate.level += strength * rise + (growing * days) / 2;
    estimate.rate += growing;

    const miss = value - estimate.level;
    const spread = estimate.levelVariance + scatter ** 2;
    surprise = Math.abs(miss) / Math.sqrt(spread);
    logLikelihood -=
      (Math.min(surprise, ODD_SURPRISE) ** 2 + Math.log(spread)) / 2;
    // One odd test is a slip. A second on the same side is a new level.
    if (surprise > ODD_SURPRISE && miss * oddMiss <= 0) {
      oddMiss = miss;
      continue;
    }
    if (surprise > ODD_SURPRISE) {
      estimate.level += oddMiss;
      estimate.levelVariance += oddMiss ** 2;
      estimate.rateVariance += (miss / Math.max(7, days)) ** 2;
      surprise = 0;
    }
    oddMiss = 0;
    estimate = observe(estimate, value, scatter ** 2);
  }
  return { estimate, logLikelihood, surprise };
}

/**
 * What the tank uses is what went in less the change in level. A Kalman filter
 * follows both under each assumption, and the tests weigh the assumptions.
 * `riseWithin` is what dosing alone added, by the label.
 */
export function consumptionOf(
  samples: readonly Sample[],
  riseWithin: (from: number, to: number) => number,
  noise: Noise,
) {
  const intervals = samples.slice(1).map(({ time, value }, at) => ({
    days: (time - samples[at]!.time) / DAY,
    rise: riseWithin(samples[at]!.time, time),
    value,
  }));
  const [first, last] = [samples[0]!, samples.at(-1)!];
  const used = riseWithin(first.time, last.time) - (last.value - first.value);
  const roughUse = Math.max(
    Math.abs(used) / ((last.time - first.time) / DAY),
    noise.typical,
  );
  const runs = assumptionsOf(noise).map((assumption) => ({
    assumption,
    weight: assumption.weight,
    ...follow(first.value, intervals, assumption, roughUse, noise.wander),
  }));
  const best = Math.max(...runs.map(({ logLikelihood }) => logLikelihood));
  for (const run of runs) run.weight *= Math.exp(run.logLikelihood - best);
  const strength = weightedMean(runs, ({ assumption }) => assumption.strength);
  return {
    /** The true level at the last test, as far as the tests tell. */
    level: weightedMean(runs, ({ estimate }) => estimate.level),
    /** By the label's strength, so that it compares with a dose. */
    perDay: -weightedMean(runs, ({ estimate }) => estimate.rate) / strength,
    /** The standard error of `perDay`. */
    error: Math.sqrt(
      weightedMean(runs, ({ estimate }) => estimate.rateVariance),
    ),
    strength,
    growth: weightedMean(runs, ({ assumption }) => assumption.growth),
    /** How many standard errors the last test lay from its prediction. */
    surprise: weightedMean(runs, ({ surprise }) => surprise),
  };
}

export type Consumption = ReturnType<typeof consumptionOf>;

import { type Sample, WEEK } from '../sample';
import { advance, observe } from './estimate';
import {
  type Explanation,
  flatAt,
  weightedMean,
  weightOf,
  whatMayFollow,
} from './explanations';
import type { Noise } from './noise';

/** What is believed just after one test, with no sight of later ones. */
export interface Belief {
  /** The weights add up to 1. */
  explanations: Explanation[];
  /** This keeper's own, as far as the tests so far tell. */
  scatter: number;
  /** What the earlier tests predicted for this one. */
  expected: number;
  /** The chance that it takes no jump and no slip to explain this test. */
  ordinary: number;
}

/** The explanations that assume one scatter. */
interface Branch {
  scatter: number;
  weight: number;
  explanations: Explanation[];
}

const BOTCHED = { chance: 0.025, typicalScatters: 4 };
/** How far a ramp's rate strays in a week, in squared typical scatters. */
const RAMP_BEND = 0.002;
const EXPLANATIONS_KEPT = 20;
const NEGLIGIBLE = 1e-6;

/** How likely a sound test and a botched one are to miss by this much. */
function likelihoods(
  miss: number,
  levelVariance: number,
  scatter: number,
  typical: number,
) {
  const normal = levelVariance + scatter ** 2;
  const cauchy = levelVariance + (BOTCHED.typicalScatters * typical) ** 2;
  return {
    sound:
      ((1 - BOTCHED.chance) * Math.exp(-(miss ** 2) / normal / 2)) /
      Math.sqrt(2 * Math.PI * normal),
    botched:
      (BOTCHED.chance * Math.sqrt(cauchy)) / Math.PI / (cauchy + miss ** 2),
  };
}

function takeTest(
  { scatter, explanations }: Branch,
  test: { index: number; weeks: number; value: number },
  { typical, wander }: Noise,
) {
  const { index, weeks, value } = test;
  const { gradual, abrupt } = whatMayFollow(
    explanations,
    index,
    weeks,
    typical,
  );
  const flatWander = { level: wander * scatter ** 2, rate: 0 };
  const rampWander = { ...flatWander, rate: RAMP_BEND * typical ** 2 };
  let ordinary = 0;
  const weighed = [...gradual, ...abrupt].map(
    ({ weight, isRamp, start, estimate }, at) => {
      const now = advance(estimate, weeks, isRamp ? rampWander : flatWander);
      const { sound, botched } = likelihoods(
        value - now.level,
        now.levelVariance,
        scatter,
        typical,
      );
      if (at < gradual.length) ordinary += weight * sound;
      return {
        weight: weight * (sound + botched),
        isRamp,
        start,
        estimate: observe(now, value, scatter ** 2, sound / (sound + botched)),
      };
    },
  );
  return {
    scatter,
    ordinary,
    weight: weightOf(weighed),
    explanations: weighed
      .sort((a, b) => b.weight - a.weight)
      .slice(0, EXPLANATIONS_KEPT),
  };
}

function normalise(branches: Branch[]) {
  const total = weightOf(branches);
  for (const branch of branches) {
    branch.weight /= total;
    const factor = branch.weight / weightOf(branch.explanations);
    for (const each of branch.explanations) each.weight *= factor;
  }
  return branches.filter(({ weight }) => weight > NEGLIGIBLE);
}

const beliefOf = (branches: Branch[], expected: number, ordinary: number) => ({
  explanations: ([] as Explanation[]).concat(
    ...branches.map(({ explanations }) => explanations),
  ),
  scatter: weightedMean(branches, ({ scatter }) => scatter),
  expected,
  ordinary,
});

/**
 * A belief for each sample, oldest first. This is a switching Kalman filter:
 * each test reweighs the explanations so far and those that may follow them.
 */
export function beliefsAfter(samples: readonly Sample[], noise: Noise) {
  const first = samples[0]!.value;
  let branches: Branch[] = noise.scatters.map(({ scatter, weight }) => ({
    scatter,
    weight,
    explanations: [
      {
        weight,
        isRamp: false,
        start: 0,
        estimate: flatAt(first, scatter ** 2),
      },
    ],
  }));
  const beliefs: Belief[] = [beliefOf(branches, first, 1)];
  for (let index = 1; index < samples.length; index += 1) {
    const { time, value } = samples[index]!;
    const weeks = (time - samples[index - 1]!.time) / WEEK;
    const expected = weightedMean(
      beliefs[index - 1]!.explanations,
      ({ estimate }) => estimate.level + estimate.rate * weeks,
    );
    const next = branches.map((branch) =>
      takeTest(branch, { index, weeks, value }, noise),
    );
    const ordinary =
      next.reduce((sum, each) => sum + each.ordinary, 0) / weightOf(next);
    branches = normalise(next);
    beliefs.push(beliefOf(branches, expected, ordinary));
  }
  return beliefs;
}

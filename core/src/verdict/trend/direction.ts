import type { Target } from '../../parameters/targets';
import { DAY } from '../../time/zoned';
import { median, type Sample, WEEK } from '../sample';
import type { Belief } from './beliefs';
import { type Explanation, weightedMean, weightOf } from './explanations';

interface Fit {
  /** The ends of the fitted line: where it began, and at the last test. */
  line: [Sample, Sample];
  perWeek: number;
  /** The tests, or a probe's days, along the line. */
  count: number;
}

export type Direction =
  | ({ direction: 'rising' | 'falling' | 'level' } & Fit)
  | {
      direction: 'unknown';
      /** About how many more weekly tests, or days of a probe, will tell. */
      needed: number;
      /** The way that the latest tests point, too weakly to call. */
      leaning?: 'rising' | 'falling';
    };

const RAMP = { leastTests: 3, leastDays: 2, leastWeight: 0.08 };
const LEVEL = { leastTests: 4, leastDays: 13, weight: 0.5 };
/** The odds at which a ramp is named, and at which it is only a leaning. */
const ODDS = { midRange: 1.9, atLimit: 0.71, leaning: 0.5 };
const FREQUENT_TESTS = { within: 5 * DAY, oddsShare: 0.8 };
/** A stop that is younger can't yet be told from the kit's scatter. */
const STOP_SHOWS_AFTER = 18 * DAY;
/** A tank that has never moved is weaker evidence than one that has settled. */
const NEVER_MOVED_DISCOUNT = 0.28;

function medianStart(explanations: Explanation[]) {
  const byStart = [...explanations].sort((a, b) => a.start - b.start);
  let below = weightOf(explanations) / 2;
  return byStart.find(({ weight }) => (below -= weight) <= 0)!.start;
}

/**
 * Missing a drift costs more the nearer it has come to the limit ahead. A wrong
 * call costs less when the next test, which takes it back, comes soon.
 */
function oddsNeeded({ line, perWeek, count }: Fit, { min, max }: Target) {
  const pastMiddle = (2 * line[1].value - min - max) / (max - min);
  const nearness = Math.min(1, Math.max(0, Math.sign(perWeek) * pastMiddle));
  const odds = ODDS.midRange * (ODDS.atLimit / ODDS.midRange) ** nearness;
  const gap = (line[1].time - line[0].time) / (count - 1);
  return gap < FREQUENT_TESTS.within ? odds * FREQUENT_TESTS.oddsShare : odds;
}

/** Where the latest samples that all lie within `width` begin. */
function startOfNarrowRun(samples: readonly Sample[], width: number) {
  let [low, high] = [Infinity, -Infinity];
  for (let at = samples.length - 1; at >= 0; at -= 1) {
    low = Math.min(low, samples[at]!.value);
    high = Math.max(high, samples[at]!.value);
    if (high - low >= width) return at + 1;
  }
  return 0;
}

function fitOf(explanations: Explanation[], samples: readonly Sample[]): Fit {
  const start = medianStart(explanations);
  const perWeek = weightedMean(explanations, ({ estimate }) => estimate.rate);
  const level = weightedMean(explanations, ({ estimate }) => estimate.level);
  const [from, to] = [samples[start]!.time, samples.at(-1)!.time];
  return {
    line: [
      { time: from, value: level - (perWeek * (to - from)) / WEEK },
      { time: to, value: level },
    ],
    perWeek,
    count: samples.length - start,
  };
}

/** `belief` is the one after the last of `samples`. */
export function directionOf(
  samples: readonly Sample[],
  { explanations }: Belief,
  target: Target,
  leastMove: number,
  daysPerSample: number,
): Direction {
  const ageOf = (start: number) => samples.at(-1)!.time - samples[start]!.time;
  const lasted = (start: number, least: typeof RAMP | typeof LEVEL) =>
    samples.length - start >= least.leastTests &&
    ageOf(start) >= least.leastDays * DAY;
  const flats = explanations.filter(({ isRamp }) => !isRamp);
  const undecided =
    weightOf(
      explanations.filter(
        ({ isRamp, start }) => isRamp && !lasted(start, RAMP),
      ),
    ) +
    weightOf(
      flats.filter(({ start }) => start > 0 && ageOf(start) < STOP_SHOWS_AFTER),
    ) +
    (1 - NEVER_MOVED_DISCOUNT) *
      weightOf(flats.filter(({ start }) => start === 0));

  let leaning: 'rising' | 'falling' | undefined;
  for (const direction of ['rising', 'falling'] as const) {
    const ramps = explanations.filter(
      ({ isRamp, start, estimate }) =>
        isRamp &&
        estimate.rate > 0 === (direction === 'rising') &&
        lasted(start, RAMP),
    );
    if (weightOf(ramps) < RAMP.leastWeight) continue;
    const against = 1 - undecided - weightOf(ramps);
    const fit = fitOf(ramps, samples);
    const move = Math.abs(fit.line[1].value - fit.line[0].value);
    if (move < leastMove) continue;
    if (weightOf(ramps) > against * oddsNeeded(fit, target))
      return { direction, ...fit };
    if (weightOf(ramps) > against * ODDS.leaning) leaning = direction;
  }

  // A ramp too slight to name leaves the level as good as flat.
  const settled = explanations.filter(
    ({ start, estimate }) =>
      lasted(start, LEVEL) &&
      (Math.abs(estimate.rate) * ageOf(start)) / WEEK < leastMove,
  );
  const start =
    weightOf(settled) > LEVEL.weight
      ? medianStart(settled)
      : startOfNarrowRun(samples, leastMove);
  if (!leaning && lasted(start, LEVEL)) {
    const run = samples.slice(start);
    const value = median(run.map((sample) => sample.value));
    return {
      direction: 'level',
      line: [
        { time: run[0]!.time, value },
        { time: run.at(-1)!.time, value },
      ],
      perWeek: 0,
      count: run.length,
    };
  }
  const since = medianStart(explanations);
  const needed = Math.max(
    1,
    LEVEL.leastTests - (samples.length - since),
    Math.ceil((LEVEL.leastDays - ageOf(since) / DAY) / daysPerSample),
  );
  return { direction: 'unknown', needed, leaning };
}

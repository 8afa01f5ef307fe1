/** A Kalman filter's belief about a level and the rate at which it moves. */
export interface Estimate {
  level: number;
  rate: number;
  levelVariance: number;
  rateVariance: number;
  covariance: number;
}

/** The variances that the level and the rate gain, unseen, per unit of time. */
export interface Wander {
  level: number;
  rate: number;
}

export const advance = (
  { level, rate, levelVariance, rateVariance, covariance }: Estimate,
  time: number,
  wander: Wander,
): Estimate => ({
  level: level + rate * time,
  rate,
  levelVariance:
    levelVariance +
    time *
      (wander.level +
        2 * covariance +
        time * (rateVariance + (time * wander.rate) / 3)),
  rateVariance: rateVariance + time * wander.rate,
  covariance: covariance + time * (rateVariance + (time * wander.rate) / 2),
});

/** Takes in a test. `trust` is the chance that it was not botched. */
export function observe(
  { level, rate, levelVariance, rateVariance, covariance }: Estimate,
  value: number,
  testVariance: number,
  trust = 1,
): Estimate {
  const miss = value - level;
  const spread = levelVariance + testVariance;
  const pull = (trust * miss) / spread;
  // A test that may be botched can leave us less sure than before.
  const gain = trust / spread - trust * (1 - trust) * (miss / spread) ** 2;
  return {
    level: level + pull * levelVariance,
    rate: rate + pull * covariance,
    levelVariance: levelVariance - gain * levelVariance ** 2,
    rateVariance: rateVariance - gain * covariance ** 2,
    covariance: covariance - gain * levelVariance * covariance,
  };
}

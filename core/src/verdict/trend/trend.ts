import type { Parameter } from '../../parameters/catalogue';
import type { Target } from '../../parameters/targets';
import type { Sample } from '../sample';
import { beliefsAfter } from './beliefs';
import { type Direction, directionOf } from './direction';
import { noiseOf } from './noise';
import { type Outlook, outlookOf } from './outlook';
import { findSudden, type Sudden } from './sudden';

export const TREND_DAYS = 120;

export type Trend = Direction &
  Outlook & {
    /** How far this series' tests usually land from the true level. */
    scatter: number;
    /** What a typical kit gives, from which the above is learnt. */
    typicalScatter: number;
  };

export interface TrendQuestion {
  /** Tests, or a probe's daily means, oldest first. */
  samples: readonly Sample[];
  isProbe: boolean;
  /** The value of the series' newest reading. */
  newest: number;
  parameter: Parameter;
  target: Target;
  now: number;
}

/** Several tests resolve a smaller move than two can. */
const LEAST_TESTED_FLOORS = 0.7;

export function judgeTrend(question: TrendQuestion): {
  trend: Trend;
  sudden?: Sudden;
} {
  const { samples, isProbe, newest, parameter, target, now } = question;
  const noise = noiseOf(samples, parameter, target, isProbe);
  const beliefs = beliefsAfter(samples, noise);
  const sudden = findSudden(samples, beliefs, noise.floor);

  // One odd test neither makes a trend nor ends one.
  const isDoubted = sudden?.state === 'unconfirmed';
  const trusted = isDoubted ? samples.slice(0, -1) : samples;
  const belief = beliefs[trusted.length - 1]!;
  const found = directionOf(
    trusted,
    belief,
    target,
    noise.floor * (isProbe ? 1 : LEAST_TESTED_FLOORS),
    isProbe ? 1 : 7,
  );
  const scatters = { scatter: belief.scatter, typicalScatter: noise.typical };
  if (found.direction === 'unknown' || found.direction === 'level' || isDoubted)
    return { trend: { ...found, ...scatters }, sudden };

  const outlook = outlookOf(found, newest, parameter, target, now);
  // A jump that went on moving was the trend's first step.
  const beganIt =
    sudden?.state === 'confirmed' &&
    sudden.odd.value > sudden.expected === found.perWeek > 0;
  return {
    trend: { ...found, ...scatters, ...outlook },
    sudden: beganIt ? undefined : sudden,
  };
}

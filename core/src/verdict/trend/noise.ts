import type { Parameter } from '../../parameters/catalogue';
import type { Target } from '../../parameters/targets';
import { median, type Sample } from '../sample';

/** What is assumed of a series' scatter before its own tests are weighed. */
export interface Noise {
  /** A typical kit's standard deviation. */
  typical: number;
  /** The smallest change that is worth a word. */
  floor: number;
  /** The scatters that this keeper may have, with the chance of each. */
  scatters: { scatter: number; weight: number }[];
  /** How far the true level strays in a week, in squared scatters. */
  wander: number;
}

const SCATTER_PER_FLOOR = 0.42;
const CUSTOM_FLOOR_SHARE = 0.1;
/** Nutrient kits are read against a colour, and err in proportion. */
const PROPORTIONAL_SCATTER = 0.08;

/** Multiples of the typical scatter, each with its chance. */
const CHOICES = {
  kit: { 0.5: 0.08, 0.75: 0.3, 1.1: 0.44, 1.7: 0.15, 2.8: 0.03 },
  unfamiliar: { 0.15: 0.15, 0.4: 0.25, 1: 0.3, 2.2: 0.2, 5: 0.1 },
};

/** A probe's errors carry over from day to day, so they don't average out. */
const PROBE_WANDER = 2;

export const noiseFloorOf = ({ noiseFloor }: Parameter, { min, max }: Target) =>
  noiseFloor || CUSTOM_FLOOR_SHARE * (max - min);

export function noiseOf(
  samples: readonly Sample[],
  parameter: Parameter,
  target: Target,
  isProbe: boolean,
): Noise {
  const startsNearZero =
    parameter.min >= 0 && parameter.min < parameter.max / 3;
  const proportional = startsNearZero
    ? PROPORTIONAL_SCATTER * median(samples.map(({ value }) => value))
    : 0;
  const floor = noiseFloorOf(parameter, target);
  const isKnownKit = parameter.noiseFloor > 0;
  const typical = Math.max(
    isKnownKit ? SCATTER_PER_FLOOR * floor : floor,
    proportional,
  );
  const choices = isKnownKit && !isProbe ? CHOICES.kit : CHOICES.unfamiliar;
  return {
    typical,
    floor,
    scatters: Object.entries(choices).map(([multiple, weight]) => ({
      scatter: Number(multiple) * typical,
      weight,
    })),
    wander: isProbe ? PROBE_WANDER : 0,
  };
}

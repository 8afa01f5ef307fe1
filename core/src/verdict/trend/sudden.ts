import type { Sample } from '../sample';
import type { Belief } from './beliefs';

export interface Sudden {
  /** `unconfirmed` until the next test shows which of the others it is. */
  state: 'unconfirmed' | 'reverted' | 'confirmed';
  /** The test that surprised, and the one before it. */
  odd: Sample;
  before: Sample;
  /** What the earlier tests predicted for the odd one. */
  expected: number;
}

const LEAST_ORDINARY = 0.1;
/** One notch of a coarse kit is no sudden change. */
const LEAST_FLOORS = 1.5;

/** A surprise in the newest sample, or what became of one just before it. */
export function findSudden(
  samples: readonly Sample[],
  beliefs: readonly Belief[],
  floor: number,
): Sudden | undefined {
  const surpriseAt = (index: number) => {
    const [before, odd] = [samples[index - 1], samples[index]];
    if (!before || !odd) return undefined;
    const { ordinary, expected } = beliefs[index]!;
    const isFar = Math.abs(odd.value - expected) > LEAST_FLOORS * floor;
    return isFar && ordinary < LEAST_ORDINARY
      ? { odd, before, expected }
      : undefined;
  };
  const newest = samples.at(-1)!.value;
  const latest = surpriseAt(samples.length - 1);
  const earlier = surpriseAt(samples.length - 2);
  if (earlier) {
    const fromOdd = Math.abs(newest - earlier.odd.value);
    const fromUsual = Math.abs(newest - earlier.expected);
    if (!latest || Math.min(fromOdd, fromUsual) <= LEAST_FLOORS * floor) {
      return {
        ...earlier,
        state: fromUsual < fromOdd ? 'reverted' : 'confirmed',
      };
    }
  }
  return latest && Math.abs(newest - latest.before.value) > floor
    ? { ...latest, state: 'unconfirmed' }
    : undefined;
}

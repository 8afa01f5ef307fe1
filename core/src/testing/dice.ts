import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

/** Seeded chance, for simulated tanks. */
export function createDice(seed: number) {
  const generator = mersenne(seed);
  const uniform = () => uniformFloat64(generator);
  return {
    chance: (share: number) => uniform() < share,
    between: (low: number, high: number) => low + (high - low) * uniform(),
    normal: () =>
      Math.sqrt(-2 * Math.log(1 - uniform())) *
      Math.cos(2 * Math.PI * uniform()),
  };
}

export type Dice = ReturnType<typeof createDice>;

/** A hobby kit: it scatters, reads in notches, and is now and then botched. */
export function createKit(dice: Dice, { scatter, step, botched = 0.02 }) {
  const own = scatter * dice.between(0.6, 1.5);
  return (truth: number) => {
    const error = own * dice.normal() * (dice.chance(botched) ? 4 : 1);
    return Math.max(0, Math.round((truth + error) / step) * step);
  };
}

import type { RecordData } from '../records/kinds';
import { DAY } from '../time/zoned';
import { CYCLE_KEYS, KIND_FACTS } from './tankKinds';

const HABIT_DAYS = 60;
const SETTLING_DAYS = 21;

/** When a tank's parameter was first and last tested by hand. */
interface Tested {
  paramKey: string;
  firstAt: number;
  lastAt: number;
}

/**
 * What a new test offers: whatever was tested in the two months up to the last
 * test, and the rows of the tank's kind too until a habit has had time to show.
 * Tests from before the tank was added, or changed its kind, show no habit.
 */
export function usualParameterKeys(
  tested: Tested[],
  tank: Pick<RecordData<'tank'>, 'kind' | 'kindSince' | 'createdAt'>,
) {
  const { kind = 'mixed', kindSince = tank.createdAt } = tank;
  const firstAt = Math.min(...tested.map((each) => each.firstAt));
  const lastAt = Math.max(...tested.map((each) => each.lastAt));
  const habit = tested
    .filter((each) => lastAt - each.lastAt <= HABIT_DAYS * DAY)
    .map(({ paramKey }) => paramKey);
  const settlingFrom = Math.max(firstAt, Date.parse(kindSince));
  const isSettled = lastAt - settlingFrom >= SETTLING_DAYS * DAY;
  return [
    ...new Set([
      ...(kind === 'cycling' ? CYCLE_KEYS : []),
      ...(isSettled ? [] : KIND_FACTS[kind].starterKeys),
      ...habit,
    ]),
  ];
}

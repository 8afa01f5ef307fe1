import { DAY } from '../time/zoned';

const STARTER_KEYS = [
  'alkalinity',
  'calcium',
  'magnesium',
  'nitrate',
  'phosphate',
  'salinity',
  'temperature',
];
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
 * test, and the common parameters too until a habit has had time to show.
 */
export function usualParameterKeys(tested: Tested[]) {
  const firstAt = Math.min(...tested.map((each) => each.firstAt));
  const lastAt = Math.max(...tested.map((each) => each.lastAt));
  const habit = tested
    .filter((each) => lastAt - each.lastAt <= HABIT_DAYS * DAY)
    .map(({ paramKey }) => paramKey);
  const isSettled = lastAt - firstAt >= SETTLING_DAYS * DAY;
  return [...new Set([...(isSettled ? [] : STARTER_KEYS), ...habit])];
}

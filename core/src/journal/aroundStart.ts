import { DAY } from '../time/zoned';
import { bearsOn, type JournalEntry } from './entries';

/** Weekly tests place a trend's start no better than this. */
const NEAR = 10 * DAY;

/** Water changes this close together are the routine, and no news. */
const ROUTINE = 35 * DAY;

const MOST_NAMED = 3;

/** The part of the journal that `recordedAround` needs. */
export const spanAround = (start: number) => ({
  from: start - NEAR - ROUTINE,
  to: start + NEAR + ROUTINE,
});

/** The few entries nearest to a trend's start, oldest first. */
export function recordedAround(
  entries: readonly JournalEntry[],
  paramKey: string,
  start: number,
) {
  const changes = entries.filter(({ kind }) => kind === 'waterChange');
  const isRoutine = (entry: JournalEntry) =>
    changes.includes(entry) &&
    changes.some(
      (other) =>
        other !== entry && Math.abs(other.time - entry.time) <= ROUTINE,
    );
  const distance = ({ time }: JournalEntry) => Math.abs(time - start);
  return entries
    .filter(
      (entry) =>
        distance(entry) <= NEAR &&
        bearsOn(entry, paramKey) &&
        !isRoutine(entry),
    )
    .sort((a, b) => distance(a) - distance(b))
    .slice(0, MOST_NAMED)
    .sort((a, b) => a.time - b.time);
}

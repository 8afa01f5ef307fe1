import { MINUTE } from '@reef/core/time/zoned';
import { expect } from 'vitest';

const CLOCK_TOLERANCE = 5 * MINUTE;

/** Every write carries a number of its own in this field. A delete has none. */
export const MARK = {
  tank: 'volumeLiters',
  reading: 'value',
  tankTarget: 'max',
};

/** What the keepers did, from which follows what must be left. */
export function createHistory() {
  const writes = [];
  const deletedTanks = new Set();
  let wasRestored = false;

  /** A stamp too far ahead is pulled back, to a time the schedule decides. */
  const isAhead = ({ stamp, at }) => stamp > at + CLOCK_TOLERANCE;
  const earliest = (write) => (isAhead(write) ? write.at : write.stamp);
  const latest = (write) => (isAhead(write) ? Infinity : write.stamp);
  const replaces = (later, write) =>
    write.mark === undefined
      ? later !== write &&
        later.device === write.device &&
        later.order > write.order
      : later.saw === write.mark;

  function mayWin(write, rivals) {
    const standing = rivals.filter(
      (one) => !rivals.some((later) => replaces(later, one)),
    );
    const wasEdited = rivals.some(
      (later) =>
        write.mark !== undefined && replaces(later, write) && !isAhead(later),
    );
    // A restored server may pull a stamp back without seeing what it must beat.
    const isOrderKnown = !(wasRestored ? rivals : [write]).some(isAhead);
    return (
      !(wasEdited && isOrderKnown) &&
      standing.every((rival) => latest(write) >= earliest(rival))
    );
  }

  return {
    noteRestore: () => void (wasRestored = true),

    add(write) {
      writes.push({ ...write, order: writes.length });
      if (write.kind === 'tank' && write.mark === undefined)
        deletedTanks.add(write.id);
    },

    /** Each write is kept, unless a later one replaced it or its tank went. */
    check(marks: Map<string, number>) {
      const ids = new Set(writes.map(({ id }) => id));
      expect([...marks.keys()].filter((id) => !ids.has(id))).toEqual([]);
      for (const id of ids) {
        const rivals = writes.filter((write) => write.id === id);
        const allowed = deletedTanks.has(rivals[0].tankId)
          ? [undefined]
          : rivals
              .filter((write) => mayWin(write, rivals))
              .map(({ mark }) => mark);
        expect(allowed, `what is left of ${rivals[0].kind} ${id}`).toContain(
          marks.get(id),
        );
      }
    },
  };
}

import type { Skipped } from '../plan';
import { samenessKey } from '../sameness';
import { quoted } from '../sheet';
import type { CellReading } from './CellReading';

/** Whether two readings of one parameter and time are one measurement. */
function areOneMeasurement(a: CellReading, b: CellReading) {
  if (a.from.isChosen || b.from.isChosen || a.from.column.isExact) return false;
  const isOneReport =
    a.origin?.source === 'icp' && a.origin.name === b.origin?.name;
  return a.from === b.from
    ? isOneReport && !a.from.column.place
    : isOneReport || a.row === b.row || Boolean(a.from.column.runsAcross);
}

/** Collects readings, which must come oldest first, and drops the repeats. */
export function repeatFilter(skipped: Skipped[]) {
  const kept: CellReading[] = [];
  // These two hold only readings that share a parameter and a time.
  const firstAt = new Map<string, number>();
  const rowOfValue = new Map<string, number>();
  const groupOf = ({ tank, paramKey, takenAt }: CellReading) =>
    `${tank}\n${paramKey}\n${takenAt}`;
  const keyOf = (reading: CellReading) =>
    `${reading.tank}\n${samenessKey(reading)}`;

  function drop({ row, from }: CellReading, why: string) {
    skipped.push({ row, reason: `${quoted(from.column.heading)}: ${why}` });
  }

  function note(reading: CellReading, at: number) {
    if (!firstAt.has(groupOf(reading))) firstAt.set(groupOf(reading), at);
    if (!rowOfValue.has(keyOf(reading)))
      rowOfValue.set(keyOf(reading), reading.row);
  }

  function isRedundant(reading: CellReading) {
    const at = firstAt.get(groupOf(reading)) ?? kept.length;
    const first = kept[at];
    if (first && areOneMeasurement(first, reading)) {
      const isBetter = reading.from.column.rank < first.from.column.rank;
      const [winner, loser] = isBetter ? [reading, first] : [first, reading];
      kept[at] = winner;
      drop(
        loser,
        `${quoted(winner.from.column.heading)} in row ${winner.row} already gives ${winner.from.parameter.label}`,
      );
      return true;
    }
    const repeated = rowOfValue.get(keyOf(reading));
    if (repeated) drop(reading, `it repeats row ${repeated}`);
    else note(reading, kept.length);
    return Boolean(repeated);
  }

  /** Returns the function that takes the readings of one parameter. */
  function series() {
    let lastTime = NaN;
    let lastAt = -1;
    return (reading: CellReading, takenAt: number) => {
      if (takenAt === lastTime) {
        note(kept[lastAt] ?? reading, lastAt);
        if (isRedundant(reading)) return;
      }
      lastTime = takenAt;
      lastAt = kept.push(reading) - 1;
    };
  }

  return { kept, series };
}

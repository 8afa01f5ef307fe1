import { remember } from '../../remember';
import { report } from '../layout/log';
import type { Skipped } from '../plan';
import { quoted } from '../sheet';
import { valueKey } from '../toRecords';
import type { CellReading, ReadingList } from './CellReading';

/** Whether two readings of one parameter and time are one measurement. */
function areOneMeasurement(a: CellReading, b: CellReading) {
  const { taken, isExact, place, runsAcross } = a.column;
  if (taken.isChosen || b.column.taken.isChosen || isExact) return false;
  const isOneReport =
    a.origin?.source === 'icp' && a.origin.name === b.origin?.name;
  if (a.column === b.column) return isOneReport && !place;
  return isOneReport || a.row === b.row || runsAcross;
}

/** Returns the function that keeps one parameter's readings, oldest first, less repeats. */
export function repeatFilter(kept: ReadingList, skipped: Skipped[]) {
  /** A tank's latest time, and where the first reading of that time is kept. */
  const latestOf = remember((_?: string) => ({ time: NaN, at: 0 }));
  const unnamed = latestOf(undefined);
  const retests = new Map<string, CellReading>();
  const drop = (reading: CellReading, why: string) =>
    report(skipped, reading, `${quoted(reading.column.heading)}: ${why}`);

  function keepIfNew(reading: CellReading, firstAt: number) {
    const first = kept.at(firstAt);
    if (areOneMeasurement(first, reading)) {
      const isBetter = reading.column.rank < first.column.rank;
      const [winner, loser] = isBetter ? [reading, first] : [first, reading];
      const { heading, taken } = winner.column;
      kept.put(winner, firstAt);
      const why = `${quoted(heading)} in row ${winner.row} already gives ${taken.parameter.label}`;
      return drop(loser, why);
    }
    const key = `${firstAt} ${valueKey(reading)}`;
    const same =
      valueKey(first) === valueKey(reading) ? first : retests.get(key);
    if (same) return drop(reading, `it repeats row ${same.row}`);
    retests.set(key, reading);
    kept.put(reading);
  }

  return (reading: CellReading) => {
    const { tank, takenAt } = reading.written;
    const latest = tank === undefined ? unnamed : latestOf(tank);
    if (latest.time === takenAt) return keepIfNew(reading, latest.at);
    latest.time = takenAt;
    latest.at = kept.length;
    kept.put(reading);
  };
}

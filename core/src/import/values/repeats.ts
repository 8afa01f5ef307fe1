import { remember } from '../../remember';
import type { Skipped } from '../plan';
import { quoted } from '../sheet';
import type { CellReading } from './CellReading';

/** One parameter in one tank, as far as it has been read. */
interface Series {
  time: number;
  /** Where the first reading of that time is kept. */
  firstAt: number;
  /** The latest reading of each value, among those that share their time. */
  byValue: Map<number, CellReading>;
}

/** A conversion may blur a value past its ninth decimal. */
const valueKey = ({ value }: CellReading) => Math.round(value * 1e9);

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
export function repeatFilter(skipped: Skipped[], expected: number) {
  // Made at its full size, as growing it would copy it time and again.
  const kept = new Array<CellReading>(expected);
  let count = 0;

  function drop({ row, from }: CellReading, why: string) {
    skipped.push({ row, reason: `${quoted(from.column.heading)}: ${why}` });
  }

  function keepBetter(at: number, first: CellReading, second: CellReading) {
    const isBetter = second.from.column.rank < first.from.column.rank;
    const [winner, loser] = isBetter ? [second, first] : [first, second];
    kept[at] = winner;
    drop(
      loser,
      `${quoted(winner.from.column.heading)} in row ${winner.row} already gives ${winner.from.parameter.label}`,
    );
  }

  function keepIfNew(reading: CellReading, { firstAt, byValue }: Series) {
    const first = kept[firstAt] ?? reading;
    if (areOneMeasurement(first, reading)) {
      return keepBetter(firstAt, first, reading);
    }
    const key = valueKey(reading);
    const same = key === valueKey(first) ? first : byValue.get(key);
    if (same?.takenAt === reading.takenAt) {
      return drop(reading, `it repeats row ${same.row}`);
    }
    byValue.set(key, reading);
    kept[count++] = reading;
  }

  /** Returns the function that takes the readings of one parameter. */
  function forParameter() {
    const start = (): Series => ({ time: NaN, firstAt: 0, byValue: new Map() });
    const unnamed = start();
    const ofTank = remember(start, Infinity);
    return (reading: CellReading) => {
      const { tank, takenAt } = reading;
      const series = tank === undefined ? unnamed : ofTank(tank);
      if (takenAt === series.time) return keepIfNew(reading, series);
      series.time = takenAt;
      series.firstAt = count;
      kept[count++] = reading;
    };
  }

  function finish() {
    kept.length = count;
    return kept;
  }

  return { forParameter, finish };
}

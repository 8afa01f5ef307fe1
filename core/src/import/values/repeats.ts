import { remember } from '../../remember';
import type { Entry } from '../layout/log';
import type { Skipped } from '../plan';
import { quoted } from '../sheet';
import { CellReading } from './CellReading';
import type { ReadingList } from './ReadingList';
import type { Figure } from './readValue';
import type { TakenColumn } from './settleColumn';

/** With no figure, the reading is "not detected". */
export type Keep = (from: TakenColumn, entry: Entry, figure?: Figure) => void;

/** One parameter in one tank, as far as it has been read. */
interface Series {
  time: number;
  /** The first reading of that time, and where it is kept. */
  first?: CellReading;
  firstAt: number;
  /** Where the latest of each value is kept, of those that share their time. */
  atByValue: Map<number, number>;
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

/**
 * Returns the function that adds one parameter's readings to `kept`, less the
 * repeats. They must come oldest first.
 */
export function repeatFilter(kept: ReadingList, skipped: Skipped[]): Keep {
  function drop({ row, from }: CellReading, why: string) {
    skipped.push({ row, reason: `${quoted(from.column.heading)}: ${why}` });
  }

  function keepBetter(at: number, first: CellReading, second: CellReading) {
    const isBetter = second.from.column.rank < first.from.column.rank;
    const [winner, loser] = isBetter ? [second, first] : [first, second];
    kept.put(winner.from, winner.entry, winner.figure, at);
    drop(
      loser,
      `${quoted(winner.from.column.heading)} in row ${winner.row} already gives ${winner.from.parameter.label}`,
    );
  }

  function keepIfNew(reading: CellReading, series: Series) {
    const { firstAt, atByValue } = series;
    const first = (series.first ??= kept.at(firstAt));
    if (areOneMeasurement(first, reading)) {
      series.first = undefined;
      return keepBetter(firstAt, first, reading);
    }
    const key = valueKey(reading);
    // What is kept before the first reading is of an earlier time.
    const sameAt =
      key === valueKey(first) ? firstAt : (atByValue.get(key) ?? -1);
    if (sameAt >= firstAt) {
      return drop(reading, `it repeats row ${kept.at(sameAt).row}`);
    }
    atByValue.set(key, kept.length);
    kept.put(reading.from, reading.entry, reading.figure);
  }

  const start = (): Series => ({
    time: NaN,
    first: undefined,
    firstAt: 0,
    atByValue: new Map(),
  });
  const unnamed = start();
  const ofTank = remember<string, Series>(start, Infinity);
  return (from, entry, figure) => {
    const { tank, takenAt } = entry;
    const series = tank === undefined ? unnamed : ofTank(tank);
    if (takenAt === series.time) {
      return keepIfNew(new CellReading(from, entry, figure), series);
    }
    series.time = takenAt;
    series.first = undefined;
    series.firstAt = kept.length;
    kept.put(from, entry, figure);
  };
}

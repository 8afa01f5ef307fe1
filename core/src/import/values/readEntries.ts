import { remember } from '../../remember';
import { holdsValue } from '../layout/entries';
import { report, type Column, type LogEntry, type Log } from '../layout/log';
import { countWithinLimit } from '../layout/readLog';
import { forEachPaced } from '../pace';
import type { DecimalMark } from '../plan';
import { quoted, type Cell } from '../sheet';
import { CellReading, ReadingList } from './CellReading';
import { valueReader, type TakenColumn } from './readValue';
import { repeatFilter } from './repeats';

/** A lab's zero for these means that it did not measure them. */
const NEVER_ABSENT = ['alkalinity', 'salinity', 'temperature', 'ph', 'orp'];
const DISTRUSTED = /(under|over|out of) ?range|error/i;

const isTaken = (column: Column): column is TakenColumn => !!column.taken;

/** Why a row is reported whole, if it holds anything that is not saved. */
function rowProblem({ problem, note }: LogEntry, hasValues: boolean) {
  if (!hasValues && note) return 'The row has a note but no readings';
  // Dates are often filled in ahead of the tests.
  return hasValues || problem?.code === 'badDate' ? problem?.reason : undefined;
}

/** Turns every dated row into readings, oldest first. */
export async function readEntries(log: Log, mark: DecimalMark | undefined) {
  const { entries, skipped, answers } = log;
  const readings = new ReadingList(
    countWithinLimit([...log.columns.values()].filter(isTaken)),
  );
  /** About the first figure whose decimal mark nothing settles. */
  let message = answers.decimalMark && 'Which decimal mark does the file use?';
  const keeperOf = remember((_: string) => repeatFilter(readings, skipped));

  function takenReader(column: TakenColumn) {
    const { key } = column.taken.parameter;
    const valueOf = valueReader(column, mark);
    const keep = keeperOf(key);
    function skip(entry: LogEntry, why: string) {
      const reason = `${quoted(column.heading)}: ${why}${entry.status ? ` (${entry.status})` : ''}`;
      report(skipped, new CellReading(column, entry), reason);
    }

    return (cell: Cell, entry: LogEntry) => {
      const read = entry.notDetected ? undefined : valueOf(cell);
      if (read?.kind === 'refused') return skip(entry, read.reason);
      if (read?.kind === 'ambiguous') {
        message ??= `Is ${quoted(cell)} in row ${new CellReading(column, entry).row} ${read.figures.join(' or ')}? Say which decimal mark the file uses, or write it without a thousands separator.`;
        return;
      }
      if (entry.status && DISTRUSTED.test(entry.status)) {
        return skip(entry, `the meter did not trust ${quoted(cell)}`);
      }
      const isFromLab = entry.origin?.source === 'icp';
      const zeroIsAbsence = isFromLab && entry.notDetected === undefined;
      const isFigure =
        read?.kind === 'figure' && (read.value || !zeroIsAbsence);
      if (read && !isFigure && !isFromLab) {
        return skip(entry, `${quoted(cell)} is under the test's range`);
      }
      if (read && !isFigure && NEVER_ABSENT.includes(key)) {
        return skip(entry, 'the lab did not measure it');
      }
      keep(new CellReading(column, entry, isFigure ? read : undefined));
    };
  }

  // A column under a heading is reported once, and any other row by row.
  const readers = new Map<Column, (cell: Cell, entry: LogEntry) => void>();
  for (const column of log.columns.values()) {
    const reason = `${quoted(column.heading)} is left out: ${column.whyLeftOut}`;
    if (isTaken(column)) readers.set(column, takenReader(column));
    else if (!column.place)
      readers.set(column, (_, entry) => report(skipped, entry, reason));
    else if (column.whyLeftOut) report(skipped, column.place, reason);
  }

  const readersOf = remember((slots: LogEntry['slots']) =>
    slots.map(({ column, at }) => ({ at, read: readers.get(column) })),
  );
  const timeOf = ({ problem, takenAt }: LogEntry) => (problem ? 0 : takenAt);
  entries.sort((a, b) => timeOf(a) - timeOf(b));
  await forEachPaced(entries, log.step(0.55, 0.9), (entry) => {
    let hasValues = false;
    for (const { at, read } of readersOf(entry.slots)) {
      if (!read || !holdsValue(entry.cells[at], entry)) continue;
      hasValues = true;
      if (!entry.problem) read(entry.cells[at], entry);
    }
    const reason = rowProblem(entry, hasValues);
    if (reason) report(skipped, entry, reason);
  });
  if (message) log.ask({ kind: 'decimalMark', message }, answers.decimalMark);
  return readings;
}

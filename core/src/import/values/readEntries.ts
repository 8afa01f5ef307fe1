import { remember } from '../../remember';
import { holdsValue } from '../layout/entries';
import type { Column, Entry, Log, Slot } from '../layout/log';
import { forEachPaced, type Pace } from '../pace';
import type { DecimalMark, Skipped } from '../plan';
import { isBlank, quoted, type Cell } from '../sheet';
import { rowOf } from './CellReading';
import { ReadingList } from './ReadingList';
import { repeatFilter, type Keep } from './repeats';
import { isTaken, type LeftColumn, type TakenColumn } from './settleColumn';
import { valueReader } from './valueReader';

/** A lab's zero for these means that it did not measure them. */
const NEVER_ABSENT = ['alkalinity', 'salinity', 'temperature', 'ph', 'orp'];
const DISTRUSTED = /(under|over|out of) ?range|error/i;

interface Findings {
  skipped: Skipped[];
  /** About the first figure whose decimal mark nothing settles. */
  ambiguity?: string;
}

type CellReader = (cell: Cell, entry: Entry) => void;

function takenReader(
  taken: TakenColumn,
  mark: DecimalMark | undefined,
  findings: Findings,
  keep: Keep,
): CellReader {
  const { column, parameter } = taken;
  const valueOf = valueReader(taken, mark);

  function skip(entry: Entry, why: string) {
    const status = entry.status ? ` (${entry.status})` : '';
    const reason = `${quoted(column.heading)}: ${why}${status}`;
    findings.skipped.push({ row: rowOf(column, entry), reason });
  }

  return (cell, entry) => {
    if (entry.notDetected) {
      return keep(taken, entry);
    }
    const read = valueOf(cell);
    if (read.kind === 'refused') return skip(entry, read.reason);
    if (read.kind === 'ambiguous') {
      findings.ambiguity ??= `Is ${quoted(cell)} in row ${rowOf(column, entry)} ${read.figures.join(' or ')}? Say which decimal mark the file uses, or write it without a thousands separator.`;
      return;
    }
    if (entry.status && DISTRUSTED.test(entry.status)) {
      return skip(entry, `the meter did not trust ${quoted(cell)}`);
    }

    const isFromLab = entry.origin?.source === 'icp';
    const zeroIsAbsence = isFromLab && entry.notDetected === undefined;
    if (read.kind === 'figure' && !(zeroIsAbsence && read.value === 0)) {
      keep(taken, entry, read);
    } else if (!isFromLab) {
      skip(entry, `${quoted(cell)} is under the test's range`);
    } else if (NEVER_ABSENT.includes(parameter.key)) {
      skip(entry, 'the lab did not measure it');
    } else {
      keep(taken, entry);
    }
  };
}

/** A column under a heading is reported once, and any other row by row. */
function leftReader({ column, whyLeftOut }: LeftColumn, skipped: Skipped[]) {
  const reason = `${quoted(column.heading)} is left out: ${whyLeftOut}`;
  if (!column.place) {
    return (_: Cell, { row }: Entry) => void skipped.push({ row, reason });
  }
  skipped.push({ row: column.place.row, reason });
  return undefined;
}

/** Why a row is reported whole, if it holds anything that is not saved. */
function rowProblem(entry: Entry, hasValues: boolean) {
  const { problem, note, date } = entry;
  if (hasValues) return problem;
  if (note) return 'The row has a note but no readings';
  // Dates are often filled in ahead of the tests.
  return isBlank(date) || problem?.endsWith('future') ? undefined : problem;
}

/** Turns every dated row into readings, oldest first. */
export async function readEntries(
  { entries }: Log,
  columns: (TakenColumn | LeftColumn)[],
  valueCount: number,
  mark: DecimalMark | undefined,
  pace: Pace,
) {
  const findings: Findings = { skipped: [] };
  const { skipped } = findings;
  const readings = new ReadingList(valueCount);
  const keeperOf = remember<string, Keep>(() =>
    repeatFilter(readings, skipped),
  );
  const readers = new Map<Column, CellReader | undefined>();
  for (const each of columns) {
    if (!isTaken(each)) {
      readers.set(each.column, leftReader(each, skipped));
      continue;
    }
    const keep = keeperOf(each.parameter.key);
    readers.set(each.column, takenReader(each, mark, findings, keep));
  }

  const readersOf = remember((slots: Slot[]) =>
    slots.flatMap(({ column, at }) => {
      const read = readers.get(column);
      return read ? [{ at, read }] : [];
    }),
  );

  const timeOf = ({ problem, takenAt }: Entry) => (problem ? 0 : takenAt);
  entries.sort((a, b) => timeOf(a) - timeOf(b));
  await forEachPaced(entries, pace, (entry) => {
    let hasValues = false;
    for (const { at, read } of readersOf(entry.slots)) {
      const cell = entry.cells[at];
      if (!holdsValue(cell, entry)) continue;
      hasValues = true;
      if (!entry.problem) read(cell, entry);
    }
    const reason = rowProblem(entry, hasValues);
    if (reason) skipped.push({ row: entry.row, reason });
  });
  return { ...findings, readings };
}

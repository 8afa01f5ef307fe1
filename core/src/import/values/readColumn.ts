import type { Column, Entry } from '../layout/log';
import { forEachPaced, type Pace } from '../pace';
import type { DecimalMark, ImportedReading, Skipped } from '../plan';
import { quoted, type Cell } from '../sheet';
import { readValue, type CellValue } from './readValue';
import type { LeftColumn, TakenColumn } from './settleColumn';

/** A reading that still knows where it came from. */
export interface Candidate extends ImportedReading {
  from: TakenColumn;
}

export interface Findings {
  candidates: Candidate[];
  skipped: Skipped[];
  /** The first figure whose decimal mark nothing settles. */
  ambiguity?: string;
}

/** A lab's zero for these means that it did not measure them. */
const NEVER_ABSENT = ['alkalinity', 'salinity', 'temperature', 'ph', 'orp'];
const MOST_REMEMBERED = 20_000;

const rowOf = ({ runsAcross, place }: Column, entry: Entry) =>
  runsAcross && place ? place.row : entry.row;

export async function readColumn(
  taken: TakenColumn,
  mark: DecimalMark | undefined,
  findings: Findings,
  pace: Pace,
) {
  const { column, parameter } = taken;
  const canBeAbsent = !NEVER_ABSENT.includes(parameter.key);
  // A log repeats few figures, so each spelling is worked out once.
  const known = new Map<Cell, CellValue>();

  function skip(entry: Entry, why: string) {
    const status = entry.status ? ` (${entry.status})` : '';
    const reason = `${quoted(column.heading)}: ${why}${status}`;
    findings.skipped.push({ row: rowOf(column, entry), reason });
  }

  await forEachPaced(column.entries, pace, (entry, index) => {
    const wasAccountedFor = entry.isAccountedFor;
    entry.isAccountedFor = true;
    if (entry.problem) {
      if (wasAccountedFor) return;
      findings.skipped.push({ row: entry.row, reason: entry.problem });
      return;
    }
    const cell = column.cells[index];
    let read = known.get(cell);
    if (!read) {
      read = readValue(cell, taken, mark);
      if (known.size < MOST_REMEMBERED) known.set(cell, read);
    }
    if (read.kind === 'refused') return skip(entry, read.reason);
    if (read.kind === 'ambiguous') {
      findings.ambiguity ??= `Is ${quoted(cell)} in row ${rowOf(column, entry)} ${read.figures.join(' or ')}? Say which decimal mark the file uses, or write it without a thousands separator.`;
      return;
    }
    if (
      entry.status &&
      /(under|over|out of) ?range|error/i.test(entry.status)
    ) {
      return skip(entry, `the meter did not trust ${quoted(cell)}`);
    }

    const isFromLab = entry.origin?.source === 'icp';
    const figure = read.kind === 'figure' ? read : undefined;
    const belowDetection =
      !figure ||
      (figure.value === 0 && isFromLab && entry.notDetected === undefined);
    if (belowDetection && !entry.notDetected) {
      if (!isFromLab) {
        return skip(entry, `${quoted(cell)} is under the test's range`);
      }
      if (!canBeAbsent) return skip(entry, 'the lab did not measure it');
    }
    findings.candidates.push({
      paramKey: parameter.key,
      value: figure?.value ?? 0,
      entered: belowDetection ? undefined : figure.entered,
      takenAt: entry.takenAt,
      row: rowOf(column, entry),
      tank: entry.tank,
      note: entry.note,
      origin: entry.origin,
      belowDetection: belowDetection || undefined,
      from: taken,
    });
  });
}

export function reportLeftColumn(
  { column, whyLeftOut }: LeftColumn,
  skipped: Skipped[],
) {
  const reason = `${quoted(column.heading)} is left out: ${whyLeftOut}`;
  if (column.place) {
    skipped.push({ row: column.place.row, reason });
    return;
  }
  for (const entry of column.entries) {
    entry.isAccountedFor = true;
    skipped.push({ row: entry.row, reason });
  }
}

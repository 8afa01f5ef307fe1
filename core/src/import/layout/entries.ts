import { unescapeFormula } from '../../export/formulaGuard';
import { compactHeading, type Role } from '../headings/roles';
import type { Origin } from '../plan';
import { cellText, isBlank, type Cell, type Row, type Sheet } from '../sheet';
import { shareOf } from './header';
import { lab, UNNAMED_LAB } from './labs';
import type { Entry, Slot } from './log';
import { rowChecker } from './rowChecks';
import type { Table } from './tables';

const LONGEST_NOTE = 4000;
const LONGEST_NAME = 60;

/** What is true of every row of a table, unless the row says otherwise. */
export interface TableFacts {
  tank?: string;
  origin?: Origin;
  problem?: string;
}

export function textOf(cell: Cell, longest: number) {
  if (cell === undefined || cell === '') return undefined;
  return unescapeFormula(cellText(cell)).slice(0, longest) || undefined;
}

function originReader(sourceAt: number, nameAt: number, table: Table) {
  const known = new Map<string, Origin | undefined>();
  const isLabColumn = /^lab(?!orc)/.test(
    compactHeading(table.headings[nameAt] ?? ''),
  );
  function originOf(source: string, name?: string): Origin | undefined {
    if (/^(controller|probe|apex)$/i.test(source)) {
      return { source: 'controller', name: name ?? '' };
    }
    if (/^(icp|lab)\b/i.test(source)) return name ? lab(name) : UNNAMED_LAB;
    const isLab = isLabColumn || /\b(lab|icp)\b|triton|fauna/i.test(name ?? '');
    return name && isLab && !source ? lab(name) : undefined;
  }
  return (row: Row) => {
    const key = `${cellAt(row, sourceAt)}\n${cellAt(row, nameAt)}`;
    if (!known.has(key)) {
      const name = isBlank(row[nameAt]) ? '' : row[nameAt];
      known.set(
        key,
        originOf(cellText(row[sourceAt]), textOf(name, LONGEST_NAME)),
      );
    }
    return known.get(key);
  };
}

/** A negative index would send the engine looking for a property. */
export const cellAt = (row: Row, at: number) => (at < 0 ? undefined : row[at]);

export function timeColumnOf(table: Table, dateAt: number, until: number) {
  const { roles, meanings, sample } = table;
  const isTime = (role: Role | undefined, at: number) =>
    role === 'time' && at !== dateAt && at < until;
  const after = roles.findIndex((role, at) => at > dateAt && isTime(role, at));
  const named = after >= 0 ? after : roles.findIndex(isTime);
  if (named >= 0 || dateAt < 0 || meanings[dateAt + 1]) return named;
  const looksLikeTime = (cell: Cell) => /^\d\d?:\d\d/.test(cellText(cell));
  return shareOf(sample, dateAt + 1, looksLikeTime) > 0.5 ? dateAt + 1 : -1;
}

/** Reads what a row says besides its values. */
export function entryReader(
  { delimiter }: Sheet,
  table: Table,
  dateAt: number,
  timeAt: number,
  facts: TableFacts,
) {
  const at = (role: Role) => table.roles.indexOf(role);
  const [tankAt, noteAt, statusAt] = [at('tank'), at('note'), at('status')];
  const [sourceAt, originAt] = [at('source'), at('origin')];
  const notDetectedAt = at('notDetected');
  const halfAt = Math.max(
    at('halfOfDay'),
    table.roles.indexOf('halfOfDay', timeAt),
  );
  const originOf =
    Math.max(sourceAt, originAt) >= 0
      ? originReader(sourceAt, originAt, table)
      : undefined;
  const problemWith = rowChecker(table, delimiter);
  const noteIsLast = delimiter && noteAt === table.headings.length - 1;

  function timeOf(row: Row) {
    const time = cellAt(row, timeAt);
    if (halfAt < 0 || isBlank(time)) return time;
    return `${cellText(time)} ${cellText(row[halfAt])}`;
  }

  function noteOf(row: Row) {
    const spills = noteIsLast && row.length > noteAt + 1;
    const note = spills
      ? row.slice(noteAt).filter(Boolean).join(delimiter)
      : cellAt(row, noteAt);
    return textOf(note, LONGEST_NOTE);
  }

  return (row: Row, index: number, slots: Slot[]): Entry => ({
    row: index + 1,
    cells: row,
    slots,
    date: cellAt(row, dateAt),
    time: timeOf(row),
    tank: textOf(cellAt(row, tankAt), LONGEST_NAME) ?? facts.tank,
    note: noteOf(row),
    origin: originOf?.(row) ?? facts.origin,
    notDetected:
      notDetectedAt < 0
        ? undefined
        : /^(y|yes|true|1|x)$/i.test(cellText(row[notDetectedAt])),
    status: textOf(cellAt(row, statusAt), LONGEST_NAME),
    takenAt: NaN,
    problem: problemWith(row) ?? facts.problem,
  });
}

/** One lab writes "not detected" as three dashes, which is elsewhere a blank. */
export const holdsValue = (cell: Cell, entry: Entry) =>
  !isBlank(cell) ||
  entry.notDetected === true ||
  (cell === '---' && entry.origin !== undefined);

import { parseDate } from '../dates/parseDate';
import type { Meaning } from '../headings/meaning';
import type { Recognise } from '../headings/recognise';
import { compactHeading, roleOf, type Role } from '../headings/roles';
import {
  cellText,
  isBlank,
  isBlankRow,
  startsWithDigit,
  type Cell,
  type Row,
} from '../sheet';
import { isFaunaMarin, faunaMarinMeaning } from './labs';
import { withSecondRow } from './secondHeadingRow';

const MOST_COLUMNS = 500;
const ROWS_SEARCHED = 100;
const ROWS_SAMPLED = 60;

export interface Header {
  /** Indexes into the sheet's rows. */
  at: number;
  firstDataRow: number;
  headings: string[];
  roles: (Role | undefined)[];
  meanings: (Meaning | undefined)[];
  /** The row over it, which may label groups of columns. */
  above: Row;
  /** The first rows below it. */
  sample: Row[];
  /** Set when each row holds one reading. */
  valueColumn?: number;
  dateColumn?: number;
}

export const indexesOf = <T>(items: T[], test: (item: T) => unknown) =>
  items.flatMap((item, index) => (test(item) ? [index] : []));

/** The indexes of the first rows that hold anything, from `start` on. */
export function filledRows(rows: Row[], start: number, count: number) {
  const found: number[] = [];
  for (let at = start; at < rows.length && found.length < count; at += 1) {
    if (!isBlankRow(rows[at] ?? [])) found.push(at);
  }
  return found;
}

export function shareOf(
  sample: Row[],
  column: number,
  test: (cell: Cell) => unknown,
) {
  const cells = sample.map((row) => row[column]).filter((c) => !isBlank(c));
  return cells.filter((cell) => test(cell)).length / Math.max(1, cells.length);
}

export const holdsDates = (sample: Row[], column: number) =>
  sample.some((row) => parseDate(row[column], true));

function findDateColumn({ headings, roles, meanings, sample }: Header) {
  const named = indexesOf(roles, (role) => role === 'date');
  const timed = indexesOf(roles, (role) => role === 'time');
  const dated = [...named, ...timed].filter((at) => holdsDates(sample, at));
  const ofTheTest = /sampl|measur|taken|test/i;
  if (dated.length > 0) {
    return dated.find((at) => ofTheTest.test(headings[at] ?? '')) ?? dated[0];
  }
  const width = Math.max(headings.length, sample[0]?.length ?? 0);
  const datesIn = (at: number) => new Set(sample.map((row) => row[at])).size;
  const unnamed = [...Array(Math.min(width, MOST_COLUMNS)).keys()].filter(
    (at) =>
      !meanings[at] &&
      roles[at] !== 'note' &&
      roles[at] !== 'labDetail' &&
      !/expir|due|next/i.test(headings[at] ?? '') &&
      shareOf(sample, at, parseDate) >= 0.5,
  );
  // The day of the last water change repeats, and the day of the test moves on.
  return unnamed.sort((a, b) => datesIn(b) - datesIn(a))[0] ?? named[0];
}

function findValueColumn(headings: string[], roles: Header['roles']) {
  // `Value (ppm)` is a value column, and so is `Measurement` beside a name.
  const values = indexesOf(
    headings,
    (heading) => roleOf(heading.replace(/\(.*\)/, '')) === 'value',
  );
  // Beside a result, an amount is a dose and a level is a word such as "low".
  const value =
    values.find((at) => !/amount|level/i.test(headings[at] ?? '')) ?? values[0];
  const names = indexesOf(roles, (role) => role === 'parameter');
  if (value !== undefined) return names.length > 0 ? value : undefined;
  return names.length > 1
    ? names.find((at) => compactHeading(headings[at] ?? '') === 'measurement')
    : undefined;
}

/** Reads a row as headings. `undefined` when it names nothing that we know. */
export function readHeader(
  rows: Row[],
  at: number,
  recognise: Recognise,
): Header | undefined {
  let headings = (rows[at] ?? []).slice(0, MOST_COLUMNS).map(cellText);
  const isKnown = (heading: string) =>
    !startsWithDigit(heading) && (roleOf(heading) ?? recognise(heading));
  if (!headings.some(isKnown)) return undefined;

  const below = filledRows(rows, at + 1, ROWS_SAMPLED);
  const next = (rows[below[0] ?? -1] ?? []).slice(0, MOST_COLUMNS);
  const joined = withSecondRow(headings, next);
  const firstDataRow = (joined ? (below.shift() ?? at) : at) + 1;
  headings = joined ?? headings;
  const roles = headings.map(roleOf);
  const read = isFaunaMarin(headings) ? faunaMarinMeaning : recognise;
  const header: Header = {
    at,
    firstDataRow,
    headings,
    roles,
    meanings: headings.map((heading, column) =>
      roles[column] || !heading ? undefined : read(heading),
    ),
    above: rows[at - 1] ?? [],
    sample: below.map((index) => rows[index] ?? []),
  };
  if (parameterCount(header) < 2) {
    const holds = (column: number, test: (cell: Cell) => unknown) =>
      shareOf(header.sample, column, test) >= 0.5;
    // A form heads the names with its question, such as `What did you test?`.
    const isUnnamed = roles.includes('value') && !roles.includes('parameter');
    const namesAt = headings.findIndex(
      (_, column) =>
        isUnnamed &&
        !roles[column] &&
        holds(column, (cell) => recognise(cellText(cell))),
    );
    if (namesAt >= 0) roles[namesAt] = 'parameter';
    const hasNames = roles.some(
      (role, column) =>
        role === 'parameter' && holds(column, (cell) => !startsWithDigit(cell)),
    );
    if (hasNames) header.valueColumn = findValueColumn(headings, roles);
  }
  header.dateColumn = findDateColumn(header);
  return header;
}

const parameterCount = ({ meanings }: Header) =>
  meanings.filter(Boolean).length;

export const SURE = 2000;
export const LIKELY = 1000;

/** How surely a row heads a log, and not a title, a summary or a calculator. */
export function strengthOf(header: Header) {
  const { dateColumn, valueColumn, sample, roles, headings } = header;
  if (valueColumn !== undefined) {
    return dateColumn === undefined ? LIKELY : SURE;
  }
  const count = parameterCount(header);
  const isDated = dateColumn !== undefined && holdsDates(sample, dateColumn);
  if (isDated && count > 0) {
    if (roles[dateColumn]) return SURE;
    if (!headings.some((cell) => parseDate(cell))) return LIKELY + count;
  }
  if (headings.some(startsWithDigit)) return 0;
  return count + (dateColumn !== undefined && roles[dateColumn] ? 1 : 0);
}

export function findHeader(rows: Row[], recognise: Recognise) {
  let best: Header | undefined;
  for (const at of filledRows(rows, 0, ROWS_SEARCHED)) {
    const header = readHeader(rows, at, recognise);
    if (header && strengthOf(header) > (best ? strengthOf(best) : 0)) {
      best = header;
      if (strengthOf(header) === SURE) break;
    }
  }
  return best;
}

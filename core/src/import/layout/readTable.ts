import { groupBy } from '../../groupBy';
import { plainWords } from '../headings/words';
import { columnLetters, isBlank, quoted, type Row, type Sheet } from '../sheet';
import { momentFinder, withSettledRoles } from './columnRoles';
import { columnScopes, doubtsAbout } from './doubts';
import { entryReader, holdsValue, type TableFacts } from './entries';
import { indexesOf } from './header';
import {
  isFaunaMarin,
  isLabElement,
  otherElement,
  rankOf,
  UNNAMED_LAB,
  labOfHeadings,
} from './labs';
import {
  addCell,
  choiceFor,
  report,
  type Column,
  type Log,
  type Slot,
} from './log';
import { rowChecker } from './rowChecks';
import { rowPerReading } from './rowPerReading';
import type { Table } from './tables';

/** A row with this many lab-only elements is a lab report. */
const ELEMENTS_OF_A_REPORT = 5;

const countFilled = (row: Row, slots: Slot[]) =>
  slots.filter(({ at }) => !isBlank(row[at])).length;

function describeColumns(table: Table, { turnedAt }: Sheet, sheet?: string) {
  const { headings, meanings, sample, valueColumn } = table;
  const ids = new Set<string>();
  const doubts = doubtsAbout(table);
  const widths = sample.map((row) => Math.min(row.length, 2 * headings.length));
  const length = Math.max(headings.length, ...widths);
  return Array.from({ length }, (_, at): Column => {
    const text = headings[at] ?? '';
    const letters = columnLetters(at);
    const name = plainWords(text);
    const id = name && !ids.has(name) ? name : `${name} (${letters})`;
    ids.add(id);
    const other = otherElement(text, isFaunaMarin(headings));
    const meaning = meanings[at] ?? other?.meaning;
    const isBesideValues = meaning && valueColumn !== undefined;
    const index = turnedAt === undefined ? table.at : turnedAt + at;
    return {
      id,
      heading: id === name ? text : `${text} (column ${letters})`.trim(),
      count: 0,
      cells: [],
      meaning,
      unlisted: meanings[at] ? undefined : other?.unlisted,
      rank: rankOf(text, meaning),
      doubt: isBesideValues ? 'the file has a row per reading' : doubts[at],
      place: { row: index + 1, sheet },
      runsAcross: turnedAt !== undefined,
    };
  });
}

/** Returns the function that joins the cells of a row that belong together. */
function cellJoiner({ roles, meanings, headings }: Table, delimiter?: string) {
  const last = headings.length - 1;
  const noteSpills = delimiter && roles[last] === 'note';
  // A `Unit` column beside a parameter's gives the unit row by row.
  const withUnit = indexesOf(meanings, Boolean).filter(
    (at) => roles[at + 1] === 'unit',
  );
  return (cells: Row) => {
    const spills = noteSpills && cells.length > headings.length;
    if (!spills && withUnit.length === 0) return cells;
    const row = [...cells];
    if (spills) row.push(row.splice(last).filter(Boolean).join(delimiter));
    for (const at of withUnit) {
      if (!isBlank(row[at]) && !isBlank(row[at + 1]))
        row[at] += ` ${row[at + 1]}`;
    }
    return row;
  };
}

/** Returns the function that adds one row of the table to the log. */
export function tableReader(
  sheet: Sheet,
  found: Table,
  facts: TableFacts,
  log: Log,
) {
  function register(column: Column) {
    if (!log.columns.has(column.id)) log.columns.set(column.id, column);
    return log.columns.get(column.id)!;
  }
  const columns = describeColumns(found, sheet, facts.sheet).map(register);
  const choices = columns.map(({ id }) => choiceFor(log, id));
  const table = withSettledRoles(found, choices);
  const { roles, headings, meanings, sample, dateColumn } = table;
  const named = rowPerReading(table, register, log.recognise);
  const origin = labOfHeadings(headings) ?? named?.origin;
  if (dateColumn !== undefined) {
    log.dating ??= {
      headings: `${headings[dateColumn]} ${headings[roles.indexOf('time')]}`,
      isNamed: Boolean(found.roles[dateColumn] ?? choices[dateColumn]),
    };
  }

  const free: Slot[] = [];
  columns.forEach((column, at) => {
    if (!roles[at]) return free.push({ column, at });
    const cells = sample.map((row) => row[at]).filter((cell) => !isBlank(cell));
    Object.assign(column, { role: roles[at], meaning: undefined, cells });
  });
  // The values of a row that share their date, time and tank make one entry.
  const [momentOf, scopes] = [momentFinder(table), columnScopes(table)];
  const contextOf = (at = 0) => ({ ...momentOf(at), ...scopes[at] });
  const byContext = groupBy(free, ({ at }) => JSON.stringify(contextOf(at)));
  const groups = named ? [free] : [...byContext.values()];
  const blocks = groups.map((slots) => {
    const own = { ...facts, origin, ...contextOf(slots[0]?.at) };
    own.tank ??= facts.tank;
    // A lone `pH PM` yields to a column of times.
    if (groups.length === 1 && own.timeAt >= 0) own.time = undefined;
    return { slots, read: entryReader(sheet, table, own) };
  });

  const elements = free.filter(({ at }) => isLabElement(meanings[at]));
  const isLabReport = (row: Row) =>
    elements.length > 0 && countFilled(row, elements) >= ELEMENTS_OF_A_REPORT;
  const join = cellJoiner(table, sheet.delimiter);
  const problemWith = rowChecker(table, sheet.delimiter);
  return (cells: Row, index: number) => {
    const row = join(cells);
    const stray =
      row.length > columns.length &&
      row.slice(columns.length).find((cell) => !isBlank(cell));
    if (stray) {
      const reason = `${quoted(stray)} stands under no heading`;
      report(log.skipped, { row: index + 1, sheet: facts.sheet }, reason);
    }
    for (const { slots, read } of blocks) {
      const entry = read(row, index, slots);
      // The row's note is kept if any of its entries has a reading.
      if (blocks[1] && !countFilled(row, slots) && countFilled(row, free))
        continue;
      entry.problem = problemWith(cells) ?? facts.problem;
      if (isLabReport(row)) entry.origin ??= UNNAMED_LAB;
      if (named) entry.slots = named.slotsOf(entry);
      log.entries.push(entry);
      for (const { column, at } of entry.slots) {
        if (holdsValue(row[at], entry)) addCell(column, row[at], entry);
      }
    }
  };
}

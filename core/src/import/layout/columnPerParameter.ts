import { groupBy } from '../../groupBy';
import { plainWords } from '../headings/words';
import {
  cellText,
  columnLetters,
  isBlank,
  quoted,
  type Row,
  type Sheet,
} from '../sheet';
import { calculatorColumns, doubtsAbout } from './doubts';
import {
  entryReader,
  holdsValue,
  timeColumnOf,
  type TableFacts,
} from './entries';
import { holdsDates, indexesOf } from './header';
import {
  isFaunaMarin,
  isLabElement,
  lab,
  otherElement,
  rankOf,
  UNNAMED_LAB,
} from './labs';
import type { Column, Log } from './log';
import { Sample } from './sample';
import { timeColumnFinder } from './severalTimes';
import type { Table } from './tables';

/** A row with this many lab-only elements is a lab report. */
const ELEMENTS_OF_A_REPORT = 5;

/** Tables that stand side by side each start at a date column of their own. */
function dateColumnsOf({ dateColumn = -1, roles, meanings, sample }: Table) {
  const starts = [dateColumn];
  for (const at of indexesOf(roles, (role) => role === 'date')) {
    const previous = starts.at(-1) ?? 0;
    const followsValues = meanings.slice(previous, at).some(Boolean);
    const leadsValues = meanings.slice(at).some(Boolean);
    if (followsValues && leadsValues && holdsDates(sample, at)) starts.push(at);
  }
  return starts;
}

function describeColumns(table: Table, isFromFaunaMarin: boolean) {
  const ids = new Set<string>();
  const doubts = doubtsAbout(table);
  const width = Math.max(
    table.headings.length,
    ...table.sample.map((row) =>
      Math.min(row.length, 2 * table.headings.length),
    ),
  );
  return Array.from({ length: width }, (_, at): Column => {
    const text = table.headings[at] ?? '';
    const letters = columnLetters(at);
    const name = plainWords(text);
    const id = name && !ids.has(name) ? name : `${name} (${letters})`;
    ids.add(id);
    const found = table.meanings[at];
    const other = found ? undefined : otherElement(text, isFromFaunaMarin);
    const meaning = found ?? other?.meaning;
    return {
      id,
      heading: id === name ? text : `${text} (column ${letters})`.trim(),
      meaning,
      unlisted: other?.unlisted,
      rank: rankOf(text, meaning),
      doubt: doubts[at],
      place: { row: table.at + 1, column: at + 1 },
      sample: new Sample(),
    };
  });
}

/** A `Unit` column beside a parameter's gives the unit row by row. */
function unitJoiner({ roles, meanings }: Table) {
  const hasUnit = meanings.map(
    (meaning, at) => meaning && roles[at + 1] === 'unit',
  );
  if (!hasUnit.some(Boolean)) return (row: Row) => row;
  return (row: Row) =>
    row.map((cell, at) =>
      hasUnit[at] && !isBlank(cell) && !isBlank(row[at + 1])
        ? `${cellText(cell)} ${cellText(row[at + 1])}`
        : cell,
    );
}

/** Returns the function that adds one row of the table to the log. */
export function columnPerParameter(
  sheet: Sheet,
  found: Table,
  facts: TableFacts,
  log: Log,
  columnsById: Map<string, Column>,
) {
  const calculator = calculatorColumns(found);
  const table = {
    ...found,
    roles: found.roles.map((role, at) =>
      calculator.includes(at) ? undefined : role,
    ),
  };
  const isFromFaunaMarin = isFaunaMarin(table.headings);
  const origin = isFromFaunaMarin ? lab('Fauna Marin') : facts.origin;
  const columns = describeColumns(table, isFromFaunaMarin).map((column) => {
    if (!columnsById.has(column.id)) columnsById.set(column.id, column);
    return columnsById.get(column.id) ?? column;
  });
  const elements = indexesOf(table.meanings, isLabElement);
  const isLabReport = (row: Row) =>
    elements.length >= ELEMENTS_OF_A_REPORT &&
    elements.filter((at) => !isBlank(row[at])).length >= ELEMENTS_OF_A_REPORT;

  const blocks = dateColumnsOf(table).flatMap((dateAt, index, starts) => {
    const from = index === 0 ? 0 : dateAt;
    const until = starts[index + 1] ?? columns.length;
    const timeAt = timeColumnOf(table, dateAt, until);
    const values = columns
      .map((column, at) => ({ column, at }))
      .slice(from, until)
      .filter(({ at }) => at !== dateAt && at !== timeAt)
      .filter(({ at }) => [undefined, 'value'].includes(table.roles[at]));
    const timeOf = timeColumnFinder(table, timeAt, until);
    return [...groupBy(values, timeOf)].map(([at, values]) => ({
      values,
      read: entryReader(sheet, table, dateAt, at, { ...facts, origin }),
    }));
  });

  const withUnits = unitJoiner(table);
  const noteSpills = table.roles.at(-1) === 'note';

  return (cells: Row, index: number) => {
    const row = withUnits(cells);
    const stray =
      row.length > columns.length &&
      !noteSpills &&
      row.slice(columns.length).find((cell) => !isBlank(cell));
    if (stray) {
      const reason = `${quoted(stray)} stands under no heading`;
      log.skipped.push({ row: index + 1, reason });
    }
    for (const { values, read } of blocks) {
      const entry = read(row, index, values);
      if (isLabReport(row)) entry.origin ??= UNNAMED_LAB;
      log.entries.push(entry);
      for (const { column, at } of values) {
        if (holdsValue(row[at], entry)) column.sample.add(row[at], entry);
      }
    }
  };
}

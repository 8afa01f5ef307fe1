import { offsetNamedIn } from '../dates/parseClock';
import { parseDate, type DateOrder } from '../dates/parseDate';
import type { Recognise } from '../headings/recognise';
import { compactHeading } from '../headings/roles';
import { forEachPaced, stepOf, type Pace } from '../pace';
import { countWithinLimit } from '../readingLimit';
import { isBlankRow, quoted, startsWithDigit, type Sheet } from '../sheet';
import { columnPerParameter } from './columnPerParameter';
import { turnBack, turnDatesAcross, type Turned } from './datesAcross';
import { namesNoTests } from './doubts';
import { holdsValue, type TableFacts } from './entries';
import { findHeader, LIKELY, strengthOf, type Header } from './header';
import { namesPurifiedWater, PURIFIED_WATER } from './labs';
import type { Column, Entry, Log } from './log';
import { rowPerReading } from './rowPerReading';
import { findTables, type Table } from './tables';

interface Layout {
  sheet: Sheet;
  header: Header;
  turned?: Turned;
  /** False of a calculator or a list of targets, which names parameters too. */
  isLikelyLog: boolean;
}

export function findLayout(
  sheet: Sheet,
  recognise: Recognise,
): Layout | undefined {
  const header = findHeader(sheet.rows, recognise);
  if (header && strengthOf(header) >= LIKELY) {
    return { sheet, header, isLikelyLog: true };
  }
  const turned = turnDatesAcross(sheet.rows, recognise);
  const turnedHeader = turned && findHeader(turned.rows, recognise);
  if (turned && turnedHeader) {
    const turnedSheet = { name: sheet.name, rows: turned.rows };
    return {
      sheet: turnedSheet,
      header: turnedHeader,
      turned,
      isLikelyLog: true,
    };
  }
  return header && { sheet, header, isLikelyLog: false };
}

function statedOrder(dateHeading: string): DateOrder | undefined {
  if (/ddmmyy/.test(dateHeading)) return 'dmy';
  if (/mmddyy/.test(dateHeading)) return 'mdy';
  return /yymmdd/.test(dateHeading) ? 'ymd' : undefined;
}

function emptyLog({ headings, roles, dateColumn }: Header): Log {
  const dateHeading = headings[dateColumn ?? -1] ?? '';
  const timeHeading = headings[roles.indexOf('time')] ?? '';
  return {
    entries: [],
    columns: [],
    skipped: [],
    hasDates: dateColumn !== undefined,
    isOneSample: false,
    countsAreDates: Boolean(roles[dateColumn ?? -1]),
    statedOffset: offsetNamedIn(`${dateHeading} ${timeHeading}`),
    statedOrder: statedOrder(compactHeading(dateHeading)),
  };
}

/** Stacked tables under different titles may be different tanks, or no tests. */
function factsOf(tables: Table[]) {
  function problemUnder(title = '') {
    if (tables.length === 1) return undefined;
    if (namesPurifiedWater(title)) return PURIFIED_WATER;
    return namesNoTests(title)
      ? `The row stands under ${quoted(title)}, so it is not a test`
      : undefined;
  }
  const titles = new Set(
    tables.flatMap(({ title }) =>
      title && !problemUnder(title) ? [title] : [],
    ),
  );
  const areTanks = titles.size > 1 && tables[0]?.dateColumn !== undefined;
  return ({ title }: Table): TableFacts => ({
    tank: areTanks ? title : undefined,
    problem: problemUnder(title),
  });
}

function isOneSample({ columns, entries, hasDates }: Log) {
  const holdsReadings = (entry: Entry) =>
    entry.slots.some(
      ({ column, at }) => column.meaning && holdsValue(entry.cells[at], entry),
    );
  const first = entries.find(holdsReadings);
  if (!first) return false;
  if (first.origin?.source !== 'icp') {
    return (
      !hasDates &&
      columns.every(({ meaning, sample }) => !meaning || sample.count === 1)
    );
  }
  return entries.every(
    (entry) =>
      (entry.date === first.date && entry.origin?.source === 'icp') ||
      !holdsReadings(entry),
  );
}

export async function readLog(
  { sheet, header, turned }: Layout,
  recognise: Recognise,
  pace: Pace,
) {
  const { rows } = sheet;
  const log = emptyLog(header);
  rows.slice(0, header.at).forEach((row, index) => {
    const numbers = row.filter(startsWithDigit);
    if (numbers.length > 1 && numbers.some((cell) => parseDate(cell))) {
      log.skipped.push({
        row: index + 1,
        reason: 'The row is above the headings',
      });
    }
  });

  const tables = findTables(rows, header, recognise);
  const facts = factsOf(tables);
  const columns = new Map<string, Column>();
  // A file far over the limit is refused before all of it is laid out.
  const paceWithinLimit: Pace = (fraction) => {
    countWithinLimit(
      [...columns.values()].filter(({ meaning, doubt }) => meaning && !doubt),
    );
    return pace(fraction);
  };
  for (const table of tables) {
    const { firstDataRow, end, valueColumn } = table;
    if (firstDataRow >= end) continue;
    const shape =
      valueColumn === undefined ? columnPerParameter : rowPerReading;
    const addRow = shape(sheet, table, facts(table), log, columns, recognise);
    await forEachPaced(
      rows.slice(firstDataRow, end),
      stepOf(paceWithinLimit, firstDataRow / rows.length, end / rows.length),
      (row, index) => {
        if (!isBlankRow(row)) addRow(row, firstDataRow + index);
      },
    );
  }
  log.columns = [...columns.values()].filter(({ sample }) => sample.count > 0);
  log.isOneSample = isOneSample(log);
  if (turned) turnBack(log, turned);
  return log;
}

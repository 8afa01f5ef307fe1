import { LIMITS } from '../../limits';
import { parseDate, withoutPeriod } from '../dates/parseDate';
import type { Recognise } from '../headings/recognise';
import { ImportRefusal } from '../ImportRefusal';
import { forEachPaced, stepOf, type Pace } from '../pace';
import { isBlankRow, quoted, startsWithDigit, type Sheet } from '../sheet';
import { turnDatesAcross } from './datesAcross';
import { namesNoTests } from './doubts';
import type { TableFacts } from './entries';
import { findHeader, LIKELY, strengthOf, type Header } from './header';
import { namesPurifiedWater, PURIFIED_WATER } from './labs';
import { report, type Column, type Log } from './log';
import { tableReader } from './readTable';
import { notATest } from './rowChecks';
import { findTables, type Table } from './tables';

const ABOVE_HEADINGS = 'The row is above the headings';

interface Layout {
  sheet: Sheet;
  header: Header;
  /** False of a calculator or a list of targets, which names parameters too. */
  isLikelyLog: boolean;
}

export function findLayout(sheet: Sheet, recognise: Recognise) {
  const header = findHeader(sheet.rows, recognise);
  const isLikelyLog = !!header && strengthOf(header) >= LIKELY;
  const turned = isLikelyLog ? undefined : turnDatesAcross(sheet, recognise);
  const across = turned && findHeader(turned.rows, recognise);
  if (across) return { sheet: turned, header: across, isLikelyLog: true };
  return header && { sheet, header, isLikelyLog };
}

export function countWithinLimit(columns: Column[]) {
  const count = columns.reduce((sum, column) => sum + column.count, 0);
  if (count > LIMITS.importReadings) {
    throw new ImportRefusal(
      `The file holds more than the limit of ${LIMITS.importReadings.toLocaleString('en')} readings. Split it and import the parts.`,
    );
  }
  return count;
}

/** Stacked tables under different titles may be different tanks, or no tests. */
function factsOf(tables: Table[], ofSheet: TableFacts) {
  function problemUnder(title = '') {
    if (tables.length === 1) return undefined;
    if (namesPurifiedWater(title)) return notATest(PURIFIED_WATER);
    const reason = `The row stands under ${quoted(title)}, so it is not a test`;
    return namesNoTests(title) ? notATest(reason) : undefined;
  }
  const titles = tables.map(({ title }) => title);
  const names = new Set(titles.filter((each) => each && !problemUnder(each)));
  const areTanks = names.size > 1 && tables[0]?.dateColumn !== undefined;
  return ({ title }: Table): TableFacts => ({
    sheet: ofSheet.sheet,
    tank: areTanks ? title : ofSheet.tank,
    problem: problemUnder(title),
  });
}

/** `Frag` and `FRAG` are one tank, which goes by its first spelling. */
function unifyTankNames({ entries }: Log) {
  const firsts = new Map<string, string>();
  for (const entry of entries) {
    if (!entry.tank) continue;
    const key = entry.tank.toLowerCase();
    if (!firsts.has(key)) firsts.set(key, entry.tank);
    entry.tank = firsts.get(key);
  }
}

/** Lays out the sheets' rows as the log's entries and columns. */
export async function readLog(layouts: Layout[], log: Log) {
  // A file far over the limit is refused before all of it is laid out.
  const pace: Pace = (fraction) => {
    const all = [...log.columns.values()];
    countWithinLimit(all.filter(({ meaning, doubt }) => meaning && !doubt));
    return log.step(0, 0.3)(fraction / layouts.length);
  };
  const tanks = layouts.map(({ sheet }) => withoutPeriod(sheet.name));
  for (const [place, { sheet, header }] of layouts.entries()) {
    const { rows } = sheet;
    const name = layouts.length > 1 ? sheet.name : undefined;
    rows.slice(0, header.at).forEach((row, at) => {
      const numbers = row.filter(startsWithDigit);
      if (numbers.length < 2 || !numbers.some((cell) => parseDate(cell)))
        return;
      report(log.skipped, { row: at + 1, sheet: name }, ABOVE_HEADINGS);
    });
    const tables = findTables(rows, header, log.recognise);
    const tank = (new Set(tanks).size > 1 && tanks[place]) || undefined;
    const facts = factsOf(tables, { sheet: name, tank });
    for (const table of tables.filter((each) => each.firstDataRow < each.end)) {
      const { firstDataRow: first, end } = table;
      const addRow = tableReader(sheet, table, facts(table), log);
      const step = stepOf(
        pace,
        place + first / rows.length,
        place + end / rows.length,
      );
      await forEachPaced(rows.slice(first, end), step, (row, index) => {
        if (!isBlankRow(row)) addRow(row, first + index);
      });
    }
  }
  unifyTankNames(log);
}

import { strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';
import { flatOut, forEachPaced, type Pace } from '../import/pace';
import { FORMULA_START } from './formulaGuard';
import type { History } from './history';
import { inWords, kindLabel } from './labels';
import { READING_HEADINGS } from './readingHeadings';
import {
  plainValue,
  readingRowWriter,
  recordTable,
  type Value,
} from './tables';

/** Without it, Excel reads UTF-8 in the system's old code page. */
const BYTE_ORDER_MARK = '\ufeff';

const line = (values: Value[]) =>
  Papa.unparse([values.map(plainValue)], {
    escapeFormulae: FORMULA_START,
    // A spreadsheet may be set to split at these as well.
    quotes: (value: unknown) =>
      typeof value === 'string' && /[;\t]/.test(value),
  }) + '\r\n';

async function csvText<T>(
  headings: string[],
  items: T[],
  rowOf: (item: T) => Value[],
  pace: Pace,
) {
  const lines = [BYTE_ORDER_MARK, line(headings)];
  await forEachPaced(items, pace, (item) => lines.push(line(rowOf(item))));
  return lines.join('');
}

/** One CSV file for one kind of record, or a zip with a file for each. */
export async function exportCsv(history: History, pace: Pace = flatOut) {
  const files: [label: string, text: string][] = [];
  if (history.readings) {
    const rowOf = readingRowWriter(history);
    const text = await csvText(READING_HEADINGS, history.readings, rowOf, pace);
    files.push([kindLabel('reading'), text]);
  }
  for (const [kind, records] of history.records) {
    const { fields, rows } = recordTable(kind, records, history);
    const text = await csvText(fields.map(inWords), rows, (row) => row, pace);
    files.push([kindLabel(kind), text]);
  }

  const [only] = files;
  if (only && files.length === 1) {
    const name = `${history.tank.name} ${only[0].toLowerCase()}.csv`;
    return { name, mimeType: 'text/csv', content: only[1] };
  }
  const entries = files.map(([label, text]) => [`${label}.csv`, strToU8(text)]);
  return {
    name: `${history.tank.name} records.zip`,
    mimeType: 'application/zip',
    content: zipSync(Object.fromEntries(entries), { level: 1 }),
  };
}

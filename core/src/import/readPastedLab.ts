import { CUSTOM_KEY_PREFIX } from '../parameters/catalogue';
import { localDate } from '../time/zoned';
import { dayOf, parseDate } from './dates/parseDate';
import { DATE, linesOf, resultRows } from './files/labLines';
import { ImportRefusal } from './ImportRefusal';
import { planImport, type ImportContext } from './planImport';

const LONGEST_TEXT = 50_000;

/** The sample's date, where a line gives one that can be read only one way. */
function sampleDateIn(lines: string[]) {
  const dated = lines.filter(
    (line) => /sampl|probe/i.test(line) && !/receiv|arriv|eingang/i.test(line),
  );
  const [text = ''] = DATE.exec(dated.join('\n')) ?? [];
  const date = parseDate(text);
  if (!date) return undefined;
  const dayFirst = dayOf(date, date.order ?? 'dmy');
  const monthFirst =
    date.order || text.includes('.') ? NaN : dayOf(date, 'mdy');
  const [day, other] = new Set([dayFirst, monthFirst].filter(Boolean));
  return day && !other ? localDate(day, 'UTC') : undefined;
}

/** Reads results that were copied as text from a lab's PDF or web page. */
export async function readPastedLab(text: string, context: ImportContext) {
  if (text.length > LONGEST_TEXT) {
    throw new ImportRefusal(
      'That is too long for a lab report. Copy only the results.',
    );
  }
  const lines = linesOf(text);
  const rows = resultRows(lines);
  if (rows.every((row) => row.length === 0)) {
    throw new ImportRefusal(
      'No results were found. Copy lines such as "Calcium 432 mg/l".',
    );
  }
  rows.unshift(['Element', 'Analysis', 'Unit', 'Water type']);
  const sampleDate = localDate(context.now, context.timeZone);
  const plan = await planImport([{ name: '', rows }], { sampleDate }, context);

  // A sentence with a figure in it must not become a parameter.
  const doubts = new Map(
    plan.newParameters
      .filter(({ key }) => key.startsWith(CUSTOM_KEY_PREFIX))
      .map(({ key }) => [key, 'It names no element that the app knows']),
  );
  for (const each of plan.questions) {
    if (each.kind === 'unit') doubts.set(each.paramKey, each.message);
  }
  const readings = [...plan.readings].flatMap(
    ({ row, paramKey, value, entered, belowDetection }) => {
      const reason = doubts.get(paramKey);
      if (reason) plan.skipped.push({ row, reason });
      return reason ? [] : { paramKey, value, entered, belowDetection };
    },
  );
  return {
    readings,
    /** Elements outside the catalogue, to be saved with their readings. */
    newParameters: plan.newParameters.filter(({ key }) => !doubts.has(key)),
    /** By line, from 1. */
    skipped: plan.skipped.map(({ row, reason }) => ({
      row: row - 1,
      reason,
      text: lines[row - 2] ?? '',
    })),
    date: sampleDateIn(lines),
  };
}

import { withoutPeriod } from './dates/parseDate';
import { ImportRefusal } from './ImportRefusal';
import { namesNoTests } from './layout/doubts';
import type { Log } from './layout/log';
import { findLayout } from './layout/readLog';
import { ALL_SHEETS } from './plan';
import { isBlankRow, quoted, type Sheet } from './sheet';

const NOT_A_LOG = /overview|summary|dashboard|calculator|übersicht/i;

const NO_HEADINGS =
  'No row of headings was found. The file needs a date column, and either a column for each parameter (such as Alk or NO3) or columns named Parameter and Value.';

/** The sheets to read, and those that the keeper could choose instead. */
export function chooseSheet(sheets: Sheet[], { answers, recognise, ask }: Log) {
  if (sheets.every(({ rows }) => rows.every(isBlankRow))) {
    throw new ImportRefusal('The file is empty.');
  }
  const layouts = sheets.flatMap((sheet) => findLayout(sheet, recognise) ?? []);
  const likely = layouts.filter(({ isLikelyLog }) => isLikelyLog);
  const dated = likely.filter(({ header }) => header.dateColumn !== undefined);
  const logs = dated.filter(
    ({ sheet }) => !NOT_A_LOG.test(sheet.name) && !namesNoTests(sheet.name),
  );
  const best =
    [logs, dated, likely, layouts].find((list) => list.length > 0) ?? [];
  const readable = layouts.map(({ sheet }) => sheet.name);
  const wanted = sheets[0]?.delimiter ? undefined : answers.sheet;
  if (wanted === undefined || wanted === ALL_SHEETS) {
    if (!best[0]) throw new ImportRefusal(NO_HEADINGS);
    const options = best.map(({ sheet }) => sheet.name);
    // A tab for each month or year is one log.
    const isOpen = !wanted && new Set(options.map(withoutPeriod)).size > 1;
    const message = `Which sheet holds this tank's log: ${options.map(quoted).join(', ')}?`;
    if (isOpen) ask({ kind: 'sheet', message, options });
    return { readable, layouts: isOpen ? [] : best };
  }
  const plain = (name: string) => name.trim().toLowerCase();
  const isWanted = ({ name }: Sheet) => plain(name) === plain(wanted);
  const layout = layouts.find(({ sheet }) => isWanted(sheet));
  if (layout) return { readable, layouts: [layout] };
  throw new ImportRefusal(
    sheets.some(isWanted)
      ? `Sheet ${quoted(wanted)}: ${NO_HEADINGS}`
      : `The workbook has no sheet named ${quoted(wanted)}. Its sheets are ${sheets.map(({ name }) => quoted(name)).join(', ')}.`,
  );
}

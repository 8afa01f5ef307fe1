import type { Recognise } from './headings/recognise';
import { ImportRefusal } from './ImportRefusal';
import { findLayout } from './layout/readLog';
import { isBlankRow, quoted, type Sheet } from './sheet';

const NOT_A_LOG = /overview|summary|dashboard|calculator|übersicht/i;

const NO_HEADINGS =
  'No row of headings was found. The file needs a date column, and either a column for each parameter (such as Alk or NO3) or columns named Parameter and Value.';

/** The sheet to read, and the sheets that the keeper could choose instead. */
export function chooseSheet(
  sheets: Sheet[],
  wanted: string | undefined,
  recognise: Recognise,
) {
  if (sheets.every(({ rows }) => rows.every(isBlankRow))) {
    throw new ImportRefusal('The file is empty.');
  }
  const layouts = sheets.flatMap((sheet) => findLayout(sheet, recognise) ?? []);
  const likely = layouts.filter(({ isLikelyLog }) => isLikelyLog);
  const dated = likely.filter(({ header }) => header.dateColumn !== undefined);
  const logs = dated.filter(({ sheet }) => !NOT_A_LOG.test(sheet.name));
  const best =
    [logs, dated, likely, layouts].find((list) => list.length > 0) ?? [];
  const result = {
    readable: layouts.map(({ sheet }) => sheet.name),
    logs: best.map(({ sheet }) => sheet.name),
  };

  const isWorkbook = sheets[0]?.delimiter === undefined;
  if (wanted === undefined || !isWorkbook) {
    if (!best[0]) throw new ImportRefusal(NO_HEADINGS);
    return { ...result, layout: best[0] };
  }
  const plain = (name: string) => name.trim().toLowerCase();
  const named = sheets.find(({ name }) => plain(name) === plain(wanted));
  if (!named) {
    const names = sheets.map(({ name }) => quoted(name)).join(', ');
    throw new ImportRefusal(
      `The workbook has no sheet named ${quoted(wanted)}. Its sheets are ${names}.`,
    );
  }
  const layout = layouts.find(({ sheet }) => sheet.name === named.name);
  if (!layout) {
    throw new ImportRefusal(`Sheet ${quoted(named.name)}: ${NO_HEADINGS}`);
  }
  return { ...result, layout };
}

import { parseDate } from '../dates/parseDate';
import type { Recognise } from '../headings/recognise';
import { cellText, type Cell, type Sheet } from '../sheet';
import { filledRows } from './header';

const ROWS_SEARCHED = 20;
const MOST_ROWS_TURNED = 200;
const MOST_DATES = 20_000;

/** A spreadsheet's day number counts, though no heading says so. */
const isDate = (cell: Cell) => parseDate(cell, /^\d{5}$/.test(cellText(cell)));

/** Turns a sheet with dates along the top and parameters down the side. */
export function turnDatesAcross(
  { name, rows }: Sheet,
  recognise: Recognise,
): Sheet | undefined {
  for (const datesAt of filledRows(rows, 0, ROWS_SEARCHED)) {
    const dates = (rows[datesAt] ?? []).slice(0, MOST_DATES);
    const firstDate = dates.findIndex(isDate);
    if (firstDate < 1) continue;
    if (filledRows(rows, datesAt + MOST_ROWS_TURNED, 1).length > 0) break;

    const block = rows.slice(datesAt, datesAt + MOST_ROWS_TURNED);
    const namesAt = [...Array(Math.min(firstDate, 10)).keys()].find((at) =>
      block.slice(1).some((row) => recognise(cellText(row[at]))),
    );
    if (namesAt === undefined) continue;
    const turned = dates.map((_, at) => block.map((row) => row[at]));
    turned[namesAt]?.splice(0, 1, 'Date');
    return { name, rows: turned.slice(namesAt), turnedAt: datesAt };
  }
  return undefined;
}

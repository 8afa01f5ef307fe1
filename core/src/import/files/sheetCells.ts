import { numberCandidates } from '../../numbers/parseNumber';
import { DAY } from '../../time/zoned';
import { ImportRefusal } from '../ImportRefusal';
import { cellText, MOST_ROWS, type Cell, type Row } from '../sheet';
import type { XmlElement } from './readXml';

/** What the sheets of a workbook share. */
export interface Book {
  strings: string[];
  /** For each cell style, whether it shows a date or a time. */
  dateStyles: boolean[];
  dayZero: number;
  cellsLeft: number;
}

/** `B7` as a row and a column, each from 0. */
function positionOf(address = '') {
  const [, letters = '', row] = /^([A-Z]{0,3})(\d+)$/.exec(address) ?? [];
  if (!Number(row) || Number(row) > MOST_ROWS) throw new Error('No address');
  const digits = [...letters].map((letter) => letter.charCodeAt(0) - 64);
  const column = digits.reduce((sum, digit) => sum * 26 + digit, 0);
  return [Number(row) - 1, column - 1] as const;
}

/** The text of a string, less the phonetic guide that Japanese ones carry. */
export const isStringText = ({ name, parent }: XmlElement) =>
  name === 't' && parent?.name !== 'rPh';

/** Gathers one sheet's cells as rows of one width, with its dates as ISO text. */
export function sheetCells(book: Book) {
  const rows: Row[] = [];
  const midnights: [row: number, column: number][] = [];
  const timesLead: number[] = [];
  const merges: string[] = [];
  let [row, column, width, value, formula] = [0, -1, 0, '', ''];

  function spend(cells: number, isSpent = true) {
    if (cells > book.cellsLeft) {
      throw new ImportRefusal(
        "The workbook spans more than the limit of 10 million cells. Save the log's sheet as CSV UTF-8.",
      );
    }
    if (isSpent) book.cellsLeft -= cells;
  }

  function dateText(days: number) {
    const time = book.dayZero + Math.round((days * DAY) / 1000) * 1000;
    const iso = new Date(time).toJSON() ?? '#DATE!';
    if (days < 366) return iso.slice(11, 19);
    const hasTime = time % DAY !== 0;
    timesLead[column] = (timesLead[column] ?? 0) + (hasTime ? 1 : -1);
    if (!hasTime) midnights.push([row, column]);
    return iso.slice(0, hasTime ? 19 : 10);
  }

  function cellOf(type = 'n', style = '0'): Cell {
    if (type === 's') return book.strings[Number(value)];
    if (type === 'b') return String(value === '1');
    if (type !== 'n') return value;
    // A program wrote this formula, and no spreadsheet has worked it out yet.
    if (value === '') return formula && `=${formula}`;
    const figure = Number(value);
    if (!Number.isFinite(figure)) return value;
    return book.dateStyles[Number(style)] ? dateText(figure) : figure;
  }

  function visit(element: XmlElement) {
    const { name, attributes, text, parent } = element;
    if (name === 'v' || isStringText(element)) value += text;
    else if (name === 'f') formula = text;
    else if (name === 'mergeCell') merges.push(attributes.ref ?? '');
    if (name !== 'c' && name !== 'row') return;
    // Addresses are optional.
    const address = attributes.r ?? parent?.attributes.r ?? `${row + 1}`;
    const [down, across] = positionOf(address);
    if (name === 'row') return void ([row, column] = [down + 1, -1]);
    [row, column] = [down, across < 0 ? column + 1 : across];
    const cell = value || formula ? cellOf(attributes.t, attributes.s) : '';
    value = formula = '';
    if (cell === '') return;
    width = Math.max(width, column + 1);
    spend(width * Math.max(row + 1, rows.length), false);
    (rows[row] ??= [])[column] = cell;
  }

  function finish() {
    spend(width * rows.length);
    // A workbook can't tell midnight from no time, but a column's other cells can.
    for (const [row, column] of midnights) {
      if (timesLead[column]! > 0) rows[row]![column] += 'T00:00:00';
    }
    // A date or a name that is merged downwards covers those rows. A figure is one test.
    for (const [first, last = first] of merges.map((each) => each.split(':'))) {
      const [top, column] = positionOf(first);
      const cell = rows[top]?.[column];
      if (!cell || numberCandidates(cellText(cell)).length > 0) continue;
      const covered = rows.slice(top + 1, positionOf(last)[0] + 1);
      spend(covered.length);
      covered.forEach((cells) => (cells[column] = cell));
    }
    const blank = Array<Cell>(width).fill('');
    return Array.from(rows, (cells) =>
      cells ? blank.map((_, at) => cells[at] ?? '') : blank,
    );
  }

  return { visit, finish };
}

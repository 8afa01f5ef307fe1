/** Only a workbook gives numbers. Its dates become ISO text. */
export type Cell = string | number | undefined;

export type Row = Cell[];

export interface Sheet {
  name: string;
  /** Blank rows are kept, so that row numbers match a spreadsheet's. */
  rows: Row[];
  /** What separated the cells of a text file. */
  delimiter?: string;
  /** Where the rows were columns: the index of the row that held the dates. */
  turnedAt?: number;
}

/** As many as a spreadsheet holds. */
export const MOST_ROWS = 1_048_576;

const NOTHING =
  /^(?:[\s.\-–—_?/x]*|n\/?a|n\.\s?[abg]\.?|null|nan|none|not (?:tested|measured))$/i;

export const cellText = (cell: Cell) =>
  cell === undefined ? '' : String(cell).trim();

export function startsWithDigit(cell: Cell) {
  if (typeof cell !== 'string') return cell !== undefined;
  const code = cell.charCodeAt(0);
  return code >= 48 && code <= 57;
}

/** Empty, or one of the marks that keepers use for "not tested". */
export const isBlank = (cell: Cell) =>
  cell === undefined ||
  cell === '' ||
  (!startsWithDigit(cell) && NOTHING.test(cellText(cell)));

export const isBlankRow = (row: Row) => row.every(isBlank);

export const columnLetters = (index: number): string =>
  (index >= 26 ? columnLetters(Math.floor(index / 26) - 1) : '') +
  String.fromCharCode(65 + (index % 26));

/** A cell as a message shows it. */
export function quoted(cell: Cell) {
  const text = cellText(cell);
  const shown = text.length > 40 ? `${text.slice(0, 40)}…` : text;
  return `"${shown.replace(/[\u0000-\u001f\u007f-\u009f]/g, ' ')}"`;
}

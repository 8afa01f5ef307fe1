import { withoutPeriod } from '../dates/parseDate';
import type { Recognise } from '../headings/recognise';
import { compactHeading } from '../headings/roles';
import { cellText, isBlank, startsWithDigit, type Row } from '../sheet';
import {
  filledRows,
  indexesOf,
  LIKELY,
  readHeader,
  strengthOf,
  SURE,
  type Header,
} from './header';

/** Bounds the work on a file that is mostly text. */
const MOST_ROWS_TRIED = 2000;
const TANK_LABEL =
  /^(\S+ ){0,2}(tank|display|frag|nano|reef|quarantine|qt|aquarium)( \w)?:?$/i;

/** Headings and the rows under them. A sheet may stack several. */
export interface Table extends Header {
  /** The index after its last row. */
  end: number;
  /** The line over its headings, or a photometer's sample location. */
  title?: string;
}

function continues(current: Header, next: Header) {
  if (strengthOf(next) < LIKELY) return false;
  if (strengthOf(next) === SURE || next.valueColumn !== undefined) return true;
  // A calculator beside the log names parameters too, but in other columns.
  return indexesOf(next.meanings, Boolean).some((at) => current.meanings[at]);
}

/** Takes the lines that introduce a table, and says where they start. */
function readPreamble(rows: Row[], headerAt: number) {
  let start = headerAt;
  let title: string | undefined;
  let location: string | undefined;
  for (let at = headerAt - 1; at >= Math.max(0, headerAt - 10); at -= 1) {
    const [first, second, ...rest] = (rows[at] ?? [])
      .filter((cell) => !isBlank(cell))
      .map(cellText);
    if (first === undefined) continue;
    const key = compactHeading(first);
    const isFact = /^(meter.*|samplelocation|tank|aquarium)$/.test(key);
    if (rest.length > 0 || startsWithDigit(first)) break;
    if (second !== undefined && !isFact) break;
    if (second === undefined) title ??= first;
    else if (!key.startsWith('meter')) location ??= second;
    start = at;
  }
  return {
    start,
    title: location ?? (withoutPeriod(title ?? '') || undefined),
  };
}

function sectionLabel(row: Row = []) {
  if (row.some(startsWithDigit)) return undefined;
  const [label, other] = row.filter((cell) => !isBlank(cell)).map(cellText);
  return label && !other && TANK_LABEL.test(label) ? label : undefined;
}

/** Under one row of headings, each tank's rows may follow a line with its name. */
function bySection(rows: Row[], table: Table): Table[] {
  const [first = table.end] = filledRows(rows, table.firstDataRow, 1);
  if (first >= table.end || !sectionLabel(rows[first])) return [table];
  const sections: Table[] = [];
  for (let at = first; at < table.end; at += 1) {
    const title = sectionLabel(rows[at]);
    if (!title) continue;
    const previous = sections.at(-1);
    if (previous) previous.end = at;
    sections.push({ ...table, title, firstDataRow: at + 1 });
  }
  return sections;
}

export function findTables(rows: Row[], first: Header, recognise: Recognise) {
  const { title } = readPreamble(rows, first.at);
  let current: Table = { ...first, title, end: rows.length };
  const tables = [current];
  let tried = 0;
  for (let at = first.firstDataRow; at < rows.length; at += 1) {
    const row = rows[at] ?? [];
    if (row.length < 2 || row.some(startsWithDigit)) continue;
    if (row.every(isBlank)) continue;
    const isRepeat = row.every((cell, c) => cell === rows[current.at]?.[c]);
    if (!isRepeat && (tried += 1) > MOST_ROWS_TRIED) continue;
    const header = isRepeat
      ? { ...current, at, firstDataRow: at + current.firstDataRow - current.at }
      : readHeader(rows, at, recognise);
    if (!header || !(isRepeat || continues(current, header))) continue;

    const preamble = readPreamble(rows, at);
    current.end = Math.max(current.firstDataRow, preamble.start);
    current = { ...header, title: preamble.title, end: rows.length };
    tables.push(current);
    at = header.firstDataRow - 1;
  }
  return tables.flatMap((table) => bySection(rows, table));
}

import { unescapeFormula } from '../../export/formulaGuard';
import { ANY_TIME, parseTimeCell } from '../dates/parseClock';
import { parseDate, withoutPeriod } from '../dates/parseDate';
import type { Role } from '../headings/roles';
import type { Origin } from '../plan';
import {
  cellText,
  isBlank,
  startsWithDigit,
  type Cell,
  type Row,
  type Sheet,
} from '../sheet';
import { indexesOf } from './header';
import { lab, UNNAMED_LAB } from './labs';
import type { LogEntry, Problem, Slot } from './log';
import type { Table } from './tables';

const LONGEST_NOTE = 4000;
const LONGEST_NAME = 60;
const DITTO = /^(["”〃]|''|ditto|idem)$/i;
const YES = /^(y|yes|true|1|x)$/i;

/** What is true of every row of a table, unless the row says otherwise. */
export interface TableFacts {
  sheet?: string;
  tank?: string;
  time?: string;
  origin?: Origin;
  problem?: Problem;
}

export function textOf(cell: Cell, longest: number) {
  if (cell === undefined || cell === '') return undefined;
  return unescapeFormula(cellText(cell)).slice(0, longest) || undefined;
}

function originOf(source: string, name = '', isLabColumn: boolean) {
  if (/^(controller|probe|apex)$/i.test(source)) {
    return { source: 'controller', name } as const;
  }
  if (/^(icp|lab)\b/i.test(source)) return name ? lab(name) : UNNAMED_LAB;
  const isLab = isLabColumn || /\b(lab|icp)\b|triton|fauna/i.test(name);
  return name && isLab && !source ? lab(name) : undefined;
}

/** A negative index would send the engine looking for a property. */
export const cellAt = (row: Row, at = -1) => (at < 0 ? undefined : row[at]);

/** A date written once covers the rows below it, while their times run one way. */
function dateCarrier() {
  let above: Cell;
  let lastTank: string | undefined;
  let [lastTime, direction] = [NaN, 0];
  return (date: Cell, timeCell: Cell, tank: string | undefined) => {
    const time = parseTimeCell(timeCell)?.sinceMidnight ?? NaN;
    const step = (tank === lastTank && Math.sign(time - lastTime)) || 0;
    const isDitto = !startsWithDigit(date) && DITTO.test(cellText(date));
    if (isDitto) direction = 0;
    else if (!isBlank(date)) {
      above = date;
      direction = 0;
    } else if (Number.isNaN(time) || step * direction < 0) above = undefined;
    else direction ||= step;
    lastTime = time;
    lastTank = tank;
    return above;
  };
}

function joined(row: Row, columns: number[], by: string, longest: number) {
  if (columns.length < 2) return textOf(cellAt(row, columns[0]), longest);
  const texts = columns.flatMap((at) => textOf(row[at], longest) ?? []);
  return texts.join(by).slice(0, longest) || undefined;
}

/** Reads what a row says besides its values. */
export function entryReader(
  { name, turnedAt }: Sheet,
  { roles, headings }: Table,
  { dateAt, timeAt, ...facts }: TableFacts & { dateAt: number; timeAt: number },
) {
  const all = (wanted: Role) => indexesOf(roles, (role) => role === wanted);
  const [tanksAt, notesAt] = [all('tank'), all('note')];
  const [[sourceAt], [originAt]] = [all('source'), all('origin')];
  const [[statusAt], [notDetectedAt]] = [all('status'), all('notDetected')];
  const halfAt =
    all('halfOfDay').find((at) => at > timeAt) ?? all('halfOfDay')[0];
  const isLabColumn = /^lab(?! or c)/i.test(headings[originAt ?? -1] ?? '');
  const carry = dateCarrier();
  const isMonthSheet = !withoutPeriod(name) && parseDate(`1 ${name}`);

  return (row: Row, index: number, slots: Slot[]): LogEntry => {
    let date = cellAt(row, dateAt);
    let time = cellAt(row, timeAt);
    if (isMonthSheet && /^\d\d?\.?$/.test(`${date}`)) date = `${date} ${name}`;
    if (halfAt !== undefined)
      time = `${cellText(time)} ${cellText(row[halfAt])}`;
    const tank = joined(row, tanksAt, ' ', LONGEST_NAME) ?? facts.tank;
    const source = cellAt(row, sourceAt);
    const by = cellAt(row, originAt);
    const byName = isBlank(by) ? undefined : textOf(by, LONGEST_NAME);
    const origin =
      (source || by) && originOf(cellText(source), byName, isLabColumn);
    return {
      row: (turnedAt ?? index) + 1,
      sheet: facts.sheet,
      cells: row,
      slots,
      date: carry(date, time, tank),
      time: facts.time ?? time,
      tank,
      note: joined(row, notesAt, '; ', LONGEST_NOTE),
      origin: origin || facts.origin,
      notDetected:
        notDetectedAt === undefined
          ? undefined
          : YES.test(cellText(row[notDetectedAt])),
      status: textOf(cellAt(row, statusAt), LONGEST_NAME),
      day: NaN,
      clock: ANY_TIME,
      takenAt: NaN,
      problem: undefined,
    };
  };
}

/** One lab writes "not detected" as three dashes, which is elsewhere a blank. */
export const holdsValue = (cell: Cell, entry: LogEntry) =>
  !isBlank(cell) ||
  entry.notDetected === true ||
  (cell === '---' && entry.origin !== undefined);

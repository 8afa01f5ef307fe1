import type { Catalogue, CustomDefinition } from '../../parameters/catalogue';
import type { Parameter } from '../../parameters/parameter';
import type { Unit } from '../../parameters/unit';
import type { Clock } from '../../time/zoned';
import type { ClockTime } from '../dates/parseClock';
import type { Meaning } from '../headings/meaning';
import type { Recognise } from '../headings/recognise';
import type { Role } from '../headings/roles';
import type { Pace } from '../pace';
import type { Answers, Origin, Place, Question, Skipped } from '../plan';
import type { Cell, Row } from '../sheet';

/** Where in a row a column's value is. */
export interface Slot {
  column: Column;
  at: number;
}

export interface Problem {
  code: 'noDate' | 'badDate' | 'future' | 'shifted' | 'notATest';
  reason: string;
}

/** One row's values, and the when and where that they share. */
export interface LogEntry extends Place {
  cells: Row;
  slots: Slot[];
  date: Cell;
  time: Cell;
  tank: string | undefined;
  note: string | undefined;
  origin: Origin | undefined;
  /** Absent when the file has no such column, and a lab's zero says it. */
  notDetected: boolean | undefined;
  /** A meter's remark, such as "Under Range". */
  status: string | undefined;
  day: number;
  clock: ClockTime;
  takenAt: number;
  /** Why the whole row is left out. */
  problem: Problem | undefined;
}

/** How a column's values become readings. */
export interface Taken {
  parameter: Parameter;
  unit: Unit;
  /** Who said which unit it is. */
  unitFrom: 'file' | 'keeper' | 'figures';
  /** The keeper picked its parameter, so it never yields to another column. */
  isChosen: boolean;
  /** Set when the parameter has yet to be created. */
  definition?: CustomDefinition;
  readings: number;
  /** Rows whose figures are imported, though far from a reef's. */
  unusualRows: number[];
}

/** The cells under one heading, or the values of rows that share a name and unit. */
export interface Column {
  id: string;
  heading: string;
  /** How many of its cells hold anything. */
  count: number;
  /** Some of them, spread over the rows that are sound. */
  cells: Cell[];
  meaning: Meaning | undefined;
  /** A parameter to create for it unless the keeper says otherwise. */
  unlisted?: { key?: string; label: string; unit: string };
  /** Among columns of one parameter, the lowest rank is preferred. */
  rank: number;
  /** Why it is left out unless the keeper says otherwise. */
  doubt?: string;
  /** Of its heading. Absent where each value has a row of its own. */
  place?: Place;
  /** The app's own export wrote it, so its unit is never second-guessed. */
  isExact?: boolean;
  /** Its values run along the heading's row. */
  runsAcross?: boolean;
  /** It ends up with one of these three. */
  role?: Role;
  taken?: Taken;
  whyLeftOut?: string;
}

/** A file's contents, whatever their shape was, and what reading them needs. */
export interface Log extends Clock {
  catalogue: Catalogue;
  recognise: Recognise;
  answers: Answers;
  /** Puts a question to the keeper, who may have answered it already. */
  ask: (question: Question, answer?: unknown) => void;
  /** The pace of the step that takes the work from one fraction to another. */
  step: (from: number, to: number) => Pace;
  entries: LogEntry[];
  columns: Map<string, Column>;
  skipped: Skipped[];
  remarks: Skipped[];
  /** Of the date and time columns. Absent when there is no date column. */
  dating?: { headings: string; isNamed: boolean };
}

export const choiceFor = ({ answers: { columns = {} } }: Log, id: string) =>
  Object.hasOwn(columns, id) ? columns[id] : undefined;

export function report(list: Skipped[], { row, sheet }: Place, reason: string) {
  list.push({ row, sheet, reason });
}

export function addCell(column: Column, cell: Cell, { problem }: LogEntry) {
  const count = column.count++;
  // From 128 on, the stride doubles whenever the count does, and every other cell goes.
  const stride = count < 128 ? 1 : 1 << (25 - Math.clz32(count));
  if ((count & (stride - 1)) !== 0) return;
  if (count === stride * 64 && stride > 1) {
    column.cells = column.cells.filter((_, at) => at % 2 === 0);
  }
  if (count === 0 || !problem) column.cells.push(cell);
}

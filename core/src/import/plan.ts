import type { CustomDefinition } from '../parameters/catalogue';
import type { StoredValue } from '../parameters/exactValue';
import type { Unit } from '../parameters/unit';
import type { ClockTime } from './dates/parseClock';
import type { DateOrder } from './dates/parseDate';
import type { Column } from './layout/log';

export type DecimalMark = '.' | ',';

/** As a column's parameter: leave it out, or make a parameter of its heading. */
export const LEAVE_OUT = ':leave-out';
export const NEW_PARAMETER = ':new';

/** As the sheet: read every log of the workbook. No sheet's name has a colon. */
export const ALL_SHEETS = ':all';

/** What the keeper can set a column to, besides a parameter. */
export const CHOSEN_ROLES = ['tank', 'date', 'time', 'note'] as const;

export interface ColumnChoice {
  paramKey?: string;
  unitId?: string;
  role?: (typeof CHOSEN_ROLES)[number];
}

/** What the keeper has said about a file. */
export interface Answers {
  sheet?: string;
  dateOrder?: DateOrder;
  /** Of the last row, where dates have none. */
  year?: number;
  /** `YYYY-MM-DD`. It dates a file that holds one sample. */
  sampleDate?: string;
  decimalMark?: DecimalMark;
  /** By column id. */
  columns?: Record<string, ColumnChoice>;
}

export type Question = { message: string } & (
  | { kind: 'sheet'; options: string[] }
  | { kind: 'dateOrder'; options: DateOrder[] }
  | { kind: 'year'; options: number[] }
  | { kind: 'sampleDate' | 'decimalMark' | 'dateColumn' }
  | { kind: 'tankColumn'; columnId: string }
  | { kind: 'unit'; columnId: string; paramKey: string; options: Unit[] }
);

/** A lab or a controller. A reading with no origin is a manual test. */
export interface Origin {
  source: 'icp' | 'controller';
  name: string;
}

export interface Place {
  /** As a spreadsheet numbers it, from 1. */
  row: number;
  /** Set where several sheets are read. */
  sheet?: string;
}

export interface ImportedReading extends StoredValue, Place {
  paramKey: string;
  takenAt: number;
  /** What the row says, in any time zone: midnight as if in UTC, and the time. */
  written: { day: number; clock: ClockTime };
  /** The file's name for the tank, where it has one. */
  tank?: string;
  note?: string;
  origin?: Origin;
  belowDetection?: boolean;
}

export interface Skipped extends Place {
  reason: string;
}

/** What an import would save. Nothing may be saved while a question is open. */
export interface ImportPlan {
  sheet: string;
  /** The sheets of a workbook that could be read. */
  sheets: string[];
  /** Open questions. */
  questions: Question[];
  /** Questions that have their answer, which the keeper may still change. */
  answered: Question[];
  columns: Column[];
  /** Oldest first. */
  readings: Iterable<ImportedReading> & { length: number };
  /** The tank names in the file; `''` stands for readings with none. */
  tanks: string[];
  newParameters: CustomDefinition[];
  skipped: Skipped[];
  /** About rows that are imported all the same. */
  remarks: Skipped[];
}

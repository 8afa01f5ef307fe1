import type { CustomDefinition } from '../parameters/catalogue';
import type { StoredValue } from '../parameters/exactValue';
import type { DateOrder } from './dates/parseDate';

export type DecimalMark = '.' | ',';

/** As a column's parameter: leave it out, or make a parameter of its heading. */
export const LEAVE_OUT = ':leave-out';
export const NEW_PARAMETER = ':new';

export interface ColumnChoice {
  paramKey: string;
  unitId?: string;
}

/** What the keeper has said about a file. */
export interface Answers {
  sheet?: string;
  dateOrder?: DateOrder;
  /** `YYYY-MM-DD`. It dates a file that holds one sample. */
  sampleDate?: string;
  decimalMark?: DecimalMark;
  /** By column id. */
  columns?: Record<string, ColumnChoice>;
}

export type Question = { message: string } & (
  | { kind: 'sheet'; options: string[] }
  | { kind: 'dateOrder'; options: DateOrder[] }
  | { kind: 'sampleDate' }
  | { kind: 'decimalMark' }
  | { kind: 'unit'; columnId: string; paramKey: string; options: UnitOption[] }
);

export interface UnitOption {
  id: string;
  name: string;
}

/** A lab or a controller. A reading with no origin is a manual test. */
export interface Origin {
  source: 'icp' | 'controller';
  name: string;
}

export interface ImportedReading extends StoredValue {
  paramKey: string;
  takenAt: number;
  row: number;
  /** The file's name for the tank, where it has one. */
  tank?: string;
  note?: string;
  origin?: Origin;
  belowDetection?: boolean;
}

export interface Skipped {
  /** As a spreadsheet numbers it, from 1. */
  row: number;
  reason: string;
}

export interface ColumnSummary {
  id: string;
  heading: string;
  examples: string[];
  readings: number;
  /** Rows whose figures are imported, though far from a reef's. */
  unusualRows: number[];
  /** Absent when the column is left out. */
  taken?: {
    paramKey: string;
    label: string;
    unit: UnitOption;
    units: UnitOption[];
    /** The file names no unit, and the figures suggest this one. */
    isUnitInferred: boolean;
    isNew: boolean;
  };
  whyLeftOut?: string;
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
  columns: ColumnSummary[];
  /** Oldest first. */
  readings: Iterable<ImportedReading> & { length: number };
  /** The tank names in the file; `''` stands for readings with none. */
  tanks: string[];
  newParameters: CustomDefinition[];
  skipped: Skipped[];
}

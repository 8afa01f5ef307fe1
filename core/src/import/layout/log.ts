import type { DateOrder } from '../dates/parseDate';
import type { Meaning } from '../headings/meaning';
import type { Origin, Skipped } from '../plan';
import type { Cell, Row } from '../sheet';
import type { Sample } from './sample';

/** Where in a row a column's value is. */
export interface Slot {
  column: Column;
  at: number;
}

/** One row's values, and the when and where that they share. */
export interface Entry {
  row: number;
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
  takenAt: number;
  /** Why the whole row is left out. */
  problem: string | undefined;
}

/**
 * The values under one heading or, where a file has a row per reading, the
 * values that share a parameter name and a unit.
 */
export interface Column {
  id: string;
  heading: string;
  meaning: Meaning | undefined;
  /** A parameter to create for it unless the keeper says otherwise. */
  unlisted?: { key?: string; label: string; unit: string };
  /** Among columns of one parameter, the lowest rank is preferred. */
  rank: number;
  /** Why it is left out unless the keeper says otherwise. */
  doubt?: string;
  /** Of its heading, from 1. Absent where each value has a row of its own. */
  place?: { row: number; column: number };
  /** The app's own export wrote it, so its unit is never second-guessed. */
  isExact?: boolean;
  /** Its values run along the heading's row. */
  runsAcross?: boolean;
  sample: Sample;
}

/** A sheet's contents, whatever their shape was. */
export interface Log {
  entries: Entry[];
  columns: Column[];
  skipped: Skipped[];
  hasDates: boolean;
  /** One lab report or undated test, which the keeper may date. */
  isOneSample: boolean;
  countsAreDates: boolean;
  /** Ahead of UTC, from a heading such as `Time (GMT-05:00)`. */
  statedOffset?: number;
  /** From a heading such as `Date (DD/MM/YYYY)`. */
  statedOrder?: DateOrder;
}

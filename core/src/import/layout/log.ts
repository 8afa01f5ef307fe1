import type { DateOrder } from '../dates/parseDate';
import type { Meaning } from '../headings/meaning';
import type { Origin, Skipped } from '../plan';
import type { Cell } from '../sheet';

/** The when and where that the values of one row share. */
export interface Entry {
  row: number;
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
  /** Whether any of its cells has been read or reported. */
  isAccountedFor: boolean;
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
  cells: Cell[];
  entries: Entry[];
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
  isInUtc: boolean;
  /** From a heading such as `Date (DD/MM/YYYY)`. */
  statedOrder?: DateOrder;
}

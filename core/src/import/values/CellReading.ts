import type { Column, Entry } from '../layout/log';
import type { ImportedReading } from '../plan';
import type { Figure } from './readValue';
import type { TakenColumn } from './settleColumn';

export const rowOf = ({ runsAcross, place }: Column, entry: Entry) =>
  runsAcross && place ? place.row : entry.row;

/**
 * A reading as a view of its row, its column and its figure. Copying their
 * fields into each of a file's readings would double the time of an import.
 */
export class CellReading implements ImportedReading {
  constructor(
    readonly from: TakenColumn,
    private readonly entry: Entry,
    /** Absent for "not detected". */
    private readonly figure: Figure | undefined,
  ) {}

  get paramKey() {
    return this.from.parameter.key;
  }
  get value() {
    return this.figure?.value ?? 0;
  }
  get entered() {
    return this.figure?.entered;
  }
  get isUnusual() {
    return this.figure?.isUsual === false;
  }
  get belowDetection() {
    return !this.figure;
  }
  get takenAt() {
    return this.entry.takenAt;
  }
  get row() {
    return rowOf(this.from.column, this.entry);
  }
  get tank() {
    return this.entry.tank;
  }
  get note() {
    return this.entry.note;
  }
  get origin() {
    return this.entry.origin;
  }
}

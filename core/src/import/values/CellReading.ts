import { isWithin } from '../../parameters/targets';
import type { Column, Entry } from '../layout/log';
import type { ImportedReading } from '../plan';
import type { Figure } from './readValue';
import type { TakenColumn } from './settleColumn';

export const rowOf = ({ runsAcross, place }: Column, entry: Entry) =>
  runsAcross && place ? place.row : entry.row;

/** A reading as a view of its row, its column and its figure. */
export class CellReading implements ImportedReading {
  constructor(
    readonly from: TakenColumn,
    readonly entry: Entry,
    /** Absent for "not detected". */
    readonly figure: Figure | undefined,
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
    return !(this.figure?.isUsual ?? isWithin(0, this.from.parameter.usual));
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

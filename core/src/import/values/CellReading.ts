import type { LogEntry } from '../layout/log';
import type { ImportedReading } from '../plan';
import type { Figure, TakenColumn } from './readValue';

/** A reading as a view of its column, its row and its figure. */
export class CellReading implements ImportedReading {
  constructor(
    readonly column: TakenColumn,
    readonly written: LogEntry,
    /** Absent for "not detected". */
    readonly figure?: Figure,
  ) {}

  get paramKey() {
    return this.column.taken.parameter.key;
  }
  get value() {
    return this.figure?.value ?? 0;
  }
  get entered() {
    return this.figure?.entered;
  }
  get belowDetection() {
    return !this.figure;
  }
  get takenAt() {
    return this.written.takenAt;
  }
  get row() {
    return (this.column.runsAcross ? this.column.place! : this.written).row;
  }
  get sheet() {
    return this.written.sheet;
  }
  get tank() {
    return this.written.tank;
  }
  get note() {
    return this.written.note;
  }
  get origin() {
    return this.written.origin;
  }
}

/**
 * Readings as three lists of shared parts. Keeping an object for each nearly
 * doubles an import's time, in garbage collection.
 */
export class ReadingList {
  length = 0;
  readonly columns: TakenColumn[];
  private readonly entries: LogEntry[];
  private readonly figures: (Figure | undefined)[];

  constructor(most: number) {
    this.columns = new Array<TakenColumn>(most);
    this.entries = new Array<LogEntry>(most);
    this.figures = new Array<Figure | undefined>(most);
  }

  put({ column, written, figure }: CellReading, at = this.length++) {
    this.columns[at] = column;
    this.entries[at] = written;
    this.figures[at] = figure;
  }

  at(at: number) {
    return new CellReading(
      this.columns[at]!,
      this.entries[at]!,
      this.figures[at],
    );
  }

  *[Symbol.iterator]() {
    for (let at = 0; at < this.length; at += 1) yield this.at(at);
  }
}

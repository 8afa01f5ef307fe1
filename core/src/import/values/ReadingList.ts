import type { Entry } from '../layout/log';
import { CellReading } from './CellReading';
import type { Figure } from './readValue';
import type { TakenColumn } from './settleColumn';

/**
 * Readings as three lists of shared parts. An object for each would keep the
 * garbage collector busy for longer than the rest of an import takes.
 */
export class ReadingList {
  length = 0;
  private readonly columns: TakenColumn[];
  private readonly entries: Entry[];
  private readonly figures: (Figure | undefined)[];

  constructor(expected: number) {
    this.columns = new Array<TakenColumn>(expected);
    this.entries = new Array<Entry>(expected);
    this.figures = new Array<Figure | undefined>(expected);
  }

  /** Adds a reading, or puts it in the place of the one at `index`. */
  put(from: TakenColumn, entry: Entry, figure?: Figure, index = this.length++) {
    this.columns[index] = from;
    this.entries[index] = entry;
    this.figures[index] = figure;
  }

  at(index: number) {
    return new CellReading(
      this.columns[index]!,
      this.entries[index]!,
      this.figures[index],
    );
  }

  *[Symbol.iterator]() {
    for (let index = 0; index < this.length; index += 1) yield this.at(index);
  }
}

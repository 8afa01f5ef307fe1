import { groupBy } from '@reef/core/groupBy';
import type { RecordKind } from '@reef/core/records/kinds';
import type { Change } from '@reef/core/sync/protocol';
import { DAY } from '@reef/core/time/zoned';
import { StoreError } from '../errors';
import { inSlices } from '../pace';
import {
  blocksBetween,
  blocksOf,
  dropBlocks,
  editBlocks,
  readBlocks,
  total,
  type Edit,
} from './blocks';
import { addHints, readHints, type Hint } from './idIndex';
import {
  dayNumber,
  splitChange,
  timeOf,
  type Entry,
  type Label,
  type Queued,
  type Shelf,
} from './rows';
import { dropSeries, updateDays, updateHead } from './series';
import type { Transaction } from './transaction';

const FORMAT = 1;

interface Catalogue {
  format: number;
  shelvesMade: number;
  shelves: Shelf[];
  deletedTanks: string[];
}

interface Staged {
  edits: Edit[];
  /** The starts of the days whose summaries the edits outdate. */
  days: Set<number>;
}

const nameOf = ({ kind, shared }: Label) =>
  shared
    ? `${kind} ${shared.tankId} ${shared.source} ${shared.controllerId} ${shared.paramKey}`
    : kind;

/**
 * The records, for the length of one transaction. Each kind, tank and series
 * has a shelf: rows in time order, stored a block at a time.
 */
export class Ledger {
  readonly changedKinds = new Set<RecordKind>();
  private readonly shelvesByName: Map<string, Shelf>;
  private readonly staged = new Map<Shelf, Staged>();
  private hints: Hint[] = [];

  private constructor(
    readonly tx: Transaction,
    private readonly catalogue: Catalogue,
  ) {
    this.shelvesByName = new Map(
      catalogue.shelves.map((shelf) => [nameOf(shelf), shelf]),
    );
  }

  static async open(tx: Transaction) {
    const catalogue = (await tx.get<Catalogue>('catalogue')) ?? {
      format: FORMAT,
      shelvesMade: 0,
      shelves: [],
      deletedTanks: [],
    };
    if (catalogue.format > FORMAT) {
      throw new StoreError(
        'A newer version of the app saved these records. Reload or update it.',
      );
    }
    return new Ledger(tx, catalogue);
  }

  get shelves() {
    return [...this.shelvesByName.values()];
  }

  get deletedTanks() {
    return this.catalogue.deletedTanks;
  }

  async find(ids: string[]) {
    return this.follow(await readHints(this.tx, ids));
  }

  /** Like `find`, but skips the index for records that are where expected. */
  async findVersions(changes: Change[]) {
    const found = await this.follow(
      changes
        .filter(({ deleted }) => !deleted)
        .map((change) => ({
          id: change.id,
          shelf:
            this.shelvesByName.get(nameOf(splitChange(change).label))?.number ??
            -1,
          day: dayNumber(timeOf(change)),
        })),
    );
    const missing = changes.map(({ id }) => id).filter((id) => !found.has(id));
    for (const [id, entry] of await this.find(missing)) found.set(id, entry);
    return found;
  }

  private async follow(hints: Hint[]) {
    const found = new Map<string, Entry>();
    const byShelf = groupBy(hints, (hint) => hint.shelf);
    for (const shelf of this.shelves) {
      const shelfHints = byShelf.get(shelf.number);
      if (!shelfHints) continue;
      const blocks = await blocksOf(this.tx, shelf);
      const holders = [...new Set(shelfHints.map(({ day }) => day))].flatMap(
        (day) => blocksBetween(blocks, day * DAY, (day + 1) * DAY),
      );
      const wanted = new Set(shelfHints.map(({ id }) => id));
      for (const rows of await readBlocks(this.tx, [...new Set(holders)])) {
        for (const row of rows) {
          if (wanted.has(row.id)) found.set(row.id, { shelf, row });
        }
      }
    }
    return found;
  }

  /** Stages a version in place of `previous`. Reads see it after `flush`. */
  put(change: Change, queued: Queued | undefined, previous?: Entry): Entry {
    const { label, own } = splitChange(change);
    const shelf = this.shelfFor(label);
    const { id, updatedAt } = change;
    // A marker keeps its record's time, so a mass delete syncs block by block.
    const at = !own && previous ? previous.row.at : timeOf(change);
    const row = { id, at, updatedAt, own, queued };
    if (previous) this.remove(previous);
    this.stage(shelf, { id, at, row }, true);
    const day = dayNumber(at);
    if (previous?.shelf !== shelf || dayNumber(previous.row.at) !== day) {
      this.hints.push({ id, shelf: shelf.number, day });
    }
    return { shelf, row };
  }

  /** Stages a change of a row's place in the queue, and of nothing else. */
  mark({ shelf, row: old }: Entry, queued: Queued | undefined): Entry {
    const row = { ...old, queued };
    this.stage(shelf, { id: row.id, at: row.at, row }, false);
    return { shelf, row };
  }

  remove({ shelf, row: { id, at } }: Entry) {
    this.stage(shelf, { id, at }, true);
  }

  async dropShelf(shelf: Shelf) {
    await dropBlocks(this.tx, shelf);
    await dropSeries(this.tx, shelf);
    this.staged.delete(shelf);
    this.shelvesByName.delete(nameOf(shelf));
    this.changedKinds.add(shelf.kind);
  }

  async flush() {
    for (const [shelf, { edits, days }] of this.staged) {
      const blocks = await editBlocks(this.tx, shelf, edits);
      shelf.pending = total(blocks, 'pending');
      shelf.failed = total(blocks, 'failed');
      if (shelf.kind === 'reading' && shelf.shared) {
        await updateHead(this.tx, shelf, blocks);
        await updateDays(this.tx, shelf, blocks, days);
      }
    }
    await inSlices(this.hints, (hints) => addHints(this.tx, hints));
    this.staged.clear();
    this.hints = [];
    if (this.changedKinds.size > 0) {
      this.tx.set('catalogue', { ...this.catalogue, shelves: this.shelves });
    }
  }

  private stage(shelf: Shelf, edit: Edit, changesData: boolean) {
    let staged = this.staged.get(shelf);
    if (!staged) {
      staged = { edits: [], days: new Set() };
      this.staged.set(shelf, staged);
      this.changedKinds.add(shelf.kind);
    }
    staged.edits.push(edit);
    if (changesData) staged.days.add(dayNumber(edit.at) * DAY);
  }

  private shelfFor(label: Label) {
    const name = nameOf(label);
    let shelf = this.shelvesByName.get(name);
    if (!shelf) {
      const number = this.catalogue.shelvesMade++;
      // Through JSON, to shed the fields that are `undefined`.
      const stored: Label = JSON.parse(JSON.stringify(label));
      shelf = { ...stored, number, pending: 0, failed: 0 };
      this.shelvesByName.set(name, shelf);
    }
    return shelf;
  }
}

import type { RecordKind } from '@reef/core/records/kinds';
import type { Fields } from '@reef/core/sync/parts';
import type { Change } from '@reef/core/sync/protocol';
import { mend } from '@reef/core/sync/versions';
import { DAY } from '@reef/core/time/zoned';
import { inSlices } from '../pace';
import type { Dropped } from '../recordStore';
import {
  blocksOf,
  dropBlocks,
  editBlocks,
  readBlocks,
  total,
  type Edit,
} from './blocks';
import { addPointers, readPointers, type Pointer } from './idIndex';
import { followPointers } from './lookup';
import { MANIFEST_KEY, readManifest, type Manifest } from './manifest';
import {
  changeOf,
  dayNumber,
  layoutOf,
  splitChange,
  timeOf,
  type StoredRecord,
  type PartitionKey,
  type Queued,
  type Partition,
} from './rows';
import { dropSeries, updateDays, updateHead } from './series';
import type { Transaction } from './transaction';

interface Staged {
  edits: Edit[];
  /** The starts of the days whose summaries the edits outdate. */
  days: Set<number>;
}

const nameOf = ({ kind, shared }: PartitionKey) =>
  shared
    ? `${kind} ${shared.tankId} ${shared.source} ${shared.controllerId} ${shared.paramKey}`
    : kind;

/**
 * The records, for the length of one transaction. Each kind, tank and series
 * has a partition: rows in time order, stored a block at a time.
 */
export class RecordTable {
  readonly changedKinds = new Set<RecordKind>();
  /** What deletes made elsewhere have taken in this transaction. */
  readonly dropped: Dropped[] = [];
  private readonly partitionsByName: Map<string, Partition>;
  private readonly staged = new Map<Partition, Staged>();
  private pointers: Pointer[] = [];

  private constructor(
    readonly tx: Transaction,
    private readonly manifest: Manifest,
  ) {
    this.partitionsByName = new Map(
      manifest.partitions.map((partition) => [nameOf(partition), partition]),
    );
  }

  static async open(tx: Transaction) {
    return new RecordTable(tx, await readManifest(tx));
  }

  get partitions() {
    return [...this.partitionsByName.values()];
  }

  get deletedTanks() {
    return this.manifest.deletedTanks;
  }

  get editCount() {
    return this.manifest.editCount;
  }

  countEdit() {
    this.manifest.editCount += 1;
  }

  async find(ids: string[]) {
    return followPointers(this, await readPointers(this.tx, ids));
  }

  /** Like `find`, but skips the index for records that are where expected. */
  async findVersions(changes: Change[]) {
    const found = await followPointers(
      this,
      changes
        .filter(({ deleted }) => !deleted)
        .map((change) => ({
          id: change.id,
          partition:
            this.partitionsByName.get(nameOf(splitChange(change).key))
              ?.number ?? -1,
          day: dayNumber(timeOf(change)),
        })),
    );
    const missing = changes.map(({ id }) => id).filter((id) => !found.has(id));
    for (const [id, record] of await this.find(missing)) found.set(id, record);
    return found;
  }

  /** Stages a version in place of `previous`. Reads see it after `flush`. */
  put(
    change: Change,
    queued: Queued | undefined,
    previous?: StoredRecord,
  ): StoredRecord {
    const { key, own } = splitChange(change);
    const partition = this.partitionFor(key);
    const { id, updatedAt, fieldStamps } = change;
    // A marker keeps its record's time, so a mass delete syncs block by block.
    const at = !own && previous ? previous.row.at : timeOf(change);
    const row = { id, at, updatedAt, own, fieldStamps, queued };
    if (previous) this.remove(previous);
    this.stage(partition, { id, at, row }, true);
    const day = dayNumber(at);
    if (
      previous?.partition !== partition ||
      dayNumber(previous.row.at) !== day
    ) {
      this.pointers.push({ id, partition: partition.number, day });
    }
    return { partition, row };
  }

  /** Stages a version made on this device, and so one to be sent. */
  requeue(previous: StoredRecord | undefined, change: Change) {
    const queued = previous?.row.queued;
    const base = queued ? queued.base : previous && changeOf(previous);
    return this.put(change, { base }, previous);
  }

  mend(record: StoredRecord, fields: Fields) {
    const base = record.row.queued?.base;
    return this.requeue(record, mend(changeOf(record), fields, base));
  }

  /** Stages a change of a row's place in the queue, and of nothing else. */
  mark(
    { partition, row: old }: StoredRecord,
    queued: Queued | undefined,
  ): StoredRecord {
    const row = { ...old, queued };
    this.stage(partition, { id: row.id, at: row.at, row }, false);
    return { partition, row };
  }

  remove({ partition, row: { id, at } }: StoredRecord) {
    this.stage(partition, { id, at }, true);
  }

  /** Every record of a partition, oldest first. */
  async scan(partition: Partition) {
    const blocks = await readBlocks(
      this.tx,
      await blocksOf(this.tx, partition),
    );
    return blocks.flat().map((row): StoredRecord => ({ partition, row }));
  }

  async dropPartition(partition: Partition) {
    await dropBlocks(this.tx, partition);
    await dropSeries(this.tx, partition);
    this.staged.delete(partition);
    this.partitionsByName.delete(nameOf(partition));
    this.changedKinds.add(partition.kind);
  }

  async flush() {
    for (const [partition, { edits, days }] of this.staged) {
      const blocks = await editBlocks(this.tx, partition, edits);
      partition.pending = total(blocks, 'pending');
      partition.failed = total(blocks, 'failed');
      if (partition.kind === 'reading' && partition.shared) {
        await updateHead(this.tx, partition, blocks);
        await updateDays(this.tx, partition, blocks, days);
      }
    }
    await inSlices(this.pointers, (pointers) => addPointers(this.tx, pointers));
    this.staged.clear();
    this.pointers = [];
    if (this.changedKinds.size > 0) {
      this.tx.set(MANIFEST_KEY, {
        ...this.manifest,
        partitions: this.partitions,
      });
    }
  }

  private stage(partition: Partition, edit: Edit, changesData: boolean) {
    let staged = this.staged.get(partition);
    if (!staged) {
      staged = { edits: [], days: new Set() };
      this.staged.set(partition, staged);
      this.changedKinds.add(partition.kind);
    }
    staged.edits.push(edit);
    if (changesData) staged.days.add(dayNumber(edit.at) * DAY);
  }

  private partitionFor(key: PartitionKey) {
    const name = nameOf(key);
    let partition = this.partitionsByName.get(name);
    if (!partition) {
      const number = this.manifest.partitionsMade++;
      // Through JSON, to shed the fields that are `undefined`.
      const stored: PartitionKey = JSON.parse(JSON.stringify(key));
      partition = {
        ...stored,
        number,
        layout: layoutOf(key),
        pending: 0,
        failed: 0,
      };
      this.partitionsByName.set(name, partition);
    }
    return partition;
  }
}

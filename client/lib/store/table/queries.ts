import type { RecordKind } from '@reef/core/records/kinds';
import { PARENTS_FIRST } from '@reef/core/records/references';
import type { ListQuery, Saved, SeriesHead, SeriesKey } from '../recordStore';
import { blocksBetween, blocksOf, readBlocks, type Block } from './blocks';
import type { RecordTable } from './recordTable';
import {
  byPosition,
  dataOf,
  type StoredRecord,
  type Partition,
  type QueueCounts,
} from './rows';
import { headKey, type Head } from './series';

const SHARED_FIELDS = ['tankId', 'paramKey', 'source', 'controllerId'] as const;

type Filter = ListQuery & Partial<SeriesKey>;

export function savedOf<K extends RecordKind>(record: StoredRecord) {
  const { id, queued } = record.row;
  const sync = queued ? (queued.error ? 'failed' : 'pending') : 'synced';
  return Object.assign(dataOf(record), { id, sync }) as unknown as Saved<K>;
}

export const partitionsFor = (
  table: RecordTable,
  kind: RecordKind,
  filter: Filter,
) =>
  table.partitions.filter(
    ({ shared, ...partition }) =>
      partition.kind === kind &&
      shared &&
      SHARED_FIELDS.every(
        (field) =>
          filter[field] === undefined || filter[field] === shared[field],
      ),
  );

/** Reads blocks from the newest back, and only as far as the limit needs. */
export async function newestFirst(
  table: RecordTable,
  partitions: Partition[],
  { from = -Infinity, to = Infinity, limit = Infinity }: ListQuery,
) {
  const directories = await Promise.all(
    partitions.map((partition) => blocksOf(table.tx, partition)),
  );
  const candidates = partitions.flatMap((partition, index) =>
    blocksBetween(directories[index]!, from, to).map((block) => ({
      partition,
      block,
    })),
  );
  const horizon = timeCovering(
    candidates.map(({ block }) => block).filter(({ lastAt }) => lastAt < to),
    limit,
  );
  const needed = candidates.filter(({ block }) => block.lastAt >= horizon);
  const contents = await readBlocks(
    table.tx,
    needed.map(({ block }) => block),
  );
  const earliest = Math.max(from, horizon);
  return needed
    .flatMap(({ partition }, index) =>
      contents[index]!.filter(({ at }) => at >= earliest && at < to).map(
        (row): StoredRecord => ({ partition, row }),
      ),
    )
    .sort((a, b) => byPosition(b.row, a.row))
    .slice(0, limit);
}

/** A time from which the blocks are sure to hold `count` rows. */
function timeCovering(blocks: Block[], count: number) {
  let covered = 0;
  for (const block of blocks.sort((a, b) => b.at - a.at)) {
    covered += block.count;
    if (covered >= count) return block.at;
  }
  return -Infinity;
}

export async function readHeads(table: RecordTable, tankId: string) {
  const partitions = partitionsFor(table, 'reading', { tankId });
  const heads = await table.tx.getMany<Head>(partitions.map(headKey));
  return partitions.flatMap((partition, index): SeriesHead[] => {
    const head = heads[index];
    if (!head) return [];
    const { tankId: _, ...series } = partition.shared!;
    const newest = savedOf<'reading'>({ partition, row: head.newest });
    return [{ ...(series as SeriesKey), ...head, newest }];
  });
}

const hasQueued = ({ pending, failed }: QueueCounts) => pending + failed > 0;

/** The records that the server has yet to accept. */
export async function queuedRecords(
  table: RecordTable,
  partitions: Partition[],
  isWanted: (block: Block) => boolean = hasQueued,
) {
  const records: StoredRecord[] = [];
  for (const partition of partitions.filter(hasQueued)) {
    const blocks = (await blocksOf(table.tx, partition)).filter(isWanted);
    for (const rows of await readBlocks(table.tx, blocks)) {
      for (const row of rows) if (row.queued) records.push({ partition, row });
    }
  }
  return records;
}

export const isTankMarkers = ({ kind, shared }: Partition) =>
  kind === 'tank' && !shared;

/**
 * Parents go before their children, and a tank's delete after everything that
 * may be leaving the tank, so that a push can stop anywhere.
 */
export function inSendingOrder(partitions: Partition[]) {
  const rank = (partition: Partition) =>
    isTankMarkers(partition)
      ? PARENTS_FIRST.length
      : PARENTS_FIRST.indexOf(partition.kind);
  return [...partitions].sort((a, b) => rank(a) - rank(b));
}

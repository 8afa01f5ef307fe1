import type { Change } from '@reef/core/sync/protocol';
import { mapStamps, stampOf } from '@reef/core/sync/versions';
import { SERVER_OWNED_KINDS } from '@reef/core/records/kinds';
import type { TableAccess } from './table/access';
import { blocksOf } from './table/blocks';
import { inSendingOrder, isTankMarkers, queuedRecords } from './table/queries';
import type { RecordTable } from './table/recordTable';
import { changeOf, type Partition, type QueueCounts } from './table/rows';

const BLOCKS_PER_READ = 16;

export const countQueue = ({ partitions }: RecordTable) =>
  partitions.reduce<QueueCounts>(
    (sum, { pending, failed }) => ({
      pending: sum.pending + pending,
      failed: sum.failed + failed,
    }),
    { pending: 0, failed: 0 },
  );

async function planReads(table: RecordTable) {
  const steps: { partition: Partition; keys: string[] }[] = [];
  const waiting = table.partitions.filter(({ pending }) => pending > 0);
  for (const partition of inSendingOrder(waiting)) {
    const blocks = await blocksOf(table.tx, partition);
    const keys = blocks.filter((b) => b.pending > 0).map((b) => b.key);
    while (keys.length > 0) {
      steps.push({ partition, keys: keys.splice(0, BLOCKS_PER_READ) });
    }
  }
  return { steps, edits: table.editCount };
}

/** One pass over the queue, a few thousand at a time. */
export async function* readQueue({ read }: TableAccess) {
  const { steps, edits } = await read(planReads);
  for (const { partition, keys } of steps) {
    yield await read(async (table): Promise<Change[]> => {
      // An edit since the plan may be a move out of one of these tanks.
      if (isTankMarkers(partition) && table.editCount !== edits) return [];
      const records = await queuedRecords(table, [partition], ({ key }) =>
        keys.includes(key),
      );
      return records.filter(({ row }) => !row.queued?.error).map(changeOf);
    });
  }
}

/** Moves the stamps that this device has made, and none that it pulled. */
export async function restampQueue(
  table: RecordTable,
  move: (stamp: number) => number,
) {
  for (const record of await queuedRecords(table, table.partitions)) {
    const { queued } = record.row;
    if (queued?.resent) continue;
    const pulledUpTo = queued?.base ? stampOf(queued.base) : 0;
    const moved = mapStamps(changeOf(record), (stamp) =>
      stamp > pulledUpTo ? move(stamp) : stamp,
    );
    table.put(moved, queued, record);
  }
}

/** A commit for each partition, to keep a long history out of memory. */
export async function queueEverything({ read, change }: TableAccess) {
  for (const { number } of await read(({ partitions }) => partitions)) {
    await change(async (table) => {
      const partition = table.partitions.find((one) => one.number === number);
      if (!partition) return;
      if (SERVER_OWNED_KINDS.includes(partition.kind)) {
        return table.dropPartition(partition);
      }
      for (const record of await table.scan(partition)) {
        // No base stays: what the server has now may not descend from it.
        const { resent } = record.row.queued ?? { resent: true };
        table.mark(record, { resent });
      }
    });
  }
}

import { RECORD_KINDS, SERVER_OWNED_KINDS } from '@reef/core/records/kinds';
import type { Change, PullReply, PushResult } from '@reef/core/sync/protocol';
import type { TableAccess } from './table/access';
import { blocksOf, readBlocks } from './table/blocks';
import type { RecordTable } from './table/recordTable';
import { queuedRecords } from './table/queries';
import { changeOf, type StoredRecord, type QueueCounts } from './table/rows';
import { deletesTank, isInDeletedTank, noteTankDeleted } from './table/tanks';
import { CLOCK_OFFSET_KEY } from './localWrites';

const CURSOR_KEY = 'sync/cursor';
const BLOCKS_PER_READ = 16;

/** Takes a version from the server, unless a newer one waits in the queue. */
function receive(
  table: RecordTable,
  change: Change,
  held: StoredRecord | undefined,
) {
  const queued = held?.row.queued;
  // A deleted tank brings a marker for every reading, and its own stands for all.
  if (!held && change.deleted && change.type === 'reading') return undefined;
  if (deletesTank(change)) {
    noteTankDeleted(table, change.id);
  } else if (held && queued && outranks(held, change)) {
    return table.mark(held, { ...queued, base: change });
  }
  return adopt(table, change, held);
}

const outranks = (held: StoredRecord, change: Change) =>
  deletesTank(changeOf(held)) ||
  Date.parse(held.row.updatedAt) >= Date.parse(change.updatedAt);

function adopt(
  table: RecordTable,
  change: Change,
  held: StoredRecord | undefined,
) {
  if (deletesTank(change)) noteTankDeleted(table, change.id);
  if (!isInDeletedTank(table, change)) {
    return table.put(change, undefined, held);
  }
  // A tank's own marker outlives any version that arrives late.
  if (change.type === 'tank') return held;
  if (held) table.remove(held);
  return undefined;
}

/**
 * The server pulls back a stamp from a wrong clock, and it may then lose to the
 * very version that it edits. Such a write is stamped again and sent again.
 */
const lostByClock = (sent: Change, current: Change) =>
  !deletesTank(current) &&
  Date.parse(current.updatedAt) < Date.parse(sent.updatedAt);

function settle(
  table: RecordTable,
  sent: Change,
  result: PushResult,
  held?: StoredRecord,
) {
  const { status, error, current } = result;
  if (!held?.row.queued || held.row.updatedAt !== sent.updatedAt) {
    if (status !== 'rejected') receive(table, current ?? sent, held);
  } else if (status === 'rejected') {
    table.mark(held, {
      ...held.row.queued,
      error: error ?? { code: 'rejected', message: 'The server refused it.' },
    });
  } else if (status === 'stale' && current && lostByClock(sent, current)) {
    const updatedAt = new Date(Date.parse(current.updatedAt) + 1).toISOString();
    table.put({ ...sent, updatedAt }, { base: current }, held);
  } else if (current) {
    adopt(table, current, held);
  } else {
    table.mark(held, undefined);
  }
}

export type Replica = ReturnType<typeof createReplica>;

/** The store as the sync engine sees it. */
export function createReplica({ read, change }: TableAccess) {
  return {
    cursor: () => read(({ tx }) => tx.get<string>(CURSOR_KEY)),

    setCursor: (cursor: string) =>
      change(({ tx }) => tx.set(CURSOR_KEY, cursor)),

    counts: () =>
      read(({ partitions }) =>
        partitions.reduce<QueueCounts>(
          (sum, partition) => ({
            pending: sum.pending + partition.pending,
            failed: sum.failed + partition.failed,
          }),
          { pending: 0, failed: 0 },
        ),
      ),

    /** One pass over the queue, a few thousand at a time, tanks first. */
    async *pending() {
      const plan = await read(async (table) => {
        const partitions = table.partitions
          .filter(({ pending }) => pending > 0)
          .sort(
            (a, b) =>
              RECORD_KINDS.indexOf(a.kind) - RECORD_KINDS.indexOf(b.kind),
          );
        const steps = [];
        for (const partition of partitions) {
          const blocks = await blocksOf(table.tx, partition);
          const keys = blocks.filter((b) => b.pending > 0).map((b) => b.key);
          while (keys.length > 0) {
            steps.push({ partition, keys: keys.splice(0, BLOCKS_PER_READ) });
          }
        }
        return steps;
      });
      for (const { partition, keys } of plan) {
        const records = await read((table) =>
          queuedRecords(table, partition, ({ key }) => keys.includes(key)),
        );
        yield records.filter(({ row }) => !row.queued?.error).map(changeOf);
      }
    },

    /** Records the server's answers, which are in the order of `sent`. */
    acknowledge: (sent: Change[], results: PushResult[]) =>
      change(async (table) => {
        const held = await table.findVersions(sent);
        sent.forEach((one, index) =>
          settle(table, one, results[index]!, held.get(one.id)),
        );
      }),

    /** Stores a page and its cursor together. */
    applyPage: ({ changes, cursor }: PullReply) =>
      change(async (table) => {
        const held: Map<string, StoredRecord | undefined> = await table.find(
          changes.map(({ id }) => id),
        );
        for (const one of changes) {
          held.set(one.id, receive(table, one, held.get(one.id)));
        }
        if ((await table.tx.get(CURSOR_KEY)) !== cursor) {
          table.tx.set(CURSOR_KEY, cursor);
        }
      }),

    /** Keeps how far the server's clock is ahead, ignoring network jitter. */
    noteClockOffset: (offset: number, margin: number) =>
      change(async ({ tx }) => {
        const known = (await tx.get<number>(CLOCK_OFFSET_KEY)) ?? 0;
        if (Math.abs(offset - known) > margin) tx.set(CLOCK_OFFSET_KEY, offset);
      }),

    /** After a restore: the cursor goes last, so a cut-off attempt repeats. */
    async queueEverything() {
      for (const { number } of await read(({ partitions }) => partitions)) {
        await change(async (table) => {
          const partition = table.partitions.find(
            (one) => one.number === number,
          );
          if (!partition) return;
          if (SERVER_OWNED_KINDS.includes(partition.kind)) {
            return table.dropPartition(partition);
          }
          const blocks = await blocksOf(table.tx, partition);
          for (const row of (await readBlocks(table.tx, blocks)).flat()) {
            table.mark({ partition, row }, { base: row.queued?.base });
          }
        });
      }
      await change(({ tx }) => tx.set(CURSOR_KEY, undefined));
    },
  };
}

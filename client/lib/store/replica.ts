import type { Change, PullReply, PushResult } from '@reef/core/sync/protocol';
import type { StampClock } from './clock';
import { sweepDeletedTanks } from './deletedTanks';
import { countQueue, queueEverything, readQueue, restampQueue } from './queue';
import { receive, settle } from './receive';
import { mendReferences } from './references';
import { mendSplitTests } from './splitTests';
import type { TableAccess } from './table/access';
import type { RecordTable } from './table/recordTable';
import { changeOf, type StoredRecord } from './table/rows';
import type { Transaction } from './table/transaction';

const CURSOR_KEY = 'sync/cursor';
const RESTORES_KEY = 'sync/restores';

export const countRestores = async (tx: Transaction) =>
  (await tx.get<number>(RESTORES_KEY)) ?? 0;

async function moveCursor({ tx }: RecordTable, cursor: string | undefined) {
  if ((await tx.get(CURSOR_KEY)) !== cursor) tx.set(CURSOR_KEY, cursor);
}

async function makeConsistent(table: RecordTable) {
  await sweepDeletedTanks(table);
  await table.flush();
  if (countQueue(table).pending > 0) await mendReferences(table);
}

export type Replica = ReturnType<typeof createReplica>;

/** The store as the sync engine sees it. */
export function createReplica(access: TableAccess, clock: StampClock) {
  const { read, change } = access;
  return {
    cursor: () => read(({ tx }) => tx.get<string>(CURSOR_KEY)),
    counts: () => read(countQueue),
    /** Rises whenever the keeper, in any tab, adds to the queue. */
    editCount: () => read((table) => table.editCount),
    pending: () => readQueue(access),

    /**
     * Records the server's answers, which are in the order of `sent`. A record
     * counts as synced only with a cursor that covers it: should the server lose
     * the record, it will refuse that cursor.
     */
    acknowledge: (sent: Change[], results: PushResult[], cursor?: string) =>
      change(async (table) => {
        const held = await table.findVersions(sent);
        sent.forEach((one, index) => {
          const result = results[index]!;
          if (cursor || result.status === 'rejected') {
            settle(table, one, result, held.get(one.id));
          }
        });
        if (cursor) await moveCursor(table, cursor);
        if (results.some(({ current }) => current)) await makeConsistent(table);
        else await sweepDeletedTanks(table);
      }),

    /** Stores a page and its cursor together. */
    applyPage: ({ changes, cursor, hasMore }: PullReply) =>
      change(async (table) => {
        const held: Map<string, StoredRecord | undefined> = await table.find(
          changes.map(({ id }) => id),
        );
        const revisions = changes.map((after) => {
          const before = held.get(after.id);
          held.set(after.id, receive(table, after, before));
          return { before: before && changeOf(before), after };
        });
        if (changes.length > 0) await clock.stamp(table.tx);
        await mendSplitTests(table, revisions);
        if (hasMore) await sweepDeletedTanks(table, false);
        else await makeConsistent(table);
        await moveCursor(table, cursor);
      }),

    deviceTime: clock.wall,

    /** Lets the clock notice that it was set back. */
    checkClock: () => change(async ({ tx }) => void (await clock.read(tx))),

    /** Keeps how far the server's clock is ahead, ignoring network jitter. */
    noteClockOffset: (offset: number, margin: number) =>
      change(async (table) => {
        const correct = await clock.set(table.tx, offset, margin);
        if (correct) await restampQueue(table, correct);
      }),

    /** After a restore: the cursor goes last, so a cut-off attempt repeats. */
    async startOver() {
      await queueEverything(access);
      await change(async (table) => {
        table.tx.set(RESTORES_KEY, (await countRestores(table.tx)) + 1);
        await moveCursor(table, undefined);
      });
    },
  };
}

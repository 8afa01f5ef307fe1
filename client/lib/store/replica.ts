import { RECORD_KINDS, SERVER_OWNED_KINDS } from '@reef/core/records/kinds';
import type { Change, PullReply, PushResult } from '@reef/core/sync/protocol';
import type { LedgerAccess } from './ledger/access';
import { blocksOf, readBlocks } from './ledger/blocks';
import type { Ledger } from './ledger/ledger';
import { queuedEntries } from './ledger/queries';
import { changeOf, type Entry, type QueueCounts } from './ledger/rows';
import { deletesTank, isInDeletedTank, noteTankDeleted } from './ledger/tanks';
import { CLOCK_OFFSET_KEY } from './localWrites';

const CURSOR_KEY = 'sync/cursor';
const BLOCKS_PER_READ = 16;

/** Takes a version from the server, unless a newer one waits in the queue. */
function receive(ledger: Ledger, change: Change, held: Entry | undefined) {
  const queued = held?.row.queued;
  // A deleted tank brings a marker for every reading, and its own stands for all.
  if (!held && change.deleted && change.type === 'reading') return undefined;
  if (deletesTank(change)) {
    noteTankDeleted(ledger, change.id);
  } else if (held && queued && outranks(held, change)) {
    return ledger.mark(held, { ...queued, base: change });
  }
  return adopt(ledger, change, held);
}

const outranks = (held: Entry, change: Change) =>
  deletesTank(changeOf(held)) ||
  Date.parse(held.row.updatedAt) >= Date.parse(change.updatedAt);

function adopt(ledger: Ledger, change: Change, held: Entry | undefined) {
  if (deletesTank(change)) noteTankDeleted(ledger, change.id);
  if (!isInDeletedTank(ledger, change)) {
    return ledger.put(change, undefined, held);
  }
  // A tank's own marker outlives any version that arrives late.
  if (change.type === 'tank') return held;
  if (held) ledger.remove(held);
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
  ledger: Ledger,
  sent: Change,
  result: PushResult,
  held?: Entry,
) {
  const { status, error, current } = result;
  if (!held?.row.queued || held.row.updatedAt !== sent.updatedAt) {
    if (status !== 'rejected') receive(ledger, current ?? sent, held);
  } else if (status === 'rejected') {
    ledger.mark(held, {
      ...held.row.queued,
      error: error ?? { code: 'rejected', message: 'The server refused it.' },
    });
  } else if (status === 'stale' && current && lostByClock(sent, current)) {
    const updatedAt = new Date(Date.parse(current.updatedAt) + 1).toISOString();
    ledger.put({ ...sent, updatedAt }, { base: current }, held);
  } else if (current) {
    adopt(ledger, current, held);
  } else {
    ledger.mark(held, undefined);
  }
}

export type Replica = ReturnType<typeof createReplica>;

/** The store as the sync engine sees it. */
export function createReplica({ read, change }: LedgerAccess) {
  return {
    cursor: () => read(({ tx }) => tx.get<string>(CURSOR_KEY)),

    setCursor: (cursor: string) =>
      change(({ tx }) => tx.set(CURSOR_KEY, cursor)),

    counts: () =>
      read(({ shelves }) =>
        shelves.reduce<QueueCounts>(
          (sum, shelf) => ({
            pending: sum.pending + shelf.pending,
            failed: sum.failed + shelf.failed,
          }),
          { pending: 0, failed: 0 },
        ),
      ),

    /** One pass over the queue, a few thousand at a time, tanks first. */
    async *pending() {
      const plan = await read(async (ledger) => {
        const shelves = ledger.shelves
          .filter(({ pending }) => pending > 0)
          .sort(
            (a, b) =>
              RECORD_KINDS.indexOf(a.kind) - RECORD_KINDS.indexOf(b.kind),
          );
        const steps = [];
        for (const shelf of shelves) {
          const blocks = await blocksOf(ledger.tx, shelf);
          const keys = blocks.filter((b) => b.pending > 0).map((b) => b.key);
          while (keys.length > 0) {
            steps.push({ shelf, keys: keys.splice(0, BLOCKS_PER_READ) });
          }
        }
        return steps;
      });
      for (const { shelf, keys } of plan) {
        const entries = await read((ledger) =>
          queuedEntries(ledger, shelf, ({ key }) => keys.includes(key)),
        );
        yield entries.filter(({ row }) => !row.queued?.error).map(changeOf);
      }
    },

    /** Records the server's answers, which are in the order of `sent`. */
    acknowledge: (sent: Change[], results: PushResult[]) =>
      change(async (ledger) => {
        const held = await ledger.findVersions(sent);
        sent.forEach((one, index) =>
          settle(ledger, one, results[index]!, held.get(one.id)),
        );
      }),

    /** Stores a page and its cursor together. */
    applyPage: ({ changes, cursor }: PullReply) =>
      change(async (ledger) => {
        const held: Map<string, Entry | undefined> = await ledger.find(
          changes.map(({ id }) => id),
        );
        for (const one of changes) {
          held.set(one.id, receive(ledger, one, held.get(one.id)));
        }
        if ((await ledger.tx.get(CURSOR_KEY)) !== cursor) {
          ledger.tx.set(CURSOR_KEY, cursor);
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
      for (const { number } of await read(({ shelves }) => shelves)) {
        await change(async (ledger) => {
          const shelf = ledger.shelves.find((one) => one.number === number);
          if (!shelf) return;
          if (SERVER_OWNED_KINDS.includes(shelf.kind)) {
            return ledger.dropShelf(shelf);
          }
          const blocks = await blocksOf(ledger.tx, shelf);
          for (const row of (await readBlocks(ledger.tx, blocks)).flat()) {
            ledger.mark({ shelf, row }, { base: row.queued?.base });
          }
        });
      }
      await change(({ tx }) => tx.set(CURSOR_KEY, undefined));
    },
  };
}

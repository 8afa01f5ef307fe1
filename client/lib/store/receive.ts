import type { Change, PushResult } from '@reef/core/sync/protocol';
import { deletedAtOf, rebase } from '@reef/core/sync/versions';
import { deletesTank, tankDeletedAt } from './deletedTanks';
import { noteDropped } from './dropped';
import type { RecordTable } from './table/recordTable';
import { changeOf, tankOf, type StoredRecord } from './table/rows';

/** What the queue still has to say, once the server holds `theirs`. */
function leftToSend(theirs: Change, held?: StoredRecord) {
  if (!held?.row.queued || deletesTank(theirs)) return undefined;
  return rebase(changeOf(held), theirs, held.row.queued.base);
}

/** Takes a version from the server, and applies what is queued on top of it. */
export function receive(
  table: RecordTable,
  theirs: Change,
  held: StoredRecord | undefined,
) {
  if (deletesTank(theirs))
    table.deletedTanks[theirs.id] ??= deletedAtOf(theirs);
  if (!held) {
    // A deleted tank brings a marker for every reading, and its own stands for all.
    if (theirs.deleted && theirs.type === 'reading') return undefined;
    return table.put(theirs, undefined);
  }

  const mine = changeOf(held);
  // A tank's marker outlives any version that arrives late.
  if (deletesTank(mine) && !theirs.deleted && !held.row.queued) return held;
  const left = leftToSend(theirs, held);
  const kept = left ?? theirs;
  if (kept.deleted) {
    const withTank = tankDeletedAt(table, mine);
    const cause = withTank && mine.type !== 'tank' ? 'tank' : 'itself';
    noteDropped(table, held, cause, withTank ?? deletedAtOf(theirs));
  }
  const queued = left && { ...held.row.queued, base: theirs };
  const stored = table.put(kept, queued, held);

  // Whoever deleted that tank did not mean to take this record with it.
  const wasMovedIn =
    mine.data && tankDeletedAt(table, kept) && tankOf(kept) !== tankOf(mine);
  return wasMovedIn ? table.mend(stored, { tankId: tankOf(mine) }) : stored;
}

/** Records the server's answer to a version that was sent. */
export function settle(
  table: RecordTable,
  sent: Change,
  { status, error, current }: PushResult,
  held: StoredRecord | undefined,
) {
  const queued = held?.row.updatedAt === sent.updatedAt && held.row.queued;
  if (status === 'rejected') {
    if (!queued) return;
    table.mark(held, {
      ...queued,
      error: error ?? { code: 'rejected', message: 'The server refused it.' },
    });
  } else if (!queued || status === 'stale') {
    receive(table, current ?? sent, held);
  } else if (current) {
    table.put(current, undefined, held);
  } else {
    table.mark(held, undefined);
  }
}

import type { Change } from '@reef/core/sync/protocol';
import type { RecordTable } from './recordTable';
import { queuedRecords } from './queries';
import { tankOf } from './rows';

export const deletesTank = (change: Change) =>
  change.type === 'tank' && Boolean(change.deleted);

/** Whether this is a live version of a deleted tank or of one of its records. */
export function isInDeletedTank(table: RecordTable, change: Change) {
  const tankId = change.type === 'tank' ? change.id : tankOf(change);
  return !change.deleted && table.deletedTanks.includes(tankId!);
}

export function noteTankDeleted(table: RecordTable, tankId: string) {
  if (!table.deletedTanks.includes(tankId)) table.deletedTanks.push(tankId);
}

/** Removes the records of every deleted tank. */
export async function sweepDeletedTanks(table: RecordTable) {
  const doomed = table.partitions.filter(({ shared }) =>
    table.deletedTanks.includes(shared?.tankId ?? ''),
  );
  if (doomed.length > 0) await table.flush();
  for (const partition of doomed) {
    const queued = await queuedRecords(
      table,
      partition,
      ({ pending, failed }) => pending + failed > 0,
    );
    await table.dropPartition(partition);
    // The server never heard of a queued move into the tank, so that is undone.
    for (const base of queued.map(({ row }) => row.queued?.base)) {
      if (base && !isInDeletedTank(table, base)) table.put(base, undefined);
    }
  }
}

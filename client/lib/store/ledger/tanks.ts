import type { Change } from '@reef/core/sync/protocol';
import type { Ledger } from './ledger';
import { queuedEntries } from './queries';
import { tankOf } from './rows';

export const deletesTank = (change: Change) =>
  change.type === 'tank' && Boolean(change.deleted);

/** Whether this is a live version of a deleted tank or of one of its records. */
export function isInDeletedTank(ledger: Ledger, change: Change) {
  const tankId = change.type === 'tank' ? change.id : tankOf(change);
  return !change.deleted && ledger.deletedTanks.includes(tankId!);
}

export function noteTankDeleted(ledger: Ledger, tankId: string) {
  if (!ledger.deletedTanks.includes(tankId)) ledger.deletedTanks.push(tankId);
}

/** Removes the records of every deleted tank. */
export async function sweepDeletedTanks(ledger: Ledger) {
  const doomed = ledger.shelves.filter(({ shared }) =>
    ledger.deletedTanks.includes(shared?.tankId ?? ''),
  );
  if (doomed.length > 0) await ledger.flush();
  for (const shelf of doomed) {
    const queued = await queuedEntries(
      ledger,
      shelf,
      ({ pending, failed }) => pending + failed > 0,
    );
    await ledger.dropShelf(shelf);
    // The server never heard of a queued move into the tank, so that is undone.
    for (const base of queued.map(({ row }) => row.queued?.base)) {
      if (base && !isInDeletedTank(ledger, base)) ledger.put(base, undefined);
    }
  }
}

import type { LedgerAccess } from './ledger/access';
import type { Ledger } from './ledger/ledger';
import { queuedEntries } from './ledger/queries';
import { changeOf, type Entry } from './ledger/rows';
import { deletesTank } from './ledger/tanks';
import { StoreError } from './errors';
import type { RecordStore } from './recordStore';

async function failedEntries(ledger: Ledger, limit = Infinity) {
  const entries: Entry[][] = [];
  let wanted = limit;
  for (const shelf of ledger.shelves.filter(({ failed }) => failed > 0)) {
    const queued = await queuedEntries(ledger, shelf, ({ failed }) => {
      if (failed === 0 || wanted <= 0) return false;
      wanted -= failed;
      return true;
    });
    entries.push(queued.filter(({ row }) => row.queued?.error));
  }
  return entries.flat().slice(0, limit);
}

function discard(ledger: Ledger, entry: Entry) {
  if (deletesTank(changeOf(entry))) {
    throw new StoreError("Deleting a tank can't be undone. Retry it instead.");
  }
  const base = entry.row.queued?.base;
  if (base) ledger.put(base, undefined, entry);
  else ledger.remove(entry);
}

/** The records that the server refused, and what the keeper can do with them. */
export function createFailures({
  read,
  change,
}: LedgerAccess): Pick<RecordStore, 'failures' | 'retry' | 'discard'> {
  const forFailed = (
    ids: string[] | undefined,
    act: (ledger: Ledger, entry: Entry) => void,
  ) =>
    change(async (ledger) => {
      const entries = ids
        ? (await ledger.find(ids)).values()
        : await failedEntries(ledger);
      for (const entry of entries) {
        if (entry.row.queued?.error) act(ledger, entry);
      }
    });

  return {
    failures: (limit) =>
      read(async (ledger) =>
        (await failedEntries(ledger, limit)).map((entry) => ({
          change: changeOf(entry),
          error: entry.row.queued!.error!,
          isOnServer: Boolean(entry.row.queued?.base),
        })),
      ),
    retry: (ids) =>
      forFailed(ids, (ledger, entry) =>
        ledger.mark(entry, { base: entry.row.queued?.base }),
      ),
    discard: (ids) => forFailed(ids, discard),
  };
}

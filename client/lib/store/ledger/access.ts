import type { RecordKind } from '@reef/core/records/kinds';
import type { Storage } from '../storage';
import { Ledger } from './ledger';
import { sweepDeletedTanks } from './tanks';
import { Transaction } from './transaction';

type Listener = (kinds: RecordKind[]) => void;

export type LedgerAccess = ReturnType<typeof createLedgerAccess>;

export function createLedgerAccess(storage: Storage) {
  const listeners = new Set<Listener>();
  const notify: Listener = (kinds) =>
    listeners.forEach((listener) => listener(kinds));
  storage.listen?.(notify);

  const read = <T>(work: (ledger: Ledger) => T | Promise<T>) =>
    storage.lock('records', async () =>
      work(await Ledger.open(new Transaction(storage))),
    );

  /** Saves all that `work` stages, or nothing if it throws. */
  async function change(work: (ledger: Ledger) => void | Promise<void>) {
    const kinds = await read(async (ledger) => {
      await work(ledger);
      await sweepDeletedTanks(ledger);
      await ledger.flush();
      await ledger.tx.commit();
      return [...ledger.changedKinds];
    });
    if (kinds.length === 0) return;
    storage.announce?.(kinds);
    notify(kinds);
  }

  function subscribe(listener: Listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  return { read, change, subscribe };
}

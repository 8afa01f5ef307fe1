import type { RecordKind } from '@reef/core/records/kinds';
import { saveDropped } from '../dropped';
import type { Storage } from '../storage';
import { RecordTable } from './recordTable';
import { changeOf, layoutOf } from './rows';
import { createSharedReads } from './sharedReads';
import { Transaction } from './transaction';

type Listener = (kinds: RecordKind[]) => void;

/** Orders and sums again what an app with other tables of kinds stored. */
async function reindex(table: RecordTable) {
  const outdated = table.partitions.filter(
    (one) => one.layout !== layoutOf(one),
  );
  for (const partition of outdated) {
    for (const record of await table.scan(partition)) {
      table.put(changeOf(record), record.row.queued, record);
    }
    partition.layout = layoutOf(partition);
    table.changedKinds.add(partition.kind);
  }
  return outdated.length > 0;
}

export type TableAccess = ReturnType<typeof createTableAccess>;

export function createTableAccess(storage: Storage) {
  const listeners = new Set<Listener>();
  const notify: Listener = (kinds) =>
    listeners.forEach((listener) => listener(kinds));
  storage.listen?.(notify);

  async function open(): Promise<RecordTable> {
    const table = await RecordTable.open(new Transaction(storage));
    if (!(await reindex(table))) return table;
    await table.flush();
    await table.tx.commit();
    return open();
  }

  const lock = <T>(work: () => Promise<T>) => storage.lock('records', work);
  const { read, closeBatch } = createSharedReads(lock, open);

  /** Saves all that `work` stages, or nothing if it throws. */
  async function change(work: (table: RecordTable) => void | Promise<void>) {
    closeBatch();
    const kinds = await lock(async () => {
      const table = await open();
      await work(table);
      await saveDropped(table);
      await table.flush();
      await table.tx.commit();
      return [...table.changedKinds];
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

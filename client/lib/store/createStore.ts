import type { RecordKind } from '@reef/core/records/kinds';
import { createFailures } from './failures';
import { createLedgerAccess } from './ledger/access';
import { readDraws } from './ledger/draws';
import { newestFirst, readHeads, savedOf, shelvesFor } from './ledger/queries';
import { readDays } from './ledger/series';
import { save, Transaction } from './ledger/transaction';
import { stageWrites } from './localWrites';
import type { ListQuery, RecordStore } from './recordStore';
import { createReplica, type Replica } from './replica';
import type { Storage, StoredValue } from './storage';

export interface DeviceStore extends RecordStore {
  replica: Replica;
  storage: Storage;
}

const localKey = (key: string) => `local/${key}`;

export function createStore(
  storage: Storage,
  now = () => Date.now(),
): DeviceStore {
  const access = createLedgerAccess(storage);
  const { read, change, subscribe } = access;

  const list = <K extends RecordKind>(kind: K, query: ListQuery = {}) =>
    read(async (ledger) => {
      const shelves = shelvesFor(ledger, kind, query);
      return (await newestFirst(ledger, shelves, query)).map(savedOf<K>);
    });

  const saveOne = (key: string, value: StoredValue | undefined) =>
    storage.lock('local', () => save(storage, new Map([[key, value]])));

  return {
    ...createFailures(access),
    replica: createReplica(access),
    storage,
    subscribe,
    lock: (name, work) => storage.lock(`app/${name}`, work),
    list,
    readings: (query) => list('reading', query),
    get: <K extends RecordKind>(kind: K, id: string) =>
      read(async (ledger) => {
        const entry = (await ledger.find([id])).get(id);
        return entry?.shelf.kind === kind && entry.row.own
          ? savedOf<K>(entry)
          : undefined;
      }),
    seriesHeads: (tankId) => read((ledger) => readHeads(ledger, tankId)),
    daySummaries: (tankId, { paramKey, source, controllerId }, span = {}) =>
      read((ledger) => {
        const shelf = shelvesFor(ledger, 'reading', {
          tankId,
          paramKey,
          source,
        }).find(({ shared }) => shared?.controllerId === controllerId);
        return shelf ? readDays(ledger.tx, shelf, span) : [];
      }),
    draws: (cuts) => read((ledger) => readDraws(ledger, cuts)),
    write(writes, draftKey) {
      const commit = () =>
        change((ledger) => {
          if (draftKey) ledger.tx.set(localKey(draftKey), undefined);
          return stageWrites(ledger, writes, now());
        });
      // The lock puts it after any keystroke that is still being stored.
      return draftKey ? storage.lock('local', commit) : commit();
    },
    getLocal: <T>(key: string) =>
      storage.lock('local', () =>
        new Transaction(storage).get<T>(localKey(key)),
      ),
    setLocal: (key, value) => saveOne(localKey(key), JSON.stringify(value)),
    getBytes: (key) =>
      storage.lock('local', async () => {
        const [bytes] = await storage.read([`bytes/${key}`]);
        return bytes as Uint8Array | undefined;
      }),
    setBytes: (key, bytes) => saveOne(`bytes/${key}`, bytes),
  };
}

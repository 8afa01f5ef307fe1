import type { RecordKind } from '@reef/core/records/kinds';
import { createStampClock, readClockOffset } from './clock';
import { createDropped } from './dropped';
import { createFailures } from './failures';
import { createTableAccess } from './table/access';
import { readSums } from './table/sums';
import {
  newestFirst,
  readHeads,
  savedOf,
  partitionsFor,
} from './table/queries';
import { readDays } from './table/series';
import { save, Transaction } from './table/transaction';
import { stageWrites } from './localWrites';
import type { ListQuery, RecordStore } from './recordStore';
import { countRestores, createReplica, type Replica } from './replica';
import type { Storage, StoredValue } from './storage';

export interface DeviceStore extends RecordStore {
  replica: Replica;
  storage: Storage;
}

const localKey = (key: string) => `local/${key}`;

export function createStore(
  storage: Storage,
  clock = createStampClock(
    () => Date.now(),
    () => performance.now(),
  ),
): DeviceStore {
  const access = createTableAccess(storage);
  const { read, change, subscribe } = access;

  const list = <K extends RecordKind>(kind: K, query: ListQuery = {}) =>
    read(async (table) => {
      const partitions = partitionsFor(table, kind, query);
      return (await newestFirst(table, partitions, query)).map(savedOf<K>);
    });

  const saveOne = (key: string, value: StoredValue | undefined) =>
    storage.lock('local', () => save(storage, new Map([[key, value]])));

  return {
    ...createFailures(access),
    ...createDropped(access),
    replica: createReplica(access, clock),
    clockOffset: () => read(({ tx }) => readClockOffset(tx)),
    restoreCount: () => read(({ tx }) => countRestores(tx)),
    storage,
    subscribe,
    lock: (name, work) => storage.lock(`app/${name}`, work),
    list,
    readings: (query) => list('reading', query),
    get: <K extends RecordKind>(kind: K, id: string) =>
      read(async (table) => {
        const record = (await table.find([id])).get(id);
        return record?.partition.kind === kind && record.row.own
          ? savedOf<K>(record)
          : undefined;
      }),
    changedAt: (ids) =>
      read(async (table) => {
        const found = [...(await table.find(ids))];
        return new Map(
          found.map(([id, { row }]) => [id, Date.parse(row.updatedAt)]),
        );
      }),
    seriesHeads: (tankId) => read((table) => readHeads(table, tankId)),
    daySummaries: (tankId, { paramKey, source, controllerId }, span = {}) =>
      read((table) => {
        const partition = partitionsFor(table, 'reading', {
          tankId,
          paramKey,
          source,
        }).find(({ shared }) => shared?.controllerId === controllerId);
        return partition ? readDays(table.tx, partition, span) : [];
      }),
    sums: (kind, splitTimes) =>
      read((table) => readSums(table, kind, splitTimes)),
    write(writes, draftKey) {
      const commit = () =>
        change(async (table) => {
          if (draftKey) table.tx.set(localKey(draftKey), undefined);
          await stageWrites(table, writes, await clock.stamp(table.tx));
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

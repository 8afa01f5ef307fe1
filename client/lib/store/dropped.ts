import { SERVER_OWNED_KINDS } from '@reef/core/records/kinds';
import type { Dropped, DroppedList, RecordStore } from './recordStore';
import type { TableAccess } from './table/access';
import type { RecordTable } from './table/recordTable';
import { changeOf, type PartitionKey, type StoredRecord } from './table/rows';
import type { Transaction } from './table/transaction';

const DROPPED_KEY = 'sync/dropped';
const MOST_KEPT = 100;

const readDropped = async (tx: Transaction) =>
  (await tx.get<DroppedList>(DROPPED_KEY)) ?? { count: 0, latest: [] };

export const isEnteredByKeeper = ({ kind, shared }: PartitionKey) =>
  !SERVER_OWNED_KINDS.includes(kind) && shared?.source !== 'controller';

/**
 * Notes a record that a delete takes, if whoever deleted can't have known this
 * version: it was still queued, or was saved after `deletedAt`.
 */
export function noteDropped(
  table: RecordTable,
  record: StoredRecord,
  cause: Dropped['cause'],
  deletedAt: number,
) {
  const { own, queued, updatedAt } = record.row;
  const wasUnseen =
    (queued && !queued.resent) || Date.parse(updatedAt) > deletedAt;
  if (own && wasUnseen && isEnteredByKeeper(record.partition)) {
    table.dropped.push({ change: changeOf(record), cause });
  }
}

export async function saveDropped({ tx, dropped }: RecordTable) {
  if (dropped.length === 0) return;
  const { count, latest } = await readDropped(tx);
  tx.set(DROPPED_KEY, {
    count: count + dropped.length,
    latest: [...dropped.slice(-MOST_KEPT), ...latest].slice(0, MOST_KEPT),
  });
}

export const createDropped = ({
  read,
  change,
}: TableAccess): Pick<RecordStore, 'dropped' | 'dismissDropped'> => ({
  dropped: () => read(({ tx }) => readDropped(tx)),
  dismissDropped: () =>
    change(async ({ tx, changedKinds }) => {
      for (const one of (await readDropped(tx)).latest) {
        changedKinds.add(one.change.type);
      }
      tx.set(DROPPED_KEY, undefined);
    }),
});

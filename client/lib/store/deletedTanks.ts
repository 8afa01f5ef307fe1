import { ownerOf } from '@reef/core/records/references';
import type { Change } from '@reef/core/sync/protocol';
import { isValid, markerAfter } from '@reef/core/sync/versions';
import { isEnteredByKeeper, noteDropped } from './dropped';
import { DELETED_HERE } from './table/manifest';
import { inSendingOrder, queuedRecords } from './table/queries';
import type { RecordTable } from './table/recordTable';
import {
  changeOf,
  tankOf,
  type Partition,
  type StoredRecord,
} from './table/rows';

export const deletesTank = (change: Change) =>
  change.type === 'tank' && Boolean(change.deleted);

/** When the tank of a live version, or the tank that it is, was deleted. */
export function tankDeletedAt(table: RecordTable, change: Change) {
  const tankId = change.type === 'tank' ? change.id : tankOf(change);
  return change.data && tankId ? table.deletedTanks[tankId] : undefined;
}

const isAlive = (table: RecordTable, change?: Change) =>
  !!change?.data && tankDeletedAt(table, change) === undefined;

const doomedPartitions = (table: RecordTable) =>
  table.partitions.filter(
    ({ shared }) => shared?.tankId && shared.tankId in table.deletedTanks,
  );

/** Deletes what was moved into these tanks, which the server files elsewhere. */
export async function deleteUnsentMoves(table: RecordTable, tankIds: string[]) {
  for (const partition of table.partitions) {
    if (!tankIds.includes(partition.shared?.tankId ?? '')) continue;
    for (const record of await queuedRecords(table, [partition])) {
      if (record.row.fieldStamps?.tankId === undefined) continue;
      table.requeue(record, markerAfter(changeOf(record)));
    }
  }
}

/** Where a record that was on its way in can go: back, or else to no tank. */
function refugeFromMove(table: RecordTable, record: StoredRecord) {
  const { partition, row } = record;
  const base = row.queued?.base;
  if (!base?.data || tankOf(base) === partition.shared?.tankId)
    return undefined;
  if (isAlive(table, base)) return { tankId: tankOf(base) };
  const noTank = { tankId: undefined };
  return isValid(partition.kind, { ...base.data, ...noTank })
    ? noTank
    : undefined;
}

async function sweep(table: RecordTable, partition: Partition) {
  const deletedAt = table.deletedTanks[partition.shared!.tankId!]!;
  const isRemote = deletedAt !== DELETED_HERE;
  const isBulk =
    partition.kind === 'reading' && !(isRemote && isEnteredByKeeper(partition));
  const records = isBulk ? [] : await table.scan(partition);
  const ownerId = (record: StoredRecord) => ownerOf(changeOf(record)) ?? '';
  const owners = await table.find([...new Set(records.map(ownerId))]);

  for (const record of records) {
    const refuge = refugeFromMove(table, record);
    const owner = owners.get(ownerId(record));
    if (owner && isAlive(table, changeOf(owner))) {
      table.mend(record, { tankId: owner.partition.shared?.tankId });
    } else if (!owner && refuge) {
      noteDropped(table, record, 'destination', deletedAt);
      table.mend(record, refuge);
    } else if (isRemote) {
      noteDropped(table, record, 'tank', deletedAt);
    }
  }
  await table.dropPartition(partition);
  await table.flush();
}

/**
 * Removes the records of deleted tanks, but for those that belong elsewhere: a
 * move into one is taken back, and a receipt stays with its expense. Until a
 * pull has caught up only readings go, as the rest may yet prove to have moved.
 */
export async function sweepDeletedTanks(table: RecordTable, isCaughtUp = true) {
  const doomed = doomedPartitions(table).filter(
    ({ kind }) => isCaughtUp || kind === 'reading',
  );
  if (doomed.length > 0) await table.flush();
  for (const partition of inSendingOrder(doomed)) await sweep(table, partition);
}

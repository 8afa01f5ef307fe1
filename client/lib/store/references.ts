import { REFERENCES, type Reference } from '@reef/core/records/references';
import { deletedAtOf, markerAfter } from '@reef/core/sync/versions';
import { noteDropped } from './dropped';
import { partitionsFor, queuedRecords } from './table/queries';
import type { RecordTable } from './table/recordTable';
import { changeOf, type StoredRecord } from './table/rows';

/** All the referring records if a target's delete or move waits, else the queued. */
async function suspects(table: RecordTable, reference: Reference) {
  const { kind, target, among = {}, sharesTank } = reference;
  const partitions = partitionsFor(table, kind, among);
  const isTargetQueued = table.partitions.some(
    (one) => one.kind === target && one.pending && (sharesTank || !one.shared),
  );
  if (!isTargetQueued) return queuedRecords(table, partitions);
  return (await Promise.all(partitions.map((one) => table.scan(one)))).flat();
}

/** Says whether it changed the referring record. */
function mendOne(
  table: RecordTable,
  { field, onDelete, sharesTank }: Reference,
  record: StoredRecord,
  target: StoredRecord,
) {
  const { shared, kind } = target.partition;
  if (shared) {
    const { tankId } = shared;
    if (!sharesTank || tankId === record.partition.shared?.tankId) return false;
    table.mend(record, { tankId });
  } else if (onDelete === 'clear') {
    table.mend(record, { [field]: undefined });
  } else {
    const deletedAt = deletedAtOf(changeOf(target));
    noteDropped(table, record, kind, Infinity);
    table.requeue(record, markerAfter(changeOf(record), deletedAt));
  }
  return true;
}

/**
 * Makes what is queued agree with what was pulled: nothing outlives its parent,
 * points at what is gone, or is left behind by a move. Records that are both on
 * the server are not this device's to judge.
 */
export async function mendReferences(table: RecordTable) {
  let isMended = false;
  for (const reference of REFERENCES) {
    await table.flush();
    const targetOf = ({ row }: StoredRecord) =>
      (row.own?.[reference.field] ?? '') as string;
    const records = (await suspects(table, reference)).filter(targetOf);
    const targets = await table.find([...new Set(records.map(targetOf))]);
    for (const record of records) {
      const target = targets.get(targetOf(record));
      if (target?.partition.kind !== reference.target) continue;
      if (!record.row.queued && !target.row.queued) continue;
      if (mendOne(table, reference, record, target)) isMended = true;
    }
  }
  // What was deleted may have children of its own.
  if (isMended) await mendReferences(table);
}

import { LIMITS } from '@reef/core/limits';
import { recordId } from '@reef/core/records/fields';
import {
  RECORD_SCHEMAS,
  SERVER_OWNED_KINDS,
  type RecordKind,
} from '@reef/core/records/kinds';
import { parentsOf } from '@reef/core/records/references';
import {
  applyEdit,
  withUnknownFields,
  type Fields,
} from '@reef/core/sync/parts';
import type { Change } from '@reef/core/sync/protocol';
import { edit, MADE } from '@reef/core/sync/versions';
import {
  deleteUnsentMoves,
  deletesTank,
  sweepDeletedTanks,
  tankDeletedAt,
} from './deletedTanks';
import { StoreError } from './errors';
import { inSlices } from './pace';
import type { Write } from './recordStore';
import { DELETED_HERE } from './table/manifest';
import type { RecordTable } from './table/recordTable';
import { changeOf, type StoredRecord } from './table/rows';

function refuse(reason: string): never {
  throw new StoreError(`Not saved: ${reason}`);
}

const byteLength = (data: unknown) =>
  new TextEncoder().encode(JSON.stringify(data)).length;

function checked(kind: RecordKind, input: unknown) {
  const { data, error } = RECORD_SCHEMAS[kind].safeParse(input);
  if (error) {
    const { message, path } = error.issues[0]!;
    refuse(`${message} (${[kind, ...path].join('.')}).`);
  }
  // A reading's schema already keeps it far below the limit.
  if (kind !== 'reading' && byteLength(data) > LIMITS.recordBytes) {
    refuse(`one record can hold at most ${LIMITS.recordBytes / 1024} KB.`);
  }
  return data;
}

function checkTarget({ kind, id }: Write, previous?: StoredRecord) {
  if (!recordId.safeParse(id).success) refuse(`the id "${id}" is not a UUID.`);
  if (SERVER_OWNED_KINDS.includes(kind)) {
    refuse(`only the server changes a ${kind}.`);
  }
  if (previous && previous.partition.kind !== kind) {
    refuse(`the id ${id} belongs to a ${previous.partition.kind}.`);
  }
}

function versionOf(
  write: Write,
  updatedAt: string,
  previous?: StoredRecord,
): Change {
  const { id, kind: type } = write;
  if (!('data' in write)) return { id, type, updatedAt, deleted: true };
  const data = checked(type, write.data);
  if (previous?.row.own) {
    const held = changeOf(previous);
    const edited = applyEdit(type, held.data!, data, write.base as Fields);
    if (write.base) checked(type, edited);
    return edit(held, edited, Date.parse(updatedAt), previous.row.queued?.base);
  }
  if (write.base) refuse('it has been deleted.');
  if (!previous) return { id, type, updatedAt, data };
  return {
    id,
    type,
    updatedAt,
    data: withUnknownFields(write.data, data),
    fieldStamps: { [MADE]: Date.parse(updatedAt) },
  };
}

/** Validates, stamps and queues what the keeper has entered. */
export async function stageWrites(
  table: RecordTable,
  writes: Write[],
  time: number,
) {
  const timeText = new Date(time).toISOString();
  const stampAfter = (previous?: StoredRecord) => {
    const last = previous ? Date.parse(previous.row.updatedAt) : -Infinity;
    return last < time ? timeText : new Date(last + 1).toISOString();
  };
  const parentIds = new Set<string>();
  const deletedTanks: string[] = [];

  await inSlices(writes, async (slice) => {
    const records = await table.find(slice.map(({ id }) => id));
    for (const write of slice) {
      const previous = records.get(write.id);
      checkTarget(write, previous);
      const change = versionOf(write, stampAfter(previous), previous);
      if (tankDeletedAt(table, change)) refuse('that tank was deleted.');
      if (deletesTank(change)) deletedTanks.push(write.id);
      for (const id of parentsOf(change)) parentIds.add(id);
      records.set(write.id, table.requeue(previous, change));
    }
    await table.flush();
  });

  for (const { row } of (await table.find([...parentIds])).values()) {
    if (!row.own) refuse('what it belongs to has been deleted.');
  }
  table.countEdit();
  if (deletedTanks.length === 0) return;
  await deleteUnsentMoves(table, deletedTanks);
  for (const id of deletedTanks) table.deletedTanks[id] ??= DELETED_HERE;
  await sweepDeletedTanks(table);
}

import { LIMITS } from '@reef/core/limits';
import { recordId } from '@reef/core/records/fields';
import { RECORD_SCHEMAS, SERVER_OWNED_KINDS } from '@reef/core/records/kinds';
import type { Change } from '@reef/core/sync/protocol';
import { StoreError } from './errors';
import type { RecordTable } from './table/recordTable';
import { changeOf, type StoredRecord } from './table/rows';
import { deletesTank, isInDeletedTank, noteTankDeleted } from './table/tanks';
import { inSlices } from './pace';
import type { Write } from './recordStore';

export const CLOCK_OFFSET_KEY = 'sync/clockOffset';

function refuse(reason: string): never {
  throw new StoreError(`Not saved: ${reason}`);
}

function checkedData(write: Write) {
  const { kind, id } = write;
  if (!recordId.safeParse(id).success) refuse(`the id "${id}" is not a UUID.`);
  if (SERVER_OWNED_KINDS.includes(kind)) {
    refuse(`only the server changes a ${kind}.`);
  }
  if (!('data' in write)) return undefined;
  const { data, error } = RECORD_SCHEMAS[kind].safeParse(write.data);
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

const byteLength = (data: unknown) =>
  new TextEncoder().encode(JSON.stringify(data)).length;

/** Validates, stamps and queues what the keeper has entered. */
export async function stageWrites(
  table: RecordTable,
  writes: Write[],
  now: number,
) {
  const time = now + ((await table.tx.get<number>(CLOCK_OFFSET_KEY)) ?? 0);
  const timeText = new Date(time).toISOString();
  const stampAfter = (previous?: StoredRecord) => {
    const last = previous ? Date.parse(previous.row.updatedAt) : -Infinity;
    return last < time ? timeText : new Date(last + 1).toISOString();
  };

  await inSlices(writes, async (slice) => {
    const records = await table.find(slice.map(({ id }) => id));
    const deletedTanks = [];
    for (const write of slice) {
      const { id, kind: type } = write;
      const data = checkedData(write);
      const previous = records.get(id);
      const updatedAt = stampAfter(previous);
      const change: Change = { id, type, updatedAt, data, deleted: !data };
      if (previous && previous.partition.kind !== type) {
        refuse(`the id ${id} belongs to a ${previous.partition.kind}.`);
      }
      if (isInDeletedTank(table, change)) refuse('that tank was deleted.');
      if (deletesTank(change)) deletedTanks.push(id);
      const queued = previous?.row.queued;
      const base = queued ? queued.base : previous && changeOf(previous);
      records.set(id, table.put(change, { base }, previous));
    }
    for (const id of deletedTanks) noteTankDeleted(table, id);
    await table.flush();
  });
}

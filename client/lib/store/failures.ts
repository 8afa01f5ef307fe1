import type { TableAccess } from './table/access';
import type { RecordTable } from './table/recordTable';
import { queuedRecords } from './table/queries';
import { changeOf, type StoredRecord } from './table/rows';
import { deletesTank, sweepDeletedTanks } from './deletedTanks';
import { StoreError } from './errors';
import type { RecordStore } from './recordStore';

async function failedRecords(table: RecordTable, limit = Infinity) {
  let wanted = limit;
  const queued = await queuedRecords(table, table.partitions, ({ failed }) => {
    if (failed === 0 || wanted <= 0) return false;
    wanted -= failed;
    return true;
  });
  return queued.filter(({ row }) => row.queued?.error).slice(0, limit);
}

function discard(table: RecordTable, record: StoredRecord) {
  if (deletesTank(changeOf(record))) {
    throw new StoreError("Deleting a tank can't be undone. Retry it instead.");
  }
  const base = record.row.queued?.base;
  if (base) table.put(base, undefined, record);
  else table.remove(record);
}

/** The records that the server refused, and what the keeper can do with them. */
export function createFailures({
  read,
  change,
}: TableAccess): Pick<RecordStore, 'failures' | 'retry' | 'discard'> {
  const forFailed = (
    ids: string[] | undefined,
    act: (table: RecordTable, record: StoredRecord) => void,
  ) =>
    change(async (table) => {
      const records = ids
        ? (await table.find(ids)).values()
        : await failedRecords(table);
      for (const record of records) {
        if (record.row.queued?.error) act(table, record);
      }
      table.countEdit();
      await sweepDeletedTanks(table);
    });

  return {
    failures: (limit) =>
      read(async (table) =>
        (await failedRecords(table, limit)).map((record) => ({
          change: changeOf(record),
          error: record.row.queued!.error!,
          isOnServer: Boolean(record.row.queued?.base),
        })),
      ),
    retry: (ids) =>
      forFailed(ids, (table, record) =>
        table.mark(record, { base: record.row.queued?.base }),
      ),
    discard: (ids) => forFailed(ids, discard),
  };
}

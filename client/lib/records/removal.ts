import type { RecordKind } from '@reef/core/records/kinds';
import { type Reference, REFERENCES } from '@reef/core/records/references';
import type { RecordStore, Saved, Write } from '../store/recordStore';

type AnyRecord = Saved<RecordKind> & Record<string, unknown>;

export interface Removal {
  writes: Write[];
  /** Puts every touched record back as it was. */
  undo: Write[];
  /** How many other records go with it. */
  dependants: number;
}

async function referrers(
  store: RecordStore,
  { kind, field }: Reference,
  target: AnyRecord,
) {
  const candidates: Saved<RecordKind>[] =
    kind === 'reading'
      ? await store.readings({ tankId: String(target.tankId), source: 'icp' })
      : await store.list(kind);
  return (candidates as AnyRecord[]).filter(
    (record) => record[field] === target.id,
  );
}

/** The writes that delete a record and leave nothing pointing at it. */
export async function planRemoval(
  store: RecordStore,
  kind: RecordKind,
  id: string,
): Promise<Removal> {
  const writes = new Map<string, Write>();
  const undo: Write[] = [];
  let deletions = 0;

  const change = (kind: RecordKind, record: AnyRecord, outcome: object) => {
    undo.push({ kind, id: record.id, data: record } as Write);
    writes.set(record.id, { kind, id: record.id, ...outcome } as Write);
  };

  async function remove(kind: RecordKind, record: AnyRecord) {
    deletions += 1;
    change(kind, record, { deleted: true });
    for (const reference of REFERENCES.filter(
      ({ target }) => target === kind,
    )) {
      for (const referrer of await referrers(store, reference, record)) {
        if (writes.has(referrer.id) && 'deleted' in writes.get(referrer.id)!)
          continue;
        if (reference.onDelete === 'delete')
          await remove(reference.kind, referrer);
        else
          change(reference.kind, referrer, {
            data: { ...referrer, [reference.field]: undefined },
          });
      }
    }
  }

  const record = await store.get(kind, id);
  if (record) await remove(kind, record as AnyRecord);
  return {
    writes: [...writes.values()],
    undo: [...new Map(undo.map((write) => [write.id, write])).values()],
    dependants: Math.max(0, deletions - 1),
  };
}

/** An undo that takes back only what `writes` changed, and no edit made since. */
export function basedOn(writes: Write[], undo: Write[]) {
  const written = new Map(
    writes.map((write) => [write.id, 'data' in write ? write.data : undefined]),
  );
  return undo.map(
    (write) => ({ ...write, base: written.get(write.id) }) as Write,
  );
}

import {
  nameOf,
  selectRecords,
  spanOf,
  type AnyRecord,
  type DateRange,
  type History,
  type OtherKind,
} from '@reef/core/export/history';
import { createCatalogue } from '@reef/core/parameters/catalogue';
import type { Identified, RecordKind } from '@reef/core/records/kinds';
import { listCurrent } from '../records/listCurrent';
import type { RecordStore } from '../store/recordStore';

/** What other records point at, and so show by name. */
const NAMED_KINDS: OtherKind[] = [
  'tank',
  'product',
  'task',
  'livestock',
  'equipment',
  'icpReport',
  'controllerLink',
];

export interface ExportChoice {
  tank: Identified<'tank'>;
  range: DateRange;
  kinds: RecordKind[];
}

export async function gatherHistory(
  store: RecordStore,
  { tank, range, kinds }: ExportChoice,
  timeZone: string,
): Promise<History> {
  const list = (kind: OtherKind) =>
    listCurrent(store, kind, timeZone) as Promise<AnyRecord[]>;
  const named = (
    await Promise.all(
      NAMED_KINDS.map((kind) => store.list(kind) as Promise<AnyRecord[]>),
    )
  ).flat();
  const names = new Map<string, string>();
  for (const record of named) {
    const name = nameOf(record);
    if (name) names.set(record.id, name);
  }

  const records: History['records'] = [];
  for (const kind of kinds) {
    if (kind === 'reading') continue;
    records.push([
      kind,
      selectRecords(kind, await list(kind), tank.id, range, timeZone),
    ]);
  }
  const readings = kinds.includes('reading')
    ? await store.readings({ tankId: tank.id, ...spanOf(range, timeZone) })
    : undefined;
  return {
    tank,
    range,
    readings: readings && [...readings].reverse(),
    records,
    names,
    catalogue: createCatalogue(await store.list('parameterDef')),
    timeZone,
  };
}

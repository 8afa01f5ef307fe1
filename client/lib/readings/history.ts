import { groupBy } from '@reef/core/groupBy';
import {
  type Catalogue,
  inCatalogueOrder,
} from '@reef/core/parameters/catalogue';
import type {
  ReadingQuery,
  RecordStore,
  Saved,
  SyncState,
} from '../store/recordStore';

type Reading = Saved<'reading'>;

export interface HistoryFilter {
  tankId: string;
  paramKey?: string;
  /** Without one: tests and lab results, which controllers would bury. */
  source?: Reading['source'];
}

/** One test, one lab report or one poll of a controller. */
export interface ReadingGroup extends Pick<
  Reading,
  'tankId' | 'source' | 'controllerId' | 'icpReportId'
> {
  key: string;
  time: number;
  readings: Reading[];
}

interface HistoryPage {
  groups: ReadingGroup[];
  /** Where the next page starts, if there may be one. */
  before?: number;
}

const PAGE_READINGS = 100;

const timeOf = (reading: Reading) => Date.parse(reading.takenAt);

export const atInstant = (time: number) => ({ from: time, to: time + 1 });

function groupReadings(readings: Reading[]) {
  const groups = new Map<string, ReadingGroup>();
  for (const reading of readings) {
    const { tankId, source, controllerId, icpReportId } = reading;
    const time = timeOf(reading);
    const key = [time, source, controllerId, icpReportId].join();
    const group = groups.get(key) ?? {
      key,
      time,
      tankId,
      source,
      controllerId,
      icpReportId,
      readings: [],
    };
    group.readings.push(reading);
    groups.set(key, group);
  }
  return [...groups.values()].sort((a, b) => b.time - a.time);
}

/** The newest groups earlier than `before`. A page never splits a group. */
export async function loadHistoryPage(
  store: Pick<RecordStore, 'readings'>,
  filter: HistoryFilter,
  before?: number,
): Promise<HistoryPage> {
  const sources = filter.source
    ? [filter.source]
    : (['manual', 'icp'] as const);
  const read = (span: Omit<ReadingQuery, 'tankId'>) =>
    Promise.all(
      sources.map((source) => store.readings({ ...filter, source, ...span })),
    );

  const lists = await read({ to: before, limit: PAGE_READINGS });
  const cutOffs = lists.flatMap((list) =>
    list.slice(PAGE_READINGS - 1).map(timeOf),
  );
  if (cutOffs.length === 0) return { groups: groupReadings(lists.flat()) };

  const edge = Math.max(...cutOffs);
  const newer = lists.flat().filter((reading) => timeOf(reading) > edge);
  const atEdge = (await read(atInstant(edge))).flat();
  return { groups: groupReadings([...newer, ...atEdge]), before: edge };
}

const MOST_COLUMNS = 8;

/** The parameters that these groups have most often, in the catalogue's order. */
export function tableColumns(groups: ReadingGroup[], catalogue: Catalogue) {
  const readings = groups.flatMap((group) => group.readings);
  const commonest = [...groupBy(readings, ({ paramKey }) => paramKey)]
    .sort(([, a], [, b]) => b.length - a.length)
    .slice(0, MOST_COLUMNS)
    .map(([paramKey]) => ({ paramKey }));
  return inCatalogueOrder(commonest, catalogue).map(({ paramKey }) =>
    catalogue.get(paramKey),
  );
}

/** The state that most needs the keeper's eye. */
export const worstSyncState = (records: { sync: SyncState }[]): SyncState =>
  (['failed', 'pending'] as const).find((state) =>
    records.some(({ sync }) => sync === state),
  ) ?? 'synced';

export const notesOf = (readings: Pick<Reading, 'note'>[]) =>
  [...new Set(readings.flatMap(({ note }) => note || []))].join('\n');

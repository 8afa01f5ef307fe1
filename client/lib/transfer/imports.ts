import { forEachPaced, stepOf, type Pace } from '@reef/core/import/pace';
import type { ImportPlan } from '@reef/core/import/plan';
import { readingFields } from '@reef/core/import/toRecords';
import { parameterDefId } from '@reef/core/parameters/customParameters';
import { derivedId } from '@reef/core/records/ids';
import type { Identified } from '@reef/core/records/kinds';
import { localDate, type Clock } from '@reef/core/time/zoned';
import { newId } from '../store/newId';
import type { RecordStore, Write } from '../store/recordStore';
import {
  forgetReceipt,
  keepReceipt,
  readChanges,
  readReceipts,
  type ImportReceipt,
} from './importReceipts';
import {
  findNewReadings,
  placedId,
  type Destinations,
  type Placed,
} from './newReadings';

export interface ImportOrder {
  fileName: string;
  plan: ImportPlan;
  destinations: Destinations;
  /** Whether a changed cell's value takes the place of its earlier one. */
  replaces?: boolean;
}

const removal = (id: string): Write => ({ kind: 'reading', id, deleted: true });

/** Finds or makes the report of each lab and sample date. */
function labReports(existing: Identified<'icpReport'>[], timeZone: string) {
  const created: Identified<'icpReport'>[] = [];
  const ids = new Map(
    existing.map(({ id, tankId, lab, sampledAt }) => [
      [tankId, sampledAt, lab].join(),
      id,
    ]),
  );
  function idFor({ tankId, reading: { origin, takenAt } }: Placed) {
    if (origin?.source !== 'icp') return undefined;
    const sampledAt = localDate(takenAt, timeZone);
    const key = [tankId, sampledAt, origin.name].join();
    if (!ids.has(key)) {
      const id = derivedId('importedReport', key);
      ids.set(key, id);
      created.push({ id, tankId, lab: origin.name, sampledAt, notes: '' });
    }
    return ids.get(key);
  }
  return { created, idFor };
}

/** Saves all that is new, or nothing. */
export async function saveImport(
  store: RecordStore,
  { fileName, plan, destinations, replaces }: ImportOrder,
  { now, timeZone }: Clock,
  pace: Pace,
) {
  // Compared again, as sync may have brought readings since the preview.
  const { fresh, corrections } = await findNewReadings(
    store,
    plan.readings,
    destinations,
    timeZone,
    stepOf(pace, 0, 0.2),
  );
  const replaced = replaces
    ? corrections.flatMap(({ corrects }) => corrects ?? [])
    : [];
  const reports = labReports(await store.list('icpReport'), timeZone);
  const tankIds = new Set<string>();
  const keys = new Set<string>();
  const readings: Write[] = [];
  await forEachPaced(fresh, stepOf(pace, 0.2, 0.5), (placed) => {
    const { tankId, reading, corrects } = placed;
    const data = {
      ...(replaces && corrects?.note && { note: corrects.note }),
      ...readingFields(reading),
      tankId,
      icpReportId: reports.idFor(placed),
    };
    readings.push({ kind: 'reading', id: placedId(placed), data });
    tankIds.add(tankId);
    keys.add(reading.paramKey);
  });
  const parameters = plan.newParameters.filter(({ key }) => keys.has(key));

  const receipt: ImportReceipt = {
    id: newId(),
    fileName,
    importedAt: new Date(now).toISOString(),
    readings: readings.length,
    replaced: replaced.length,
    tankIds: [...tankIds],
    reportIds: reports.created.map((report) => report.id),
    parameterKeys: parameters.map(({ key }) => key),
  };
  if (readings.length === 0) return receipt;

  // The receipt goes first, so that no import is ever left without its Undo.
  await keepReceipt(store, receipt, {
    added: readings.map(({ id }) => id),
    replaced,
  });
  try {
    await store.write([
      ...parameters.map((data): Write => ({
        kind: 'parameterDef',
        id: parameterDefId(data.key),
        data,
      })),
      ...reports.created.map(({ id, ...data }): Write => ({
        kind: 'icpReport',
        id,
        data,
      })),
      ...replaced.map(({ id }) => removal(id)),
      ...readings,
    ]);
  } catch (error) {
    await forgetReceipt(store, receipt);
    throw error;
  }
  return receipt;
}

/** Reports and parameters that the import made and that nothing uses any more. */
async function orphansOf(store: RecordStore, receipt: ImportReceipt) {
  const reportIds = new Set(receipt.reportIds);
  const keys = new Set(receipt.parameterKeys);
  for (const { id: tankId } of await store.list('tank')) {
    for (const { paramKey } of await store.seriesHeads(tankId))
      keys.delete(paramKey);
    if (reportIds.size === 0 || !receipt.tankIds.includes(tankId)) continue;
    for (const reading of await store.readings({ tankId, source: 'icp' })) {
      reportIds.delete(reading.icpReportId ?? '');
    }
  }
  return [
    ...[...reportIds].map((id): Write => ({
      kind: 'icpReport',
      id,
      deleted: true,
    })),
    ...[...keys].map((key): Write => ({
      kind: 'parameterDef',
      id: parameterDefId(key),
      deleted: true,
    })),
  ];
}

export async function undoImport(store: RecordStore, receipt: ImportReceipt) {
  const { added, replaced } = await readChanges(store, receipt);
  // What was deleted since, and then imported again, is the later import's.
  const own = new Set(added);
  for (const later of await readReceipts(store)) {
    if (later.id === receipt.id) break;
    for (const id of (await readChanges(store, later)).added) own.delete(id);
  }
  const owners = [
    ...(await store.list('tank')),
    ...(await store.list('icpReport')),
  ];
  const isKept = (id?: string) => !id || owners.some((each) => each.id === id);
  await store.write([
    ...[...own].map(removal),
    ...replaced
      .filter(
        ({ tankId, icpReportId }) => isKept(tankId) && isKept(icpReportId),
      )
      .map(({ id, ...data }): Write => ({ kind: 'reading', id, data })),
  ]);
  await store.write(await orphansOf(store, receipt));
  await forgetReceipt(store, receipt);
}

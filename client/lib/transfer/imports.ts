import { forEachPaced, stepOf, type Pace } from '@reef/core/import/pace';
import type { ImportPlan } from '@reef/core/import/plan';
import {
  importedId,
  LabReports,
  readingFields,
} from '@reef/core/import/toRecords';
import { parameterDefId } from '@reef/core/parameters/customParameters';
import type { Clock } from '@reef/core/time/zoned';
import { newId } from '../store/newId';
import type { RecordStore, Write } from '../store/recordStore';
import { findNewReadings, type Destinations } from './newReadings';

const RECEIPTS_KEY = 'imports';
const RECEIPTS_KEPT = 10;

/** What one import added. It stays on this device, for Undo. */
export interface ImportReceipt {
  id: string;
  fileName: string;
  importedAt: string;
  readings: number;
  tankIds: string[];
  reportIds: string[];
  parameterKeys: string[];
}

export const readReceipts = async (store: RecordStore) =>
  (await store.getLocal<ImportReceipt[]>(RECEIPTS_KEY)) ?? [];

const changeReceipts = (
  store: RecordStore,
  change: (receipts: ImportReceipt[]) => ImportReceipt[],
) =>
  store.lock(RECEIPTS_KEY, async () =>
    store.setLocal(RECEIPTS_KEY, change(await readReceipts(store))),
  );

const forget = (store: RecordStore, { id }: ImportReceipt) =>
  changeReceipts(store, (all) => all.filter((each) => each.id !== id));

export interface ImportOrder {
  fileName: string;
  plan: ImportPlan;
  destinations: Destinations;
}

/** Saves all that is new, or nothing. */
export async function saveImport(
  store: RecordStore,
  { fileName, plan, destinations }: ImportOrder,
  { now, timeZone }: Clock,
  pace: Pace,
) {
  const id = newId();
  // Compared again, as sync may have brought readings since the preview.
  const { fresh } = await findNewReadings(
    store,
    plan.readings,
    destinations,
    stepOf(pace, 0, 0.3),
  );
  const reports = new LabReports(
    await store.list('icpReport'),
    timeZone,
    newId,
  );
  const tankIds = new Set<string>();
  const keys = new Set<string>();
  const readings: Write[] = [];
  await forEachPaced(
    fresh,
    stepOf(pace, 0.3, 0.5),
    ({ tankId, reading }, at) => {
      const { origin, takenAt, paramKey } = reading;
      const icpReportId =
        origin?.source === 'icp'
          ? reports.idFor(tankId, origin.name, takenAt)
          : undefined;
      const data = { ...readingFields(reading), tankId, icpReportId };
      readings.push({ kind: 'reading', id: importedId(id, at), data });
      tankIds.add(tankId);
      keys.add(paramKey);
    },
  );
  const parameters = plan.newParameters.filter(({ key }) => keys.has(key));

  const receipt: ImportReceipt = {
    id,
    fileName,
    importedAt: new Date(now).toISOString(),
    readings: readings.length,
    tankIds: [...tankIds],
    reportIds: reports.created.map((report) => report.id),
    parameterKeys: parameters.map(({ key }) => key),
  };
  if (readings.length === 0) return receipt;

  // The receipt goes first, so that no import is ever left without its Undo.
  await changeReceipts(store, (all) =>
    [receipt, ...all].slice(0, RECEIPTS_KEPT),
  );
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
      ...readings,
    ]);
  } catch (error) {
    await forget(store, receipt);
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
  await store.write(
    Array.from({ length: receipt.readings }, (_, at) => ({
      kind: 'reading',
      id: importedId(receipt.id, at),
      deleted: true,
    })),
  );
  await store.write(await orphansOf(store, receipt));
  await forget(store, receipt);
}

import { newestSampleFirst } from '@reef/core/parameters/labReports';
import { DAY } from '@reef/core/time/zoned';
import type { RecordStore, Saved } from '@/lib/store/recordStore';
import { useStoreQuery } from './store';

export type LabReport = Saved<'icpReport'>;

/** Wide enough for the sample's date in any time zone. */
const AROUND_SAMPLE = 2 * DAY;

async function resultsOf(store: RecordStore, report: LabReport | undefined) {
  if (!report) return [];
  const day = Date.parse(report.sampledAt);
  const near = await store.readings({
    tankId: report.tankId,
    source: 'icp',
    from: day - AROUND_SAMPLE,
    to: day + AROUND_SAMPLE,
  });
  return near.filter(({ icpReportId }) => icpReportId === report.id);
}

const reportsOf = async (store: RecordStore, tankId: string) =>
  (await store.list('icpReport', { tankId })).sort(newestSampleFirst);

export const useLabReports = (tankId: string) =>
  useStoreQuery(['icpReport'], ['labReports', tankId], (store) =>
    reportsOf(store, tankId),
  );

export const useLabResults = (report: LabReport) =>
  useStoreQuery(
    ['reading'],
    ['labResults', report.id, report.sampledAt],
    (store) => resultsOf(store, report),
  );

/** A report and the one before it. With no id, that is the newest. */
export const useLabReport = (tankId: string, reportId: string | undefined) =>
  useStoreQuery(
    ['icpReport', 'reading'],
    ['labReport', tankId, reportId],
    async (store) => {
      const reports = await reportsOf(store, tankId);
      const index = reports.findIndex(({ id }) => id === reportId);
      const report = reports[index];
      const previous = reports[index + 1];
      return {
        report,
        results: await resultsOf(store, report),
        previous,
        previousResults: await resultsOf(store, previous),
      };
    },
  );

export type ComparedReport = NonNullable<
  ReturnType<typeof useLabReport>['data']
>;

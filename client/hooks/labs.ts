import {
  kitDisagreements,
  labCourses,
  SAME_DAYS,
} from '@reef/core/parameters/labFollowUp';
import { newestSampleFirst } from '@reef/core/parameters/labReports';
import { DAY } from '@reef/core/time/zoned';
import type { RecordStore, Saved } from '@/lib/store/recordStore';
import { useCatalogue, useTargets } from './parameters';
import { useStoreQuery } from './store';

export type LabReport = Saved<'icpReport'>;

export interface ReportResults {
  report: LabReport;
  results: Saved<'reading'>[];
}

/** Wide enough for the sample's date in any time zone. */
const ANY_ZONE = 2 * DAY;

function around({ tankId, sampledAt }: LabReport, margin: number) {
  const day = Date.parse(sampledAt);
  return { tankId, from: day - margin, to: day + margin };
}

async function withResults(
  store: RecordStore,
  report: LabReport,
): Promise<ReportResults> {
  const near = await store.readings({
    ...around(report, ANY_ZONE),
    source: 'icp',
  });
  return {
    report,
    results: near.filter(({ icpReportId }) => icpReportId === report.id),
  };
}

/**
 * The results of `count` reports, from `reportId` or the newest backward, and
 * the reports before those. There are none if `reportId` is missing.
 */
export const useLabReports = (
  tankId: string,
  count: number,
  reportId?: string,
) =>
  useStoreQuery(
    ['icpReport', 'reading'],
    ['labReports', tankId, count, reportId],
    async (store) => {
      const all = (await store.list('icpReport', { tankId })).sort(
        newestSampleFirst,
      );
      const first = reportId ? all.findIndex(({ id }) => id === reportId) : 0;
      const reports = first < 0 ? [] : all.slice(first);
      return {
        read: await Promise.all(
          reports.slice(0, count).map((each) => withResults(store, each)),
        ),
        earlier: reports.slice(count),
      };
    },
  );

/** One report, and enough before it to tell a run from scatter. */
export const useLabReport = (tankId: string, reportId: string) =>
  useLabReports(tankId, 3, reportId);

export const useLabCourses = (tankId: string, reports: ReportResults[]) =>
  labCourses(
    reports.map(({ results }) => results),
    useCatalogue(),
    useTargets(tankId),
  );

export function useKitDisagreements({ report, results }: ReportResults) {
  const { data: tests = [] } = useStoreQuery(
    ['reading'],
    ['testsAroundSample', report.tankId, report.sampledAt],
    (store) =>
      store.readings({
        ...around(report, ANY_ZONE + SAME_DAYS),
        source: 'manual',
      }),
  );
  return kitDisagreements(results, tests, useCatalogue());
}

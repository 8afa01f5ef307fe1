import {
  inCatalogueOrder,
  type Parameter,
} from '@reef/core/parameters/catalogue';
import { parameterDefId } from '@reef/core/parameters/customParameters';
import {
  LAB_SECTIONS,
  labParameters,
  labSectionOf,
  labUnit,
  sampleTime,
} from '@reef/core/parameters/labReports';
import {
  draftedRows,
  readingChanges,
  rowOfReading,
  type ValueRow,
} from '@reef/core/parameters/valueRows';
import type { readPastedLab } from '@reef/core/import/readPastedLab';
import type { RecordData } from '@reef/core/records/kinds';
import { icpReportSchema } from '@reef/core/records/parameters';
import { localDate, systemClock } from '@reef/core/time/zoned';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import * as z from 'zod';
import { readingWrites } from '@/lib/readings/writes';
import { newId } from '@/lib/store/newId';
import type { Write } from '@/lib/store/recordStore';
import { loadEngine } from '@/lib/transfer/loadEngine';
import { changedFields, type Draft, useDraft } from './drafts';
import type { ReportResults } from './labs';
import { useCatalogue } from './parameters';
import { type RowsDraft, useRowChange } from './readings';
import { useSettings } from './settings';
import { useAction } from './store';

type ReportData = RecordData<'icpReport'>;

export interface LabDraft
  extends RowsDraft, Pick<ReportData, 'lab' | 'sampledAt' | 'notes'> {}

const NONE: ReportResults['results'] = [];

function today() {
  const { now, timeZone } = systemClock();
  return localDate(now, timeZone);
}

const formSchema = icpReportSchema.refine(
  ({ sampledAt }) => sampledAt <= today(),
  {
    path: ['sampledAt'],
    error: "A sample can't be in the future",
  },
);

export const useLabDraft = (tankId: string, reportId = 'new') =>
  useDraft<LabDraft>(`draft:lab:${tankId}:${reportId}`);

/** The state of the form that adds or edits a lab report. */
export function useLabForm(
  tankId: string,
  edited: ReportResults | undefined,
  before: ReportResults | undefined,
  { typed }: Draft<LabDraft>,
) {
  const { report, results = NONE } = edited ?? {};
  const { report: previous, results: previousResults = NONE } = before ?? {};
  const catalogue = useCatalogue();
  const settings = useSettings();
  const [id] = useState(() => report?.id ?? newId());

  const { base, previousOf, blankRow } = useMemo(() => {
    const previousOf = (key: string) =>
      previousResults.find(({ paramKey }) => paramKey === key);
    const blankRow = (parameter: Parameter): ValueRow => ({
      paramKey: parameter.key,
      text: '',
      unitId: labUnit(parameter, previousOf(parameter.key), settings).id,
    });
    const offered = new Set([
      ...labParameters(catalogue).map(({ key }) => key),
      ...previousResults
        .map(({ paramKey }) => paramKey)
        .filter((key) => !catalogue.get(key).isUnknown),
    ]);
    results.forEach(({ paramKey }) => offered.delete(paramKey));
    const rows = [
      ...results.map((reading) =>
        rowOfReading(reading, catalogue.get(reading.paramKey)),
      ),
      ...[...offered].map((key) => blankRow(catalogue.get(key))),
    ];
    return { base: inCatalogueOrder(rows, catalogue), previousOf, blankRow };
  }, [catalogue, settings, results, previousResults]);

  const unsorted = draftedRows(base, typed.rows ?? [], catalogue);
  const sections = Object.entries(LAB_SECTIONS).map(([section, title]) => ({
    title,
    rows: unsorted.filter(
      ({ paramKey }) => labSectionOf(catalogue.get(paramKey)) === section,
    ),
  }));
  const rows = sections.flatMap((section) => section.rows);

  const details = {
    tankId,
    lab: typed.lab ?? (report ?? previous)?.lab ?? '',
    // The day a report arrives is seldom the day of its sample: no default.
    sampledAt: typed.sampledAt ?? report?.sampledAt ?? '',
    notes: typed.notes ?? report?.notes ?? '',
  };
  const checked = formSchema.safeParse(details);

  function edit(data: ReportData) {
    const takenAt =
      (data.sampledAt === report?.sampledAt && results[0]?.takenAt) ||
      new Date(sampleTime(data.sampledAt, systemClock())).toISOString();
    const shared = { tankId, takenAt, source: 'icp', icpReportId: id } as const;
    const { writes } = readingWrites(
      readingChanges(rows, shared, catalogue, results),
    );
    const isUntouched =
      report &&
      Object.keys(changedFields(report, { ...report, ...data })).length === 0;
    return isUntouched
      ? writes
      : [
          { kind: 'icpReport', id, data, base: report } satisfies Write,
          ...writes,
        ];
  }

  return {
    id,
    details,
    errors: checked.error && z.flattenError(checked.error).fieldErrors,
    sections,
    rows,
    previousOf,
    blankRow,
    writes: () => edit(formSchema.parse(details)),
  };
}

export type PastedLab = Awaited<ReturnType<typeof readPastedLab>>;

/** What the importer reads from copied text. */
export function usePastedLab(text: string) {
  const catalogue = useCatalogue();
  return useQuery({
    queryKey: ['pastedLab', text],
    queryFn: async () =>
      (await loadEngine()).readPastedLab(text, { ...systemClock(), catalogue }),
    enabled: text.trim() !== '',
    gcTime: 0,
  });
}

/** Puts pasted results in the form, where they are checked as typed ones are. */
export function useFillPasted(draft: Draft<LabDraft>, shown: ValueRow[]) {
  const catalogue = useCatalogue();
  const changeRow = useRowChange(draft);
  return useAction(
    ({ newParameters }: PastedLab, store) =>
      store.write(
        newParameters.map((data) => ({
          kind: 'parameterDef',
          id: parameterDefId(data.key),
          data,
        })),
      ),
    (_, { readings, date }) => {
      const rows = readings.map((reading) => ({
        ...rowOfReading(reading, catalogue.get(reading.paramKey)),
        confirmed: false,
        readingId: shown.find(({ paramKey }) => paramKey === reading.paramKey)
          ?.readingId,
      }));
      changeRow(...rows);
      if (date) draft.change({ sampledAt: date });
    },
  );
}

import type * as z from 'zod';
import { alertSettingSchema } from './alertSetting';
import { controllerLinkSchema } from './controllers';
import {
  bottleSchema,
  doseLogSchema,
  dosePlanSchema,
  doseRateSchema,
  productSchema,
} from './dosing';
import { equipmentSchema } from './equipment';
import { expenseSchema } from './expenses';
import { journalNoteSchema } from './journal';
import { livestockSchema } from './livestock';
import { taskCompletionSchema, taskSchema } from './maintenance';
import { mediaSchema, parMapSchema } from './media';
import {
  icpReportSchema,
  parameterDefSchema,
  readingSchema,
  tankTargetSchema,
} from './parameters';
import { settingsSchema } from './settings';
import { tankSchema } from './tank';

/** Storage, sync, validation and export all follow from this table. */
export const RECORD_SCHEMAS = {
  settings: settingsSchema,
  tank: tankSchema,
  parameterDef: parameterDefSchema,
  tankTarget: tankTargetSchema,
  alertSetting: alertSettingSchema,
  reading: readingSchema,
  icpReport: icpReportSchema,
  product: productSchema,
  dosePlan: dosePlanSchema,
  doseRate: doseRateSchema,
  bottle: bottleSchema,
  doseLog: doseLogSchema,
  task: taskSchema,
  taskCompletion: taskCompletionSchema,
  journalNote: journalNoteSchema,
  livestock: livestockSchema,
  media: mediaSchema,
  parMap: parMapSchema,
  equipment: equipmentSchema,
  expense: expenseSchema,
  controllerLink: controllerLinkSchema,
} as const;

export type RecordKind = keyof typeof RECORD_SCHEMAS;

export type RecordData<K extends RecordKind> = z.output<
  (typeof RECORD_SCHEMAS)[K]
>;

export type Identified<K extends RecordKind> = RecordData<K> & { id: string };

export const RECORD_KINDS = Object.keys(RECORD_SCHEMAS) as RecordKind[];

/** Pulled like any record, but changed only by their own routes. */
export const SERVER_OWNED_KINDS: readonly RecordKind[] = ['controllerLink'];

/** Kinds that pile up over the years, and the field that dates each. */
export const TIME_FIELDS = {
  reading: 'takenAt',
  doseLog: 'dosedAt',
  taskCompletion: 'doneAt',
  journalNote: 'notedAt',
  expense: 'date',
} as const satisfies { [K in RecordKind]?: keyof RecordData<K> };

export type TimedKind = keyof typeof TIME_FIELDS;

export const timeFieldOf = (kind: string) =>
  (TIME_FIELDS as Record<string, string | undefined>)[kind];

/** Timed kinds whose totals by group a device keeps, to spare reading them all. */
export const SUMMED_FIELDS = {
  doseLog: { field: 'ml', by: 'bottleId' },
} as const satisfies {
  [K in TimedKind]?: Record<'field' | 'by', keyof RecordData<K>>;
};

export type SummedKind = keyof typeof SUMMED_FIELDS;

export const summedFieldOf = (kind: string) =>
  (SUMMED_FIELDS as Record<string, Record<'field' | 'by', string> | undefined>)[
    kind
  ];

import type { RecordData, RecordKind } from './kinds';

export type Reference = {
  [K in RecordKind]: {
    kind: K;
    field: keyof RecordData<K> & string;
    target: RecordKind;
    /** What becomes of the referring record when its target is deleted. */
    onDelete: 'delete' | 'clear';
  };
}[RecordKind];

/** `tankId` is not listed: a tank always takes its records with it. */
export const REFERENCES: readonly Reference[] = [
  { kind: 'media', field: 'expenseId', target: 'expense', onDelete: 'delete' },
  {
    kind: 'livestock',
    field: 'coverMediaId',
    target: 'media',
    onDelete: 'clear',
  },
  {
    kind: 'reading',
    field: 'icpReportId',
    target: 'icpReport',
    onDelete: 'delete',
  },
  {
    kind: 'dosePlan',
    field: 'productId',
    target: 'product',
    onDelete: 'delete',
  },
  { kind: 'bottle', field: 'productId', target: 'product', onDelete: 'delete' },
  {
    kind: 'doseLog',
    field: 'productId',
    target: 'product',
    onDelete: 'delete',
  },
  { kind: 'doseLog', field: 'bottleId', target: 'bottle', onDelete: 'clear' },
  {
    kind: 'taskCompletion',
    field: 'taskId',
    target: 'task',
    onDelete: 'delete',
  },
  {
    kind: 'media',
    field: 'livestockId',
    target: 'livestock',
    onDelete: 'delete',
  },
  { kind: 'parMap', field: 'mediaId', target: 'media', onDelete: 'delete' },
  { kind: 'tank', field: 'coverMediaId', target: 'media', onDelete: 'clear' },
  {
    kind: 'expense',
    field: 'receiptMediaId',
    target: 'media',
    onDelete: 'clear',
  },
];

import { groupBy } from '../groupBy';
import { RECORD_KINDS, type RecordData, type RecordKind } from './kinds';

export type Reference = {
  [K in RecordKind]: {
    kind: K;
    field: keyof RecordData<K> & string;
    target: RecordKind;
    /** What becomes of the referring record when its target is deleted. */
    onDelete: 'delete' | 'clear';
    /** It is in its target's tank, and follows it to another. */
    sharesTank?: true;
    /** The only readings that can hold this field. */
    among?: { source: RecordData<'reading'>['source'] };
  };
}[RecordKind];

/** `tankId` is not listed: a tank always takes its records with it. */
export const REFERENCES: readonly Reference[] = [
  {
    kind: 'media',
    field: 'expenseId',
    target: 'expense',
    onDelete: 'delete',
    sharesTank: true,
  },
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
    among: { source: 'icp' },
  },
  {
    kind: 'dosePlan',
    field: 'productId',
    target: 'product',
    onDelete: 'delete',
  },
  {
    kind: 'doseRate',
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
    sharesTank: true,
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

const PARENT_LINKS = groupBy(
  REFERENCES.filter(({ onDelete }) => onDelete === 'delete'),
  ({ kind }): RecordKind => kind,
);

interface Typed {
  type: RecordKind;
  data?: object;
}

const targetsOf = (data: object | undefined, links: Reference[] = []) =>
  links
    .map(({ field }) => (data as Record<string, unknown> | undefined)?.[field])
    .filter((id) => typeof id === 'string');

/** The ids of the records that this one can't outlive, such as its task. */
export const parentsOf = ({ type, data }: Typed) =>
  targetsOf(data, PARENT_LINKS.get(type));

/** The id of the parent whose tank this record is in, such as its expense. */
export const ownerOf = ({ type, data }: Typed): string | undefined =>
  targetsOf(
    data,
    PARENT_LINKS.get(type)?.filter(({ sharesTank }) => sharesTank),
  )[0];

const depthOf = (kind: RecordKind): number =>
  Math.max(
    0,
    ...(PARENT_LINKS.get(kind) ?? []).map(({ target }) => depthOf(target) + 1),
  );

export const PARENTS_FIRST = [...RECORD_KINDS].sort(
  (a, b) => depthOf(a) - depthOf(b),
);

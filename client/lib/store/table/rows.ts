import {
  summedFieldOf,
  timeFieldOf,
  type RecordKind,
} from '@reef/core/records/kinds';
import type { Fields } from '@reef/core/sync/parts';
import type { ApiError, Change } from '@reef/core/sync/protocol';
import { DAY } from '@reef/core/time/zoned';
import type { Sum } from '../recordStore';
import { hashId } from './idIndex';

/** What the records of one partition have in common. */
export interface PartitionKey {
  kind: RecordKind;
  /** Absent on the partition that holds a kind's delete markers. */
  shared?: {
    tankId?: string;
    paramKey?: string;
    source?: string;
    controllerId?: string;
  };
}

export interface QueueCounts {
  pending: number;
  failed: number;
}

export interface Partition extends PartitionKey, QueueCounts {
  number: number;
  /** The `layoutOf` its kind when its rows were ordered and summed. */
  layout: string;
}

export interface Position {
  at: number;
  id: string;
}

/** A row that carries this is in the queue: there is no second list. */
export interface Queued {
  /** Why the server refused it. */
  error?: ApiError;
  /** The server's version, on which this one was made. */
  base?: Change;
  /** It had been synced, and is queued only in case the server lost it. */
  resent?: boolean;
}

export interface Row extends Position {
  updatedAt: string;
  /** The record's data, less the fields that its partition shares. */
  own?: Fields;
  fieldStamps?: Change['fieldStamps'];
  queued?: Queued;
}

export interface StoredRecord {
  partition: Partition;
  row: Row;
}

export function layoutOf({ kind, shared }: PartitionKey) {
  if (!shared) return '';
  const summed = summedFieldOf(kind);
  return [timeFieldOf(kind), summed?.field, summed?.by].join(' ').trim();
}

export const byPosition = (a: Position, b: Position) =>
  a.at - b.at || (a.id < b.id ? -1 : a.id > b.id ? 1 : 0);

export const dayNumber = (time: number) => Math.floor(time / DAY);

export const tankOf = (change: Change) =>
  (change.data as PartitionKey['shared'])?.tankId;

export function splitChange({ type, deleted, data }: Change) {
  if (deleted || !data) return { key: { kind: type } as PartitionKey };
  if (type === 'reading') {
    const { tankId, paramKey, source, controllerId, ...own } = data as Fields;
    const shared = { tankId, paramKey, source, controllerId };
    return { key: { kind: type, shared } as PartitionKey, own };
  }
  const { tankId, ...own } = data as Fields;
  return { key: { kind: type, shared: { tankId } } as PartitionKey, own };
}

/** Undated rows are spread over made-up days, so that one is quick to find. */
export function timeOf({ id, type, data }: Change) {
  const field = timeFieldOf(type);
  if (!field || !data) return (hashId(id, 0) % 4096) * DAY;
  return Date.parse((data as Fields)[field] as string);
}

export const dataOf = ({ partition, row }: StoredRecord) =>
  Object.assign({}, partition.shared, row.own) as NonNullable<Change['data']>;

export function changeOf(record: StoredRecord): Change {
  const { id, updatedAt, own, fieldStamps } = record.row;
  const type = record.partition.kind;
  const change: Change = own
    ? { id, type, updatedAt, data: dataOf(record) }
    : { id, type, updatedAt, deleted: true };
  if (fieldStamps) change.fieldStamps = fieldStamps;
  return change;
}

/** What each row adds to its group's sum, for the kinds in `SUMMED_FIELDS`. */
export function termsOf({ kind }: PartitionKey, rows: Row[]): Sum[] {
  const summed = summedFieldOf(kind);
  if (!summed) return [];
  return rows.flatMap(({ at, own }) => {
    const group = own?.[summed.by] as string | undefined;
    return group ? { group, at, total: own![summed.field] as number } : [];
  });
}

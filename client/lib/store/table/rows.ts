import {
  summedFieldOf,
  timeFieldOf,
  type RecordKind,
} from '@reef/core/records/kinds';
import type { ApiError, Change } from '@reef/core/sync/protocol';
import { DAY } from '@reef/core/time/zoned';
import type { Sum } from '../recordStore';
import { hashId } from './idIndex';

type Fields = Record<string, unknown>;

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
  /** The server's version, which comes back if this one is discarded. */
  base?: Change;
}

export interface Row extends Position {
  updatedAt: string;
  /** The record's data, less the fields that its partition shares. */
  own?: Fields;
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
export function timeOf({ id, type, deleted, data }: Change) {
  const field = timeFieldOf(type);
  return field && data && !deleted
    ? Date.parse((data as Fields)[field] as string)
    : (hashId(id, 0) % 4096) * DAY;
}

export const dataOf = ({ partition, row }: StoredRecord) =>
  Object.assign({}, partition.shared, row.own) as NonNullable<Change['data']>;

export function changeOf(record: StoredRecord): Change {
  const { id, updatedAt, own } = record.row;
  const type = record.partition.kind;
  return own
    ? { id, type, updatedAt, data: dataOf(record) }
    : { id, type, updatedAt, deleted: true };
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

import type { Draw } from '@reef/core/dosing/bottles';
import { TIME_FIELDS, type RecordKind } from '@reef/core/records/kinds';
import type { ApiError, Change } from '@reef/core/sync/protocol';
import { DAY } from '@reef/core/time/zoned';
import { hashId } from './idIndex';

type Fields = Record<string, unknown>;

/** What the records of one shelf have in common. */
export interface Label {
  kind: RecordKind;
  /** Absent on the shelf that holds a kind's delete markers. */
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

export interface Shelf extends Label, QueueCounts {
  number: number;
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
  /** The record's data, less the fields that its shelf shares. */
  own?: Fields;
  queued?: Queued;
}

export interface Entry {
  shelf: Shelf;
  row: Row;
}

export const byPosition = (a: Position, b: Position) =>
  a.at - b.at || (a.id < b.id ? -1 : a.id > b.id ? 1 : 0);

export const dayNumber = (time: number) => Math.floor(time / DAY);

export const tankOf = (change: Change) =>
  (change.data as Label['shared'])?.tankId;

export function splitChange({ type, deleted, data }: Change) {
  if (deleted || !data) return { label: { kind: type } as Label };
  if (type === 'reading') {
    const { tankId, paramKey, source, controllerId, ...own } = data as Fields;
    const shared = { tankId, paramKey, source, controllerId };
    return { label: { kind: type, shared } as Label, own };
  }
  const { tankId, ...own } = data as Fields;
  return { label: { kind: type, shared: { tankId } } as Label, own };
}

/** Undated rows are spread over made-up days, so that one is quick to find. */
export function timeOf({ id, type, deleted, data }: Change) {
  const field = (TIME_FIELDS as Record<string, string>)[type];
  return field && data && !deleted
    ? Date.parse((data as Fields)[field] as string)
    : (hashId(id, 0) % 4096) * DAY;
}

export const dataOf = ({ shelf, row }: Entry) =>
  Object.assign({}, shelf.shared, row.own) as NonNullable<Change['data']>;

export function changeOf(entry: Entry): Change {
  const { id, updatedAt, own } = entry.row;
  const type = entry.shelf.kind;
  return own
    ? { id, type, updatedAt, data: dataOf(entry) }
    : { id, type, updatedAt, deleted: true };
}

/** The rows that are doses from a bottle. */
export const drawsOf = (rows: Row[]) =>
  rows.filter(({ own }) => own?.bottleId).map(({ own }) => own as Draw);

import {
  TIME_FIELDS,
  type RecordKind,
  type TimedKind,
} from '@reef/core/records/kinds';
import type { Change } from '@reef/core/sync/protocol';

/** A change with what storage needs of it worked out once. */
export interface Version {
  change: Change;
  /** The id in lower case, as UUIDs are the same in either. */
  key: string;
  stamp: number;
  /** Empty for a record without a tank, and for a delete marker. */
  tankId: string;
  json: string;
}

export function toVersion({ id, type, updatedAt, deleted, data }: Change) {
  // `id` comes first, because pages find it by position.
  const change: Change = deleted
    ? { id, type, updatedAt, deleted }
    : { id, type, updatedAt, data };
  const tankId = change.data && 'tankId' in change.data && change.data.tankId;
  return {
    change,
    key: id.toLowerCase(),
    stamp: Date.parse(updatedAt),
    tankId: tankId ? tankId.toLowerCase() : '',
    json: JSON.stringify(change),
  } satisfies Version;
}

const ID_START = '{"id":"'.length;

export const keyOfJson = (json: string) =>
  json.slice(ID_START, ID_START + 36).toLowerCase();

export const restamp = (change: Change, stamp: number) =>
  toVersion({ ...change, updatedAt: new Date(stamp).toISOString() });

/** The delete marker that just outranks a change. */
export const markerAfter = (change: Change) =>
  restamp({ ...change, deleted: true }, Date.parse(change.updatedAt) + 1);

const isTimed = (kind: RecordKind): kind is TimedKind => kind in TIME_FIELDS;

/** When a reading, dose, completion or expense happened. */
export function timeOf({ type, data }: Change): number | undefined {
  if (!data || !isTimed(type)) return undefined;
  return Date.parse(
    (data as Record<string, unknown>)[TIME_FIELDS[type]] as string,
  );
}

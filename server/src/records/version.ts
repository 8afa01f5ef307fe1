import {
  TIME_FIELDS,
  type RecordKind,
  type TimedKind,
} from '@reef/core/records/kinds';
import { REFERENCES } from '@reef/core/records/references';
import type { Change } from '@reef/core/sync/protocol';

/** A change with what storage needs of it worked out once. */
export interface Version {
  change: Change;
  /** The id in lower case, as UUIDs are the same in either. */
  key: string;
  stamp: number;
  /** Empty when the record does not name a tank. */
  tankId: string;
  json: string;
}

const textField = (data: Change['data'], name: string) =>
  (data as Record<string, string | undefined> | undefined)?.[name];

export function toVersion({ id, type, updatedAt, deleted, data }: Change) {
  // Pages rely on this order: `id` first and `data` last.
  const change: Change = deleted
    ? { id, type, updatedAt, deleted }
    : { id, type, updatedAt, data };
  return {
    change,
    key: id.toLowerCase(),
    stamp: Date.parse(updatedAt),
    tankId: textField(change.data, 'tankId')?.toLowerCase() ?? '',
    json: JSON.stringify(change),
  } satisfies Version;
}

const ID_START = '{"id":"'.length;

export const keyOfJson = (json: string) =>
  json.slice(ID_START, ID_START + 36).toLowerCase();

export const restamp = (change: Change, stamp: number) =>
  toVersion({ ...change, updatedAt: new Date(stamp).toISOString() });

/** The delete marker that just outranks a change. */
export const markerAfter = ({ id, type, updatedAt }: Change): Change => ({
  id,
  type,
  updatedAt: new Date(Date.parse(updatedAt) + 1).toISOString(),
  deleted: true,
});

/** The same for a stored record, without parsing its data. */
export function markerJsonAfter(json: string) {
  const head = `${json.slice(0, json.indexOf(',"data":'))}}`;
  return JSON.stringify(markerAfter(JSON.parse(head) as Change));
}

/** The id of the record that this one can't outlive, such as its task. */
export function parentOf({ type, data }: Change) {
  const reference = REFERENCES.find(
    ({ kind, onDelete }) => kind === type && onDelete === 'delete',
  );
  return reference && textField(data, reference.field)?.toLowerCase();
}

const isTimed = (kind: RecordKind): kind is TimedKind => kind in TIME_FIELDS;

/** When a reading, dose, completion or expense happened. */
export function timeOf({ type, data }: Change): number | undefined {
  const text = isTimed(type) && textField(data, TIME_FIELDS[type]);
  return text ? Date.parse(text) : undefined;
}

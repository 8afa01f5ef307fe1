import { timeFieldOf } from '@reef/core/records/kinds';
import type { Fields } from '@reef/core/sync/parts';
import type { Change } from '@reef/core/sync/protocol';
import { stampOf } from '@reef/core/sync/versions';
import { weigh } from './weigh';

/** A change with what storage needs of it worked out once. */
export interface Version {
  change: Change;
  key: string;
  stamp: number;
  /** Empty when the record does not name a tank. */
  tankId: string;
  /** Roughly its characters as JSON. */
  size: number;
  /** The change as JSON, if that was written before the account was locked. */
  json?: string;
}

/** The id in lower case, as UUIDs are the same in either. */
export const keyOf = ({ id }: Change) => id.toLowerCase();

const textField = ({ data }: Change, name = '') =>
  (data as Fields | undefined)?.[name] as string | undefined;

export const toVersion = (change: Change, size = weigh(change)): Version => ({
  change,
  key: keyOf(change),
  stamp: stampOf(change),
  tankId: textField(change, 'tankId')?.toLowerCase() ?? '',
  size,
});

/** When a reading, dose, completion or expense happened. */
export function timeOf(change: Change): number | undefined {
  const field = timeFieldOf(change.type);
  const text = field && textField(change, field);
  return text ? Date.parse(text) : undefined;
}

import type { Identified, RecordKind } from '@reef/core/records/kinds';
import type { Change } from '@reef/core/sync/protocol';
import { recordId } from '@reef/core/records/fields';
import type { Account, Context } from '../app/context';
import { findHeaders, readChanges } from './recordTable';

export const identify = <K extends RecordKind>({ id, data }: Change) =>
  ({ ...data, id }) as Identified<K>;

async function findHeader(context: Context, account: Account, id: string) {
  const keys = recordId.safeParse(id).success ? [id.toLowerCase()] : [];
  const headers = await findHeaders(context, account, keys);
  return { keys, headers, header: headers.get(id.toLowerCase()) };
}

export async function getRecord<K extends RecordKind>(
  context: Context,
  account: Account,
  kind: K,
  id: string,
): Promise<Identified<K> | undefined> {
  const { keys, headers, header } = await findHeader(context, account, id);
  if (header?.kind !== kind || header.deleted) return undefined;
  const [change] = (
    await readChanges(context, account, keys, headers)
  ).values();
  if (change) return change.deleted ? undefined : identify<K>(change);
  // A write moved it to a new page between the two queries.
  const moved = (await findHeader(context, account, id)).header;
  return moved?.page === header.page
    ? undefined
    : getRecord(context, account, kind, id);
}

/** False for a record that has never arrived. */
export async function wasDeleted(
  context: Context,
  account: Account,
  id: string,
) {
  return (await findHeader(context, account, id)).header?.deleted ?? false;
}

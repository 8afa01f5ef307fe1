import { setImmediate } from 'node:timers/promises';
import type { Identified, RecordKind } from '@reef/core/records/kinds';
import type { Change } from '@reef/core/sync/protocol';
import { recordId } from '@reef/core/records/fields';
import type { Account, Context } from '../app/context';
import { findHeaders, readChanges } from './recordTable';
import { openSpan } from './pageCodec';
import { readPages } from './pages';
import { timeOf } from './version';

/** The span is in epoch milliseconds, without `to`, for the timed kinds. */
interface RecordQuery {
  tankId?: string;
  from?: number;
  to?: number;
}

const identify = <K extends RecordKind>({ id, data }: Change) =>
  ({ ...data, id }) as Identified<K>;

/** A controller writes a small page at each refresh, so a span has thousands. */
const PAGES_AT_ONCE = 100;

/** The pages that may hold matching records, oldest first. */
async function findPages(
  { db }: Context,
  account: Account,
  kind: RecordKind,
  { tankId, from = -Infinity }: RecordQuery,
) {
  let query = db
    .selectFrom('recordPages')
    .select(['number', 'span'])
    .where((is) => is.and({ account: account.number, kind, deleted: 0 }));
  if (tankId !== undefined) {
    query = query.where('tankId', '=', tankId.toLowerCase());
  }
  if (from > 0) query = query.where('horizon', '>=', Math.floor(from));
  return (await query.execute()).sort((a, b) => a.number - b.number);
}

/** In the order written. Only pages that overlap the span are unsealed. */
export async function listRecords<K extends RecordKind>(
  context: Context,
  account: Account,
  kind: K,
  query: RecordQuery = {},
): Promise<Identified<K>[]> {
  const { from = -Infinity, to = Infinity } = query;
  const overlaps = (first: number, last = first) => last >= from && first < to;
  const pages = await findPages(context, account, kind, query);
  const found: Identified<K>[] = [];
  for (let at = 0; at < pages.length; at += PAGES_AT_ONCE) {
    // SQLite answers without a pause, in which other requests would get a turn.
    if (at > 0) await setImmediate();
    const wanted = pages
      .slice(at, at + PAGES_AT_ONCE)
      .filter(
        ({ number, span }) =>
          !span || overlaps(...openSpan(account, number, span)),
      )
      .map(({ number }) => number);
    if (!wanted.length) continue;
    for (const change of await readPages(context, account, ...wanted)) {
      // Its tank was deleted after the page was found.
      if (change.deleted) continue;
      const time = timeOf(change);
      if (time === undefined || overlaps(time)) found.push(identify(change));
    }
  }
  return found;
}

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

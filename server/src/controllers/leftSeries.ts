// Version 0.1 kept nothing of a removed link, and only the latest few are kept
// now. The readings of the others show how far they were read.
import type { NewLink } from '@reef/core/controllers/contract';
import type { Account, AccountTransaction, Context } from '../app/context';
import { findHeaders } from '../records/recordTable';
import { scanRecords } from '../records/scan';
import { CATCH_UP, type Progress } from './progress';

const MOST_SERIES = 100;
const MOST_BYTES = 64 * 1024 * 1024;

/** By the id of the link that stored it, the latest written first. */
type Series = Map<string, Record<string, Progress>>;

/** The tank's series that a new link's history could overlap. */
export async function recentSeries(
  context: Context,
  account: Account,
  { tankId, feeds }: NewLink,
) {
  const now = context.now();
  const series: Series = new Map();
  const scan = { tankId, from: now - CATCH_UP, mostBytes: MOST_BYTES };
  for await (const batch of scanRecords(context, account, 'reading', scan)) {
    for (const { controllerId: id, paramKey, takenAt } of batch) {
      const time = Date.parse(takenAt);
      if (!id || time > now) continue;
      if (!feeds.some((feed) => feed.paramKey === paramKey)) continue;
      if (!series.has(id) && series.size < MOST_SERIES) series.set(id, {});
      const progress = series.get(id);
      if (!progress || time <= (progress[paramKey]?.seenUntil ?? 0)) continue;
      progress[paramKey] = { seenUntil: time, storedUntil: time };
    }
  }
  return series;
}

/** A reading can name any id, so only the account's own removed links count. */
export async function findLeftSeries(
  transaction: AccountTransaction,
  series: Series,
) {
  const { db, account } = transaction;
  const links = await findHeaders(transaction, account, [...series.keys()]);
  const remembered = await db
    .selectFrom('removedControllers')
    .select('id')
    .where('accountId', '=', account.id)
    .execute();
  for (const [id, progress] of series) {
    const link = links.get(id);
    const isRemoved = link?.kind === 'controllerLink' && link.deleted;
    if (isRemoved && !remembered.some((known) => known.id === id))
      return { id, revision: 0, progress };
  }
  return undefined;
}

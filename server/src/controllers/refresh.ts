import type { RefreshResult } from '@reef/core/controllers/contract';
import { withAccount } from '../accounts/withAccount';
import type { Account, AccountTransaction, Context } from '../app/context';
import { perServer } from '../app/perServer';
import { writeRecords } from '../records/write';
import { harvest, type Harvest } from './harvest';
import { loadLink, saveLink, type Link } from './links';

export const nothingAdded = ({ record }: Link): RefreshResult => ({
  added: 0,
  skipped: 0,
  status: record.status,
  problem: record.problem,
});

async function store(
  transaction: AccountTransaction,
  link: Link,
  { readings, skipped, progress, failure }: Harvest,
): Promise<RefreshResult> {
  const { account, now } = transaction;
  const latest = await loadLink(transaction, account, link.id);
  if (latest.revision !== link.revision) return nothingAdded(latest);

  const added = await writeRecords(transaction, account, readings, {
    onlyNew: true,
  });
  const { record, secrets } = link;
  const status = failure?.status ?? 'connected';
  const problem = failure?.message;
  const wasRead = Object.keys(progress).length > 0;
  await saveLink(transaction, {
    ...link,
    secrets: { ...secrets, progress: { ...secrets.progress, ...progress } },
    record: {
      ...record,
      status,
      problem,
      ...(wasRead && { lastSyncAt: new Date(now()).toISOString() }),
      ...(added + skipped > 0 && { skipped }),
    },
  });
  return { added, skipped, status, problem };
}

const underWay = perServer(() => new Map<string, Promise<RefreshResult>>());

/** Callers that ask at the same time share one visit and its result. */
export async function refreshLink(
  context: Context,
  account: Account,
  id: string,
) {
  const link = await loadLink(context, account, id);
  const refreshes = underWay(context);
  const key = `${id} ${link.revision}`;
  const refresh =
    refreshes.get(key) ??
    harvest(context, link)
      .then((found) =>
        withAccount(context, account, (within) => store(within, link, found)),
      )
      .finally(() => refreshes.delete(key));
  refreshes.set(key, refresh);
  return refresh;
}

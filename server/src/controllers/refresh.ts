import { setImmediate } from 'node:timers/promises';
import type { RefreshResult } from '@reef/core/controllers/contract';
import { LIMITS } from '@reef/core/limits';
import { counted } from '@reef/core/verdict/wording';
import { withAccount } from '../accounts/withAccount';
import type { Account, AccountTransaction, Context } from '../app/context';
import { perServer } from '../app/perServer';
import { queuesByKey } from '../app/turns';
import { writeRecords } from '../records/write';
import { harvest, type Harvest } from './harvest';
import { loadLink, saveLink, type Link } from './links';

export const nothingAdded = ({ record }: Link): RefreshResult => ({
  added: 0,
  skipped: 0,
  status: record.status,
  problem: record.problem,
});

const MOST_PROBLEMS = 2;

/** Names each sensor in trouble, and a fault that they all share once. */
function describeFailures({ failures }: Harvest) {
  const problems = [...new Set(failures.map(({ message }) => message))];
  const more = problems.length - MOST_PROBLEMS;
  const shown = problems.slice(0, MOST_PROBLEMS);
  if (more > 0) shown.push(`${counted(more, 'more sensor')} can't be read.`);
  return shown.join(' ') || undefined;
}

async function conclude(
  transaction: AccountTransaction,
  link: Link,
  found: Harvest,
  added: number,
): Promise<RefreshResult> {
  const { record, secrets } = link;
  const { skipped, progress, failures } = found;
  const status = failures[0]?.status ?? 'connected';
  const problem = describeFailures(found);
  const wasRead = Object.keys(progress).length > 0;
  await saveLink(transaction, {
    ...link,
    secrets: { ...secrets, progress: { ...secrets.progress, ...progress } },
    record: {
      ...record,
      status,
      problem,
      ...(wasRead && { lastSyncAt: new Date(transaction.now()).toISOString() }),
      ...(added + skipped > 0 && { skipped }),
    },
  });
  return { added, skipped, status, problem };
}

/** A long history goes in short steps, and stops if the link has changed. */
async function store(
  context: Context,
  account: Account,
  link: Link,
  found: Harvest,
) {
  let added = 0;
  for (let at = 0; ; at += LIMITS.pushChanges) {
    const end = at + LIMITS.pushChanges;
    const result = await withAccount(context, account, async (transaction) => {
      const latest = await loadLink(transaction, account, link.id);
      if (latest.revision !== link.revision) return nothingAdded(latest);
      const readings = found.readings.slice(at, end);
      added += await writeRecords(transaction, account, readings, {
        onlyNew: true,
      });
      if (end < found.readings.length) return undefined;
      return conclude(transaction, link, found, added);
    });
    if (result) return result;
    await setImmediate();
  }
}

/** For one account, as each visit can hold megabytes of history. */
export const VISITS_AT_ONCE = 2;
const inTurn = queuesByKey(VISITS_AT_ONCE);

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
    inTurn(account.id, async () =>
      store(context, account, link, await harvest(context, account, link)),
    ).finally(() => refreshes.delete(key));
  refreshes.set(key, refresh);
  return refresh;
}

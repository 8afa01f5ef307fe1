import type * as z from 'zod';
import { LIMITS } from '@reef/core/limits';
import {
  PULL_FIRST,
  type PushReply,
  type PushResult,
  type pushSchema,
} from '@reef/core/sync/protocol';
import { mapStamps } from '@reef/core/sync/versions';
import { MINUTE } from '@reef/core/time/zoned';
import { withAccount } from '../accounts/withAccount';
import type { Account, AccountTransaction, Context } from '../app/context';
import { HttpError } from '../http/errors';
import { mergeVersions, type Held } from '../records/merge';
import { toVersion, type Version } from '../records/version';
import { checkChanges } from './check';
import { formatCursor, parseCursor, readHead } from './cursor';

const CLOCK_TOLERANCE_MS = 5 * MINUTE;

/**
 * Pulls back a stamp that is too far ahead. It stays above the one held if the
 * device had seen that one, or if that one dates from when this clock was fast.
 */
const pullBack =
  (now: number, isUpToDate: boolean) => (offer: Version, held?: Held) => {
    const horizon = now + CLOCK_TOLERANCE_MS;
    if (offer.stamp <= horizon) return offer;
    const mustOutrank = held && (isUpToDate || held.stamp >= horizon);
    const latest = mustOutrank ? Math.max(now, held.stamp + 1) : now;
    const change = mapStamps(offer.change, (stamp) => Math.min(stamp, latest));
    return toVersion(change, offer.size);
  };

function idOf(raw: unknown) {
  const id = (raw as { id?: unknown } | null)?.id;
  return typeof id === 'string' ? id : '';
}

async function apply(
  transaction: AccountTransaction,
  offers: Version[],
  since: string | undefined,
) {
  const { account } = transaction;
  const head = await readHead(transaction, account);
  const isBehind =
    since &&
    (await parseCursor(transaction, account, head, since)) < head.sequence;
  if (isBehind) {
    const message =
      'The account has changed since that cursor. Pull, then push again';
    throw new HttpError(409, PULL_FIRST, message);
  }
  const correctStamp = pullBack(transaction.now(), !!since);
  const merged = await mergeVersions(transaction, offers, correctStamp);
  const after = formatCursor(await readHead(transaction, account));
  return { merged, cursors: { before: formatCursor(head), after } };
}

export async function push(
  context: Context,
  account: Account,
  { changes, since }: z.output<typeof pushSchema>,
): Promise<PushReply> {
  if (changes.length > LIMITS.pushChanges) {
    const limit = LIMITS.pushChanges.toLocaleString('en');
    const message = `One push may hold at most ${limit} changes`;
    throw new HttpError(413, 'too_large', message);
  }
  const checked = await checkChanges(changes);
  const offers = checked.filter((item) => 'change' in item);
  const { merged, cursors } = await withAccount(
    context,
    account,
    (transaction) => apply(transaction, offers, since),
  );

  let next = 0;
  const results = checked.map((item, index): PushResult =>
    'code' in item
      ? { id: idOf(changes[index]), status: 'rejected', error: item }
      : merged[next++]!,
  );
  // Deleting a tank also deletes records that the results don't mention.
  const sweeps = offers.some(
    ({ change }) => change.type === 'tank' && change.deleted,
  );
  return sweeps ? { results } : { results, cursors };
}

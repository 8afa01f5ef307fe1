import type { PullReply } from '@reef/core/sync/protocol';
import type { Account, Context } from '../app/context';
import { joinPages } from '../records/pageCodec';
import { formatCursor, parseCursor, readHead } from './cursor';

const REPLY_CHANGES = 5_000;
const REPLY_PAGES = 500;
const REPLY_BYTES = 2 * 1024 * 1024;

/** The last change number that fits in one reply. Any one page does. */
async function replyEnd(
  { db }: Context,
  account: Account,
  since: number,
  head: number,
) {
  const pages = await db
    .selectFrom('recordPages')
    .select(['sequence', 'count', 'size'])
    .where('account', '=', account.number)
    .where('sequence', '>', since)
    .where('sequence', '<=', head)
    .orderBy('sequence')
    .limit(REPLY_PAGES)
    .execute();
  let [end, changes, bytes] = [since, 0, 0];
  for (const page of pages) {
    changes += page.count;
    bytes += page.size;
    const isFull = changes > REPLY_CHANGES || bytes > REPLY_BYTES;
    if (isFull && end > since) return end;
    end = page.sequence;
  }
  return pages.length < REPLY_PAGES ? head : end;
}

async function nextPages(
  context: Context,
  account: Account,
  since: number,
  head: number,
) {
  const end = await replyEnd(context, account, since, head);
  const pages = await context.db
    .selectFrom('recordPages')
    .select(['number', 'sealed'])
    .where('account', '=', account.number)
    .where('sequence', '>', since)
    .where('sequence', '<=', end)
    .orderBy('sequence')
    .execute();
  if (pages.length > 0 || end === head) return { pages, end };
  // A write replaced them all between the two queries.
  return nextPages(context, account, end, head);
}

/**
 * The reply as JSON bytes. It takes no lock: numbers are given out under one,
 * so every change up to the account's head is already committed.
 */
export async function pull(
  context: Context,
  account: Account,
  cursor?: string,
): Promise<Buffer> {
  const head = await readHead(context, account);
  const since = cursor ? await parseCursor(context, account, head, cursor) : 0;
  const { pages, end } = await nextPages(
    context,
    account,
    since,
    head.sequence,
  );
  const rest = JSON.stringify({
    cursor: formatCursor(head, end),
    hasMore: end < head.sequence,
    remaining: head.sequence - end,
    serverTime: new Date(context.now()).toISOString(),
  } satisfies Omit<PullReply, 'changes'>);
  return Buffer.concat([
    Buffer.from('{"changes":['),
    ...joinPages(account, pages),
    Buffer.from(`],${rest.slice(1)}`),
  ]);
}

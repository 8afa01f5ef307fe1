import type { Account, Context } from '../app/context';
import { openPage, SEPARATOR } from '../records/pages';
import { formatCursor, parseCursor, readEpoch, readHead } from './cursor';

const REPLY_CHANGES = 5_000;
const REPLY_PAGES = 500;
const REPLY_BYTES = 2 * 1024 * 1024;
const separator = Buffer.from(SEPARATOR);

/** The last change number that fits in one reply. */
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
    if (changes > REPLY_CHANGES || bytes > REPLY_BYTES) return end;
    end = page.sequence;
  }
  return pages.length < REPLY_PAGES ? head : end;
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
  const { db } = context;
  const epoch = await readEpoch(context);
  const head = await readHead(context, account);
  const since = cursor ? parseCursor(cursor, epoch, head) : 0;
  const end = await replyEnd(context, account, since, head);
  const pages = await db
    .selectFrom('recordPages')
    .select(['number', 'sealed'])
    .where('account', '=', account.number)
    .where('sequence', '>', since)
    .where('sequence', '<=', end)
    .orderBy('sequence')
    .execute();
  const rest = JSON.stringify({
    cursor: formatCursor(epoch, end),
    hasMore: end < head,
    remaining: head - end,
    serverTime: new Date(context.now()).toISOString(),
  });
  return Buffer.concat([
    Buffer.from('{"changes":['),
    ...pages.flatMap((page) => [separator, openPage(account, page)]).slice(1),
    Buffer.from(`],${rest.slice(1)}`),
  ]);
}

import { randomBytes } from 'node:crypto';
import type { Account, Context } from '../app/context';
import { settleMeta } from '../db/meta';
import { HttpError } from '../http/errors';
import { COMMITS_KEPT_FOR } from '../records/history';

const readEpoch = ({ db }: Context) =>
  settleMeta(db, 'epoch', randomBytes(6).toString('hex'));

/** Where an account's history stands. One from before tags has none. */
export interface Head {
  epoch: string;
  sequence: number;
  tag?: number;
}

export async function readHead(
  context: Context,
  account: Account,
): Promise<Head> {
  const row = await context.db
    .selectFrom('accounts')
    .leftJoin('commits', (join) =>
      join
        .onRef('commits.account', '=', 'accounts.number')
        .onRef('commits.sequence', '=', 'accounts.sequence'),
    )
    .select(['accounts.sequence', 'tag'])
    .where('number', '=', account.number)
    .executeTakeFirst();
  const epoch = await readEpoch(context);
  return { epoch, sequence: row?.sequence ?? 0, tag: row?.tag ?? undefined };
}

/** Names a place in the history, and the history itself by its latest commit. */
export const formatCursor = (head: Head, place = head.sequence) =>
  head.tag === undefined
    ? `${head.epoch}-${place}`
    : `${head.epoch}-${head.sequence}.${head.tag}-${place}`;

const CURSOR = /^([0-9a-f]{12})-(?:(\d{1,15})\.(\d{1,15})-)?(\d{1,15})$/;

/**
 * False if the database was put back to before that commit, even if others have
 * since written past its number.
 */
async function isInHistory(
  { db }: Context,
  account: Account,
  head: Head,
  { sequence, tag }: Required<Omit<Head, 'epoch'>>,
) {
  if (sequence === head.sequence) return tag === head.tag;
  if (sequence < head.sequence - COMMITS_KEPT_FOR) return true;
  return !!(await db
    .selectFrom('commits')
    .select('tag')
    .where((is) => is.and({ account: account.number, sequence, tag }))
    .executeTakeFirst());
}

/** The number of the last change that the device has. */
export async function parseCursor(
  context: Context,
  account: Account,
  head: Head,
  cursor: string,
) {
  const [, epoch, sequence, tag, place] = CURSOR.exec(cursor) ?? [];
  if (!epoch) {
    const message = 'since: Must be a cursor from an earlier pull';
    throw new HttpError(400, 'invalid_cursor', message);
  }
  const commit = { sequence: Number(sequence), tag: Number(tag) };
  const isKnown =
    epoch === head.epoch &&
    Number(place) <= head.sequence &&
    (!tag || (await isInHistory(context, account, head, commit)));
  if (isKnown) return Number(place);
  throw new HttpError(
    410,
    'cursor_expired',
    'The server was restored from a backup. Push everything, then pull from the start',
  );
}

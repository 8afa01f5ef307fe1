import { randomBytes } from 'node:crypto';
import type { Account, Context } from '../app/context';
import { settleMeta } from '../db/meta';
import { HttpError } from '../http/errors';

export const readEpoch = ({ db }: Context) =>
  settleMeta(db, 'epoch', randomBytes(6).toString('hex'));

/** The number of the account's latest change. */
export async function readHead({ db }: Context, account: Account) {
  const row = await db
    .selectFrom('accounts')
    .select('sequence')
    .where('number', '=', account.number)
    .executeTakeFirst();
  return row?.sequence ?? 0;
}

export const formatCursor = (epoch: string, sequence: number) =>
  `${epoch}-${sequence}`;

/** The number of the last change that the device has. */
export function parseCursor(cursor: string, epoch: string, head: number) {
  const parts = /^([0-9a-f]{12})-(\d{1,15})$/.exec(cursor);
  if (!parts) {
    const message = 'since: Must be a cursor from an earlier pull';
    throw new HttpError(400, 'invalid_cursor', message);
  }
  const sequence = Number(parts[2]);
  if (parts[1] === epoch && sequence <= head) return sequence;
  throw new HttpError(
    410,
    'cursor_expired',
    'The server was restored from a backup. Push everything, then pull from the start',
  );
}

import { hash, verify } from '@node-rs/argon2';
import type { Account, Context } from '../app/context';
import { fairQueue } from '../app/turns';

/** Files and compression share Node's four threads, so these get only two. */
const inTurn = fairQueue(2);

/** Argon2id with OWASP's costs, which are the library's defaults. */
export const hashPassword = (password: string) =>
  inTurn('', () => hash(password));

export async function findPasswordHash({ db }: Context, email: string) {
  const row = await db
    .selectFrom('accounts')
    .select('passwordHash')
    .where('email', '=', email)
    .executeTakeFirst();
  return row?.passwordHash;
}

/** Takes as long without an account, so that timing reveals no addresses. */
export async function checkPassword(
  context: Context,
  email: string,
  password: string,
): Promise<boolean> {
  const stored = await findPasswordHash(context, email);
  if (stored)
    return context.config.demo || inTurn(email, () => verify(stored, password));
  await inTurn(email, () => hash(password));
  return false;
}

export async function setPassword(
  { db }: Context,
  account: Account,
  password: string,
) {
  await db
    .updateTable('accounts')
    .set({ passwordHash: await hashPassword(password) })
    .where('id', '=', account.id)
    .execute();
}

import { hash, verify } from '@node-rs/argon2';
import type { Account, Context } from '../app/context';

/** Argon2id with OWASP's costs, which are the library's defaults. */
export const hashPassword = (password: string) => hash(password);

/** Takes as long without an account, so that timing reveals no addresses. */
export async function checkPassword(
  { db, config }: Context,
  account: Account | undefined,
  password: string,
): Promise<boolean> {
  const row =
    account &&
    (await db
      .selectFrom('accounts')
      .select('passwordHash')
      .where('id', '=', account.id)
      .executeTakeFirst());
  if (row) return config.demo || verify(row.passwordHash, password);
  await hashPassword(password);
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

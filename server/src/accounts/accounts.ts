import { randomBytes, randomUUID } from 'node:crypto';
import type { Selectable } from 'kysely';
import type { Account, Context } from '../app/context';
import { KEY_BYTES, SealingKey } from '../crypto/sealingKey';
import type { Tables } from '../db/tables';
import { hashPassword } from './passwords';
import { withAccount } from './withAccount';

const keyLabel = (id: string) => `account key ${id}`;

export function toAccount(
  { masterKey }: Context,
  { id, number, email, createdAt, wrappedKey }: Selectable<Tables['accounts']>,
): Account {
  const key = new SealingKey(masterKey.unseal(wrappedKey, keyLabel(id)));
  return { id, number, email, createdAt, key };
}

export async function findAccount(
  context: Context,
  by: { id: string } | { email: string },
): Promise<Account | undefined> {
  const query = context.db.selectFrom('accounts').selectAll();
  const row = await (
    'id' in by
      ? query.where('id', '=', by.id)
      : query.where('email', '=', by.email.trim().toLowerCase())
  ).executeTakeFirst();
  return row && toAccount(context, row);
}

/** Undefined when the address already has an account. */
export async function createAccount(
  context: Context,
  { email, password }: { email: string; password: string },
): Promise<Account | undefined> {
  const id = randomUUID();
  const row = await context.db
    .insertInto('accounts')
    .values({
      id,
      email,
      passwordHash: await hashPassword(password),
      wrappedKey: context.masterKey.seal(randomBytes(KEY_BYTES), keyLabel(id)),
      createdAt: context.now(),
    })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!row) return undefined;
  const account = toAccount(context, row);
  for (const subject of context.subjects) {
    await subject.onSignUp?.(context, account);
  }
  return account;
}

/** From SQLite and PostgreSQL. */
const NOT_UNIQUE = ['SQLITE_CONSTRAINT_UNIQUE', '23505'];

/** False when the address already has an account. */
export const setEmail = ({ db }: Context, account: Account, email: string) =>
  db
    .updateTable('accounts')
    .set({ email })
    .where('id', '=', account.id)
    .execute()
    .then(
      () => true,
      (error: { code: string }) => {
        if (NOT_UNIQUE.includes(error.code)) return false;
        throw error;
      },
    );

/** Removes the account, its key and every row that it owns. */
export const wipeAccount = (context: Context, account: Account) =>
  withAccount(context, account, async (transaction) => {
    for (const subject of context.subjects) {
      await subject.onAccountWiped?.(transaction);
    }
    await transaction.db
      .deleteFrom('accounts')
      .where('id', '=', account.id)
      .execute();
    // A warning, so that the default level keeps it.
    transaction.afterCommit(async ({ log }) =>
      log.warn({ accountId: account.id }, 'An account was wiped'),
    );
  });

import { DAYS_BEFORE_WIPE } from '@reef/core/account/deletion';
import { DAY } from '@reef/core/time/zoned';
import { findAccount, wipeAccount } from '../accounts/accounts';
import { withAccount } from '../accounts/withAccount';
import type { Account, Context } from '../app/context';
import { revokeSessions } from '../auth/sessions';
import { ownedByAccount, required, type Migrations } from '../db/migrate';
import { deletionRequested } from '../mail/notices';
import { queueLetter, storeLetter } from '../mail/outbox';

declare module '../db/tables' {
  interface Tables {
    deletions: { accountId: string; wipeAt: number };
  }
}

export const deletionMigrations: Migrations = {
  '001': (db) =>
    db.schema
      .createTable('deletions')
      .addColumn('accountId', 'text', (column) =>
        ownedByAccount(column).primaryKey(),
      )
      .addColumn('wipeAt', 'bigint', required)
      .execute(),
};

export async function findWipeTime({ db }: Context, account: Account) {
  const deletion = await db
    .selectFrom('deletions')
    .select('wipeAt')
    .where('accountId', '=', account.id)
    .executeTakeFirst();
  return deletion?.wipeAt;
}

/** Asking again does not move the date. */
export const scheduleWipe = (context: Context, account: Account) =>
  withAccount(context, account, async (transaction) => {
    await revokeSessions(transaction, account, 'deletion');
    if (await findWipeTime(transaction, account)) return;
    const wipeAt = context.now() + DAYS_BEFORE_WIPE * DAY;
    await transaction.db
      .insertInto('deletions')
      .values({ accountId: account.id, wipeAt })
      .execute();
    await queueLetter(transaction, deletionRequested(wipeAt));
  });

export const keepAccount = (context: Context, account: Account) =>
  withAccount(context, account, ({ db }) =>
    db.deleteFrom('deletions').where('accountId', '=', account.id).execute(),
  );

/** A backup can't know who has since chosen to keep their account. */
export async function restartGracePeriods(context: Context) {
  const { db, now } = context;
  const wipeAt = now() + DAYS_BEFORE_WIPE * DAY;
  await db.updateTable('deletions').set({ wipeAt }).execute();
  const accounts = await db
    .selectFrom('deletions')
    .innerJoin('accounts', 'accounts.id', 'deletions.accountId')
    .select(['id', 'email'])
    .execute();
  for (const account of accounts)
    await storeLetter(context, account, deletionRequested(wipeAt));
}

async function wipeIfStillDue(context: Context, id: string) {
  const account = await findAccount(context, { id });
  if (!account) return;
  await withAccount(context, account, async (transaction) => {
    const wipeAt = (await findWipeTime(transaction, account)) ?? Infinity;
    if (wipeAt <= context.now()) await wipeAccount(transaction, account);
  });
}

export async function wipeDueAccounts(context: Context) {
  const due = await context.db
    .selectFrom('deletions')
    .select('accountId')
    .where('wipeAt', '<=', context.now())
    .execute();
  for (const { accountId } of due) {
    await wipeIfStillDue(context, accountId).catch((err: unknown) =>
      context.log.error({ err, accountId }, 'An account was not wiped'),
    );
  }
}

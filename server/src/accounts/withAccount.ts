import type {
  Account,
  AccountTransaction,
  Context,
  FollowUp,
} from '../app/context';
import { HttpError } from '../http/errors';

/**
 * Runs `action` in one transaction under the account's lock. Inside it, pass
 * the transaction wherever a context is wanted: on SQLite the outer context
 * would wait for ever.
 */
export async function withAccount<T>(
  context: Context | AccountTransaction,
  account: Account,
  action: (transaction: AccountTransaction) => Promise<T>,
): Promise<T> {
  if ('account' in context && context.account.id === account.id) {
    return action(context);
  }
  const followUps: FollowUp[] = [];
  const result = await context.db.transaction().execute(async (db) => {
    const locked = await db
      .updateTable('accounts')
      .set((row) => ({ sequence: row.ref('sequence') }))
      .where('number', '=', account.number)
      .executeTakeFirst();
    if (!locked.numUpdatedRows) {
      throw new HttpError(401, 'unauthorized', 'This account was deleted');
    }
    const afterCommit = (followUp: FollowUp) => {
      followUps.push(followUp);
    };
    return action({ ...context, db, account, afterCommit });
  });
  // Together, so that files don't outstay a long sweep that may be cut short.
  await Promise.all(
    followUps.map((followUp) =>
      followUp(context).catch((err: unknown) =>
        context.log.error({ err }, 'A step after a saved change failed'),
      ),
    ),
  );
  return result;
}

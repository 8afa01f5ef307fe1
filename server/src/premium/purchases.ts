import { sql } from 'kysely';
import { recordId } from '@reef/core/records/fields';
import { findAccount } from '../accounts/accounts';
import type { Account, Context } from '../app/context';
import { hashToken } from '../crypto/tokens';
import { maySandbox } from './settings';
import type { Statement } from './stores/statement';

/** The living account that the app named when it bought, if there is one. */
async function findBuyer(context: Context, { accountToken }: Statement) {
  const { data: id } = recordId.safeParse(accountToken);
  return id ? findAccount(context, { id }) : undefined;
}

/**
 * Applies a statement if it is the newest, with a refund winning a tie, so the
 * order of arrival never matters. A purchase with no owner goes to its buyer,
 * or else to the claimant. It is a single query, so claims may race.
 */
export async function recordStatement(
  context: Context,
  statement: Statement,
  claimant?: Account,
) {
  const { source, purchasedAt, statedAt } = statement;
  const refunded = statement.state === 'refunded' ? 1 : 0;
  const buyer = await findBuyer(context, statement);
  const accountId = (buyer ?? claimant)?.id ?? null;
  return context.db
    .insertInto('purchases')
    .values({
      source,
      keyHash: hashToken(statement.key),
      accountId,
      purchasedAt,
      statedAt,
      refunded,
      withdrawn: 0,
    })
    .onConflict((conflict) =>
      conflict.columns(['source', 'keyHash']).doUpdateSet((row) => {
        const isNews = row(
          'purchases.statedAt',
          refunded ? '<=' : '<',
          statedAt,
        );
        const newest = (column: 'refunded' | 'statedAt') =>
          sql<never>`case when ${isNews} then ${row.ref(`excluded.${column}`)} else ${row.ref(`purchases.${column}`)} end`;
        return {
          refunded: newest('refunded'),
          statedAt: newest('statedAt'),
          // Bought again after a refund, it may have a new buyer.
          accountId: sql<string>`case when ${isNews} and ${row('purchases.refunded', '=', 1)} and ${sql.lit(!!buyer)}
            then ${row.ref('excluded.accountId')}
            else ${row.fn.coalesce('purchases.accountId', 'excluded.accountId')} end`,
        };
      }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** The earliest purchase that gives the account Premium now. */
export function findActivePurchase(context: Context, account: Account) {
  return context.db
    .selectFrom('purchases')
    .select(['source', 'purchasedAt'])
    .where((is) => is.and({ accountId: account.id, refunded: 0, withdrawn: 0 }))
    .$if(!maySandbox(context, account), (query) =>
      query.where('source', '!=', 'apple-sandbox'),
    )
    .orderBy('purchasedAt')
    .executeTakeFirst();
}

/** Premium that no store signed for: the operator's gift, or the demo's. */
export const unsignedStatement = (
  { now }: Context,
  account: Account,
  source: 'operator' | 'local',
): Statement => ({
  source,
  key: account.id,
  state: 'active',
  purchasedAt: now(),
  statedAt: now(),
});

const setWithdrawn = ({ db }: Context, account: Account, withdrawn: 0 | 1) =>
  db
    .updateTable('purchases')
    .set({ withdrawn })
    .where('accountId', '=', account.id)
    .execute();

export async function grantPremium(context: Context, account: Account) {
  const gift = unsignedStatement(context, account, 'operator');
  await recordStatement(context, gift, account);
  await setWithdrawn(context, account, 0);
}

export const revokePremium = (context: Context, account: Account) =>
  setWithdrawn(context, account, 1);

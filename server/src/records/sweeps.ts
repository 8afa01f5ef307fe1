// What a deleted tank or a wiped account leaves is cleared in short
// transactions, because on SQLite every other request waits for each one.
import { setImmediate, setTimeout } from 'node:timers/promises';
import { RECORD_KINDS } from '@reef/core/records/kinds';
import { findAccount } from '../accounts/accounts';
import { withAccount } from '../accounts/withAccount';
import type { Account, AccountTransaction, Context } from '../app/context';
import { advanceHead, announceDeleted } from './recordTable';
import { readLines, sealLines } from './pages';
import { keyOfJson, markerJsonAfter } from './version';

/** One step ends at either of these. */
export const PAGES_AT_ONCE = 50;
const RECORDS_AT_ONCE = 2_000;
const PAUSE_MS = 5;

/** `step` says whether there is more to do. */
async function inSteps(step: () => Promise<boolean>) {
  while (await step()) {
    await setTimeout(PAUSE_MS);
    // Node reads no socket while timers are due, as two sweeps' always are.
    await setImmediate();
  }
}

/** Turns some pages of deleted tanks into delete markers, where they lie. */
async function sweepSomePages(transaction: AccountTransaction) {
  const { db, account } = transaction;
  const pages = await db
    .selectFrom('recordPages')
    .select(['number', 'kind'])
    .where((is) => is.and({ account: account.number, deleted: 0 }))
    .where('kind', 'in', RECORD_KINDS)
    .where(
      'tankId',
      'in',
      db
        .selectFrom('tankSweeps')
        .select('tankId')
        .where('accountId', '=', account.id),
    )
    .limit(PAGES_AT_ONCE)
    .execute();
  let swept = 0;
  for (const { number, kind } of pages) {
    if (swept >= RECORDS_AT_ONCE) return true;
    const lines = await readLines(transaction, account, number);
    swept += lines.length;
    await db
      .updateTable('recordPages')
      .set({
        ...sealLines(account, number, lines.map(markerJsonAfter)),
        sequence: await advanceHead(transaction, lines.length, -lines.length),
        deleted: 1,
        swept: 1,
        span: null,
      })
      .where((is) => is.and({ account: account.number, number }))
      .execute();
    await announceDeleted(transaction, kind, lines.map(keyOfJson));
  }
  if (pages.length === PAGES_AT_ONCE) return true;
  await db
    .deleteFrom('tankSweeps')
    .where('accountId', '=', account.id)
    .execute();
  return false;
}

const finishTanks = (context: Context, account: Account) =>
  inSteps(() => withAccount(context, account, sweepSomePages));

/** A short history goes in this transaction, and a long one right after it. */
export async function sweepTanks(
  transaction: AccountTransaction,
  tankIds: string[],
) {
  if (!tankIds.length) return;
  const { db, account } = transaction;
  await db
    .insertInto('tankSweeps')
    .values(tankIds.map((tankId) => ({ accountId: account.id, tankId })))
    .execute();
  if (await sweepSomePages(transaction)) {
    transaction.afterCommit((context) => finishTanks(context, account));
  }
}

const LEFTOVERS = [
  { table: 'recordPages', key: 'number', rowsAtOnce: 50 },
  { table: 'records', key: 'id', rowsAtOnce: 10_000 },
] as const;

async function finishAccount({ db }: Context, account: number) {
  for (const { table, key, rowsAtOnce } of LEFTOVERS) {
    const some = db
      .selectFrom(table)
      .select(key)
      .where('account', '=', account)
      .limit(rowsAtOnce);
    await inSteps(async () => {
      const { numDeletedRows } = await db
        .deleteFrom(table)
        .where('account', '=', account)
        .where(key, 'in', some)
        .executeTakeFirstOrThrow();
      return numDeletedRows > 0;
    });
  }
  await db.deleteFrom('accountSweeps').where('account', '=', account).execute();
}

/** The account's key goes in this transaction, so what waits can't be read. */
export async function sweepAccount(transaction: AccountTransaction) {
  const account = transaction.account.number;
  await transaction.db
    .insertInto('accountSweeps')
    .values({ account })
    .execute();
  transaction.afterCommit((context) => finishAccount(context, account));
}

/** Finishes what a stopped process or a full disk cut short. */
export async function resumeSweeps(context: Context) {
  const { db } = context;
  const wiped = await db.selectFrom('accountSweeps').selectAll().execute();
  for (const { account } of wiped) await finishAccount(context, account);
  const owners = await db
    .selectFrom('tankSweeps')
    .select('accountId as id')
    .distinct()
    .execute();
  for (const owner of owners) {
    const account = await findAccount(context, owner);
    if (account) await finishTanks(context, account);
  }
}

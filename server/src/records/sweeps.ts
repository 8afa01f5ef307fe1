// What a deleted tank or a wiped account leaves is cleared in short
// transactions, because on SQLite every other request waits for each one.
import { setImmediate, setTimeout } from 'node:timers/promises';
import { RECORD_KINDS } from '@reef/core/records/kinds';
import { ownerOf } from '@reef/core/records/references';
import type { Change } from '@reef/core/sync/protocol';
import { markerAfter, mend } from '@reef/core/sync/versions';
import { findAccount } from '../accounts/accounts';
import { withAccount } from '../accounts/withAccount';
import type { Account, AccountTransaction, Context } from '../app/context';
import { advanceHead } from './history';
import { sealChanges } from './pageCodec';
import { readPages } from './pages';
import { announceDeleted, findHeaders, storeVersions } from './recordTable';
import { keyOf, toVersion } from './version';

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

/** Sends after its owner each record, such as a receipt, that a move left behind. */
async function spareOwnedElsewhere(
  transaction: AccountTransaction,
  changes: Change[],
  tankId: string,
) {
  const owned = changes.filter(ownerOf);
  const ownerKey = (change: Change) => ownerOf(change)!.toLowerCase();
  const headers = await findHeaders(transaction, transaction.account, [
    ...owned.map(keyOf),
    ...owned.map(ownerKey),
  ]);
  const spared = owned.flatMap((change) => {
    const owner = headers.get(ownerKey(change));
    if (!owner || owner.deleted || owner.tankId === tankId) return [];
    return toVersion(mend(change, { tankId: owner.tankId || undefined }));
  });
  await storeVersions(transaction, spared, headers);
  return spared.length > 0;
}

/** Turns some pages of deleted tanks into delete markers, where they lie. */
async function sweepSomePages(transaction: AccountTransaction) {
  const { db, account } = transaction;
  const pages = await db
    .selectFrom('recordPages')
    .select(['number', 'kind', 'tankId', 'size'])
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
  for (const { number, kind, tankId, size } of pages) {
    if (swept >= RECORDS_AT_ONCE) return true;
    const changes = await readPages(transaction, account, number);
    if (await spareOwnedElsewhere(transaction, changes, tankId)) return true;
    swept += changes.length;
    const markers = changes.map((change) => markerAfter(change));
    const page = sealChanges(account, number, markers);
    const growth = { changes: page.count, records: 0, bytes: page.size - size };
    await db
      .updateTable('recordPages')
      .set({
        ...page,
        sequence: await advanceHead(transaction, growth),
        deleted: 1,
        swept: 1,
        span: null,
      })
      .where((is) => is.and({ account: account.number, number }))
      .execute();
    await announceDeleted(transaction, kind, changes.map(keyOf));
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
  { table: 'commits', key: 'sequence', rowsAtOnce: 10_000 },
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

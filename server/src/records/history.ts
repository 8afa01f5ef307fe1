import { randomInt } from 'node:crypto';
import type { AccountTransaction } from '../app/context';

/** How many of an account's latest changes keep their commits' tags. */
export const COMMITS_KEPT_FOR = 1_000_000;

export const readUsage = ({ db, account }: AccountTransaction) =>
  db
    .selectFrom('accounts')
    .select(['sequence', 'recordCount', 'recordBytes'])
    .where('number', '=', account.number)
    .executeTakeFirstOrThrow();

/** Numbers and tags new changes, counts what they add, and returns the last number. */
export async function advanceHead(
  { db, account }: AccountTransaction,
  added: Record<'changes' | 'records' | 'bytes', number>,
) {
  const { sequence } = await db
    .updateTable('accounts')
    .set((row) => ({
      sequence: row('sequence', '+', added.changes),
      recordCount: row('recordCount', '+', added.records),
      recordBytes: row('recordBytes', '+', added.bytes),
    }))
    .where('number', '=', account.number)
    .returning('sequence')
    .executeTakeFirstOrThrow();
  await db
    .insertInto('commits')
    .values({ account: account.number, sequence, tag: randomInt(2 ** 40) })
    .execute();
  await db
    .deleteFrom('commits')
    .where('account', '=', account.number)
    .where('sequence', '<', sequence - COMMITS_KEPT_FOR)
    .execute();
  return sequence;
}

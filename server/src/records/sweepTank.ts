import { RECORD_KINDS } from '@reef/core/records/kinds';
import type { AccountTransaction } from '../app/context';
import { advanceHead, announceDeleted } from './ledger';
import { readLines, sealLines } from './pages';
import { findPages } from './read';
import { keyOfJson, markerJsonAfter } from './version';

/** Turns a deleted tank's pages into delete markers, where they lie. */
export async function sweepTank(
  transaction: AccountTransaction,
  tankId: string,
) {
  const { db, account } = transaction;
  for (const kind of RECORD_KINDS) {
    for (const number of await findPages(transaction, account, kind, {
      tankId,
    })) {
      const lines = await readLines(transaction, account, number);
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
  }
}

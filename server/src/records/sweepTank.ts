import { RECORD_KINDS } from '@reef/core/records/kinds';
import type { AccountTransaction } from '../app/context';
import { storeVersions, type Entries } from './ledger';
import { parseLine, readLines } from './pages';
import { findPages } from './read';
import { markerAfter } from './version';

/** Turns every record of a deleted tank into a delete marker. */
export async function sweepTank(
  transaction: AccountTransaction,
  tankId: string,
) {
  const { account } = transaction;
  for (const kind of RECORD_KINDS) {
    for (const page of await findPages(transaction, account, kind, {
      tankId,
    })) {
      const lines = await readLines(transaction, account, page);
      const markers = lines.map((line) => ({
        ...markerAfter(parseLine(line)),
        tankId,
      }));
      const entries: Entries = new Map(
        markers.map(({ key, stamp }) => [
          key,
          { kind, stamp, deleted: false, tankId, page },
        ]),
      );
      await storeVersions(transaction, markers, entries);
    }
  }
}

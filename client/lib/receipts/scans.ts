import type { ReceiptDraft } from '@reef/core/receipts/contract';
import type { RecordStore } from '../store/recordStore';

/** A receipt that isn't an expense yet. It stays out of the URL, which a browser remembers. */
export interface Scan {
  mediaId: string;
  tankId?: string;
  draft: ReceiptDraft;
}

const SCANS_KEY = 'receiptScans';

/** Oldest first. One whose photo has a record was saved. */
export async function waitingScans(store: RecordStore) {
  const scans = (await store.getLocal<Scan[]>(SCANS_KEY)) ?? [];
  const saved = await Promise.all(
    scans.map(({ mediaId }) => store.get('media', mediaId)),
  );
  return scans.filter((_, index) => !saved[index]);
}

export const editScans = (
  store: RecordStore,
  edit: (scans: Scan[]) => Scan[],
) =>
  store.lock('receipt-scans', async () =>
    store.setLocal(SCANS_KEY, edit(await waitingScans(store))),
  );

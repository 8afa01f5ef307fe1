import type { RecordStore } from '../store/recordStore';
import { countedId } from './importedIds';
import type { Held } from './matchReadings';

const RECEIPTS_KEY = 'imports';
const RECEIPTS_KEPT = 10;

/** What one import added. It stays on this device, for Undo. */
export interface ImportReceipt {
  id: string;
  fileName: string;
  importedAt: string;
  readings: number;
  /** How many of them took an earlier reading's place. */
  replaced?: number;
  tankIds: string[];
  reportIds: string[];
  parameterKeys: string[];
}

/** Kept apart from the receipt, as it can be large. */
interface Changes {
  added: string[];
  replaced: Held[];
}

const changesKey = ({ id }: ImportReceipt) => `${RECEIPTS_KEY}/${id}`;

export const readReceipts = async (store: RecordStore) =>
  (await store.getLocal<ImportReceipt[]>(RECEIPTS_KEY)) ?? [];

export const readChanges = async (store: RecordStore, receipt: ImportReceipt) =>
  (await store.getLocal<Changes>(changesKey(receipt))) ?? {
    added: Array.from({ length: receipt.readings }, (_, at) =>
      countedId(receipt.id, at),
    ),
    replaced: [],
  };

const changeReceipts = (
  store: RecordStore,
  change: (receipts: ImportReceipt[]) => ImportReceipt[],
) =>
  store.lock(RECEIPTS_KEY, async () => {
    const before = await readReceipts(store);
    const after = change(before);
    await store.setLocal(RECEIPTS_KEY, after);
    for (const gone of before.filter((each) => !after.includes(each))) {
      await store.setLocal(changesKey(gone), undefined);
    }
  });

export async function keepReceipt(
  store: RecordStore,
  receipt: ImportReceipt,
  changes: Changes,
) {
  await store.setLocal(changesKey(receipt), changes);
  await changeReceipts(store, (all) =>
    [receipt, ...all].slice(0, RECEIPTS_KEPT),
  );
}

export const forgetReceipt = (store: RecordStore, { id }: ImportReceipt) =>
  changeReceipts(store, (all) => all.filter((each) => each.id !== id));

import { create } from 'zustand';
import type { RecordStore } from '../store/recordStore';
import { setPendingUploads, syncNow, useSyncStatus } from '../sync/status';
import { editHoldings, readHoldings, type Holdings } from './holdings';
import { sendWaiting, tidyHoldings } from './uploads';

const RETRY_STEP_MS = 10_000;
const LONGEST_RETRY_MS = 10 * 60_000;

/** The files that the server doesn't have yet, by media id. */
export const useWaitingUploads = create<Holdings>(() => ({}));

function publish(holdings: Holdings) {
  const waiting = Object.entries(holdings).filter(([, held]) => held.waiting);
  useWaitingUploads.setState(Object.fromEntries(waiting), true);
  setPendingUploads(waiting.length);
}

/** Uploads after each good round of sync, until the result is called. */
export function startUploads(store: RecordStore) {
  const stopper = new AbortController();
  const { signal } = stopper;
  let [failures, notBefore, sending, again] = [0, 0, false, false];

  // Should the store fail, sync reports it, and the next round tries again.
  const report = () =>
    readHoldings(store).then(
      (holdings) => !signal.aborted && publish(holdings),
      () => undefined,
    );
  const tidy = () => tidyHoldings(store).then(report, () => undefined);

  async function send() {
    again = sending;
    if (sending || signal.aborted || Date.now() < notBefore) return;
    sending = true;
    const clean = await sendWaiting(store, signal, report).catch(() => false);
    const wait = clean ? 0 : (2 ** failures - 1) * RETRY_STEP_MS;
    failures = clean ? 0 : failures + 1;
    notBefore = Date.now() + Math.min(wait, LONGEST_RETRY_MS);
    await report();
    sending = false;
    if (again) void send();
  }

  const unsubscribes = [
    store.subscribe((kinds) => kinds.includes('media') && void tidy()),
    useSyncStatus.subscribe(
      (now, before) => now.lastSyncAt !== before.lastSyncAt && void send(),
    ),
  ];
  void tidy().then(() => {
    if (useSyncStatus.getState().lastSyncAt) void send();
  });

  return () => {
    stopper.abort();
    unsubscribes.forEach((unsubscribe) => unsubscribe());
    publish({});
  };
}

export async function retryUpload(store: RecordStore, id: string) {
  await editHoldings(store, ({ amend }) => amend(id, { refusal: undefined }));
  publish(await readHoldings(store));
  await syncNow();
}

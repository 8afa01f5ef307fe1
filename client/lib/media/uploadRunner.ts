import { create } from 'zustand';
import { createRetryLoop } from '../retryLoop';
import type { RecordStore } from '../store/recordStore';
import { setPendingUploads, syncNow, useSyncStatus } from '../sync/status';
import { editHoldings, readHoldings, type Holdings } from './holdings';
import { sendWaiting, tidyHoldings } from './uploads';

const TIMING = { firstRetryMs: 2_000, longestRetryMs: 10 * 60_000 };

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

  // Should the store fail, sync reports it, and the next round tries again.
  const report = () =>
    readHoldings(store).then(
      (holdings) => !signal.aborted && publish(holdings),
      () => undefined,
    );
  const tidy = () => tidyHoldings(store).then(report, () => undefined);
  let tidied = tidy();

  const loop = createRetryLoop(async () => {
    // Being offline is no failure: the next good round of sync starts it again.
    if (!useSyncStatus.getState().online) return true;
    await tidied;
    const isSent = await sendWaiting(store, signal, report);
    return isSent || !useSyncStatus.getState().online;
  }, TIMING);
  const send = loop.runUnlessFailing;

  const unsubscribes = [
    store.subscribe((kinds) => {
      if (kinds.includes('media')) tidied = tidy();
    }),
    useSyncStatus.subscribe(
      (now, before) => now.lastSyncAt !== before.lastSyncAt && void send(),
    ),
  ];
  if (useSyncStatus.getState().lastSyncAt) void send();

  return () => {
    stopper.abort();
    loop.stop();
    unsubscribes.forEach((unsubscribe) => unsubscribe());
    publish({});
  };
}

export async function retryUpload(store: RecordStore, id: string) {
  await editHoldings(store, ({ amend }) => amend(id, { refusal: undefined }));
  publish(await readHoldings(store));
  await syncNow();
}

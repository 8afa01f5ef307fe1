import type { RecordStore } from '../store/recordStore';
import { useSyncStatus } from './status';

const KEY = 'sync/lastSyncAt';
const STALL_MS = 10_000;
/** "Last synced" shows minutes, so most rounds need no write. */
const MINUTE_MS = 60_000;

type Locals = Pick<RecordStore, 'getLocal' | 'setLocal'>;

export const noteSynced = (store: Locals, time: number) =>
  Promise.allSettled([store.setLocal(KEY, time)]);

export const recallLastSync = (store: Locals) => store.getLocal<number>(KEY);

const minuteOf = (time = 0) => Math.floor(time / MINUTE_MS);

/** Adds what no single round knows: that it hangs, and when the last one ended. */
export function watchSync(store: Locals) {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function awaitNews(syncing: boolean) {
    clearTimeout(timer);
    if (syncing)
      timer = setTimeout(
        () => useSyncStatus.setState({ stalled: true }),
        STALL_MS,
      );
  }

  awaitNews(useSyncStatus.getState().syncing);
  const unsubscribe = useSyncStatus.subscribe((status, before) => {
    const { syncing, progress, lastSyncAt, stalled } = status;
    if (lastSyncAt && minuteOf(lastSyncAt) !== minuteOf(before.lastSyncAt))
      void noteSynced(store, lastSyncAt);
    if (syncing === before.syncing && progress === before.progress) return;
    awaitNews(syncing);
    if (stalled) useSyncStatus.setState({ stalled: false });
  });

  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

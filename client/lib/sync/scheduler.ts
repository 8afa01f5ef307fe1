import type { AxiosInstance } from 'axios';
import { describeError, isOffline } from '../api/errors';
import { createRetryLoop } from '../retryLoop';
import type { DeviceStore } from '../store/createStore';
import { syncRound } from './round';
import { IDLE, setRoundRunner, useSyncStatus, type SyncStatus } from './status';
import { createTransport } from './transport';
import { onWakeUp } from './wakeUps';

const TIMING = { everyMs: 15_000, firstRetryMs: 1_000, longestRetryMs: 30_000 };
const AFTER_WRITE_MS = 200;

/** Keeps the store in step with the server until the result is called. */
export function startSync(
  store: DeviceStore,
  http: AxiosInstance,
  alongside: () => Promise<void>,
) {
  const stopper = new AbortController();
  const { signal } = stopper;
  const transport = createTransport(http, signal);
  let afterWrite: ReturnType<typeof setTimeout> | undefined;
  let editsSeen: number | undefined;

  function report(status: Partial<SyncStatus>) {
    if (!signal.aborted) useSyncStatus.setState(status);
  }

  async function recount() {
    const { pending, failed } = await store.replica.counts();
    report({ pending: pending + useSyncStatus.getState().uploads, failed });
  }

  const loop = createRetryLoop(async () => {
    report({ syncing: true });
    const sideWork = Promise.allSettled([alongside()]);
    try {
      await syncRound({
        store,
        transport,
        onProgress: (progress) => report({ progress, online: true }),
      });
      await Promise.all([sideWork, recount()]);
      report({
        online: true,
        lastSyncAt: Date.now(),
        problem: undefined,
        progress: undefined,
      });
      return true;
    } catch (error) {
      const online = !isOffline(error);
      report({ online, problem: online ? describeError(error) : undefined });
      return false;
    } finally {
      report({ syncing: false });
    }
  }, TIMING);

  /** Only the keeper's own edits cut a wait short, so no reply can. */
  async function followStore() {
    await recount();
    const edits = await store.replica.editCount();
    if (edits > (editsSeen ?? edits)) {
      clearTimeout(afterWrite);
      afterWrite = setTimeout(loop.run, AFTER_WRITE_MS);
    }
    editsSeen = edits;
  }

  const onStoreChange = () =>
    followStore().catch((error: unknown) =>
      report({ problem: describeError(error) }),
    );

  const unsubscribes = [store.subscribe(onStoreChange), onWakeUp(loop.run)];
  useSyncStatus.setState(IDLE, true);
  setRoundRunner(loop.run);
  void onStoreChange();
  void loop.run();

  return () => {
    stopper.abort();
    loop.stop();
    clearTimeout(afterWrite);
    unsubscribes.forEach((unsubscribe) => unsubscribe());
    setRoundRunner(undefined);
    useSyncStatus.setState(IDLE, true);
  };
}

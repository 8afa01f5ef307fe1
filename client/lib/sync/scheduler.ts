import type { AxiosInstance } from 'axios';
import { describeError, isOffline } from '../api/errors';
import type { DeviceStore } from '../store/createStore';
import { syncRound } from './round';
import { IDLE, setRoundRunner, useSyncStatus, type SyncStatus } from './status';
import { createTransport } from './transport';
import { onWakeUp } from './wakeUps';

const POLL_MS = 15_000;
const AFTER_WRITE_MS = 200;
const FIRST_RETRY_MS = 1_000;
const LONGEST_RETRY_MS = 30_000;

/** Doubles with each failure, and spreads the devices out after an outage. */
const backoff = (failures: number) =>
  Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS) *
  (0.75 + Math.random() / 4);

/** Keeps the store in step with the server until the result is called. */
export function startSync(
  store: DeviceStore,
  http: AxiosInstance,
  alongside: () => Promise<void>,
) {
  const stopper = new AbortController();
  const { signal } = stopper;
  const transport = createTransport(http, signal);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let running: Promise<void> | undefined;
  let following: Promise<void> | undefined;

  function report(status: Partial<SyncStatus>) {
    if (!signal.aborted) useSyncStatus.setState(status);
  }

  function runIn(delay: number) {
    clearTimeout(timer);
    if (!signal.aborted) timer = setTimeout(run, delay);
  }

  async function recount() {
    const { pending, failed } = await store.replica.counts();
    report({ pending: pending + useSyncStatus.getState().uploads, failed });
    return pending;
  }

  async function round() {
    clearTimeout(timer);
    report({ syncing: true });
    const sideWork = Promise.allSettled([alongside()]);
    try {
      await syncRound({
        store,
        transport,
        onProgress: (progress) => report({ progress, online: true }),
      });
      await sideWork;
      failures = 0;
      runIn((await recount()) > 0 ? AFTER_WRITE_MS : POLL_MS);
      const lastSyncAt = Date.now();
      report({
        online: true,
        lastSyncAt,
        problem: undefined,
        progress: undefined,
      });
    } catch (error) {
      const online = !isOffline(error);
      report({ online, problem: online ? describeError(error) : undefined });
      runIn(backoff(++failures));
    }
    report({ syncing: false });
  }

  function run(): Promise<void> {
    if (signal.aborted) return Promise.resolve();
    if (!running) {
      return (running = round().finally(() => (running = undefined)));
    }
    return (following ??= running.then(() => {
      following = undefined;
      return run();
    }));
  }

  function onStoreChange() {
    recount().then(
      (pending) => pending > 0 && !running && runIn(AFTER_WRITE_MS),
      (error: unknown) => report({ problem: describeError(error) }),
    );
  }

  const unsubscribes = [store.subscribe(onStoreChange), onWakeUp(run)];
  useSyncStatus.setState(IDLE, true);
  setRoundRunner(run);
  onStoreChange();
  void run();

  return () => {
    stopper.abort();
    clearTimeout(timer);
    unsubscribes.forEach((unsubscribe) => unsubscribe());
    setRoundRunner(undefined);
    useSyncStatus.setState(IDLE, true);
  };
}

import { errorStatus } from '../api/errors';
import type { DeviceStore } from '../store/createStore';
import { pushQueue } from './push';
import type { Progress } from './status';
import type { Transport } from './transport';

const EPOCH_CHANGED = 410;
const LONG_PUSH = 1_000;

interface Options {
  store: DeviceStore;
  transport: Transport;
  onProgress?(progress: Progress): void;
  now?(): number;
}

/** Sends the queue and fetches what is new. Safe to cut off at any point. */
export function syncRound({
  store: { replica, storage },
  transport,
  onProgress,
  now = Date.now,
}: Options) {
  let received = 0;

  function request(cursor: string | undefined) {
    const sentAt = now();
    const answer = transport
      .pull(cursor)
      .then((page) => ({ page, sentAt, answeredAt: now() }));
    // It may fail while the page before it is being stored.
    answer.catch(() => {});
    return answer;
  }

  /** Fetches the next page while storing this one. */
  async function pull(maxPages = Infinity) {
    let next = request(await replica.cursor());
    for (let pages = 1; ; pages++) {
      const { page, sentAt, answeredAt } = await next;
      const goesOn = page.hasMore && pages < maxPages;
      if (goesOn) next = request(page.cursor);
      await replica.applyPage(page);
      if (page.serverTime && pages === 1) {
        const doubt = Math.ceil((answeredAt - sentAt) / 2);
        const offset = Date.parse(page.serverTime) - (sentAt + doubt);
        await replica.noteClockOffset(offset, doubt + 1);
      }
      received += page.changes.length;
      if (page.hasMore) {
        const total = received + (page.remaining ?? 0);
        onProgress?.({ direction: 'receiving', done: received, total });
      }
      if (!goesOn) return;
    }
  }

  async function push() {
    const { pending: total } = await replica.counts();
    let done = 0;
    if (total === 0) return;
    await pushQueue(replica, transport, (count) => {
      done = Math.min(total, done + count);
      if (total > LONG_PUSH)
        onProgress?.({ direction: 'sending', done, total });
    });
  }

  async function exchange() {
    // Only a device that holds a cursor is told of a restore, so that comes first.
    if (!(await replica.cursor())) await pull(1);
    await push();
    await pull();
  }

  return storage.lock('sync', async () => {
    try {
      await exchange();
    } catch (error) {
      if (errorStatus(error) !== EPOCH_CHANGED) throw error;
      await replica.queueEverything();
      await exchange();
    }
  });
}

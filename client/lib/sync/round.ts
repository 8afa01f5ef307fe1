import { errorCode, errorStatus } from '../api/errors';
import type { DeviceStore } from '../store/createStore';
import { pullAll } from './pull';
import { pushQueue } from './push';
import type { Progress } from './status';
import type { Transport } from './transport';

const LONG_PUSH = 1_000;
const MOST_PUSHES = 4;

/** The server was put back to older data, or to a version with other cursors. */
const isHistoryLost = (error: unknown) =>
  errorStatus(error) === 410 || errorCode(error) === 'invalid_cursor';

interface Options {
  store: DeviceStore;
  transport: Transport;
  onProgress?(progress: Progress): void;
}

/**
 * Fetches what is new, which rebases the queue, and then sends the queue. Safe
 * to cut off at any point.
 */
export function syncRound({
  store: { replica, storage },
  transport,
  onProgress,
}: Options) {
  const countPending = async () => (await replica.counts()).pending;

  const pull = () =>
    pullAll(replica, transport, (done, remaining) =>
      onProgress?.({ direction: 'receiving', done, total: done + remaining }),
    );

  function push(total: number) {
    let done = 0;
    return pushQueue(replica, transport, (count) => {
      done = Math.min(total, done + count);
      if (total > LONG_PUSH)
        onProgress?.({ direction: 'sending', done, total });
    });
  }

  async function exchange() {
    const edits = await replica.editCount();
    for (let pushes = 0; ; pushes++) {
      await pull();
      const pending = await countPending();
      if (pending === 0) return;
      if (pushes === MOST_PUSHES) break;
      const isCaughtUp = await push(pending);
      if (isCaughtUp && (await countPending()) === 0) return;
    }
    // An edit made meanwhile starts a round of its own.
    if ((await replica.editCount()) !== edits) return;
    throw new Error(
      'The server is busy with other changes. Yours will be sent again shortly.',
    );
  }

  return storage.lock('sync', async () => {
    await replica.checkClock();
    try {
      await exchange();
    } catch (error) {
      if (!isHistoryLost(error)) throw error;
      await replica.startOver();
      await exchange();
    }
  });
}

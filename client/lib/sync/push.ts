import { LIMITS } from '@reef/core/limits';
import { parentsOf } from '@reef/core/records/references';
import {
  PULL_FIRST,
  type Change,
  type PushReply,
  type PushResult,
} from '@reef/core/sync/protocol';
import { describeError, errorCode, errorStatus } from '../api/errors';
import type { Replica } from '../store/replica';
import type { Transport } from './transport';

const BATCHES_IN_FLIGHT = 3;
/** A character takes at most three bytes; the rest is room for the commas. */
const BATCH_CHARACTERS = LIMITS.pushBytes / 4;
const REFUSES_THE_BODY = [400, 413, 422];

type Batch = { change: Change; json: string }[];

async function* batches(replica: Replica) {
  let batch: Batch = [];
  let characters = 0;
  for await (const changes of replica.pending()) {
    for (const change of changes) {
      const json = JSON.stringify(change);
      const isFull =
        batch.length === LIMITS.pushChanges ||
        characters + json.length > BATCH_CHARACTERS;
      if (isFull && batch.length > 0) {
        yield batch;
        [batch, characters] = [[], 0];
      }
      batch.push({ change, json });
      characters += json.length;
    }
  }
  if (batch.length > 0) yield batch;
}

/** A full batch of new readings, as from an import, has nothing to merge with. */
const isBulk = (batch: Batch) =>
  batch.length === LIMITS.pushChanges &&
  batch.every(
    ({ change }) =>
      change.type === 'reading' &&
      change.data &&
      !change.fieldStamps &&
      parentsOf(change).length === 0,
  );

const refusal = ({ id }: Change, error: unknown): PushResult => ({
  id,
  status: 'rejected',
  error: { code: errorCode(error) ?? 'refused', message: describeError(error) },
});

/**
 * Sends the queue, and says whether the device is still caught up. A batch
 * applies only if nobody else has written since the last pull, so it never
 * replaces a version that it wasn't merged with. Bulk batches skip that check,
 * and several travel at once.
 */
export async function pushQueue(
  replica: Replica,
  transport: Transport,
  onSent: (count: number) => void,
) {
  let cursor = await replica.cursor();
  let isCaughtUp = true;
  /** Replies that don't start at the cursor: early, or after another's write. */
  const unlinked: (PushReply & { sent: Change[] })[] = [];

  async function record(sent: Change[], reply: PushReply) {
    if (reply.results.some(({ status }) => status === 'rejected')) {
      await replica.acknowledge(sent, reply.results);
    }
    // What is left queued here is settled by its echo in the next pull.
    if (unlinked.push({ ...reply, sent }) > BATCHES_IN_FLIGHT) unlinked.shift();
    for (;;) {
      const next = unlinked.find(({ cursors }) => cursors?.before === cursor);
      if (!next?.cursors) return;
      unlinked.splice(unlinked.indexOf(next), 1);
      cursor = next.cursors.after;
      await replica.acknowledge(next.sent, next.results, cursor);
    }
  }

  async function send(batch: Batch, isGuarded: boolean): Promise<void> {
    const sent = batch.map(({ change }) => change);
    const json = batch.map((one) => one.json);
    try {
      const reply = await transport.push(json, isGuarded ? cursor : undefined);
      await record(sent, reply);
      onSent(batch.length);
    } catch (error) {
      if (errorCode(error) === PULL_FIRST) return void (isCaughtUp = false);
      if (!REFUSES_THE_BODY.includes(errorStatus(error) ?? 0)) throw error;
      if (batch.length === 1) {
        return replica.acknowledge(sent, [refusal(sent[0]!, error)]);
      }
      // Halving finds the record at fault and lets the others through.
      const half = batch.length >> 1;
      await send(batch.slice(0, half), isGuarded);
      if (isCaughtUp) await send(batch.slice(half), isGuarded);
    }
  }

  const inFlight: Promise<void>[] = [];
  try {
    for await (const batch of batches(replica)) {
      if (isBulk(batch)) {
        const delivery = send(batch, false);
        // Its failure is raised when its turn comes to be awaited.
        delivery.catch(() => {});
        inFlight.push(delivery);
        if (inFlight.length === BATCHES_IN_FLIGHT) await inFlight.shift();
        continue;
      }
      await Promise.all(inFlight);
      inFlight.length = 0;
      if (unlinked.length === 0) await send(batch, true);
      if (unlinked.length > 0 || !isCaughtUp) return false;
    }
    await Promise.all(inFlight);
  } finally {
    await Promise.allSettled(inFlight);
  }
  return unlinked.length === 0;
}

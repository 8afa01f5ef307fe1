import { LIMITS } from '@reef/core/limits';
import type { Change, PushResult } from '@reef/core/sync/protocol';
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

/** Sends the queue, with several batches on their way at once. */
export async function pushQueue(
  replica: Replica,
  transport: Transport,
  onSent: (count: number) => void,
) {
  const cursorSteps = new Map<string, string>();

  async function send(batch: Batch): Promise<PushResult[]> {
    try {
      const reply = await transport.push(batch.map(({ json }) => json));
      if (reply.cursors && reply.cursors.before !== reply.cursors.after) {
        cursorSteps.set(reply.cursors.before, reply.cursors.after);
      }
      return reply.results;
    } catch (error) {
      if (!REFUSES_THE_BODY.includes(errorStatus(error) ?? 0)) throw error;
      if (batch.length === 1) return [refusal(batch[0]!.change, error)];
      // Halving finds the record at fault and lets the others through.
      const half = batch.length >> 1;
      const first = await send(batch.slice(0, half));
      return [...first, ...(await send(batch.slice(half)))];
    }
  }

  async function deliver(batch: Batch) {
    const changes = batch.map(({ change }) => change);
    await replica.acknowledge(changes, await send(batch));
    onSent(batch.length);
  }

  const inFlight: Promise<void>[] = [];
  try {
    for await (const batch of batches(replica)) {
      const delivery = deliver(batch);
      // Its failure is raised when its turn comes to be awaited.
      delivery.catch(() => {});
      inFlight.push(delivery);
      if (inFlight.length === BATCHES_IN_FLIGHT) await inFlight.shift();
    }
    await Promise.all(inFlight);
  } finally {
    await Promise.allSettled(inFlight);
  }
  await skipEcho(replica, cursorSteps);
}

const refusal = ({ id }: Change, error: unknown): PushResult => ({
  id,
  status: 'rejected',
  error: { code: errorCode(error) ?? 'refused', message: describeError(error) },
});

/** Moves the cursor past this device's own pushes, up to anyone else's. */
async function skipEcho(replica: Replica, steps: Map<string, string>) {
  const start = await replica.cursor();
  let cursor = start;
  while (cursor && steps.has(cursor)) cursor = steps.get(cursor);
  if (cursor && cursor !== start) await replica.setCursor(cursor);
}

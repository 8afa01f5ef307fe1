import type { User } from '@reef/core/account/contract';
import type { Proof } from '@reef/core/premium/contract';
import { MINUTE } from '@reef/core/time/zoned';
import { createRetryLoop } from '../retryLoop';
import type { Billing, StorePurchase } from './billing/billing';

export type Answer =
  | { verdict: 'granted'; user: User }
  | { verdict: 'pending' | 'otherAccount' | 'refunded' | 'invalid' };

export type Verdict = Answer['verdict'] | 'unanswered';

export interface ReceiptQueuePorts {
  storage: {
    load(): Promise<StorePurchase[]>;
    save(waiting: StorePurchase[]): Promise<void>;
  };
  /** Throws when the server gives no verdict. */
  verify(proof: Proof): Promise<Answer>;
  /** Resolves once the device will remember the user offline. */
  saveUser(user: User): Promise<void>;
}

interface Delivery {
  arrivals: StorePurchase[];
  verdict?: Verdict;
}

/** When a store holds several purchases, the keeper hears the best news. */
const BEST_FIRST: Verdict[] = [
  'granted',
  'unanswered',
  'pending',
  'otherAccount',
  'refunded',
  'invalid',
];
const TIMING = { firstRetryMs: 2_000, longestRetryMs: 5 * MINUTE };

/**
 * Takes receipts from the store to the server: store, post, save the user,
 * finish, forget. Each step may be repeated, so the app can die after any.
 */
export function createReceiptQueue(
  billing: Billing,
  { storage, verify, saveUser }: ReceiptQueuePorts,
  onVerdict: (verdict: Verdict) => void,
) {
  const waiting = new Map<string, StorePurchase>();
  const deliveries: Delivery[] = [];
  let stopped = false;

  // A full disk must not hold up a paid receipt: the store keeps it as well.
  const load = () => storage.load().catch(() => []);
  const save = () => storage.save([...waiting.values()]).catch(() => {});

  async function post(purchase: StorePurchase): Promise<Verdict> {
    let verdict: Verdict = 'unanswered';
    try {
      const answer = await verify(purchase.proof);
      if (answer.verdict === 'granted') await saveUser(answer.user);
      verdict = answer.verdict;
      // Any other purchase stays open with the store, which offers it again
      // to its own account, or once it is paid or the server is mended.
      const settled = verdict === 'granted' || verdict === 'refunded';
      if (settled && !purchase.finished) await billing.finish(purchase.id);
      waiting.delete(purchase.id);
    } catch {
      // It stays in the queue for the next round.
    }
    return verdict;
  }

  const loop = createRetryLoop(async () => {
    const served = deliveries.splice(0);
    const arrivals = served.flatMap((delivery) => delivery.arrivals);
    for (const purchase of [...(await load()), ...arrivals])
      waiting.set(purchase.id, purchase);
    if (waiting.size === 0) return true;
    await save();
    const verdicts: Verdict[] = [];
    for (const purchase of [...waiting.values()])
      verdicts.push(stopped ? 'unanswered' : await post(purchase));
    await save();
    const best = BEST_FIRST.find((verdict) => verdicts.includes(verdict));
    for (const delivery of served) delivery.verdict = best;
    if (best) onVerdict(best);
    return waiting.size === 0;
  }, TIMING);

  /** Posts these and any earlier receipts. With none there is no verdict. */
  async function deliver(arrivals: StorePurchase[]) {
    const delivery: Delivery = { arrivals };
    deliveries.push(delivery);
    await loop.run();
    return delivery.verdict;
  }

  function stop() {
    stopped = true;
    loop.stop();
  }

  return { deliver, stop };
}

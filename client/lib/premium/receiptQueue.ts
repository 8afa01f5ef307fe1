import type { User } from '@reef/core/account/contract';
import type { Proof } from '@reef/core/premium/contract';
import { MINUTE } from '@reef/core/time/zoned';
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

/** When a store holds several purchases, the keeper hears the best news. */
const BEST_FIRST: Verdict[] = [
  'granted',
  'unanswered',
  'pending',
  'otherAccount',
  'refunded',
  'invalid',
];
const FIRST_RETRY = 2_000;
const SLOWEST_RETRY = 5 * MINUTE;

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
  let lastRound: Promise<unknown> = Promise.resolve();
  let retry: ReturnType<typeof setTimeout> | undefined;
  let retryDelay = FIRST_RETRY;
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

  function planRetry() {
    clearTimeout(retry);
    if (waiting.size === 0) retryDelay = FIRST_RETRY;
    else if (!stopped) {
      retry = setTimeout(deliver, retryDelay, []);
      retryDelay = Math.min(retryDelay * 2, SLOWEST_RETRY);
    }
  }

  async function runRound(arrivals: StorePurchase[]) {
    for (const purchase of [...(await load()), ...arrivals])
      waiting.set(purchase.id, purchase);
    if (waiting.size === 0) return undefined;
    await save();
    const verdicts: Verdict[] = [];
    for (const purchase of [...waiting.values()])
      verdicts.push(stopped ? 'unanswered' : await post(purchase));
    await save();
    planRetry();
    const best = BEST_FIRST.find((verdict) => verdicts.includes(verdict));
    if (best) onVerdict(best);
    return best;
  }

  /** Posts these and any earlier receipts. With none there is no verdict. */
  function deliver(arrivals: StorePurchase[]): Promise<Verdict | undefined> {
    const round = lastRound.then(() => runRound(arrivals));
    lastRound = round;
    return round;
  }

  function stop() {
    stopped = true;
    clearTimeout(retry);
  }

  return { deliver, stop };
}

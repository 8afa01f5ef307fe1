import { createStore } from 'zustand/vanilla';
import type { User } from '@reef/core/account/contract';
import type { Offer } from '@reef/core/premium/contract';
import type { Billing, StoreProduct, StorePurchase } from './billing/billing';
import {
  createReceiptQueue,
  type ReceiptQueuePorts,
  type Verdict,
} from './receiptQueue';

export type Phase =
  | Verdict
  | 'loading'
  | 'ready'
  | 'offline'
  | 'unavailable'
  | 'buying'
  | 'restoring'
  | 'verifying'
  | 'cancelled'
  | 'declined'
  | 'nothingToRestore';

interface FlowState {
  phase: Phase;
  product?: StoreProduct;
}

interface FlowPorts extends ReceiptQueuePorts {
  /** Absent where there is no store. */
  billing: Billing | undefined;
  currentUser(): User | undefined;
  /** Throws when the server can't be reached. */
  fetchOffer(): Promise<Offer>;
}

interface Shop {
  billing: Billing;
  productId: string;
  accountId: string;
}

const isBusy = (phase: Phase) =>
  ['loading', 'buying', 'restoring', 'verifying'].includes(phase);

/** The one purchase flow, for one signed-in account and any store. */
export function startPurchaseFlow(ports: FlowPorts) {
  const { billing } = ports;
  const state = createStore<FlowState>(() => ({ phase: 'ready' }));
  const show = (phase: Phase) => state.setState({ phase });
  const queue = billing && createReceiptQueue(billing, ports, noteVerdict);

  /** Hears of every delivery, including those that no tap started. */
  function noteVerdict(verdict: Verdict) {
    const { phase } = state.getState();
    const isAwaited = phase === 'pending' || phase === 'unanswered';
    if (verdict === 'granted' || isAwaited) show(verdict);
    if (verdict === 'refunded') void refreshOffer();
  }

  async function refreshOffer() {
    try {
      const offer = await ports.fetchOffer();
      await ports.saveUser(offer.user);
      return offer;
    } catch {
      return undefined;
    }
  }

  /**
   * Runs one step at a time, and asks the server first: nobody is charged who
   * has Premium already, or whose receipt the server could not verify.
   */
  async function visitShop(phase: Phase, step: (shop: Shop) => Promise<Phase>) {
    if (isBusy(state.getState().phase)) return;
    show(phase);
    const offer = await refreshOffer();
    if (!offer) return show('offline');
    const { user, productId, stores } = offer;
    if (user.premium) return show('granted');
    if (!billing || !productId || !stores.includes(billing.store))
      return show('unavailable');
    const shop = { billing, productId, accountId: user.id };
    show(await step(shop).catch(() => 'unavailable' as const));
  }

  async function verify(purchases: StorePurchase[]): Promise<Phase> {
    show('verifying');
    return (await queue?.deliver(purchases)) ?? 'nothingToRestore';
  }

  const open = () =>
    visitShop('loading', async (shop) => {
      const owed = await queue?.deliver([]);
      if (owed === 'granted' || owed === 'unanswered') return owed;
      const product = await shop.billing.getProduct(shop.productId);
      state.setState({ product });
      return product ? 'ready' : 'unavailable';
    });

  async function restoreFrom(shop: Shop) {
    const purchases = await shop.billing.restore();
    return purchases === 'cancelled' ? purchases : verify(purchases);
  }

  const buy = () =>
    visitShop('buying', async (shop) => {
      const outcome = await shop.billing.purchase(
        shop.productId,
        shop.accountId,
      );
      if (outcome.status === 'purchased') return verify([outcome.purchase]);
      return outcome.status === 'alreadyOwned'
        ? restoreFrom(shop)
        : outcome.status;
    });

  /** Picks up what happened while the app was closed, away or signed out. */
  async function catchUp() {
    const held = (await billing?.listPurchases().catch(() => [])) ?? [];
    const hasPremium = ports.currentUser()?.premium;
    await queue?.deliver(held.filter((one) => !one.finished || !hasPremium));
  }

  const stopListening = billing?.onPurchase(
    (purchase) => void queue?.deliver([purchase]),
  );

  return {
    state,
    open,
    buy,
    restore: () => visitShop('restoring', restoreFrom),
    catchUp,
    refreshOffer,
    stop() {
      stopListening?.();
      queue?.stop();
    },
  };
}

export type PurchaseFlow = ReturnType<typeof startPurchaseFlow>;

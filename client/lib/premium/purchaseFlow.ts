import { createStore } from 'zustand/vanilla';
import type { User } from '@reef/core/account/contract';
import type { Offer } from '@reef/core/premium/contract';
import { isOffline } from '../api/errors';
import { type ApprovalStorage, createApprovalWait } from './approvalWait';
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
  | 'serverTrouble'
  | 'notSold'
  | 'soldElsewhere'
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
  storeUrl?: string;
}

interface FlowPorts extends ReceiptQueuePorts {
  /** Absent where there is no store. */
  billing: Billing | undefined;
  approvalStorage: ApprovalStorage;
  currentUser(): User | undefined;
  /** Throws when the server can't be reached or fails. */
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
  const approval = createApprovalWait(ports.approvalStorage);

  /** Hears of every delivery, including those that no tap started. */
  function noteVerdict(verdict: Verdict) {
    const { phase } = state.getState();
    const isAwaited = phase === 'pending' || phase === 'unanswered';
    if (verdict === 'granted' || isAwaited) show(verdict);
    if (verdict === 'granted') void approval.end();
    if (verdict === 'refunded') void refreshOffer();
  }

  async function refreshOffer() {
    try {
      const offer = await ports.fetchOffer();
      await ports.saveUser(offer.user);
      return offer;
    } catch (error) {
      return isOffline(error) ? 'offline' : 'serverTrouble';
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
    if (typeof offer === 'string') return show(offer);
    const { user, productId, stores, storeUrl } = offer;
    state.setState({ storeUrl });
    if (user.premium) return show('granted');
    if (!billing)
      return show(stores.includes('apple') ? 'soldElsewhere' : 'notSold');
    if (!productId || !stores.includes(billing.store)) return show('notSold');
    const shop = { billing, productId, accountId: user.id };
    show(await step(shop).catch(() => 'unavailable' as const));
  }

  async function verify(purchases: StorePurchase[]) {
    show('verifying');
    return queue?.deliver(purchases);
  }

  /** Picks up what happened while the app was closed, away or signed out. */
  async function catchUp() {
    const held = (await billing?.listPurchases().catch(() => [])) ?? [];
    const hasPremium = ports.currentUser()?.premium;
    return queue?.deliver(held.filter((one) => !one.finished || !hasPremium));
  }

  /** How an earlier purchase stands, if that rules out offering another. */
  async function earlierPurchase() {
    const verdict = await catchUp();
    if (verdict && verdict !== 'refunded') return verdict;
    return (await approval.isAwaited()) ? 'pending' : undefined;
  }

  const open = () =>
    visitShop('loading', async (shop) => {
      const earlier = await earlierPurchase();
      if (earlier) return earlier;
      const product = await shop.billing.getProduct(shop.productId);
      state.setState({ product });
      return product ? 'ready' : 'unavailable';
    });

  async function restoreFrom(shop: Shop): Promise<Phase> {
    const purchases = await shop.billing.restore();
    if (purchases === 'cancelled')
      return (await earlierPurchase()) ?? purchases;
    const verdict = (await verify(purchases)) ?? (await earlierPurchase());
    return verdict ?? 'nothingToRestore';
  }

  const buy = () =>
    visitShop('buying', async (shop) => {
      const outcome = await shop.billing.purchase(
        shop.productId,
        shop.accountId,
      );
      if (outcome.status === 'purchased')
        return (await verify([outcome.purchase])) ?? 'unanswered';
      if (outcome.status === 'pending') await approval.begin();
      return outcome.status === 'alreadyOwned'
        ? restoreFrom(shop)
        : outcome.status;
    });

  /** Notices Premium bought elsewhere, and a server that has come back. */
  async function recheck() {
    if (typeof (await refreshOffer()) === 'string') return;
    const { phase } = state.getState();
    if (phase === 'offline' || phase === 'serverTrouble') await open();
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
    recheck,
    hasStore: !!billing,
    stop() {
      stopListening?.();
      queue?.stop();
    },
  };
}

export type PurchaseFlow = ReturnType<typeof startPurchaseFlow>;

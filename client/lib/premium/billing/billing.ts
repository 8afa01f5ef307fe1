import type { Proof, StoreName } from '@reef/core/premium/contract';

export interface StoreProduct {
  id: string;
  /** As the store words it for this buyer's region. */
  price: string;
}

export interface StorePurchase {
  /** The store's id for the transaction. */
  id: string;
  proof: Proof;
  /** Whether the store has been told that the purchase was delivered. */
  finished: boolean;
}

export type PurchaseOutcome =
  | { status: 'purchased'; purchase: StorePurchase }
  | { status: 'pending' | 'cancelled' | 'declined' | 'alreadyOwned' };

/** An app store's billing. A call that can't reach the store throws. */
export interface Billing {
  store: StoreName;
  getProduct(productId: string): Promise<StoreProduct | undefined>;
  /** The store signs `accountId` into the receipt, which binds the two. */
  purchase(productId: string, accountId: string): Promise<PurchaseOutcome>;
  /** May ask the keeper to sign in to the store, so call it only on a tap. */
  restore(): Promise<StorePurchase[] | 'cancelled'>;
  /** What the store holds, finished or not. It shows no prompt. */
  listPurchases(): Promise<StorePurchase[]>;
  /** Marks a purchase as delivered. It stays owned and can be restored. */
  finish(purchaseId: string): Promise<void>;
  /** Reports approvals, refunds and payments completed outside the app. */
  onPurchase(listener: (purchase: StorePurchase) => void): () => void;
}

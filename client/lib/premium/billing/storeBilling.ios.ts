import { requireOptionalNativeModule, type NativeModule } from 'expo';
import type { Billing, StoreProduct, StorePurchase } from './billing';

interface SignedTransaction {
  id: string;
  jws: string;
  finished: boolean;
}

type NativeOutcome =
  | { status: 'purchased'; transaction: SignedTransaction }
  | { status: 'pending' | 'cancelled' | 'declined' };

/** Implemented in modules/app-store. */
declare class AppStoreModule extends NativeModule<{
  onTransaction(transaction: SignedTransaction): void;
}> {
  getProduct(productId: string): Promise<StoreProduct | null>;
  purchase(productId: string, accountId: string): Promise<NativeOutcome>;
  /** False when the keeper cancels the App Store's sign-in. */
  sync(): Promise<boolean>;
  listTransactions(): Promise<SignedTransaction[]>;
  finish(transactionId: string): Promise<void>;
}

const toPurchase = ({
  id,
  jws,
  finished,
}: SignedTransaction): StorePurchase => ({
  id,
  finished,
  proof: { store: 'apple', receipt: jws },
});

export function createStoreBilling(): Billing | undefined {
  const appStore = requireOptionalNativeModule<AppStoreModule>('ReefAppStore');
  if (!appStore) return undefined;

  const listPurchases = async () =>
    (await appStore.listTransactions()).map(toPurchase);

  return {
    store: 'apple',
    listPurchases,
    getProduct: async (id) => (await appStore.getProduct(id)) ?? undefined,
    async purchase(productId, accountId) {
      const outcome = await appStore.purchase(productId, accountId);
      return outcome.status === 'purchased'
        ? { status: 'purchased', purchase: toPurchase(outcome.transaction) }
        : outcome;
    },
    restore: async () =>
      (await appStore.sync()) ? listPurchases() : 'cancelled',
    finish: (id) => appStore.finish(id),
    onPurchase(listener) {
      const subscription = appStore.addListener('onTransaction', (update) =>
        listener(toPurchase(update)),
      );
      return () => subscription.remove();
    },
  };
}

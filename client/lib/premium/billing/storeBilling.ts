import type { Billing } from './billing';

/**
 * Only iOS has an adapter. A browser has no store, and Android can't charge
 * without Google's billing library, which this app does not include.
 */
export const createStoreBilling = (): Billing | undefined => undefined;

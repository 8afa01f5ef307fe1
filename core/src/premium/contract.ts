import * as z from 'zod';
import { userSchema } from '../account/contract';

const MAX_RECEIPT = 64 * 1024;

export const signedText = z
  .string()
  .min(1, 'Must not be empty')
  .max(MAX_RECEIPT, 'Is longer than any store receipt');

/** The body of `POST /premium/verify`. */
export const proofSchema = z.object({
  store: z.enum(['apple', 'google', 'local']),
  receipt: signedText,
  signature: signedText.optional(),
});

export type Proof = z.output<typeof proofSchema>;
export type StoreName = Proof['store'];

/** The answer to `GET /premium/offer`. */
export const offerSchema = z.object({
  user: userSchema,
  productId: z.string().nullable(),
  /** The stores whose receipts this server can verify. */
  stores: z.array(proofSchema.shape.store),
  /** The app's page on the App Store, for devices that can't buy. */
  storeUrl: z.string().optional(),
});

export type Offer = z.output<typeof offerSchema>;

/** The codes with which `POST /premium/verify` answers 422. */
export type RefusalCode =
  | 'receipt_invalid'
  | 'purchase_refunded'
  | 'sandbox_not_allowed'
  | 'store_not_set_up';

export const PREMIUM_PAGES = {
  terms: '/premium/terms',
  help: '/premium/help',
} as const;

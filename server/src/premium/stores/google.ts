import { verify, type KeyObject } from 'node:crypto';
import * as z from 'zod';
import type { Proof } from '@reef/core/premium/contract';
import {
  orRefuse,
  readFields,
  refuseUnless,
  type Statement,
} from './statement';

export interface GoogleSettings {
  licenseKey: KeyObject;
  packageName: string;
  productId: string;
}

/** As numbered in the signed JSON; the phone's and the API's numbers differ. */
const STATES = {
  0: 'active',
  1: 'refunded',
  2: 'refunded',
  4: 'pending',
} as const;

const purchaseSchema = z.object({
  packageName: z.string(),
  productId: z.string(),
  purchaseToken: z.string().min(1),
  purchaseTime: z.int(),
  purchaseState: z.literal([0, 1, 2, 4]),
  obfuscatedAccountId: z.string().optional(),
});

export async function readGoogleReceipt(
  { receipt, signature }: Proof,
  google: GoogleSettings,
): Promise<Statement> {
  refuseUnless(signature, 'A Google Play receipt needs its signature.');
  refuseUnless(
    verify(
      'sha1',
      Buffer.from(receipt),
      google.licenseKey,
      Buffer.from(signature, 'base64'),
    ),
    "The receipt's signature is wrong.",
  );
  const purchase = readFields(
    purchaseSchema,
    await orRefuse('The receipt is not JSON.', () => JSON.parse(receipt)),
  );
  refuseUnless(
    purchase.packageName === google.packageName,
    'The receipt is for another app.',
  );
  refuseUnless(
    purchase.productId === google.productId,
    'The receipt is not for the one-time Premium unlock.',
  );
  return {
    source: 'google',
    key: purchase.purchaseToken,
    state: STATES[purchase.purchaseState],
    purchasedAt: purchase.purchaseTime,
    // Google doesn't date its signatures, so all tie and a refund stands.
    statedAt: 0,
    accountToken: purchase.obfuscatedAccountId?.toLowerCase(),
  };
}

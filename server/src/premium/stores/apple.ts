import type { X509Certificate } from 'node:crypto';
import * as z from 'zod';
import { verifyAppleSignature } from './appleSignature';
import {
  readFields,
  ReceiptRefused,
  refuseUnless,
  type Statement,
} from './statement';

export interface AppleSettings {
  root: X509Certificate;
  bundleId: string;
  productId: string;
  appId?: number;
  allowSandbox: boolean;
}

const appSchema = z.object({
  bundleId: z.string(),
  environment: z.string().optional(),
});

const transactionSchema = z.object({
  productId: z.string(),
  type: z.string(),
  originalTransactionId: z.string().min(1),
  signedDate: z.int(),
  originalPurchaseDate: z.int().optional(),
  purchaseDate: z.int().optional(),
  revocationDate: z.number().nullish(),
  appAccountToken: z.string().nullish(),
});

const noticeSchema = z.object({
  notificationType: z.string(),
  data: appSchema
    .extend({
      appAppleId: z.number().optional(),
      signedTransactionInfo: z.string().optional(),
    })
    .optional(),
});

const WITHDRAWING_NOTICES = ['REFUND', 'REVOKE'];
const GRANTING_NOTICES = ['REFUND_REVERSED', 'ONE_TIME_CHARGE'];

function checkApp(app: z.output<typeof appSchema>, apple: AppleSettings) {
  refuseUnless(
    app.bundleId === apple.bundleId,
    'The receipt is for another app.',
  );
  refuseUnless(
    app.environment === 'Production' || app.environment === 'Sandbox',
    "The receipt's environment is neither Production nor Sandbox.",
  );
  if (app.environment === 'Sandbox' && !apple.allowSandbox)
    throw new ReceiptRefused(
      'This is a sandbox purchase, and APPLE_ALLOW_SANDBOX is off.',
      'sandbox_not_allowed',
    );
}

/** Gives nothing for a genuine purchase of something other than Premium. */
async function readTransaction(
  jws: string,
  apple: AppleSettings,
): Promise<Statement | undefined> {
  const payload = await verifyAppleSignature(jws, apple.root);
  const app = readFields(appSchema, payload);
  checkApp(app, apple);
  const sale = readFields(transactionSchema, payload);
  if (sale.productId !== apple.productId || sale.type !== 'Non-Consumable')
    return undefined;
  return {
    source: app.environment === 'Sandbox' ? 'apple-sandbox' : 'apple',
    key: sale.originalTransactionId,
    state: typeof sale.revocationDate === 'number' ? 'refunded' : 'active',
    purchasedAt:
      sale.originalPurchaseDate ?? sale.purchaseDate ?? sale.signedDate,
    statedAt: sale.signedDate,
    accountToken: sale.appAccountToken?.toLowerCase(),
  };
}

export async function readAppleReceipt(jws: string, apple: AppleSettings) {
  const statement = await readTransaction(jws, apple);
  refuseUnless(
    statement,
    'The receipt is not for the one-time Premium unlock.',
  );
  return statement;
}

/** Gives nothing for a genuine notice that changes no one's Premium. */
export async function readAppleNotice(
  jws: string,
  apple: AppleSettings,
): Promise<Statement | undefined> {
  const payload = await verifyAppleSignature(jws, apple.root);
  const { notificationType, data } = readFields(noticeSchema, payload);
  if (!data) return undefined;
  checkApp(data, apple);
  refuseUnless(
    data.environment === 'Sandbox' ||
      apple.appId === undefined ||
      data.appAppleId === apple.appId,
    "The notice's app id is not APPLE_APP_ID.",
  );
  const withdraws = WITHDRAWING_NOTICES.includes(notificationType);
  if (!withdraws && !GRANTING_NOTICES.includes(notificationType))
    return undefined;
  refuseUnless(data.signedTransactionInfo, 'The notice has no transaction.');
  const statement = await readTransaction(data.signedTransactionInfo, apple);
  return statement && withdraws
    ? { ...statement, state: 'refunded' }
    : statement;
}

import type * as z from 'zod';
import type { User } from '@reef/core/account/contract';
import type { RefusalCode } from '@reef/core/premium/contract';
import { HttpError } from '../../http/errors';

export type PurchaseSource = NonNullable<User['premiumSource']>;

/** What a store has signed about one purchase at one moment. */
export interface Statement {
  source: PurchaseSource;
  /** Names the purchase within its source, across restores. */
  key: string;
  state: 'active' | 'pending' | 'refunded';
  purchasedAt: number;
  /** Orders the statements about a purchase. */
  statedAt: number;
  /** The account that the app named when it bought. */
  accountToken?: string;
}

export class ReceiptRefused extends HttpError {
  constructor(message: string, code: RefusalCode = 'receipt_invalid') {
    super(422, code, message);
  }
}

export function refuseUnless(fact: unknown, reason: string): asserts fact {
  if (!fact) throw new ReceiptRefused(reason);
}

/** Turns a library's complaint about a receipt into a refusal. */
export async function orRefuse<T>(reason: string, read: () => T) {
  try {
    return await read();
  } catch {
    throw new ReceiptRefused(reason);
  }
}

export function readFields<T>(schema: z.ZodType<T>, payload: unknown) {
  const { data, error } = schema.safeParse(payload);
  if (!error) return data;
  const fields = error.issues.map((issue) => issue.path.join('.')).join(', ');
  throw new ReceiptRefused(`The receipt lacks a usable ${fields || 'body'}.`);
}

import * as z from 'zod';
import { expenseSchema } from '../records/expenses';

const { vendor, date, amount, currency, category } = expenseSchema.shape;

/** What a receipt says of an expense. A field that can't be read is absent. */
export const receiptDraftSchema = z
  .object({ vendor, date, amount, currency, category })
  .partial();

export type ReceiptDraft = z.output<typeof receiptDraftSchema>;

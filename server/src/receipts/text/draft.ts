import type { ReceiptDraft } from '@reef/core/receipts/contract';
import { findCategory } from './category';
import { findCurrency } from './currency';
import { findDate } from './date';
import { findTotal } from './total';
import { findVendor } from './vendor';

/** Nothing when the text has neither a total nor a date: any photo has words. */
export function draftFromText(
  text: string,
  today: string,
): ReceiptDraft | undefined {
  const lines = text
    .split('\n')
    .map((line) => line.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
  const currency = findCurrency(lines.join('\n'));
  const amount = findTotal(lines);
  const date = findDate(lines, today, currency);
  if (amount === undefined && date === undefined) return undefined;
  return {
    vendor: findVendor(lines),
    date,
    amount,
    currency,
    category: findCategory(lines),
  };
}

import * as z from 'zod';
import { roundTo } from '../numbers/formatNumber';
import { numberCandidates } from '../numbers/parseNumber';
import { minorDigits, type Money } from './amounts';
import { isCurrencyInUse } from './currencies';

const MAX_AMOUNT = 1_000_000_000;

export type AmountReading = { amount: number } | { error: string };

/** Reads a typed price exactly. It refuses what it would have to round. */
export function readAmount(
  text: string,
  currency: string,
  locale?: string,
): AmountReading {
  if (text.trim() === '') return { error: 'Enter an amount' };
  const [first, thousands] = numberCandidates(text, true);
  if (first === undefined) return { error: 'Enter an amount such as 24.99' };

  // `1,350` is thousands only where the keeper writes thousands that way.
  const digits = minorDigits(currency);
  const decimalMark = (1.5).toLocaleString(locale).charAt(1);
  const inDoubt = thousands !== undefined && digits < 3;
  const amount = inDoubt ? thousands : first;
  if (amount < 0) return { error: "Can't be below 0" };
  if (amount > MAX_AMOUNT) return { error: 'Enter at most 1,000,000,000' };
  if (
    (inDoubt && text.includes(decimalMark)) ||
    roundTo(amount, digits) !== amount
  ) {
    const allowed = digits ? `at most ${digits}` : 'no';
    return { error: `${currency} has ${allowed} decimals` };
  }
  return { amount };
}

/** The text with which an edit form starts. */
export const amountText = ({ amount, currency }: Money) =>
  amount.toFixed(minorDigits(currency));

export const typedCurrency = z
  .string()
  .trim()
  .toUpperCase()
  .refine(isCurrencyInUse, 'Enter a currency code such as EUR');

import * as z from 'zod';
import { minorDigits, type Money } from './amounts';
import { isCurrencyInUse } from './currencies';

const MAX_AMOUNT = 1_000_000_000;

const PLAIN = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/;
/** `1,350.50`, `1.350,50` and India's `1,35,000`. */
const GROUPED = /^([1-9]\d{0,2}([.,])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;

export type AmountReading = { amount: number } | { error: string };

/** The whole and the fractional digits of what was typed. */
function splitDigits(text: string, digits: number, locale?: string) {
  const [, plainWhole, plainFraction = ''] = PLAIN.exec(text) ?? [];
  const [, groups, mark = '', fraction = ''] = GROUPED.exec(text) ?? [];
  // `1,350` is thousands only where the keeper writes thousands that way.
  const meansThousands =
    plainWhole === undefined ||
    (digits < 3 && !(1.5).toLocaleString(locale).includes(mark));
  if (groups && meansThousands) {
    return { whole: groups.replaceAll(mark, ''), fraction };
  }
  if (plainWhole === undefined) return undefined;
  return { whole: plainWhole, fraction: plainFraction };
}

/** Reads a typed price exactly. It refuses what it would have to round. */
export function readAmount(
  text: string,
  currency: string,
  locale?: string,
): AmountReading {
  const typed = text.replace(/[\s'’]/g, '');
  if (typed === '') return { error: 'Enter an amount' };
  if (/^[-−]/.test(typed)) return { error: "Can't be below 0" };
  const digits = minorDigits(currency);
  const parts = splitDigits(typed, digits, locale);
  if (!parts) return { error: 'Enter an amount such as 24.99' };
  if (parts.fraction.length > digits) {
    return {
      error: digits
        ? `${currency} has at most ${digits} decimals`
        : `${currency} has no decimals`,
    };
  }
  const amount = Number(`0${parts.whole}.${parts.fraction}0`);
  return amount > MAX_AMOUNT
    ? { error: 'Enter at most 1,000,000,000' }
    : { amount };
}

/** The text with which an edit form starts. */
export const amountText = ({ amount, currency }: Money) =>
  amount.toFixed(minorDigits(currency));

export const typedCurrency = z
  .string()
  .trim()
  .toUpperCase()
  .refine(isCurrencyInUse, 'Enter a currency code such as EUR');

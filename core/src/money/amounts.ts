export interface Money {
  amount: number;
  currency: string;
}

const formats = new Map<string, Intl.NumberFormat>();

function currencyFormat(currency: string, locale?: string) {
  const key = `${currency} ${locale}`;
  const format =
    formats.get(key) ??
    new Intl.NumberFormat(locale, { style: 'currency', currency });
  formats.set(key, format);
  return format;
}

/** 2 for euros, 0 for yen, 3 for Kuwaiti dinars. */
export const minorDigits = (currency: string) =>
  currencyFormat(currency, 'en').resolvedOptions().maximumFractionDigits ?? 2;

export const formatMoney = ({ amount, currency }: Money, locale?: string) =>
  currencyFormat(currency, locale).format(amount);

const toMinor = ({ amount, currency }: Money) =>
  Math.round(amount * 10 ** minorDigits(currency));

/** One exact sum per currency, in the order of their codes. */
export function totalsByCurrency(items: readonly Money[]): Money[] {
  const sums = new Map<string, number>();
  for (const item of items) {
    sums.set(item.currency, (sums.get(item.currency) ?? 0) + toMinor(item));
  }
  return [...sums]
    .sort(([a], [b]) => a.localeCompare(b))
    .map(([currency, minor]) => ({
      currency,
      amount: minor / 10 ** minorDigits(currency),
    }));
}

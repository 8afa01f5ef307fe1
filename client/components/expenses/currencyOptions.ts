import { CURRENCIES } from '@reef/core/money/currencies';

/** The one in hand comes first, even if no country uses it any more. */
export const currencyOptions = (first: string) =>
  [...new Set([first, ...CURRENCIES])].map((value) => ({
    value,
    label: value,
  }));

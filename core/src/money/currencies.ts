import countryToCurrency from 'country-to-currency';

const BY_REGION: Partial<Record<string, string>> = countryToCurrency;

export const CURRENCIES: readonly string[] = [
  ...new Set(Object.values(countryToCurrency)),
].sort();

/** Browsers tell a locale's region but not its currency. */
interface LocaleHint {
  currencyCode?: string | null;
  regionCode?: string | null;
}

export const defaultCurrency = (
  chosen: string | undefined,
  { currencyCode, regionCode }: LocaleHint,
) => chosen ?? currencyCode ?? BY_REGION[regionCode ?? ''] ?? 'USD';

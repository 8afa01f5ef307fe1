import countryToCurrency from 'country-to-currency';

const BY_REGION: Partial<Record<string, string>> = countryToCurrency;

const IN_USE = new Set<string>(Object.values(countryToCurrency));

export const isCurrencyInUse = (code: string) => IN_USE.has(code);

/** Browsers tell a locale's region but not its currency. */
export interface LocaleHint {
  currencyCode?: string | null;
  regionCode?: string | null;
}

export const defaultCurrency = (
  chosen: string | undefined,
  { currencyCode, regionCode }: LocaleHint,
) => chosen ?? currencyCode ?? BY_REGION[regionCode ?? ''] ?? 'USD';

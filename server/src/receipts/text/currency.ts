/** In order of how sure each sign is. `$` alone is many currencies. */
const SIGNS: [currency: string, sign: RegExp][] = [
  ...'USD EUR GBP CAD AUD NZD CHF SGD ZAR SEK DKK NOK PLN MXN INR'
    .split(' ')
    .map((code): [string, RegExp] => [code, new RegExp(`\\b${code}\\b`)]),
  ['AUD', /\bABN\b/],
  ['CAD', /\b(HST|PST|QST)\b|\b[A-Z]\d[A-Z] \d[A-Z]\d\b/],
  ['USD', /, ?[A-Z]{2} \d{5}\b|\b[A-Z]{2} \d{5}(-\d{4})?$/m],
];

const SYMBOLS = { GBP: /£ ?\d/g, EUR: /€ ?\d|\d ?€/g };

export function findCurrency(text: string) {
  // OCR takes one symbol for another now and then, so the commoner one wins.
  const count = (symbol: RegExp) => text.match(symbol)?.length ?? 0;
  const [pounds, euros] = [count(SYMBOLS.GBP), count(SYMBOLS.EUR)];
  const dollars = count(/\$ ?\d/g);
  if (pounds > Math.max(euros, dollars)) return 'GBP';
  if (euros > Math.max(pounds, dollars)) return 'EUR';
  return SIGNS.find(([, sign]) => sign.test(text))?.[0];
}

import { lastAmount } from './amounts';

const HEADING_LINES = 5;
const GREETING = /^(welcome to|thank you for shopping (at|with))\s*/i;
const TITLE =
  /^((sales?|tax|customer|cash) )?(receipt|invoice|copy)\b|^(welcome|thank)/i;
const BELOW_THE_NAME =
  /\d{3}|^\d+ |\d[/:]\d|www\.|@|\b(street|road|avenue|lane|tel|phone|date|cashier)\b/i;

/** The shop's name heads the receipt, above its address and the items. */
export function findVendor(lines: string[]) {
  for (const line of lines.slice(0, HEADING_LINES)) {
    const name = line
      .replace(/^[^\p{L}\d]+|[^\p{L}\d]+$/gu, '')
      .replace(GREETING, '');
    if (TITLE.test(name)) continue;
    if (BELOW_THE_NAME.test(name) || lastAmount(name)) return undefined;
    if (/\p{L}{3}/u.test(name)) return name.slice(0, 80);
  }
  return undefined;
}

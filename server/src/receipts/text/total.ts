import { lastAmount } from './amounts';

/** The first pattern that fits says what a line is, so the order matters. */
const ROLES = [
  ['change', /\bchange\b(?! ?kit)|cash ?back|r[uü]ckgeld/i],
  [
    'subtotal',
    /sub[ -]*t[o0]ta|\b(net|goods|items?|merchandise) total|total (net|before|ex)|zwischensumme/i,
  ],
  ['discount', /discount|saving|saved|coupon|voucher|promo/i],
  ['tender', /tender|received/i],
  ['total', /grand total|total ?\(?(inc|due|to pay)|order total/i],
  [
    'extra',
    /\b(tax|vat|gst|hst|pst|mwst|shipping|delivery|postage|tip|rounding)\b/i,
  ],
  [
    'other',
    /total (items?|qty|quantity|points|number)|\b(gift|loyalty|points|remaining)\b.*balance/i,
  ],
  [
    'total',
    /\bt[o0]ta[l1i]\b|(amount|balance) (due|payable|paid)|to pay\b|^\W*(balance|amount|summe|gesamt)\b/i,
  ],
  [
    'tender',
    /\b(cash|card|visa|mastercard|amex|debit|credit|eftpos|paypal|contactless|paid|payment)\b/i,
  ],
] as const;

type Role = (typeof ROLES)[number][0] | 'item';

interface Figure {
  role: Role;
  amount: number;
  line: string;
}

function readFigures(lines: string[]): Figure[] {
  return lines.flatMap((line, index) => {
    const role: Role =
      ROLES.find(([, words]) => words.test(line))?.[0] ?? 'item';
    const below = lines[index + 1] ?? '';
    const standsAlone = role === 'total' && !/[a-z]{4}/i.test(below);
    const amount =
      lastAmount(line) ?? (standsAlone ? lastAmount(below) : undefined);
    return amount === undefined ? [] : [{ role, amount, line }];
  });
}

const withRole = (figures: Figure[], role: Role) =>
  figures.filter((figure) => figure.role === role);

const sumOf = (figures: Figure[], role: Role) =>
  withRole(figures, role).reduce((sum, { amount }) => sum + amount, 0);

/** What the subtotal and the payment each imply that the total is. */
function impliedTotals(figures: Figure[], total: Figure) {
  const above = figures.slice(0, figures.indexOf(total));
  const below = figures.slice(figures.indexOf(total) + 1);
  const implied: number[] = [];

  const subtotal = withRole(above, 'subtotal').at(-1);
  if (subtotal) {
    const between = above.slice(above.indexOf(subtotal) + 1);
    const net = subtotal.amount - sumOf(between, 'discount');
    // Prices may include the tax that is listed under them.
    implied.push(net, net + sumOf(between, 'extra') + sumOf(between, 'item'));
  }
  const tenders = withRole(below, 'tender');
  const [change] = withRole(below, 'change');
  // Cash says nothing of the total unless the change was read too.
  const saysTotal = change || !tenders.some(({ line }) => /cash/i.test(line));
  if (tenders.length > 0 && saysTotal) {
    const paid = [...tenders.map((t) => t.amount), sumOf(below, 'tender')];
    implied.push(...paid.map((amount) => amount - (change?.amount ?? 0)));
  }
  return implied;
}

/**
 * The amount paid. OCR is confident even when it misreads a digit, so a total
 * that the receipt's other figures all contradict is left blank.
 */
export function findTotal(lines: string[]) {
  const figures = readFigures(lines);
  // A tip or a discount can follow a first total, so the last one counts.
  const total = withRole(figures, 'total').findLast(({ amount }) => amount > 0);
  if (!total) return undefined;
  const implied = impliedTotals(figures, total);
  const contradicted = implied.length > 0 && !implied.includes(total.amount);
  return contradicted ? undefined : total.amount / 100;
}

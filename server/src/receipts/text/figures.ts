import { amountsIn, type Amount } from './amounts';

/**
 * The first pattern that fits says what a line is, so the order matters.
 * English OCR drops or garbles accents, hence the dots.
 */
const ROLES = [
  [
    'change',
    /\bchange\b(?! ?kit)|cash ?back|r.e?ckgeld|zur.e?ck\b|\b(rendu|monnaie|wisselgeld|terug|cambio|resto|troco|v.xel|reszta)\b/i,
  ],
  [
    'subtotal',
    /su[bs][ -]*t[o0]ta|sous[ -]total|\b(net|goods|items?|merchandise|parts) total|total \(?(net|before|ex|h\.?t\b)|zwischensumme|netto|imponib|delsumma/i,
  ],
  [
    'discount',
    /discount|saving|saved|coupon|promo|rabatt|remise|korting|descuento|desconto|sconto/i,
  ],
  ['tender', /tender|received|deposit|anzahlung|acompte|aanbetaling/i],
  [
    'total',
    /grand total|tota+le? ?\(?(inc(?!ludes)|due|to pay|ttc|iva inc)|order total|(summe|gesamt\w*) \(?inkl/i,
  ],
  [
    'tax',
    /\b(tax(es)?|vat|[cs]?gst|hst|pst|qst|tps|tvq|mwst|ust|tva|btw|iva|moms|mva|ptu)\b/i,
  ],
  [
    'other',
    /rounded|total (items?|qty|quantity|points|number)|\b(card|loyalty|points|remaining|new|account)\b.*\bbal|(@|\d ?x) ?\W?\d+[.,]\d\d( ?(ea|each))?$/i,
  ],
  ['rounding', /rounding|rundung|afronding|avrundning|arrondi/i],
  ['paid', /(total|amount) (paid|charged)/i],
  [
    'total',
    /\bt[o0]ta+[l1i][et]?\b|(amount|balance) (due|payable)|\bnett? payable|\b(to pay|zu zahlen|te betalen|payer|a pagar|betal[ae]|do zap.aty)\b|^\W*(balance|amount|sum(m?[ae])?|i alt|yhteens\S+|gesamt\w*|\w*betrag|celkem|montant|importe|razem)\b/i,
  ],
  [
    'cash',
    /\b(cash|^bar|bargeld|gegeben|esp.ces|co[nm]p?tant[ei]?|efectivo|dinheiro|kontant|got.wka)\b/i,
  ],
  [
    'tender',
    /\b(card|visa|master ?card|maestro|amex|debit|credits?|eftpos|interac|paypal|contactless|paid|payments?|voucher|gift cert\w*|\w*kart[ae]\w*|girocard|carte|cb|pin|tarjeta|carta|\w*kort)\b/i,
  ],
] as const;

export type Role = (typeof ROLES)[number][0] | 'item';

/** A line that bears an amount. */
export interface Figure {
  role: Role;
  line: string;
  /** The last on the line. */
  amount: number;
  /** More than one in a table's row. */
  amounts: number[];
}

/** `reading` settles, for the whole receipt, what a space in a number means. */
export function readFigures(lines: string[], reading: keyof Amount) {
  const figures: Figure[] = [];
  for (let index = 0; index < lines.length; index += 1) {
    const line = lines[index]!;
    let role: Role = ROLES.find(([, words]) => words.test(line))?.[0] ?? 'item';
    // Under a total, "Amount paid" may be only a part of it.
    if (role === 'paid') {
      role = figures.some(({ role }) => role === 'total') ? 'tender' : 'total';
    }
    let found = amountsIn(line);
    const below = lines[index + 1] ?? '';
    if (role === 'total' && found.length === 0 && !/[a-z]{4}/i.test(below)) {
      found = amountsIn(below);
      index += 1;
    }
    const amounts = found.map((amount) => amount[reading]);
    const amount = amounts.at(-1);
    if (amount !== undefined) figures.push({ role, line, amount, amounts });
  }
  return figures;
}

/** `1,234.50`, `1.234,50`, `1,23,456.00` or `12, 50`; never part of a date or a percentage. */
const AMOUNT =
  /(?<![\d.,/:'’])(\d{1,3}(?:,\d\d)?(?:[.,'’]\d{3})+|\d{1,6}) ?[.,] ?(\d\d)(?!\d|[.,/]\d| ?%)/g;

const MINUS_BEFORE = /(?<![-\w])[-−–—] ?([$£€]|[A-Z]{1,3}\$? ?)? ?$/;
const MINUS_AFTER = /^ ?[$£€]?([-−–](?!\S)|CR\b)/;

/** In hundredths, so that sums are exact. */
export interface Amount {
  value: number;
  /** `1 249,00` is this much, or else a count of 1 and then `value`. */
  withThousands: number;
}

export function amountsIn(line: string): Amount[] {
  return [...line.matchAll(AMOUNT)].map((match) => {
    const [text, whole = '', hundredths = ''] = match;
    const before = line.slice(0, match.index);
    const after = line.slice(match.index + text.length);
    const thousands =
      (whole.length === 3 && /(?<![\d.,])\d{1,3} $/.exec(before)?.[0]) || '';
    const lead = before.slice(0, before.length - thousands.length);
    const isNegative =
      MINUS_BEFORE.test(lead) ||
      MINUS_AFTER.test(after) ||
      (/\([$£€]?$/.test(lead) && after.startsWith(')'));
    const read = (digits: string) =>
      Number(digits.replace(/\D/g, '') + hundredths) * (isNegative ? -1 : 1);
    return { value: read(whole), withThousands: read(thousands + whole) };
  });
}

export const lastAmount = (line: string) =>
  amountsIn(line).at(-1)?.withThousands;

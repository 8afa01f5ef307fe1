const PLAIN = /^(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;
const GROUPED = /^([1-9]\d{0,2}([.,' ])\d{3}(?:\2\d{3})*)(?:([.,])(\d*))?$/;

/**
 * Every number that a text could mean, the decimal reading first: none when it
 * is not a number, two for the likes of `1,350`. A lone point is a decimal
 * mark unless `pointMayGroup`, which also reads `1.350` as 1350.
 */
export function numberCandidates(text: string, pointMayGroup = false) {
  const signed = text.trim().replace(/\s/g, ' ').replace(/’/g, "'");
  const digits = signed.replace(/^[-−+]/, '');
  const sign = /^[-−]/.test(signed) ? -1 : 1;
  const found: number[] = [];

  if (PLAIN.test(digits)) found.push(Number(digits.replace(',', '.')));

  const [, whole, groupMark, decimalMark, fraction] =
    GROUPED.exec(digits) ?? [];
  const isLonePoint = found.length > 0 && groupMark === '.';
  if (whole && groupMark !== decimalMark && (pointMayGroup || !isLonePoint)) {
    found.push(Number(`${whole.replace(/\D/g, '')}.${fraction ?? ''}`));
  }
  // Adding 0 turns −0 into 0.
  return found.filter(Number.isFinite).map((size) => sign * size + 0);
}

/** `1,234.50`, `1.234,50` or `12, 50`; never part of a date or a percentage. */
const AMOUNT =
  /(?<![\d.,/:])(\d{1,3}(?:[.,']\d{3})+|\d{1,6}) ?[.,] ?(\d\d)(?!\d|[.,/]\d| ?%)/g;

/** The last amount on a line, in hundredths, so that sums are exact. */
export function lastAmount(line: string) {
  const [, whole, hundredths] = [...line.matchAll(AMOUNT)].at(-1) ?? [];
  return whole && hundredths
    ? Number(whole.replace(/\D/g, '') + hundredths)
    : undefined;
}

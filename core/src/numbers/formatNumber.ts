export const roundTo = (value: number, decimals: number) =>
  Number(value.toFixed(decimals)) + 0;

/** Rounds to `most` decimals, then drops trailing zeros down to `least`. */
export function formatNumber(value: number, most: number, least = 0) {
  const rounded = roundTo(value, most);
  let decimals = Math.min(least, most);
  while (roundTo(rounded, decimals) !== rounded) decimals += 1;
  return rounded.toFixed(decimals);
}

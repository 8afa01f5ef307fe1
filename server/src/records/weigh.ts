export const MOST_LEVELS = 32;

/** No character or number takes more bytes of JSON than this times its weight. */
export const MOST_BYTES_PER_WEIGHT = 6;
/** A one-digit number in a list takes the fewest. */
export const LEAST_BYTES_PER_WEIGHT = 1 / 3;

/**
 * About how many characters a value takes as JSON, for less work than writing
 * it. Infinity if it is nested too deeply for every device to read.
 */
export function weigh(value: unknown, levels = MOST_LEVELS): number {
  if (typeof value === 'string') return value.length + 3;
  if (!value || typeof value !== 'object') return 5;
  if (levels === 0) return Infinity;
  let weight = 3;
  if (Array.isArray(value)) {
    for (const item of value) weight += weigh(item, levels - 1);
    return weight;
  }
  for (const key in value) {
    weight += key.length + 3 + weigh(value[key as keyof object], levels - 1);
  }
  return weight;
}

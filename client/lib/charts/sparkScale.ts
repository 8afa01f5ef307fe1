import type { Parameter } from '@reef/core/parameters/catalogue';
import type { Target } from '@reef/core/parameters/targets';

/**
 * Follows the tests, not the target, so that a real decline fills the height.
 * It never closes in so far that a kit's scatter would look like one.
 */
export function sparkScale(
  { low, high }: { low: number; high: number },
  { min, max }: Target,
  { noiseFloor }: Parameter,
) {
  const least = Math.max(4 * noiseFloor, 0.6 * (max - min));
  const spare = Math.max(0, least - (high - low)) / 2;
  return { low: low - spare, high: high + spare };
}

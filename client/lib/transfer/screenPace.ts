import type { Pace } from '@reef/core/import/pace';
import { letScreenRespond } from '../store/pace';

const LONGEST_TURN_MS = 25;

/** Gives the screen a turn now and then, and stops work that is not wanted. */
export function screenPace(
  onProgress?: (fraction: number) => void,
  signal?: AbortSignal,
): Pace {
  let turnStarted = Date.now();
  return async (fraction) => {
    if (Date.now() - turnStarted < LONGEST_TURN_MS) return;
    onProgress?.(fraction);
    await letScreenRespond();
    if (signal?.aborted) throw new Error('Cancelled');
    turnStarted = Date.now();
  };
}

import { type BottleLevel } from '@reef/core/dosing/bottles';
import { nowInstant } from '@reef/core/time/zoned';
import type { RecordStore } from '../store/recordStore';
import { loadLevels } from './supplies';

export const isShared = (levels: BottleLevel[], productId: string) =>
  levels.some(
    ({ bottle, sharedMl }) => bottle.productId === productId && sharedMl > 0,
  );

/** Stores a level as it stands, so that it no longer rests on what came before. */
export function settled({ bottle, remainingMl, sharedMl }: BottleLevel) {
  if (remainingMl + sharedMl === 0 && bottle.remainingMl === 0) return [];
  const levelSetAt = remainingMl > 0 ? nowInstant() : bottle.levelSetAt;
  return [
    {
      kind: 'bottle' as const,
      id: bottle.id,
      base: bottle,
      data: { ...bottle, remainingMl, levelSetAt },
    },
  ];
}

/**
 * Refilling or deleting a bottle must not move what a pump took from it onto a
 * spare, nor give a spare back what it gave in its place.
 */
export async function keepOtherLevels(store: RecordStore, bottleId: string) {
  const { levels } = await loadLevels(store);
  const productId = levels.find(({ bottle }) => bottle.id === bottleId)?.bottle
    .productId;
  const others = levels.filter(
    ({ bottle }) => bottle.productId === productId && bottle.id !== bottleId,
  );
  const moved = productId && isShared(levels, productId) ? others : [];
  const writes = moved.flatMap(settled);
  return {
    writes,
    undo: writes.map(({ kind, id, base }) => ({ kind, id, data: base })),
  };
}

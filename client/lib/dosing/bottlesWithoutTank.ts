import { drawnMl, drawOf } from '@reef/core/dosing/bottles';
import type { RecordStore, Write } from '../store/recordStore';
import { isShared, settled } from './keepLevels';
import { loadLevels } from './supplies';

/** A tank's doses and rates go with it, which must not refill the bottles that stay. */
export async function bottlesWithoutTank(store: RecordStore, tankId: string) {
  const { levels } = await loadLevels(store);
  const draws = (await store.list('doseLog', { tankId })).map(drawOf);
  const writes = levels.flatMap((level): Write[] => {
    const { bottle } = level;
    if (isShared(levels, bottle.productId)) return settled(level);
    const remainingMl = Math.max(
      0,
      bottle.remainingMl - drawnMl(bottle, draws),
    );
    return remainingMl === bottle.remainingMl
      ? []
      : [{ kind: 'bottle', id: bottle.id, data: { ...bottle, remainingMl } }];
  });
  // Deleting a tank is final.
  return { writes, undo: [] };
}

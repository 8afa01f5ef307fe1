import { bottleLevel } from '@reef/core/dosing/bottles';
import type { RecordStore, Write } from '../store/recordStore';

/** A tank's doses go with it, which must not refill the bottles that stay. */
export async function bottlesWithoutTank(store: RecordStore, tankId: string) {
  const doses = await store.list('doseLog', { tankId });
  const writes = (await store.list('bottle')).flatMap((bottle): Write[] => {
    const { remainingMl } = bottleLevel(bottle, doses, []);
    return remainingMl === bottle.remainingMl
      ? []
      : [{ kind: 'bottle', id: bottle.id, data: { ...bottle, remainingMl } }];
  });
  // Deleting a tank is final.
  return { writes, undo: [] };
}

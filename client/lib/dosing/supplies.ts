import {
  bottleLevel,
  isReplaced,
  levelSetTime,
} from '@reef/core/dosing/bottles';
import type { RecordStore } from '../store/recordStore';

/** Products and bottles serve every tank. */
export async function loadSupplies(store: RecordStore) {
  const [products, plans, bottles] = await Promise.all([
    store.list('product'),
    store.list('dosePlan'),
    store.list('bottle'),
  ]);
  const sums = await store.sums(
    'doseLog',
    new Map(bottles.map((bottle) => [bottle.id, levelSetTime(bottle)])),
  );
  const draws = sums.map(({ group, at, total }) => ({
    bottleId: group,
    dosedAt: new Date(at).toISOString(),
    ml: total,
  }));
  const levels = bottles
    .sort((a, b) => a.id.localeCompare(b.id))
    .map((bottle) => bottleLevel(bottle, draws, plans));
  products.sort((a, b) => a.name.localeCompare(b.name));
  return {
    products,
    plans: products.flatMap((product) =>
      plans
        .filter((plan) => plan.productId === product.id)
        .map((plan) => ({ plan, product })),
    ),
    bottles: products.flatMap((product) =>
      levels
        .filter(({ bottle }) => bottle.productId === product.id)
        .map((level) => {
          const replaced = isReplaced(level, levels);
          return { ...level, low: level.low && !replaced, replaced, product };
        }),
    ),
  };
}

export type Supplies = Awaited<ReturnType<typeof loadSupplies>>;
export type PlanItem = Supplies['plans'][number];
export type BottleItem = Supplies['bottles'][number];

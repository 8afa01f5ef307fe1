import { bottleLevel, levelSetTime } from '@reef/core/dosing/bottles';
import type { RecordStore } from '../store/recordStore';

/**
 * Products and bottles serve every tank. With `dosedIn`, only the bottles of
 * that tank's active plans are read, so one left on a shelf costs nothing.
 */
export async function loadSupplies(store: RecordStore, dosedIn?: string) {
  const [products, plans, allBottles] = await Promise.all([
    store.list('product'),
    store.list('dosePlan'),
    store.list('bottle'),
  ]);
  const inUse = plans.filter((plan) => plan.active && plan.tankId === dosedIn);
  const bottles = allBottles.filter(
    ({ productId }) =>
      !dosedIn || inUse.some((plan) => plan.productId === productId),
  );
  const doses = bottles.length
    ? await store.list('doseLog', {
        from: Math.min(...bottles.map(levelSetTime)),
      })
    : [];
  products.sort((a, b) => a.name.localeCompare(b.name));
  return {
    products,
    plans: products.flatMap((product) =>
      plans
        .filter((plan) => plan.productId === product.id)
        .map((plan) => ({ plan, product })),
    ),
    bottles: products.flatMap((product) =>
      bottles
        .filter((bottle) => bottle.productId === product.id)
        .sort((a, b) => a.id.localeCompare(b.id))
        .map((bottle) => ({ ...bottleLevel(bottle, doses, plans), product })),
    ),
  };
}

export type Supplies = Awaited<ReturnType<typeof loadSupplies>>;
export type PlanItem = Supplies['plans'][number];
export type BottleItem = Supplies['bottles'][number];

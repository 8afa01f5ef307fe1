import {
  bottleLevels,
  dosesMatterFrom,
  isReplaced,
  levelSetTime,
} from '@reef/core/dosing/bottles';
import { correctedNow } from '@reef/core/time/zoned';
import type { RecordStore } from '../store/recordStore';
import { loadPlans } from './rates';

/** Every bottle as it stands now, with the plans and rates that draw on them. */
export async function loadLevels(store: RecordStore) {
  const [bottles, { plans, rates }] = await Promise.all([
    store.list('bottle'),
    loadPlans(store),
  ]);
  const sums = await store.sums(
    'doseLog',
    new Map(bottles.map((bottle) => [bottle.id, levelSetTime(bottle)])),
  );
  const draws = sums.map(({ group, at, total }) => ({
    bottleId: group,
    at,
    ml: total,
  }));
  bottles.sort((a, b) => a.id.localeCompare(b.id));
  const stock = { bottles, plans, rates, draws };
  const now = correctedNow();
  const from = dosesMatterFrom(stock, now);
  const doses = from === undefined ? [] : await store.list('doseLog', { from });
  return { plans, rates, levels: bottleLevels({ ...stock, doses }, now) };
}

/** Products and bottles serve every tank. */
export async function loadSupplies(store: RecordStore) {
  const [products, { plans, rates, levels }] = await Promise.all([
    store.list('product'),
    loadLevels(store),
  ]);
  products.sort((a, b) => a.name.localeCompare(b.name));
  return {
    products,
    rates,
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

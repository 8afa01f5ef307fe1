import { roundMl } from '@reef/core/dosing/amounts';
import { dailyMl } from '@reef/core/dosing/plans';
import type { Identified } from '@reef/core/records/kinds';
import type { RecordStore, Write } from '../store/recordStore';
import { loadPlans, rateWrites } from './rates';

type Plan = Identified<'dosePlan'>;

/** Of several plans for one product, the largest that is running takes a change. */
export const mainPlan = <P extends Plan>(
  productId: string,
  plans: readonly P[],
) =>
  plans
    .filter((plan) => plan.productId === productId)
    .sort(
      (a, b) => Number(b.active) - Number(a.active) || b.mlPerDay - a.mlPerDay,
    )[0];

/** Makes a product's plans in a tank come to `total` a day. Returns the undo. */
export async function setDailyDose(
  store: RecordStore,
  planId: string,
  total: number,
) {
  const { plans } = await loadPlans(store);
  const plan = plans.find(({ id }) => id === planId);
  if (!plan) throw new Error('That plan was deleted.');
  const beside = plans.filter(
    ({ id, tankId }) => id !== planId && tankId === plan.tankId,
  );
  const changed = {
    ...plan,
    active: true,
    mlPerDay: roundMl(total - dailyMl(plan.productId, beside)),
  };
  const rates = await rateWrites(store, changed);
  await store.write([
    { kind: 'dosePlan', id: planId, data: changed, base: plan },
    ...rates,
  ]);
  const undo: Write[] = [
    { kind: 'dosePlan', id: planId, data: plan, base: changed },
    ...rates
      .slice(-1)
      .map(({ id }): Write => ({ kind: 'doseRate', id, deleted: true })),
  ];
  return undo;
}

import type { Dosing } from '@reef/core/dosing/intake';
import { isSameDosing } from '@reef/core/dosing/plans';
import {
  dateRate,
  type Rate,
  rateSpans,
  type UnrecordedRate,
  unrecordedRates,
} from '@reef/core/dosing/rates';
import { derivedId } from '@reef/core/records/ids';
import type { Identified, RecordKind } from '@reef/core/records/kinds';
import { correctedNow } from '@reef/core/time/zoned';
import type { RecordStore, Write } from '../store/recordStore';

export const DOSING_KINDS: RecordKind[] = [
  'product',
  'dosePlan',
  'doseRate',
  'doseLog',
];

const identified = (rate: Rate): Identified<'doseRate'> => ({
  ...rate,
  id: derivedId(
    'doseRate',
    rate.planId,
    rate.productId,
    rate.startsAt,
    rate.mlPerDay,
  ),
});

const writeOf = ({ id, ...data }: Identified<'doseRate'>): Write => ({
  kind: 'doseRate',
  id,
  data,
});

/** A change that has no rate of its own is dated by the plan's last save, or its delete. */
async function datedByPlan(store: RecordStore, missing: UnrecordedRate[]) {
  const changes = missing.filter(({ after }) => after !== undefined);
  const times = await store.changedAt(changes.map(({ rate }) => rate.planId));
  return changes.flatMap((change) => {
    const time = times.get(change.rate.planId);
    // Without one, the rate has come ahead of its plan.
    return time === undefined ? [] : [identified(dateRate(change, time))];
  });
}

/** A plan with no rates at all has run since its first logged dose, or else from now. */
async function datedByFirstDose(store: RecordStore, first: UnrecordedRate) {
  const doses = await store.list('doseLog', { tankId: first.rate.tankId });
  const oldest = doses.filter((dose) => isSameDosing(dose, first.rate)).at(-1);
  return identified(
    dateRate(first, oldest ? Date.parse(oldest.dosedAt) : correctedNow()),
  );
}

async function readPlans(store: RecordStore) {
  const [plans, stored] = await Promise.all([
    store.list('dosePlan'),
    store.list('doseRate'),
  ]);
  return { plans, stored, missing: unrecordedRates(plans, stored) };
}

const datedInFull = async (store: RecordStore, missing: UnrecordedRate[]) => [
  ...(await datedByPlan(store, missing)),
  ...(await Promise.all(
    missing
      .filter(({ after }) => after === undefined)
      .map((first) => datedByFirstDose(store, first)),
  )),
];

/** Every tank's plans and their rates, with changes that aren't recorded yet. */
export async function loadPlans(store: RecordStore) {
  const { plans, stored, missing } = await readPlans(store);
  const rates = rateSpans([...stored, ...(await datedByPlan(store, missing))]);
  const isPumped = (id: string) =>
    rates.filter(({ planId }) => planId === id).at(-1)?.pumped;
  return {
    rates,
    plans: plans.map((plan) => ({
      ...plan,
      pumped: plan.pumped ?? isPumped(plan.id),
    })),
  };
}

/** One tank's dosing, with the doses logged since a time. */
export async function loadDosing(
  store: RecordStore,
  tankId: string,
  from: number,
  to?: number,
) {
  const [products, { plans, rates }, doses] = await Promise.all([
    store.list('product'),
    loadPlans(store),
    store.list('doseLog', { tankId, from, to }),
  ]);
  const isHere = (record: { tankId: string }) => record.tankId === tankId;
  const dosing = {
    products,
    doses,
    rates: rates.filter(isHere),
  } satisfies Dosing;
  return { ...dosing, plans: plans.filter(isHere), readAt: correctedNow() };
}

export type LoadedDosing = Awaited<ReturnType<typeof loadDosing>>;

/** The rates that go with saving a plan: any that it still lacks, then the new one. */
export async function rateWrites(
  store: RecordStore,
  plan: Identified<'dosePlan'>,
) {
  const { stored, missing } = await readPlans(store);
  const isOwn = ({ planId }: { planId: string }) => planId === plan.id;
  const earlier = await datedInFull(
    store,
    missing.filter(({ rate }) => isOwn(rate)),
  );
  const changes = unrecordedRates(
    [plan],
    [...stored.filter(isOwn), ...earlier],
  );
  const now = correctedNow();
  return [
    ...earlier,
    ...changes.map((change) => identified(dateRate(change, now))),
  ].map(writeOf);
}

/** Fixes the dates of changes that came with no rate. The store must be in sync. */
export async function recordMissingRates(store: RecordStore) {
  const { missing } = await readPlans(store);
  const products = await store.list('product');
  const rates = await datedInFull(
    store,
    // An older app deletes a product without its rates.
    missing.filter(({ rate }) =>
      products.some(({ id }) => id === rate.productId),
    ),
  );
  if (rates.length > 0) await store.write(rates.map(writeOf));
}

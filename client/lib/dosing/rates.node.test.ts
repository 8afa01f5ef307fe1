import { randomUUID } from 'node:crypto';
import { DAY } from '@reef/core/time/zoned';
import { expect, test } from 'vitest';
import { createStore } from '../store/createStore';
import { createMemoryStorage } from '../store/testing/memoryStorage';
import { iso, tank } from '../store/testing/writes';
import { setDailyDose } from './changePlan';
import { loadPlans, recordMissingRates } from './rates';

/** A tank with plans for one product, as saved before there were rates. */
async function withPlans(...amounts) {
  const store = createStore(createMemoryStorage());
  const display = tank();
  const dosed = { tankId: display.id, productId: randomUUID() };
  const plans = amounts.map((mlPerDay) => ({
    kind: 'dosePlan',
    id: randomUUID(),
    data: { ...dosed, mlPerDay, splits: 1, reminder: false, active: true },
  }));
  const product = {
    kind: 'product',
    id: dosed.productId,
    data: { name: 'Alk', type: 'two_part' },
  };
  await store.write([display, product, ...plans]);
  return { store, dosed, plans };
}

test('a plan with no rates and no doses holds from when it is first found', async () => {
  const { store } = await withPlans(30);
  const before = Date.now();
  await recordMissingRates(store);
  await recordMissingRates(store);
  const { rates } = await loadPlans(store);
  expect(rates).toMatchObject([{ mlPerDay: 30, pumped: false }]);
  expect(rates[0].from).toBeGreaterThanOrEqual(before);
});

test('a first change made offline keeps the old rate from the first dose', async () => {
  const { store, dosed, plans } = await withPlans(30);
  const times = [40, 2].map((days) => iso(Date.now() - days * DAY));
  await store.write(
    times.map((dosedAt) => ({
      kind: 'doseLog',
      id: randomUUID(),
      data: { ...dosed, ml: 30, dosedAt },
    })),
  );
  const undo = await setDailyDose(store, plans[0].id, 36);
  const first = { mlPerDay: 30, startsAt: times[0] };
  expect((await loadPlans(store)).rates).toMatchObject([
    first,
    { mlPerDay: 36 },
  ]);
  await store.write(undo);
  expect(await loadPlans(store)).toMatchObject({
    plans: [{ mlPerDay: 30 }],
    rates: [first],
  });
});

test('two plans for a product come to the advised total, however often it is set', async () => {
  const { store, plans } = await withPlans(20, 10);
  await setDailyDose(store, plans[0].id, 36);
  await setDailyDose(store, plans[0].id, 36);
  const amounts = (await store.list('dosePlan')).map(
    ({ mlPerDay }) => mlPerDay,
  );
  expect(amounts.sort()).toEqual([10, 26]);
});

import { randomUUID } from 'node:crypto';
import { bottleLevels, drawOf } from '@reef/core/dosing/bottles';
import { SEEDED } from '@reef/core/maintenance/testing/arbitraries';
import { DAY } from '@reef/core/time/zoned';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { createStore } from '../store/createStore';
import { createMemoryStorage } from '../store/testing/memoryStorage';
import { iso, removal, START, tank } from '../store/testing/writes';
import { bottlesWithoutTank } from './bottlesWithoutTank';
import { keepOtherLevels } from './keepLevels';
import { loadSupplies } from './supplies';

const productId = randomUUID();
const write = (kind, data, id = randomUUID()) => ({ kind, id, data });
const product = write('product', { name: 'Alk', type: 'custom' }, productId);
const onDay = (day) => iso(START + day * DAY);

const bottle = (day, ml, id) =>
  write(
    'bottle',
    { productId, capacityMl: ml, remainingMl: ml, levelSetAt: onDay(day) },
    id,
  );

const dose = (tankId, bottleId, day, ml) =>
  write('doseLog', { tankId, productId, bottleId, ml, dosedAt: onDay(day) });

test('levels from the stored sums match those from every dose', async () => {
  const tanks = [tank(), tank('Frag')];
  const bottleIds = [randomUUID(), randomUUID()];
  const days = fc.integer({ min: 0, max: 400 });
  const doses = fc.array(
    fc.tuple(
      fc.constantFrom(...tanks.map(({ id }) => id)),
      fc.constantFrom(...bottleIds, undefined),
      days,
      fc.integer({ min: 1, max: 50 }),
    ),
    { minLength: 600, maxLength: 1200 },
  );
  await fc.assert(
    fc.asyncProperty(doses, days, days, async (drawn, ...setDays) => {
      const store = createStore(createMemoryStorage());
      const logged = drawn.map((fields) => dose(...fields));
      const expectTrueLevels = async () => {
        const all = await store.list('doseLog');
        const { bottles } = await loadSupplies(store);
        const stock = {
          bottles: bottles.map((item) => item.bottle),
          draws: all.map(drawOf),
          doses: all,
          plans: [],
          rates: [],
        };
        expect(bottles).toMatchObject(
          bottleLevels(stock, Date.now()).map(({ remainingMl }) => ({
            remainingMl,
          })),
        );
      };
      const bottles = bottleIds.map((id, at) =>
        bottle(setDays[at], [2000, 1e5][at], id),
      );
      await store.write([...tanks, product, ...bottles, ...logged]);
      await expectTrueLevels();
      await store.write([
        ...logged.slice(0, 20).map(removal),
        ...logged
          .slice(20, 40)
          .map(({ id, data }) =>
            write('doseLog', { ...data, dosedAt: onDay(setDays[0]) }, id),
          ),
      ]);
      await expectTrueLevels();
      await store.write([removal(tanks[1])]);
      await expectTrueLevels();
    }),
    { ...SEEDED, numRuns: 15 },
  );
});

test('ten years of finished bottles are known without reading a dose', async () => {
  const storage = createMemoryStorage();
  const store = createStore(storage);
  const display = tank();
  const bottles = Array.from({ length: 61 }, (_, n) => bottle(n * 60, 1800));
  const doses = Array.from({ length: 3650 }, (_, day) =>
    dose(display.id, bottles[Math.floor(day / 60)].id, day, 30),
  );
  await store.write([display, product, ...bottles, ...doses]);

  const read = vi.spyOn(storage, 'read');
  const current = (await loadSupplies(store)).bottles.filter(
    (item) => !item.replaced,
  );
  expect(current).toMatchObject([{ remainingMl: 300 }]);
  const texts = await Promise.all(read.mock.results.map(({ value }) => value));
  expect(texts.join()).toContain(productId);
  expect(texts.join()).not.toMatch(/"own":{[^}]*"dosedAt"/);
});

test('setting one bottle’s level, or deleting a tank, leaves what a pump took', async () => {
  const store = createStore(createMemoryStorage());
  const display = tank();
  const startsAt = iso(Date.now() - 10 * DAY);
  const [open, spare] = [400, 1000].map((remainingMl) =>
    write('bottle', {
      productId,
      capacityMl: 1000,
      remainingMl,
      levelSetAt: startsAt,
    }),
  );
  const pump = {
    tankId: display.id,
    productId,
    planId: randomUUID(),
    startsAt,
    mlPerDay: 30,
    pumped: true,
  };
  await store.write([display, product, open, spare, write('doseRate', pump)]);
  const levels = async () =>
    (await loadSupplies(store)).bottles
      .map((item) => Math.round(item.remainingMl))
      .sort();
  expect(await levels()).toEqual([100, 1000]);

  const { writes, undo } = await keepOtherLevels(store, open.id);
  await store.write([...writes, removal(open)]);
  expect(await levels()).toEqual([1000]);
  await store.write([...undo, open]);
  await store.write([
    ...(await bottlesWithoutTank(store, display.id)).writes,
    removal(display),
  ]);
  expect(await levels()).toEqual([100, 1000]);
});

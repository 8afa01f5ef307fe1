import { DAY, HOUR } from '@reef/core/time/zoned';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createStore } from '../createStore';
import { createMemoryStorage } from '../testing/memoryStorage';
import { reading, removal, START, tank } from '../testing/writes';

const display = tank();
const tankId = display.id;
const IDS = Array.from({ length: 1_200 }, () => randomUUID());
const timeOf = ({ takenAt }) => Date.parse(takenAt);

const run = fc.record({
  first: fc.nat(IDS.length - 1),
  length: fc.oneof(fc.nat(3), fc.nat(700)),
  start: fc.integer({ min: -21_000, max: 300 }).map((day) => START + day * DAY),
  step: fc.constantFrom(0, 60_000, -5 * HOUR, DAY),
  paramKey: fc.constantFrom('alkalinity', 'calcium'),
  deletes: fc.boolean(),
});

const writesOf = ({ first, length, start, step, paramKey, deletes }) =>
  IDS.slice(first, first + length + 1).map((id, n) => {
    const write = reading(
      tankId,
      start + n * step,
      { paramKey, value: n % 40 },
      id,
    );
    return deletes ? removal(write) : write;
  });

test('any series of edits reads back as a plain list of them would', async () => {
  const batches = fc.array(fc.array(run, { maxLength: 3 }), { maxLength: 6 });
  const property = fc.asyncProperty(
    batches,
    fc.nat(400),
    async (all, limit) => {
      const store = createStore(createMemoryStorage());
      const model = new Map();
      for (const runs of all) {
        const writes = runs.flatMap(writesOf);
        await store.write(writes);
        for (const { id, data } of writes)
          model.set(id, data && { ...data, id });
      }
      const live = [...model.values()]
        .filter(Boolean)
        .sort((a, b) => timeOf(b) - timeOf(a) || (a.id < b.id ? 1 : -1));
      const ids = (records) => records.map(({ id }) => id);

      expect(ids(await store.readings({ tankId }))).toEqual(ids(live));
      const to = live[7] ? timeOf(live[7]) : START;
      expect(ids(await store.readings({ tankId, to, limit }))).toEqual(
        ids(live.filter((one) => timeOf(one) < to).slice(0, limit)),
      );
      expect((await store.replica.counts()).pending).toBe(model.size);

      const heads = await store.seriesHeads(tankId);
      expect(heads.reduce((sum, { count }) => sum + count, 0)).toBe(
        live.length,
      );
      for (const head of heads) {
        const own = live.filter(({ paramKey }) => paramKey === head.paramKey);
        const highs = new Map();
        for (const one of own.toReversed()) {
          const day = Math.floor(timeOf(one) / DAY) * DAY;
          highs.set(day, Math.max(one.value, highs.get(day) ?? 0));
        }
        const days = await store.daySummaries(tankId, head);
        expect(head.newest.id).toBe(own[0].id);
        expect(head.firstAt).toBe(timeOf(own.at(-1)));
        expect(days.map(({ day, high }) => [day, high])).toEqual([...highs]);
      }
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 40 });
});

test('saving and reading recent data touch little of a long history', async () => {
  const values = new Map();
  const storage = createMemoryStorage(values);
  const store = createStore(storage);
  await store.write(
    Array.from({ length: 50_000 }, (_, n) => reading(tankId, START - n * HOUR)),
  );
  const size = (texts) => [...texts].join('').length;
  let touched = 0;
  const { read } = storage;
  storage.read = async (keys) => {
    const texts = await read(keys);
    touched += size(texts);
    return texts;
  };

  await store.write([reading(tankId, START + HOUR)]);
  await store.seriesHeads(tankId);
  await store.readings({ tankId, limit: 20 });

  expect(touched).toBeLessThan(size(values.values()) / 30);
});

test("a deleted tank's readings leave nothing readable behind", async () => {
  const values = new Map();
  const store = createStore(createMemoryStorage(values));
  await store.write([display, reading(tankId, START, { value: 12.3456 })]);
  expect([...values.values()].join()).toContain('12.3456');
  await store.write([removal(display)]);
  expect([...values.values()].join()).not.toMatch(/12\.3456|Display/);
});

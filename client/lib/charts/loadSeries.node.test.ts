import { randomUUID } from 'node:crypto';
import { figuresOf } from '@reef/core/charts/points';
import { DAY, HOUR } from '@reef/core/time/zoned';
import { expect, test } from 'vitest';
import { createStore } from '../store/createStore';
import { createMemoryStorage } from '../store/testing/memoryStorage';
import { countInRange, loadSeries } from './loadSeries';

test('figures from daily summaries equal those from the readings', async () => {
  const store = createStore(createMemoryStorage());
  const tankId = randomUUID();
  const start = Date.parse('2026-01-01T00:20:00Z');
  const samples = Array.from({ length: 5000 }, (_, hour) => ({
    time: start + hour * HOUR,
    value: 8.1 + 0.1 * Math.sin(hour / 4) + 0.5 * Math.sin(hour / 500),
  }));
  await store.write([
    {
      kind: 'tank',
      id: tankId,
      data: {
        name: 'Display',
        volumeLiters: 300,
        createdAt: new Date(start).toISOString(),
      },
    },
    ...samples.map(({ time, value }) => ({
      kind: 'reading',
      id: randomUUID(),
      data: {
        tankId,
        paramKey: 'ph',
        source: 'controller',
        controllerId: tankId,
        value,
        takenAt: new Date(time).toISOString(),
      },
    })),
  ]);

  const from = start + 10.5 * DAY;
  const [head] = await store.seriesHeads(tankId);
  const series = await loadSeries(store, tankId, head, from);
  const values = samples
    .filter(({ time }) => time >= from)
    .map(({ value }) => value);

  expect(series.points.length).toBeLessThan(250);
  expect(figuresOf(series.points)).toEqual({
    count: values.length,
    low: Math.min(...values),
    high: Math.max(...values),
    mean: expect.closeTo(values.reduce((a, b) => a + b) / values.length, 6),
  });
  expect(
    await countInRange(store, tankId, series, { min: 7.8, max: 8.4 }),
  ).toBe(values.filter((value) => value >= 7.8 && value <= 8.4).length);
});

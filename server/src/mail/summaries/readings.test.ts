import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createCatalogue } from '@reef/core/parameters/catalogue';
import { DAY, HOUR, MINUTE } from '@reef/core/time/zoned';
import { judgeTank, verdictFigures } from '@reef/core/verdict/verdict';
import { latestRecords } from '../../records/scan';
import { iso, readingChange, tankChange } from '../../testing/changes';
import { serverForTest } from '../../testing/forTest';
import { judgeStoredTank } from './readings';

const catalogue = createCatalogue();
const clock = { now: Date.parse('2026-06-01T12:00Z'), timeZone: 'UTC' };

test('daily means and the newest readings give the verdicts of the whole', async () => {
  const server = await serverForTest();
  const user = await server.signUp();
  const tank = tankChange();
  const controllerId = randomUUID();
  const series = (count, stepMs, dataAt) =>
    Array.from({ length: count }, (_, back) =>
      readingChange(tank.id, {
        takenAt: iso(clock.now - back * stepMs),
        ...dataAt((back * stepMs) / DAY),
      }),
    );
  const readings = [
    ...series(11_000, 15 * MINUTE, (daysAgo) => ({
      paramKey: 'ph',
      value: 8 + 0.004 * daysAgo + 0.1 * Math.sin(2 * Math.PI * daysAgo),
      source: 'controller',
      controllerId,
    })),
    ...series(16, 7 * DAY, (daysAgo) => ({ value: 9 - 0.02 * daysAgo })),
    readingChange(tank.id, { value: 3, takenAt: iso(clock.now + HOUR) }),
  ];
  await user.push(tank);
  for (let at = 0; at < readings.length; at += 1_000)
    await user.push(readings.slice(at, at + 1_000));

  const verdicts = await judgeStoredTank(
    server.context,
    user.account,
    tank.id,
    { catalogue, clock },
  );
  const whole = judgeTank(
    readings.map(({ data }) => data),
    catalogue,
    (parameter) => parameter,
    clock,
  );
  const rounded = (all) =>
    JSON.stringify(all.map(verdictFigures), (_, value) =>
      typeof value === 'number' ? value.toFixed(6) : value,
    );
  expect(verdicts.map(({ trend }) => trend.direction).sort()).toEqual([
    'falling',
    'rising',
  ]);
  expect(rounded(verdicts)).toBe(rounded(whole));
});

test('a bounded list holds the latest written, over any number of pages', async () => {
  const server = await serverForTest();
  const user = await server.signUp();
  // A page holds one tank's records, so these take one each.
  const readings = Array.from({ length: 700 }, () =>
    readingChange(randomUUID(), { takenAt: iso(clock.now) }),
  );
  await user.push(readings);
  const found = await latestRecords(server.context, user.account, 'reading', {
    most: 600,
  });
  expect(found.map(({ id }) => id)).toEqual(
    readings
      .map(({ id }) => id)
      .reverse()
      .slice(0, 600),
  );
});

test('a summary holds 50 tanks, and says that there are more', async () => {
  const user = await (await serverForTest()).signUp();
  await user.push(Array.from({ length: 60 }, () => tankChange()));
  const { sections } = (await user.post('/summaries/preview')).body;
  expect(sections).toHaveLength(51);
  expect(sections[50].heading).toBe('Other tanks');
});

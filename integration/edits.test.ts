// Two offline devices edit one record, and B acts later.
import { RECORD_SCHEMAS } from '@reef/core/records/kinds';
import { DEFAULT_SETTINGS, SETTINGS_ID } from '@reef/core/records/settings';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { basedOn } from '@/lib/records/removal';
import { iso, START } from '@/lib/store/testing/writes';
import { readSettings } from '../server/src/accounts/user';
import { writeRecords } from '../server/src/records/write';
import { setUpHousehold, SYNC_ORDERS } from './simulation/household';
import { aCompletion, aReading, aTank, aTask } from './simulation/samples';

const home = setUpHousehold();
let a, b, tankId;

beforeEach(async () => {
  ({ a, b } = home);
  tankId = await a.add('tank', aTank());
});

/** A record that both devices hold. */
async function shared(kind, data, id?) {
  const added = await a.add(kind, data, id);
  await home.settle(a, b);
  return added;
}

const WEEKLY = {
  unitSystem: 'metric',
  summaryFrequency: 'weekly',
  currency: 'GBP',
  units: { calcium: 'mg/L' },
};

describe.each(SYNC_ORDERS)('when %s syncs first', (_, order) => {
  const outcome = async (kind, id) =>
    (await home.settle(...order(home))).get(kind, id);

  test('a correction and a note both stay', async () => {
    const id = await shared('reading', aReading(tankId));
    await a.edit('reading', id, { value: 7.9 });
    await b.edit('reading', id, { note: 'After a water change' });
    expect(await outcome('reading', id)).toMatchObject({
      value: 7.9,
      note: 'After a water change',
    });
  });

  test("a task's new name and schedule outlast a Done", async () => {
    const id = await shared('task', aTask(tankId));
    await a.edit('task', id, {
      title: 'Big change',
      scheduleType: 'fortnightly',
    });
    const done = await b.add('taskCompletion', aCompletion(tankId, id));
    await b.edit('task', id, { nextDue: '2026-01-15' });
    expect(await outcome('task', id)).toMatchObject({
      title: 'Big change',
      scheduleType: 'fortnightly',
    });
    expect(await a.get('taskCompletion', done)).toBeDefined();
  });

  test('a service and a new brand both stay', async () => {
    const id = await shared('equipment', { tankId, name: 'Skimmer' });
    await a.edit('equipment', id, { lastServiceAt: '2026-01-01' });
    await b.edit('equipment', id, { brand: 'Bubbles' });
    expect(await outcome('equipment', id)).toMatchObject({
      lastServiceAt: '2026-01-01',
      brand: 'Bubbles',
    });
  });

  test('of two changes to one field the later stays, whatever else was edited since', async () => {
    await home.settle(a, b);
    await a.edit('tank', tankId, { name: 'Earlier' });
    await b.edit('tank', tankId, { name: 'Later' });
    await a.edit('tank', tankId, { volumeLiters: 250 });
    expect(await outcome('tank', tankId)).toMatchObject({
      name: 'Later',
      volumeLiters: 250,
    });
  });

  test('a cleared field stays cleared', async () => {
    const id = await shared('reading', aReading(tankId, { note: 'Old kit' }));
    await a.edit('reading', id, { note: undefined });
    await b.edit('reading', id, { value: 9 });
    expect(await outcome('reading', id)).not.toHaveProperty('note');
  });

  test('a value never gets the typed figure of another', async () => {
    const id = await shared('reading', aReading(tankId));
    await a.edit('reading', id, {
      value: 8.4,
      entered: { value: 3, unit: 'meq/L' },
    });
    await b.edit('reading', id, { value: 7 });
    const reading = await outcome('reading', id);
    expect([reading.value, reading.entered]).toEqual([7, undefined]);
  });

  test('edits that are invalid together give way to the later one', async () => {
    const id = await shared('tankTarget', {
      tankId,
      paramKey: 'alkalinity',
      min: 7,
      max: 11,
    });
    await a.edit('tankTarget', id, { min: 10 });
    await b.edit('tankTarget', id, { max: 9 });
    expect(await outcome('tankTarget', id)).toMatchObject({ min: 7, max: 9 });
  });

  test('units chosen for two parameters both stay', async () => {
    await shared('settings', WEEKLY, SETTINGS_ID);
    await a.edit('settings', SETTINGS_ID, { units: { calcium: 'ppm' } });
    await b.edit('settings', SETTINGS_ID, {
      units: { ...WEEKLY.units, alkalinity: 'meq/L' },
    });
    expect((await outcome('settings', SETTINGS_ID)).units).toEqual({
      calcium: 'ppm',
      alkalinity: 'meq/L',
    });
  });

  test('a magnesium added on both is one reading', async () => {
    await home.settle(a, b);
    const magnesium = aReading(tankId, { paramKey: 'magnesium', value: 1300 });
    const id = await a.add('reading', { ...magnesium, note: 'New kit' });
    await b.add('reading', { ...magnesium, value: 1350 }, id);
    expect(await outcome('reading', id)).toMatchObject({
      value: 1350,
      note: 'New kit',
    });
  });

  test('a redated lab report takes an added result with it', async () => {
    const icpReportId = await a.add('icpReport', {
      tankId,
      lab: 'Lab',
      sampledAt: '2026-01-01',
    });
    const result = aReading(tankId, { source: 'icp', icpReportId });
    const id = await shared('reading', result);
    const takenAt = '2025-12-20T00:00:00.000Z';
    await a.edit('icpReport', icpReportId, { sampledAt: '2025-12-20' });
    await a.edit('reading', id, { takenAt });
    await b.add('reading', { ...result, paramKey: 'calcium', value: 420 });
    const { store } = await home.settle(...order(home));
    expect(await store.readings({ tankId })).toMatchObject([
      { takenAt },
      { takenAt },
    ]);
  });

  test('a moved test takes a correction and an addition with it', async () => {
    const testId = randomUUID();
    const calcium = aReading(tankId, {
      paramKey: 'calcium',
      value: 420,
      testId,
    });
    const ids = [
      await a.add('reading', aReading(tankId, { testId })),
      await shared('reading', calcium),
    ];
    const takenAt = iso(START - 3_600_000);
    for (const id of ids) await a.edit('reading', id, { takenAt });
    await b.edit('reading', ids[1], { value: 440 });
    await b.add('reading', { ...calcium, paramKey: 'magnesium', value: 1300 });
    const { store } = await home.settle(...order(home));
    const readings = await store.readings({ tankId });
    expect(readings.map((one) => one.takenAt)).toEqual(Array(3).fill(takenAt));
    expect(readings.map((one) => one.value).sort()).toEqual([1300, 440, 8.2]);
  });
});

test('unsubscribing outlasts a later choice of gallon', async () => {
  await shared('settings', WEEKLY, SETTINGS_ID);
  const { context } = home.server;
  const data = {
    ...(await readSettings(context, home.account)),
    summaryFrequency: 'off',
  };
  await writeRecords(context, home.account, [
    { kind: 'settings', id: SETTINGS_ID, data },
  ]);
  await b.edit('settings', SETTINGS_ID, { gallon: 'uk' });
  expect(
    await (await home.settle(b, a)).get('settings', SETTINGS_ID),
  ).toMatchObject({
    summaryFrequency: 'off',
    gallon: 'uk',
  });
});

test('a choice that agrees with the server still beats an earlier one made elsewhere', async () => {
  await a.add('settings', WEEKLY, SETTINGS_ID);
  await a.sync();
  await a.edit('settings', SETTINGS_ID, { summaryFrequency: 'off' });
  await b.add('settings', WEEKLY, SETTINGS_ID);
  expect(
    await (await home.settle(b, a)).get('settings', SETTINGS_ID),
  ).toMatchObject(WEEKLY);
});

test('Imperial, chosen before the first sync, resets nothing else', async () => {
  await a.add('settings', WEEKLY, SETTINGS_ID);
  await a.sync();
  await b.add(
    'settings',
    { ...DEFAULT_SETTINGS, unitSystem: 'imperial' },
    SETTINGS_ID,
  );
  expect(
    await (await home.settle(b, a)).get('settings', SETTINGS_ID),
  ).toMatchObject({
    ...WEEKLY,
    unitSystem: 'imperial',
  });
});

test("an edit that lands between a device's pull and its push is merged too", async () => {
  await home.settle(a, b);
  await a.edit('tank', tankId, { name: 'Renamed' });
  await b.edit('tank', tankId, { volumeLiters: 250 });
  b.startRound();
  await b.deliver();
  await a.sync();
  expect(await (await home.settle(b, a)).get('tank', tankId)).toMatchObject({
    name: 'Renamed',
    volumeLiters: 250,
  });
});

test('an undo takes back its own change, and not one that was pulled since', async () => {
  const id = await shared('equipment', { tankId, name: 'Skimmer' });
  const before = await a.get('equipment', id);
  const writes = [
    { kind: 'equipment', id, data: { ...before, lastServiceAt: '2026-01-01' } },
  ];
  await a.write(writes);
  await b.edit('equipment', id, { brand: 'Bubbles' });
  await home.settle(b, a);
  await a.write(basedOn(writes, [{ kind: 'equipment', id, data: before }]));
  const { brand, lastServiceAt } = await a.get('equipment', id);
  expect([brand, lastServiceAt]).toEqual(['Bubbles', undefined]);
});

describe('with a client that dates no fields', () => {
  test('its later edit of one field leaves an earlier edit of another', async () => {
    await home.settle(a, b);
    await a.edit('tank', tankId, { name: 'Renamed' });
    await home.pushAsReleased({
      id: tankId,
      type: 'tank',
      data: { ...aTank(), volumeLiters: 250 },
    });
    expect(await (await home.settle(a, b)).get('tank', tankId)).toMatchObject({
      name: 'Renamed',
      volumeLiters: 250,
    });
  });

  test('fields that neither the server nor the app knows outlast edits and an undo', async () => {
    const entered = { value: 8.2, unit: 'dKH', kit: 'Titration' };
    const data = aReading(tankId, { entered, taster: { name: 'Sam' } });
    const id = randomUUID();
    expect(RECORD_SCHEMAS.reading.parse(data)).not.toEqual(data);
    await home.pushAsReleased({ id, type: 'reading', data });
    await home.settle(a, b);
    const known = RECORD_SCHEMAS.reading.parse(await a.get('reading', id));
    await a.write([
      { kind: 'reading', id, data: { ...known, note: 'Checked' } },
    ]);
    await home.settle(a, b);
    await b.write(await b.remove('reading', id));
    expect(await (await home.settle(b, a)).get('reading', id)).toEqual({
      ...data,
      id,
      note: 'Checked',
      sync: 'synced',
    });
  });
});

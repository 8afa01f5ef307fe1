import { randomUUID } from 'node:crypto';
import { flatOut } from '@reef/core/import/pace';
import { fixture, NOW, plan } from '@reef/core/import/testing/importText';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { readingFields } from '@reef/core/import/toRecords';
import { createStore } from '../store/createStore';
import { createMemoryStorage } from '../store/testing/memoryStorage';
import { countedId } from './importedIds';
import { readReceipts } from './importReceipts';
import { saveImport, undoImport } from './imports';

vi.mock('expo-crypto', () => ({ randomUUID }));

const tankId = randomUUID();
const REPORT = 'Element,Value,Unit\nRubidium,120,µg/l\nCopper,0,µg/l';
let store;

async function newDevice() {
  const device = createStore(createMemoryStorage());
  const createdAt = new Date(NOW).toISOString();
  const data = { name: 'Display', volumeLiters: 300, createdAt };
  await device.write([{ kind: 'tank', id: tankId, data }]);
  return device;
}

beforeEach(async () => {
  store = await newDevice();
});

async function bringIn(file, { into = store, replaces, ...when } = {}) {
  const clock = { now: NOW, timeZone: 'UTC', ...when };
  const read = await plan(file, { sampleDate: '2026-03-18' }, clock);
  const destinations = new Map(read.tanks.map((name) => [name, tankId]));
  return saveImport(
    into,
    { fileName: 'log.csv', plan: read, destinations, replaces },
    clock,
    flatOut,
  );
}

const added = async (file, options) => (await bringIn(file, options)).readings;

const values = async () =>
  (await store.readings({ tankId })).map(({ value }) => value);

const log = (paramKey, value, takenAt, rest = {}) =>
  store.write([
    {
      kind: 'reading',
      id: randomUUID(),
      data: { tankId, paramKey, value, takenAt, source: 'manual', ...rest },
    },
  ]);

async function edit(changes) {
  const [{ id, ...data }] = await store.readings({ tankId });
  await store.write([{ kind: 'reading', id, data: { ...data, ...changes } }]);
}

/** 200 days of tests, where calcium never changes. */
const history = (time) =>
  [
    'Date,Time,Alk,Ca',
    ...Array.from(
      { length: 200 },
      (_, at) =>
        `${new Date(Date.UTC(2025, 8, 1 + at)).toISOString().slice(0, 10)},${time},8.${at % 7},420`,
    ),
  ].join('\n');

const counts = async () => [
  (await store.readings({ tankId })).length,
  (await store.list('icpReport')).length,
  (await store.list('parameterDef')).length,
];

it('adds nothing the second time, over any span of years', async () => {
  const file = `${fixture('clean.csv')}2019-01-01,8,,,,\n2021-07-01,8,,,,`;
  expect((await bringIn(file)).readings).toBe(13);
  expect((await bringIn(file)).readings).toBe(0);
  expect(await readReceipts(store)).toHaveLength(1);
});

it('undoes one import and leaves the other', async () => {
  const first = await bringIn(fixture('clean.csv'));
  await bringIn('Date,Alk\n2026-03-02,8.4\n2026-03-02,8.5');
  await undoImport(store, first);
  expect(await store.readings({ tankId })).toMatchObject([{ value: 8.5 }]);
});

it('undoes the report and the parameter that a lab file made', async () => {
  const receipt = await bringIn(REPORT);
  expect(await counts()).toEqual([2, 1, 1]);
  await undoImport(store, receipt);
  expect(await counts()).toEqual([0, 0, 0]);
});

it('keeps them when a later import has added to them', async () => {
  const receipt = await bringIn(REPORT);
  await bringIn(REPORT.replace('120', '125'));
  await undoImport(store, receipt);
  expect(await counts()).toEqual([1, 1, 1]);
});

it('offers no undo for an import that could not be saved', async () => {
  const full = {
    ...store,
    write: () => Promise.reject(new Error('Disk full')),
  };
  await expect(bringIn(REPORT, { into: full })).rejects.toThrow('Disk full');
  expect(await readReceipts(store)).toEqual([]);
});

it.each([history(''), history('19:30'), history('evening'), REPORT])(
  'makes the same records on two devices, in any zone (%#)',
  async (file) => {
    const other = await newDevice();
    await bringIn(file, { timeZone: 'America/Los_Angeles' });
    await bringIn(file, { into: other, timeZone: 'Pacific/Auckland' });
    const idsOn = async (device) =>
      [
        ...(await device.readings({ tankId })),
        ...(await device.list('icpReport')),
      ]
        .map(({ id }) => id)
        .sort();
    expect(await idsOn(other)).toEqual(await idsOn(store));
    expect(await added(file, { timeZone: 'Asia/Kolkata' })).toBe(0);
  },
);

it('keeps the later row of a date the newer reading', async () => {
  await bringIn(
    `Date,Alk${[1, 2, 3, 4, 5, 6].map((at) => `\n2026-03-02,8.${at}`).join('')}`,
  );
  expect(await values()).toEqual([8.6, 8.5, 8.4, 8.3, 8.2, 8.1]);
});

it.each([
  ['2026-03-02,,425', 0],
  ['2026-03-02,evening,425', 0],
  ['2026-03-02,18:10,425', 0],
  ['2026-03-02,morning,425', 1],
  ['2026-03-02,AM,425\n2026-03-02,PM,425', 1],
  ['2026-03-02,09:00,425', 1],
  ['2026-03-02,,430', 1],
  ['2026-03-03,,425', 1],
])('after a test logged at 18:10, %j adds %i', async (rows, count) => {
  await log('calcium', 425, '2026-03-02T18:10:33-08:00');
  const options = { timeZone: 'America/Los_Angeles', replaces: true };
  expect(await added(`Date,Time,Ca\n${rows}`, options)).toBe(count);
  expect(await values()).toHaveLength(1 + count);
});

it("does not take a probe's reading for that day's test", async () => {
  await log('ph', 8.1, '2026-03-02T18:10:00Z', {
    source: 'controller',
    controllerId: randomUUID(),
  });
  expect(await added('Date,pH\n2026-03-02,8.1')).toBe(1);
});

it('knows a row that has gained a time', async () => {
  await bringIn('Date,Ca\n2026-03-02,425');
  expect(await added('Date,Ca\n2026-03-02 18:10,425')).toBe(0);
});

it.each([{ value: 8.1 }, { takenAt: '2025-11-02T12:00:00Z' }])(
  'leaves a reading that was edited to %j alone',
  async (changes) => {
    const file = 'Date,Alk\n2026-03-01,8.2\n2026-03-02,6.1';
    await bringIn(file);
    await edit(changes);
    expect(await added(file)).toBe(0);
  },
);

it("never lets today's untimed row hide a test logged after it", async () => {
  const file = 'Date,Alk\n2026-06-01,8.2';
  await bringIn(file, { now: Date.parse('2026-06-01T07:50:30Z') });
  await log('alkalinity', 6.4, '2026-06-01T07:50:00Z');
  expect(await values()).toEqual([6.4, 8.2]);
  expect(await added(file, { now: Date.parse('2026-06-02') })).toBe(0);
});

describe('a corrected cell', () => {
  const sheet = (value) => `Date,Alk\n2026-03-01,8.2\n2026-03-02,${value}`;

  it.each(['UTC', 'Asia/Tokyo'])(
    'replaces its reading from %s, until that is undone',
    async (timeZone) => {
      await bringIn(sheet(6.1));
      const receipt = await bringIn(sheet(8.1), { replaces: true, timeZone });
      expect([await values(), receipt.replaced]).toEqual([[8.1, 8.2], 1]);
      await undoImport(store, receipt);
      expect(await values()).toEqual([6.1, 8.2]);
    },
  );

  it('is kept beside its reading unless the keeper says otherwise', async () => {
    await bringIn(sheet(6.1));
    await bringIn(sheet(8.1));
    expect((await values()).sort()).toEqual([6.1, 8.1, 8.2]);
  });

  it('is not a retest that was added below it', async () => {
    await bringIn(sheet(6.1));
    await bringIn(`${sheet(6.1)}\n2026-03-02,8.1`, { replaces: true });
    expect(await values()).toEqual([8.1, 6.1, 8.2]);
  });
});

it('leaves to a later import what it has brought back', async () => {
  const file = 'Date,Alk\n2026-03-02,8.2';
  const first = await bringIn(file);
  const [{ id }] = await store.readings({ tankId });
  await store.write([{ kind: 'reading', id, deleted: true }]);
  await bringIn(file);
  await undoImport(store, first);
  expect(await values()).toEqual([8.2]);
});

describe('what version 0.1 imported', () => {
  async function importedEarlier(file) {
    const id = randomUUID();
    const { readings } = await plan(file, {}, { timeZone: 'Europe/Berlin' });
    await store.write(
      readings.map((each, at) => ({
        kind: 'reading',
        id: countedId(id, at),
        data: { ...readingFields(each), tankId },
      })),
    );
    const receipt = {
      id,
      readings: readings.length,
      tankIds: [tankId],
      reportIds: [],
      parameterKeys: [],
    };
    await store.setLocal('imports', [receipt]);
    return receipt;
  }

  it.each(
    ['Europe/Berlin', 'America/New_York', 'Pacific/Auckland'].flatMap((zone) =>
      ['', '19:30'].map((time) => [zone, time]),
    ),
  )('is a duplicate in %s at %j', async (timeZone, time) => {
    await importedEarlier(history(time));
    const longer = `${history(time)}\n2026-03-20,${time},8.9,420`;
    expect(await added(longer, { timeZone })).toBe(2);
  });

  it("is not the next morning's equal test", async () => {
    await importedEarlier(history('19:30'));
    expect(await added('Date,Ca\n2026-03-20 08:00,420')).toBe(1);
  });

  it('can be corrected, and undone by itself', async () => {
    const receipt = await importedEarlier(
      'Date,Alk\n2026-03-01,8.2\n2026-03-02,6.1',
    );
    await bringIn('Date,Alk\n2026-03-02,8.1', {
      timeZone: 'Europe/Berlin',
      replaces: true,
    });
    expect(await values()).toEqual([8.1, 8.2]);
    await undoImport(store, receipt);
    expect(await values()).toEqual([8.1]);
  });
});

import { randomUUID } from 'node:crypto';
import { flatOut } from '@reef/core/import/pace';
import { fixture, NOW, plan } from '@reef/core/import/testing/importText';
import { beforeEach, expect, it, vi } from 'vitest';
import { createStore } from '../store/createStore';
import { createMemoryStorage } from '../store/testing/memoryStorage';
import { readReceipts, saveImport, undoImport } from './imports';

vi.mock('expo-crypto', () => ({ randomUUID }));

const tankId = randomUUID();
const REPORT = 'Element,Value,Unit\nRubidium,120,µg/l\nCopper,0,µg/l';
let store;

beforeEach(async () => {
  store = createStore(createMemoryStorage());
  const data = {
    name: 'Display',
    volumeLiters: 300,
    createdAt: new Date(NOW).toISOString(),
  };
  await store.write([{ kind: 'tank', id: tankId, data }]);
});

async function bringIn(file, into = store) {
  const read = await plan(file, { sampleDate: '2026-03-18' });
  const destinations = new Map(read.tanks.map((name) => [name, tankId]));
  return saveImport(
    into,
    { fileName: 'log.csv', plan: read, destinations },
    { now: NOW, timeZone: 'UTC' },
    flatOut,
  );
}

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
  await expect(bringIn(REPORT, full)).rejects.toThrow('Disk full');
  expect(await readReceipts(store)).toEqual([]);
});

// One offline device deletes what another is still working on.
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { reading, START } from '@/lib/store/testing/writes';
import { setUpHousehold, SYNC_ORDERS } from './simulation/household';
import {
  aCompletion,
  anExpense,
  aPhoto,
  aReading,
  aTank,
  aTask,
} from './simulation/samples';

const home = setUpHousehold();
let a, b, tankId, fragId;

beforeEach(async () => {
  ({ a, b } = home);
  [tankId, fragId] = [
    await a.add('tank', aTank()),
    await a.add('tank', aTank('Frag')),
  ];
});

const listed = ({ store }, ...kinds) =>
  Promise.all(kinds.map((kind) => store.list(kind))).then((lists) =>
    lists.flat(),
  );

async function sharedExpense(inTank) {
  const expenseId = await a.add('expense', anExpense(inTank));
  const receiptId = await a.add('media', aPhoto(inTank, { expenseId }));
  await a.edit('expense', expenseId, { receiptMediaId: receiptId });
  await home.settle(a, b);
  const move = async (device, to) => {
    await device.edit('expense', expenseId, { tankId: to });
    await device.edit('media', receiptId, { tankId: to });
  };
  return { expenseId, receiptId, move };
}

const tanksOf = async (device) =>
  (await listed(device, 'expense', 'media')).map((record) => record.tankId);

describe.each(SYNC_ORDERS)('when %s syncs first', (first, order) => {
  const settle = () => home.settle(...order(home));

  test('a task goes whole, and B is told', async () => {
    const id = await a.add('task', aTask(tankId));
    await a.add('taskCompletion', aCompletion(tankId, id));
    await home.settle(a, b);
    await a.remove('task', id);
    await b.edit('task', id, { title: 'Big change' });
    const done = await b.add('taskCompletion', aCompletion(tankId, id));
    expect(await listed(await settle(), 'task', 'taskCompletion')).toEqual([]);
    expect((await b.dropped()).map(([lost]) => lost).sort()).toEqual(
      [id, done].sort(),
    );
    expect(await a.dropped()).toEqual([]);
  });

  test('a coral goes with its photos, and with a PAR map made on one', async () => {
    const coral = { tankId, kind: 'coral', name: 'Torch', status: 'alive' };
    const livestockId = await a.add('livestock', coral);
    await a.add('media', aPhoto(tankId, { livestockId }));
    await home.settle(a, b);
    await a.remove('livestock', livestockId);
    await b.edit('livestock', livestockId, { zone: 'Sand' });
    const mediaId = await b.add('media', aPhoto(tankId, { livestockId }));
    await b.add('parMap', {
      tankId,
      mediaId,
      points: [],
      createdAt: aTank().createdAt,
    });
    await b.edit('tank', tankId, { coverMediaId: mediaId });
    const after = await settle();
    expect(await listed(after, 'livestock', 'media', 'parMap')).toEqual([]);
    expect(await after.get('tank', tankId)).not.toHaveProperty('coverMediaId');
  });

  describe('a test', () => {
    let ids, calcium;
    beforeEach(async () => {
      const testId = randomUUID();
      calcium = aReading(tankId, { paramKey: 'calcium', value: 420, testId });
      ids = [
        await a.add('reading', aReading(tankId, { testId })),
        await a.add('reading', calcium),
      ];
      await home.settle(a, b);
    });
    const addMagnesium = () =>
      b.add('reading', { ...calcium, paramKey: 'magnesium', value: 1300 });

    test('goes whole, with a correction and an addition', async () => {
      for (const id of ids) await a.remove('reading', id);
      await b.edit('reading', ids[1], { value: 440 });
      await addMagnesium();
      expect(await listed(await settle(), 'reading')).toEqual([]);
      expect(await b.dropped()).toHaveLength(2);
    });

    test('that lost one reading keeps the rest, and an addition', async () => {
      await a.remove('reading', ids[0]);
      await b.edit('reading', ids[1], { value: 440 });
      await addMagnesium();
      const left = await listed(await settle(), 'reading');
      expect(left.map(({ value }) => value).sort()).toEqual([1300, 440]);
    });
  });

  test('an undo brings a task back whole', async () => {
    const id = await a.add('task', aTask(tankId));
    await a.add('taskCompletion', aCompletion(tankId, id));
    await home.settle(a, b);
    await b.edit('task', id, { title: 'Big change' });
    const undo = await a.remove('task', id);
    await a.sync();
    await a.write(undo);
    const left = await listed(
      await home.settle(a, ...order(home)),
      'task',
      'taskCompletion',
    );
    expect(left).toMatchObject([{ title: 'Big change' }, { taskId: id }]);
  });

  test('what stands alone is brought back by a later edit', async () => {
    const id = await a.add('equipment', { tankId, name: 'Skimmer' });
    await home.settle(a, b);
    await a.remove('equipment', id);
    await b.edit('equipment', id, { brand: 'Bubbles' });
    expect(await listed(await settle(), 'equipment')).toMatchObject([
      { brand: 'Bubbles' },
    ]);
  });

  test('B is told of a test that went with its tank, and of nothing older', async () => {
    await a.add('reading', aReading(tankId));
    await home.settle(a, b);
    await a.remove('tank', tankId);
    const id = await b.add('reading', aReading(tankId, { value: 7.7 }));
    expect(await listed(await settle(), 'reading')).toEqual([]);
    expect(await b.dropped()).toEqual([[id, 'tank']]);
    expect(await a.dropped()).toEqual([]);
    await b.store.dismissDropped();
    expect(await b.store.dropped()).toEqual({ count: 0, latest: [] });
  });

  test('an expense moved into a deleted tank stays where it was, with its edits', async () => {
    const { expenseId, move } = await sharedExpense(fragId);
    await a.remove('tank', tankId);
    await move(b, tankId);
    await b.edit('expense', expenseId, { amount: 12 });
    const after = await settle();
    expect(await tanksOf(after)).toEqual([fragId, fragId]);
    expect(await after.get('expense', expenseId)).toMatchObject({ amount: 12 });
    if (first === 'A')
      expect(await b.dropped()).toEqual([[expenseId, 'destination']]);
  });

  test('a receipt added meanwhile follows its expense out of a deleted tank', async () => {
    const { expenseId, move } = await sharedExpense(tankId);
    await move(a, fragId);
    await a.remove('tank', tankId);
    await b.add('media', aPhoto(tankId, { expenseId }));
    await b.edit('expense', expenseId, { amount: 12 });
    const after = await settle();
    expect(await tanksOf(after)).toEqual([fragId, fragId, fragId]);
    expect(await after.get('expense', expenseId)).toMatchObject({ amount: 12 });
  });
});

test('an expense moved to no tank keeps its receipt when its old tank goes', async () => {
  const { move } = await sharedExpense(tankId);
  await move(a, undefined);
  await a.sync();
  await a.remove('tank', tankId);
  expect(await tanksOf(await home.settle(a, b))).toEqual([
    undefined,
    undefined,
  ]);
});

test('so it does when both wait in a long queue', async () => {
  const { move, receiptId } = await sharedExpense(tankId);
  await move(a, fragId);
  await a.remove('tank', tankId);
  await a.write(
    Array.from({ length: 2_500 }, (_, n) => reading(fragId, START + n)),
  );
  expect(await tanksOf(await home.settle(a, b))).toEqual([fragId, fragId]);
  expect(home.server.deletedIds).toContain(tankId);
  expect(home.server.deletedIds).not.toContain(receiptId);
});

test('an expense moved into a tank goes when that device deletes the tank', async () => {
  const { move } = await sharedExpense(fragId);
  await move(a, tankId);
  await a.remove('tank', tankId);
  expect(await tanksOf(await home.settle(a, b))).toEqual([]);
});

test('a form left open saves nothing to what has been deleted', async () => {
  const id = await a.add('task', aTask(tankId));
  await a.remove('task', id);
  const edit = {
    kind: 'task',
    id,
    base: aTask(tankId),
    data: { ...aTask(tankId), title: 'Late' },
  };
  await expect(a.write([edit])).rejects.toThrow('it has been deleted');
  await expect(
    a.add('taskCompletion', aCompletion(tankId, id)),
  ).rejects.toThrow('what it belongs to has been deleted');
});

test('an undo into a tank that was deleted elsewhere is dropped, and its device is told', async () => {
  const id = await a.add('expense', anExpense(tankId));
  await home.settle(a, b);
  await a.edit('expense', id, { tankId: fragId });
  const undo = await b.remove('expense', id);
  await a.remove('tank', tankId);
  await b.sync();
  await b.write(undo);
  expect(await listed(await home.settle(a, b), 'expense')).toEqual([]);
  expect(await b.dropped()).toEqual([[id, 'tank']]);
});

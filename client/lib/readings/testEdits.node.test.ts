import { createCatalogue } from '@reef/core/parameters/catalogue';
import { beforeEach, expect, test, vi } from 'vitest';
import { createStore } from '../store/createStore';
import { createMemoryStorage } from '../store/testing/memoryStorage';
import { planTest } from './testEdits';

vi.mock('../store/newId', () => ({ newId: () => crypto.randomUUID() }));

const catalogue = createCatalogue();
const tankId = crypto.randomUUID();
const MONDAY = '2026-03-09T18:30:42.000Z';
const TUESDAY = '2026-03-10T09:00:00.000Z';

let store;
beforeEach(() => {
  store = createStore(createMemoryStorage());
});

const rowsOf = (values) =>
  Object.entries(values).map(([paramKey, text]) => ({
    paramKey,
    text,
    unitId: catalogue.get(paramKey).canonicalUnit,
    readingId: undefined,
  }));

async function save({ values = {}, ...edit }) {
  const plan = await planTest(
    store,
    { tankId, rows: rowsOf(values), ...edit },
    catalogue,
  );
  await store.write(plan.writes);
  return plan;
}

const all = () => store.readings({ tankId });
const summary = async () =>
  (await all())
    .map(({ takenAt, paramKey, value }) => `${takenAt} ${paramKey} ${value}`)
    .sort();

async function logged(takenAt, values, note = undefined) {
  await save({ takenAt, values, note });
  return (await all()).filter((each) => each.takenAt === takenAt);
}

test('a correction writes only its own reading', async () => {
  const shown = await logged(
    MONDAY,
    { alkalinity: '8.2', calcium: '430' },
    'New kit',
  );
  const { writes } = await save({ shown, values: { calcium: '440' } });
  expect(writes).toMatchObject([
    { data: { paramKey: 'calcium', value: 440, note: 'New kit' } },
  ]);
});

test('a form left open undoes neither a move nor a correction from elsewhere', async () => {
  const shown = await logged(MONDAY, { alkalinity: '8.2', calcium: '430' });
  await save({ shown, takenAt: TUESDAY, values: { alkalinity: '8.4' } });
  await save({ shown, values: { magnesium: '1350' }, note: 'Late' });
  expect(await summary()).toEqual([
    `${TUESDAY} alkalinity 8.4`,
    `${TUESDAY} calcium 430`,
    `${TUESDAY} magnesium 1350`,
  ]);
});

test('a test deleted under an open form comes back whole when that is saved', async () => {
  const shown = await logged(MONDAY, { alkalinity: '8.2', calcium: '430' });
  await store.write(
    shown.map(({ id }) => ({ kind: 'reading', id, deleted: true })),
  );
  await save({ shown, values: { calcium: '440' } });
  expect(await summary()).toEqual([
    `${MONDAY} alkalinity 8.2`,
    `${MONDAY} calcium 440`,
  ]);
});

test("a move onto another test's minute is a clash, which makes one test and can be undone", async () => {
  await logged(MONDAY, { alkalinity: '8.2', calcium: '430' }, 'First');
  const shown = await logged(TUESDAY, { alkalinity: '8.6', nitrate: '5' });
  const before = await summary();

  const { clash, undo } = await save({
    shown,
    takenAt: '2026-03-09T18:30:00.000Z',
  });
  expect(clash.replaced).toMatchObject([{ value: 8.2 }]);
  expect(await summary()).toEqual([
    `${MONDAY} alkalinity 8.6`,
    `${MONDAY} calcium 430`,
    `${MONDAY} nitrate 5`,
  ]);
  expect(
    new Set((await all()).map(({ testId, note }) => testId + note)).size,
  ).toBe(1);

  await store.write(undo);
  expect(await summary()).toEqual(before);
});

test('a new test dated onto another clashes too, but not one that is logged now', async () => {
  await logged(MONDAY, { alkalinity: '8.2' });
  expect(
    (await save({ takenAt: MONDAY, values: { calcium: '430' } })).clash,
  ).toBeDefined();
  await save({ values: { calcium: '430' } });
  expect((await save({ values: { calcium: '435' } })).clash).toBeUndefined();
});

test('tests that name no identity stay apart when one takes the old time of another', async () => {
  async function released() {
    const id = crypto.randomUUID();
    const data = {
      tankId,
      source: 'manual',
      takenAt: MONDAY,
      paramKey: 'ph',
      value: 8.1,
    };
    await store.write([{ kind: 'reading', id, data }]);
    return [await store.get('reading', id)];
  }
  await save({
    shown: await released(),
    takenAt: TUESDAY,
    values: { calcium: '430' },
  });
  await save({ shown: await released(), values: { calcium: '440' } });
  expect(await summary()).toEqual([
    `${MONDAY} calcium 440`,
    `${MONDAY} ph 8.1`,
    `${TUESDAY} calcium 430`,
    `${TUESDAY} ph 8.1`,
  ]);
});

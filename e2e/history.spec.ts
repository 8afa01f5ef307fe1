import { randomUUID } from 'node:crypto';
import { inDays, startAtNoon } from './support/fixedDay';
import { expect, test } from './support/fixtures';
import { daysAgo } from './support/keeper';
import { fillValues, saveTest, valueField } from './support/logTest';
import { button } from './support/screens';

const testOf = (tankId, takenAt, values, more = {}) =>
  Object.entries(values).map(([paramKey, value]) => ({
    tankId,
    takenAt,
    paramKey,
    value,
    source: 'manual',
    ...more,
  }));

async function filterBy(page, filter, option) {
  await button(page, new RegExp(`^${filter}:`)).click();
  await page.getByRole('radio', { name: option }).click();
}

test('a reading and a whole test can be edited and deleted, each with undo', async ({
  page,
  keeper,
}) => {
  const tankId = await keeper.addTank();
  await keeper.addMany(
    'reading',
    testOf(tankId, daysAgo(1), { alkalinity: 8.3, calcium: 430, nitrate: 5 }),
  );
  await keeper.open(page, '/parameters');
  const card = page.getByTestId('test');
  const undo = () => button(page, 'Undo').click();

  await button(card, 'Alkalinity 8.3').click();
  await valueField(page, 'Alkalinity').fill('9.4');
  await button(page, 'Save reading').click();
  await expect(button(card, 'Alkalinity 9.4 dKH High')).toBeVisible();
  await undo();

  await button(card, 'Alkalinity 8.3').click();
  await button(page, 'Delete reading').click();
  await expect(card).not.toContainText('Alkalinity');
  await undo();
  await expect(card).toContainText('Alkalinity');

  await button(card, 'Edit test').click();
  await expect(valueField(page, 'Calcium')).toHaveValue('430');
  await fillValues(page, { Calcium: '', pH: '8.1' });
  await page.getByLabel('Date', { exact: true }).fill('2026-03-09');
  await valueField(page, 'Note').fill('Wrong day');
  await saveTest(page);
  await expect(card).toContainText(/9 Mar.*Wrong day/);

  await button(card, 'Delete test').click();
  await expect(card).toBeHidden();
  await expect.poll(() => keeper.stored('reading')).toEqual([]);
  await undo();
  await expect
    .poll(async () =>
      (await keeper.stored('reading'))
        .map(
          ({ paramKey, value, takenAt }) =>
            `${takenAt.slice(0, 10)} ${paramKey} ${value}`,
        )
        .sort(),
    )
    .toEqual([
      '2026-03-09 alkalinity 8.3',
      '2026-03-09 nitrate 5',
      '2026-03-09 ph 8.1',
    ]);
});

test('a chart leads to its readings, and shows one that was mended', async ({
  page,
  keeper,
}) => {
  const tankId = await keeper.addTank();
  await keeper.addDailyTests(tankId, 'calcium', [430, 340]);
  await keeper.addDailyTests(tankId, 'nitrate', [5]);
  await keeper.open(page, `/tanks/${tankId}/parameters/calcium`);

  await button(page, 'All readings').click();
  await expect(page.getByTestId('test')).toHaveText([/340/, /430/]);
  await button(page, 'Calcium 340').click();
  await valueField(page, 'Calcium').fill('434');
  await button(page, 'Save reading').click();
  await button(page, 'Back').click();
  await expect(page.getByTestId('verdict')).toContainText('434 ppm');
});

test('controller readings fold into one row, and filters reach everything', async ({
  page,
  keeper,
}) => {
  const tankId = await keeper.addTank();
  const probe = { source: 'controller', controllerId: randomUUID() };
  await keeper.addMany('reading', [
    ...testOf(tankId, daysAgo(20), { alkalinity: 8.3, ph: 8.25 }),
    ...testOf(tankId, daysAgo(21), { alkalinity: 8.4 }),
    ...Array.from({ length: 1500 }, (_, poll) =>
      testOf(tankId, daysAgo(poll / 96), { ph: 8.11 }, probe),
    ).flat(),
  ]);
  await keeper.open(page, '/parameters');
  const cards = page.getByTestId('test');
  await expect(button(page, '1,500 controller readings')).toBeVisible();
  await expect(cards).toHaveCount(2);
  await expect(cards.first()).toBeInViewport();

  await button(page, /^Filter$/).click();
  await filterBy(page, 'Parameter', /^pH/);
  await expect(cards).toHaveText([/8\.25/]);
  await button(page, '1,500 controller readings').click();
  await expect(cards.first()).toContainText('8.11');
  expect(await cards.count()).toBeLessThan(100);

  await filterBy(page, 'Source', 'Lab results');
  await button(page, 'Clear filters').click();
  await expect(cards).toHaveCount(2);
});

test('a long history loads as it scrolls, and a date jumps into it', async ({
  page,
  keeper,
}) => {
  const tankId = await keeper.addTank();
  const values = {
    alkalinity: 8.3,
    calcium: 430,
    magnesium: 1350,
    nitrate: 5,
    phosphate: 0.04,
  };
  await keeper.addMany(
    'reading',
    Array.from({ length: 50 }, (_, day) =>
      testOf(tankId, daysAgo(day), values, { note: `Day ${day}.` }),
    ).flat(),
  );
  await keeper.open(page, '/parameters');
  await button(page, /^Filter$/).click();
  await button(page, 'Go to a date').click();
  await page.getByLabel('On or before').fill(daysAgo(30).slice(0, 10));
  await expect(page.getByTestId('test').first()).toContainText('Day 30.');
  await button(page, 'Back to the newest').click();
  await expect(page.getByText('Day 0.')).toBeVisible();

  await expect(async () => {
    await page
      .getByTestId('history')
      .evaluate((list) => list.scrollBy(0, 2000));
    await expect(page.getByText('Day 49.')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [100] });
});

test("moving a test onto another's minute asks, and makes one test", async ({
  page,
  keeper,
}) => {
  const tankId = await keeper.addTank();
  await keeper.addMany('reading', [
    ...testOf(tankId, '2026-03-09T18:30:42Z', {
      alkalinity: 8.3,
      calcium: 430,
    }),
    ...testOf(tankId, '2026-03-10T18:30:00Z', { alkalinity: 8.6, nitrate: 5 }),
  ]);
  await keeper.open(page, '/parameters');
  await button(page, 'Edit test of 10 Mar').click();
  await page.getByLabel('Date', { exact: true }).fill('2026-03-09');
  await button(page, 'Save test').click();
  await expect(page.getByText('replaces its Alkalinity 8.3 dKH')).toBeVisible();
  await button(page, 'Change the time').click();
  await button(page, 'Save test').click();
  await button(page, 'Combine').click();
  await expect(page.getByTestId('test')).toHaveText([
    /8\.6 dKH.*430 ppm.*5 ppm/,
  ]);
  await button(page, 'Undo').click();
  await expect(page.getByTestId('test')).toHaveText([/8\.6/, /8\.3/]);
});

test('a list left open past midnight says "Yesterday"', async ({
  page,
  keeper,
}) => {
  const tankId = await keeper.addTank();
  await keeper.addMany(
    'reading',
    testOf(tankId, `${inDays(0)}T09:00:00Z`, { alkalinity: 8.3 }),
  );
  await startAtNoon(page);
  await keeper.open(page, '/parameters');
  await expect(page.getByTestId('test')).toContainText('Today, 09:00');
  await page.clock.fastForward('12:01:00');
  await expect(page.getByTestId('test')).toContainText('Yesterday, 09:00');
});

test('a wide window lists tests as a table, whose cells open', async ({
  page,
  keeper,
}) => {
  const tankId = await keeper.addTank();
  await keeper.addMany('reading', [
    ...testOf(tankId, daysAgo(1), { calcium: 430 }),
    ...testOf(tankId, daysAgo(8), { alkalinity: 7.495, calcium: 425 }),
  ]);
  await page.setViewportSize({ width: 1280, height: 800 });
  await keeper.open(page, '/parameters');
  await expect(page.getByTestId('table-head')).toHaveText(
    'TestedAlkalinitydKHCalciumppm',
  );
  const left = async (name) => (await button(page, name).boundingBox()).x;
  expect(await left('Calcium 430')).toBe(await left('Calcium 425'));
  await button(page, 'Alkalinity 7.495 dKH Low').click();
  await expect(valueField(page, 'Alkalinity')).toHaveValue('7.495');
});

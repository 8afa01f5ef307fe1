import { stockTank, travelOffline } from './support/dosing';
import { expect, test } from './support/fixtures';
import { daysAgo } from './support/keeper';
import { deleteRecord, press, textbox } from './support/screens';
import { actApart } from './support/twoDevices';

const ratesOf = (keeper) => async () =>
  (await keeper.stored('doseRate')).sort((a, b) =>
    a.startsAt.localeCompare(b.startsAt),
  );

async function setAmount(page, ml: number) {
  await press(page.getByTestId('plans'), 'Alk mix');
  await textbox(page, 'Amount per day').fill(String(ml));
  await press(page, 'Save plan');
  await expect(page.getByTestId('plans')).toContainText(`${ml} ml a day`);
}

test('a pump draws its bottle down by each rate in turn, and stops with its plan', async ({
  page,
  keeper,
}) => {
  const { path } = await stockTank(keeper);
  const bottle = page.getByTestId('bottle');
  const goToDay = await travelOffline(page, async () => {
    await keeper.open(page, path);
    await expect.poll(ratesOf(keeper)).toHaveLength(1);
  });
  // The pump also runs for the moments that the test takes.
  const expectLevel = (ml: number) =>
    expect
      .poll(async () => Number(/([\d.]+) ml/.exec(await bottle.innerText())[1]))
      .toBeCloseTo(ml, 0);
  await goToDay(1);
  await press(page.getByTestId('plans'), 'Alk mix');
  await page.getByRole('switch', { name: 'Dosed by a pump' }).click();
  await press(page, 'Save plan');
  await expect(page.getByTestId('plans')).toContainText('by pump');

  await goToDay(11);
  await expectLevel(700);
  await setAmount(page, 40);
  await press(page, 'Log extra: Alk mix');
  await textbox(page, 'Amount').fill('25');
  await press(page, 'Save dose');
  await expectLevel(675);

  await goToDay(21);
  await expectLevel(275);
  await expect(bottle).toContainText('6 days left');
  await press(page.getByTestId('plans'), 'Alk mix');
  await expect(page.getByTestId('rates').getByRole('button')).toHaveText([
    /^40 ml a day by pump/,
    /^30 ml a day by pump/,
    /^30 ml a dayFrom/,
  ]);
  await page.getByRole('switch', { name: 'Active' }).click();
  await press(page, 'Save plan');
  await expect(page.getByTestId('plans')).toContainText('Paused');
  await goToDay(40);
  await expectLevel(275);
});

test('a pump that has been running for a while is dated back', async ({
  page,
  keeper,
}) => {
  const { path } = await stockTank(keeper);
  await keeper.open(page, path);
  await press(page.getByTestId('plans'), 'Alk mix');
  await page.getByRole('switch', { name: 'Dosed by a pump' }).click();
  await press(page, 'Save plan');
  await press(page.getByTestId('plans'), 'Alk mix');
  await press(page.getByTestId('rates'), '30 ml a day by pump');
  await page.getByLabel('Date', { exact: true }).fill(daysAgo(60).slice(0, 10));
  await press(page, 'Save date');
  await expect(page.getByTestId('rates').getByRole('button')).toHaveCount(1);
  await deleteRecord(page, 'plan');
  await expect(page.getByTestId('bottle')).toContainText(/9(70|69\.9) ml/);
  await expect
    .poll(ratesOf(keeper))
    .toMatchObject([{ pumped: true }, { mlPerDay: 0 }]);
});

test('rates changed on two offline devices are both kept', async ({
  page,
  keeper,
}) => {
  const { path, tankId, productId } = await stockTank(keeper);
  const dosedAt = daysAgo(20);
  await keeper.add('doseLog', { tankId, productId, ml: 30, dosedAt });
  await actApart(
    page,
    async (device) => {
      await keeper.open(device, path);
      await expect(device.getByTestId('doses')).toContainText('30 ml');
    },
    (first) => setAmount(first, 35),
    (later) => setAmount(later, 40),
  );
  await expect
    .poll(ratesOf(keeper))
    .toMatchObject([
      { mlPerDay: 30, startsAt: dosedAt },
      { mlPerDay: 35 },
      { mlPerDay: 40 },
    ]);
  expect(await keeper.stored('dosePlan')).toMatchObject([{ mlPerDay: 40 }]);
});

test('a rate that a program changed on the plan alone counts from that change', async ({
  page,
  keeper,
}) => {
  const tankId = await keeper.addTank();
  const productId = await keeper.add('product', {
    name: 'Alk mix',
    type: 'two_part',
  });
  const planId = crypto.randomUUID();
  const startsAt = daysAgo(10);
  await keeper.add('bottle', {
    productId,
    capacityMl: 1000,
    remainingMl: 1000,
    levelSetAt: startsAt,
  });
  await keeper.add('doseRate', {
    tankId,
    productId,
    planId,
    startsAt,
    mlPerDay: 30,
    pumped: true,
  });
  const data = {
    tankId,
    productId,
    mlPerDay: 50,
    splits: 1,
    reminder: false,
    active: true,
  };
  const updatedAt = daysAgo(4);
  await keeper.api('POST', '/sync/push', {
    changes: [{ id: planId, type: 'dosePlan', updatedAt, data }],
  });

  await keeper.open(page, `/tanks/${tankId}/dosing`);
  await expect(page.getByTestId('plans')).toContainText('50 ml a day by pump');
  await expect(page.getByTestId('bottle')).toContainText(/6(20|19\.9) ml/);
  await expect
    .poll(ratesOf(keeper))
    .toMatchObject([
      { mlPerDay: 30 },
      { mlPerDay: 50, startsAt: updatedAt, pumped: true },
    ]);
});

import { stockTank, travelOffline } from './support/dosing';
import { expect, test } from './support/fixtures';
import { daysAgo } from './support/keeper';
import { fillValues, saveTest } from './support/logTest';
import { grantPremium } from './support/premium';
import { button, press, textbox } from './support/screens';

test.use({ viewport: { width: 390, height: 844 } });

const FALLING = [8.7, 8.6, 8.5, 8.3, 8.2, 8.1, 7.9, 7.8, 7.7];

const card = (page) =>
  page.getByTestId('dose-advice').filter({ visible: true });

const addWeeklyTests = (keeper, tankId, values) =>
  keeper.addMany(
    'reading',
    values.map((value, week) => ({
      tankId,
      paramKey: 'alkalinity',
      source: 'manual',
      value,
      takenAt: daysAgo(7 * (values.length - 1 - week)),
    })),
  );

async function pumpedTank(keeper, values = FALLING) {
  const { tankId, productId, planId } = await stockTank(keeper, {
    pumped: true,
  });
  await keeper.add('doseRate', {
    tankId,
    productId,
    planId,
    startsAt: daysAgo(100),
    mlPerDay: 30,
    pumped: true,
  });
  await addWeeklyTests(keeper, tankId, values);
  return `/tanks/${tankId}/parameters/alkalinity`;
}

async function updatePlan(page) {
  await press(card(page), 'Update plan');
  await press(page, 'Change plan');
  await expect(card(page)).toContainText('The dosing has just changed');
}

test('advice shows its working, and changes the plan only when asked', async ({
  page,
  keeper,
  server,
}) => {
  await grantPremium(server, keeper);
  await keeper.open(page, await pumpedTank(keeper));
  const stored = async (kind) =>
    (await keeper.stored(kind)).map(({ mlPerDay }) => mlPerDay).sort();
  await expect(card(page)).toContainText(
    /The tank uses about 0\.55 dKH a day\. Raise Alk mix from 30 to 3/,
  );
  const advised = Number(
    /to ([\d.]+) ml/.exec(await card(page).innerText())[1],
  );
  await press(page, 'Show working');
  await expect(page.getByRole('dialog')).toContainText(
    'your dosing adds 0.53 dKH a day',
  );
  await press(page, 'Close');
  expect(await stored('dosePlan')).toEqual([30]);

  await updatePlan(page);
  await expect.poll(() => stored('doseRate')).toEqual([30, advised]);
  expect(await stored('dosePlan')).toEqual([advised]);
  await press(page, 'Undo');
  await expect(card(page)).toContainText('Raise Alk mix from 30');
  await expect.poll(() => stored('doseRate')).toEqual([30]);

  await press(page, 'Remind me to retest');
  await expect(card(page)).toContainText('Retest due');
  await expect
    .poll(() => keeper.stored('task'))
    .toMatchObject([
      { category: 'Testing', paramKey: 'alkalinity', remind: true },
    ]);

  await press(page, 'Correct once');
  await press(page, 'Log 31.1 ml');
  await press(page, 'Save dose');
  await expect(card(page)).toContainText('The dosing has just changed');
});

test('advice asks for one missing thing after another', async ({
  page,
  keeper,
  server,
}) => {
  const tankId = await keeper.addTank();
  await addWeeklyTests(keeper, tankId, FALLING);
  await grantPremium(server, keeper);
  await keeper.open(page, `/tanks/${tankId}/parameters/alkalinity`);
  await press(card(page), 'Add plan');
  await textbox(page, 'Product name').fill('Part B');
  await page.getByRole('radio', { name: 'Two-part' }).click();
  await textbox(page, 'Amount per day').fill('30');
  await page.getByRole('switch', { name: 'Dosed by a pump' }).click();
  await press(page, 'Save plan');

  await press(card(page), 'Add its strength');
  for (const [name, text] of [
    ['A dose of', '10'],
    ['Raises', '100'],
    ['By', '0.53'],
  ]) {
    await textbox(page, name).fill(text);
  }
  await press(page, 'Save product');

  await press(card(page), 'Dosing for longer');
  await press(page.getByTestId('rates'), '30 ml a day');
  await page.getByLabel('Date', { exact: true }).fill(daysAgo(90).slice(0, 10));
  await press(page, 'Save date');
  await expect(page.getByRole('dialog')).toBeHidden();
  await press(page, 'Back');
  await expect(card(page)).toContainText('Raise Part B from 30');
});

test('a free keeper hears of advice once, without its figure', async ({
  page,
  keeper,
}) => {
  await keeper.open(
    page,
    (await pumpedTank(keeper)).replace(/\/parameters.*/, ''),
  );
  const hint = page.getByTestId('advice-hint');
  const openAlkalinity = () =>
    button(page, /^Alkalinity/)
      .first()
      .click();
  await openAlkalinity();
  await expect(hint).not.toContainText(/\d/);
  await press(hint, 'Dose advice is ready');
  await expect(
    page.getByRole('dialog', { name: 'Unlock Premium' }),
  ).toBeVisible();
  await page.getByLabel('Close', { exact: true }).click();
  await press(page, 'Back');
  await openAlkalinity();
  await expect(page.getByTestId('dose-line')).toBeVisible();
  await expect(hint).toBeHidden();
  await expect(card(page)).toBeHidden();
});

test('a keeper who follows the advice for three months stays in range', async ({
  page,
  keeper,
  server,
}) => {
  test.slow();
  const kitErrors = [
    0.1, -0.1, 0, 0.15, -0.05, -0.15, 0.1, 0, -0.1, 0.05, 0.1, -0.1, 0,
  ];
  const tank = { level: 7.9, use: 0.556, ml: 30 };
  await grantPremium(server, keeper);
  const path = await pumpedTank(keeper, [8.6, 8.3, 8.3, 8.0, 7.9]);
  const goToDay = await travelOffline(page, async () => {
    await keeper.open(page, path);
    await press(page, 'Remind me to retest');
    await expect(card(page)).toContainText('Retest due');
  });

  const [levels, doses] = [[], []];
  let unadvised = tank.level;
  for (const [week, kitError] of kitErrors.entries()) {
    const advised = /(?:Raise|Lower) .* to ([\d.]+) ml/.exec(
      await card(page).innerText(),
    );
    if (advised) {
      await updatePlan(page);
      doses.push((tank.ml = Number(advised[1])));
    }
    // The corals take 1% more each week.
    tank.use *= 1.01;
    const weeksChange = (ml) => 7 * ((ml * 0.053) / 3 - tank.use);
    levels.push((tank.level += weeksChange(tank.ml)));
    unadvised += weeksChange(30);

    await goToDay(7 * (week + 1));
    await press(page, 'Log Alkalinity');
    await fillValues(page, { Alkalinity: (tank.level + kitError).toFixed(1) });
    await saveTest(page);
    await expect(card(page)).toContainText('The tank uses about');
  }

  expect(unadvised).toBeLessThan(5);
  expect(levels.filter((level) => level < 7.5 || level > 9)).toEqual([]);
  expect(doses.length).toBeLessThanOrEqual(6);
  await page.context().setOffline(false);
  await expect
    .poll(() => keeper.stored('taskCompletion'))
    .toHaveLength(kitErrors.length);
  await expect
    .poll(() => keeper.stored('doseRate'))
    .toHaveLength(doses.length + 1);
});

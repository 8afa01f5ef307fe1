import { stockTank } from './support/dosing';
import { expect, test } from './support/fixtures';
import { startAtNoon } from './support/fixedDay';
import { daysAgo } from './support/keeper';
import { grantPremium } from './support/premium';
import {
  button,
  choose,
  deleteRecord,
  press,
  select,
  textbox,
} from './support/screens';

test('check 6: logging 30 ml from a 1000 ml bottle leaves 970 ml and 32 days', async ({
  page,
  keeper,
}) => {
  await keeper.open(page, `/tanks/${await keeper.addTank()}`);
  await press(page, 'Dosing');
  await press(page, 'Add plan');
  await press(page, 'Save plan');
  await expect(page.getByText('Enter a name')).toBeVisible();
  await textbox(page, 'Product name').fill('Alk mix');
  await choose(page, 'Two-part');
  await select(page, 'Linked parameter', 'Alkalinity');
  await textbox(page, 'Amount per day').fill('30');
  await press(page, 'Save plan');
  await press(page, 'Add bottle');
  await textbox(page, 'Capacity').fill('1000');
  await press(page, 'Save bottle');
  const bottle = page.getByTestId('bottle');
  await expect(bottle).toContainText('33 days left');

  await press(page, 'Log dose: Alk mix');
  await expect(textbox(page, 'Amount')).toHaveValue('30');
  await press(page, 'Save dose');
  await expect(bottle).toContainText('970 ml');
  await expect(bottle).toContainText('32 days left');

  await press(page, 'Back');
  await expect(page.getByTestId('dashboard-doses')).toContainText('30 ml');
  await expect
    .poll(() => keeper.stored('product'))
    .toMatchObject([{ type: 'two_part', paramKey: 'alkalinity' }]);
});

test('doses, bottles, plans and products are edited and deleted', async ({
  page,
  keeper,
}) => {
  await keeper.open(page, (await stockTank(keeper)).path);
  const bottle = page.getByTestId('bottle');
  const [plans, doses, products] = ['plans', 'doses', 'products'].map((id) =>
    page.getByTestId(id),
  );
  await press(page, 'Log dose: Alk mix');
  await press(page, 'Save dose');
  await press(doses, 'Alk mix');
  await textbox(page, 'Amount').fill('8,2');
  await press(page, 'Save dose');
  await expect(bottle).toContainText('991.8 ml');

  await bottle.click();
  await expect(textbox(page, 'Level now')).toHaveValue('991.8');
  await textbox(page, 'Capacity').fill('2000');
  await press(page, 'Save bottle');
  await expect(bottle).toContainText('991.8 mlof 2000 ml');
  await press(doses, 'Alk mix');
  await deleteRecord(page, 'dose');
  await expect(bottle).toContainText('1000 mlof');

  await bottle.click();
  await textbox(page, 'Level now').fill('2001');
  await press(page, 'Save bottle');
  await expect(page.getByText('more than the bottle holds')).toBeVisible();
  await textbox(page, 'Level now').fill('200');
  await press(page, 'Save bottle');
  await expect(bottle).toContainText('Running low');
  await expect(bottle).toContainText('6 days left');

  await press(plans, 'Alk mix');
  await textbox(page, 'Doses per day').fill('3');
  await page.getByRole('switch', { name: 'Active' }).click();
  await press(page, 'Save plan');
  await expect(plans).toContainText('3 × 10 ml');
  await expect(bottle).toContainText('No active plan');
  await expect(bottle).not.toContainText('Running low');

  await press(products, 'Alk mix');
  await textbox(page, 'Product name').fill('Soda ash');
  await press(page, 'Save product');
  await press(products, 'Soda ash');
  await deleteRecord(page, 'product');
  await expect(bottle).toBeHidden();
  for (const kind of ['product', 'dosePlan', 'bottle', 'doseLog']) {
    await expect.poll(() => keeper.stored(kind)).toEqual([]);
  }
});

test('an empty bottle stops warning once another takes its place', async ({
  page,
  keeper,
}) => {
  const { path, planId, ...ids } = await stockTank(keeper);
  await keeper.add('doseLog', { ...ids, ml: 1000, dosedAt: daysAgo(0.5) });
  await keeper.open(page, `/tanks/${ids.tankId}`);
  const bottles = page.getByTestId('bottle').filter({ visible: true });
  await expect(bottles).toHaveText([/Running low.*Empty/]);

  await press(page, 'Dosing');
  await press(page, 'Add bottle');
  await textbox(page, 'Capacity').fill('500');
  await press(page, 'Save bottle');
  await expect(bottles).toHaveText([/16 days left/]);
  await press(page, 'Show 1 empty bottle');
  await expect(bottles.last()).not.toContainText('Running low');
  await bottles.last().click();
  await deleteRecord(page, 'bottle');
  await expect(bottles).toHaveText([/16 days left/]);
  await expect
    .poll(async () =>
      (await keeper.stored('doseLog')).map((dose) => dose.bottleId),
    )
    .toEqual([undefined]);
});

test('deleting a tank pours nothing back into a shared bottle', async ({
  page,
  keeper,
}) => {
  const { path, planId, ...ids } = await stockTank(keeper);
  const frag = await keeper.addTank('Frag');
  const dose = { ...ids, dosedAt: daysAgo(0.5) };
  await keeper.addMany('doseLog', [
    { ...dose, ml: 30 },
    { ...dose, ml: 200, tankId: frag },
  ]);
  await keeper.open(page, `/tanks/${frag}`);
  await press(page, 'Edit tank');
  await deleteRecord(page, 'tank');
  await page.getByTestId('tank-card').filter({ hasText: 'Display' }).click();
  await press(page, 'Dosing');
  await expect(page.getByTestId('bottle')).toContainText('770 ml');
});

test('doses from two devices both come off the bottle', async ({
  page,
  keeper,
}) => {
  const { path, planId, ...ids } = await stockTank(keeper);
  await keeper.open(page, path);
  await press(page, 'Log dose: Alk mix');
  await page.context().setOffline(true);
  await press(page, 'Save dose');
  await expect(page.getByTestId('doses')).toContainText('Pending sync');
  await keeper.add('doseLog', { ...ids, ml: 20, dosedAt: daysAgo(0) });
  await page.context().setOffline(false);
  await expect(page.getByTestId('bottle')).toContainText('950 ml');
});

test('the calculator is locked for a free account, by address too', async ({
  page,
  keeper,
}) => {
  const { path } = await stockTank(keeper);
  await keeper.open(page, `${path}/calculator`);
  await press(page, 'See Premium');
  await expect(
    page.getByRole('dialog', { name: 'Unlock Premium' }),
  ).toBeVisible();
  await expect(page.getByLabel('Tank volume')).toBeHidden();
});

test('the calculator starts from the latest reading and splits a large rise', async ({
  page,
  keeper,
  server,
}) => {
  const { tankId, path } = await stockTank(keeper);
  await keeper.addDailyTests(tankId, 'alkalinity', [7.4, 7]);
  await grantPremium(server, keeper);
  await keeper.open(page, path);
  await expect(page.getByTestId('plans')).toContainText('Alk mix');
  await press(page, 'Dose calculator');
  const result = page.getByTestId('dose-result');
  await expect(textbox(page, 'Current')).toHaveValue('7');
  await expect(textbox(page, 'Tank volume')).toHaveValue('300');

  await textbox(page, 'Target').fill('6.5');
  await expect(page.getByText('No dose needed')).toBeVisible();
  await textbox(page, 'Target').fill('9');
  await expect(result).toContainText('Raise the level gradually');
  await textbox(page, 'By').fill('0');
  await expect(page.getByText('Must be more than 0')).toBeVisible();
  await expect(result).toBeHidden();

  await textbox(page, 'By').fill('0,053');
  await textbox(page, 'Target').fill('8.5');
  await expect(result).toContainText('84.9 ml');
  await expect(result).toContainText('42.5 ml a day for 2 days');
  await expect(result).not.toContainText('Raise the level gradually');
  await press(page, 'Log 42.5 ml');
  await press(page, 'Save dose');
  await expect(page.getByTestId('bottle')).toContainText('957.5 ml');

  await press(page, 'Dose calculator');
  await textbox(page, 'Target').fill('8.5');
  await expect(result).toContainText('42.4 ml');
  await expect(result).toContainText(
    'dosed since that test adds about 0.751 dKH',
  );
  await press(page, 'Log 42.4 ml');
  await press(page, 'Save dose');
  await press(page, 'Dose calculator');
  await expect(page.getByText('Test again before you dose more')).toBeVisible();
});

test('in a browser a reminded dose shows as due until it is logged', async ({
  page,
  keeper,
}) => {
  await startAtNoon(page);
  await keeper.open(page, (await stockTank(keeper)).path);
  await press(page.getByTestId('plans'), 'Alk mix');
  await textbox(page, 'Doses per day').fill('2');
  await page.getByRole('switch', { name: 'Remind me' }).click();
  await page.getByLabel('First dose').fill('08:30');
  await expect(page.getByText('Reminds at 08:30, 20:30')).toBeVisible();
  await press(page, 'Save plan');
  await expect(page.getByTestId('plans')).toContainText('Dose due');

  await press(page, 'Log dose: Alk mix');
  await press(page, 'Save dose');
  await expect(page.getByTestId('plans')).toContainText('15 ml today');
  await expect(page.getByTestId('plans')).not.toContainText('Dose due');
});

test('the calculator doubts a mistyped strength and a whole unit of pH', async ({
  page,
  keeper,
  server,
}) => {
  const tankId = await keeper.addTank();
  await grantPremium(server, keeper);
  await keeper.open(page, `/tanks/${tankId}/dosing/calculator`);
  const result = page.getByTestId('dose-result');
  const fill = async (figures) => {
    for (const [name, text] of Object.entries(figures))
      await textbox(page, name).fill(text);
  };
  const label = { 'A dose of': '1', Raises: '100' };
  await fill({ Current: '7.5', Target: '8.5', ...label, By: '0.0001' });
  await expect(result).toContainText("30000 ml is 10% of the tank's water");

  await select(page, 'Parameter', 'pH');
  await fill({ Current: '7.4', Target: '8.4', ...label, By: '0.01' });
  await expect(result).toContainText('Too much for one day');

  await select(page, 'Parameter', 'Iron');
  await fill({ Current: '0', Target: '2', ...label, By: '1' });
  await expect(button(page, 'Unit of rise: µg/L')).toBeVisible();
  await expect(result).toContainText('6 ml');
});

test('a strength is typed as its label gives it, or taken from a recipe', async ({
  page,
  keeper,
}) => {
  await keeper.open(page, `/tanks/${await keeper.addTank()}/dosing`);
  const strengths = async () =>
    (await keeper.stored('product')).map((each) => each.effectPerMlPer100L);
  await press(page, 'Add product');
  await press(page, 'Use a recipe');
  await page.getByRole('radio', { name: 'DIY alkalinity, recipe 1' }).click();
  await press(page, 'Save product');
  await expect.poll(strengths).toEqual([0.053]);

  await press(page.getByTestId('products'), 'DIY alkalinity');
  await expect(textbox(page, 'A dose of')).toHaveValue('1');
  await textbox(page, 'A dose of').fill('');
  await expect(textbox(page, 'A dose of')).toHaveValue('');
  await press(page, 'Save product');
  await expect(page.getByText('Enter a number')).toBeVisible();
  await textbox(page, 'A dose of').fill('5');
  await select(page, 'Unit of water', 'US gal');
  await textbox(page, 'By').fill('0.1');
  await press(page, 'Save product');
  await expect.poll(strengths).toEqual([expect.closeTo(0.0757, 4)]);

  await press(page.getByTestId('products'), 'DIY alkalinity');
  await expect(textbox(page, 'A dose of')).toHaveValue('5');
  await select(page, 'Linked parameter', 'Calcium');
  await expect(textbox(page, 'By')).toHaveValue('');
  await press(page, 'Save product');
  await expect.poll(strengths).toEqual([undefined]);
});

test('a dose runs on into the spare, and one past all that is left is asked about', async ({
  page,
  keeper,
}) => {
  const { path, productId } = await stockTank(keeper);
  await keeper.add('bottle', {
    productId,
    capacityMl: 500,
    remainingMl: 10,
    levelSetAt: daysAgo(1),
  });
  await keeper.open(page, path);
  const litre = page.getByTestId('bottle').filter({ hasText: 'of 1000 ml' });
  await press(page, 'Log dose: Alk mix');
  await textbox(page, 'Amount').fill('30000');
  await press(page, 'Save dose');
  await expect(page.getByText('Only 1010 ml of it is left')).toBeVisible();
  await press(page, 'Change it');
  await textbox(page, 'Amount').fill('300');
  await expect(
    page.getByText('The other 290 ml comes from the next'),
  ).toBeVisible();
  await press(page, 'Save dose');
  await expect(litre).toContainText('710 ml');

  await press(page, 'Show 1 empty bottle');
  await page.getByTestId('bottle').filter({ hasText: 'Empty' }).click();
  await press(page, 'Set to full');
  await press(page, 'Save bottle');
  await expect(page.getByText('500 mlof 500 ml')).toBeVisible();
  await expect(litre).toContainText('710 ml');
});

test('a bottle made smaller holds no more once a dose is deleted', async ({
  page,
  keeper,
}) => {
  const { path, planId, ...ids } = await stockTank(keeper);
  await keeper.add('doseLog', { ...ids, ml: 600, dosedAt: daysAgo(0.5) });
  await keeper.open(page, path);
  await page.getByTestId('bottle').click();
  await textbox(page, 'Capacity').fill('500');
  await press(page, 'Save bottle');
  await press(page.getByTestId('doses'), 'Alk mix');
  await deleteRecord(page, 'dose');
  await expect(page.getByTestId('doses')).not.toContainText('600 ml');
  await expect(page.getByTestId('bottle')).toContainText('400 mlof 500 ml');
});

import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { PASSWORD, submitSignIn } from './support/keeper';
import { logTest } from './support/logTest';

const press = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).click();
const field = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true });
const title = (page: Page) => page.getByRole('heading', { level: 1 });

test('check 1: a new account is asked for its first tank, and then lists one card', async ({
  page,
  server,
}) => {
  await page.goto(server.url);
  await press(page, 'New here? Create an account');
  await field(page, 'E-mail').fill(`New.Keeper.${Date.now()}@example.com`);
  await field(page, 'Password').fill(PASSWORD);
  await press(page, 'Create account');

  await expect(page.getByText('Add your first tank')).toBeVisible();
  await press(page, 'Add tank');
  await field(page, 'Name').fill('Display 300L');
  await field(page, 'Volume').fill('300');
  await press(page, 'Save tank');

  await expect(page.getByTestId('tank-card')).toHaveCount(1);
  await expect(page.getByTestId('tank-card')).toContainText('Display 300L');
  await expect(page.getByText('Add your first tank')).toBeHidden();
});

test('sign-in names what is wrong and keeps what was typed', async ({
  page,
  keeper,
  server,
}) => {
  await page.goto(server.url);
  await field(page, 'E-mail').fill('not an address');
  await press(page, 'Sign in');
  await expect(page.getByRole('alert')).toHaveText([
    /e-mail address such as/,
    'Enter your password',
  ]);

  await field(page, 'E-mail').fill(keeper.email);
  await field(page, 'Password').fill('not the password');
  await press(page, 'Sign in');
  await expect(page.getByRole('alert')).toContainText(/password/i);
  await expect(field(page, 'E-mail')).toHaveValue(keeper.email);
});

test('the tank form explains bad input beside the field, and asks about 1,350', async ({
  page,
  keeper,
}) => {
  await keeper.open(page, '/tank-form');
  await field(page, 'Volume').fill('lots');
  await press(page, 'Save tank');
  await expect(page.getByRole('alert')).toHaveText([
    'Enter a name',
    'Enter a number',
  ]);
  await expect(field(page, 'Volume')).toHaveValue('lots');

  await field(page, 'Name').fill('Lagoon');
  await field(page, 'Volume').fill('1,350');
  await expect(page.getByRole('alert')).toHaveText(/can be read two ways/);
  await press(page, '1350');
  await press(page, 'Save tank');
  await expect
    .poll(() => keeper.stored('tank'))
    .toMatchObject([{ volumeLiters: 1350 }]);
});

test('a half-filled form comes back after a reload, until it is discarded', async ({
  page,
  keeper,
}) => {
  await keeper.open(page, '/tank-form');
  await field(page, 'Name').fill('Quarantine');
  await press(page, 'Back');
  await expect(page.getByText('Add your first tank')).toBeVisible();
  await keeper.open(page, '/tank-form');
  await expect(field(page, 'Name')).toHaveValue('Quarantine');
  await press(page, 'Discard');
  await expect(field(page, 'Name')).toHaveValue('');
});

test('a 200 US gallon tank saved five times is 757.08 L and still shows 200', async ({
  page,
  keeper,
}) => {
  await keeper.open(page, '/tank-form');
  await field(page, 'Name').fill('Big');
  await field(page, 'Volume').fill('200');
  await page.getByRole('radio', { name: 'Imperial' }).click();
  await expect(page.getByText('US gal')).toBeVisible();
  await press(page, 'Save tank');
  await expect(page.getByTestId('tank-card')).toContainText('200 US gal');

  await page.getByTestId('tank-card').click();
  for (let save = 1; save <= 5; save += 1) {
    await press(page, 'Edit tank');
    await expect(field(page, 'Volume')).toHaveValue('200');
    await field(page, 'Name').fill(`Big ${save}`);
    await press(page, 'Save tank');
    await expect(title(page)).toHaveText(`Big ${save}`);
  }
  await expect
    .poll(() => keeper.stored('tank'))
    .toMatchObject([
      { name: 'Big 5', volumeLiters: expect.closeTo(757.08, 2) },
    ]);
  expect(await keeper.api('GET', '/account')).toMatchObject({
    unitSystem: 'imperial',
  });
});

test('deleting a tank asks first, then removes its records', async ({
  page,
  keeper,
}) => {
  const tankId = await keeper.addTank();
  await keeper.addDailyTests(tankId, 'alkalinity', [8, 8.1]);
  await keeper.open(page, `/tanks/${tankId}`);
  await press(page, 'Edit tank');
  await press(page, 'Delete tank');
  await press(page, 'Cancel');
  await expect(title(page)).toHaveText('Edit tank');

  await press(page, 'Delete tank');
  await press(page, 'Delete');
  await expect(page.getByText('Add your first tank')).toBeVisible();
  await expect.poll(() => keeper.stored('reading')).toEqual([]);
  await keeper.open(page, `/tanks/${tankId}`);
  await expect(page.getByText("This tank isn't here")).toBeVisible();
});

test('screens have URLs that outlive a sign-in, and Back retraces them', async ({
  page,
  keeper,
  server,
}) => {
  const tankId = await keeper.addTank();
  await keeper.addDailyTests(tankId, 'calcium', [420]);
  await keeper.open(page);
  await page.getByTestId('tank-card').click();
  await page.getByTestId('tile-calcium').click();
  await expect(page).toHaveURL(
    `${server.url}/tanks/${tankId}/parameters/calcium`,
  );
  await page.goBack();
  await expect(title(page)).toHaveText('Display');
  await page.goForward();
  await expect(title(page)).toHaveText('Calcium');

  await page.reload();
  await submitSignIn(page, keeper.email);
  await expect(title(page)).toHaveText('Calcium');
  await press(page, 'Back');
  await expect(title(page)).toHaveText('Your tanks');
  await press(page, 'Settings');
  await expect(page).toHaveURL(`${server.url}/settings`);
});

test('a wide window keeps a side rail beside every screen', async ({
  page,
  keeper,
}) => {
  const tankId = await keeper.addTank();
  await keeper.open(page, `/tanks/${tankId}`);
  await expect(title(page)).toHaveText('Display');
  await expect(page.getByRole('navigation')).toBeHidden();
  await page.setViewportSize({ width: 1280, height: 800 });
  await expect
    .poll(() => page.getByRole('navigation').boundingBox())
    .toMatchObject({ x: 0, height: 800 });
  await press(page, 'Settings');
  await expect(title(page)).toHaveText('Settings');
});

test('signing out with entries pending asks first, and keeps them', async ({
  page,
  keeper,
  context,
}) => {
  await keeper.addTank();
  await keeper.open(page);
  await expect(page.getByTestId('tank-card')).toBeVisible();
  await context.setOffline(true);
  await logTest(page, { Alkalinity: '8.2' });
  await press(page, 'Settings');
  await press(page, 'Sign out');
  await page
    .getByRole('dialog', { name: 'Sign out before syncing?' })
    .getByRole('button', { name: 'Sign out' })
    .click();
  await expect(field(page, 'E-mail')).toBeVisible();

  await context.setOffline(false);
  await submitSignIn(page, keeper.email);
  await expect
    .poll(() => keeper.stored('reading'))
    .toMatchObject([{ value: 8.2 }]);
});

import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { PASSWORD, submitSignIn } from './support/keeper';
import { logTest } from './support/logTest';
import { exactButton, textbox } from './support/screens';

const title = (page: Page) => page.getByRole('heading', { level: 1 });

test('check 1: a new account is asked for its first tank, and then lists one card', async ({
  page,
  server,
}) => {
  await page.goto(server.url);
  await exactButton(page, 'New here? Create an account').click();
  await textbox(page, 'E-mail').fill(`New.Keeper.${Date.now()}@example.com`);
  await textbox(page, 'Password').fill(PASSWORD);
  await exactButton(page, 'Create account').click();

  await expect(page.getByText('Add your first tank')).toBeVisible();
  await exactButton(page, 'Add tank').click();
  await textbox(page, 'Name').fill('Display 300L');
  await textbox(page, 'Volume').fill('300');
  await exactButton(page, 'Save tank').click();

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
  await textbox(page, 'E-mail').fill('not an address');
  await exactButton(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toHaveText([
    /e-mail address such as/,
    'Enter your password',
  ]);

  await textbox(page, 'E-mail').fill(keeper.email);
  await textbox(page, 'Password').fill('not the password');
  await exactButton(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText(/password/i);
  await expect(textbox(page, 'E-mail')).toHaveValue(keeper.email);

  await expect(textbox(page, 'Password')).toHaveAttribute('type', 'password');
  await exactButton(page, 'Show what is typed').click();
  await expect(textbox(page, 'Password')).toHaveJSProperty('type', 'text');
});

test('the tank form explains bad input beside the field, and asks about 1,350', async ({
  page,
  keeper,
}) => {
  await keeper.open(page, '/tank-form');
  await textbox(page, 'Volume').fill('lots');
  await exactButton(page, 'Save tank').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Enter a name',
    'Enter a number',
  ]);
  await expect(textbox(page, 'Volume')).toHaveValue('lots');

  await textbox(page, 'Name').fill('Lagoon');
  await textbox(page, 'Volume').fill('1,350');
  await expect(page.getByRole('alert')).toHaveText(/can be read two ways/);
  await exactButton(page, '1350').click();
  await exactButton(page, 'Save tank').click();
  await expect
    .poll(() => keeper.stored('tank'))
    .toMatchObject([{ volumeLiters: 1350 }]);
});

test('a half-filled form comes back after a reload, until it is discarded', async ({
  page,
  keeper,
}) => {
  await keeper.open(page, '/tank-form');
  await textbox(page, 'Name').fill('Quarantine');
  await exactButton(page, 'Back').click();
  await expect(page.getByText('Add your first tank')).toBeVisible();
  await keeper.open(page, '/tank-form');
  await expect(textbox(page, 'Name')).toHaveValue('Quarantine');
  await exactButton(page, 'Discard').click();
  await expect(textbox(page, 'Name')).toHaveValue('');
});

test('a 200 US gallon tank saved five times is 757.08 L and still shows 200', async ({
  page,
  keeper,
}) => {
  await keeper.open(page, '/tank-form');
  await textbox(page, 'Name').fill('Big');
  await textbox(page, 'Volume').fill('200');
  await page.getByRole('radio', { name: 'Imperial' }).click();
  await expect(page.getByText('US gal')).toBeVisible();
  await exactButton(page, 'Save tank').click();
  await expect(page.getByTestId('tank-card')).toContainText('200 US gal');

  await page.getByTestId('tank-card').click();
  for (let save = 1; save <= 5; save += 1) {
    await exactButton(page, 'Edit tank').click();
    await expect(textbox(page, 'Volume')).toHaveValue('200');
    await textbox(page, 'Name').fill(`Big ${save}`);
    await exactButton(page, 'Save tank').click();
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
  await exactButton(page, 'Edit tank').click();
  await exactButton(page, 'Delete tank').click();
  await exactButton(page, 'Cancel').click();
  await expect(title(page)).toHaveText('Edit tank');

  await exactButton(page, 'Delete tank').click();
  await exactButton(page, 'Delete').click();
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
  await exactButton(page, 'Back').click();
  await expect(title(page)).toHaveText('Your tanks');
  await exactButton(page, 'Settings').click();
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
  await exactButton(page, 'Settings').click();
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
  await exactButton(page, 'Settings').click();
  await exactButton(page, 'Sign out').click();
  await page
    .getByRole('dialog', { name: 'Sign out before syncing?' })
    .getByRole('button', { name: 'Sign out' })
    .click();
  await expect(textbox(page, 'E-mail')).toBeVisible();

  await context.setOffline(false);
  await submitSignIn(page, keeper.email);
  await expect
    .poll(() => keeper.stored('reading'))
    .toMatchObject([{ value: 8.2 }]);
});

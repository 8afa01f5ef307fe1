import {
  renderReceipt,
  TILL_RECEIPT,
} from '@reef/server/receipts/testing/renderReceipt';
import sharp from 'sharp';
import { expect, test } from './support/fixtures';
import { submitSignIn } from './support/keeper';
import { blueChart, chooseFile, download, storedWhen } from './support/media';
import { grantPremium } from './support/premium';
import { button, exactButton, press } from './support/screens';

/** A scan starts a thread and loads its model, which is slow on a busy machine. */
const SCAN = { timeout: 45_000 };

async function scan(page, buffer) {
  await press(page, 'Scan receipt');
  const file = { name: 'receipt.jpg', mimeType: 'image/jpeg', buffer };
  await chooseFile(page, 'Choose a file', file);
}

async function expectSavedWithPhoto(keeper, server, expense, photo) {
  await expect.poll(() => keeper.stored('expense')).toMatchObject([expense]);
  const [{ receiptMediaId }] = await keeper.stored('expense');
  expect(photo.equals(await download(server, keeper, receiptMediaId))).toBe(
    true,
  );
}

test.beforeEach(async ({ page, server, keeper }) => {
  await grantPremium(server, keeper);
  await keeper.open(page, `/tanks/${await keeper.addTank()}/expenses`);
});

test('check 9: with no camera, Scan receipt explains and offers a file', async ({
  page,
}) => {
  await press(page, 'Scan receipt');
  await expect(page.getByText("The camera isn't available")).toBeVisible();
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Choose a file');
  expect(await (await chooser).element().getAttribute('accept')).toBe(
    'image/*',
  );
});

test('a scanned receipt stays out of the URL, and is an expense once confirmed', async ({
  page,
  server,
  keeper,
}) => {
  const photo = await renderReceipt(TILL_RECEIPT, { tilt: 7, shadow: 0.5 });
  await scan(page, photo);
  await expect(page.getByLabel('Amount')).toHaveValue('211.31', SCAN);
  expect(page.url()).not.toMatch(/Lagoon|211\.31|2026-03-04|USD/);
  await page.reload();
  await submitSignIn(page, keeper.email);
  await expect(page.getByLabel('Amount')).toHaveValue('211.31');
  expect(await keeper.stored('expense')).toEqual([]);
  await press(page, 'Save expense');
  const expense = {
    vendor: 'Blue Lagoon Aquatics',
    date: '2026-03-04',
    amount: 211.31,
    currency: 'USD',
    category: 'equipment',
  };
  await expectSavedWithPhoto(keeper, server, expense, photo);
});

test('an unreadable receipt leads to manual entry with its photo', async ({
  page,
  server,
  keeper,
}) => {
  const photo = await renderReceipt(TILL_RECEIPT, { blur: 12 });
  const answer = page.waitForResponse('**/receipts/parse', SCAN);
  await scan(page, photo);
  expect((await answer).status()).toBe(422);
  await expect(page.getByText('Enter the expense by hand')).toBeVisible();
  await expect(page.getByLabel('Amount')).toHaveValue('');
  await press(page, 'View receipt');
  await expect(
    page.getByRole('dialog').getByRole('img', { name: 'Receipt' }),
  ).toHaveJSProperty('naturalHeight', (await sharp(photo).metadata()).height);
  await press(page, 'Close');
  await page.getByLabel('Amount').fill('12.50');
  await page.getByRole('radio', { name: 'Food' }).click();
  await page.getByLabel('Date').fill('2026-03-04');
  await press(page, 'Save expense');
  await expectSavedWithPhoto(keeper, server, { amount: 12.5 }, photo);
});

test('offline, Scan receipt says that it needs a connection', async ({
  page,
  context,
}) => {
  await expect(page.getByText('No expenses yet')).toBeVisible();
  await context.setOffline(true);
  await expect(button(page, 'Offline')).toBeVisible({ timeout: 30_000 });
  await press(page, 'Scan receipt');
  await expect(page.getByText('Scanning needs connection')).toBeVisible();
});

test.describe('with a receipt that has been read', () => {
  const json = {
    vendor: 'Reef Hut',
    date: '2026-03-04',
    amount: 45,
    currency: 'GBP',
    category: 'food',
  };
  const amount = (page) => page.getByRole('textbox', { name: 'Amount' });

  async function scanAnswered(page, ready = Promise.resolve()) {
    await page.route('**/receipts/parse', (route) =>
      ready.then(() => route.fulfill({ json })),
    );
    await scan(page, (await blueChart()).buffer);
  }

  test('Back keeps it, until it is discarded on purpose', async ({ page }) => {
    await scanAnswered(page);
    await amount(page).fill('46');
    await press(page, 'Back');
    await press(page, 'Review receipt');
    await expect(amount(page)).toHaveValue('46');
    await press(page, 'Back');
    await press(page, 'Discard receipt');
    await exactButton(page, 'Discard').click();
    await expect(button(page, 'Review receipt')).toBeHidden();
  });

  test('Forward after saving opens the same expense', async ({
    page,
    keeper,
  }) => {
    await scanAnswered(page);
    await press(page, 'Save expense');
    await expect(button(page, /Reef Hut/)).toBeVisible();
    await expect(button(page, 'Review receipt')).toBeHidden();
    const [saved] = await storedWhen(keeper, 'expense', 1);
    await page.goForward();
    await expect(
      page.getByRole('heading', { name: 'Edit expense' }),
    ).toBeVisible();
    await amount(page).fill('46');
    await press(page, 'Save expense');
    await expect
      .poll(() => keeper.stored('expense'))
      .toEqual([{ ...saved, amount: 46 }]);
  });

  test('a slow scan leaves the keeper in the form that they have moved on to', async ({
    page,
  }) => {
    let answer;
    await scanAnswered(page, new Promise((resolve) => (answer = resolve)));
    await press(page, 'Add expense');
    await amount(page).fill('7');
    answer();
    await expect(
      page.getByText('receipt is waiting in Expenses'),
    ).toBeVisible();
    await expect(amount(page)).toHaveValue('7');
    await press(page, 'Back');
    await press(page, 'Review receipt');
    await expect(amount(page)).toHaveValue('45');
  });
});

import { writeFile } from 'node:fs/promises';
import { rootCertificates } from 'node:tls';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { createKeeper } from './support/keeper';
import { sheetOf } from './support/premium';
import { button, choose, exactButton, press } from './support/screens';
import { type Server, startServer } from './support/server';

const OFFER = /^Unlock Premium/;
const THANKS = 'Premium is yours. Thank you!';

async function openTank(page: Page, server: Server) {
  const keeper = await createKeeper(server);
  const path = `/tanks/${await keeper.addTank()}`;
  await keeper.open(page, path, { remember: true });
}

async function openSheet(page: Page, server: Server) {
  await openTank(page, server);
  await press(page, 'PAR map');
  return sheetOf(page);
}

async function reopenSheet(page: Page) {
  await exactButton(sheetOf(page), 'Close').click();
  await expect(sheetOf(page)).toBeHidden();
  await press(page, 'PAR map');
}

const failWith = (page: Page, url: string, status: number, code: string) =>
  page
    .context()
    .route(url, (route) =>
      route.fulfill({ status, json: { error: { code, message: code } } }),
    );

test('Ask to Buy still waits after closing the sheet, a restore and a reload', async ({
  page,
  demo,
}) => {
  const sheet = await openSheet(page, demo);
  await choose(page, 'Ask to Buy');
  await press(sheet, 'Unlock Premium for');
  await expect(sheet).toContainText('Waiting for approval');

  for (const comeBack of [
    () => reopenSheet(page),
    () => press(sheet, 'Restore purchase'),
    () => page.reload().then(() => press(page, 'PAR map')),
  ]) {
    await comeBack();
    await expect(sheet).toContainText('Waiting for approval');
    await expect(button(sheet, OFFER)).toBeHidden();
  }
  await press(sheet, 'Approve');
  await expect(page.getByText('No PAR maps yet')).toBeVisible();
});

for (const [status, code, words] of [
  [422, 'receipt_invalid', 'Receipt not accepted'],
  [409, 'owned_by_another_account', 'Owned by another account'],
] as const)
  test(`"${words}" is not followed by an offer to buy again`, async ({
    page,
    demo,
  }) => {
    const sheet = await openSheet(page, demo);
    await failWith(page, '**/premium/verify', status, code);
    await press(sheet, 'Unlock Premium for');
    await expect(sheet).toContainText(words);
    const askedAgain = page.waitForResponse('**/premium/verify');
    await reopenSheet(page);
    await askedAgain;
    await expect(sheet).toContainText(words);
    await expect(button(sheet, OFFER)).toBeHidden();
  });

test('a purchase that lands after the sheet was closed is confirmed', async ({
  page,
  demo,
}) => {
  const sheet = await openSheet(page, demo);
  let answer = () => {};
  const held = new Promise<void>((resolve) => (answer = resolve));
  await page
    .context()
    .route('**/premium/verify', (route) => held.then(() => route.continue()));
  await press(sheet, 'Unlock Premium for');
  await expect(sheet).toContainText('Verifying');
  await exactButton(sheet, 'Close').click();
  await expect(sheet).toBeHidden();
  answer();
  await expect(page.getByText(THANKS)).toBeVisible();
  await expect(page).not.toHaveURL(/par/);
});

test("a 500 is called the server's trouble, and the purchase outlasts it", async ({
  page,
  demo,
}) => {
  const sheet = await openSheet(page, demo);
  await failWith(page, '**/premium/verify', 500, 'internal');
  await press(sheet, 'Unlock Premium for');
  await expect(sheet).toContainText(/purchase is safe.*having trouble/);

  await failWith(page, '**/premium/offer', 500, 'internal');
  await reopenSheet(page);
  await expect(sheet).toContainText(/Server trouble.*is safe/);
  await expect(sheet).not.toContainText('online');

  await page.context().unrouteAll();
  await expect(page.getByText('No PAR maps yet')).toBeVisible({
    timeout: 15_000,
  });
});

for (const hasLink of [true, false])
  test(`a browser says where Premium is sold, ${hasLink ? 'with' : 'without'} a store link`, async ({
    page,
    demo,
  }, info) => {
    const root = info.outputPath('root.pem');
    await writeFile(root, rootCertificates[0]);
    const link = `${demo.url.replace('http:', 'https:')}/store`;
    const server = await startServer('serve', {
      PREMIUM_PRODUCT_ID: 'premium',
      APPLE_BUNDLE_ID: 'com.example.reef',
      APPLE_ROOT_CERT: root,
      APPLE_STORE_URL: hasLink ? link : '',
    });
    try {
      const sheet = await openSheet(page, server);
      await expect(sheet).toContainText('Sold on iPhone and iPad');
      await expect(button(sheet, /again|Restore/)).toBeHidden();
      const visit = button(sheet, 'See it on the App Store');
      await expect(visit).toBeVisible({ visible: hasLink });
      if (!hasLink) return;
      await page.context().route(link, (route) => route.fulfill({ body: '' }));
      const opening = page.context().waitForEvent('page');
      await visit.click();
      await expect(await opening).toHaveURL(link);
    } finally {
      await server.stop();
    }
  });

test('the demo restores what is "Already owned"', async ({ page, demo }) => {
  const sheet = await openSheet(page, demo);
  await choose(page, 'Already owned');
  await press(sheet, 'Restore purchase');
  await expect(page.getByText('No PAR maps yet')).toBeVisible();
});

test("the demo's store is there after starting offline and reconnecting", async ({
  page,
  demo,
}) => {
  await openTank(page, demo);
  await expect(button(page, /^PAR map/)).toBeVisible();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
  await page.reload();
  await press(page, 'PAR map');
  const sheet = sheetOf(page);
  await expect(sheet).toContainText('Needs connection');

  await page.context().setOffline(false);
  await expect(sheet).toContainText('Demo store', { timeout: 15_000 });
  await press(sheet, 'Unlock Premium for');
  await expect(page.getByText('No PAR maps yet')).toBeVisible();
});

test("the browser's Back closes the sheet and leaves the page as it was", async ({
  page,
  demo,
}) => {
  const sheet = await openSheet(page, demo);
  await expect(button(sheet, OFFER)).toBeVisible();
  const url = page.url();
  await page.goBack();
  await expect(sheet).toBeHidden();
  await expect(page).toHaveURL(url);

  await press(page, 'PAR map');
  await press(sheet, 'Unlock Premium for');
  await expect(page.getByText('No PAR maps yet')).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL(url);
});

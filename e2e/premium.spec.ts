import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/fixtures';
import { createKeeper } from './support/keeper';
import { blueChart, chooseFile, storedWhen } from './support/media';
import { grantPremium, sheetOf } from './support/premium';
import { choose, press, textbox } from './support/screens';

test('check 7: PAR map asks a free keeper to upgrade, then opens with no restart', async ({
  page,
  demo,
}) => {
  const keeper = await createKeeper(demo);
  await keeper.open(page, `/tanks/${await keeper.addTank()}`);
  let loads = 0;
  page.on('load', () => loads++);

  await press(page, 'PAR map');
  const sheet = sheetOf(page);
  await expect(sheet.getByRole('img', { name: /heat map/ })).toBeVisible();
  await expect(sheet).toContainText('One payment, no subscription');
  await press(sheet, 'Unlock Premium for \\$19.99');
  await expect(sheet).toBeHidden();

  await press(page, 'Add PAR map');
  await chooseFile(page, 'Add tank photo', await blueChart());
  for (const [x, par] of [
    [40, '90'],
    [240, '310'],
  ] as const) {
    await page
      .getByRole('button', { name: 'Add a reading' })
      .click({ position: { x, y: 60 } });
    await textbox(page, 'PAR').fill(par);
    await press(page, 'Done');
  }
  await press(page, 'Save PAR map');
  await expect(
    page.getByRole('img', { name: /Legend: from 80 .* to 320/ }),
  ).toBeVisible();
  await storedWhen(keeper, 'parMap', 1);
  expect((await keeper.api('GET', '/account')).premium).toBe(true);
  expect(loads).toBe(0);
});

test('each refusal leaves the sheet open in its own words, and an approval unlocks', async ({
  page,
  demo,
}) => {
  const keeper = await createKeeper(demo);
  await keeper.open(page, '/settings');
  await press(page, 'Restore purchase');
  const sheet = sheetOf(page);
  await expect(sheet).toContainText('Nothing to restore');
  expect(
    (await new AxeBuilder({ page }).include('[role=dialog]').analyze())
      .violations,
  ).toEqual([]);

  for (const [outcome, words] of [
    ['Cancel', 'Cancelled'],
    ['Decline', 'Purchase declined'],
    ['Fail', 'Store unavailable'],
  ]) {
    await choose(page, outcome);
    await press(sheet, 'Unlock Premium');
    await expect(sheet).toContainText(words);
  }
  await choose(page, 'Ask to Buy');
  await page.context().setOffline(true);
  await press(sheet, 'Try again');
  await expect(sheet).toContainText('Needs connection');
  await page.context().setOffline(false);
  await press(sheet, 'Unlock Premium');
  await expect(sheet).toContainText('Waiting for approval');
  expect((await keeper.api('GET', '/account')).premium).toBe(false);

  await press(sheet, 'Approve');
  await expect(sheet).toContainText('Premium is yours');
  await press(sheet, 'Done');
  await expect(page.getByText(/^Demo purchase, \d+ \w+ \d{4}$/)).toBeVisible();
});

test('a receipt that the server missed survives a reload, and Premium then works offline', async ({
  page,
  demo,
}) => {
  const keeper = await createKeeper(demo);
  await keeper.open(page, `/tanks/${await keeper.addTank()}`, {
    remember: true,
  });
  await page.context().route('**/premium/verify', (route) => route.abort());
  await press(page, 'PAR map');
  await press(sheetOf(page), 'Unlock Premium for');
  await expect(sheetOf(page)).toContainText('Your purchase is safe');

  await page.goto('about:blank');
  await page.context().unrouteAll();
  await page.goto(`${demo.url}/settings`);
  await expect(page.getByText('Premium is active')).toBeVisible();

  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
  await page.reload();
  await expect(page.getByText('Premium is active')).toBeVisible();
});

test('a server that sells nothing says so, and the page unlocks by itself and locks after a revoke', async ({
  page,
  server,
  keeper,
}) => {
  await keeper.open(page, `/tanks/${await keeper.addTank()}`);
  await press(page, 'PAR map');
  const sheet = sheetOf(page);
  await expect(sheet).toContainText('Not sold on this server');
  await expect(sheet).not.toContainText('Demo store');

  for (const name of ['Terms', 'Help']) {
    const opening = page.context().waitForEvent('page');
    await press(sheet, name);
    const opened = await opening;
    await expect(
      opened.getByRole('heading', { name: `Premium ${name}` }),
    ).toBeVisible();
    await opened.close();
  }

  await grantPremium(server, keeper);
  await expect(page.getByText('No PAR maps yet')).toBeVisible({
    timeout: 15_000,
  });

  await server.cli('revoke', keeper.email);
  await keeper.open(page, '/settings');
  await expect(page.getByText('You are on the free plan')).toBeVisible();
  await expect(server.cli('grant', 'nobody@example.com')).rejects.toThrow(
    'No account has the address',
  );
});

test('the sheet pictures each feature that it sells', async ({
  page,
  keeper,
}) => {
  await keeper.open(page, '/settings');
  await press(page, 'Unlock Premium');
  const sheet = sheetOf(page);
  await expect(sheet.getByRole('radio', { checked: true })).toHaveText(
    'Dose advice and calculator',
  );
  for (const [feature, shows, photos] of [
    ['PAR maps', 'heat map', 1],
    ['Colour correction', 'half corrected', 1],
    ['Receipt scan', 'a receipt', 0],
    ['Controller imports', 'probes', 0],
    ['AI exports', 'report', 0],
    ['Dose advice and calculator', 'daily dose', 0],
  ] as const) {
    await choose(page, feature);
    const picture = sheet.getByRole('img', { name: shows });
    await expect(picture).toBeVisible();
    const loaded = (images: HTMLImageElement[]) =>
      images.filter((image) => image.naturalWidth > 0).length;
    await expect
      .poll(() => picture.locator('img').evaluateAll(loaded))
      .toBe(photos);
  }
});

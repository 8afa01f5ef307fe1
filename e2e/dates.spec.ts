import { expect, test } from './support/fixtures';
import { daysAgo } from './support/keeper';
import {
  fillValues,
  openLog,
  pressSaveTest,
  saveTest,
} from './support/logTest';
import { textbox } from './support/screens';

test('a two-digit year gets its century, and a wrong year a message', async ({
  page,
  keeper,
}) => {
  const tankId = await keeper.addTank();
  await keeper.open(page, `/tanks/${tankId}/equipment-form`);
  await textbox(page, 'Name').fill('Skimmer');
  const date = page.locator('input[type=date]').first();

  await date.fill('0202-03-03');
  await page.getByRole('button', { name: /^Save/ }).click();
  await expect(page.getByText('Check the year')).toBeVisible();

  await page.getByRole('button', { name: /^Clear/ }).click();
  await date.pressSequentially('030326');
  await page.getByRole('button', { name: /^Save/ }).click();
  await expect
    .poll(() => keeper.stored('equipment'))
    .toMatchObject([{ purchasedAt: '2026-03-03' }]);
});

test('a device whose clock is 30 days fast dates its test by the server, also offline', async ({
  page,
  browser,
  keeper,
}) => {
  await keeper.addTank();
  await page.clock.install({ time: daysAgo(-30) });
  await keeper.open(page, '/parameters');
  await page.getByText('No tests yet').waitFor();
  await page.context().setOffline(true);
  await openLog(page);
  await expect(page.getByText("clock differs from the server's")).toBeVisible();
  await fillValues(page, { Alkalinity: '8.5' });
  await saveTest(page);
  await page.context().setOffline(false);
  await expect.poll(() => keeper.stored('reading')).toHaveLength(1);
  const [{ takenAt }] = await keeper.stored('reading');
  expect(takenAt > daysAgo(1) && takenAt < daysAgo(-1)).toBe(true);

  const other = await browser.newPage();
  await keeper.open(other, '/parameters');
  await other.getByTestId('test').waitFor();
  await openLog(other);
  await fillValues(other, { Alkalinity: '5.5' });
  await pressSaveTest(other);
  await expect(other.getByTestId('test-alerts')).toContainText(
    /Alkalinity.*low/,
  );
  await other.close();
});

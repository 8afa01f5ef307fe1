import { expect, test } from './support/fixtures';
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

import { expect, test } from './support/fixtures';
import { logTest } from './support/logTest';
import { exactButton, press } from './support/screens';

test('a test logged offline in a tank that was deleted elsewhere is listed as not kept', async ({
  page,
  context,
  keeper,
}) => {
  const id = await keeper.addTank();
  await keeper.open(page, '/parameters');
  await expect(page.getByText('Display').first()).toBeVisible();
  await context.setOffline(true);
  await logTest(page, { Alkalinity: '8.2', Calcium: '430' });
  const updatedAt = new Date().toISOString();
  await keeper.api('POST', '/sync/push', {
    changes: [{ id, type: 'tank', updatedAt, deleted: true }],
  });

  await context.setOffline(false);
  await expect(
    page.getByText('2 changes were not kept. See Settings'),
  ).toBeVisible();
  await press(page, 'Home');
  await exactButton(page, 'Review').click();
  await expect(page.getByText('Alkalinity 8.2 dKH')).toBeVisible();
  await expect(
    page.getByText('Its tank was deleted on another device.'),
  ).toHaveCount(2);

  await exactButton(page, 'Clear list').click();
  await expect(page.getByText('Not kept', { exact: true })).toBeHidden();
  await page.goBack();
  await expect(exactButton(page, 'Review')).toBeHidden();
});

import { expect, test } from './support/fixtures';
import { inDays, startAtNoon } from './support/fixedDay';
import { deleteRecord, press, textbox } from './support/screens';

test('equipment is added, serviced, edited and deleted', async ({
  page,
  keeper,
}) => {
  await startAtNoon(page);
  await keeper.open(page, `/tanks/${await keeper.addTank()}`);
  await press(page, 'Equipment');
  await press(page, 'Add equipment');
  await textbox(page, 'Name').fill('Return pump');
  await textbox(page, 'Service every').fill('90');
  await page.getByLabel('Purchase date').fill(inDays(2));
  await press(page, 'Save equipment');
  await expect(page.getByText("Can't be in the future")).toBeVisible();
  await page.getByLabel('Purchase date', { exact: true }).fill(inDays(-100));
  const lastService = page.getByLabel('Last service', { exact: true });
  await lastService.fill(inDays(-101));
  await press(page, 'Save equipment');
  await expect(
    page.getByText("Can't be before the purchase date"),
  ).toBeVisible();
  await lastService.fill(inDays(-100));
  await press(page, 'Save equipment');
  await expect(page.getByText('10 days overdue')).toBeVisible();

  await press(page, 'Serviced: Return pump');
  await expect(page.getByText('Due in 90 days')).toBeVisible();
  await press(page, 'Return pump');
  await textbox(page, 'Brand').fill('Tidal');
  await press(page, 'Save equipment');
  await expect
    .poll(() => keeper.stored('equipment'))
    .toMatchObject([{ brand: 'Tidal', lastServiceAt: inDays(0) }]);

  await press(page, 'Return pump Tidal');
  await deleteRecord(page, 'equipment');
  await expect(page.getByText('No equipment yet')).toBeVisible();
  await expect.poll(() => keeper.stored('equipment')).toEqual([]);
});

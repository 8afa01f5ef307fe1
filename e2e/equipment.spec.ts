import { expect, test } from './support/fixtures';
import { inDays, startAtNoon } from './support/fixedDay';
import { deleteRecord, press, textbox } from './support/screens';
import { actApart } from './support/twoDevices';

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

test('a service survives a new brand on another device', async ({
  page,
  keeper,
}) => {
  const tankId = await keeper.addTank();
  await keeper.add('equipment', {
    tankId,
    name: 'Skimmer',
    serviceEveryDays: 90,
  });
  await actApart(
    page,
    async (device) => {
      await keeper.open(device, `/tanks/${tankId}/equipment`);
      await expect(device.getByText('Service due')).toBeVisible();
    },
    (first) => press(first, 'Serviced: Skimmer'),
    async (later) => {
      await press(later, 'Skimmer');
      await textbox(later, 'Brand').fill('Tidal');
      await press(later, 'Save equipment');
    },
  );
  await expect(page.getByText('Tidal')).toBeVisible();
  await expect(page.getByText('Due in 90 days')).toBeVisible();
  expect(await keeper.stored('equipment')).toMatchObject([
    { brand: 'Tidal', lastServiceAt: expect.any(String) },
  ]);
});

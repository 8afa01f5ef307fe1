import { expect, test } from './support/fixtures';
import { fillValues, openLog, saveTest, valueField } from './support/logTest';
import { button } from './support/screens';

test('a target is edited for one tank, set by a preset and reset', async ({
  page,
  keeper,
}) => {
  const tankId = await keeper.addTank();
  await keeper.addDailyTests(tankId, 'alkalinity', [10.2]);
  await keeper.open(page, '/parameters');
  await expect(page.getByTestId('test')).toContainText('High');
  await button(page, 'Targets').click();

  await button(page, /^Alkalinity/).click();
  await fillValues(page, { Minimum: '11', Maximum: '10,5' });
  await button(page, 'Save target').click();
  await expect(
    page.getByText('The maximum must be above the minimum'),
  ).toBeVisible();
  await fillValues(page, { Minimum: '9' });
  await page.keyboard.press('Escape');
  await button(page, 'Stay').click();
  await button(page, 'Save target').click();
  await expect
    .poll(() => keeper.stored('tankTarget'))
    .toMatchObject([{ tankId, paramKey: 'alkalinity', min: 9, max: 10.5 }]);
  await button(page, 'Back').click();
  await expect(page.getByTestId('test')).toContainText('In range');

  await button(page, 'Targets').click();
  await page.getByRole('radio', { name: 'SPS' }).click();
  await expect(button(page, /^Alkalinity/)).toContainText('7.5–8.5 dKH');
  await button(page, 'Undo').click();
  await expect(button(page, /^Alkalinity/)).toContainText('9–10.5 dKH');
  await button(page, 'Reset all').click();
  await expect(page.getByRole('radio', { name: 'Mixed reef' })).toBeChecked();
  await expect.poll(() => keeper.stored('tankTarget')).toEqual([]);
});

test('a target set in the chosen unit holds a reading on its bound', async ({
  page,
  keeper,
}) => {
  await keeper.addTank();
  await keeper.open(page, '/settings');
  await button(page, 'Parameter units').click();
  await button(page, /^Temperature/).click();
  await page.getByRole('radio', { name: '°F' }).click();
  await button(page, 'Back').click();
  await button(page, /^Parameters$/).click();
  await button(page, 'Targets').click();
  await button(page, /^Temperature/).click();
  await fillValues(page, { Maximum: '78' });
  await button(page, 'Save target').click();
  await button(page, 'Back').click();

  await openLog(page);
  await fillValues(page, { Temperature: '78' });
  await saveTest(page);
  await expect(button(page, 'Temperature 78 °F In range')).toBeVisible();
  await expect
    .poll(() => keeper.stored('tankTarget'))
    .toMatchObject([{ min: 24, max: expect.closeTo(25.5556, 4) }]);
});

test('a custom parameter is made from the log form, judged, and deleted with its readings', async ({
  page,
  keeper,
}) => {
  await keeper.addTank();
  await keeper.open(page, '/parameters');
  await button(page, 'Targets').waitFor();
  await openLog(page);
  await valueField(page, 'Search parameters').fill('Rubidium');
  await page.keyboard.press('Enter');
  await expect(valueField(page, 'Name')).toHaveValue('Rubidium');
  await fillValues(page, {
    Name: 'calcium',
    Unit: 'µg/L',
    Minimum: '90',
    Maximum: '150',
  });
  await button(page, 'Save parameter').click();
  await expect(
    page.getByText('There is already a parameter of this name'),
  ).toBeVisible();
  await fillValues(page, { Name: 'Rubidium' });
  await button(page, 'Save parameter').click();
  await expect(valueField(page, 'Rubidium')).toBeFocused();
  await page.keyboard.type('60');
  await saveTest(page);
  await expect(button(page, 'Rubidium 60 µg/L Low')).toBeVisible();
  await expect.poll(() => keeper.stored('reading')).toHaveLength(1);

  await button(page, 'Settings').click();
  await button(page, 'Custom parameters').click();
  await button(page, 'Rubidium').click();
  await button(page, 'Delete parameter').click();
  await expect(page.getByText('along with 1 reading')).toBeVisible();
  await button(page, /^Delete$/).click();
  await expect.poll(() => keeper.stored('reading')).toEqual([]);
  expect(await keeper.stored('parameterDef')).toEqual([]);
});

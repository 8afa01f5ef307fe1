import { expect, test } from './support/fixtures';
import { daysAgo } from './support/keeper';
import {
  fillValues,
  logTest,
  openLog,
  pressSaveTest,
  saveTest,
  storedValues,
  valueField,
} from './support/logTest';
import { exactButton, press } from './support/screens';

const choose = (page, name) => page.getByRole('radio', { name }).click();

let tankId: string;

test.beforeEach(async ({ keeper }) => {
  tankId = await keeper.addTank();
});

async function openHome(page, keeper) {
  await keeper.open(page);
  await expect(page.getByTestId('tank-card').first()).toBeVisible();
}

test('check 2: 10.2 dKH against 7.5–9 is marked out of range and raises a dashboard alert', async ({
  page,
  keeper,
}) => {
  await openHome(page, keeper);
  await exactButton(page, 'Parameters').click();
  await openLog(page);
  await expect(page.getByTestId('value-alkalinity')).toContainText(
    'Target 7.5–9',
  );
  await fillValues(page, { Alkalinity: '10.2' });
  await pressSaveTest(page);
  await expect(page.getByTestId('test-alerts')).toContainText(
    'Alkalinity is high',
  );
  await exactButton(page, 'Done').click();
  await expect(
    page
      .getByTestId('test')
      .getByRole('button', { name: 'Alkalinity 10.2 dKH High' }),
  ).toBeVisible();

  await exactButton(page, 'Home').click();
  await page.getByTestId('tank-card').click();
  await expect(page.getByTestId('alert')).toContainText(
    /Alkalinity.*high.*10\.2/i,
  );
});

test('check 3: 78 °F is stored as 25.6 °C and shows as 78 °F in the list', async ({
  page,
  keeper,
}) => {
  await openHome(page, keeper);
  await exactButton(page, 'Settings').click();
  await choose(page, 'Imperial');
  await exactButton(page, 'Parameters').click();
  await logTest(page, { Temperature: '78' });

  await expect(page.getByTestId('test')).toContainText('78 °F');
  await expect.poll(storedValues(keeper)).toEqual({ temperature: 25.6 });

  await exactButton(page, 'Settings').click();
  await choose(page, 'Metric');
  await exactButton(page, 'Parameters').click();
  await expect(page.getByTestId('test')).toContainText('25.6 °C');
});

test('a five-parameter test takes two taps and the digits', async ({
  page,
  keeper,
}) => {
  await keeper.addDailyTests(tankId, 'alkalinity', [8.6]);
  await openHome(page, keeper);
  await expect(page.getByTestId('tank-card')).toContainText('8.6');

  await exactButton(page, 'Log test').click();
  await expect(valueField(page, 'Alkalinity')).toBeFocused();
  await expect(page.getByTestId('value-alkalinity')).toContainText('Last 8.6');
  await page.keyboard.type('8,2\n430\n1,350\n0\n.04\n');
  await expect(page.getByTestId('value-alkalinity')).toContainText('In range');
  await expect(page.getByTestId('value-nitrate')).toContainText('Low');
  await saveTest(page);

  await expect.poll(storedValues(keeper)).toEqual({
    alkalinity: 8.2,
    calcium: 430,
    magnesium: 1350,
    nitrate: 0,
    phosphate: 0.04,
  });
  await expect(page.getByTestId('headline-nitrate')).toContainText('0 ppm');
  await exactButton(page, 'Parameters').click();
  await exactButton(page, 'Nitrate 0 ppm Low').waitFor();
  await choose(page, 'Charts');
  await expect(page.getByTestId('chart-nitrate')).toBeVisible();
});

test('10 ppb phosphorus is 0.031 ppm phosphate, and each kit’s unit is remembered', async ({
  page,
  keeper,
}) => {
  await openHome(page, keeper);
  await openLog(page);
  for (const [parameter, unit, text] of [
    ['Phosphate', 'ppb P', '10'],
    ['Alkalinity', 'meq/L', '3'],
    ['Salinity', 'mS/cm', '53'],
  ]) {
    await page.getByRole('button', { name: `Unit of ${parameter}` }).click();
    await choose(page, new RegExp(`^${unit}`));
    await fillValues(page, { [parameter]: text });
  }
  await expect(page.getByTestId('value-phosphate')).toContainText(
    '= 0.031 ppm',
  );
  await saveTest(page);
  await expect(page.getByTestId('headline-phosphate')).toContainText(
    '0.031 ppm',
  );
  await expect.poll(storedValues(keeper)).toEqual({
    phosphate: expect.closeTo(0.030661, 6),
    alkalinity: expect.closeTo(8.4, 9),
    salinity: expect.closeTo(34.947, 3),
  });

  await openLog(page);
  await expect(exactButton(page, 'Unit of Phosphate: ppb P')).toBeVisible();
  await expect(page.getByTestId('value-salinity')).toContainText(
    /Last 53\.0.*mS\/cm/,
  );
});

test('slips get an offer, and an unusual value can be confirmed', async ({
  page,
  keeper,
}) => {
  await openHome(page, keeper);
  await openLog(page);
  await exactButton(page, 'Save test').click();
  await expect(page.getByText('Enter at least one value.')).toBeVisible();

  await fillValues(page, {
    Alkalinity: '83',
    Calcium: '700',
    Nitrate: '900',
    Salinity: '1.026',
  });
  await exactButton(page, 'Save test').click();
  await expect(valueField(page, 'Alkalinity')).toBeFocused();
  for (const message of [
    '83: did you mean 8.3?',
    '700 ppm is unusually high',
    'Nitrate must be within 0–500 ppm',
    '1.026 looks like specific gravity',
  ]) {
    await expect(page.getByText(message)).toBeVisible();
  }
  await exactButton(page, 'Use 8.3 dKH').click();
  await exactButton(page, 'Use 1.026 SG').click();
  await exactButton(page, 'Keep as typed').click();
  await fillValues(page, { Nitrate: '' });
  await saveTest(page);
  await expect.poll(storedValues(keeper)).toEqual({
    alkalinity: 8.3,
    calcium: 700,
    salinity: expect.closeTo(34.51, 2),
  });
});

test('a backdated test with a note and a searched parameter survives a reload half-filled', async ({
  page,
  keeper,
}) => {
  await keeper.open(page, '/', { remember: true });
  await expect(page.getByTestId('tank-card')).toBeVisible();
  await openLog(page);
  await valueField(page, 'Search parameters').fill('k');
  await page.keyboard.press('Enter');
  await expect(valueField(page, 'Potassium')).toBeFocused();
  await page.keyboard.type('400');
  await valueField(page, 'Note').fill('New kit');
  await page.getByRole('button', { name: 'Change the time' }).click();
  await page.getByLabel('Time', { exact: true }).fill('18:30');
  await page.getByLabel('Date', { exact: true }).fill(daysAgo(-2).slice(0, 10));
  await exactButton(page, 'Save test').click();
  await expect(page.getByText("A test can't be in the future.")).toHaveCount(2);
  const date = daysAgo(3).slice(0, 10);
  await page.getByLabel('Date', { exact: true }).fill(date);

  await exactButton(page, 'Back').click();
  await exactButton(page, 'Parameters').click();
  await expect(page.getByText('No tests yet').last()).toBeVisible();
  await page.reload();
  await openLog(page);
  await expect(page.getByText('Your unsaved test is back.')).toBeVisible();
  await saveTest(page);
  await expect
    .poll(() => keeper.stored('reading'))
    .toMatchObject([
      {
        paramKey: 'potassium',
        value: 400,
        note: 'New kit',
        takenAt: `${date}T18:30:00.000Z`,
      },
    ]);
  await openLog(page);
  await expect(valueField(page, 'Potassium')).toHaveValue('');
});

test('values follow a change of tank, and the next test opens on that tank', async ({
  page,
  keeper,
}) => {
  const fragId = await keeper.addTank('Frag');
  await openHome(page, keeper);
  await openLog(page);
  await fillValues(page, { Alkalinity: '7.7' });
  await choose(page, 'Frag');
  await expect(page.getByRole('radio', { name: 'Frag' })).toBeChecked();
  await saveTest(page);
  await expect
    .poll(() => keeper.stored('reading'))
    .toMatchObject([{ tankId: fragId, value: 7.7 }]);

  await openLog(page);
  await expect(page.getByRole('radio', { name: 'Frag' })).toBeChecked();
  await choose(page, 'Display');
  await expect(page.getByRole('radio', { name: 'Display' })).toBeChecked();
  await expect(valueField(page, 'Alkalinity')).toHaveValue('');
});

test('25 ppb phosphorus is listed as typed, and 0.05 in that row is offered as ppm', async ({
  page,
  keeper,
}) => {
  await keeper.open(page, '/parameters');
  await openLog(page);
  await valueField(page, 'Search parameters').fill('phosphorus');
  await page.keyboard.press('Enter');
  await fillValues(page, { Phosphate: '25' });
  await saveTest(page);
  await expect(page.getByTestId('test')).toContainText('0.077 ppm25 ppb P');

  await openLog(page);
  await fillValues(page, { Phosphate: '0.05' });
  await exactButton(page, 'Use 0.05 ppm').click();
  await saveTest(page);
  await expect(page.getByTestId('test').first()).toContainText('0.05 ppm');
});

test('a draft loses the row of a custom parameter that is deleted', async ({
  page,
  keeper,
}) => {
  const definition = {
    key: 'custom:par',
    label: 'Flow',
    canonicalUnit: '',
    defaultMin: 0,
    defaultMax: 100,
  };
  await keeper.add('parameterDef', definition);
  await openHome(page, keeper);
  await openLog(page);
  await fillValues(page, { Calcium: '430', Flow: '40' });
  await exactButton(page, 'Back').click();
  await exactButton(page, 'Settings').click();
  await exactButton(page, 'Custom parameters').click();
  await press(page, 'Flow');
  await press(page, 'Delete');
  await exactButton(page, 'Delete').click();
  await expect.poll(() => keeper.stored('parameterDef')).toEqual([]);
  await exactButton(page, 'Back').click();

  await openLog(page);
  await expect(page.getByTestId('value-custom:par')).toBeHidden();
  await saveTest(page);
  await expect.poll(storedValues(keeper)).toEqual({ calcium: 430 });
});

test('a saved test shows what changed and what needs attention, or else costs no tap', async ({
  page,
  keeper,
}) => {
  await keeper.addDailyTests(tankId, 'alkalinity', [8.3, 8.2, 8.3]);
  await keeper.addDailyTests(tankId, 'calcium', [420, 425, 420]);
  await keeper.addDailyTests(tankId, 'nitrate', [30]);
  await openHome(page, keeper);
  await openLog(page);
  await fillValues(page, { Alkalinity: '8.2' });
  await pressSaveTest(page);
  await expect(page.getByTestId('toast')).toContainText(
    'Test saved. All in range. Much as last time',
  );
  await expect(page.getByTestId('tank-card')).toBeVisible();

  await openLog(page);
  await fillValues(page, { Alkalinity: '6.8', Calcium: '425' });
  await pressSaveTest(page);
  await expect(page.getByTestId('test-alerts').getByRole('button')).toHaveText([
    /^Alkalinity.*low/,
  ]);
  await expect(page.getByTestId('test-changes')).toContainText(
    /Alkalinity 6\.8 dKHWas 8\.2 · \w+−1\.4Calcium 425 ppm.*\+5/,
  );
  await exactButton(page, 'Open tank').click();
  await expect(
    page.getByTestId('alert').filter({ hasText: 'Alkalinity' }),
  ).toBeVisible();
  await exactButton(page, 'Back').click();
  await expect(page.getByTestId('tank-card')).toBeVisible();
});

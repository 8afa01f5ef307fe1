import { expect, test } from './support/fixtures';
import { daysAgo } from './support/keeper';
import { logTest, openLog } from './support/logTest';
import { button, choose, exactButton, textbox } from './support/screens';

async function addTank(page, keeper, kind) {
  await keeper.open(page, '/tank-form');
  await textbox(page, 'Name').fill('New');
  await textbox(page, 'Volume').fill('80');
  await choose(page, kind);
  await exactButton(page, 'Save tank').click();
  await page.getByTestId('tank-card').waitFor();
}

test('a fish-only tank gets its own targets and rows, and offers import', async ({
  page,
  keeper,
}) => {
  await addTank(page, keeper, 'Fish only');
  await openLog(page);
  await expect(page.getByTestId(/^value-/)).toHaveText([
    /^NitrateTarget 0–40/,
    /^Salinity/,
    /^Temperature/,
    /^pH/,
    /^Ammonia/,
  ]);
  await exactButton(page, 'Back').click();
  await exactButton(page, 'Parameters').click();
  await exactButton(page, 'Import past tests').click();
  await expect(page).toHaveURL(/\/import/);
});

test('a cycling tank says when its cycle has finished, and becomes a reef', async ({
  page,
  keeper,
}) => {
  const tankId = await keeper.add('tank', {
    name: 'New',
    volumeLiters: 80,
    createdAt: daysAgo(30),
    kind: 'cycling',
  });
  await keeper.addDailyTests(tankId, 'ammonia', [2, 0.5, 0, 0]);
  await keeper.addDailyTests(tankId, 'nitrite', [0, 2, 0, 0]);
  await keeper.open(page, `/tanks/${tankId}`);
  await expect(page.getByText('Nearly cycled')).toBeVisible();
  await openLog(page);
  await expect(page.getByTestId(/^value-/)).toContainText([
    'Ammonia',
    'Nitrite',
    'Nitrate',
  ]);
  await exactButton(page, 'Back').click();
  await logTest(page, { Nitrate: '12' });
  await expect(page.getByText('indicate a finished cycle')).toBeVisible();

  await button(page, 'Set kind').click();
  await choose(page, 'SPS');
  await exactButton(page, 'Save tank').click();
  await expect(page.getByText('indicate a finished cycle')).toBeHidden();
  await openLog(page);
  await expect(page.getByTestId('value-alkalinity')).toContainText(
    'Target 7.5–8.5',
  );
});

test('units that are picked in an abandoned form change nothing, and a wild volume is refused', async ({
  page,
  keeper,
}) => {
  await keeper.addTank();
  await keeper.open(page);
  await exactButton(page, 'Add tank').click();
  await choose(page, 'Imperial');
  await textbox(page, 'Name').fill('Ocean');
  await textbox(page, 'Volume').fill('1e23');
  await exactButton(page, 'Save tank').click();
  await expect(page.getByText('That number is too large')).toBeVisible();
  await textbox(page, 'Volume').fill('90000000');
  await expect(page.getByText('too large for an aquarium')).toBeVisible();
  await exactButton(page, 'Back').click();
  await expect(page.getByTestId('tank-card')).toHaveText([/300 L/]);
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('a first tank starts in gallons', async ({ page, keeper }) => {
    await addTank(page, keeper, 'SPS');
    await expect(page.getByTestId('tank-card')).toContainText('80 US gal');
    await expect
      .poll(() => keeper.stored('settings'))
      .toMatchObject([{ unitSystem: 'imperial' }]);
  });
});

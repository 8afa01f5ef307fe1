import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';
import { daysAgo } from './support/keeper';
import { button } from './support/screens';

const FALLING = [9, 8.8, 8.5, 8.3, 8, 7.8];

/** A tank with readings given as `[paramKey, value, days ago, other fields]`. */
async function tankWith(keeper, readings) {
  const tankId = await keeper.addTank();
  await keeper.addMany(
    'reading',
    readings.map(([paramKey, value, days, more]) => ({
      tankId,
      paramKey,
      value,
      source: 'manual',
      takenAt: daysAgo(days),
      ...more,
    })),
  );
  return tankId;
}

const weekly = (paramKey, values) =>
  values.map((value, at) => [paramKey, value, 7 * (values.length - 1 - at)]);

const fromLab = { source: 'icp' };

test('a slow fall is named on every screen, drawn, and explained', async ({
  page,
  keeper,
}) => {
  await tankWith(keeper, weekly('alkalinity', FALLING));
  await keeper.open(page);
  const card = page.getByTestId('tank-card');
  await expect(card).toContainText('1 drifting');
  await expect(page.getByTestId('headline-alkalinity')).toHaveText(
    /^Alkalinity7\.8 dKHIn range for nowFalling 0\.2\d dKH a week; below 7\.5 in about \d days$/,
  );
  const { height } = await card.getByTestId('sparkline').boundingBox();
  expect(height).toBeGreaterThan(24);

  await card.click();
  await expect(page.getByTestId('alert')).toContainText(
    'Alkalinity is falling',
  );
  const tile = page.getByTestId('tile-alkalinity');
  await expect(tile).toContainText(
    /7\.8 dKH.*In range for now.*Falling.*Stability 83, fair/,
  );
  await tile.click();
  await expect(page.getByTestId('verdict')).toContainText(
    /Falling 0\.2\d dKH a week since \d+ \w+; below 7\.5 in about \d days\..*7-day drift−0\.2 dKH14-day stability83, fair/,
  );
  await expect(page.getByTestId('legend')).toContainText(/Trend.*Forecast/);
  await expect(page.getByText('7.8 dKH').filter({ visible: true })).toHaveCount(
    1,
  );

  await button(page, 'How this is worked out').click();
  await expect(page.getByRole('dialog')).toContainText(
    /Your 6 tests since .* follow a line from 9\.0 dKH to 7\.8 dKH/,
  );
});

test('live chemistry comes first, by urgency, and a lab report is one row', async ({
  page,
  keeper,
}) => {
  await tankWith(keeper, [
    ...weekly('alkalinity', FALLING),
    ...weekly('calcium', [435, 420, 430, 425, 435, 420]),
    ['nitrate', 0, 0],
    ['phosphate', 0, 0],
    ['magnesium', 1500, 40],
    ['ammonia', 0.25, 700],
    ...['copper', 'tin', 'zinc'].map((key) => [key, 0.2, 30, fromLab]),
  ]);
  await keeper.open(page);
  const card = page.getByTestId('tank-card');
  await expect(card).toContainText(
    /3 need attention.*3 lab results out of range/,
  );
  await expect(page.getByTestId('concerns')).toHaveText(
    'Nitrate and phosphate are both at zeroMagnesium was high',
  );
  await card.click();

  await expect(page.getByTestId('alert')).toHaveText([
    /Nitrate and phosphate are both at zero/,
    /Alkalinity is falling/,
    /Magnesium was high/,
  ]);
  await expect(page.getByTestId('alerts')).toContainText(
    /Overdue for a testMagnesium3 lab results out of range/,
  );
  await expect(page.getByTestId('tile-calcium')).toContainText(
    /In range.*7-day drift −15 ppm, within scatter/,
  );
  await expect(page.getByTestId('tile-nitrate')).toContainText(
    'Too early for a trend',
  );
  await expect(page.getByTestId('tile-ammonia')).toHaveCount(0);
  await page.getByRole('button', { name: /^3 lab results out/ }).click();
  await expect(page.getByTestId('alert')).toHaveCount(6);
});

test('Seen quiets an alert on every device, until the next result', async ({
  page,
  keeper,
}) => {
  const tankId = await tankWith(keeper, [['phosphate', 0.3, 2]]);
  await keeper.open(page, `/tanks/${tankId}`);
  const panel = page.getByTestId('alerts');
  await button(page, 'Seen: Phosphate is high').click();
  await expect(panel).toHaveText('1 alert seenShow 1 seen alert');
  await button(page, 'Show 1 seen alert').click();
  await button(page, 'Restore: Phosphate is high').click();
  await expect(panel).toContainText('1 out of range');
  await button(page, 'Seen: Phosphate is high').click();
  await expect
    .poll(() => keeper.stored('alertSetting'))
    .toMatchObject([{ paramKey: 'phosphate', seen: [{ value: 0.3 }] }]);

  await keeper.addDailyTests(tankId, 'phosphate', [0.3]);
  await keeper.open(page, `/tanks/${tankId}`);
  await expect(page.getByTestId('alert')).toContainText('Phosphate is high');
});

test('a parameter that is not tracked stops nagging, and can be tracked again', async ({
  page,
  keeper,
}) => {
  const tankId = await tankWith(keeper, [
    ['alkalinity', 8, 0],
    ['ph', 8.1, 20],
  ]);
  await keeper.open(page, `/tanks/${tankId}`);
  const panel = page.getByTestId('alerts');
  await expect(panel).toContainText('Time to test');
  await page.getByRole('button', { name: /^Overdue for a test/ }).click();
  await button(page, 'Stop tracking pH').click();
  await expect(panel).toHaveText('All in range');
  await expect
    .poll(() => keeper.stored('alertSetting'))
    .toMatchObject([{ paramKey: 'ph', tracked: false }]);

  await button(page, 'Show 1 not tracked').click();
  await page.getByTestId('tile-ph').click();
  await page.getByRole('switch', { name: /Track in this tank/ }).click();
  await button(page, 'Back').click();
  await expect(panel).toContainText('Time to test');
});

test('a probe that reads in range does not hide a low test', async ({
  page,
  keeper,
}) => {
  const tankId = await tankWith(keeper, [
    ['salinity', 32, 0.02],
    [
      'salinity',
      35,
      0.01,
      { source: 'controller', controllerId: randomUUID() },
    ],
  ]);
  await keeper.open(page, `/tanks/${tankId}`);
  await expect(page.getByTestId('tile-salinity')).toContainText(
    /Controller.*35\.0 ppt.*Sources differ/,
  );
  await expect(page.getByTestId('alert')).toHaveText(
    /Salinity is low.*32\.0 ppt.*Test, /,
  );
});

test('a reading dated ahead hides nothing, and leads to its date', async ({
  page,
  keeper,
}) => {
  const tankId = await tankWith(keeper, [
    ['alkalinity', 8.5, -30],
    ['alkalinity', 5.5, 0],
  ]);
  await keeper.open(page, `/tanks/${tankId}/parameters/alkalinity`);
  await expect(page.getByTestId('verdict')).toContainText(/5\.5 dKH.*Low/);
  await expect(page.getByTestId('series-figures')).toContainText(/^1 test/);
  await expect(page.getByText('1 reading dated ahead')).toBeVisible();
  await button(page, 'Correct').click();
  await expect(page.getByRole('heading', { name: 'Edit test' })).toBeVisible();
  await expect(page.getByRole('textbox', { name: /Alkalinity/ })).toHaveValue(
    '8.5',
  );
});

test("due tasks are within a phone's screen of the dashboard's top", async ({
  page,
  keeper,
}) => {
  const keys = [
    'alkalinity',
    'calcium',
    'magnesium',
    'nitrate',
    'salinity',
    'ph',
  ];
  const tankId = await tankWith(
    keeper,
    keys.map((key) => [key, 1, 0]),
  );
  const date = daysAgo(2).slice(0, 10);
  await keeper.add('task', {
    tankId,
    title: 'Change water',
    category: 'Water change',
    scheduleType: 'weekly',
    anchorDate: date,
    nextDue: date,
    remind: false,
  });
  await page.setViewportSize({ width: 390, height: 844 });
  await keeper.open(page, `/tanks/${tankId}`);
  await expect(page.getByText('Change water')).toBeInViewport();
});

test('a wide Home shows every tested parameter with its trend', async ({
  page,
  keeper,
}) => {
  await tankWith(keeper, weekly('calcium', [450, 443, 436, 429, 422, 415]));
  await page.setViewportSize({ width: 1280, height: 900 });
  await keeper.open(page);
  await expect(page.getByTestId('headline-calcium')).toContainText(
    /Falling \d ppm a week/,
  );
});

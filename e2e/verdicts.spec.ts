import { randomUUID } from 'node:crypto';
import { expect, test } from './support/fixtures';
import { daysAgo } from './support/keeper';

const FALLING = [8.6, 8.5, 8.5, 8.4, 8.3, 8.3, 8.2, 8.1];

test('a verdict is one sentence, and a sheet shows its working', async ({
  page,
  keeper,
}) => {
  const tankId = await keeper.addTank();
  await keeper.addDailyTests(tankId, 'alkalinity', FALLING);
  await keeper.open(page, `/tanks/${tankId}`);

  const tile = page.getByTestId('tile-alkalinity');
  await expect(tile).toContainText(
    /(just now|min ago).*8\.1 dKH.*In range.*Falling.*Stability 89/,
  );
  await tile.click();
  await expect(page.getByTestId('verdict')).toContainText(
    '8.1 dKH, in range. Falling 0.48 a week over 8 tests; below 7.5 in about 8 days.',
  );
  await expect(page.getByTestId('drift-line')).toBeAttached();

  await page.getByRole('button', { name: 'How this is worked out' }).click();
  await expect(page.getByRole('dialog')).toContainText(
    /falls 0\.48 dKH a week.*\(0\.17 of 1\.5\): 89, fair/,
  );
});

test('tiles are honest about what is not known, and alerts come by urgency', async ({
  page,
  keeper,
}) => {
  const tankId = await keeper.addTank();
  const tested = (paramKey: string, value: number, days: number) => ({
    tankId,
    paramKey,
    value,
    source: 'manual',
    takenAt: daysAgo(days),
  });
  await keeper.addDailyTests(tankId, 'alkalinity', FALLING);
  await keeper.addMany('reading', [
    tested('nitrate', 0, 0),
    tested('calcium', 440, 7),
    tested('calcium', 425, 0),
    tested('magnesium', 1500, 40),
  ]);
  await keeper.open(page);
  await expect(page.getByTestId('tank-card')).toContainText('1 out of range');
  await expect(page.getByTestId('headline-nitrate')).toContainText(
    /0 ppm.*Low/,
  );
  await expect(page.getByTestId('concerns')).toHaveText(
    'Nitrate is low · Alkalinity is falling · Magnesium was high · 1 more',
  );
  await page.getByTestId('tank-card').click();

  await expect(page.getByTestId('alert')).toHaveText([
    /Nitrate is low/,
    /Alkalinity is falling/,
    /Magnesium was high/,
    /Calcium may be falling.*Possible drift: retest/,
  ]);
  await expect(page.getByTestId('alerts')).toContainText(
    /Overdue for a test\s*Magnesium/,
  );
  await expect(page.getByTestId('tile-nitrate')).toContainText(
    'Not enough tests',
  );
  await expect(page.getByTestId('tile-calcium')).toContainText(
    'Possible drift',
  );
  await expect(page.getByTestId('tile-magnesium')).toContainText(
    /40 days ago.*Was high/,
  );
});

test('a probe that reads in range does not hide a low test', async ({
  page,
  keeper,
}) => {
  const tankId = await keeper.addTank();
  await keeper.addMany('reading', [
    {
      tankId,
      paramKey: 'salinity',
      value: 32.5,
      source: 'manual',
      takenAt: daysAgo(0.02),
    },
    {
      tankId,
      paramKey: 'salinity',
      value: 35,
      source: 'controller',
      controllerId: randomUUID(),
      takenAt: daysAgo(0.01),
    },
  ]);
  await keeper.open(page, `/tanks/${tankId}`);
  await expect(page.getByTestId('tile-salinity')).toContainText(
    /Controller.*35\.0 ppt/,
  );
  await expect(page.getByTestId('alert')).toHaveText(
    /Salinity is low.*32\.5 ppt.*Test, /,
  );
});

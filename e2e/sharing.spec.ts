import sharp from 'sharp';
import { expect, test } from './support/fixtures';
import { button, exactButton } from './support/screens';

const FALLING = [8.6, 8.5, 8.5, 8.4, 8.3, 8.3, 8.2, 8.1];

test("a tank's summary is copied as text, without the e-mail address", async ({
  page,
  keeper,
}) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  const tankId = await keeper.addTank();
  await keeper.addDailyTests(tankId, 'alkalinity', FALLING);
  await keeper.add('journalNote', {
    tankId,
    text: 'Started GFO',
    notedAt: new Date().toISOString(),
  });
  await keeper.open(page, `/tanks/${tankId}`);
  await button(page, 'Share summary').click();
  await exactButton(page, 'Copy').click();
  await expect(page.getByText('Summary copied').last()).toBeVisible();

  const copied = await page.evaluate(() => navigator.clipboard.readText());
  expect(copied.split('\n')).toEqual([
    'Display: 300 L, logged for 7 days',
    expect.stringMatching(/^Last tested \d+ \w+ \d{4}$/),
    expect.stringMatching(/^Alkalinity 8\.1 dKH, in range\. Falling 0\.\d dKH/),
    expect.stringMatching(/^Recent changes: Started GFO \(\d+ \w+\)$/),
  ]);
});

test('a chart is saved as a picture, with its trend drawn', async ({
  page,
  keeper,
}) => {
  const tankId = await keeper.addTank();
  await keeper.addDailyTests(tankId, 'alkalinity', FALLING);
  await keeper.open(page, `/tanks/${tankId}/parameters/alkalinity`);
  await button(page, 'Share chart').click();
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByTestId('reading-marks')).toBeAttached();
  await expect(sheet).toContainText(/Display.*Alkalinity8\.1 dKH, in range/);
  await expect(sheet).not.toContainText(keeper.email);

  const saving = page.waitForEvent('download');
  await button(page, 'Share as a picture').click();
  const file = await saving;
  expect(file.suggestedFilename()).toMatch(/^Display Alkalinity .*\.png$/);
  const { data, info } = await sharp(await file.path())
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  expect(info.width).toBeGreaterThan(1000);
  const trendColour = Buffer.from('B0440A', 'hex');
  const plotHalf = data.subarray(0, data.length * 0.7);
  expect(plotHalf.includes(trendColour)).toBe(true);
});

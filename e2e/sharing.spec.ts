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

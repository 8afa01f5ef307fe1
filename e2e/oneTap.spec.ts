import type { Locator, Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { inDays, startAtNoon } from './support/fixedDay';
import { button, press, textbox } from './support/screens';
import { pickSpreadsheet } from './support/transfer';

/**
 * Taps one spot twice, the second time once `moved` holds. Animations stand
 * still meanwhile, so the taps count as quick however slow the machine is.
 */
async function tapTwice(page: Page, target: Locator, moved) {
  await target.click({ trial: true });
  const { x, y, width, height } = (await target.boundingBox())!;
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Animation.setPlaybackRate', { playbackRate: 0 });
  await page.mouse.click(x + width / 2, y + height / 2);
  await moved();
  await page.mouse.click(x + width / 2 + 5, y + height / 2 - 4);
  return () => devtools.send('Animation.setPlaybackRate', { playbackRate: 1 });
}

test('a double tap deletes one test, and each delete can be undone', async ({
  page,
  keeper,
}) => {
  await keeper.addDailyTests(await keeper.addTank(), 'ph', [8, 8.1, 8.2, 8.3]);
  await keeper.open(page, '/parameters');
  const cards = page.getByTestId('test');
  const bins = button(page, /^Delete test of/);

  const resume = await tapTwice(page, bins.first(), () =>
    expect(cards).toHaveCount(3),
  );
  await expect(page.getByTestId('toast')).toContainText('Test deleted: Today');
  // Another control answers at once.
  await bins.last().click();
  await expect(cards).toHaveText([/8\.2/, /8\.1/]);
  await resume();

  await press(page, 'Undo');
  await expect(cards).toHaveCount(3);
  await expect(page.getByTestId('toast')).toContainText('Test deleted: Today');
  await press(page, 'Undo');
  await expect(cards).toHaveCount(4);
});

for (const { verb, kind, path, record, said } of [
  {
    verb: 'Done',
    kind: 'task',
    path: () => '/maintenance',
    record: (title) => ({
      title,
      category: 'Water change',
      scheduleType: 'weekly',
      anchorDate: inDays(0),
      nextDue: inDays(0),
      remind: false,
    }),
    said: /“Pump .” done/,
  },
  {
    verb: 'Serviced',
    kind: 'equipment',
    path: (tankId) => `/tanks/${tankId}/equipment`,
    record: (name) => ({
      name,
      serviceEveryDays: 30,
      lastServiceAt: inDays(-40),
    }),
    said: /“Pump .” serviced today/,
  },
]) {
  test(`a double tap on ${verb} marks one row, and the toast names it`, async ({
    page,
    keeper,
  }) => {
    await startAtNoon(page);
    const tankId = await keeper.addTank();
    const rows = ['Pump A', 'Pump B'].map((n) => ({ tankId, ...record(n) }));
    await keeper.addMany(kind, rows);
    await keeper.open(page, path(tankId));
    const first = button(page, new RegExp(`^${verb}: `)).first();
    const before = (await first.getAttribute('aria-label'))!;

    const resume = await tapTwice(page, first, () =>
      expect(first).not.toHaveAttribute('aria-label', before),
    );
    await resume();
    const toast = page.getByTestId('toast');
    await expect(toast).toContainText(said);
    await expect(toast).toContainText(before.slice(-6));
    const title = await page.getByRole('heading', { level: 1 }).boundingBox();
    expect((await toast.boundingBox())!.y).toBeGreaterThan(
      title!.y + title!.height,
    );

    await press(page, 'Undo');
    await expect(toast).toBeHidden();
    await expect(first).toHaveAttribute('aria-label', before);
    await expect(page.getByTestId('sync-button')).toHaveCount(0);
    await expect
      .poll(() => keeper.stored(kind))
      .toEqual(
        expect.arrayContaining(rows.map((row) => expect.objectContaining(row))),
      );
  });
}

test('Save pressed twice saves once and goes back one screen', async ({
  page,
  keeper,
}) => {
  const tankId = await keeper.addTank();
  await keeper.open(page, `/tanks/${tankId}/equipment`);
  await press(page, 'Add equipment');
  await textbox(page, 'Name').fill('Skimmer');
  // As a key that repeats does: with no position, and before any redraw.
  await button(page, 'Save equipment').evaluate((save: HTMLElement) => {
    save.click();
    save.click();
  });
  await expect(page.getByTestId('toast')).toHaveText(
    'Equipment saved: Skimmer',
  );
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Equipment');
  await expect.poll(() => keeper.stored('equipment')).toHaveLength(1);
});

test('a double click on Import imports once', async ({ page, keeper }) => {
  const tankId = await keeper.addTank();
  await keeper.open(page, `/import?tankId=${tankId}`);
  await pickSpreadsheet(page, 'log.csv', 'Date,KH\n2026-03-02,8.1\n');
  await button(page, 'Import 1 reading').dblclick();
  await expect(page.getByTestId('toast')).toHaveText('Imported 1 reading');
  await expect(button(page, /^Undo/)).toHaveCount(1);
  await expect.poll(() => keeper.stored('reading')).toHaveLength(1);
});

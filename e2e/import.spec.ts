import type { Page } from '@playwright/test';
import writeXlsxFile from 'write-excel-file/node';
import { appIsSaved } from './support/browserStorage';
import { expect, test } from './support/fixtures';
import { createKeeper } from './support/keeper';
import { button, press } from './support/screens';
import { startServer } from './support/server';
import { download, pickSpreadsheet, reading } from './support/transfer';

async function select(page: Page, field: string, option: string) {
  await button(page, field).click();
  await page.getByRole('radio', { name: option }).last().click();
}

const workbookOf = (alkalinityBySheet: Record<string, number>) =>
  writeXlsxFile(
    Object.entries(alkalinityBySheet).map(([sheet, alkalinity]) => ({
      sheet,
      data: [
        ['Date', 'KH'],
        ['2026-03-03', alkalinity],
      ],
    })),
  ).toBuffer();

test('an import is previewed, changed, never doubled and undone', async ({
  page,
  keeper,
}) => {
  const tankId = await keeper.addTank();
  const mine = await keeper.add(
    'reading',
    reading(tankId, 'magnesium', 1350, 0, { takenAt: '2026-03-09T19:30:00Z' }),
  );
  await keeper.open(page, `/import?tankId=${tankId}`);
  await pickSpreadsheet(page, 'us-units.csv');

  await expect(button(page, /^Temp/)).toContainText('Temperature in °F');
  await expect(page.getByTestId('import-summary')).toContainText(
    /9 new readings.*9 Mar 2026.*16 Mar 2026.*Already in the tank1/,
  );
  await expect(page.getByText('The row has no date')).toBeVisible();
  await button(page, /^SG/).click();
  await select(page, 'Read as: Salinity', 'Leave out');
  await press(page, 'Done');
  expect(await keeper.stored('reading')).toHaveLength(1);
  await press(page, 'Import 7 readings');
  await expect.poll(() => keeper.stored('reading')).toHaveLength(8);
  expect(await keeper.stored('reading')).toContainEqual(
    expect.objectContaining({
      value: 25.6,
      entered: { value: 78, unit: '°F' },
    }),
  );

  await pickSpreadsheet(page, 'us-units.csv');
  await expect(button(page, 'Import 2 readings')).toBeEnabled();
  await press(page, 'Discard this file');

  await press(page, 'Undo import of us-units.csv');
  await press(page, 'Remove readings');
  await expect
    .poll(() => keeper.stored('reading'))
    .toMatchObject([{ id: mine }]);
});

test('the importer asks what a file cannot settle', async ({
  page,
  keeper,
}) => {
  const display = await keeper.addTank();
  const nano = await keeper.addTank('Nano');
  await keeper.open(page, `/import?tankId=${display}`);
  const stored = (tankId) => async () =>
    (await keeper.stored('reading')).filter((each) => each.tankId === tankId);

  await pickSpreadsheet(page, 'ambiguous-dates.csv');
  await expect(button(page, 'Answer above to import')).toBeDisabled();
  await page.getByRole('radio', { name: 'Month first' }).click();
  await expect(page.getByTestId('import-summary')).toContainText('4 May 2026');
  await press(page, 'Import 2 readings');

  await pickSpreadsheet(page, 'two-tanks.csv');
  await expect(button(page, 'Answer above to import')).toBeDisabled();
  await select(page, 'Import “Frag” into', 'Nano');
  await press(page, 'Import 3 readings');
  await expect.poll(stored(nano)).toHaveLength(2);

  await pickSpreadsheet(page, 'lab-by-row.csv');
  await page.getByLabel('Sample date').fill('2026-03-18');
  await press(page, 'Import 4 readings');
  await expect.poll(stored(display)).toHaveLength(7);
  expect(await keeper.stored('icpReport')).toMatchObject([
    { lab: 'Triton', sampledAt: '2026-03-18' },
  ]);
});

test('the preview settles tanks, years, units and notes', async ({
  page,
  keeper,
}) => {
  const display = await keeper.addTank();
  const nano = await keeper.addTank('Nano');
  await keeper.open(page, `/import?tankId=${display}`);
  await pickSpreadsheet(
    page,
    'vasche.csv',
    'Data,Vasca,NO2,Diario\n20 Dec,Display,24,Sale nuovo\n20 Dec,Nano,31,\n5 Jan,Display,17,\n5 Jan,Nano,27,',
  );

  await select(page, 'Year: Choose', '2026');
  await page.getByRole('radio', { name: 'µg/L (ppb)' }).click();
  await expect(button(page, 'Answer above to import')).toBeDisabled();
  await page.getByRole('radio', { name: 'Yes, it names tanks' }).click();
  await button(page, /^Diario/).click();
  await select(page, 'Read as: Leave out', 'A note');
  await press(page, 'Done');
  await expect(page.getByTestId('import-summary')).toContainText(
    /20 Dec 2025.*5 Jan 2026.*Left out0/,
  );
  await press(page, 'Import 4 readings');
  await expect.poll(() => keeper.stored('reading')).toHaveLength(4);
  expect(await keeper.stored('reading')).toEqual(
    expect.arrayContaining([
      expect.objectContaining({
        tankId: display,
        value: 0.024,
        note: 'Sale nuovo',
      }),
      expect.objectContaining({ tankId: nano, value: 0.027 }),
    ]),
  );
});

test('a corrected cell is offered in place of its reading', async ({
  page,
  keeper,
}) => {
  await keeper.open(page, `/import?tankId=${await keeper.addTank()}`);
  const values = async () =>
    (await keeper.stored('reading')).map(({ value }) => value);
  await pickSpreadsheet(page, 'log.csv', 'Date,Alk\n2026-03-02,6.1');
  await press(page, 'Import 1 reading');
  await pickSpreadsheet(page, 'new.csv', 'Date,Alk\n2026-03-02,8.1');
  await expect(
    page.getByText('6.1 dKH in the tank, 8.1 dKH in the file'),
  ).toBeVisible();
  await expect(button(page, 'Answer above to import')).toBeDisabled();
  await page.getByRole('radio', { name: 'Replace' }).click();
  await press(page, 'Import 1 reading');
  await expect.poll(values).toEqual([8.1]);

  await press(page, 'Undo import of new.csv');
  await press(page, 'Remove readings');
  await expect.poll(values).toEqual([6.1]);
});

test('a sheet imported on two devices in two zones is held once', async ({
  browser,
  keeper,
}) => {
  const tankId = await keeper.addTank();
  const devices = [];
  for (const timezoneId of ['America/Los_Angeles', 'Asia/Tokyo']) {
    const context = await browser.newContext({
      timezoneId,
      serviceWorkers: 'block',
    });
    const page = await context.newPage();
    await keeper.open(page, `/import?tankId=${tankId}`);
    await pickSpreadsheet(page, 'clean.csv');
    await expect(button(page, 'Import 11 readings')).toBeEnabled();
    await context.setOffline(true);
    await press(page, 'Import 11 readings');
    await expect(button(page, 'Undo import of clean.csv')).toBeVisible();
    devices.push({ context, page });
  }
  for (const { context, page } of devices) {
    const pushed = page.waitForResponse(
      (reply) => reply.url().includes('/push') && reply.ok(),
    );
    await context.setOffline(false);
    await pushed;
    await context.close();
  }
  expect(await keeper.stored('reading')).toHaveLength(11);
});

test("a lab's own date is offered, and can be corrected", async ({
  page,
  keeper,
}) => {
  await keeper.addTank();
  await keeper.open(page, '/import');
  await pickSpreadsheet(page, 'lab-by-column.csv');
  await expect(page.getByLabel('Sample date')).toHaveValue('2026-03-20');
  await page.getByLabel('Sample date').fill('2026-03-12');
  await expect(page.getByTestId('import-summary')).toContainText('12 Mar 2026');
  await press(page, 'Import 8 readings');
  await expect
    .poll(() => keeper.stored('icpReport'))
    .toMatchObject([{ lab: 'Fauna Marin', sampledAt: '2026-03-12' }]);
});

test("a workbook's chosen sheet is saved offline and syncs later", async ({
  page,
  keeper,
  context,
}) => {
  const tankId = await keeper.addTank();
  const workbook = await workbookOf({ 'Old tank': 7.1, Reef: 8.4 });
  await keeper.open(page, `/import?tankId=${tankId}`);
  await pickSpreadsheet(page, 'log.xlsx', workbook);
  await select(page, 'Sheet: Choose', 'Reef');
  await context.setOffline(true);
  await press(page, 'Import 1 reading');
  await expect(page.getByText('Imported 1 reading')).toBeVisible();
  await context.setOffline(false);
  await expect
    .poll(() => keeper.stored('reading'))
    .toMatchObject([{ value: 8.4 }]);
});

test('a file that cannot be read is refused with the cause', async ({
  page,
  keeper,
}) => {
  await keeper.addTank();
  await keeper.open(page, '/import');
  await pickSpreadsheet(page, 'log.csv', Buffer.from('Date,Temp °C', 'latin1'));
  await expect(page.getByRole('alert')).toContainText('CSV UTF-8 or xlsx');
  await pickSpreadsheet(page, 'diary.csv', 'Dear diary');
  await expect(page.getByRole('alert')).toContainText('No row of headings');
});

test.describe('with the server gone before the parsers were ever used', () => {
  test.use({ serviceWorkers: 'allow' });

  for (const remember of [false, true]) {
    const app = remember ? 'a remembered app opened afresh' : 'an open app';
    test(`${app} imports CSV and xlsx, and exports`, async ({ page }) => {
      const server = await startServer();
      try {
        const keeper = await createKeeper(server);
        await keeper.open(page, `/tanks/${await keeper.addTank()}`, {
          remember,
        });
        await expect(button(page, 'Import').last()).toBeVisible();
        await appIsSaved(page);
      } finally {
        await server.stop();
      }
      const devTools = await page.context().newCDPSession(page);
      await devTools.send('Network.clearBrowserCache');
      if (remember) await page.reload();

      await button(page, 'Import').last().click();
      await pickSpreadsheet(page, 'clean.csv');
      await press(page, 'Import 11 readings');
      await pickSpreadsheet(page, 'log.xlsx', await workbookOf({ Reef: 8.9 }));
      await press(page, 'Import 1 reading');
      await expect(button(page, 'Undo import of log.xlsx')).toBeVisible();

      await page.goBack();
      await press(page, 'Export');
      const { bytes } = await download(page, 'Download CSV');
      expect(bytes.toString().trim().split('\n')).toHaveLength(1 + 12);
    });
  }
});

test('parsers that could not be downloaded are asked for again', async ({
  page,
  keeper,
}) => {
  await keeper.addTank();
  await page.context().route('**/{sw,engine-*}.js', (route) => route.abort());
  await keeper.open(page, '/import');
  await pickSpreadsheet(page, 'clean.csv');
  await expect(page.getByRole('alert')).toContainText(
    'Go online and try again',
  );

  await page.context().unrouteAll();
  await pickSpreadsheet(page, 'clean.csv');
  await expect(button(page, 'Import 11 readings')).toBeEnabled();
});

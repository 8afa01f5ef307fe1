import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import writeXlsxFile from 'write-excel-file/node';
import { expect, test } from './support/fixtures';
import { daysAgo } from './support/keeper';
import { grantPremium } from './support/premium';

const sample = (name: string) =>
  readFile(new URL(`../core/src/import/fixtures/${name}`, import.meta.url));

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name });

async function chooseFile(page: Page, name: string, content?: string | Buffer) {
  const buffer = Buffer.from(content ?? (await sample(name)));
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer });
}

async function select(page: Page, field: string, option: string) {
  await button(page, field).click();
  await page.getByRole('radio', { name: option }).last().click();
}

async function download(page: Page, label: string) {
  const started = page.waitForEvent('download');
  await button(page, label).click();
  const file = await started;
  return {
    name: file.suggestedFilename(),
    bytes: await readFile(await file.path()),
  };
}

const rowsOf = (text: string) =>
  Papa.parse(text, { header: true, skipEmptyLines: true }).data;

const reading = (tankId, paramKey, value, days, rest = {}) => ({
  tankId,
  paramKey,
  value,
  takenAt: daysAgo(days),
  source: 'manual',
  ...rest,
});

test('check 11: a 30-day CSV has one row per reading with date, parameter, value and unit', async ({
  page,
  keeper,
}) => {
  const tankId = await keeper.addTank();
  const readings = [
    reading(tankId, 'alkalinity', 8.4, 29),
    reading(tankId, 'nitrate', 0, 2),
    reading(tankId, 'orp', -120, 1, { note: '=1+1' }),
  ];
  await keeper.addMany('reading', [
    ...readings,
    reading(tankId, 'calcium', 430, 32),
    reading(await keeper.addTank('Frag'), 'calcium', 410, 3),
  ]);
  await keeper.open(page, `/tanks/${tankId}`);
  await button(page, 'Export').click();
  await page.getByRole('radio', { name: '30 days' }).click();
  const { name, bytes } = await download(page, 'Download CSV');

  expect(name).toBe('Display readings.csv');
  const rows = rowsOf(bytes.toString());
  expect(rows).toMatchObject([
    { Parameter: 'Alkalinity', Value: '8.4', Unit: 'dKH' },
    { Parameter: 'Nitrate', Value: '0', Unit: 'ppm' },
    { Parameter: 'ORP', Value: '-120', Unit: 'mV', Note: "'=1+1" },
  ]);
  expect(rows.map((row) => Date.parse(row.Date))).toEqual(
    readings.map(({ takenAt }) => Date.parse(takenAt)),
  );
});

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
  await chooseFile(page, 'us-units.csv');

  await expect(button(page, /^Temp/)).toContainText('Temperature in °F');
  await expect(page.getByTestId('import-summary')).toContainText(
    /9 new readings.*9 Mar 2026.*16 Mar 2026.*Already in the tank1/,
  );
  await expect(page.getByText('The row has no date')).toBeVisible();
  await button(page, /^SG/).click();
  await select(page, 'Parameter: Salinity', 'Leave out');
  await button(page, 'Done').click();
  expect(await keeper.stored('reading')).toHaveLength(1);
  await button(page, 'Import 7 readings').click();
  await expect.poll(() => keeper.stored('reading')).toHaveLength(8);
  expect(await keeper.stored('reading')).toContainEqual(
    expect.objectContaining({
      value: 25.6,
      entered: { value: 78, unit: '°F' },
    }),
  );

  await chooseFile(page, 'us-units.csv');
  await expect(button(page, 'Import 2 readings')).toBeEnabled();
  await button(page, 'Discard this file').click();

  await button(page, 'Undo import of us-units.csv').click();
  await button(page, 'Remove readings').click();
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

  await chooseFile(page, 'ambiguous-dates.csv');
  await expect(button(page, 'Answer above to import')).toBeDisabled();
  await page.getByRole('radio', { name: 'Month first' }).click();
  await expect(page.getByTestId('import-summary')).toContainText('4 May 2026');
  await button(page, 'Import 2 readings').click();

  await chooseFile(page, 'two-tanks.csv');
  await expect(button(page, 'Answer above to import')).toBeDisabled();
  await select(page, 'Import “Frag” into', 'Nano');
  await button(page, 'Import 3 readings').click();
  await expect.poll(stored(nano)).toHaveLength(2);

  await chooseFile(page, 'lab-by-row.csv');
  await page.getByLabel('Sample date').fill('2026-03-18');
  await button(page, 'Import 4 readings').click();
  await expect.poll(stored(display)).toHaveLength(7);
  expect(await keeper.stored('icpReport')).toMatchObject([
    { lab: 'Triton', sampledAt: '2026-03-18' },
  ]);
});

test("a workbook's chosen sheet is saved offline and syncs later", async ({
  page,
  keeper,
  context,
}) => {
  const tankId = await keeper.addTank();
  const sheet = (name, alk) => ({
    sheet: name,
    data: [
      ['Date', 'KH'],
      ['2026-03-02', alk],
    ],
  });
  const workbook = await writeXlsxFile([
    sheet('Old tank', 7.1),
    sheet('Reef', 8.4),
  ]).toBuffer();
  await keeper.open(page, `/import?tankId=${tankId}`);
  await chooseFile(page, 'log.xlsx', workbook);
  await select(page, 'Sheet: Choose', 'Reef');
  await context.setOffline(true);
  await button(page, 'Import 1 reading').click();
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
  await chooseFile(page, 'log.csv', Buffer.from('Date,Temp °C', 'latin1'));
  await expect(page.getByRole('alert')).toContainText('CSV UTF-8 or xlsx');
  await chooseFile(page, 'diary.csv', 'Dear diary');
  await expect(page.getByRole('alert')).toContainText('No row of headings');
});

test('an export imported into an empty tank gives the same readings', async ({
  page,
  keeper,
}) => {
  const from = await keeper.addTank();
  const into = await keeper.addTank('Empty');
  const icpReportId = await keeper.add('icpReport', {
    tankId: from,
    lab: 'Triton',
    sampledAt: daysAgo(5).slice(0, 10),
  });
  await keeper.addMany('reading', [
    reading(from, 'temperature', 25.6, 9, {
      entered: { value: 78, unit: '°F' },
      note: '-2 °F, "cold"\nfixed',
    }),
    reading(from, 'copper', 0, 5, {
      source: 'icp',
      icpReportId,
      belowDetection: true,
    }),
    reading(from, 'ph', 8.12, 1, {
      source: 'controller',
      controllerId: crypto.randomUUID(),
    }),
  ]);
  await keeper.add('livestock', {
    tankId: from,
    kind: 'fish',
    name: 'Nemo',
    status: 'alive',
  });
  await keeper.open(page, `/export?tankId=${from}`);
  await button(page, 'Select all').click();
  const files = unzipSync((await download(page, 'Download CSV')).bytes);
  expect(rowsOf(strFromU8(files['Livestock.csv']))).toMatchObject([
    { Tank: 'Display', Name: 'Nemo' },
  ]);

  await keeper.open(page, `/import?tankId=${into}`);
  await chooseFile(page, 'Readings.csv', Buffer.from(files['Readings.csv']));
  await button(page, 'Import 3 readings').click();
  const readingsOf = async (id) =>
    (await keeper.stored('reading'))
      .filter(({ tankId }) => tankId === id)
      .map(({ id, tankId, icpReportId, controllerId, ...rest }) => rest)
      .sort((a, b) => a.takenAt.localeCompare(b.takenAt));
  await expect.poll(() => readingsOf(into)).toEqual(await readingsOf(from));
});

test('the AI export needs Premium, and holds targets and verdicts', async ({
  page,
  context,
  keeper,
  server,
}) => {
  const tankId = await keeper.addTank();
  await keeper.addDailyTests(tankId, 'alkalinity', [8.6, 8.4, 8.2, 8]);
  const openAs = async (format) => {
    await keeper.open(page, `/export?tankId=${tankId}`);
    await page.getByRole('radio', { name: format }).click();
  };
  await openAs('AI text');
  await button(page, 'Copy').click();
  await expect(
    page.getByRole('dialog', { name: 'Unlock Premium' }),
  ).toBeVisible();

  await grantPremium(server, keeper);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openAs('AI text');
  await button(page, 'Copy').click();
  await expect(page.getByText('Report copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /\| Alkalinity \| dKH \| 7\.5 \| 9 \| 8 \|.*\| falling \| -1\.4 \|/,
  );

  await page.getByRole('radio', { name: 'AI JSON' }).click();
  const { records } = JSON.parse(
    (await download(page, 'Download')).bytes.toString(),
  );
  expect(records.status).toMatchObject([{ range: 'in', drift: 'falling' }]);
  expect(records.readings).toHaveLength(4);
});

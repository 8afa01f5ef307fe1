import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { expect, test } from './support/fixtures';
import { daysAgo } from './support/keeper';
import { logTest } from './support/logTest';
import { grantPremium } from './support/premium';
import { press } from './support/screens';
import { download, pickSpreadsheet, reading } from './support/transfer';

const rowsOf = (text: string) =>
  Papa.parse(text, { header: true, skipEmptyLines: true }).data;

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
  await press(page, 'Export');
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

test('a nitrate of 0 that was just logged is exported as 0', async ({
  page,
  keeper,
}) => {
  await keeper.open(page, `/tanks/${await keeper.addTank()}`);
  await logTest(page, { Nitrate: '0' });
  await press(page, 'Export');
  const { bytes } = await download(page, 'Download CSV');
  expect(rowsOf(bytes.toString())).toMatchObject([
    { Parameter: 'Nitrate', Value: '0', Unit: 'ppm', 'Not detected': '' },
  ]);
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
  await press(page, 'Select all');
  const files = unzipSync((await download(page, 'Download CSV')).bytes);
  expect(rowsOf(strFromU8(files['Livestock.csv']))).toMatchObject([
    { Tank: 'Display', Name: 'Nemo' },
  ]);

  await keeper.open(page, `/import?tankId=${into}`);
  await pickSpreadsheet(
    page,
    'Readings.csv',
    Buffer.from(files['Readings.csv']),
  );
  await press(page, 'Import 3 readings');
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
  await press(page, 'Copy');
  await expect(
    page.getByRole('dialog', { name: 'Unlock Premium' }),
  ).toBeVisible();

  await grantPremium(server, keeper);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openAs('AI text');
  await press(page, 'Copy');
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

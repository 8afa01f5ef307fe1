import { expect, test } from './support/fixtures';
import { daysAgo } from './support/keeper';
import { fillValues, storedValues, valueField } from './support/logTest';
import { button } from './support/screens';

test('a lab report is typed by keyboard, read beside the last, mended and deleted', async ({
  page,
  keeper,
}) => {
  const tankId = await keeper.addTank();
  const icpReportId = await keeper.add('icpReport', {
    tankId,
    lab: 'Triton',
    sampledAt: '2026-01-10',
    notes: '',
  });
  await keeper.add('reading', {
    tankId,
    icpReportId,
    source: 'icp',
    paramKey: 'tin',
    value: 0.002,
    takenAt: '2026-01-10T12:00:00Z',
  });
  const added = async () =>
    Object.fromEntries(
      (await keeper.stored('reading'))
        .filter((each) => each.icpReportId !== icpReportId)
        .map((each) => [each.paramKey, each]),
    );

  await keeper.open(page, '/parameters');
  await expect(page.getByTestId('lab-report')).toContainText('All in range');
  await button(page, 'Lab reports').click();
  await button(page, 'Add lab report').click();
  await expect(valueField(page, 'Lab')).toHaveValue('Triton');
  await valueField(page, 'Manganese').focus();
  await page.keyboard.type('n\n1,2\n\n\n.00\n');
  await fillValues(page, {
    Calcium: '437',
    Iodine: '48',
    Tin: '44',
    Notes: 'After the new pump',
  });
  await page.getByRole('checkbox', { name: 'Not detected: Lead' }).click();
  await page.getByLabel('Sample date').fill(daysAgo(-2).slice(0, 10));
  await button(page, 'Save report').click();
  await expect(page.getByText("A sample can't be in the future")).toBeVisible();
  await page.getByLabel('Sample date').fill('2026-03-09');
  await button(page, 'Save report').click();

  await expect(page.getByText('1 of 7 results out of range')).toBeVisible();
  await expect(page.getByTestId('lab-line').first()).toHaveText(
    'Tin0–10 µg/L+42 · Now out of range44High2',
  );
  await expect(button(page, /^Copper/)).toContainText('Not detected');
  const notDetected = { value: 0, belowDetection: true };
  await expect.poll(added).toMatchObject({
    manganese: notDetected,
    copper: notDetected,
    lead: notDetected,
    iron: { value: expect.closeTo(0.0012, 9) },
    iodine: { value: 0.048 },
    calcium: { value: 437, source: 'icp', takenAt: '2026-03-09T12:00:00.000Z' },
  });

  await button(page, 'Edit report').click();
  await fillValues(page, { Tin: '4.4', Lead: '' });
  await page.getByLabel('Sample date').fill('2026-03-01');
  await button(page, 'Save report').click();
  await expect(page.getByText('6 results, all in range')).toBeVisible();
  await expect
    .poll(added)
    .toMatchObject({ calcium: { takenAt: '2026-03-01T12:00:00.000Z' } });

  await button(page, 'Delete report').click();
  await button(page, /^Delete$/).click();
  await expect.poll(added).toEqual({});
  await expect(button(page, /^Triton/)).toHaveText([/10 Jan 2026/]);
});

async function addReport(keeper, tankId, sampledAt, values) {
  const icpReportId = await keeper.add('icpReport', {
    tankId,
    lab: 'Triton',
    sampledAt,
    notes: '',
  });
  await keeper.addMany(
    'reading',
    Object.entries(values).map(([paramKey, value]) => ({
      tankId,
      icpReportId,
      source: 'icp',
      paramKey,
      value,
      takenAt: `${sampledAt}T12:00:00Z`,
    })),
  );
}

test('reports are compared with the biggest movers first, and a kit is checked against the lab', async ({
  page,
  keeper,
}) => {
  const tankId = await keeper.addTank();
  await addReport(keeper, tankId, '2025-06-10', { calcium: 422, tin: 0.0015 });
  await addReport(keeper, tankId, '2025-09-10', { calcium: 420, tin: 0.0015 });
  await addReport(keeper, tankId, '2025-12-10', {
    calcium: 425,
    tin: 0.0048,
    iodine: 0.035,
  });
  await addReport(keeper, tankId, '2026-03-10', {
    calcium: 415,
    tin: 0.0096,
    iodine: 0.05,
  });
  await keeper.add('reading', {
    tankId,
    source: 'manual',
    paramKey: 'calcium',
    value: 470,
    takenAt: '2026-03-09T18:00:00Z',
  });
  await keeper.open(page, `/tanks/${tankId}/labs`);

  await expect(page.getByTestId('lab-report')).toContainText('Tin rising');
  await button(page, 'Compare reports').click();
  await expect(page.getByTestId('lab-line')).toHaveText([
    'Tin0–10 µg/L+4.8 · Rising toward its limit9.64.81.5',
    'Iodine40–80 µg/L+15 · Back in range5035LowNot tested',
    'Calcium400–450 ppm−10415425420',
  ]);
  await button(page, 'Earlier reports').click();
  await expect(button(page, /^Calcium/)).toContainText('420422');
  await button(page, 'Back').click();

  await button(page, 'Triton, 10 Mar 2026').click();
  await expect(
    page.getByText('3 results, all in range; 1 heading out'),
  ).toBeVisible();
  await expect(
    page.getByText(
      'Calcium: your test 470 ppm on 9 Mar 2026; the lab 415 ppm.',
    ),
  ).toBeVisible();
});

test('pasted results are previewed, then fill the form', async ({
  page,
  keeper,
}) => {
  const tankId = await keeper.addTank();
  await keeper.open(page, `/tanks/${tankId}/lab-form`);
  await valueField(page, 'Lab').fill('Oceamo');
  await fillValues(page, { Calcium: '400' });
  await button(page, 'Paste results').click();
  await valueField(page, 'Copied text').fill('Hello');
  await expect(page.getByText('No results were found')).toBeVisible();
  await valueField(page, 'Copied text').fill(
    [
      'Sample date 19.03.2026',
      'Calcium 432 mg/l 415-520',
      'Tin n.n.',
      'Iodine 0,062 mg/l',
      'Phosphorus 12 µg/l',
      'Rubidium 110 µg/l',
      'Magnesium 13500 mg/l',
    ].join('\n'),
  );
  const preview = page.getByTestId('pasted-results');
  await expect(preview).toContainText('Calcium (replaces yours)432 ppm');
  await expect(preview).toContainText('0.037 ppm (12 ppb P)');
  await expect(page.getByTestId('pasted-left-out')).toContainText('Magnesium');
  await button(page, 'Fill in 5 results').click();
  await expect(valueField(page, 'Calcium')).toHaveValue('432');
  await button(page, 'Save report').click();

  await expect(page.getByText('Oceamo, 19 Mar 2026')).toBeVisible();
  await expect(button(page, /^Rubidium/)).toContainText(/110|0\.11/);
  await expect.poll(storedValues(keeper)).toMatchObject({
    calcium: 432,
    tin: 0,
    iodine: 0.062,
    phosphate: expect.closeTo(0.0368, 4),
  });
});

test("a lab's phosphorus becomes phosphate, and iodine in mg/L gets an offer", async ({
  page,
  keeper,
}) => {
  const tankId = await keeper.addTank();
  await keeper.open(page, `/tanks/${tankId}/lab-form`);
  await valueField(page, 'Lab').fill('Fauna Marin');
  await fillValues(page, { Iodine: '0.02' });
  await button(page, 'Use 0.020 ppm').click();
  await valueField(page, 'Search parameters').fill('phosphorus');
  await page.keyboard.press('Enter');
  await expect(valueField(page, 'Phosphate')).toBeFocused();
  await page.keyboard.type('0.04');
  await expect(page.getByTestId('value-phosphate')).toContainText(
    /High.*= 0\.123 ppm/,
  );
  await page.getByLabel('Sample date').fill('0026-03-09');
  await button(page, 'Save report').click();

  await expect(page.getByText('Fauna Marin, 9 Mar 2026')).toBeVisible();
  await expect(button(page, /^Iodine/)).toHaveText('Iodine40–80 µg/L20Low');
  await expect(button(page, /^Phosphate/)).toContainText(
    '0.1230.040 ppm PHigh',
  );
});

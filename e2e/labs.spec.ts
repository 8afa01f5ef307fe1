import { expect, test } from './support/fixtures';
import { daysAgo } from './support/keeper';
import { fillValues, valueField } from './support/logTest';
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
    /^Tin0–10 µg\/L44High.*2$/,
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

import { strFromU8, unzipSync } from 'fflate';
import { stockTank } from './support/dosing';
import { expect, test } from './support/fixtures';
import { daysAgo } from './support/keeper';
import { openLog } from './support/logTest';
import { grantPremium } from './support/premium';
import { choose, deleteRecord, press, textbox } from './support/screens';
import { download } from './support/transfer';

const entries = (page) => page.getByTestId('journal-month').getByRole('button');

test('a note needs no reading, and is edited and deleted', async ({
  page,
  keeper,
}) => {
  await keeper.open(page, `/tanks/${await keeper.addTank()}`);
  await press(page, 'Journal');
  await press(page, 'Add note');
  await press(page, 'Save note');
  await expect(page.getByText('Enter a note')).toBeVisible();
  await textbox(page, 'Note').fill('Started GFO');
  await press(page, 'Save note');
  await press(page, 'Started GFO');
  await textbox(page, 'Note').fill('Started GFO, 100 g');
  await press(page, 'Save note');
  await expect
    .poll(() => keeper.stored('journalNote'))
    .toMatchObject([{ text: 'Started GFO, 100 g' }]);
  await press(page, 'Started GFO, 100 g');
  await deleteRecord(page, 'note');
  await expect(page.getByText('Nothing recorded yet')).toBeVisible();
});

test('a note alone on the test form goes to the journal', async ({
  page,
  keeper,
}) => {
  await keeper.addTank();
  await keeper.open(page);
  await openLog(page);
  await textbox(page, 'Note').fill('Started GFO');
  await press(page, 'Save note');
  await press(page, 'Journal');
  await expect(entries(page)).toHaveText([/^Started GFO/]);
  await press(page, 'Back');
  await openLog(page);
  await expect(textbox(page, 'Note')).toHaveValue('');
});

/** One event of each kind, the oldest of them half a year ago. */
async function eventfulTank(keeper) {
  const { tankId, productId, planId } = await stockTank(keeper, {
    mlPerDay: 36,
  });
  const dateOf = (days) => daysAgo(days).slice(0, 10);
  const rate = { tankId, productId, planId, pumped: false };
  await keeper.addMany('doseRate', [
    { ...rate, mlPerDay: 30, startsAt: daysAgo(180) },
    { ...rate, mlPerDay: 36, startsAt: daysAgo(9) },
  ]);
  await keeper.add('journalNote', {
    tankId,
    text: 'Started GFO',
    notedAt: daysAgo(25),
  });
  const taskId = await keeper.add('task', {
    tankId,
    title: 'Change 30 L',
    category: 'Water change',
    scheduleType: 'weekly',
    anchorDate: dateOf(3),
    nextDue: dateOf(-4),
    remind: false,
  });
  await keeper.add('taskCompletion', { taskId, doneAt: daysAgo(3) });
  await keeper.add('livestock', {
    tankId,
    kind: 'fish',
    name: 'Goby',
    status: 'lost',
    acquiredAt: dateOf(19),
    leftAt: dateOf(14),
  });
  return tankId;
}

test('one list holds notes, dose changes, water changes and livestock', async ({
  page,
  keeper,
}) => {
  await keeper.open(page, `/tanks/${await eventfulTank(keeper)}/journal`);
  await expect(entries(page)).toHaveText([
    /^Change 30 L/,
    /^Alk mix raised from 30 ml to 36 ml a day/,
    /^Goby lost/,
    /^Goby arrived/,
    /^Started GFO/,
  ]);
  await press(page, 'Show before');
  await expect(entries(page).last()).toContainText(
    'Alk mix set to 30 ml a day',
  );
  await expect(page.getByText('Show before')).toBeHidden();
});

test('a chart flags the journal, steps the dose, and names what came with a trend', async ({
  page,
  keeper,
}) => {
  const tankId = await eventfulTank(keeper);
  await keeper.addMany(
    'reading',
    [8.7, 8.7, 8.7, 8.7, 8.7, 8.4, 8.1, 7.8, 7.5].map((value, week) => ({
      tankId,
      paramKey: 'alkalinity',
      source: 'manual',
      value,
      takenAt: daysAgo(7 * (8 - week)),
    })),
  );
  await keeper.open(page, `/tanks/${tankId}/parameters/alkalinity`);
  await choose(page, '90 days');
  const around = page.getByTestId('around-start');
  await expect(around).toContainText('Started GFO');
  await expect(around).not.toContainText('raised');
  await expect(page.getByTestId('dose-line')).toHaveAccessibleName(
    /^Alk mix a day: 30 ml from .*, 36 ml from/,
  );
  for (const name of ['Note', 'Dosing', 'Livestock', 'Water change']) {
    await expect(page.getByTestId(`${name} marks`)).toBeVisible();
  }
  await page.getByTestId('chart-area').scrollIntoViewIfNeeded();
  const flag = await page.getByTestId('Note marks').boundingBox();
  await page.mouse.move(flag.x + 2, flag.y + 6);
  await expect(page.getByTestId('chart-readout')).toContainText('Started GFO');
});

test('notes and dose changes are in the CSV and the AI export', async ({
  page,
  keeper,
  server,
}) => {
  await grantPremium(server, keeper);
  await keeper.open(page, `/tanks/${await eventfulTank(keeper)}`);
  await press(page, 'Export');
  await press(page, 'Select all');
  const files = unzipSync((await download(page, 'Download CSV')).bytes);
  expect(strFromU8(files['Journal notes.csv'])).toContain('Started GFO');
  expect(strFromU8(files['Dose rates.csv'])).toMatch(
    /Alk mix.*,30,[^]*Alk mix.*,36,/,
  );
  await choose(page, 'AI text');
  const { bytes } = await download(page, 'Download');
  expect(bytes.toString()).toMatch(/Journal notes[^]*Started GFO/);
});

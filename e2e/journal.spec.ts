import { stockTank } from './support/dosing';
import { expect, test } from './support/fixtures';
import { daysAgo } from './support/keeper';
import { deleteRecord, press, textbox } from './support/screens';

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

/** One event of each kind, the oldest of them half a year ago. */
async function eventfulTank(keeper) {
  const { tankId, productId, planId } = await stockTank(keeper, {
    mlPerDay: 36,
  });
  const dateOf = (days) => daysAgo(days).slice(0, 10);
  const rate = { tankId, productId, planId, pumped: false };
  await keeper.addMany('doseRate', [
    { ...rate, mlPerDay: 30, since: daysAgo(180) },
    { ...rate, mlPerDay: 36, since: daysAgo(9) },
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

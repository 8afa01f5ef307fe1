import { dateText } from '@reef/core/time/dateText';
import { shiftDate } from '@reef/core/time/zoned';
import { expect, test } from './support/fixtures';
import { inDays, startAtNoon } from './support/fixedDay';
import { logTest } from './support/logTest';
import {
  choose,
  deleteRecord,
  press,
  select,
  textbox,
} from './support/screens';
import { actApart } from './support/twoDevices';

test.beforeEach(({ page }) => startAtNoon(page));

const dueTask = (tankId: string, fields = {}) => ({
  tankId,
  title: 'Change water',
  category: 'Water change',
  scheduleType: 'weekly',
  anchorDate: inDays(0),
  nextDue: inDays(0),
  remind: false,
  ...fields,
});

async function startTask(page, keeper) {
  await keeper.addTank();
  await keeper.open(page, '/maintenance');
  await press(page, 'Add task');
}

const nextDues = (keeper) => async () =>
  (await keeper.stored('task')).map(({ nextDue }) => nextDue);

test('check 4: Done takes a weekly task off the due list until today+7', async ({
  page,
  keeper,
}) => {
  await startTask(page, keeper);
  await textbox(page, 'Title').fill('Change water');
  await press(page, 'Save task');
  await expect(page.getByTestId('due-tasks')).toContainText('Change water');
  await expect(
    page.getByTestId('due-tasks').getByText('Due today'),
  ).toHaveCount(1);

  await press(page, 'Done: Change water');
  await expect(page.getByTestId('due-tasks')).toContainText('Nothing is due');
  await expect(page.getByTestId('upcoming-tasks')).toContainText('in 7 days');
  await expect.poll(nextDues(keeper)).toEqual([inDays(7)]);
});

for (const [year, lastDay] of [
  [2026, 28],
  [2024, 29],
]) {
  test(`check 5: a monthly task done on 31 January ${year} is next due on ${lastDay} February`, async ({
    page,
    keeper,
  }) => {
    await page.clock.setSystemTime(`${year}-01-31T12:00:00Z`);
    await startTask(page, keeper);
    await textbox(page, 'Title').fill('Swap carbon');
    await choose(page, 'Monthly');
    await expect(page.getByLabel('First due')).toHaveValue(`${year}-01-31`);
    await press(page, 'Save task');
    await press(page, 'Done: Swap carbon');

    await expect(page.getByTestId('upcoming-tasks')).toContainText(
      `${lastDay} Feb ${year}`,
    );
    await expect.poll(nextDues(keeper)).toEqual([`${year}-02-${lastDay}`]);
  });
}

test('a task is added, edited and deleted with its completions', async ({
  page,
  keeper,
}) => {
  await startTask(page, keeper);
  await choose(page, 'Chosen weekdays');
  await press(page, 'Save task');
  await expect(page.getByText('Enter a title')).toBeVisible();
  await textbox(page, 'Title').fill('Rinse socks');
  await press(page, 'Save task');
  await expect(page.getByText('Choose at least one day')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Thu' }).click();
  await page.getByRole('checkbox', { name: 'Mon' }).click();
  await select(page, 'Category', 'Filter swap');
  await press(page, 'Save task');
  await press(page, 'Done: Rinse socks');
  await expect(page.getByTestId('completed-tasks')).toContainText('Rinse');

  const upcoming = page.getByTestId('upcoming-tasks');
  await expect(upcoming).toContainText('Mon, Thu');
  await press(upcoming, 'Rinse socks');
  await choose(page, 'Every N days');
  await textbox(page, 'Every').fill('366');
  await press(page, 'Save task');
  await expect(page.getByText('whole number from 1 to 365')).toBeVisible();
  await textbox(page, 'Every').fill('10');
  await press(page, 'Save task');
  await expect(upcoming).toContainText('Due in 10 days');

  await press(upcoming, 'Rinse socks');
  await page.getByLabel('Next due').fill(inDays(1));
  await press(page, 'Save task');
  await expect(upcoming).toContainText('Due tomorrow');
  await expect.poll(nextDues(keeper)).toEqual([inDays(1)]);

  await press(upcoming, 'Rinse socks');
  await deleteRecord(page, 'task');
  await expect(page.getByText('No tasks yet')).toBeVisible();
  await expect.poll(nextDues(keeper)).toEqual([]);
  expect(await keeper.stored('taskCompletion')).toEqual([]);
});

test('a completion is undone, back-dated and deleted', async ({
  page,
  keeper,
}) => {
  await keeper.add(
    'task',
    dueTask(await keeper.addTank(), { nextDue: inDays(-3) }),
  );
  await keeper.open(page, '/maintenance');
  const due = page.getByTestId('due-tasks');
  const completed = page.getByTestId('completed-tasks');
  await press(page, 'Done: Change water');
  await press(page, 'Undo');
  await expect(due).toContainText('3 days overdue');
  await expect(completed).toBeHidden();

  await press(page, 'Done: Change water');
  await press(completed, 'Change water');
  await page.getByLabel('Date', { exact: true }).fill(inDays(-2));
  await textbox(page, 'Note').fill('30 L');
  await press(page, 'Save completion');
  await expect(completed).toContainText('30 L');
  await expect.poll(nextDues(keeper)).toEqual([inDays(5)]);

  await press(completed, 'Change water');
  await deleteRecord(page, 'completion');
  await expect(due).toContainText('3 days overdue');
  await expect.poll(nextDues(keeper)).toEqual([inDays(-3)]);
});

test('a task done offline stays done when another device renames it', async ({
  page,
  keeper,
}) => {
  const task = dueTask(await keeper.addTank());
  const id = await keeper.add('task', task);
  await keeper.open(page, '/maintenance');
  const upcoming = page.getByTestId('upcoming-tasks');
  await expect(page.getByTestId('due-tasks')).toContainText('Change water');
  await page.context().setOffline(true);
  await press(page, 'Done: Change water');
  await expect(upcoming).toContainText('Pending sync');

  const updatedAt = new Date(Date.now() + 60_000).toISOString();
  await keeper.api('POST', '/sync/push', {
    changes: [
      { id, type: 'task', updatedAt, data: { ...task, title: 'Big change' } },
    ],
  });
  await page.context().setOffline(false);
  await expect(upcoming).toContainText('Big change');
  await expect(upcoming).toContainText('Due in 7 days');
});

test('a tank’s card and dashboard show its own due tasks', async ({
  page,
  keeper,
}) => {
  const tankId = await keeper.addTank();
  await keeper.addMany('task', [
    dueTask(tankId),
    dueTask(tankId, { title: 'Later', nextDue: inDays(1) }),
    dueTask(await keeper.addTank('Frag'), { title: 'Scrape glass' }),
  ]);
  await keeper.open(page);
  const card = page.getByTestId('tank-card').filter({ hasText: 'Display' });
  await expect(card).toContainText('1 due today');
  await card.click();
  await expect(page.getByTestId('dashboard-due-tasks')).toContainText(
    'Due today (1)',
  );
  await press(page, 'Maintenance 1 due');
  await expect(page.getByTestId('due-tasks')).not.toContainText('Scrape glass');
  await choose(page, 'All tanks');
  await expect(page.getByTestId('due-tasks')).toContainText('Scrape glass');
});

test('a date follows the whole history, through notes, moves and deletes', async ({
  page,
  keeper,
}) => {
  const tankId = await keeper.addTank();
  const taskId = await keeper.add(
    'task',
    dueTask(tankId, { anchorDate: inDays(-45), nextDue: inDays(-10) }),
  );
  await keeper.addMany(
    'taskCompletion',
    [-45, -17].map((days) => ({
      tankId,
      taskId,
      doneAt: `${inDays(days)}T12:00:00Z`,
    })),
  );
  await keeper.open(page, '/maintenance');
  const [due, upcoming, completed] = ['due', 'upcoming', 'completed'].map(
    (list) => page.getByTestId(`${list}-tasks`),
  );
  const rows = completed.getByRole('button');
  await rows.last().click();
  await textbox(page, 'Note').fill('30 L');
  await press(page, 'Save completion');
  await expect(completed).toContainText('30 L');
  await expect(due).toContainText('10 days overdue');

  await press(due, 'Change water');
  await page.getByLabel('Next due').fill(inDays(2));
  await press(page, 'Save task');
  await press(upcoming, 'Done: Change water');
  await expect(rows).toHaveCount(3);
  await rows.first().click();
  await page.getByLabel('Date', { exact: true }).fill(inDays(-1));
  await press(page, 'Save completion');
  await expect(upcoming).toContainText('Due in 6 days');

  for (const left of [2, 1, 0]) {
    await rows.last().click();
    await deleteRecord(page, 'completion');
    await expect(rows).toHaveCount(left);
  }
  await expect(upcoming).toContainText('Due in 2 days');
  await expect.poll(nextDues(keeper)).toEqual([inDays(2)]);
});

test('Done on Wednesday for a Saturday task says why the date stays', async ({
  page,
  keeper,
}) => {
  const saturdays = {
    scheduleType: 'weekdays',
    weekdays: [6],
    nextDue: inDays(3),
  };
  await keeper.add('task', dueTask(await keeper.addTank(), saturdays));
  await keeper.open(page, '/maintenance');
  await press(page, 'Done: Change water');
  await expect(
    page.getByText('still due 7 Mar 2026, its next chosen day'),
  ).toBeVisible();
  await expect(page.getByTestId('upcoming-tasks')).toContainText('Done today');
});

test('a logged test completes the Testing tasks that ask for it, once a day', async ({
  page,
  keeper,
}) => {
  const tankId = await keeper.addTank();
  await keeper.add(
    'task',
    dueTask(tankId, { title: 'Weekly tests', category: 'Testing' }),
  );
  await keeper.open(page, '/maintenance');
  await press(page, 'Add task');
  await textbox(page, 'Title').fill('Check magnesium');
  await select(page, 'Category', 'Testing');
  await select(page, 'Done by a test of', 'Magnesium');
  await press(page, 'Save task');

  await logTest(page, { Alkalinity: '8.2' });
  await expect(page.getByTestId('upcoming-tasks')).toContainText(
    'Weekly tests',
  );
  await expect(page.getByTestId('due-tasks')).toContainText('Check magnesium');
  await logTest(page, { Magnesium: '1320' });
  await expect(
    page.getByTestId('completed-tasks').getByRole('button'),
  ).toHaveText([/Check magnesium/, /Weekly tests/]);
  await expect.poll(nextDues(keeper)).toEqual([inDays(7), inDays(7)]);
});

test('a new name and schedule survive Done on another device', async ({
  page,
  keeper,
}) => {
  const nextDue = '2020-01-01';
  await keeper.add('task', dueTask(await keeper.addTank(), { nextDue }));
  await actApart(
    page,
    async (device) => {
      await keeper.open(device, '/maintenance');
      await expect(device.getByTestId('due-tasks')).toContainText('overdue');
    },
    async (first) => {
      await press(first, 'Change water');
      await textbox(first, 'Title').fill('Big change');
      await choose(first, 'Fortnightly');
      await press(first, 'Save task');
    },
    (later) => press(later, 'Done: Change water'),
  );
  expect(await keeper.stored('task')).toMatchObject([
    { title: 'Big change', scheduleType: 'fortnightly' },
  ]);
  const [{ doneOn }] = await keeper.stored('taskCompletion');
  await expect(page.getByTestId('upcoming-tasks')).toContainText(
    dateText(shiftDate(doneOn, 14)),
  );
});

import { expect, test } from './support/fixtures';
import {
  choose,
  deleteRecord,
  press,
  select,
  textbox,
} from './support/screens';

test('an expense is added, moved off its tank and deleted', async ({
  page,
  keeper,
}) => {
  await keeper.open(page, `/tanks/${await keeper.addTank()}`);
  await press(page, 'Expenses');
  await press(page, 'Add expense');
  await textbox(page, 'Amount').fill('12.345');
  await choose(page, 'Food');
  await textbox(page, 'Vendor').fill('Coral Corner');
  await press(page, 'Save expense');
  await expect(page.getByText('GBP has at most 2 decimals')).toBeVisible();
  await textbox(page, 'Amount').fill('12,5');
  await press(page, 'Save expense');
  await expect(page.getByTestId('month-totals')).toContainText('Food£12.50');

  await press(page, 'Coral Corner');
  await select(page, 'Currency', 'EUR');
  await select(page, 'Tank', 'No tank');
  await press(page, 'Save expense');
  await expect(page.getByText('No expenses yet')).toBeVisible();
  await choose(page, 'All expenses');
  await expect(
    page.getByRole('button', { name: /No tank.*€12\.50/ }),
  ).toBeVisible();
  await expect
    .poll(async () =>
      (await keeper.stored('expense')).map((e) => [e.amount, e.tankId]),
    )
    .toEqual([[12.5, undefined]]);

  await press(page, 'Coral Corner');
  await deleteRecord(page, 'expense');
  await expect(page.getByText('No expenses yet')).toBeVisible();
  await expect.poll(() => keeper.stored('expense')).toEqual([]);
});

test.describe('west of Greenwich', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a long month is totalled whole, with currencies apart', async ({
    page,
    keeper,
  }) => {
    const food = { category: 'food', amount: 0.1, currency: 'GBP' };
    await keeper.addMany('expense', [
      ...Array(50).fill({ ...food, date: '2026-03-01' }),
      { ...food, date: '2026-03-31', currency: 'EUR', amount: 4 },
      { ...food, date: '2026-02-28' },
    ]);
    await keeper.open(page, '/settings');
    await press(page, 'All expenses');
    const totals = page.getByTestId('month-totals');
    await expect(totals).toHaveText([/EUR€4\.00.*GBP£5\.00/]);
    await press(page, 'Show earlier');
    await expect(page.getByText('February 2026')).toBeVisible();
    await expect(totals.last()).toContainText('Spent£0.10');
  });
});

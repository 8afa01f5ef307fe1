import type { Page } from '@playwright/test';
import { linkIn, startSmtpServer } from '../server/src/mail/testing/smtpServer';
import { test as base, expect } from './support/fixtures';
import { createKeeper, PASSWORD, submitSignIn } from './support/keeper';
import { choose, press } from './support/screens';
import { startServer } from './support/server';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern
  mail: async ({}, use) => {
    const smtp = await startSmtpServer();
    const server = await startServer('serve', smtp.env);
    const keeper = await createKeeper(server);
    async function link(subject: RegExp, count = 1) {
      await expect
        .poll(() => smtp.mailTo(keeper.email, subject))
        .toHaveLength(count);
      return server.url + linkIn(smtp.mailTo(keeper.email, subject).at(-1));
    }
    await use({ server, keeper, link });
    await server.stop();
    await smtp.close();
  },
});

async function signInAnew(page: Page, email: string) {
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page
    .getByLabel('Password', { exact: true })
    .fill('a brand new password');
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page.getByText('Add your first tank')).toBeVisible();
}

async function resetAndSignIn(page: Page, link: string, email: string) {
  await page.goto(link);
  await page.getByLabel('New password').fill('a brand new password');
  await page.getByLabel('Show password').check();
  await expect(page.getByLabel('New password')).toHaveAttribute('type', 'text');
  await press(page, 'Save password');
  // Sends the form again, as a double tap does.
  await page.getByText('Your password is changed').waitFor();
  await page.reload();
  await expect(page.getByText('Your password is changed')).toBeVisible();
  await page.getByRole('link', { name: 'Open the app' }).click();
  await signInAnew(page, email);
}

test('summaries are previewed, and wait for a confirmed address', async ({
  page,
  mail: { keeper, link },
}) => {
  await keeper.addDailyTests(await keeper.addTank(), 'alkalinity', [13]);
  await keeper.open(page, '/settings');
  await choose(page, 'Weekly');
  await press(page, 'Send link');
  const tab = await page.context().newPage();
  await tab.goto(await link(/Confirm/, 2));
  await press(tab, 'Confirm address');
  await expect(tab.getByText('Your address is confirmed')).toBeVisible();
  await tab.close();

  await page.context().setOffline(true);
  await press(page, 'Preview summary');
  const preview = page.getByRole('dialog', { name: 'Summary preview' });
  await expect(preview).toContainText('Needs connection');
  await page.context().setOffline(false);
  await press(preview, 'Try again');
  await expect(preview).toContainText('Alkalinity is high');
  await press(preview, 'Close');
  await expect(page.getByText('Summaries start once')).toBeHidden();
  expect(await keeper.api('GET', '/account')).toMatchObject({
    summaryFrequency: 'weekly',
    emailConfirmed: true,
  });
});

test('a forgotten password is reset by e-mail', async ({
  page,
  mail: { server, keeper, link },
}) => {
  await page.goto(server.url);
  await page.getByLabel('E-mail', { exact: true }).fill(keeper.email);
  await press(page, 'Forgot password');
  await press(page, 'Send link');
  await expect(page.getByText('Look in your inbox')).toBeVisible();
  await resetAndSignIn(page, await link(/Reset/), keeper.email);
  await page.goto(await link(/Reset/));
  await expect(page.getByText('This link no longer works')).toBeVisible();
});

test("without mail the app says so, and the operator's link resets the password", async ({
  page,
  server,
  keeper,
}) => {
  await page.goto(server.url);
  await press(page, 'Forgot password');
  await expect(page.getByText("This server doesn't send e-mail")).toBeVisible();
  const { stdout } = await server.cli('reset-link', keeper.email);
  await resetAndSignIn(
    page,
    server.url + linkIn({ text: stdout }),
    keeper.email,
  );
});

test('deleting the account signs out, and signing in offers to keep it', async ({
  page,
  keeper,
}) => {
  await keeper.addTank('Nano');
  await keeper.open(page, '/settings');
  await press(page, 'Delete account');
  await page.getByLabel('Your current password').fill('wrong');
  await press(page, 'Delete my account');
  await expect(page.getByText('The password is wrong')).toBeVisible();
  await page.getByLabel('Your current password').fill(PASSWORD);
  await press(page, 'Delete my account');
  await expect(page.getByText('Your account will be wiped on')).toBeVisible();
  await expect(keeper.api('GET', '/account')).rejects.toThrow('unauthorized');

  await submitSignIn(page, keeper.email);
  const offer = page.getByRole('heading', { name: 'Keep your account?' });
  await offer.waitFor();
  // Only an answer leads on.
  await page.mouse.click(5, 5);
  await page.keyboard.press('Escape');
  await press(page, 'Keep my account');
  await expect(offer).toBeHidden();
  await keeper.open(page);
  await expect(page.getByRole('button', { name: /Nano/ })).toBeVisible();
  await expect(offer).toBeHidden();
});

test('an entry that had not synced is still there when the account is kept', async ({
  page,
  keeper,
}) => {
  await keeper.open(page, '/settings');
  await page
    .context()
    .route('**/sync/push', (route) => route.fulfill({ status: 503 }));
  await choose(page, 'Monthly');
  await press(page, 'Delete account');
  await page.getByLabel('Your current password').fill(PASSWORD);
  await page.getByLabel('Your current password').press('Enter');
  await expect(page.getByText('Your account will be wiped on')).toBeVisible();

  await page.context().unrouteAll();
  await submitSignIn(page, keeper.email);
  await press(page, 'Keep my account');
  await press(page, 'Settings');
  await expect(page.getByRole('radio', { name: 'Monthly' })).toBeChecked();
});

test('the address and the password are changed in Settings', async ({
  page,
  keeper,
}) => {
  const email = `new-${keeper.email}`;
  const current = page.getByLabel('Your current password');
  await keeper.open(page, '/settings');
  await press(page, 'Change e-mail');
  await page.getByLabel('New e-mail').fill(email);
  await current.fill(PASSWORD);
  await press(page, 'Save e-mail');
  await expect(
    page.getByRole('button', { name: 'Change e-mail' }),
  ).toContainText(email);

  await press(page, 'Change password');
  await page.getByLabel('New password').fill('a brand new password');
  await current.fill('wrong');
  await press(page, 'Save password');
  await expect(page.getByText('The password is wrong')).toBeVisible();
  await current.fill(PASSWORD);
  await press(page, 'Save password');
  await expect(page.getByTestId('toast')).toContainText('Password changed');

  await press(page, 'Sign out');
  await signInAnew(page, email);
});

test("a stranger's guesses don't lock out a browser that has signed in before", async ({
  page,
  keeper,
}) => {
  await keeper.open(page);
  const guess = () =>
    keeper.api('POST', '/auth/login', {
      email: keeper.email,
      password: 'a guess',
    });
  for (let count = 0; count < 10; count++)
    await expect(guess()).rejects.toThrow('wrong_credentials');
  await expect(guess()).rejects.toThrow('too_many_attempts');
  await keeper.open(page);
  await expect(page.getByText('Add your first tank')).toBeVisible();
});

test('a server that takes no new accounts offers none', async ({ page }) => {
  const server = await startServer('serve', { SIGNUPS: 'closed' });
  try {
    await page.goto(`${server.url}/sign-up`);
    await expect(page.getByText('takes no new accounts')).toBeVisible();
    await press(page, 'I already have an account');
    await expect(page.getByLabel('E-mail', { exact: true })).toBeVisible();
    await expect(page.getByText('Create an account')).toBeHidden();
  } finally {
    await server.stop();
  }
});

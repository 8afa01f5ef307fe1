import type { Page } from '@playwright/test';
import { appIsSaved } from './support/browserStorage';
import { expect, test } from './support/fixtures';
import { createKeeper, PASSWORD, submitSignIn } from './support/keeper';
import { logTest } from './support/logTest';
import { button, exactButton, press } from './support/screens';
import { startServer } from './support/server';
import { download } from './support/transfer';

const syncSoon = (page: Page) =>
  page.evaluate(() => dispatchEvent(new Event('online')));
const stores = (page: Page) =>
  page.evaluate(async () =>
    (await indexedDB.databases()).filter(({ name }) => name !== 'reef-vault'),
  );

async function openWithTank(page: Page, keeper, remember = true) {
  await keeper.addDailyTests(await keeper.addTank('Nano'), 'alkalinity', [8.4]);
  await keeper.open(page, '/', { remember });
  await expect(button(page, /Nano/)).toBeVisible();
}

for (const remember of [true, false]) {
  test(`entries outlive their server, ${remember ? 'with' : 'without'} "Keep me signed in"`, async ({
    page,
  }) => {
    let server = await startServer();
    try {
      const keeper = await createKeeper(server);
      await openWithTank(page, keeper, remember);
      await server.stop();
      server = await startServer('serve', { PORT: new URL(server.url).port });
      await syncSoon(page);
      await expect(page.getByText('Your session has ended')).toBeVisible();

      if (remember) {
        // Neither a reload nor a new account at the same address takes the key.
        await page.reload();
        await press(page, 'New here');
        await page
          .getByLabel('E-mail', { exact: true })
          .last()
          .fill(keeper.email);
        await page
          .getByLabel('Password', { exact: true })
          .last()
          .fill(PASSWORD);
        await page.getByRole('switch').last().click();
        await exactButton(page, 'Create account').click();
        await expect(page.getByText('Add your first tank')).toBeVisible();
        await press(page, 'Settings');
        await press(page, 'Sign out');
      } else {
        await expect(
          page.getByText('before you close or reload'),
        ).toBeVisible();
      }

      await press(page, 'Read and export');
      await expect(button(page, /Nano/)).toContainText('8.4');
      await expect(button(page, 'Not syncing')).toBeVisible();
      await exactButton(page, 'Export').click();
      expect(String((await download(page, 'Download')).bytes)).toContain('8.4');
      await press(page, 'Back');
      await press(page, 'Go to Sign in');

      const before = await stores(page);
      await press(page, 'Erase from this device');
      await exactButton(page, 'Erase').click();
      await expect(page.getByText('Entries on this device')).toBeHidden();
      await expect.poll(() => stores(page)).toHaveLength(before.length - 1);
    } finally {
      await server.stop();
    }
  });
}

test('after a password change elsewhere, the entries wait for the new password', async ({
  page,
  keeper,
}) => {
  await openWithTank(page, keeper);
  await keeper.api('POST', '/account/password', {
    password: PASSWORD,
    newPassword: PASSWORD,
  });
  await syncSoon(page);
  await expect(page.getByText('Your password was changed')).toBeVisible();
  await expect(button(page, 'Read and export')).toBeHidden();
});

test('another device is told of a deletion', async ({ page, keeper }) => {
  await openWithTank(page, keeper);
  await keeper.api('DELETE', '/account', { password: PASSWORD });
  await syncSoon(page);
  await expect(page.getByText('Your account will be wiped on')).toBeVisible();
  await expect(button(page, 'Read and export')).toBeHidden();
});

test('another device is told of a wipe, and erases its copy', async ({
  page,
  server,
  keeper,
}) => {
  await openWithTank(page, keeper);
  await server.cli('remove-account', keeper.email, '--yes');
  await syncSoon(page);
  await expect(page.getByText('This account was deleted')).toBeVisible();
  await expect.poll(() => stores(page)).toEqual([]);
});

for (const leaver of [0, 1]) {
  test(`of two accounts in two tabs, number ${leaver + 1} signs out alone`, async ({
    page,
    context,
    server,
  }) => {
    const tabs = [page, await context.newPage()];
    const keepers = [await createKeeper(server), await createKeeper(server)];
    for (const tab of tabs) {
      await tab.goto(`${server.url}/settings`);
      await tab.getByLabel('E-mail', { exact: true }).waitFor();
    }
    for (const [at, tab] of tabs.entries())
      await submitSignIn(tab, keepers[at].email, true);
    await press(tabs[leaver], 'Sign out');
    await expect(
      tabs[leaver].getByLabel('E-mail', { exact: true }),
    ).toBeVisible();

    // Its access token is refused once, so it has to refresh.
    const staying = tabs[1 - leaver];
    await staying.route(
      '**/sync/pull*',
      (route) => route.fulfill({ status: 401 }),
      { times: 1 },
    );
    await keepers[1 - leaver].addTank('Frag');
    await press(staying, 'Home');
    await syncSoon(staying);
    await expect(button(staying, /Frag/)).toBeVisible();
  });
}

test('a new device waits for its first page before it says "Add your first tank"', async ({
  page,
  keeper,
}) => {
  await keeper.addTank('Nano');
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route('**/sync/pull*', (route) =>
    released.then(() => route.continue()),
  );
  await keeper.open(page);
  await expect(
    page.getByText(/Looking for your tanks|haven't arrived/),
  ).toBeVisible();
  await expect(page.getByText('Add your first tank')).toBeHidden();
  release();
  await expect(button(page, /Nano/)).toBeVisible();
});

for (const [fault, answer, said] of [
  ['answers 502', (route) => route.fulfill({ status: 502 }), 'error 502'],
  ['hangs', () => {}, 'The server is not answering'],
] as const) {
  test(`a server that ${fault} shows on Home, and "Last synced" outlives a restart`, async ({
    page,
    keeper,
  }) => {
    await page.clock.install();
    await openWithTank(page, keeper);
    await press(page, 'Settings');
    await expect(button(page, 'Everything is in sync')).toBeVisible();
    await press(page, 'Home');

    await page.route('**/sync/pull*', answer);
    for (const disturb of [() => syncSoon(page), () => page.reload()]) {
      await Promise.all([page.waitForRequest('**/sync/pull*'), disturb()]);
      await page.clock.fastForward(10_000);
      await expect(button(page, 'Sync is held up')).toBeVisible();
    }
    await press(page, 'Sync is held up');
    await expect(page.getByText(said)).toBeVisible();
    await expect(page.getByText(/^\d+ \w+, \d\d:\d\d$/)).toBeVisible();
  });
}

test.describe('with the app saved', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a reload offline says that the unsent test is safe', async ({
    page,
    context,
    keeper,
  }) => {
    await openWithTank(page, keeper, false);
    await appIsSaved(page);
    await context.setOffline(true);
    await logTest(page, { Alkalinity: '8.8' });
    await expect(button(page, '1 pending sync')).toBeVisible();
    await page.reload();
    const assurance = page.getByText('have not synced are safe on this device');
    await expect(assurance).toBeVisible();

    await context.setOffline(false);
    await submitSignIn(page, keeper.email);
    await press(page, 'Settings');
    await expect(button(page, 'Everything is in sync')).toBeVisible();
    expect(await keeper.stored('reading')).toHaveLength(2);
    await page.reload();
    await expect(page.getByLabel('E-mail', { exact: true })).toBeVisible();
    await expect(assurance).toBeHidden();
  });
});

test('signing out takes an Undo with it', async ({ page, keeper }) => {
  await openWithTank(page, keeper);
  await press(page, 'Parameters');
  await press(page, 'Delete test');
  await expect.poll(() => keeper.stored('reading')).toEqual([]);
  await press(page, 'Settings');
  await expect(button(page, 'Everything is in sync')).toBeVisible();
  await press(page, 'Sign out');
  await expect(page.getByLabel('E-mail', { exact: true })).toBeVisible();
  expect(await button(page, 'Undo').count()).toBe(0);
});

import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { dumpBrowserStorage, overfill } from './support/browserStorage';
import { expect, test as base } from './support/fixtures';
import { submitSignIn } from './support/keeper';
import { fillValues, logTest, openLog, valueField } from './support/logTest';
import { exactButton } from './support/screens';

const test = base.extend<{ other: Page }>({
  /** A second device: a browser that shares nothing with the first. */
  other: async ({ browser }, use) => {
    const context = await browser.newContext();
    await use(await context.newPage());
    await context.close();
  },
});

const tests = (page: Page) => page.getByTestId('test');
const badge = (page: Page) =>
  page.getByTestId('sync-button').filter({ visible: true });
const focus = (page: Page) =>
  page.evaluate(() => dispatchEvent(new Event('focus')));

async function openParameters(keeper, page: Page, options?) {
  await keeper.open(page, '/parameters', options);
  await expect(page.getByText('Display').first()).toBeVisible();
}

async function renameTank(page: Page, name: string) {
  await valueField(page, 'Name').fill(name);
  await exactButton(page, 'Save tank').click();
  await expect(exactButton(page, 'Save tank')).toBeHidden();
}

test('check 8: a reading logged offline is pending, then reaches the other device', async ({
  page,
  other,
  keeper,
}) => {
  await keeper.addTank();
  await openParameters(keeper, page);
  await openParameters(keeper, other);

  await page.context().setOffline(true);
  await logTest(page, { Alkalinity: '8.2' });
  await expect(tests(page)).toContainText('Pending sync');
  await expect(badge(page)).toHaveAccessibleName(/pending sync/);
  expect(await keeper.stored('reading')).toEqual([]);

  await page.context().setOffline(false);
  await expect(tests(page)).not.toContainText('Pending sync');
  await expect(badge(page)).toBeHidden();
  await expect(tests(other)).toContainText('8.2', { timeout: 30_000 });
});

test("a tank's name is readable neither in the browser nor in the server's files", async ({
  page,
  keeper,
  server,
}) => {
  await keeper.open(page, '/', { remember: true });
  await exactButton(page, 'Add tank').click();
  await valueField(page, 'Volume').fill('300');
  await renameTank(page, 'Secret lagoon');
  await expect
    .poll(() => keeper.stored('tank'))
    .toMatchObject([{ name: 'Secret lagoon' }]);

  const inBrowser = await dumpBrowserStorage(page);
  expect(inBrowser).toContain('catalogue');
  expect(inBrowser).not.toContain('lagoon');
  expect(inBrowser).not.toContain(keeper.email);

  const entries = await readdir(server.dataDir, {
    recursive: true,
    withFileTypes: true,
  });
  const files = entries.filter((entry) => entry.isFile());
  const onServer = Buffer.concat(
    await Promise.all(
      files.map((file) => readFile(join(file.parentPath, file.name))),
    ),
  );
  expect(onServer.includes(keeper.email)).toBe(true);
  expect(onServer.includes('lagoon')).toBe(false);
});

test('two tabs that save at once lose nothing, and see each other', async ({
  page,
  context,
  keeper,
  server,
}) => {
  await keeper.addTank();
  await openParameters(keeper, page, { remember: true });
  const tab = await context.newPage();
  await tab.goto(`${server.url}/parameters`);
  await expect(tab.getByText('Display').first()).toBeVisible();
  await context.setOffline(true);

  await Promise.all([openLog(page), openLog(tab)]);
  await fillValues(page, { Alkalinity: '8.2' });
  await fillValues(tab, { Calcium: '430' });
  await Promise.all(
    [page, tab].map((one) => exactButton(one, 'Save test').click()),
  );

  for (const one of [page, tab]) {
    await expect(tests(one).filter({ hasText: '8.2' })).toHaveCount(1);
    await expect(tests(one).filter({ hasText: '430' })).toHaveCount(1);
  }
  await context.setOffline(false);
  await expect.poll(() => keeper.stored('reading')).toHaveLength(2);
});

test('signing out in one tab signs out the other, and a reload stays out', async ({
  page,
  context,
  keeper,
  server,
}) => {
  await keeper.open(page, '/settings', { remember: true });
  const tab = await context.newPage();
  await tab.goto(`${server.url}/settings`);
  await exactButton(tab, 'Sign out').click();

  await expect(exactButton(page, 'Sign in')).toBeVisible();
  await page.reload();
  await expect(exactButton(page, 'Sign in')).toBeVisible();
  expect(await context.cookies()).toEqual([]);
});

test('a sign-out made offline clears the cookie once the network is back', async ({
  page,
  context,
  keeper,
}) => {
  await keeper.open(page, '/settings', { remember: true });
  await expect(exactButton(page, 'Sign out')).toBeVisible();
  await context.setOffline(true);
  await exactButton(page, 'Sign out').click();
  await expect(exactButton(page, 'Sign in')).toBeVisible();
  expect(await context.cookies()).toHaveLength(1);

  await context.setOffline(false);
  await expect.poll(() => context.cookies()).toEqual([]);
});

test('a reload asks for a sign-in, and pending entries outlive it', async ({
  page,
  context,
  keeper,
}) => {
  await keeper.addTank();
  await openParameters(keeper, page);
  await context.route('**/sync/push', (route) => route.abort());
  await logTest(page, { Alkalinity: '8.2' });
  await expect(tests(page)).toContainText('Pending sync');
  await expect(page).toHaveURL(/\/parameters$/);

  await page.reload();
  await submitSignIn(page, keeper.email);
  await expect(tests(page)).toContainText('Pending sync');

  await context.unroute('**/sync/push');
  await focus(page);
  await expect
    .poll(() => keeper.stored('reading'))
    .toMatchObject([{ value: 8.2 }]);
});

for (const first of ['earlier', 'later']) {
  test(`of two offline edits the later wins, when the ${first} syncs first`, async ({
    page,
    other,
    keeper,
  }) => {
    const tankId = await keeper.addTank();
    const devices = [page, other];
    for (const [index, device] of devices.entries()) {
      await keeper.open(device, `/tanks/${tankId}`);
      await exactButton(device, 'Edit tank').click();
      await expect(valueField(device, 'Name')).toHaveValue('Display');
      await device.context().setOffline(true);
      await renameTank(device, ['Earlier', 'Later'][index]);
      await logTest(device, { Alkalinity: ['8.1', '8.6'][index] });
    }

    for (const device of first === 'earlier' ? devices : devices.toReversed()) {
      await device.context().setOffline(false);
      await expect(badge(device)).toBeHidden();
    }
    for (const device of devices) {
      await focus(device);
      await expect(
        device.getByRole('heading', { name: 'Later' }),
      ).toBeVisible();
    }
    expect(await keeper.stored('tank')).toMatchObject([{ name: 'Later' }]);
    expect(await keeper.stored('reading')).toHaveLength(2);
  });
}

test('a refused record shows its reason and can be fixed or discarded, while the rest sync', async ({
  page,
  context,
  keeper,
}) => {
  await keeper.addTank();
  await openParameters(keeper, page);
  // Spoils two values on the way, so that the real server refuses them.
  await context.route('**/sync/push', (route) =>
    route.continue({
      postData: route
        .request()
        .postData()!
        .replace(/"value":(8\.2|430)/g, '"value":-1'),
    }),
  );
  await logTest(page, { Alkalinity: '8.2', Calcium: '430', Magnesium: '1350' });
  await expect(tests(page)).toContainText('Sync failed');
  expect(await keeper.stored('reading')).toMatchObject([{ value: 1350 }]);

  await exactButton(page, '2 failed to sync').click();
  const failures = page.getByTestId('sync-failure');
  await expect(failures.filter({ hasText: '8.2 dKH' })).toContainText(
    'Alkalinity must be within',
  );

  await exactButton(page, 'Discard Calcium 430 ppm').click();
  await exactButton(page, 'Discard').click();
  await expect(failures).toHaveCount(1);

  await exactButton(page, 'Fix Alkalinity 8.2 dKH').click();
  await valueField(page, 'Alkalinity').fill('8.3');
  await page.getByRole('button', { name: /^Save/ }).click();
  await expect(
    page.getByRole('heading', { name: 'Everything is in sync' }),
  ).toBeVisible();
  const values = (await keeper.stored('reading')).map(({ value }) => value);
  expect(values.sort()).toEqual([1350, 8.3]);
});

test('a full browser says so, keeps what was typed, and never says "Saved"', async ({
  page,
  context,
  keeper,
  server,
}) => {
  const devTools = await context.newCDPSession(page);
  const setQuota = (quotaSize?: number) =>
    devTools.send('Storage.overrideQuotaForOrigin', {
      origin: server.url,
      quotaSize,
    });
  const ROOM = 2_000_000;
  await setQuota(ROOM);
  await keeper.open(page);
  await exactButton(page, 'Add tank').click();
  await valueField(page, 'Name').fill('Frag tank');
  await valueField(page, 'Volume').fill('80');

  await setQuota(1);
  await overfill(page, 2 * ROOM);
  await exactButton(page, 'Save tank').click();
  await expect(
    page.getByText(/Not saved: this device is out of storage/).first(),
  ).toBeVisible();
  await expect(page.getByText('Tank saved')).toBeHidden();
  await expect(valueField(page, 'Name')).toHaveValue('Frag tank');

  await setQuota();
  await exactButton(page, 'Save tank').click();
  await expect.poll(() => keeper.stored('tank')).toHaveLength(1);
});

test('a first sync shows its progress, and resumes where it was cut off', async ({
  page,
  context,
  keeper,
}) => {
  const tankId = await keeper.addTank();
  await keeper.addMany(
    'reading',
    Array.from({ length: 12_000 }, (_, n) => ({
      tankId,
      paramKey: 'alkalinity',
      value: n === 11_999 ? 8.7 : 8,
      source: 'manual',
      takenAt: new Date(Date.now() - (12_000 - n) * 3_600_000).toISOString(),
    })),
  );
  await context.route('**/sync/pull?since=*', (route) => route.abort());
  await keeper.open(page, '/', { remember: true });
  const progress = page.getByTestId('sync-progress');
  await expect(progress).toContainText(/[\d,]+ of 12,001/);
  await expect(progress).toContainText('Paused');

  const pulls: string[] = [];
  page.on('request', (request) => {
    if (request.url().includes('/sync/pull')) pulls.push(request.url());
  });
  await page.reload();
  await context.unroute('**/sync/pull?since=*');
  await focus(page);
  await expect(page.getByText('8.7').first()).toBeVisible();
  await expect(progress).toBeHidden();
  expect(pulls.length).toBeGreaterThan(1);
  expect(pulls.filter((url) => !url.includes('since='))).toEqual([]);
});

import { cp, readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { appIsSaved } from './support/browserStorage';
import { expect, test } from './support/fixtures';
import { createKeeper } from './support/keeper';
import { logTest } from './support/logTest';
import { startServer } from './support/server';

const WEB = fileURLToPath(new URL('../dist/web', import.meta.url));

test.use({ serviceWorkers: 'allow' });

test('with "Keep me signed in" the app opens and logs a test while the server is gone', async ({
  page,
}) => {
  const server = await startServer();
  try {
    const keeper = await createKeeper(server);
    await keeper.addDailyTests(
      await keeper.addTank(),
      'alkalinity',
      [8.1, 8.4],
    );
    await keeper.open(page, '/', { remember: true });
    await expect(page.getByText('8.4').first()).toBeVisible();
    await appIsSaved(page);
  } finally {
    await server.stop();
  }
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.clearBrowserCache');

  await page.goto(`${server.url}/parameters`);
  await expect(page.getByTestId('test')).toHaveCount(2);
  await logTest(page, { Alkalinity: '8.8' });
  await expect(page.getByTestId('test').first()).toContainText('Pending sync');

  const lazyFiles = (await readdir(WEB, { recursive: true })).filter(
    (file) => /\.(js|css|ttf)$/.test(file) && file !== 'sw.js',
  );
  const loads = await page.evaluate(
    (files) =>
      Promise.all(files.map(async (file) => (await fetch(`/${file}`)).ok)),
    lazyFiles,
  );
  expect(loads.length).toBeGreaterThan(3);
  expect(loads).not.toContain(false);
});

test('a reload picks up a new release, which then opens offline too', async ({
  page,
}, testInfo) => {
  const web = testInfo.outputPath('web');
  await cp(WEB, web, { recursive: true });
  const edit = async (file: string, from: RegExp, to: string) =>
    writeFile(
      join(web, file),
      (await readFile(join(web, file), 'utf8')).replace(from, to),
    );
  const release = page.locator('meta[name=release]');
  const server = await startServer('serve', { WEB_DIR: web });
  try {
    await (await createKeeper(server)).open(page, '/', { remember: true });
    await appIsSaved(page);
    await edit(
      'index.html',
      /<head>/,
      '<head><meta name="release" content="2">',
    );
    await edit('sw.js', /(index\.html",revision:")\w+/, '$1second');

    await page.reload();
    await expect(release).toHaveAttribute('content', '2');
    await expect
      .poll(() =>
        page.evaluate(async () =>
          (await caches.match('/index.html', { ignoreSearch: true }))?.text(),
        ),
      )
      .toContain('name="release"');
  } finally {
    await server.stop();
  }

  await page.reload();
  await expect(release).toHaveAttribute('content', '2');
  await expect(page.getByText('Add your first tank')).toBeVisible();
});

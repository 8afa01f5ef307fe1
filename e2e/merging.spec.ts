import { randomBytes } from 'node:crypto';
import { cp, rename, rm } from 'node:fs/promises';
import { expect, test } from './support/fixtures';
import { createKeeper } from './support/keeper';
import { logTest } from './support/logTest';
import { blueChart, chooseFile, download, storedWhen } from './support/media';
import { exactButton, press } from './support/screens';
import { startServer } from './support/server';

test('a test logged offline in a tank that was deleted elsewhere is listed as not kept', async ({
  page,
  context,
  keeper,
}) => {
  const id = await keeper.addTank();
  await keeper.open(page, '/parameters');
  await expect(page.getByText('Display').first()).toBeVisible();
  await context.setOffline(true);
  await logTest(page, { Alkalinity: '8.2', Calcium: '430' });
  const updatedAt = new Date().toISOString();
  await keeper.api('POST', '/sync/push', {
    changes: [{ id, type: 'tank', updatedAt, deleted: true }],
  });

  await context.setOffline(false);
  await expect(
    page.getByText('2 changes were not kept. See Settings'),
  ).toBeVisible();
  await press(page, 'Home');
  await exactButton(page, 'Review').click();
  await expect(page.getByText('Alkalinity 8.2 dKH')).toBeVisible();
  await expect(
    page.getByText('Its tank was deleted on another device.'),
  ).toHaveCount(2);

  await exactButton(page, 'Clear list').click();
  await expect(page.getByText('Not kept', { exact: true })).toBeHidden();
  await page.goBack();
  await expect(exactButton(page, 'Review')).toBeHidden();
});

test('a photo that a snapshot of the server lacks is sent again, file and all', async ({
  page,
}, testInfo) => {
  const [data, snapshot] = ['data', 'snapshot'].map((name) =>
    testInfo.outputPath(name),
  );
  const settings = {
    DATA_DIR: data,
    MASTER_KEY: randomBytes(32).toString('base64'),
  };
  let server = await startServer('serve', settings);
  async function whileStopped(work) {
    await server.stop();
    await work();
    server = await startServer('serve', {
      ...settings,
      PORT: new URL(server.url).port,
    });
  }
  try {
    const keeper = await createKeeper(server);
    const tankId = await keeper.addTank();
    await whileStopped(() => cp(data, snapshot, { recursive: true }));

    const chart = await blueChart();
    await keeper.open(page, `/tanks/${tankId}/photos`);
    await chooseFile(page, 'Add photo or video', chart);
    const [{ id }] = await storedWhen(keeper, 'media', 1);
    await download(server, keeper, id);
    await page.goto('about:blank');
    await whileStopped(async () => {
      await rm(data, { recursive: true });
      await rename(snapshot, data);
    });
    expect(await keeper.stored('media')).toEqual([]);

    await keeper.open(page);
    expect(await download(server, keeper, id)).toEqual(chart.buffer);
    expect(await keeper.stored('media')).toMatchObject([{ id }]);
  } finally {
    await server.stop();
  }
});

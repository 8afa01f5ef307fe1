import { createHash, randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from './support/fixtures';
import { daysAgo, submitSignIn } from './support/keeper';
import {
  blueChart,
  chooseFile,
  download,
  filesOnDisk,
  seedMedia,
  storedWhen,
  videoFixture,
} from './support/media';
import { deleteRecord, press } from './support/screens';

const ADD = 'Add photo or video';

/** Runs in the page: every binary value in IndexedDB, end to end. */
async function storedBytes() {
  const result = (request) =>
    new Promise(
      (resolve) => (request.onsuccess = () => resolve(request.result)),
    );
  const bytesIn = (value) =>
    value instanceof ArrayBuffer || value instanceof Uint8Array
      ? [...new Uint8Array(value)]
      : value && typeof value === 'object'
        ? Object.values(value).flatMap(bytesIn)
        : [];
  const values = [];
  for (const { name } of await indexedDB.databases()) {
    const database = (await result(indexedDB.open(name))) as IDBDatabase;
    for (const store of database.objectStoreNames) {
      values.push(
        await result(database.transaction(store).objectStore(store).getAll()),
      );
    }
    database.close();
  }
  return bytesIn(values);
}

test('a photo is added untouched and deleted', async ({
  page,
  server,
  keeper,
}) => {
  const tankId = await keeper.addTank();
  const chart = await blueChart();
  await keeper.open(page, `/tanks/${tankId}/photos`);
  await chooseFile(page, ADD, chart);
  const [media] = await storedWhen(keeper, 'media', 1);
  expect(media).toMatchObject({ tankId, kind: 'photo', corrected: false });
  expect(await download(server, keeper, media.id)).toEqual(chart.buffer);

  await page.getByRole('button', { name: /^Photo, / }).click();
  await expect(page.getByRole('img', { name: 'Photo' })).toHaveJSProperty(
    'naturalWidth',
    400,
  );

  await deleteRecord(page, 'photo');
  await expect(page.getByText('No photos yet')).toBeVisible();
  await expect.poll(() => filesOnDisk(server, keeper)).toEqual([]);
});

test("another device's large photo arrives whole", async ({
  page,
  server,
  keeper,
}) => {
  const chart = await blueChart();
  const buffer = Buffer.concat([chart.buffer, randomBytes(5 * 2 ** 20)]);
  const id = await seedMedia(server, keeper, { ...chart, buffer }, {});
  await keeper.open(page, `/photos/${id}`);
  const shown = await page
    .getByRole('img', { name: 'Photo' })
    .evaluate(async ({ src }: HTMLImageElement) => {
      const bytes = await (await fetch(src)).arrayBuffer();
      return [...new Uint8Array(await crypto.subtle.digest('SHA-256', bytes))];
    });
  expect(shown).toEqual([...createHash('sha256').update(buffer).digest()]);
});

test('a photo added offline is encrypted, survives a reload and uploads', async ({
  page,
  context,
  server,
  keeper,
}) => {
  const tankId = await keeper.addTank();
  const chart = await blueChart();
  await keeper.open(page, `/tanks/${tankId}/photos`);
  await expect(page.getByText('No photos yet')).toBeVisible();
  await context.setOffline(true);
  await chooseFile(page, ADD, chart);
  const tile = page.getByRole('button', { name: /^Photo, / });
  await expect(tile).toHaveAccessibleName(/Pending/);

  const stored = await page.evaluate(storedBytes);
  expect(stored.length).toBeGreaterThan(chart.buffer.length);
  expect(Buffer.from(stored).includes(chart.buffer.subarray(0, 32))).toBe(
    false,
  );

  // Chromium puts a page back online as it leaves, and hiding it starts a sync.
  await page.evaluate(() => {
    XMLHttpRequest.prototype.send = () => {};
    window.fetch = () => new Promise(() => {});
  });
  await page.goto('about:blank');
  await context.setOffline(false);
  expect(await keeper.stored('media')).toEqual([]);
  await page.goto(`${server.url}/tanks/${tankId}/photos`);
  await submitSignIn(page, keeper.email);
  const [media] = await storedWhen(keeper, 'media', 1);
  expect(await download(server, keeper, media.id)).toEqual(chart.buffer);
  await expect(tile).not.toHaveAccessibleName(/Pending/);
});

test('a bad file is refused by name', async ({ page, keeper }) => {
  const chart = await blueChart();
  await keeper.open(page, `/tanks/${await keeper.addTank()}/photos`);
  await chooseFile(page, ADD, {
    ...chart,
    name: 'notes.jpg',
    buffer: Buffer.from('alkalinity 8.2'),
  });
  await expect(page.getByRole('alert')).toContainText(
    "“notes.jpg” isn't a photo or video",
  );
  await chooseFile(page, 'Choose a file', {
    ...chart,
    name: 'huge.jpg',
    buffer: Buffer.concat([chart.buffer], 26 * 2 ** 20),
  });
  await expect(page.getByRole('alert')).toContainText(
    '“huge.jpg” is over the limit of 25 MB',
  );
  await chooseFile(page, 'Choose a file', {
    ...chart,
    name: 'cut.jpg',
    buffer: chart.buffer.subarray(0, 100),
  });
  await expect(page.getByRole('alert')).toContainText(
    "“cut.jpg” is a JPEG photo that can't be read",
  );

  await chooseFile(page, 'Choose a file', chart);
  await expect(page.getByRole('button', { name: /^Photo, / })).toHaveCount(1);
});

test("a cover photo is kept only if the tank is, and leaves the server's disk with it", async ({
  page,
  server,
  keeper,
}) => {
  const tankId = await keeper.addTank();
  await keeper.open(page, `/tanks/${tankId}`);
  await press(page, 'Edit tank');
  await chooseFile(page, 'Add cover photo', await blueChart());
  await expect(page.getByRole('img', { name: 'Cover photo' })).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Photos');
  await expect(page.getByText('No photos yet')).toBeVisible();

  await press(page, 'Back');
  await press(page, 'Edit tank');
  await press(page, 'Save tank');
  const [cover] = await storedWhen(keeper, 'media', 1);
  expect(await keeper.stored('tank')).toMatchObject([
    { coverMediaId: cover.id },
  ]);
  await expect.poll(() => filesOnDisk(server, keeper)).toHaveLength(2);

  await press(page, 'Edit tank');
  await deleteRecord(page, 'tank');
  await expect.poll(() => filesOnDisk(server, keeper)).toEqual([]);
});

test('several files are added at once, each dated when it was taken, past one that is cut short', async ({
  page,
  keeper,
}) => {
  const chart = await blueChart();
  const takenOn = async (DateTimeOriginal: string) => ({
    ...chart,
    buffer: await sharp(chart.buffer)
      .withExif({ IFD2: { DateTimeOriginal } })
      .toBuffer(),
  });
  const video = await videoFixture('located.mp4');
  await keeper.open(page, `/tanks/${await keeper.addTank()}/photos`);
  await chooseFile(page, ADD, [
    await takenOn('2023:12:31 23:30:00'),
    { ...video, name: 'cut.mp4', buffer: video.buffer.subarray(0, -50) },
    video,
    await takenOn('0000:00:00 00:00:00'),
  ]);
  await expect(page.getByRole('alert')).toContainText('“cut.mp4” is cut short');
  await press(page, 'Close');
  const tiles = page.getByRole('button', { name: /^(Photo|Video), / });
  await expect(tiles).toHaveCount(3);
  await expect(tiles.nth(1)).toHaveAccessibleName(/^Video, 9 Mar 2025/);
  await expect(tiles.nth(2)).toHaveAccessibleName(/^Photo, 31 Dec 2023/);

  await tiles.first().click();
  await press(page, 'Change date');
  await page.getByLabel('Taken on').fill(daysAgo(-3).slice(0, 10));
  await press(page, 'Save date');
  await expect(page.getByText("Can't be in the future")).toBeVisible();
  await page.getByLabel('Taken on').fill('2024-06-01');
  await press(page, 'Save date');
  await press(page, 'Back');
  await expect(tiles.nth(1)).toHaveAccessibleName(/^Photo, 1 Jun 2024/);
});

test("a video that the browser can't decode says so", async ({
  page,
  server,
  keeper,
}) => {
  const id = await seedMedia(
    server,
    keeper,
    await videoFixture('hevc.mp4'),
    {},
  );
  await keeper.open(page, `/photos/${id}`);
  const canPlay = await page.evaluate(() =>
    document
      .createElement('video')
      .canPlayType('video/mp4; codecs="hvc1.1.6.L93.B0"'),
  );
  test.skip(!!canPlay, 'This browser has an HEVC decoder');
  await expect(page.getByText("This video can't be played here")).toBeVisible();
  await expect(page.locator('video')).toHaveCount(0);
});

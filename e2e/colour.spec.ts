import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { expect, test } from './support/fixtures';
import {
  blueChart,
  chooseFile,
  colourAt,
  download,
  packetsOf,
  seedMedia,
  storedWhen,
  tint,
  trackOf,
  videoFixture,
} from './support/media';
import { grantPremium } from './support/premium';
import { press } from './support/screens';

async function correct(page: Page, strength: number) {
  await page.getByRole('button', { name: 'Correct colour' }).click();
  await page.getByRole('slider', { name: 'Strength' }).fill(`${strength}`);
  await page.getByRole('button', { name: 'Save as a copy' }).click();
  await expect(
    page.getByText(`Corrected at strength ${strength}`),
  ).toBeVisible();
}

/** Runs in the page. Past its limit, WebKit's canvas has a context but no buffer. */
function limitCanvasLikeWebKit(area: number) {
  const isOver = (canvas) => canvas.width * canvas.height > area;
  const { getImageData } = CanvasRenderingContext2D.prototype;
  CanvasRenderingContext2D.prototype.getImageData = function (...rectangle) {
    if (!isOver(this.canvas)) return getImageData.apply(this, rectangle);
    throw new DOMException('Invalid state.', 'InvalidStateError');
  };
  const { toBlob } = HTMLCanvasElement.prototype;
  HTMLCanvasElement.prototype.toBlob = function (done, ...format) {
    if (isOver(this)) done(null);
    else toBlob.call(this, done, ...format);
  };
}

const copyAmong = (media) => media.find(({ corrected }) => corrected);

test('check 12: correction at strength 60 saves a new item and leaves the original unchanged', async ({
  page,
  server,
  keeper,
}) => {
  const tankId = await keeper.addTank();
  const chart = await blueChart({ turned: true });
  await grantPremium(server, keeper);
  await keeper.open(page, `/tanks/${tankId}/photos`);
  await chooseFile(page, 'Add photo or video', chart);
  const [original] = await storedWhen(keeper, 'media', 1);
  await page.getByRole('button', { name: /^Photo, / }).click();
  await correct(page, 60);

  const media = await storedWhen(keeper, 'media', 2);
  expect(media).toContainEqual(original);
  expect(copyAmong(media)).toMatchObject({
    tankId,
    kind: 'photo',
    corrected: true,
    correctionStrength: 60,
  });
  expect(await download(server, keeper, original.id)).toEqual(chart.buffer);

  // Upright, the lightest patch is at the bottom.
  const copy = await download(server, keeper, copyAmong(media).id);
  expect(await sharp(copy).metadata()).toMatchObject({
    autoOrient: { width: 200, height: 400 },
  });
  const before = await colourAt(chart.buffer, 350, 100);
  const after = await colourAt(copy, 100, 350);
  expect(after[1]).toBeGreaterThan(140);
  expect(tint(after) / tint(before)).toBeGreaterThan(0.3);
  expect(tint(after) / tint(before)).toBeLessThan(0.5);
});

test('the preview shows before and after, and strength 0 changes nothing', async ({
  page,
  server,
  keeper,
}) => {
  const chart = await blueChart();
  const id = await seedMedia(server, keeper, chart, {});
  await grantPremium(server, keeper);
  await keeper.open(page, `/photos/${id}/colour`);
  const slider = page.getByRole('slider', { name: 'Strength' });
  const tintAt = async (x: number) =>
    tint(
      await page
        .getByRole('img', { name: 'Preview of the correction' })
        .evaluate(
          (canvas: HTMLCanvasElement, left) => [
            ...canvas
              .getContext('2d')
              .getImageData(left, 100, 1, 1)
              .data.slice(0, 3),
          ],
          x,
        ),
    );

  await slider.fill('100');
  await expect.poll(() => tintAt(150)).toBeGreaterThan(60);
  await expect.poll(() => tintAt(250)).toBeLessThan(6);
  await page.getByRole('radio', { name: 'After' }).click();
  await expect.poll(() => tintAt(150)).toBeLessThan(6);
  await page.getByRole('radio', { name: 'Before' }).click();
  await expect.poll(() => tintAt(250)).toBeGreaterThan(60);

  await slider.fill('0');
  await page.getByRole('button', { name: 'Save as a copy' }).click();
  const copy = copyAmong(await storedWhen(keeper, 'media', 2));
  expect(await download(server, keeper, copy.id)).toEqual(chart.buffer);
});

test('a video is corrected, showing progress, with its sound and orientation kept', async ({
  page,
  server,
  keeper,
}) => {
  const video = await videoFixture('blue-chart.mp4');
  await grantPremium(server, keeper);
  await keeper.open(page, `/tanks/${await keeper.addTank()}/photos`);
  await chooseFile(page, 'Add photo or video', video);
  const [original] = await storedWhen(keeper, 'media', 1);
  await page.getByRole('button', { name: /^Video, / }).click();

  const player = page.locator('video:visible');
  const shownFrame = async () => {
    await expect(player).toHaveJSProperty('readyState', 4);
    const png = await player.evaluate(async (shown: HTMLVideoElement) => {
      shown.currentTime = 0.5;
      await new Promise((resolve) => (shown.onseeked = resolve));
      const canvas = document.createElement('canvas');
      Object.assign(canvas, {
        width: shown.videoWidth,
        height: shown.videoHeight,
      });
      canvas.getContext('2d').drawImage(shown, 0, 0);
      return canvas.toDataURL().split(',')[1];
    });
    return Buffer.from(png, 'base64');
  };
  const before = await shownFrame();
  const progress = page.evaluate(
    () =>
      new Promise((resolve) =>
        new MutationObserver(() => {
          if (/Correcting… [1-9]\d*%/.test(document.body.textContent))
            resolve(true);
        }).observe(document.body, {
          subtree: true,
          childList: true,
          characterData: true,
        }),
      ),
  );
  await correct(page, 100);
  await progress;
  const after = await shownFrame();

  // Upright, the chart is tall and its black corner is at the top right.
  for (const frame of [before, after]) {
    expect(await sharp(frame).metadata()).toMatchObject({
      width: 180,
      height: 320,
    });
    expect(Math.max(...(await colourAt(frame, 160, 20)))).toBeLessThan(15);
  }
  expect(tint(await colourAt(before, 90, 280))).toBeGreaterThan(110);
  expect(tint(await colourAt(after, 90, 280))).toBeLessThan(15);
  expect((await colourAt(after, 90, 280))[1]).toBeGreaterThan(130);

  const { id } = copyAmong(await storedWhen(keeper, 'media', 2));
  const copy = await download(server, keeper, id);
  const sound = await packetsOf(video.buffer, 'audio');
  expect(sound.length).toBeGreaterThan(40);
  expect(await packetsOf(copy, 'audio')).toEqual(sound);
  expect(await packetsOf(copy, 'video')).toHaveLength(15);
  expect(await download(server, keeper, original.id)).toEqual(video.buffer);
});

test('a corrected MP4 is H.264, also with an odd width, and has no location', async ({
  page,
  server,
  keeper,
}) => {
  const video = await videoFixture('located.mp4');
  const id = await seedMedia(server, keeper, video, {});
  await grantPremium(server, keeper);
  await keeper.open(page, `/photos/${id}`);
  const { supported } = await page.evaluate(() =>
    VideoEncoder.isConfigSupported({
      codec: 'avc1.64001f',
      width: 64,
      height: 64,
    }),
  );
  test.skip(!supported, 'This browser has no H.264 encoder');
  await correct(page, 80);
  const saved = copyAmong(await storedWhen(keeper, 'media', 2));
  const copy = await download(server, keeper, saved.id);
  expect(await (await trackOf(copy, 'video')).getCodec()).toBe('avc');
  expect(copy.includes('51.5007')).toBe(false);
});

test("a photo past iOS's canvas limit is corrected at the largest size that fits", async ({
  page,
  server,
  keeper,
}) => {
  await page.addInitScript(limitCanvasLikeWebKit, 4096 ** 2);
  const chart = await blueChart();
  const buffer = await sharp(chart.buffer).resize(6400).toBuffer();
  const id = await seedMedia(server, keeper, { ...chart, buffer }, {});
  await grantPremium(server, keeper);
  await keeper.open(page, `/photos/${id}`);
  await correct(page, 100);
  const saved = copyAmong(await storedWhen(keeper, 'media', 2));
  const copy = await download(server, keeper, saved.id);
  expect(await sharp(copy).metadata()).toMatchObject({
    width: 5792,
    height: 2896,
  });
  expect(tint(await colourAt(copy, 5000, 2800))).toBeLessThan(6);
});

test("a video that the device can't decode is named", async ({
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
  await grantPremium(server, keeper);
  await keeper.open(page, `/photos/${id}/colour`);
  const { supported } = await page.evaluate(() =>
    VideoDecoder.isConfigSupported({ codec: 'hvc1.1.6.L93.B0' }),
  );
  test.skip(supported, 'This browser has an HEVC decoder');
  await expect(page.getByRole('alert')).toContainText(
    "can't decode HEVC (H.265) video",
  );
});

test('correction asks a free keeper to upgrade', async ({
  page,
  server,
  keeper,
}) => {
  const id = await seedMedia(server, keeper, await blueChart(), {});
  await keeper.open(page, `/photos/${id}`);
  await page.getByRole('button', { name: 'Correct colour' }).click();
  await expect(
    page.getByRole('dialog', { name: 'Unlock Premium' }),
  ).toBeVisible();
});

test('Back during a video correction asks first', async ({
  page,
  server,
  keeper,
}) => {
  const video = await videoFixture('blue-chart.mp4');
  const id = await seedMedia(server, keeper, video, {});
  await grantPremium(server, keeper);
  await keeper.open(page, `/photos/${id}`);
  await page.evaluate(() => {
    // The encoder doesn't finish until the test lets it.
    const { flush } = VideoEncoder.prototype;
    const allowed = new Promise((allow) => addEventListener('finish', allow));
    VideoEncoder.prototype.flush = function () {
      return allowed.then(() => flush.call(this));
    };
  });
  await press(page, 'Correct colour');
  await press(page, 'Save as a copy');
  await press(page, 'Back');
  await press(page, 'Stay');
  await page.evaluate(() => dispatchEvent(new Event('finish')));
  await expect(page.getByText('Corrected at strength 70')).toBeVisible();
});

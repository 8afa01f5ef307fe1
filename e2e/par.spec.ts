import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { HEAT_OPACITY, HEAT_RAMP } from '@reef/core/par/heat';
import sharp from 'sharp';
import { expect, test } from './support/fixtures';
import {
  blueChart,
  chooseFile,
  colourAt,
  seedMedia,
  storedWhen,
} from './support/media';
import { grantPremium } from './support/premium';
import {
  button,
  choose,
  deleteRecord,
  exactButton,
  press,
} from './support/screens';

async function enterPar(page: Page, par: string) {
  await page.getByRole('textbox', { name: 'PAR' }).fill(par);
  await press(page, 'Done');
}

async function tapPhoto(page: Page, x: number, y: number) {
  const photo = page.getByRole('button', { name: 'Add a reading' });
  await expect
    .poll(async () => {
      const { width, height } = await photo.boundingBox();
      return width / height;
    })
    .toBeCloseTo(2, 1);
  const { width, height } = await photo.boundingBox();
  await photo.click({ position: { x: x * width, y: y * height } });
}

test('a PAR map is saved, edited, shared and deleted', async ({
  page,
  server,
  keeper,
}) => {
  const tankId = await keeper.addTank();
  const chart = await blueChart();
  await grantPremium(server, keeper);
  await keeper.open(page, `/tanks/${tankId}`);
  await press(page, 'PAR map');
  await press(page, 'Add PAR map');
  await press(page, 'Save PAR map');
  await expect(page.getByText('Add a photo of the tank')).toBeVisible();
  await chooseFile(page, 'Add tank photo', chart);
  await expect(page.getByText('at least one reading')).toBeVisible();

  await tapPhoto(page, 0.125, 0.5);
  await enterPar(page, '-5');
  await expect(page.getByText("Can't be below 0")).toBeVisible();
  await enterPar(page, '80');
  await tapPhoto(page, 0.5, 0.25);
  await enterPar(page, '200');
  await tapPhoto(page, 0.875, 0.5);
  await enterPar(page, '300');
  await press(page, 'Save PAR map');
  await expect(
    page.getByRole('img', { name: /Legend: from 80 .* to 300/ }),
  ).toBeVisible();
  const [map] = await storedWhen(keeper, 'parMap', 1);
  expect(map.points[1]).toEqual({
    x: expect.closeTo(0.5, 1),
    y: expect.closeTo(0.25, 1),
    par: 200,
  });

  await press(page, 'Edit PAR map');
  await button(page, /^PAR 200/).click();
  await press(page, 'Remove reading');
  await button(page, /^PAR 300/).click();
  await enterPar(page, '400');
  await press(page, 'Save PAR map');
  await expect
    .poll(async () => (await keeper.stored('parMap'))[0].points)
    .toEqual([map.points[0], { ...map.points[2], par: 400 }]);

  const shared = page.waitForEvent('download');
  await press(page, 'Share as a picture');
  expect((await shared).suggestedFilename()).toMatch(
    /^Display.PAR.map.*\.jpg$/,
  );
  const picture = await readFile(await (await shared).path());
  expect(await sharp(picture).metadata()).toMatchObject({
    width: 1600,
    height: 1050,
  });
  // Just under each reading, the photo is tinted with an end of the legend.
  for (const [x, heat] of [
    [50, HEAT_RAMP[0]],
    [350, HEAT_RAMP[4]],
  ] as const) {
    const photo = await colourAt(chart.buffer, x, 112);
    (await colourAt(picture, x * 4, 450)).forEach((value, channel) => {
      const blend =
        heat[channel] * HEAT_OPACITY + photo[channel] * (1 - HEAT_OPACITY);
      expect(Math.abs(value - blend)).toBeLessThan(6);
    });
  }

  await deleteRecord(page, 'PAR map');
  await expect(page.getByText('No PAR maps yet')).toBeVisible();
  await storedWhen(keeper, 'parMap', 0);
});

test('without Premium a map can be read but not edited, and goes with its photo', async ({
  page,
  server,
  keeper,
}) => {
  const tankId = await keeper.addTank();
  const mediaId = await seedMedia(server, keeper, await blueChart(), {
    tankId,
  });
  await keeper.add('parMap', {
    tankId,
    mediaId,
    points: [{ x: 0.5, y: 0.5, par: 250 }],
    createdAt: '2026-03-09T12:00:00Z',
  });
  await keeper.open(page, `/tanks/${tankId}`);
  await button(page, /^PAR map/).click();
  await button(page, /9 Mar 2026/).click();
  await expect(page.getByRole('img', { name: /^PAR 250/ })).toBeVisible();
  await press(page, 'Edit PAR map');
  await expect(
    page.getByRole('dialog', { name: 'Unlock Premium' }),
  ).toBeVisible();

  await keeper.open(page, `/photos/${mediaId}`);
  await expect(page.getByRole('img', { name: 'Photo' })).toBeVisible();
  await press(page, 'Delete photo');
  await expect(
    page.getByText('The PAR map drawn on it goes with it.'),
  ).toBeVisible();
  await exactButton(page, 'Delete').click();
  await storedWhen(keeper, 'parMap', 0);
});

test('on a phone, readings go close together on a photo from Photos, which zooms', async ({
  page,
  server,
  keeper,
}) => {
  const tankId = await keeper.addTank();
  const mediaId = await seedMedia(server, keeper, await blueChart(), {
    tankId,
  });
  await grantPremium(server, keeper);
  await page.setViewportSize({ width: 390, height: 844 });
  await keeper.open(page, `/tanks/${tankId}/par-map-form`);
  await press(page, 'From Photos');
  await press(page, 'Use photo');

  await tapPhoto(page, 0.5, 0.5);
  await enterPar(page, '12.5');
  await expect(button(page, /^PAR 12\.5,/)).toHaveText('12.5');
  const { width } = await button(page, 'Add a reading').boundingBox();
  await tapPhoto(page, 0.5 + 22 / width, 0.5);
  await enterPar(page, '200');
  await choose(page, '4×');
  await expect
    .poll(async () => (await button(page, 'Add a reading').boundingBox()).width)
    .toBeCloseTo(4 * width, 0);
  await tapPhoto(page, 0.48, 0.5);
  await enterPar(page, '300');
  await press(page, 'Save PAR map');

  const [map] = await storedWhen(keeper, 'parMap', 1);
  expect(map).toMatchObject({
    mediaId,
    points: [
      { par: 12.5 },
      { par: 200 },
      { par: 300, x: expect.closeTo(0.48, 2) },
    ],
  });
  expect(await keeper.stored('media')).toHaveLength(1);
});

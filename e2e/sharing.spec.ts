import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { expect, test } from './support/fixtures';
import {
  blueChart,
  download,
  packetsOf,
  seedMedia,
  trackOf,
  videoFixture,
} from './support/media';
import { press } from './support/screens';

/** In each sample's tags, and in a track of its own in the videos. */
const LATITUDE = '51.5007';

async function share({ page, server, keeper }, file, kind) {
  expect(file.buffer.includes(LATITUDE)).toBe(true);
  const id = await seedMedia(server, keeper, file, {});
  await keeper.open(page, `/photos/${id}`);
  const saving = page.waitForEvent('download');
  await press(page, `Share ${kind}`);
  const shared = await readFile(await (await saving).path());
  expect(shared.includes(LATITUDE)).toBe(false);
  expect(await download(server, keeper, id)).toEqual(file.buffer);
  return shared;
}

async function locatedPhoto(format) {
  const chart = await blueChart();
  const buffer = await sharp(chart.buffer)
    .withMetadata({ orientation: format === 'jpeg' ? 6 : 1 })
    .withExifMerge({
      IFD0: { ImageDescription: LATITUDE },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 252/100' },
    })
    .toFormat(format)
    .toBuffer();
  return { ...chart, buffer };
}

test('a shared JPEG has the same pixels and orientation, and no location', async ({
  page,
  server,
  keeper,
}) => {
  const photo = await locatedPhoto('jpeg');
  const shared = await share({ page, server, keeper }, photo, 'photo');
  const { exif, orientation } = await sharp(shared).metadata();
  expect(orientation).toBe(6);
  // Room for the one tag.
  expect(exif).toHaveLength(32);
  const pixels = (jpeg) => sharp(jpeg).raw().toBuffer();
  expect((await pixels(shared)).equals(await pixels(photo.buffer))).toBe(true);
});

for (const format of ['png', 'webp', 'avif']) {
  test(`a shared ${format} photo has no location`, async ({
    page,
    server,
    keeper,
  }) => {
    const photo = await locatedPhoto(format);
    const shared = await share({ page, server, keeper }, photo, 'photo');
    const { exif, xmp, width } = await sharp(shared).metadata();
    expect({ exif, xmp, width }).toEqual({ width: 400 });
  });
}

for (const name of ['located.mp4', 'located.mov', 'located.webm']) {
  test(`${name} is shared with the same picture and sound, and no location`, async ({
    page,
    server,
    keeper,
  }) => {
    const video = await videoFixture(name);
    const shared = await share({ page, server, keeper }, video, 'video');
    for (const type of ['video', 'audio'] as const) {
      expect(await packetsOf(shared, type)).toEqual(
        await packetsOf(video.buffer, type),
      );
    }
    const turn = async (file) => (await trackOf(file, 'video')).getRotation();
    expect(await turn(shared)).toBe(await turn(video.buffer));
  });
}

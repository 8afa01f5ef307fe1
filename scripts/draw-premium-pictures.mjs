// Draws the upgrade sheet's photos from the demo's scenes. The scenes have too
// many shapes to draw on a phone, so the results are committed.
import sharp from 'sharp';
import { register } from 'tsx/esm/api';
import { fromRoot } from './run.mjs';

register();
const { measureCast } = await import('../core/src/colour/cast.ts');
const { colourCorrector } = await import('../core/src/colour/correct.ts');
const { tankFromAbove, tankFromTheFront } =
  await import('../server/src/demo/pictures/scenes.ts');
const { BLUE_LIGHT, renderPhoto } =
  await import('../server/src/demo/samplePhotos.ts');

const raw = { width: 1040, height: 500, channels: 4 };

async function pixelsOf(photo, position) {
  const small = sharp(await renderPhoto(photo))
    .resize(raw.width, raw.height, { position })
    .ensureAlpha();
  return new Uint8ClampedArray(await small.raw().toBuffer());
}

const save = (name, pixels) =>
  sharp(pixels, { raw })
    .jpeg({ quality: 68, mozjpeg: true })
    .toFile(fromRoot(`client/assets/premium/${name}.jpg`));

await save('from-above', await pixelsOf({ svg: tankFromAbove() }, 'centre'));

// The right half goes through the app's own correction.
const front = await pixelsOf(
  { svg: tankFromTheFront(), light: BLUE_LIGHT },
  'bottom',
);
const correct = colourCorrector(measureCast([front]), 100);
const row = raw.width * raw.channels;
for (let start = 0; start < front.length; start += row)
  correct(front.subarray(start + row / 2, start + row));
await save('half-corrected', front);

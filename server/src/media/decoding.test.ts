import { crc32 } from 'node:zlib';
import { expect, test } from 'vitest';
import { openPhoto } from './decoding';
import { blank } from './testing/uploads';

/** A small PNG whose header states another size. */
async function pngOf(width, height, image = blank(8, 8).png()) {
  const png = await image.toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

const deep = (progressive) =>
  blank(8, 8).ensureAlpha().toColourspace('rgb16').png({ progressive });

async function jpegOfManyScans() {
  const jpeg = await blank(8, 8).jpeg({ progressive: true }).toBuffer();
  const lastScan = jpeg.subarray(jpeg.lastIndexOf('ffda', -1, 'hex'), -2);
  return Buffer.concat([
    jpeg.subarray(0, -2),
    ...Array(1_000).fill(lastScan),
    jpeg.subarray(-2),
  ]);
}

test.each([
  ['a 16-bit interlaced PNG', () => pngOf(10_000, 10_000, deep(true))],
  ['a PNG a million pixels wide', () => pngOf(1_000_000, 100)],
  ['a JPEG of a thousand scans', jpegOfManyScans],
])('%s is refused before it is decoded', async (_, make) => {
  await expect(openPhoto('reef', await make())).rejects.toMatchObject({
    reason: 'too_large',
    message: expect.stringMatching(/^“reef” .* ordinary JPEG/),
  });
});

test('the same 16-bit PNG is let in when it can be read by rows', async () => {
  const image = await openPhoto('reef', await pngOf(1e4, 1e4, deep(false)));
  expect((await image.metadata()).width).toBe(10_000);
});

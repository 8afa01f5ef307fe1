import type { MediaFormat } from '@reef/core/media/formats';
import { drawScaled, pixelsOf, toJpeg } from './drawing';
import { PREVIEW_PIXELS, type Footage } from './footage';

/** Keeps a second full copy of a large photo out of memory. */
const STRIP_ROWS = 256;

export async function openPhoto(
  file: Blob,
  format: MediaFormat,
): Promise<Footage> {
  async function draw(longestSide?: number) {
    // Decoding applies the EXIF orientation, so the copy needs no such tag.
    const image = await createImageBitmap(file).catch(() => {
      throw new Error(`This device can't decode this ${format.label} photo.`);
    });
    const context = drawScaled(image, longestSide);
    image.close();
    return context;
  }

  return {
    stills: [pixelsOf(await draw(PREVIEW_PIXELS))],
    async recolour({ correct }) {
      const context = await draw();
      const { width, height } = context.canvas;
      for (let top = 0; top < height; top += STRIP_ROWS) {
        const strip = context.getImageData(0, top, width, STRIP_ROWS);
        correct(strip.data);
        context.putImageData(strip, 0, top);
      }
      return toJpeg(context.canvas);
    },
  };
}

import { measureCast } from '@reef/core/colour/cast';
import { colourCorrector } from '@reef/core/colour/correct';
import { admitFormat } from '@reef/core/media/admission';
import { SIGNATURE_BYTES } from '@reef/core/media/formats';
import type { Recolouring } from './footage';
import { openPhoto } from './photoFootage';
// Not `import()`: Expo exports a DOM component's chunks under other paths than
// it loads them from, so the phone would never find this one.
import { openVideo } from './videoFootage';

/** Measures the cast once, so that the preview and the saved copy agree. */
export async function openCorrection(file: Blob) {
  const head = await file.slice(0, SIGNATURE_BYTES).arrayBuffer();
  const format = admitFormat('This file', new Uint8Array(head));
  const open = format.kind === 'photo' ? openPhoto : openVideo;
  const footage = await open(file, format);
  const gains = measureCast(footage.stills.map((still) => still.data));
  const before = footage.stills[0]!;

  return {
    aspect: before.width / before.height,

    /** `beforeShare` of the width, from the left, is left as it was. */
    paint(canvas: HTMLCanvasElement, strength: number, beforeShare: number) {
      const { width, height } = before;
      const after = new ImageData(before.data.slice(), width, height);
      colourCorrector(gains, strength)(after.data);
      Object.assign(canvas, { width, height });
      const context = canvas.getContext('2d');
      context?.putImageData(after, 0, 0);
      context?.putImageData(before, 0, 0, 0, 0, width * beforeShare, height);
    },

    /** Coding again would lose a little, so strength 0 gives the same bytes. */
    render: async (strength: number, options: Omit<Recolouring, 'correct'>) =>
      strength === 0
        ? file
        : footage.recolour({
            ...options,
            correct: colourCorrector(gains, strength),
          }),
  };
}

export type Correction = Awaited<ReturnType<typeof openCorrection>>;

import sharp from 'sharp';
import { inDecodingTurn, openPhoto } from '../media/decoding';
import { findTilt } from './tilt';

const WIDTH = 1600;
const MAX_HEIGHT = 3200;
/** Wider than a stroke of print, and narrower than a shadow. */
const PAPER_BLUR = 16;
const TILT_SAMPLE = 600;

/**
 * Each pixel is divided by the brightness of the paper around it, or OCR
 * would take a shadow for ink.
 */
async function evenlyLit(photo: Buffer) {
  const { data, info } = await (
    await openPhoto('The file', photo)
  )
    .flatten({ background: 'white' })
    .resize(WIDTH, MAX_HEIGHT, { fit: 'inside' })
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const raw = { width: info.width, height: info.height, channels: 1 } as const;

  const paper = await sharp(data, { raw })
    .blur(PAPER_BLUR)
    .greyscale()
    .raw()
    .toBuffer();
  const even = new Uint8ClampedArray(data.length);
  for (let at = 0; at < even.length; at += 1) {
    even[at] = (270 * (data[at] ?? 0)) / (paper[at] || 1);
  }
  return sharp(even, { raw }).greyscale();
}

/** A level, evenly lit, grey copy of a photo of print. */
export async function prepareForOcr(photo: Buffer) {
  const image = await inDecodingTurn(() => evenlyLit(photo));
  const { data, info } = await image
    .clone()
    .resize(TILT_SAMPLE, TILT_SAMPLE, { fit: 'inside' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  return image
    .rotate(-findTilt(data, info.width), { background: 'white' })
    .png({ compressionLevel: 1 })
    .toBuffer();
}

import { CLIPPED, type Gains } from './cast';
import { toByte, toLinear } from './srgb';

/** Highlights are eased in from here, so that they get no hard outline. */
const HIGHLIGHT = 235;

const curve = (gain: number) =>
  Uint8Array.from({ length: 256 }, (_, byte) => toByte(toLinear(byte) * gain));

/**
 * Gives a function that corrects RGBA pixels in place. Strength runs from 0,
 * which changes nothing, to 100, which removes the whole cast.
 */
export function colourCorrector(gains: Gains, strength: number) {
  const share = strength / 100;
  const reds = curve(gains[0] ** share);
  const greens = curve(gains[1] ** share);
  const blues = curve(gains[2] ** share);
  const restoring = Float32Array.from({ length: 256 }, (_, blue) =>
    blues[blue] === blue || blue <= HIGHLIGHT
      ? 0
      : Math.min(1, (blue - HIGHLIGHT) / (CLIPPED - HIGHLIGHT)),
  );

  return (pixels: Uint8ClampedArray) => {
    for (let at = 0; at < pixels.length; at += 4) {
      const red = reds[pixels[at]!]!;
      const green = greens[pixels[at + 1]!]!;
      const recorded = pixels[at + 2]!;
      const blue = blues[recorded]!;
      // Clipped blue was brighter than recorded. Turning it down like the
      // rest would make white sand yellow, so it is brought up to neutral.
      const missing = Math.max(0, Math.min(red, green) - blue);
      pixels[at] = red;
      pixels[at + 1] = green;
      pixels[at + 2] = blue + missing * restoring[recorded]!;
    }
  };
}

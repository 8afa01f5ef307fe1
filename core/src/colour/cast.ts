import { luminance, toLinear } from './srgb';

/** What each channel's light is multiplied by to make the scene neutral. */
export type Gains = readonly [red: number, green: number, blue: number];

const NO_CHANGE: Gains = [1, 1, 1];

/** A channel weaker than this against blue holds little but noise. */
const MOST_GAIN = 24;

/** From here up a channel may have been cut off, which hides its true value. */
export const CLIPPED = 250;

/** Below this share, unclipped pixels don't speak for the picture. */
const LEAST_UNCLIPPED = 0.1;

const LINEAR = Float64Array.from({ length: 256 }, (_, byte) => toLinear(byte));

/** The root mean square leans on lit rock and sand more than on dark water. */
function lightColour(frames: readonly Uint8ClampedArray[], ceiling: number) {
  let [red, green, blue, counted, total] = [0, 0, 0, 0, 0];
  for (const pixels of frames) {
    for (let at = 0; at < pixels.length; at += 4) {
      total++;
      const [r, g, b] = [pixels[at]!, pixels[at + 1]!, pixels[at + 2]!];
      if (Math.max(r, g, b) >= ceiling) continue;
      counted++;
      red += LINEAR[r]! ** 2;
      green += LINEAR[g]! ** 2;
      blue += LINEAR[b]! ** 2;
    }
  }
  return {
    red: Math.sqrt(red),
    green: Math.sqrt(green),
    blue: Math.sqrt(blue),
    share: counted / total,
  };
}

/**
 * Measures the blue cast of RGBA frames, taking the scene to be grey on the
 * whole. Only an excess of blue is removed, and brightness is kept. A video
 * gives several frames and gets one answer, so that it can't flicker.
 */
export function measureCast(frames: readonly Uint8ClampedArray[]): Gains {
  const unclipped = lightColour(frames, CLIPPED);
  const { red, green, blue } =
    unclipped.share >= LEAST_UNCLIPPED ? unclipped : lightColour(frames, 256);
  if (blue === 0) return NO_CHANGE;

  const lift = (channel: number) =>
    Math.min(MOST_GAIN, Math.max(1, blue / channel));
  const exposure =
    luminance(red, green, blue) /
    luminance(red * lift(red), green * lift(green), blue);
  return [lift(red) * exposure, lift(green) * exposure, exposure];
}

const MAX_DEGREES = 25;
const STEP_DEGREES = 0.25;
const INK = 160;
/** This runs on the request thread, so a busy photo must cost no more. */
const MAX_POINTS = 20_000;

/**
 * The clockwise tilt of the print in a grey image: the angle at which the ink
 * falls into the sharpest rows. Tesseract's own guess fails from about 10°.
 */
export function findTilt(pixels: Uint8Array, width: number) {
  const ink: [x: number, y: number][] = [];
  pixels.forEach((shade, at) => {
    if (shade < INK) ink.push([at % width, Math.floor(at / width)]);
  });

  const stride = Math.ceil(ink.length / MAX_POINTS);
  const points = ink.filter((_, at) => at % stride === 0);

  function sharpness(degrees: number) {
    const slope = Math.tan((degrees * Math.PI) / 180);
    const rows = new Uint32Array(pixels.length / width + 2 * width);
    for (const [x, y] of points) {
      const row = Math.round(y - x * slope) + width;
      rows[row] = (rows[row] ?? 0) + 1;
    }
    return rows.reduce((sum, n, at) => sum + (n - (rows[at - 1] ?? 0)) ** 2, 0);
  }

  let best = { degrees: 0, score: sharpness(0) };
  for (let angle = -MAX_DEGREES; angle <= MAX_DEGREES; angle += STEP_DEGREES) {
    const score = sharpness(angle);
    if (score > best.score) best = { degrees: angle, score };
  }
  return best.degrees;
}

// Everything in this folder needs a DOM: the browser, or the phone's web view.

const tooLarge = () => new Error('This picture is too large for this device.');

export function newCanvas(width: number, height: number) {
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw tooLarge();
  context.imageSmoothingQuality = 'high';
  return context;
}

/** No limit, then those of a canvas in newer and in older WebKit on iOS. */
const CANVAS_AREAS = [Infinity, 8192 ** 2, 4096 ** 2];

/**
 * Past its limit WebKit still gives a context, but draws nothing, and reading
 * it throws. JPEG has no transparency, so the ground is white.
 */
function whiteCanvas(width: number, height: number) {
  try {
    const context = newCanvas(width, height);
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    return context.getImageData(0, 0, 1, 1).data[3] ? context : undefined;
  } catch {
    return undefined;
  }
}

/** Never enlarges, and reduces to what this device's canvas can hold. */
export function drawScaled(
  image: ImageBitmap | HTMLCanvasElement | OffscreenCanvas,
  longestSide = Infinity,
) {
  for (const area of CANVAS_AREAS) {
    const scale = Math.min(
      1,
      longestSide / Math.max(image.width, image.height),
      Math.sqrt(area / (image.width * image.height)),
    );
    const scaled = (side: number) => Math.max(1, Math.floor(side * scale));
    const [width, height] = [scaled(image.width), scaled(image.height)];
    const context = whiteCanvas(width, height);
    context?.drawImage(image, 0, 0, width, height);
    if (context) return context;
  }
  throw tooLarge();
}

export const pixelsOf = (context: CanvasRenderingContext2D) =>
  context.getImageData(0, 0, context.canvas.width, context.canvas.height);

export const toJpeg = (canvas: HTMLCanvasElement) =>
  new Promise<Blob>((resolve, reject) =>
    canvas.toBlob(
      (blob) => (blob ? resolve(blob) : reject(tooLarge())),
      'image/jpeg',
      0.92,
    ),
  );

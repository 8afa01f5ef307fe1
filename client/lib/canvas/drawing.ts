// Everything in this folder needs a DOM: the browser, or the phone's web view.

export function newCanvas(width: number, height: number) {
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('This picture is too large for this device.');
  context.imageSmoothingQuality = 'high';
  return context;
}

/** Never enlarges. JPEG has no transparency, so the ground is white. */
export function drawScaled(
  image: ImageBitmap | HTMLCanvasElement | OffscreenCanvas,
  longestSide = Infinity,
) {
  const scale = Math.min(1, longestSide / Math.max(image.width, image.height));
  const width = Math.ceil(image.width * scale);
  const height = Math.ceil(image.height * scale);
  const context = newCanvas(width, height);
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(image, 0, 0, width, height);
  return context;
}

export const pixelsOf = (context: CanvasRenderingContext2D) =>
  context.getImageData(0, 0, context.canvas.width, context.canvas.height);

export const toJpeg = (canvas: HTMLCanvasElement) =>
  new Promise<Blob>((resolve, reject) =>
    canvas.toBlob(
      (blob) =>
        blob
          ? resolve(blob)
          : reject(new Error('This picture is too large for this device.')),
      'image/jpeg',
      0.92,
    ),
  );

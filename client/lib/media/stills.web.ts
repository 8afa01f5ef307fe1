import type { MediaKind } from '@reef/core/media/formats';
import { drawScaled, toJpeg } from '@/lib/canvas/drawing';
import type { MediaFile } from './mediaFile';
import { adoptAsset } from './scratchFiles';

/** Some phone browsers load no video until it is played. */
const FRAME_WAIT_MS = 10_000;

async function firstFrame(uri: string) {
  const video = document.createElement('video');
  video.muted = true;
  video.preload = 'auto';
  try {
    await new Promise((resolve, reject) => {
      video.onloadedmetadata = () => (video.currentTime = 0.01);
      video.onseeked = resolve;
      video.onerror = reject;
      setTimeout(reject, FRAME_WAIT_MS);
      video.src = uri;
    });
    return await createImageBitmap(video);
  } finally {
    video.removeAttribute('src');
    video.load();
  }
}

export async function jpegStill(
  file: MediaFile,
  kind: MediaKind,
  longestSide = Infinity,
): Promise<MediaFile> {
  const image = await (kind === 'video'
    ? firstFrame(file.uri)
    : createImageBitmap(file.asFormPart()));
  const jpeg = await toJpeg(drawScaled(image, longestSide).canvas);
  image.close();
  return adoptAsset({ uri: URL.createObjectURL(jpeg), file: jpeg });
}

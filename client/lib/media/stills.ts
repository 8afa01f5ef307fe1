import type { MediaKind } from '@reef/core/media/formats';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import type { MediaFile } from './mediaFile';
import { adoptAsset } from './scratchFiles';

/** An upright JPEG of a photo or of a video's first frame, never enlarged. */
export async function jpegStill(
  file: MediaFile,
  kind: MediaKind,
  longestSide = Infinity,
): Promise<MediaFile> {
  if (kind === 'video') {
    const frame = await adoptAsset(await getThumbnailAsync(file.uri));
    return jpegStill(frame, 'photo', longestSide).finally(frame.release);
  }
  const context = ImageManipulator.manipulate(file.uri);
  try {
    const whole = await context.renderAsync();
    const { width, height } = whole;
    whole.release();
    const scale = longestSide / Math.max(width, height);
    if (scale < 1) context.resize({ width: Math.ceil(width * scale) });
    const image = await context.renderAsync();
    const saved = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: 0.9 })
      .finally(() => image.release());
    return await adoptAsset(saved);
  } finally {
    context.release();
  }
}

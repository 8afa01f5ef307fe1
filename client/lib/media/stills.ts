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
    const { width, height } = await context.renderAsync();
    const scale = longestSide / Math.max(width, height);
    if (scale < 1) context.resize({ width: Math.ceil(width * scale) });
    const image = await context.renderAsync();
    return await adoptAsset(
      await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.9 }),
    );
  } finally {
    context.release();
  }
}

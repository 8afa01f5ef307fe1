import {
  admitFormat,
  admitPixels,
  admitSize,
  MediaRefusal,
  THUMBNAIL_PIXELS,
  unreadablePhoto,
} from '@reef/core/media/admission';
import {
  HEIC,
  SIGNATURE_BYTES,
  type MediaKind,
} from '@reef/core/media/formats';
import { Image } from 'react-native';
import type { MediaFile } from './mediaFile';
import { jpegStill } from './stills';

/** A file that has passed every check, and is not stored anywhere yet. */
export interface PickedMedia {
  name: string;
  kind: MediaKind;
  original: MediaFile;
  /** Missing for a video that this device can't decode. */
  thumbnail?: MediaFile;
}

export function releasePicked({ original, thumbnail }: PickedMedia) {
  original.release();
  thumbnail?.release();
}

// The promise form of `getSize` is missing in a browser.
const photoSize = (uri: string) =>
  new Promise<[number, number]>((resolve, reject) =>
    Image.getSize(uri, (width, height) => resolve([width, height]), reject),
  );

/** Takes the file over, and releases it if it has to refuse it. */
export async function prepareMedia(
  name: string,
  file: MediaFile,
  { videos }: { videos: boolean },
): Promise<PickedMedia> {
  try {
    const head = await file.read(0, Math.min(file.size, SIGNATURE_BYTES));
    const format = admitFormat(name, head);
    const { kind } = format;
    if (kind === 'video' && !videos) {
      throw new MediaRefusal(
        'unsupported',
        `“${name}” is a video. Choose a photo.`,
      );
    }
    admitSize(name, kind, file.size);
    const thumbnail = () => jpegStill(file, kind, THUMBNAIL_PIXELS);
    const picked = { name, kind, original: file };
    if (kind === 'video') {
      return { ...picked, thumbnail: await thumbnail().catch(() => undefined) };
    }

    const refuse = () => Promise.reject(unreadablePhoto(name, format));
    admitPixels(name, ...(await photoSize(file.uri).catch(refuse)));
    if (format === HEIC) {
      const jpeg = await jpegStill(file, kind).catch(refuse);
      file.release();
      return await prepareMedia(name, jpeg, { videos });
    }
    return { ...picked, thumbnail: await thumbnail().catch(refuse) };
  } catch (error) {
    file.release();
    throw error;
  }
}

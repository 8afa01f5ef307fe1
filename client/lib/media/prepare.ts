import {
  admitFormat,
  admitPixels,
  admitSize,
  MediaRefusal,
  THUMBNAIL_PIXELS,
  truncatedVideo,
  unreadablePhoto,
} from '@reef/core/media/admission';
import {
  HEIC,
  SIGNATURE_BYTES,
  type MediaKind,
} from '@reef/core/media/formats';
import { inspectVideo } from '@reef/core/media/videoFile';
import { correctedNow, DAY } from '@reef/core/time/zoned';
import { Image } from 'react-native';
import { readExif } from './exif';
import { readAll, type MediaFile } from './mediaFile';
import { jpegStill } from './stills';

/** A file that has passed every check, and is not stored anywhere yet. */
export interface PickedMedia {
  name: string;
  kind: MediaKind;
  original: MediaFile;
  /** Missing for a video that this device can't decode. */
  thumbnail?: MediaFile;
  takenAt?: string;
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

/** A camera whose clock was never set says 1904, 1970 or New Year 2000. */
const EARLIEST_TAKEN = Date.UTC(2000, 1, 1);

const believed = (time = NaN) =>
  time >= EARLIEST_TAKEN && time <= correctedNow() + DAY
    ? new Date(Math.min(time, correctedNow())).toISOString()
    : undefined;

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
      const { isWhole, filmedAt } = await inspectVideo(file, format);
      if (!isWhole) throw truncatedVideo(name);
      return {
        ...picked,
        takenAt: believed(filmedAt),
        thumbnail: await thumbnail().catch(() => undefined),
      };
    }

    const refuse = () => Promise.reject(unreadablePhoto(name, format));
    admitPixels(name, ...(await photoSize(file.uri).catch(refuse)));
    const exif = await readExif(await readAll(file)).catch(() => undefined);
    const takenAt = believed(exif?.takenAt);
    if (format === HEIC) {
      const jpeg = await jpegStill(file, kind).catch(refuse);
      file.release();
      return { ...(await prepareMedia(name, jpeg, { videos })), takenAt };
    }
    return { ...picked, takenAt, thumbnail: await thumbnail().catch(refuse) };
  } catch (error) {
    file.release();
    throw error;
  }
}

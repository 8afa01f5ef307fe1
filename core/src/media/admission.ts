import { LIMITS } from '../limits';
import { detectFormat, type MediaFormat, type MediaKind } from './formats';

type Reason = 'unsupported' | 'too_large' | 'damaged';

/** A file that the device and the server both turn away, by name. */
export class MediaRefusal extends Error {
  constructor(
    readonly reason: Reason,
    message: string,
  ) {
    super(message);
  }
}

export const THUMBNAIL_PIXELS = 640;

const BYTE_LIMITS = { photo: LIMITS.photoBytes, video: LIMITS.videoBytes };

export function admitFormat(name: string, head: Uint8Array): MediaFormat {
  const format = detectFormat(head);
  if (format) return format;
  throw new MediaRefusal(
    'unsupported',
    `“${name}” isn't a photo or video that can be used. Choose a JPEG, PNG, WebP, GIF, AVIF, MP4, MOV or WebM file.`,
  );
}

export function admitSize(name: string, kind: MediaKind, bytes: number) {
  if (bytes <= BYTE_LIMITS[kind]) return;
  throw new MediaRefusal(
    'too_large',
    `“${name}” is over the limit of ${BYTE_LIMITS[kind] / 2 ** 20} MB for a ${kind}.`,
  );
}

export function admitPixels(name: string, width: number, height: number) {
  if (width * height <= LIMITS.photoPixels) return;
  throw new MediaRefusal(
    'too_large',
    `“${name}” is over the limit of ${LIMITS.photoPixels / 1e6} megapixels for a photo.`,
  );
}

export const unreadablePhoto = (name: string, format: MediaFormat) =>
  new MediaRefusal(
    'damaged',
    `“${name}” is a ${format.label} photo that can't be read here. Save it as JPEG and try again.`,
  );

export const truncatedVideo = (name: string) =>
  new MediaRefusal(
    'damaged',
    `“${name}” is cut short, and won't play. Copy or download it again.`,
  );

export const storagePathOf = (mediaId: string) => `media/${mediaId}`;

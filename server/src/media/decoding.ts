import { LIMITS } from '@reef/core/limits';
import {
  admitFormat,
  admitPixels,
  MediaRefusal,
  unreadablePhoto,
} from '@reef/core/media/admission';
import pLimit from 'p-limit';
import sharp, { type Metadata } from 'sharp';

// The cache would keep a decoded photo after its turn.
sharp.cache(false);

/**
 * One photo at a time in a process, as one can take 600 MB. An account has few
 * requests under way, so it can't fill this queue.
 */
export const inDecodingTurn = pLimit(1);

/** What the largest progressive JPEG needs. */
const MOST_BYTES = 6 * LIMITS.photoPixels;
/** JPEG's own limit. Scaling holds hundreds of rows, however long they are. */
const LONGEST_SIDE = 65_535;
/** Cameras write about ten, and each is a pass over the whole photo. */
const MOST_SCANS = 1_000;
const SCAN_MARKER = Buffer.from('ffda', 'hex');

/** Measured for the decoders that hold a whole photo. The rest go by rows. */
function bytesPerPixel({ format, isProgressive, channels, depth }: Metadata) {
  const isDeep = depth !== 'uchar';
  if (format === 'heif') return channels * (isDeep ? 6.5 : 4.5);
  if (format === 'gif' || format === 'webp') return 5;
  if (!isProgressive) return 0;
  return channels * (format === 'jpeg' || isDeep ? 2 : 1);
}

function hasTooManyScans(jpeg: Buffer) {
  for (let scans = 0, at = 0; scans <= MOST_SCANS; scans += 1) {
    at = jpeg.indexOf(SCAN_MARKER, at + 1);
    if (at < 0) return false;
  }
  return true;
}

const isTooCostly = (photo: Buffer, about: Metadata) =>
  about.width * about.height * bytesPerPixel(about) > MOST_BYTES ||
  Math.max(about.width, about.height) > LONGEST_SIDE ||
  (about.format === 'jpeg' && about.isProgressive && hasTooManyScans(photo));

/** Judges a photo by its header, and gives it upright. Call it in a turn. */
export async function openPhoto(name: string, photo: Buffer) {
  // Checked first, as sharp would also open SVG and other documents.
  const format = admitFormat(name, photo);
  // Some phones write JPEGs that draw harmless warnings.
  const image = sharp(photo, { failOn: 'truncated', limitInputPixels: false });
  const about = await image
    .metadata()
    .catch(() => Promise.reject(unreadablePhoto(name, format)));
  admitPixels(name, about.width, about.height);
  if (isTooCostly(photo, about)) {
    throw new MediaRefusal(
      'too_large',
      `“${name}” is too large a ${format.label} photo to open here. Save it as an ordinary JPEG, or smaller, and try again.`,
    );
  }
  return image.autoOrient();
}

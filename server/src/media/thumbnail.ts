import {
  admitFormat,
  THUMBNAIL_PIXELS,
  unreadablePhoto,
} from '@reef/core/media/admission';
import { inDecodingTurn, openPhoto } from './decoding';

/**
 * An upright JPEG with no metadata. Making it proves the photo readable. The
 * photo is read when its turn comes, so those that wait take no memory.
 */
export const makeThumbnail = (name: string, read: () => Promise<Buffer>) =>
  inDecodingTurn(async () => {
    const photo = await read();
    return (await openPhoto(name, photo))
      .resize(THUMBNAIL_PIXELS, THUMBNAIL_PIXELS, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer()
      .catch(() =>
        Promise.reject(unreadablePhoto(name, admitFormat(name, photo))),
      );
  });

import { admitFormat } from '@reef/core/media/admission';
import { bareJpeg } from '@reef/core/media/bareJpeg';
import { detectFormat, JPEG } from '@reef/core/media/formats';
import { shareFile } from '../files/shareFile';
import { readExif } from './exif';
import { readAll, type MediaFile } from './mediaFile';
import { jpegStill } from './stills';

function shareBytes(title: string, content: Uint8Array) {
  const { mimeType, extension } = admitFormat(title, content);
  return shareFile({ name: `${title}.${extension}`, mimeType, content });
}

/** Only for a file that the app wrote, and so holds no location. Releases it. */
export const shareRendered = async (title: string, file: MediaFile) =>
  shareBytes(title, await readAll(file).finally(file.release));

/** A photo's metadata says where the keeper lives, so it never leaves. */
export async function sharePhoto(title: string, file: MediaFile) {
  const photo = await readAll(file);
  const bare =
    detectFormat(photo) === JPEG &&
    (await readExif(photo).then(
      ({ orientation }) => bareJpeg(photo, orientation),
      () => undefined,
    ));
  await (bare
    ? shareBytes(title, bare)
    : shareRendered(title, await jpegStill(file, 'photo')));
}

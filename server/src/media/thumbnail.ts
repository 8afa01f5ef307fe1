import {
  admitFormat,
  admitPixels,
  THUMBNAIL_PIXELS,
  unreadablePhoto,
} from '@reef/core/media/admission';
import sharp from 'sharp';

/** An upright JPEG with no metadata. Making it proves the photo readable. */
export async function makeThumbnail(name: string, photo: Buffer) {
  // Checked first, as sharp would also open SVG and other documents.
  const format = admitFormat(name, photo);
  const refuse = () => Promise.reject(unreadablePhoto(name, format));
  // Some phones write JPEGs that draw harmless warnings.
  const image = sharp(photo, { failOn: 'truncated', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(refuse);
  admitPixels(name, width, height);
  return image
    .autoOrient()
    .resize(THUMBNAIL_PIXELS, THUMBNAIL_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(refuse);
}

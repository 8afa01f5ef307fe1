import { parseISO } from 'date-fns/parseISO';

/** Rejects for a damaged file. The reader is large, so a browser fetches it apart. */
export async function readExif(photo: Uint8Array) {
  const { exifReader } = await import('./exifReader');
  const { exif } = await exifReader.load(photo);
  const taken = exif?.DateTimeOriginal?.description ?? '';
  return {
    orientation: exif?.Orientation?.value,
    /** The camera's clock, as in `2026:03:09 18:30:00`, is taken for local time. */
    takenAt: parseISO(taken.replace(/^(\d+):(\d+):/, '$1-$2-')).getTime(),
  };
}

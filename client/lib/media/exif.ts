/** Rejects for a damaged file. The reader is large, so a browser fetches it apart. */
export async function readExif(photo: Uint8Array) {
  const { exifReader } = await import('./exifReader');
  const { exif } = await exifReader.load(photo);
  return {
    orientation: exif?.Orientation?.value,
    /** On the camera's clock, as `2026:03:09 18:30:00`. */
    taken: exif?.DateTimeOriginal?.description,
  };
}

import { createReader } from 'exifreader/core';
import { avif, heic, jpeg, png, webp } from 'exifreader/formats';
import { DateTimeOriginal, Orientation } from 'exifreader/tags/exif';

export const exifReader = createReader({
  formats: [jpeg, heic, avif, png, webp],
  tags: [DateTimeOriginal, Orientation],
});

import { describe, expect, it } from 'vitest';
import { LIMITS } from '../limits';
import { admitFormat, admitPixels, admitSize } from './admission';

const bytes = (text) => Uint8Array.from(text, (char) => char.charCodeAt(0));

describe('admitting a file', () => {
  it.each([
    ['\xff\xd8\xff\xe1', 'image/jpeg'],
    ['\x89PNG\r\n\x1a\n', 'image/png'],
    ['RIFF\n\0\0\0WEBP', 'image/webp'],
    ['\0\0\0\x18ftypheic', 'image/heic'],
    ['\0\0\0\x1cftypavif', 'image/avif'],
    ['\0\0\0\x14ftypqt  ', 'video/quicktime'],
    ['\0\0\0\x20ftypisom', 'video/mp4'],
    ['\x1a\x45\xdf\xa3', 'video/webm'],
  ])('knows %j as %s whatever its name', (head, mimeType) => {
    expect(admitFormat('notes.txt', bytes(head)).mimeType).toBe(mimeType);
  });

  it.each([
    '',
    '<svg xmlns="',
    '%PDF-1.7',
    '\0\0\0\x20ftypM4A ',
    'RIFF0000WAVE',
  ])('refuses %j by name', (head) => {
    expect(() => admitFormat('reef.jpg', bytes(head))).toThrow(
      "“reef.jpg” isn't a photo or video",
    );
  });

  it('allows the limit and names it one past', () => {
    admitSize('a.jpg', 'photo', LIMITS.photoBytes);
    admitSize('a.mp4', 'video', LIMITS.videoBytes);
    admitPixels('a.jpg', 10_000, 10_000);
    expect(() => admitSize('a.jpg', 'photo', LIMITS.photoBytes + 1)).toThrow(
      '“a.jpg” is over the limit of 25 MB',
    );
    expect(() => admitSize('a.mp4', 'video', LIMITS.videoBytes + 1)).toThrow(
      '200 MB',
    );
    expect(() => admitPixels('a.jpg', 10_001, 10_000)).toThrow(
      '100 megapixels',
    );
  });
});

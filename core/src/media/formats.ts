import type { RecordData } from '../records/kinds';

export type MediaKind = RecordData<'media'>['kind'];

export interface MediaFormat {
  kind: MediaKind;
  label: string;
  mimeType: string;
  extension: string;
}

const format = (mimeType: string, label: string, extension: string) => ({
  kind: mimeType.startsWith('video/') ? ('video' as const) : ('photo' as const),
  label,
  mimeType,
  extension,
});

export const JPEG = format('image/jpeg', 'JPEG', 'jpg');

/** Few browsers show it, so it is turned into JPEG when it is picked. */
export const HEIC = format('image/heic', 'HEIC', 'heic');

/** In order: the MP4 family shares one header and differs by brand. */
const SIGNATURES: [RegExp, MediaFormat][] = [
  [/^\xff\xd8\xff/, JPEG],
  [/^\x89PNG\r\n/, format('image/png', 'PNG', 'png')],
  [/^GIF8[79]a/, format('image/gif', 'GIF', 'gif')],
  [/^RIFF.{4}WEBP/s, format('image/webp', 'WebP', 'webp')],
  [/^.{4}ftypavi[fs]/s, format('image/avif', 'AVIF', 'avif')],
  [/^.{4}ftyp(hei[cxms]|hev[cx]|m[is]f1)/s, HEIC],
  [/^.{4}ftypqt {2}/s, format('video/quicktime', 'QuickTime', 'mov')],
  [/^.{4}ftyp(?!M4[ABP]|crx)/s, format('video/mp4', 'MP4', 'mp4')],
  [/^\x1a\x45\xdf\xa3/, format('video/webm', 'WebM', 'webm')],
];

export const SIGNATURE_BYTES = 12;

/** Judges by a file's first bytes, since its name and stated type can lie. */
export function detectFormat(head: Uint8Array): MediaFormat | undefined {
  const text = String.fromCharCode(...head.subarray(0, SIGNATURE_BYTES));
  return SIGNATURES.find(([signature]) => signature.test(text))?.[1];
}

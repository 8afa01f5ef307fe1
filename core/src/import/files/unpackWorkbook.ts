import { DecodeUTF8, Unzip, UnzipInflate, unzipSync } from 'fflate';
import { ImportRefusal } from '../ImportRefusal';
import type { Pace } from '../pace';

const MOST_UNPACKED_MB = 100;
const MOST_PARTS = 2000;
/** Deflate can grow this to 8 MB at most before the size is checked again. */
const SLICE = 8 * 1024;

/** The workbook's XML by path. */
export async function unpackWorkbook(bytes: Uint8Array, pace: Pace) {
  // An archive that is cut short has no directory.
  unzipSync(bytes, { filter: () => false });
  const parts = new Map<string, string>();
  let [unpacked, count] = [0, 0];
  function checkSize(size: number) {
    if (size <= MOST_UNPACKED_MB * 2 ** 20 && count <= MOST_PARTS) return;
    throw new ImportRefusal(
      `The workbook unpacks to more than the limit of ${MOST_UNPACKED_MB} MB. Save the log's sheet as CSV UTF-8.`,
    );
  }
  const archive = new Unzip((file) => {
    count += 1;
    const isXml = /^xl\/.*\.(xml|rels)$/.test(file.name);
    checkSize(unpacked + (isXml ? (file.originalSize ?? 0) : 0));
    if (!isXml) return;
    parts.set(file.name, '');
    const decoder = new DecodeUTF8((text) =>
      parts.set(file.name, parts.get(file.name) + text),
    );
    file.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      checkSize((unpacked += chunk.length));
      decoder.push(chunk, isLast);
    };
    file.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += SLICE) {
    archive.push(bytes.subarray(at, at + SLICE), at + SLICE >= bytes.length);
    await pace(at / bytes.length);
  }
  return parts;
}

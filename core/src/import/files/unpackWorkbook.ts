import { DecodeUTF8, Unzip, UnzipInflate, unzipSync } from 'fflate';
import { ImportRefusal } from '../ImportRefusal';
import type { Pace } from '../pace';

const MOST_UNPACKED_MB = 100;
const MOST_PARTS = 2000;
/** Deflate can grow this to 8 MB at most before the size is checked again. */
const SLICE = 8 * 1024;

export const WORKBOOK_PART = 'xl/workbook.xml';

const isXml = (name: string) => /^xl\/.*\.(xml|rels)$/.test(name);

const tooLarge = () =>
  new ImportRefusal(
    `The workbook unpacks to more than the limit of ${MOST_UNPACKED_MB} MB. Save the log's sheet as CSV UTF-8.`,
  );

function checkDirectory(bytes: Uint8Array) {
  let size = 0;
  let parts = 0;
  let isWorkbook = false;
  unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (isXml(name)) size += originalSize;
      parts += 1;
      if (size > MOST_UNPACKED_MB * 2 ** 20 || parts > MOST_PARTS) {
        throw tooLarge();
      }
      isWorkbook ||= name === WORKBOOK_PART;
      return false;
    },
  });
  if (!isWorkbook) {
    throw new ImportRefusal(
      'This is a zip archive or another kind of document, not an xlsx workbook. Unpack it, or save it as CSV UTF-8 or xlsx.',
    );
  }
  return size;
}

/**
 * The workbook's XML by path. The reader's own unpacking has no size limit,
 * and needs workers that a phone lacks.
 */
export async function unpackWorkbook(bytes: Uint8Array, pace: Pace) {
  let allowance = checkDirectory(bytes);
  const parts = new Map<string, string>();
  const archive = new Unzip((file) => {
    if (!isXml(file.name)) return;
    let xml = '';
    const decoder = new DecodeUTF8((text, isLast) => {
      xml += text;
      if (isLast) parts.set(file.name, xml);
    });
    file.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      allowance -= chunk.length;
      if (allowance < 0) throw new Error('Larger than its directory says');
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

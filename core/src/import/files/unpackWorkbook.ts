import { strFromU8, Unzip, UnzipInflate, unzipSync, zipSync } from 'fflate';
import { ImportRefusal } from '../ImportRefusal';
import type { Pace } from '../pace';
import { MOST_ROWS } from '../sheet';

const MOST_UNPACKED_MB = 100;
const MOST_CELLS = 10_000_000;
const MOST_PARTS = 2000;
/** Deflate can grow this to 8 MB at most before the size is checked again. */
const SLICE = 8 * 1024;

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
      isWorkbook ||= name === 'xl/workbook.xml';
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

/** The reader fills in every cell up to the farthest one, so that is capped. */
function checkExtent(xml: string) {
  let rows = 0;
  let letters = 'A';
  for (const [, column = '', row, end] of xml.matchAll(
    /\sr\s*=\s*["']([A-Za-z]*)([^"']*)["'][^<>]{0,200}?(\/?)>/g,
  )) {
    if (!(Number(row) <= MOST_ROWS)) throw new Error('Not a cell address');
    if (!column || end) continue;
    rows = Math.max(rows, Number(row));
    if (column.padStart(9) > letters.padStart(9)) letters = column;
  }
  const columns = [...letters].reduce(
    (count, letter) => count * 26 + letter.charCodeAt(0) - 64,
    0,
  );
  if (rows * columns > MOST_CELLS) {
    throw new ImportRefusal(
      "A sheet spans more than the limit of 10 million cells. Save the log's sheet as CSV UTF-8.",
    );
  }
}

function joined(chunks: Uint8Array[]) {
  const whole = new Uint8Array(chunks.reduce((n, c) => n + c.length, 0));
  let at = 0;
  for (const chunk of chunks) {
    whole.set(chunk, at);
    at += chunk.length;
  }
  return whole;
}

/**
 * The workbook as an uncompressed archive of its XML. The reader's own
 * unpacking has no size limit, and needs workers that a phone lacks.
 */
export async function unpackWorkbook(bytes: Uint8Array, pace: Pace) {
  let allowance = checkDirectory(bytes);
  const parts: Record<string, Uint8Array> = {};
  const archive = new Unzip((file) => {
    if (!isXml(file.name)) return;
    const chunks: Uint8Array[] = [];
    file.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      allowance -= chunk.length;
      if (allowance < 0) throw new Error('Larger than its directory says');
      chunks.push(chunk);
      if (isLast) parts[file.name] = joined(chunks);
    };
    file.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += SLICE) {
    archive.push(bytes.subarray(at, at + SLICE), at + SLICE >= bytes.length);
    await pace(at / bytes.length);
  }
  for (const part of Object.values(parts)) {
    const xml = strFromU8(part);
    if (xml.includes('sheetData')) checkExtent(xml);
    await pace(1);
  }
  return zipSync(parts, { level: 0 });
}

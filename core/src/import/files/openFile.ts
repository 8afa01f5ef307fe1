import { LIMITS } from '../../limits';
import { ImportRefusal } from '../ImportRefusal';
import { flatOut, type Pace } from '../pace';
import type { Sheet } from '../sheet';
import { readDelimited } from './readDelimited';
import { readWorkbook } from './readWorkbook';

const SAVE_AGAIN = 'Save it as CSV UTF-8 or xlsx.';

const OTHER_KINDS: [RegExp, string][] = [
  [/^%PDF/, "This is a PDF. Download the lab's CSV file instead."],
  [
    /^\xd0\xcf\x11\xe0/,
    `This is an old .xls or a password-protected workbook. ${SAVE_AGAIN}`,
  ],
  [/^(\x89PNG|\xff\xd8\xff|GIF8)/, 'This is a picture, not a spreadsheet.'],
  [/^\x1f\x8b/, 'This file is compressed. Unpack it first.'],
  [/^\s*<[!?a-z]/i, `This is a web page or XML, not a table. ${SAVE_AGAIN}`],
  [/^\s*(\[\s*)?\{/, `This is JSON or rich text, not a table. ${SAVE_AGAIN}`],
];

export function checkFileSize(size: number) {
  if (size > LIMITS.importBytes) {
    throw new ImportRefusal(
      `The file is over the limit of ${LIMITS.importBytes / 2 ** 20} MB. Split it and import the parts.`,
    );
  }
}

function decode(bytes: Uint8Array) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportRefusal(`The file is not UTF-8 text. ${SAVE_AGAIN}`);
  }
}

/** The sheets of a CSV, TSV or xlsx file, whatever its name says it is. */
export async function openFile(
  bytes: Uint8Array,
  pace: Pace = flatOut,
): Promise<Sheet[]> {
  checkFileSize(bytes.length);
  const start = String.fromCharCode(...bytes.subarray(0, 16));
  if (/^PK[\x03\x05]/.test(start)) return readWorkbook(bytes, pace);
  const otherKind = OTHER_KINDS.find(([signature]) => signature.test(start));
  if (otherKind) throw new ImportRefusal(otherKind[1]);

  const text = decode(bytes);
  if (!/\S/.test(text)) throw new ImportRefusal('The file is empty.');
  if (text.includes('\0')) {
    throw new ImportRefusal(
      `The file is damaged or is not UTF-8 text. ${SAVE_AGAIN}`,
    );
  }
  return [await readDelimited(text, pace)];
}

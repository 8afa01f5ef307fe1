import { ImportRefusal } from '../ImportRefusal';
import { stepOf, type Pace } from '../pace';
import type { Sheet } from '../sheet';
import { readXml, type XmlElement } from './readXml';
import { isStringText, sheetCells, type Book } from './sheetCells';
import { unpackWorkbook } from './unpackWorkbook';

const WORKBOOK_PART = 'xl/workbook.xml';
const MOST_CELLS = 10_000_000;
/** The numbers of the date and time formats that are built into the standard. */
const DATE_FORMATS = /^(1[4-9]|2[0-27-9]|3[0-6]|4[5-7]|5[0-8])$/;

const showsDate = (code: string) =>
  /[dmyhs]/i.test(code.replace(/"[^"]*"|\[[^\]]*\]|[\\_*]./g, ''));

async function readSheets(parts: Map<string, string>, pace: Pace) {
  if (!parts.has(WORKBOOK_PART)) {
    throw new ImportRefusal(
      'This is a zip archive or another kind of document, not an xlsx workbook. Unpack it, or save it as CSV UTF-8 or xlsx.',
    );
  }
  const total = [...parts.values()].reduce((sum, xml) => sum + xml.length, 0);
  let done = 0;
  const read = (path = '', visit: (element: XmlElement) => void) =>
    readXml(parts.get(path) ?? '', visit, (count) =>
      pace((done += count) / total),
    );

  // A sheet is found by its relation's id, and a shared part by its type.
  const paths = new Map<string | undefined, string>();
  await read('xl/_rels/workbook.xml.rels', ({ attributes }) => {
    const { Id: id, Type: type = '', Target: target = '' } = attributes;
    const path = target.startsWith('/') ? target.slice(1) : `xl/${target}`;
    paths.set(type.endsWith('/worksheet') ? id : type.split('/').at(-1), path);
  });

  const book: Book = {
    strings: [],
    dateStyles: [],
    dayZero: Date.UTC(1899, 11, 30),
    cellsLeft: MOST_CELLS,
  };
  const listed = new Map<string, string>();
  await read(WORKBOOK_PART, ({ name, attributes }) => {
    if (/^(1|true)$/.test(attributes.date1904 ?? ''))
      book.dayZero = Date.UTC(1904, 0, 1);
    const link = Object.keys(attributes).find((key) => key.endsWith(':id'));
    // A chart on a sheet of its own is no worksheet.
    const path = name === 'sheet' && link && paths.get(attributes[link]);
    if (path) listed.set(path, attributes.name ?? '');
  });

  const codes = new Map<string, string | undefined>();
  await read(paths.get('styles'), ({ name, attributes, parent }) => {
    const { numFmtId = '0', formatCode } = attributes;
    if (parent?.name === 'numFmts') codes.set(numFmtId, formatCode);
    if (name !== 'xf' || parent?.name !== 'cellXfs') return;
    const code = codes.get(numFmtId);
    book.dateStyles.push(code ? showsDate(code) : DATE_FORMATS.test(numFmtId));
  });

  let text = '';
  await read(paths.get('sharedStrings'), (element) => {
    if (isStringText(element)) text += element.text;
    if (element.name !== 'si') return;
    book.strings.push(text);
    text = '';
  });

  const sheets: Sheet[] = [];
  for (const [path, name] of listed) {
    if (!parts.has(path)) throw new Error('A sheet is missing');
    const { visit, finish } = sheetCells(book);
    await read(path, visit);
    sheets.push({ name, rows: finish() });
  }
  return sheets;
}

export async function readWorkbook(bytes: Uint8Array, pace: Pace) {
  try {
    const parts = await unpackWorkbook(bytes, stepOf(pace, 0, 0.2));
    return await readSheets(parts, stepOf(pace, 0.2, 1));
  } catch (error) {
    if (error instanceof ImportRefusal) throw error;
    throw new ImportRefusal(
      'The workbook is damaged or cut short. Open it in a spreadsheet and save it again.',
      { cause: error },
    );
  }
}

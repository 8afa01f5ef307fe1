// The reader parses a sheet in one go, which would hold the screen for seconds.
// So it is given a series of small workbooks, each with a run of the rows.
import { strToU8, zipSync } from 'fflate';
import readXlsxFile, { readSheet } from 'read-excel-file/universal';
import { ImportRefusal } from '../ImportRefusal';
import { stepOf, type Pace } from '../pace';
import type { Sheet } from '../sheet';
import { childRuns, standAlone } from './sheetSlices';
import { unpackWorkbook, WORKBOOK_PART } from './unpackWorkbook';
import { toRows } from './workbookCells';

const MOST_CELLS = 10_000_000;
const RUN = 128 * 1024;
const RELATIONS_PART = 'xl/_rels/workbook.xml.rels';

type Parts = Map<string, string>;

const pathsOf = (parts: Parts, root: string) =>
  [...parts].flatMap(([path, xml]) =>
    /<(?:\w+:)?(\w+)/.exec(xml)?.[1] === root ? [path] : [],
  );

const sheetXml = (rows: string) =>
  `<worksheet><sheetData>${rows}</sheetData></worksheet>`;

/** Returns the function that packs some parts with those that all sheets need. */
function packer(parts: Parts) {
  const frame = [
    WORKBOOK_PART,
    RELATIONS_PART,
    ...pathsOf(parts, 'styleSheet'),
  ];
  const files = frame.map((path): [string, Uint8Array] => {
    // LibreOffice writes `true`, which the reader would take for false.
    const xml = parts
      .get(path)
      ?.replace(/date1904=["']true["']/, 'date1904="1"');
    return [path, strToU8(xml ?? '')];
  });
  const pack = (others: [path: string, xml: string][]) =>
    zipSync(
      Object.fromEntries([
        ...files,
        ...others.map(([path, xml]) => [path, strToU8(xml)]),
      ]),
      { level: 0 },
    ).buffer as ArrayBuffer;
  return { pack, size: files.reduce((sum, [, file]) => sum + file.length, 0) };
}

/** Each sheet that has cells. Here a sheet holds only its path's number. */
async function listSheets(parts: Parts, { pack }: ReturnType<typeof packer>) {
  const paths = pathsOf(parts, 'worksheet');
  const sheets = await readXlsxFile(
    pack(
      paths.map((path, at) => [
        path,
        sheetXml(`<row><c r="A1"><v>${at}</v></c></row>`),
      ]),
    ),
  );
  return sheets.flatMap(({ sheet: name, data }) => {
    // A chart on a sheet of its own has no data.
    const path = data && paths[Number(data[0]?.[0])];
    return path ? [{ name, path, xml: parts.get(path) ?? '' }] : [];
  });
}

async function sharedStrings(xml: string, pace: Pace) {
  const entries: string[] = [];
  for (const run of childRuns(xml, 'sst', 'si', RUN)) {
    for (const entry of run.split(/(?=<(?:\w+:)?si[\s/>])/)) {
      if (entry.startsWith('<')) entries.push(entry);
    }
    await pace(0);
  }
  return entries;
}

async function readSheets(parts: Parts, pace: Pace) {
  const frame = packer(parts);
  const listed = await listSheets(parts, frame);
  const [stringsPath = 'xl/sharedStrings.xml'] = pathsOf(parts, 'sst');
  const shared = await sharedStrings(parts.get(stringsPath) ?? '', pace);
  // The frame is parsed again with each run, so it must not outweigh one.
  const runSize = Math.max(RUN, frame.size);
  const total = listed.reduce((sum, { xml }) => sum + xml.length, 0);
  let done = 0;
  const paceHere = () => pace(done / total);

  const sheets: Sheet[] = [];
  let cellsLeft = MOST_CELLS;
  for (const { name, path, xml } of listed) {
    const data: unknown[][] = [];
    let rowsBefore = 0;
    let width = 0;
    for (const run of childRuns(xml, 'sheetData', 'row', runSize)) {
      const slice = standAlone(run, rowsBefore, shared);
      width = Math.max(width, slice.width);
      if (slice.lastFilledRow * width > cellsLeft) throw tooManyCells();
      const workbook = frame.pack([
        [path, sheetXml(slice.rows)],
        [stringsPath, `<sst>${slice.strings.join('')}</sst>`],
      ]);
      (await readSheet(workbook, name)).forEach((values, at) => {
        data[rowsBefore + at] = values;
      });
      rowsBefore = slice.lastRow;
      done += run.length;
      await paceHere();
    }
    cellsLeft -= data.length * width;
    sheets.push({ name, rows: await toRows(data, paceHere) });
  }
  return sheets;
}

/** Every cell up to the farthest one is filled in, so their number is capped. */
const tooManyCells = () =>
  new ImportRefusal(
    "The workbook spans more than the limit of 10 million cells. Save the log's sheet as CSV UTF-8.",
  );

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

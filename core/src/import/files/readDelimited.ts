import Papa from 'papaparse';
import { builtInMeaning } from '../headings/meaning';
import { roleOf } from '../headings/roles';
import { ImportRefusal } from '../ImportRefusal';
import type { Pace } from '../pace';
import { MOST_ROWS, type Row, type Sheet } from '../sheet';

const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK = 256 * 1024;
const PREVIEW = { characters: 16 * 1024, rows: 40 };

const isKnownHeading = (cell: string) =>
  /^\D/.test(cell) && Boolean(roleOf(cell) ?? builtInMeaning(cell));

/**
 * Titles and decimal commas mislead a count of separators, so the delimiter is
 * the one that makes the most headings readable, then the most cells.
 */
function findDelimiter(text: string) {
  const start = text.slice(0, PREVIEW.characters);
  const present = DELIMITERS.filter((each) => start.includes(each));
  if (present.length < 2) return present[0] ?? ',';
  const scored = present.map((delimiter) => {
    const rows = Papa.parse<string[]>(start, {
      delimiter,
      newline: '\n',
      preview: PREVIEW.rows,
    }).data.filter((row) => row.length > 1);
    const headings = rows.map((row) => row.filter(isKnownHeading).length);
    return { delimiter, known: Math.max(0, ...headings), rows: rows.length };
  });
  scored.sort((a, b) => b.known - a.known || b.rows - a.rows);
  return scored[0]?.delimiter ?? ',';
}

const unclosedQuote = (row: number) =>
  new ImportRefusal(
    `Row ${row} has a quotation mark that is never closed, or is far too long. The file may be damaged or cut short.`,
  );

export function readDelimited(raw: string, pace: Pace) {
  const text = raw.includes('\r') ? raw.replace(/\r\n?/g, '\n') : raw;
  const delimiter = findDelimiter(text);
  const rows: Row[] = [];
  let chunksWithoutRow = 0;

  function take({ data, errors }: Papa.ParseResult<Row>) {
    // An error past the last row belongs to a row that the chunk cut in two.
    const error = errors.find(({ row = 0 }) => row < data.length);
    if (error) throw unclosedQuote(rows.length + (error.row ?? 0) + 1);
    chunksWithoutRow = data.length > 0 ? 0 : chunksWithoutRow + 1;
    if (chunksWithoutRow > 1) throw unclosedQuote(rows.length + 1);
    if (rows.length + data.length > MOST_ROWS) {
      throw new ImportRefusal(
        'The file has more rows than a spreadsheet holds. Split it and import the parts.',
      );
    }
    for (const row of data) rows.push(row);
  }

  return new Promise<Sheet>((resolve, reject) => {
    Papa.parse<Row>(text, {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK,
      chunk(result: Papa.ParseResult<Row>, parser: Papa.Parser) {
        parser.pause();
        Promise.resolve(result)
          .then(take)
          .then(() => pace(result.meta.cursor / text.length))
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve({ name: '', rows, delimiter }),
    });
  });
}

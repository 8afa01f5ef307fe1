import Papa from 'papaparse';
import { parseDate } from '../dates/parseDate';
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

/** Whether the lines inside a pair of quotes are rows of the log. */
const spansRows = (quoted: string, delimiter: string) =>
  quoted
    .split('\n')
    .slice(1)
    .some((line) => {
      const cells = line.split(delimiter);
      return (
        cells.some((cell) => parseDate(cell)) &&
        cells.some((cell) => /^[\d.,]+$/.test(cell))
      );
    });

/** A cell that only starts with a quote, as in `"Spot" is hiding`, is plain text. */
async function escapeStrayQuotes(text: string, delimiter: string, pace: Pace) {
  const quoted = new RegExp(`"[^"]*(?:""[^"]*)*" *(?=[${delimiter}\n]|$)`, 'y');
  const bare = new RegExp(`[^${delimiter}\n]*`, 'y');
  let [mended, from, count] = ['', 0, 0];
  for (let at = text.indexOf('"'); at >= 0; at = text.indexOf('"', at + 1)) {
    if (++count % 10_000 === 0) await pace(0);
    if (!`${delimiter}\n`.includes(text.charAt(at - 1))) continue;
    quoted.lastIndex = bare.lastIndex = at;
    let cell = quoted.exec(text)?.[0];
    if (!cell || spansRows(cell, delimiter)) {
      cell = bare.exec(text)![0];
      mended += `${text.slice(from, at)}"${cell.replaceAll('"', '""')}"`;
      from = at + cell.length;
    }
    at += cell.length;
  }
  return mended + text.slice(from);
}

export async function readDelimited(raw: string, pace: Pace) {
  const lines = raw.includes('\r') ? raw.replace(/\r\n?/g, '\n') : raw;
  const delimiter = findDelimiter(lines);
  const text = await escapeStrayQuotes(lines, delimiter, pace);
  const rows: Row[] = [];
  let chunksWithoutRow = 0;

  function take({ data }: Papa.ParseResult<Row>) {
    chunksWithoutRow = data.length > 0 ? 0 : chunksWithoutRow + 1;
    if (chunksWithoutRow > 1) {
      throw new ImportRefusal(
        `Row ${rows.length + 1} is far too long. The file may be damaged.`,
      );
    }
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

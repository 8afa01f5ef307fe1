import { MOST_ROWS } from '../sheet';

const ROW_OR_CELL_TAG = /(<(?:\w+:)?(row|c|v)(?=[\s/>])[^<>]*>)(\d*)/g;
/** A program wrote this formula, and no spreadsheet has worked it out yet. */
const UNCALCULATED =
  /<c r="(\w+)"(?: s="\d+")?(?: t="n")?><f>([^<]*)<\/f>(?:<v ?\/>|<v><\/v>)?<\/c>/g;
const ADDRESS = /(\sr\s*=\s*["']([A-Z]*))([^"']*)/;
const TYPE = /(\st\s*=\s*["'])(\w+)/;

/**
 * What is inside the `parent` element, cut before a `child` into runs of about
 * `size` characters.
 */
export function* childRuns(
  xml: string,
  parent: string,
  child: string,
  size: number,
) {
  const opening = new RegExp(`<((?:\\w+:)?)${parent}\\b[^<>]*>`).exec(xml);
  if (!opening || opening[0].endsWith('/>')) return;
  const end = xml.lastIndexOf(`</${opening[1]}${parent}`);
  if (end < 0) throw new Error(`${parent} is cut short`);
  const childTag = `<${opening[1]}${child}`;
  for (let from = opening.index + opening[0].length; from < end;) {
    const next = xml.indexOf(childTag, from + size);
    const to = next < 0 ? end : Math.min(next, end);
    yield xml.slice(from, to);
    from = to;
  }
}

const columnNumber = (letters: string) =>
  [...letters].reduce((sum, each) => sum * 26 + each.charCodeAt(0) - 64, 0);

/**
 * Makes a run of rows stand alone: numbered from 1, and with a table of just
 * the shared strings that it uses.
 */
export function standAlone(run: string, rowsBefore: number, shared: string[]) {
  const newIndexes = new Map<string, number>();
  let isShared = false;
  let lastRow = rowsBefore;
  let lastFilledRow = 0;
  let lastColumn = '';

  function renumber(tag: string, isEmpty: boolean) {
    return tag.replace(ADDRESS, (_, start: string, column: string, row) => {
      if (!(Number(row) <= MOST_ROWS && Number(row) > rowsBefore)) {
        throw new Error('Not a cell address');
      }
      lastRow = Math.max(lastRow, Number(row));
      if (column && !isEmpty) {
        lastFilledRow = lastRow;
        if (column.padStart(9) > lastColumn.padStart(9)) lastColumn = column;
      }
      return start + (Number(row) - rowsBefore);
    });
  }

  const rows = run
    .replace(UNCALCULATED, '<c r="$1" t="str"><v>=$2</v></c>')
    .replace(
      ROW_OR_CELL_TAG,
      (whole, tag: string, name: string, digits: string) => {
        if (name === 'v') {
          if (!isShared || !digits) return whole;
          if (!newIndexes.has(digits)) newIndexes.set(digits, newIndexes.size);
          return tag + newIndexes.get(digits);
        }
        const type = TYPE.exec(tag)?.[2];
        isShared = type === 's';
        // The reader would drop an error, and move an ISO date by the time zone.
        const isText = type === 'e' || type === 'd';
        const typed = isText ? tag.replace(TYPE, '$1str') : tag;
        return renumber(typed, tag.endsWith('/>'));
      },
    );
  const strings = [...newIndexes.keys()].map((index) => {
    const entry = shared[Number(index)];
    if (entry === undefined) throw new Error('No such shared string');
    return entry;
  });
  return {
    rows,
    strings,
    lastRow,
    lastFilledRow,
    width: columnNumber(lastColumn),
  };
}

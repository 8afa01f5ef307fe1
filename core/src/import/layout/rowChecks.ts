import { compactHeading } from '../headings/roles';
import { cellText, isBlank, quoted, type Row } from '../sheet';
import { indexesOf } from './header';
import { namesPurifiedWater, PURIFIED_WATER } from './labs';
import type { Problem } from './log';
import type { Table } from './tables';

const SHIFTED =
  'The row has more cells than there are headings, so its values may be in the wrong columns. Put quotes around numbers that contain a comma';

const KIND_HEADING = /^((water|sample|entry|record)?type|water|category)$/;
const NOT_A_TEST =
  /^(new|fresh|tap)\b|\b(salt ?mix|ato)\b|^(dos(e|ed|ing)|target|goal)$/i;

/** An unquoted `8,4` in a comma-separated file moves every later value along. */
function shiftCheck({ headings, roles, sample }: Table, delimiter?: string) {
  const width = headings.length;
  const endsInNote = roles[width - 1] === 'note';
  const usualLength = Math.min(...sample.map((row) => row.length));
  return (row: Row) => {
    if (row.length <= width || delimiter !== ',') return false;
    const last = row[width - 1];
    if (endsInNote && !isBlank(last)) return /^[\d.]+$/.test(cellText(last));
    const couldBeSplit = row.some(
      (cell, at) => /^-?\d+$/.test(`${cell}`) && /^\d+$/.test(`${row[at + 1]}`),
    );
    const hasExtra = !row.slice(width).every(isBlank);
    return couldBeSplit && (hasExtra || row.length > usualLength);
  };
}

export const notATest = (reason: string): Problem => ({
  code: 'notATest',
  reason,
});

/** Returns the function that says why a row of the table can't be trusted. */
export function rowChecker(table: Table, delimiter: string | undefined) {
  const isShifted = shiftCheck(table, delimiter);
  const kindsAt = indexesOf(table.headings, (heading) =>
    KIND_HEADING.test(compactHeading(heading)),
  );
  return (row: Row): Problem | undefined => {
    if (isShifted(row)) return { code: 'shifted', reason: SHIFTED };
    for (const at of kindsAt) {
      const kind = cellText(row[at]);
      if (namesPurifiedWater(kind)) return notATest(PURIFIED_WATER);
      if (!NOT_A_TEST.test(kind)) continue;
      return notATest(
        `The row is marked ${quoted(kind)}, so it is not a test of the tank`,
      );
    }
    return undefined;
  };
}

import { READING_HEADINGS } from '../../export/readingHeadings';
import { isUnitText } from '../headings/meaning';
import type { Recognise } from '../headings/recognise';
import { compactHeading } from '../headings/roles';
import { ImportRefusal } from '../ImportRefusal';
import { cellText, isBlank, type Cell, type Row } from '../sheet';
import { cellAt, holdsValue, textOf } from './entries';
import { indexesOf, shareOf } from './header';
import { isLabElement, otherElement, rankOf, UNNAMED_LAB } from './labs';
import type { Column, LogEntry, Slot } from './log';
import type { Table } from './tables';

const MOST_NAMES = 1000;
const LONGEST_NAME = 80;
const MAY_BE_A_DOSE = 'an amount of an item, with no unit, may be a dose';

/** The columns that name the parameter: Triton has a symbol and a name. */
function nameColumns({ roles, sample }: Table, recognise: Recognise) {
  const scored = indexesOf(roles, (role) => role === 'parameter')
    .map((at) => ({
      at,
      share: shareOf(sample, at, (cell) => recognise(cellText(cell))),
    }))
    .sort((a, b) => b.share - a.share);
  const best = scored[0]?.share ?? 0;
  return scored
    .filter(({ share }, place) => place === 0 || share > best / 2)
    .map(({ at }) => at);
}

/** Finds the column of each row's one reading, by its name and unit. */
export function rowPerReading(
  table: Table,
  register: (column: Column) => Column,
  recognise: Recognise,
) {
  const { headings, roles, sample, dateColumn, valueColumn = -1 } = table;
  if (valueColumn < 0) return undefined;
  const namesAt = nameColumns(table, recognise);
  // A `Type` or a `Name` that names no parameter is a column like any other.
  for (const at of indexesOf(roles, (role) => role === 'parameter')) {
    if (!namesAt.includes(at)) roles[at] = undefined;
  }
  const [nameAt = -1] = namesAt;
  const unitAt = roles.indexOf('unit');
  const headingUnit = /\((.*)\)/.exec(headings[valueColumn] ?? '')?.[1] ?? '';
  const namesElement = (row: Row) =>
    isLabElement(recognise(cellText(row[nameAt])));
  const isReport = dateColumn === undefined && sample.some(namesElement);
  const compact = headings.map(compactHeading);
  const isOwnExport = READING_HEADINGS.every((heading) =>
    compact.includes(compactHeading(heading)),
  );
  const mayBeDoses =
    compact[nameAt] === 'item' && compact[valueColumn] === 'amount';

  function describe(row: Row, isFromLab: boolean): Column {
    const names = namesAt.flatMap((at) => textOf(row[at], LONGEST_NAME) ?? []);
    const unitCell = isBlank(row[unitAt]) ? headingUnit : row[unitAt];
    const unit = textOf(unitCell, LONGEST_NAME) ?? '';
    const label = names.reduce((a, b) => (b.length > a.length ? b : a), '');
    const heading = unit ? `${label} (${unit})` : label;
    const spellings = names.map((name) => `${name} ${unit}`);
    const found = spellings.map(recognise).find(Boolean);
    const other = spellings.map((each) => otherElement(each)).find(Boolean);
    const isKept =
      isOwnExport ||
      (isFromLab && isUnitText(unit) && !/sul(f|ph)at/i.test(label));
    const own = label && isKept ? { label, unit } : undefined;
    return {
      id: `:${heading}`,
      heading: heading || 'No parameter name',
      meaning: found ?? other?.meaning,
      unlisted: found ? undefined : (other?.unlisted ?? own),
      rank: isOwnExport ? 0 : rankOf(heading, found),
      doubt: mayBeDoses && !unit ? MAY_BE_A_DOSE : undefined,
      isExact: isOwnExport,
      count: 0,
      cells: [],
    };
  }

  const byName = new Map<Cell, Map<Cell, Slot[]>>();
  let count = 0;
  function slotsOf(entry: LogEntry) {
    const { cells, slots: others } = entry;
    if (!holdsValue(cells[valueColumn], entry)) return others;
    const name = cellAt(cells, nameAt) || namesAt.map((at) => cells[at]).join();
    const unit = cellAt(cells, unitAt);
    const known = byName.get(name)?.get(unit);
    if (known) return known;
    if ((count += 1) > MOST_NAMES) {
      throw new ImportRefusal(
        `The file names more than ${MOST_NAMES} different parameters and units, so it is not a log of tests.`,
      );
    }
    const column = register(describe(cells, entry.origin?.source === 'icp'));
    const slots = [{ column, at: valueColumn }, ...others];
    byName.set(name, (byName.get(name) ?? new Map()).set(unit, slots));
    return slots;
  }
  return { origin: isReport ? UNNAMED_LAB : undefined, slotsOf };
}

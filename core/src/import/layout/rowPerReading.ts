import { READING_HEADINGS } from '../../export/readingHeadings';
import { isUnitText } from '../headings/meaning';
import type { Recognise } from '../headings/recognise';
import { compactHeading } from '../headings/roles';
import { ImportRefusal } from '../ImportRefusal';
import { cellText, isBlank, type Cell, type Row, type Sheet } from '../sheet';
import {
  cellAt,
  entryReader,
  holdsValue,
  textOf,
  timeColumnOf,
  type TableFacts,
} from './entries';
import { indexesOf, shareOf } from './header';
import {
  isLabElement,
  labOfHeadings,
  otherElement,
  rankOf,
  UNNAMED_LAB,
} from './labs';
import type { Column, Log, Slot } from './log';
import { Sample } from './sample';
import type { Table } from './tables';

const MOST_NAMES = 1000;
const LONGEST_NAME = 80;
const NO_SLOTS: Slot[] = [];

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

function labOf(table: Table, nameAt: number, recognise: Recognise) {
  const hasElements = table.sample.some((row) =>
    isLabElement(recognise(cellText(row[nameAt]))),
  );
  return (
    labOfHeadings(table.headings) ??
    (table.dateColumn === undefined && hasElements ? UNNAMED_LAB : undefined)
  );
}

/** Returns the function that adds one row of the table to the log. */
export function rowPerReading(
  sheet: Sheet,
  table: Table,
  facts: TableFacts,
  log: Log,
  columnsById: Map<string, Column>,
  recognise: Recognise,
) {
  const { headings, roles, dateColumn = -1, valueColumn = -1 } = table;
  const namesAt = nameColumns(table, recognise).filter(
    (at) => at !== valueColumn,
  );
  const [nameAt = -1] = namesAt;
  const unitAt = roles.indexOf('unit');
  const headingUnit = /\((.*)\)/.exec(headings[valueColumn] ?? '')?.[1] ?? '';
  const origin = labOf(table, nameAt, recognise);
  const compact = headings.map(compactHeading);
  const isOwnExport = READING_HEADINGS.every((heading) =>
    compact.includes(compactHeading(heading)),
  );
  const mayBeDoses =
    compact[nameAt] === 'item' && compact[valueColumn] === 'amount';
  const timeAt = timeColumnOf(table, dateColumn, headings.length);
  const read = entryReader(sheet, table, dateColumn, timeAt, {
    ...facts,
    origin,
  });

  function describe(row: Row, isFromLab: boolean): Column {
    const names = namesAt.flatMap((at) => textOf(row[at], LONGEST_NAME) ?? []);
    const unitCell = isBlank(row[unitAt]) ? headingUnit : row[unitAt];
    const unit = textOf(unitCell, LONGEST_NAME) ?? '';
    const label = names.reduce((a, b) => (b.length > a.length ? b : a), '');
    const heading = unit ? `${label} (${unit})` : label;
    const spellings = names.map((name) => `${name} ${unit}`);
    const found = spellings.map(recognise).find(Boolean);
    const other = found
      ? undefined
      : spellings.map((each) => otherElement(each)).find(Boolean);
    const isKept =
      isOwnExport ||
      (isFromLab && isUnitText(unit) && !/sul(f|ph)at/i.test(label));
    return {
      id: heading,
      heading: heading || 'No parameter name',
      meaning: found ?? other?.meaning,
      unlisted:
        other?.unlisted ??
        (!found && label && isKept ? { label, unit } : undefined),
      rank: isOwnExport ? 0 : rankOf(heading, found),
      doubt:
        mayBeDoses && !unit
          ? 'an amount of an item, with no unit, may be a dose'
          : undefined,
      isExact: isOwnExport,
      sample: new Sample(),
    };
  }

  const byName = new Map<Cell, Map<Cell, Slot[]>>();
  function slotsOf(row: Row, isFromLab: boolean) {
    const name = cellAt(row, nameAt) || namesAt.map((at) => row[at]).join();
    const unit = cellAt(row, unitAt);
    const known = byName.get(name)?.get(unit);
    if (known) return known;

    const described = describe(row, isFromLab);
    const column = columnsById.get(described.id) ?? described;
    columnsById.set(column.id, column);
    if (columnsById.size > MOST_NAMES) {
      throw new ImportRefusal(
        `The file names more than ${MOST_NAMES} different parameters and units, so it is not a log of tests.`,
      );
    }
    const slots = [{ column, at: valueColumn }];
    byName.set(name, (byName.get(name) ?? new Map()).set(unit, slots));
    return slots;
  }

  return (row: Row, index: number) => {
    const entry = read(row, index, NO_SLOTS);
    log.entries.push(entry);
    if (!holdsValue(row[valueColumn], entry)) return;
    entry.slots = slotsOf(row, entry.origin?.source === 'icp');
    entry.slots[0]?.column.sample.add(row[valueColumn], entry);
  };
}

import { formatNumber } from '../numbers/formatNumber';
import type { Identified, RecordData } from '../records/kinds';
import { type Catalogue, inCatalogueOrder } from './catalogue';
import { readEntry, type Entry } from './entry';
import { type Measured, storedValue } from './exactValue';
import type { Parameter } from './parameter';
import type { Match } from './search';
import { canonicalUnitOf, defaultUnit, findUnit } from './units';

type Reading = Identified<'reading'>;

/** One line of a test or lab report form. */
export interface ValueRow {
  paramKey: string;
  text: string;
  unitId: string;
  /** The keeper stands by an unusual value. */
  confirmed?: boolean;
  /** The saved reading that this line edits. */
  readingId?: string;
}

type RowEntry = Entry | { status: 'notDetected' };

export const NOT_DETECTED_TEXT = 'ND';

// Labs print it as n.d., n.n., dashes, "<limit" or a plain zero.
const LAB_NON_DETECT = /^(n\.?[dn]?\.?|not detected|-{2,}|<.*)$/i;

export const rowUnit = (row: ValueRow, parameter: Parameter) =>
  findUnit(parameter, row.unitId) ?? canonicalUnitOf(parameter);

export const isFilled = (row: ValueRow) => row.text.trim() !== '';

export const rowKey = (row: ValueRow) => row.readingId ?? row.paramKey;

/** Lays the rows that were typed in over a form's own, and adds the rest. */
export const overlayRows = (base: ValueRow[], typed: ValueRow[]) => [
  ...new Map([...base, ...typed].map((row) => [rowKey(row), row])).values(),
];

/**
 * A form's rows with a draft laid over them. The draft may be older than the
 * form: a reading or a custom parameter may since have come or gone.
 */
export function draftedRows(
  base: ValueRow[],
  typed: ValueRow[],
  catalogue: Catalogue,
) {
  const current = typed.flatMap((row) => {
    const own =
      base.find((each) => rowKey(each) === rowKey(row)) ??
      base.find(({ paramKey }) => paramKey === row.paramKey);
    const isOrphan = !own && catalogue.get(row.paramKey).isUnknown;
    // A row that was added but left blank must not delete a reading that came later.
    const isUnused = !isFilled(row) && own && own.readingId !== row.readingId;
    return isOrphan || isUnused ? [] : { ...row, readingId: own?.readingId };
  });
  return overlayRows(base, current);
}

/**
 * The row that a search leads to. Its unit is the one that the name implies:
 * "phosphorus" and "phosphate" share a row. A value in it is converted.
 */
export function matchedRow(
  row: ValueRow,
  { parameter, measure }: Match,
  fromLab = false,
): ValueRow {
  const from = rowUnit(row, parameter);
  const named = (fromLab && measure?.labUnitId) || measure?.unitId;
  // A keeper's own kit is remembered, but a lab's other line is another measure.
  const unit =
    findUnit(parameter, named) ??
    (fromLab && from.kitOnly ? defaultUnit(parameter) : from);
  const entry = readEntry(row.text, parameter, from);
  if (unit === from || !('figure' in entry)) return { ...row, unitId: unit.id };
  const figure = unit.fromCanonical(from.toCanonical(entry.figure));
  return {
    ...row,
    text: formatNumber(figure, unit.decimals + 1),
    unitId: unit.id,
  };
}

export function readRow(
  row: ValueRow,
  parameter: Parameter,
  fromLab = false,
): RowEntry {
  const entry = readEntry(row.text, parameter, rowUnit(row, parameter));
  const isZero = 'figure' in entry && entry.figure === 0;
  if (fromLab && (isZero || LAB_NON_DETECT.test(row.text.trim()))) {
    return { status: 'notDetected' };
  }
  return entry.status === 'unusual' && row.confirmed
    ? { status: 'ok', figure: entry.figure }
    : entry;
}

export const needsAttention = (entry: RowEntry) =>
  entry.status === 'refused' || entry.status === 'unusual';

/** A saved reading, in the unit that it was typed in. */
export function rowOfReading(
  reading: Measured & { id?: string },
  parameter: Parameter,
): ValueRow {
  const { entered, value, belowDetection } = reading;
  const typed =
    entered && findUnit(parameter, entered.unit)
      ? entered
      : { value, unit: parameter.canonicalUnit };
  return {
    paramKey: reading.paramKey,
    text: belowDetection ? NOT_DETECTED_TEXT : formatNumber(typed.value, 7),
    unitId: belowDetection ? defaultUnit(parameter).id : typed.unit,
    confirmed: true,
    readingId: reading.id,
  };
}

export const rowsOfReadings = (readings: Reading[], catalogue: Catalogue) =>
  inCatalogueOrder(readings, catalogue).map((reading) =>
    rowOfReading(reading, catalogue.get(reading.paramKey)),
  );

/** What all the readings of one test or report have in common. */
type SharedFields = Pick<
  RecordData<'reading'>,
  'tankId' | 'takenAt' | 'source' | 'icpReportId' | 'testId' | 'note'
>;

export interface ReadingChanges {
  /** New readings have no id yet. */
  save: { id?: string; data: RecordData<'reading'> }[];
  remove: string[];
}

function measuredFields(row: ValueRow, parameter: Parameter, fromLab: boolean) {
  const entry = readRow(row, parameter, fromLab);
  const blank = { entered: undefined, belowDetection: undefined };
  if (entry.status === 'notDetected') {
    return { ...blank, value: 0, belowDetection: true };
  }
  if (entry.status !== 'ok') {
    throw new Error(`Check the value for ${parameter.label}`);
  }
  return {
    ...blank,
    ...storedValue(entry.figure, parameter, rowUnit(row, parameter)),
  };
}

/**
 * What saving the rows changes. A value that was not retyped stays exactly as
 * it is, and a reading with no change at all is not written, so that it can't
 * overrule an edit made on another device. New readings get all of `shared`,
 * and saved ones only `changed`.
 */
export function readingChanges(
  rows: ValueRow[],
  shared: SharedFields,
  catalogue: Catalogue,
  saved: Reading[] = [],
  changed: Partial<SharedFields> = shared,
): ReadingChanges {
  const fromLab = shared.source === 'icp';
  const save = rows.filter(isFilled).flatMap((row): ReadingChanges['save'] => {
    const parameter = catalogue.get(row.paramKey);
    const before = saved.find(({ id }) => id === row.readingId);
    const measured = () => measuredFields(row, parameter, fromLab);
    if (!before) {
      return [{ data: { ...shared, paramKey: row.paramKey, ...measured() } }];
    }
    const was = rowOfReading(before, parameter);
    const retyped = was.text !== row.text || was.unitId !== row.unitId;
    const moved = Object.entries(changed).some(
      ([field, value]) => before[field as keyof SharedFields] !== value,
    );
    if (!retyped && !moved) return [];
    const { id, ...data } = before;
    return [{ id, data: { ...data, ...changed, ...(retyped && measured()) } }];
  });
  const remove = rows
    .filter((row) => !isFilled(row))
    .flatMap(({ readingId }) => readingId ?? []);
  return { save, remove };
}

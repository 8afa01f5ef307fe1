import { findUnit } from '../parameters/units';
import { RECORD_SCHEMAS, type Identified } from '../records/kinds';
import type { AnyRecord, History, OtherKind } from './history';
import { offsetTimeWriter } from './offsetTime';

export type Value = string | number | boolean | object | undefined;

export interface Table {
  /** In camel case, as the schemas name them. */
  fields: string[];
  rows: Value[][];
}

const INSTANT = /^\d{4}-\d\d-\d\dT/;

export const originName = (
  {
    icpReportId,
    controllerId,
  }: Pick<Identified<'reading'>, 'icpReportId' | 'controllerId'>,
  names: History['names'],
) =>
  names.get(icpReportId ?? controllerId ?? '') ??
  // Controllers that are gone must still be told apart.
  (controllerId && `Controller ${controllerId.slice(0, 4)}`);

/** Writes a reading under `READING_HEADINGS`, in the unit that it was made in. */
export function readingRowWriter({ catalogue, names, timeZone }: History) {
  const writeTime = offsetTimeWriter(timeZone);
  return (reading: Identified<'reading'>): Value[] => {
    const parameter = catalogue.get(reading.paramKey);
    const { value, unit } =
      reading.entered && findUnit(parameter, reading.entered.unit)
        ? reading.entered
        : { value: reading.value, unit: parameter.canonicalUnit };
    return [
      writeTime(reading.takenAt),
      parameter.label,
      value,
      unit,
      reading.source,
      originName(reading, names),
      reading.belowDetection ? 'yes' : '',
      reading.note,
    ];
  };
}

/** A column for each field of the kind's schema, with names in place of ids. */
export function recordTable(
  kind: OtherKind,
  records: AnyRecord[],
  { catalogue, names, timeZone }: History,
): Table {
  const writeTime = offsetTimeWriter(timeZone);
  const columns = [...Object.keys(RECORD_SCHEMAS[kind].shape), 'id'].flatMap(
    (field): [string, (record: AnyRecord) => unknown][] => {
      if (field === 'paramKey') {
        const parameterOf = ({ paramKey }: AnyRecord) =>
          typeof paramKey === 'string' ? catalogue.get(paramKey) : undefined;
        return [
          ['parameter', (record) => parameterOf(record)?.label],
          ['parameterUnit', (record) => parameterOf(record)?.canonicalUnit],
        ];
      }
      if (field.endsWith('Id')) {
        const read = (record: AnyRecord) =>
          names.get(String(record[field])) ?? record[field];
        return [[field.slice(0, -2), read]];
      }
      const read = ({ [field]: value }: AnyRecord) =>
        field.endsWith('At') && typeof value === 'string' && INSTANT.test(value)
          ? writeTime(value)
          : value;
      return [[field, read]];
    },
  );
  return {
    fields: columns.map(([field]) => field),
    rows: records.map((record) =>
      columns.map(([, read]) => read(record) as Value),
    ),
  };
}

export function plainValue(value: Value) {
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  return typeof value === 'object' ? JSON.stringify(value) : (value ?? '');
}

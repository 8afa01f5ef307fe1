import { displayUnit, type UnitSettings } from '../parameters/units';
import { volumeUnit } from '../parameters/volume';
import { recordId } from '../records/fields';
import type { Settings } from '../records/settings';
import type { AnyRecord, History, OtherKind } from './history';
import { kindLabel } from './labels';
import type { ReportSection } from './readingSections';
import { inUnit, rounded } from './reportFigures';
import { recordTable, type Table, type Value } from './tables';

export type ReportSettings = UnitSettings & Pick<Settings, 'gallon'>;

/** Of no use to a reader, or not for a third party's eyes. */
const WITHHELD = ['id', 'key', 'address', 'feeds', 'storagePath'];

export function volumeOf(litres: number, settings: ReportSettings) {
  const unit = volumeUnit(settings);
  return {
    volume: rounded(unit.fromCanonical(litres), 1),
    volumeUnit: unit.id,
  };
}

/** With no long fraction, and no id of a record that has no name. */
const readable = (rows: Value[][]) =>
  JSON.parse(JSON.stringify(rows), (_, value: Value | null) => {
    if (typeof value === 'number') return rounded(value, 3);
    const isId = typeof value === 'string' && recordId.safeParse(value).success;
    return isId ? undefined : (value ?? undefined);
  }) as Value[][];

function tableOf(
  kind: OtherKind,
  records: AnyRecord[],
  history: History,
  settings: ReportSettings,
): Table {
  if (kind === 'tankTarget') {
    return {
      fields: ['parameter', 'unit', 'min', 'max'],
      rows: records.map(({ paramKey, min, max }) => {
        const parameter = history.catalogue.get(String(paramKey));
        const unit = displayUnit(parameter, settings);
        const bounds = [min, max].map((bound) => inUnit(Number(bound), unit));
        return [parameter.label, unit.id, ...bounds];
      }),
    };
  }
  const { fields, rows } = recordTable(kind, records, history);
  const values = readable(rows);
  const columns = fields.flatMap(
    (field, at): [string, (row: Value[]) => Value][] => {
      if (WITHHELD.includes(field)) return [];
      if (field !== 'volumeLiters') return [[field, (row) => row[at]]];
      return (['volume', 'volumeUnit'] as const).map((part) => [
        part,
        (row) => volumeOf(Number(row[at]), settings)[part],
      ]);
    },
  );
  return {
    fields: columns.map(([field]) => field),
    rows: values.map((row) => columns.map(([, read]) => read(row))),
  };
}

/** The records that are not readings, in the keeper's units. */
export const recordSections = (history: History, settings: ReportSettings) =>
  history.records.map(([kind, records]): ReportSection => ({
    key: kind,
    title: kindLabel(kind),
    ...tableOf(kind, records, history, settings),
  }));

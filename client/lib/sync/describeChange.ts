import type { Catalogue } from '@reef/core/parameters/catalogue';
import { formatReading, withUnit } from '@reef/core/parameters/format';
import { displayUnit, type UnitSettings } from '@reef/core/parameters/units';
import type { RecordData, RecordKind } from '@reef/core/records/kinds';
import type { Change } from '@reef/core/sync/protocol';
import { momentText } from '@reef/core/time/dateText';
import { recordName } from '../records/recordName';
import type { Dropped } from '../store/recordStore';

const NOUNS: Record<RecordKind, string> = {
  settings: 'Settings',
  tank: 'Tank',
  parameterDef: 'Custom parameter',
  tankTarget: 'Target',
  alertSetting: 'Alert setting',
  reading: 'Reading',
  icpReport: 'Lab report',
  product: 'Product',
  dosePlan: 'Dose plan',
  doseRate: 'Dose change',
  bottle: 'Bottle',
  doseLog: 'Dose',
  task: 'Task',
  taskCompletion: 'Completed task',
  journalNote: 'Journal note',
  livestock: 'Livestock',
  media: 'Photo or video',
  parMap: 'PAR map',
  equipment: 'Equipment',
  expense: 'Expense',
  controllerLink: 'Controller',
};

/** Enough for the keeper to know which entry is meant. */
export function describeChange(
  { type, data, updatedAt }: Change,
  catalogue: Catalogue,
  settings: UnitSettings,
) {
  // A newer app may have kinds that this one lacks.
  const noun = NOUNS[type] ?? 'Record';
  if (!data) return { title: noun, detail: `Deleted ${momentText(updatedAt)}` };
  if (type === 'reading') {
    const reading = data as RecordData<'reading'>;
    const parameter = catalogue.get(reading.paramKey);
    const unit = displayUnit(parameter, settings);
    return {
      title: `${parameter.label} ${withUnit(formatReading(reading, unit), unit)}`,
      detail: `${noun} of ${momentText(reading.takenAt)}`,
    };
  }
  const fields = data as Record<string, string | undefined>;
  const name =
    fields.paramKey && (type === 'tankTarget' || type === 'alertSetting')
      ? catalogue.get(fields.paramKey).label
      : recordName(data);
  return {
    title: name ?? noun,
    detail: `${noun} saved ${momentText(updatedAt)}`,
  };
}

export function describeLoss(cause: Dropped['cause']) {
  if (cause === 'itself') return 'It was deleted on another device.';
  if (cause === 'destination') {
    return 'It stays where it was, as the tank it was moved to has been deleted.';
  }
  const parent = cause === 'test' ? cause : NOUNS[cause].toLowerCase();
  return `Its ${parent} was deleted on another device.`;
}

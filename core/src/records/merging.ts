// How two edits of one record combine, where field by field is not enough.
import type { RecordData, RecordKind } from './kinds';
import { REFERENCES } from './references';
import { DEFAULT_SETTINGS } from './settings';

type Field<K extends RecordKind> = keyof RecordData<K> & string;

/** Fields that only make sense together, and so come from the same edit. */
export const FIELD_GROUPS: { [K in RecordKind]?: Field<K>[][] } = {
  tank: [['kind', 'kindSince']],
  product: [['paramKey', 'effectPerMlPer100L', 'strengthLabel']],
  reading: [['value', 'entered', 'belowDetection']],
  task: [
    ['scheduleType', 'n', 'weekdays'],
    ['anchorDate', 'rescheduledAt'],
    ['nextDue', 'derivedDue'],
  ],
  taskCompletion: [['doneAt', 'doneOn']],
  bottle: [['remainingMl', 'levelSetAt']],
  media: [['corrected', 'correctionStrength']],
};

/** Objects in which each key is a choice of its own. */
export const KEYED_FIELDS: { [K in RecordKind]?: Field<K>[] } = {
  settings: ['units', 'entryUnits'],
};

/** What a record holds before it is first saved. Saving that changes nothing. */
export const DEFAULT_RECORDS: { [K in RecordKind]?: RecordData<K> } = {
  settings: DEFAULT_SETTINGS,
};

/**
 * These go with other records: their children, a test's other readings, a
 * parameter's readings. An edit made elsewhere would bring back only a part.
 */
export const KINDS_THAT_STAY_DELETED = new Set<RecordKind>([
  ...REFERENCES.map(({ target }) => target),
  'reading',
  'parameterDef',
]);

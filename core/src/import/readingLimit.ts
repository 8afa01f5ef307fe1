import { LIMITS } from '../limits';
import { ImportRefusal } from './ImportRefusal';
import type { Column } from './layout/log';

/** How many values the columns hold. More than one import may save is refused. */
export function countWithinLimit(columns: Column[]) {
  const count = columns.reduce((sum, { sample }) => sum + sample.count, 0);
  if (count > LIMITS.importReadings) {
    throw new ImportRefusal(
      `The file holds more than the limit of ${LIMITS.importReadings.toLocaleString('en')} readings. Split it and import the parts.`,
    );
  }
  return count;
}

import { derivedId } from '../records/ids';
import type { RecordData } from '../records/kinds';
import type { ImportedReading } from './plan';

/** Equal for the same value. Nine digits count, as a conversion may blur the rest. */
export const valueKey = ({ value }: { value: number }) => value.toPrecision(9);

/**
 * A reading's id follows from what its row says, so devices that import one
 * sheet make the same records, whatever their time zones.
 */
export function rowId(
  tankId: string,
  { paramKey, takenAt, value, written }: ImportedReading,
  said = { value, clock: written.clock },
) {
  const { offset, sinceMidnight, span = '' } = said.clock;
  const moment =
    offset === undefined ? `${written.day} ${sinceMidnight} ${span}` : takenAt;
  return derivedId('importedReading', tankId, paramKey, moment, valueKey(said));
}

/** Keeps each controller's readings a series apart, as they were. */
const importedControllerId = (name: string) =>
  derivedId('importedController', name);

export const readingFields = ({
  paramKey,
  value,
  entered,
  takenAt,
  origin,
  belowDetection,
  note,
}: ImportedReading): Omit<RecordData<'reading'>, 'tankId'> => ({
  paramKey,
  value,
  takenAt: new Date(takenAt).toISOString(),
  source: origin?.source ?? 'manual',
  ...(origin?.source === 'controller' && {
    controllerId: importedControllerId(origin.name),
  }),
  ...(entered && { entered }),
  ...(belowDetection && { belowDetection }),
  ...(note && { note }),
});

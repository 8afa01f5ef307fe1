import { derivedId } from '../records/ids';
import type { RecordData } from '../records/kinds';

type Reading = RecordData<'reading'>;

/** A reading that names no test belongs to the one that its time makes. */
export const testIdOf = ({
  testId,
  tankId,
  takenAt,
}: Pick<Reading, 'testId' | 'tankId' | 'takenAt'>) =>
  testId ?? derivedId('test', tankId, Date.parse(takenAt));

/** Two devices that add a parameter to one test or report make one reading. */
export const addedReadingId = (reading: Reading) =>
  derivedId(
    'reading',
    reading.icpReportId ?? testIdOf(reading),
    reading.paramKey,
  );

import { addedReadingId } from '@reef/core/parameters/testIdentity';
import type { ReadingChanges } from '@reef/core/parameters/valueRows';
import type { Saved, Write } from '../store/recordStore';

const deletion = (id: string): Write => ({
  kind: 'reading',
  id,
  deleted: true,
});

/** The writes for a set of changes, and those that take them back. */
export function readingWrites(
  { save, remove }: ReadingChanges,
  saved: Saved<'reading'>[] = [],
) {
  const before = new Map(saved.map((reading) => [reading.id, reading]));
  const writes = [
    ...save.map(({ data, id = addedReadingId(data) }): Write => ({
      kind: 'reading',
      id,
      data,
      base: before.get(id),
    })),
    ...remove.map(deletion),
  ];
  const undo = writes.map(({ id }): Write => {
    const data = before.get(id);
    return data ? { kind: 'reading', id, data } : deletion(id);
  });
  return { writes, undo };
}

export const readingRemoval = (readings: Saved<'reading'>[]) =>
  readingWrites({ save: [], remove: readings.map(({ id }) => id) }, readings);

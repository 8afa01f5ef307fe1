import { derivedId } from '../records/ids';
import type { Identified, RecordData } from '../records/kinds';
import { localDate } from '../time/zoned';
import type { ImportedReading } from './plan';

/**
 * The ids of one import share a random start and count up. Undo can then find
 * them again, and readings of one instant keep the order of the file.
 */
export const importedId = (importId: string, index: number) =>
  importId.slice(0, -8) + index.toString(16).padStart(8, '0');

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

/** Finds or makes the report of each lab and sample date. */
export class LabReports {
  readonly created: Identified<'icpReport'>[] = [];
  private readonly ids = new Map<string, string>();
  private readonly dates = new Map<number, string>();

  constructor(
    existing: Identified<'icpReport'>[],
    private readonly timeZone: string,
    private readonly newId: () => string,
  ) {
    for (const { id, tankId, lab, sampledAt } of existing) {
      this.ids.set([tankId, sampledAt, lab].join(), id);
    }
  }

  idFor(tankId: string, lab: string, takenAt: number) {
    const sampledAt =
      this.dates.get(takenAt) ?? localDate(takenAt, this.timeZone);
    this.dates.set(takenAt, sampledAt);
    const key = [tankId, sampledAt, lab].join();
    let id = this.ids.get(key);
    if (!id) {
      id = this.newId();
      this.ids.set(key, id);
      this.created.push({ id, tankId, lab, sampledAt, notes: '' });
    }
    return id;
  }
}

import { forEachPaced, type Pace } from '@reef/core/import/pace';
import type { ImportedReading, ImportPlan } from '@reef/core/import/plan';
import { samenessKey } from '@reef/core/import/sameness';
import { DAY } from '@reef/core/time/zoned';
import type { RecordStore } from '../store/recordStore';

/** How much of a tank's history is held at once for comparison. */
const WINDOW = 90 * DAY;

/** The tank for each of the file's tank names. A name with none is left out. */
export type Destinations = Map<string, string | undefined>;

export interface Placed {
  tankId: string;
  reading: ImportedReading;
}

function* windowsOf(readings: Iterable<ImportedReading>) {
  let window: ImportedReading[] = [];
  for (const reading of readings) {
    if (window[0] && reading.takenAt - window[0].takenAt >= WINDOW) {
      yield window;
      window = [];
    }
    window.push(reading);
  }
  if (window.length > 0) yield window;
}

/** Sorts a file's readings, oldest first, by whether their tank has them. */
export async function findNewReadings(
  store: Pick<RecordStore, 'readings'>,
  readings: ImportPlan['readings'],
  destinations: Destinations,
  pace: Pace,
) {
  const fresh: Placed[] = [];
  const duplicates: ImportedReading[] = [];
  const tankIds = [...new Set(destinations.values())].flatMap((id) => id ?? []);
  let done = 0;
  const paceHere = () => pace(done / readings.length);

  for (const window of windowsOf(readings)) {
    const from = window[0]?.takenAt;
    const to = (window.at(-1)?.takenAt ?? 0) + 1;
    const held = new Set<string>();
    for (const tankId of tankIds) {
      const stored = await store.readings({ tankId, from, to });
      await forEachPaced(stored, paceHere, (each) =>
        held.add(
          tankId + samenessKey({ ...each, takenAt: Date.parse(each.takenAt) }),
        ),
      );
    }
    await forEachPaced(window, paceHere, (reading) => {
      done += 1;
      const tankId = destinations.get(reading.tank ?? '');
      if (!tankId) return;
      const key = tankId + samenessKey(reading);
      if (held.has(key)) duplicates.push(reading);
      else fresh.push({ tankId, reading });
      held.add(key);
    });
  }
  return { fresh, duplicates };
}

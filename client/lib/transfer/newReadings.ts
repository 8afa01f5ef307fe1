import { groupBy } from '@reef/core/groupBy';
import { forEachPaced, type Pace } from '@reef/core/import/pace';
import type { ImportedReading, ImportPlan } from '@reef/core/import/plan';
import { rowId, valueKey } from '@reef/core/import/toRecords';
import { DAY } from '@reef/core/time/zoned';
import type { RecordStore } from '../store/recordStore';
import { orderedId } from './importedIds';
import { matchReadings, type Comparison, type Held } from './matchReadings';

/** How much of a tank's history is held at once for comparison. */
const WINDOW = 90 * DAY;
/** Covers any two time zones. */
const MARGIN = 2 * DAY;
/** A lookup by id is slow, and a second import has few new rows. */
const MOST_LOOKED_UP = 1000;

/** The tank for each of the file's tank names. A name with none is left out. */
export type Destinations = Map<string, string | undefined>;

export interface Placed {
  tankId: string;
  reading: ImportedReading;
  /** Among the rows of its parameter and instant. */
  place: number;
  /** The tank's reading of that row, from before the file was changed. */
  corrects?: Held;
}

export const placedId = ({ tankId, reading, place }: Placed) =>
  orderedId(rowId(tankId, reading), place);

function* windowsOf(readings: ImportedReading[]) {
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

/** Returns the function that gives a row its place, or none if it came before. */
function placer() {
  let time = NaN;
  let values = new Map<string, Set<string>>();
  return (reading: ImportedReading) => {
    if (reading.takenAt !== time) [time, values] = [reading.takenAt, new Map()];
    const seen = values.get(reading.paramKey) ?? new Set();
    const place = seen.size;
    values.set(reading.paramKey, seen.add(valueKey(reading)));
    return seen.size > place ? place : undefined;
  };
}

/** Sorts a file's readings, oldest first, by whether their tank has them. */
export async function findNewReadings(
  store: Pick<RecordStore, 'readings' | 'get'>,
  readings: ImportPlan['readings'],
  destinations: Destinations,
  timeZone: string,
  pace: Pace,
) {
  let fresh: Placed[] = [];
  const duplicates: ImportedReading[] = [];
  let done = 0;
  const paceHere = () => pace(done / readings.length);

  for (const [tankId, ofTank] of groupBy(readings, ({ tank }) =>
    destinations.get(tank ?? ''),
  )) {
    if (!tankId) continue;
    const comparison: Comparison = {
      tankId,
      timeZone,
      claimed: new Set(),
      isShifted: false,
    };
    const placeOf = placer();
    for (const rows of windowsOf(ofTank)) {
      const held = await store.readings({
        tankId,
        from: rows[0]!.takenAt - MARGIN,
        to: rows.at(-1)!.takenAt + MARGIN,
      });
      const { pairs, corrections } = await matchReadings(
        rows,
        [...held].reverse(),
        comparison,
        paceHere,
      );
      await forEachPaced(rows, paceHere, (reading) => {
        done += 1;
        const place = placeOf(reading);
        const pair = pairs.get(reading);
        if (place === undefined || (pair && !corrections.has(reading)))
          duplicates.push(reading);
        else fresh.push({ tankId, reading, place, corrects: pair });
      });
    }
  }

  // A reading that the keeper has since moved to another date keeps its id.
  if (duplicates.length > 0 && fresh.length <= MOST_LOOKED_UP) {
    const moved = await Promise.all(
      fresh.map((each) => store.get('reading', placedId(each))),
    );
    duplicates.push(
      ...fresh.filter((_, at) => moved[at]).map(({ reading }) => reading),
    );
    fresh = fresh.filter((_, at) => !moved[at]);
  }
  fresh.sort((a, b) => a.reading.takenAt - b.reading.takenAt);
  return {
    fresh,
    duplicates,
    corrections: fresh.filter(({ corrects }) => corrects),
  };
}

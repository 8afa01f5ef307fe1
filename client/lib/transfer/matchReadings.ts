import { groupBy } from '@reef/core/groupBy';
import { ANY_TIME } from '@reef/core/import/dates/parseClock';
import { forEachPaced, type Pace } from '@reef/core/import/pace';
import type { ImportedReading } from '@reef/core/import/plan';
import { readingFields, rowId, valueKey } from '@reef/core/import/toRecords';
import type { Identified } from '@reef/core/records/kinds';
import { DAY, MINUTE } from '@reef/core/time/zoned';
import { zoneOffsets } from '@reef/core/time/zoneOffsets';
import { isCountedId, rowPart } from './importedIds';

type Row = ImportedReading;
export type Held = Identified<'reading'>;

/** Zones differ by whole quarters of an hour. */
const ZONE_STEP = 15 * MINUTE;
/** Bounds the work beside a probe's readings. */
const MOST_CANDIDATES = 200;

const timeOf = ({ takenAt }: Held) => Date.parse(takenAt);
const seriesOf = ({ source, controllerId }: Omit<Held, 'id' | 'tankId'>) =>
  `${source} ${controllerId}`;

/** What comparing one stretch of a file with a tank carries over to the next. */
export interface Comparison {
  tankId: string;
  timeZone: string;
  /** A held reading answers for one row at most. */
  claimed: Set<string>;
  /** Version 0.1 imported this file in another time zone. */
  isShifted: boolean;
}

/**
 * Pairs a file's rows with the readings that the tank holds. A row is a
 * duplicate of its pair, or corrects it. A row with no pair is new.
 */
export async function matchReadings(
  rows: Row[],
  held: Held[],
  comparison: Comparison,
  pace: Pace,
) {
  const { tankId, claimed } = comparison;
  const zone = zoneOffsets(comparison.timeZone);
  const pairs = new Map<Row, Held>();
  const isFree = ({ id }: Held) => !claimed.has(id);
  /** The id that the row would give with this value and time. */
  const idOf = (row: Row, value = row.value, clock = row.written.clock) =>
    rowPart(rowId(tankId, row, { value, clock }));
  const byId = new Map(held.map((each) => [rowPart(each.id), each]));

  async function pair(find: (row: Row) => Held | undefined) {
    const found: Row[] = [];
    const open = held.length > 0 ? rows.filter((row) => !pairs.has(row)) : [];
    await forEachPaced(open, pace, (row) => {
      const match = find(row);
      if (!match) return;
      claimed.add(match.id);
      pairs.set(row, match);
      found.push(row);
    });
    return found;
  }

  /** Looks up the held readings of a parameter by the slot of time that they are in. */
  function slotted(size: number) {
    const keyOf = (paramKey: string, time: number) =>
      `${paramKey} ${Math.floor(time / size)}`;
    const slots = groupBy(held, (each) => keyOf(each.paramKey, timeOf(each)));
    return ({ paramKey }: Row, time: number) =>
      slots.get(keyOf(paramKey, time)) ?? [];
  }
  const inMinute = slotted(MINUTE);
  const inDay = slotted(DAY);
  const isSameValue = (row: Row, each: Held) =>
    valueKey(row) === valueKey(each);
  function freeAmong(
    candidates: Held[],
    row: Row,
    test: (each: Held) => boolean,
  ) {
    const series = candidates.length > 0 && seriesOf(readingFields(row));
    const free = candidates.filter(
      (each) => isFree(each) && seriesOf(each) === series,
    );
    return free.length > MOST_CANDIDATES ? undefined : free.find(test);
  }
  const near = (row: Row, test: (each: Held) => boolean) =>
    freeAmong(
      [-DAY, 0, DAY].flatMap((by) => inDay(row, row.takenAt + by)),
      row,
      test,
    );

  await pair((row) =>
    inMinute(row, row.takenAt).find(
      (each) => timeOf(each) === row.takenAt && isSameValue(row, each),
    ),
  );
  // The same row, imported in another zone or since edited in the app.
  await pair((row) => byId.get(idOf(row)));
  await pair((row) =>
    freeAmong(inMinute(row, row.takenAt), row, (each) =>
      isSameValue(row, each),
    ),
  );

  // Where either side has no exact time, the day or its part is enough.
  await pair((row) => {
    const { day, clock } = row.written;
    const [from = NaN, to = NaN] =
      clock.span?.map((time) => zone.instantOf(day + time)) ?? [];
    const wasUntimed = (each: Held) =>
      isCountedId(each.id)
        ? timeOf(each) === zone.instantOf(day + ANY_TIME.sinceMidnight)
        : rowPart(each.id) === idOf(row, row.value, ANY_TIME);
    return near(
      row,
      (each) =>
        isSameValue(row, each) &&
        ((timeOf(each) >= from && timeOf(each) < to) || wasUntimed(each)),
    );
  });

  // Counted ids say nothing of their rows, so only a whole history that is
  // shifted shows another zone. A stray equal value doesn't.
  const shifted = await pair((row) =>
    near(row, (each) => {
      const shift = Math.abs(timeOf(each) - row.takenAt);
      return (
        isCountedId(each.id) &&
        isSameValue(row, each) &&
        shift < DAY &&
        shift % ZONE_STEP === 0
      );
    }),
  );
  const [first = 0, last = 0] = [rows[0]?.takenAt, rows.at(-1)?.takenAt];
  const parameters = new Set(rows.map(({ paramKey }) => paramKey));
  const unexplained = held.filter(
    (each) =>
      isCountedId(each.id) &&
      isFree(each) &&
      parameters.has(each.paramKey) &&
      timeOf(each) >= first &&
      timeOf(each) <= last,
  );
  comparison.isShifted ||=
    new Set(shifted.map(({ written }) => written.day)).size >= 3 &&
    unexplained.length * 4 <= shifted.length;
  for (const row of comparison.isShifted ? [] : shifted) {
    claimed.delete(pairs.get(row)!.id);
    pairs.delete(row);
  }

  const corrections = await pair(
    (row) =>
      freeAmong(
        inMinute(row, row.takenAt),
        row,
        (each) => timeOf(each) === row.takenAt,
      ) ?? near(row, (each) => rowPart(each.id) === idOf(row, each.value)),
  );
  return { pairs, corrections: new Set(corrections) };
}

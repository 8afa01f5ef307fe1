// The server keeps the later of two whole records. A device makes sure that the
// later one is right, by dating every part of a record that is edited.
import { RECORD_SCHEMAS, type RecordKind } from '../records/kinds';
import { DEFAULT_RECORDS, KINDS_THAT_STAY_DELETED } from '../records/merging';
import { combine, differingParts, type Fields } from './parts';
import type { Change } from './protocol';

/** In `fieldStamps`: when the record was made, brought back or deleted. */
export const MADE = '*';

/** In a marker's `fieldStamps`: its own stamp, before that was raised to win. */
const FIRST_STAMP = 'deleted';

export const stampOf = ({ updatedAt }: Change) => Date.parse(updatedAt);

const iso = (time: number) => new Date(time).toISOString();

export const restamp = (change: Change, stamp: number): Change => ({
  ...change,
  updatedAt: iso(stamp),
});

/** When the keeper deleted, which is before the stamp of a marker that had to win. */
export const deletedAtOf = (marker: Change) =>
  marker.fieldStamps?.[MADE] ?? stampOf(marker);

/** The delete marker that just outranks a version. */
export const markerAfter = (change: Change, deletedAt?: number): Change => ({
  id: change.id,
  type: change.type,
  updatedAt: iso(stampOf(change) + 1),
  deleted: true,
  ...(deletedAt && { fieldStamps: { [MADE]: deletedAt } }),
});

interface Dates {
  made: number;
  of(part: string): number;
}

/**
 * Dates the parts of a live version. One that it doesn't list is as old as in
 * `base`, if the same there: a client that lists none still sends edits.
 */
function datesOf(version: Change, base?: Change): Dates {
  const { type, data, fieldStamps = {} } = version;
  const inherited = base?.data && datesOf(base);
  const written = fieldStamps[MADE] ?? stampOf(version);
  const changed = differingParts(
    type,
    base?.data ?? DEFAULT_RECORDS[type],
    data,
  );
  return {
    made: fieldStamps[MADE] ?? inherited?.made ?? written,
    of: (part) =>
      fieldStamps[part] ??
      (changed.has(part) ? written : (inherited?.of(part) ?? 0)),
  };
}

/** The stamps that a version's parts need, to keep their dates without a base. */
function stampsFor(versions: Change[], base?: Change) {
  const dates = versions.map((version) => datesOf(version, base));
  const made = Math.max(...dates.map((date) => date.made));
  const isRemade = dates.some((date) => date.made !== made);
  const stamps: Record<string, number> = { [MADE]: made };
  for (const { type, data, fieldStamps = {} } of versions) {
    const parts = differingParts(type, base?.data ?? {}, data);
    for (const part of [...parts, ...Object.keys(fieldStamps)]) {
      if (part === MADE) continue;
      const stamp = Math.max(...dates.map((date) => date.of(part)));
      if (part in fieldStamps || (stamp && (stamp !== made || isRemade)))
        stamps[part] = stamp;
    }
  }
  return stamps;
}

function withParts(
  previous: Change,
  data: Fields,
  stamp: number,
  stampOfPart: (part: string) => number,
  base?: Change,
): Change {
  const { id, type } = previous;
  const fieldStamps = {
    ...(previous.fieldStamps ??
      (base?.data
        ? stampsFor([previous], base)
        : { [MADE]: stampOf(previous) })),
  };
  for (const part of differingParts(type, previous.data, data)) {
    fieldStamps[part] = stampOfPart(part);
  }
  return { id, type, updatedAt: iso(stamp), data, fieldStamps } as Change;
}

/** The keeper's edit of a live version, which the server knows as `base`. */
export const edit = (
  previous: Change,
  data: Fields,
  stamp: number,
  base?: Change,
) => withParts(previous, data, stamp, () => stamp, base);

/** A correction by the app, dated so that any edit by the keeper beats it. */
export function mend(previous: Change, fields: Fields, base?: Change) {
  const dates = datesOf(previous, base);
  const data = { ...previous.data, ...fields };
  const stamp = stampOf(previous) + 1;
  return withParts(previous, data, stamp, (part) => dates.of(part) + 1, base);
}

const firstStampOf = (marker: Change) =>
  marker.fieldStamps?.[FIRST_STAMP] ?? stampOf(marker);

/** A marker that beats `theirs` on the server, yet still loses to a later undo. */
const outranking = (marker: Change, theirs: Change): Change =>
  stampOf(marker) > stampOf(theirs)
    ? marker
    : {
        ...markerAfter(theirs),
        fieldStamps: {
          [MADE]: deletedAtOf(marker),
          [FIRST_STAMP]: firstStampOf(marker),
        },
      };

function outlives(live: Change, marker: Change, base?: Change) {
  if (live.type === 'tank') return false;
  const stamp = KINDS_THAT_STAY_DELETED.has(live.type)
    ? datesOf(live, base).made
    : stampOf(live);
  return stamp > firstStampOf(marker);
}

export const isValid = (kind: RecordKind, data: unknown) =>
  // A newer app's kind has no schema here.
  RECORD_SCHEMAS[kind]?.safeParse(data).success !== false;

function mergeParts(mine: Change, theirs: Change, base?: Change) {
  const { type } = mine;
  const [myDates, theirDates] = [datesOf(mine, base), datesOf(theirs, base)];
  const isMine = (part: string) => myDates.of(part) > theirDates.of(part);
  const data = combine(type, theirs.data, mine.data, (part, their, my) =>
    isMine(part) ? my : their,
  );
  // Choosing the same value later still counts, against a third device's edit.
  const addsNothing =
    differingParts(type, theirs.data, data).size === 0 &&
    myDates.made <= theirDates.made &&
    !Object.keys(mine.fieldStamps ?? {}).some(
      (part) => part !== MADE && isMine(part),
    );
  if (addsNothing) return undefined;
  // Such as a minimum from one edit that is above the maximum from the other.
  if (!isValid(type, data) && isValid(type, theirs.data)) {
    if (stampOf(mine) <= stampOf(theirs)) return undefined;
    return edit(theirs, mine.data!, stampOf(mine), base);
  }
  return { ...mine, data, fieldStamps: stampsFor([mine, theirs], base) };
}

function survivor(mine: Change, theirs: Change, base?: Change) {
  if (mine.data && theirs.data) return mergeParts(mine, theirs, base);
  if (mine.data) return outlives(mine, theirs, base) ? mine : undefined;
  const isOutranked = theirs.data
    ? outlives(theirs, mine, base)
    : firstStampOf(theirs) >= firstStampOf(mine);
  return isOutranked ? undefined : outranking(mine, theirs);
}

/**
 * What is left to send of a queued version, now that the server has `theirs` in
 * place of `base`: nothing, or a version that outranks it.
 */
export function rebase(mine: Change, theirs: Change, base?: Change) {
  const left = survivor(mine, theirs, base) as Change | undefined;
  return left && restamp(left, Math.max(stampOf(mine), stampOf(theirs) + 1));
}

/** A version with each of its stamps moved, as when a clock was wrong. */
export function mapStamps(change: Change, move: (stamp: number) => number) {
  const moved = restamp(change, move(stampOf(change)));
  if (!change.fieldStamps) return moved;
  const stamps = Object.entries(change.fieldStamps).map(
    ([part, stamp]) => [part, move(stamp)] as const,
  );
  return { ...moved, fieldStamps: Object.fromEntries(stamps) };
}

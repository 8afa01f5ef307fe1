import type { Catalogue } from '@reef/core/parameters/catalogue';
import { addedReadingId, testIdOf } from '@reef/core/parameters/testIdentity';
import {
  draftedRows,
  isFilled,
  readingChanges,
  rowsOfReadings,
  type ValueRow,
} from '@reef/core/parameters/valueRows';
import { MINUTE, nowInstant } from '@reef/core/time/zoned';
import { newId } from '../store/newId';
import type { RecordStore, Saved } from '../store/recordStore';
import { atInstant, notesOf } from './history';
import { readingWrites } from './writes';

type Reading = Saved<'reading'>;

/** Only what the keeper changed. A new test with no time is dated now. */
export interface TestEdit {
  tankId: string;
  /** The test as its form showed it; none for a new one. */
  shown?: Reading[];
  rows?: ValueRow[];
  takenAt?: string;
  note?: string;
}

/** Another test in the minute that this one is being dated to. */
export interface Clash {
  other: Reading[];
  /** Its readings of parameters that this test has too. */
  replaced: Reading[];
}

export const readTest = (store: RecordStore, tankId: string, time: number) =>
  store.readings({ tankId, source: 'manual', ...atInstant(time) });

/** The test as it now is, which another device may have moved or mended. */
async function latestVersion(store: RecordStore, shown: Reading[]) {
  for (const { id } of shown) {
    const kept = await store.get('reading', id);
    if (kept) return readTest(store, kept.tankId, Date.parse(kept.takenAt));
  }
  return [];
}

async function otherTestAt(
  store: RecordStore,
  tankId: string,
  takenAt: string,
  own: Reading[],
) {
  const from = Math.floor(Date.parse(takenAt) / MINUTE) * MINUTE;
  const near = await store.readings({
    tankId,
    source: 'manual',
    from,
    to: from + MINUTE,
  });
  const other = near.find(({ id }) => !own.some((each) => each.id === id));
  return other ? readTest(store, tankId, Date.parse(other.takenAt)) : [];
}

/** The same on every device, also where only some readings name the test. */
const identityOf = (test: Reading[]) =>
  test[0] &&
  (test.flatMap(({ testId }) => testId ?? []).sort()[0] ?? testIdOf(test[0]));

/**
 * The writes that save a test, and those that take them back. With a `clash`
 * they make one test of the two, so the keeper must be asked first.
 */
export async function planTest(
  store: RecordStore,
  { tankId, shown = [], ...edit }: TestEdit,
  catalogue: Catalogue,
) {
  const latest = await latestVersion(store, shown);
  // A test that was deleted while it was being edited comes back whole.
  const own = latest.length > 0 ? latest : shown;
  const rows = draftedRows(
    rowsOfReadings(own, catalogue),
    edit.rows ?? [],
    catalogue,
  );

  const movedTo =
    edit.takenAt &&
    Date.parse(edit.takenAt) !== Date.parse(own[0]?.takenAt ?? '')
      ? edit.takenAt
      : undefined;
  const other = movedTo ? await otherTestAt(store, tankId, movedTo, own) : [];
  const replaced = other.filter(({ paramKey }) =>
    rows.some((row) => row.paramKey === paramKey && isFilled(row)),
  );

  const place = {
    testId: identityOf(other) ?? identityOf(own) ?? newId(),
    takenAt: other[0]?.takenAt ?? movedTo ?? own[0]?.takenAt ?? nowInstant(),
  };
  const ownNote = edit.note?.trim() ?? notesOf(own);
  // The other test's note must outlive the readings that carried it.
  const note = notesOf([...replaced, { note: ownNote }]) || undefined;
  const { save, remove } = readingChanges(
    rows,
    { tankId, source: 'manual', ...place, note },
    catalogue,
    own,
    { ...(movedTo && place), ...((note ?? '') !== notesOf(own) && { note }) },
  );

  for (const added of save.filter(({ id }) => !id)) {
    // An earlier test at this time may have been moved away with that id.
    const holder = await store.get('reading', addedReadingId(added.data));
    if (holder) added.id = newId();
  }
  const touched = [...save.map(({ id }) => id), ...remove];
  const restored = own
    .filter(({ id }) => latest.length === 0 && !touched.includes(id))
    .map((data) => ({ id: data.id, data }));

  return {
    ...readingWrites(
      {
        save: [...save, ...restored],
        remove: [...remove, ...replaced.map(({ id }) => id)],
      },
      [...latest, ...replaced],
    ),
    readings: save.map(({ data }) => data),
    clash: other.length > 0 ? ({ other, replaced } satisfies Clash) : undefined,
  };
}

import { storagePathOf } from '@reef/core/media/admission';
import type { RecordData } from '@reef/core/records/kinds';
import { nowInstant } from '@reef/core/time/zoned';
import { newId } from '../store/newId';
import type { RecordStore, Write } from '../store/recordStore';
import { editHoldings, readHoldings, VARIANTS } from './holdings';
import type { PickedMedia } from './prepare';

export type MediaDetails = Pick<
  RecordData<'media'>,
  'tankId' | 'livestockId' | 'expenseId' | 'correctionStrength'
>;

/** Keeps a file on the device. It is uploaded once it is given a record. */
export const stageMedia = (store: RecordStore, picked: PickedMedia) =>
  editHoldings(store, async ({ hold, amend, drop }) => {
    const id = newId();
    try {
      for (const variant of VARIANTS) {
        const file = picked[variant];
        if (file) await hold(id, variant, file);
      }
      await amend(id, { staged: picked.kind, takenAt: picked.takenAt });
    } catch (error) {
      await drop(id);
      throw error;
    }
    return id;
  });

/** Does nothing to a file that has a record. */
export const unstageMedia = (store: RecordStore, id: string) =>
  editHoldings(store, async ({ holdings, drop }) => {
    if (holdings[id]?.staged && !(await store.get('media', id))) await drop(id);
  });

async function recordWrites(
  store: RecordStore,
  id: string,
  details: MediaDetails,
): Promise<Write[]> {
  const saved = await store.get('media', id);
  if (saved) {
    const { expenseId } = details;
    const isTaken =
      expenseId && saved.expenseId && saved.expenseId !== expenseId;
    // The first release let two expenses share a photo, and those stay editable.
    if (isTaken && !(await store.get('expense', expenseId))) {
      throw new Error('Not saved: this receipt is already an expense.');
    }
    return saved.tankId === details.tankId
      ? []
      : [{ kind: 'media', id, data: { ...saved, tankId: details.tankId } }];
  }
  const { staged: kind, takenAt } = (await readHoldings(store))[id] ?? {};
  if (!kind) {
    throw new Error(
      'Not saved: the photo is gone. Choose it again or remove it.',
    );
  }
  const data = {
    ...details,
    kind,
    takenAt,
    storagePath: storagePathOf(id),
    corrected: details.correctionStrength !== undefined,
    createdAt: nowInstant(),
  };
  return [{ kind: 'media', id, data }];
}

/** What to save along with a record whose photo field holds `mediaId`. */
export async function mediaWrites(
  store: RecordStore,
  mediaId: string | undefined,
  details: MediaDetails,
): Promise<Write[]> {
  // A replaced photo stays in the album, but a receipt has nowhere to stay.
  const { expenseId } = details;
  const replaced = (expenseId ? await store.list('media') : []).filter(
    (media) => media.expenseId === expenseId && media.id !== mediaId,
  );
  return [
    ...(mediaId ? await recordWrites(store, mediaId, details) : []),
    ...replaced.map(({ id }): Write => ({ kind: 'media', id, deleted: true })),
  ];
}

export async function addMedia(
  store: RecordStore,
  picked: PickedMedia,
  details: MediaDetails,
) {
  const id = await stageMedia(store, picked);
  try {
    await store.write(await recordWrites(store, id, details));
  } catch (error) {
    await unstageMedia(store, id);
    throw error;
  }
  return id;
}

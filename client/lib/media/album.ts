import type { RecordData } from '@reef/core/records/kinds';
import type { RecordStore } from '../store/recordStore';

type Dated = Pick<RecordData<'media'>, 'takenAt' | 'createdAt'>;

/** When it was taken, or else when it was added. */
export const shownTime = ({ takenAt, createdAt }: Dated) =>
  takenAt ?? createdAt;

const timeOf = (instant?: string) => (instant ? Date.parse(instant) : 0);

/** A corrected copy comes just before its original. */
export const newestFirst = <T extends Dated & { id: string }>(items: T[]) =>
  items
    .map((item) => ({ item, time: timeOf(shownTime(item)) }))
    .sort(
      (a, b) =>
        b.time - a.time ||
        timeOf(b.item.createdAt) - timeOf(a.item.createdAt) ||
        a.item.id.localeCompare(b.item.id),
    )
    .map(({ item }) => item);

export const readAlbum = async (
  store: RecordStore,
  tankId: string,
  livestockId?: string,
) =>
  newestFirst(
    (await store.list('media', { tankId })).filter((media) =>
      livestockId ? media.livestockId === livestockId : !media.expenseId,
    ),
  );

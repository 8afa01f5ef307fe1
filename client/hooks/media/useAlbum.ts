import { useStoreQuery } from '../store';

interface Dated {
  id: string;
  createdAt?: string;
}

const timeOf = ({ createdAt }: Dated) =>
  createdAt ? Date.parse(createdAt) : 0;

export const newestFirst = (a: Dated, b: Dated) =>
  timeOf(b) - timeOf(a) || a.id.localeCompare(b.id);

/** A tank's photos and videos, or one animal's. */
export const useAlbum = (tankId: string, livestockId?: string) =>
  useStoreQuery(['media'], ['album', tankId, livestockId], async (store) =>
    (await store.list('media', { tankId }))
      .filter((media) =>
        livestockId ? media.livestockId === livestockId : !media.expenseId,
      )
      .sort(newestFirst),
  );

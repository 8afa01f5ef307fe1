import type { Saved } from '@/lib/store/recordStore';
import { newestFirst } from './media';
import { useStoreQuery } from './store';

const isGone = ({ status }: Saved<'livestock'>) => Number(status !== 'alive');

/** The living first, by name. Without a main photo, the newest stands in. */
export const useLivestock = (tankId: string) =>
  useStoreQuery(
    ['livestock', 'media'],
    ['livestock', tankId],
    async (store) => {
      const album = (await store.list('media', { tankId })).sort(newestFirst);
      // Oldest first, so that each animal's newest is the one that stays.
      const newestOf = new Map(
        album.reverse().map(({ id, livestockId }) => [livestockId, id]),
      );
      return (await store.list('livestock', { tankId }))
        .sort((a, b) => isGone(a) - isGone(b) || a.name.localeCompare(b.name))
        .map((animal) => ({
          ...animal,
          coverMediaId: animal.coverMediaId ?? newestOf.get(animal.id),
        }));
    },
  );

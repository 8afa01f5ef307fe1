import type { Saved } from '@/lib/store/recordStore';
import { useAlbum } from './media';
import { useStoreQuery } from './store';

const isGone = ({ status }: Saved<'livestock'>) => Number(status !== 'alive');

/** The living first, by name. */
export const useLivestock = (tankId: string) =>
  useStoreQuery(['livestock'], ['livestock', tankId], async (store) =>
    (await store.list('livestock', { tankId })).sort(
      (a, b) => isGone(a) - isGone(b) || a.name.localeCompare(b.name),
    ),
  );

/** Its main photo. Until it is given one, its newest stands in. */
export function usePortraitId(animal: Saved<'livestock'>) {
  const { id, tankId, coverMediaId, coverRemoved } = animal;
  const album = useAlbum(tankId).data;
  if (coverMediaId || coverRemoved) return coverMediaId;
  return album?.find(({ livestockId }) => livestockId === id)?.id;
}

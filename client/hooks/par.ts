import { newestFirst } from '@/lib/media/album';
import { useStoreQuery } from './store';

export const useParMaps = (tankId: string) =>
  useStoreQuery(['parMap'], ['parMaps', tankId], async (store) =>
    newestFirst(await store.list('parMap', { tankId })),
  );

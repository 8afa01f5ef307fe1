import { newestFirst } from './media';
import { useStoreQuery } from './store';

export const useParMaps = (tankId: string) =>
  useStoreQuery(['parMap'], ['parMaps', tankId], async (store) =>
    (await store.list('parMap', { tankId })).sort(newestFirst),
  );

import { useInfiniteQuery } from '@tanstack/react-query';
import {
  atInstant,
  type HistoryFilter,
  loadHistoryPage,
} from '@/lib/readings/history';
import { useStore, useStoreQuery } from './store';

export const useSeriesHeads = (tankId: string) =>
  useStoreQuery(['reading'], ['seriesHeads', tankId], (store) =>
    store.seriesHeads(tankId),
  );

/** The readings of the test taken at `time`. */
export const useTest = (tankId: string, time: number) =>
  useStoreQuery(['reading'], ['test', tankId, time], (store) =>
    store.readings({ tankId, source: 'manual', ...atInstant(time) }),
  );

/** Pages of history, from the newest that is earlier than `before`. */
export function useHistory(filter: HistoryFilter, before?: number) {
  const store = useStore();
  return useInfiniteQuery({
    queryKey: ['store', 'history', filter, before],
    queryFn: ({ pageParam }) => loadHistoryPage(store, filter, pageParam),
    initialPageParam: before,
    getNextPageParam: (page) => page.before,
    meta: { kinds: ['reading'] },
    staleTime: Infinity,
    // A change rereads every page held, so a list that is left holds none.
    gcTime: 0,
  });
}

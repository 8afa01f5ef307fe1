import { useLocalValue, useStoreQuery } from './store';

/** Oldest first. */
export const useTanks = () =>
  useStoreQuery(['tank'], ['tanks'], async (store) =>
    (await store.list('tank')).sort(
      (a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt),
    ),
  );

export const useTank = (tankId: string | undefined) =>
  useTanks().data?.find(({ id }) => id === tankId);

/** The tank last used on this device, else the first. */
export function useCurrentTank() {
  const tanks = useTanks();
  const [lastUsed, setTankId] = useLocalValue<string>('lastTankId');
  const all = tanks.data ?? [];
  return {
    tanks: all,
    tank: all.find(({ id }) => id === lastUsed.data) ?? all[0],
    setTankId,
    isPending: tanks.isPending || lastUsed.isPending,
  };
}

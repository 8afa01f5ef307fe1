import type { Target } from '@reef/core/parameters/targets';
import { useMemo, useState } from 'react';
import {
  type ChartSeries,
  countInRange,
  loadSeries,
} from '@/lib/charts/loadSeries';
import { rangeOfSpan, type Span } from '@/lib/charts/spans';
import { useClock } from './clock';
import { useLocalValue, useStoreQuery } from './store';

export const useSeriesHeads = (tankId: string) =>
  useStoreQuery(['reading'], ['chartHeads', tankId], (store) =>
    store.seriesHeads(tankId),
  );

/** The span last chosen on this device, which all charts share. */
function useSpan() {
  const [stored, setSpan] = useLocalValue<Span>('chartSpan');
  return [stored.isPending ? undefined : (stored.data ?? 90), setSpan] as const;
}

export const useChartSeries = (
  tankId: string,
  paramKey: string,
  from: number,
) =>
  useStoreQuery(
    ['reading'],
    ['chartSeries', tankId, paramKey, from],
    async (store) => {
      const heads = (await store.seriesHeads(tankId)).filter(
        (head) => head.paramKey === paramKey,
      );
      return Promise.all(
        heads.map((head) => loadSeries(store, tankId, head, from)),
      );
    },
  );

/** `version` names the load that `series` came from. */
export const useCountInRange = (
  tankId: string,
  series: ChartSeries,
  target: Target,
  version: unknown,
) =>
  useStoreQuery(
    [],
    ['countInRange', tankId, series.key, target, version],
    (store) => countInRange(store, tankId, series, target),
  );

/** The stretch of time that a tank's charts, or one parameter's, cover. */
export function useChartRange(tankId: string, paramKey?: string) {
  const shared = useSpan();
  const own = useState<Span>('all');
  const { data } = useSeriesHeads(tankId);
  const heads = useMemo(
    () => data?.filter((head) => !paramKey || head.paramKey === paramKey),
    [data, paramKey],
  );
  // Lab reports come months apart, so what only a lab measures opens on all of them.
  const [span, setSpan] =
    paramKey && heads?.every(({ source }) => source === 'icp') ? own : shared;
  const clock = useClock();
  const range = useMemo(
    () => span && heads && rangeOfSpan(span, heads, clock),
    [span, heads, clock],
  );
  return { span, setSpan, range };
}

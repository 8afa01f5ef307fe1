import { DAY } from '@reef/core/time/zoned';
import { useMemo } from 'react';
import { type CareMark, loadCareMarks } from '@/lib/dosing/careMarks';
import { useStoreQuery } from '../store';

/** The doses of linked products and the water changes, for a chart's span. */
export function useCareMarks(
  tankId: string,
  paramKey: string,
  from: number,
  to: number,
): CareMark[] {
  // Whole days, so that a span that follows the clock isn't read each minute.
  const span = {
    from: Math.floor(from / DAY) * DAY,
    to: (Math.floor(to / DAY) + 1) * DAY,
  };
  const { data } = useStoreQuery(
    ['product', 'doseLog', 'task', 'taskCompletion'],
    ['careMarks', tankId, paramKey, span],
    (store) => loadCareMarks(store, tankId, paramKey, span),
  );
  return useMemo(
    () => data?.filter(({ time }) => time >= from && time <= to) ?? [],
    [data, from, to],
  );
}

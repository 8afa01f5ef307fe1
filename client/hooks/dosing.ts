import { progressToday } from '@reef/core/dosing/plans';
import type { RecordData } from '@reef/core/records/kinds';
import { DAY, startOfLocalDay } from '@reef/core/time/zoned';
import { useMemo } from 'react';
import { type CareMark, loadCareMarks } from '@/lib/dosing/careMarks';
import { loadSupplies } from '@/lib/dosing/supplies';
import { useClock } from './clock';
import { useRecords } from './records';
import { useStoreQuery } from './store';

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

/** Says how far each of a tank's plans has got today, once that is known. */
export function usePlanProgress(tankId: string) {
  const clock = useClock();
  const from = startOfLocalDay(clock.now, 0, clock.timeZone);
  const doses = useRecords('doseLog', { tankId, from }).data;
  return (plan: RecordData<'dosePlan'>) =>
    doses && progressToday(plan, doses, clock);
}

export const useSupplies = () =>
  useStoreQuery(
    ['product', 'dosePlan', 'bottle', 'doseLog'],
    ['supplies'],
    loadSupplies,
  );

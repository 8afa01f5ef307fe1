import { progressToday } from '@reef/core/dosing/plans';
import type { Identified } from '@reef/core/records/kinds';
import { DAY, HOUR, startOfLocalDay } from '@reef/core/time/zoned';
import { useMemo } from 'react';
import { type CareMark, loadCareMarks } from '@/lib/dosing/careMarks';
import { DOSING_KINDS, loadDosing } from '@/lib/dosing/rates';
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
  const plans = useSupplies().data?.plans.map(({ plan }) => plan);
  return (plan: Identified<'dosePlan'>) =>
    doses && plans && progressToday(plan, { plans, doses }, clock);
}

/** Read again each hour, as a pump goes on drawing. */
export const useSupplies = () =>
  useStoreQuery(
    [...DOSING_KINDS, 'bottle'],
    ['supplies', Math.floor(useClock().now / HOUR)],
    loadSupplies,
    { keepPrevious: true },
  );

/** A tank's plans and rates, and its doses since a time. It waits for that time. */
export const useDosing = (tankId: string, from: number | undefined) =>
  useStoreQuery(
    DOSING_KINDS,
    ['dosing', tankId, from],
    (store) => loadDosing(store, tankId, from!),
    { enabled: from !== undefined },
  );

import { progressToday } from '@reef/core/dosing/plans';
import type { Identified } from '@reef/core/records/kinds';
import { HOUR, startOfLocalDay } from '@reef/core/time/zoned';
import { DOSING_KINDS, loadDosing } from '@/lib/dosing/rates';
import { loadSupplies } from '@/lib/dosing/supplies';
import { useClock } from './clock';
import { useRecords } from './records';
import { useStoreQuery } from './store';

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

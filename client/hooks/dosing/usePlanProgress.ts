import { progressToday } from '@reef/core/dosing/plans';
import type { RecordData } from '@reef/core/records/kinds';
import { startOfLocalDay } from '@reef/core/time/zoned';
import { useClock } from '../clock';
import { useRecords } from '../records';

/** Says how far each of a tank's plans has got today, once that is known. */
export function usePlanProgress(tankId: string) {
  const clock = useClock();
  const from = startOfLocalDay(clock.now, 0, clock.timeZone);
  const doses = useRecords('doseLog', { tankId, from }).data;
  return (plan: RecordData<'dosePlan'>) =>
    doses && progressToday(plan, doses, clock);
}

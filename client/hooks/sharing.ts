import { DAY } from '@reef/core/time/zoned';
import { RECENT_DAYS, summariseTank } from '@reef/core/verdict/tankSummary';
import type { Saved } from '@/lib/store/recordStore';
import { useAttention } from './alerts';
import { useSeriesHeads } from './charts';
import { useClock } from './clock';
import { useSupplies } from './dosing';
import { useJournal } from './journal';
import { useSettings } from './settings';

/** Undefined until all that it rests on has been read. */
export function useTankSummary(tank: Saved<'tank'>) {
  const clock = useClock();
  const settings = useSettings();
  const { attention } = useAttention(tank.id);
  const heads = useSeriesHeads(tank.id).data;
  const supplies = useSupplies().data;
  const journal = useJournal(tank.id, clock.now - RECENT_DAYS * DAY, clock.now);
  if (!attention || !heads || !supplies || !journal) return undefined;
  return summariseTank(
    {
      tank,
      loggedSince: Math.min(
        Date.parse(tank.createdAt),
        ...heads.map(({ firstAt }) => firstAt),
      ),
      tracked: attention.tracked,
      plans: supplies.plans.filter(({ plan }) => plan.tankId === tank.id),
      journal: journal.entries,
    },
    settings,
    clock,
  );
}

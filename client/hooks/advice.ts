import { formatMl } from '@reef/core/dosing/amounts';
import { adviseTank } from '@reef/core/dosing/tankAdvice';
import { DAY } from '@reef/core/time/zoned';
import type { Verdict } from '@reef/core/verdict/verdict';
import { useMemo } from 'react';
import { setDailyDose } from '@/lib/dosing/changePlan';
import { confirm } from '@/lib/feedback/confirm';
import { toast } from '@/lib/feedback/toast';
import type { Saved } from '@/lib/store/recordStore';
import { useClock } from './clock';
import { useDosing } from './dosing';
import { useAction, useStore } from './store';
import { useTank } from './tanks';

export function useDoseAdvice(tankId: string, verdict: Verdict) {
  const clock = useClock();
  const volumeLiters = useTank(tankId)?.volumeLiters;
  const oldest = verdict.headline?.history[0]?.time;
  const dosing = useDosing(
    tankId,
    oldest && (Math.floor(oldest / DAY) - 1) * DAY,
  ).data;
  return useMemo(() => {
    if (!dosing || !volumeLiters) return undefined;
    // The clock is up to a minute behind, and so before a change just saved.
    const now = Math.max(clock.now, dosing.readAt);
    const advice = adviseTank(verdict, dosing, volumeLiters, now);
    return advice && { advice, dosing, volumeLiters };
  }, [verdict, dosing, volumeLiters, clock]);
}

interface PlanChange {
  plan: Saved<'dosePlan'>;
  name: string;
  mlPerDay: number;
}

/** Asks first, since the app can change the plan but not the pump. */
export function useUpdatePlan() {
  const store = useStore();
  return useAction(
    async ({ plan, name, mlPerDay }: PlanChange) => {
      const agreed = await confirm({
        title: `Change ${name} to ${formatMl(mlPerDay)} a day?`,
        message: plan.pumped
          ? 'Set your pump to the same amount. It is counted from now.'
          : 'Dose that amount from now on.',
        confirmLabel: 'Change plan',
      });
      return agreed ? setDailyDose(store, plan.id, mlPerDay) : undefined;
    },
    (undo, { name, mlPerDay }) =>
      undo &&
      toast.undoable(`“${name}” is now ${formatMl(mlPerDay)} a day`, () =>
        store.write(undo),
      ),
  );
}

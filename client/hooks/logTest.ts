import {
  describeQuietTest,
  type TestChange,
  testChanges,
} from '@reef/core/parameters/testChanges';
import { type Alert, findingsOf } from '@reef/core/verdict/alerts';
import { useEffect, useEffectEvent, useState } from 'react';
import { hapticTick } from '@/lib/feedback/haptics';
import { toast } from '@/lib/feedback/toast';
import { completionsByTest } from '@/lib/maintenance/completions';
import type { TestEdit } from '@/lib/readings/testEdits';
import type { SeriesHead } from '@/lib/store/recordStore';
import { useAttention } from './alerts';
import type { Draft } from './drafts';
import { useGo } from './navigation';
import { useCatalogue, useTargets } from './parameters';
import { useSettings } from './settings';
import { useAction } from './store';
import { useCurrentTank } from './tanks';
import { useCycleStage, usePlanTest } from './tests';

const restsOn = (alert: Alert, changes: TestChange[]) =>
  findingsOf(alert).some(
    ({ series: { newest, stale } }) =>
      !stale &&
      newest.source === 'manual' &&
      changes.some(
        ({ reading }) =>
          reading.paramKey === newest.paramKey &&
          reading.takenAt === newest.takenAt,
      ),
  );

/**
 * Saves a new test. One that needs attention has an `outcome` to show; any
 * other closes the form with a toast.
 */
export function useLogTest(
  tankId: string,
  heads: SeriesHead[],
  draft: Pick<Draft<object>, 'key' | 'forget'>,
) {
  const go = useGo();
  const catalogue = useCatalogue();
  const settings = useSettings();
  const targetOf = useTargets(tankId);
  const { setTankId } = useCurrentTank();
  const planTest = usePlanTest();
  const { attention, query } = useAttention(tankId);
  const hasCycled = useCycleStage(tankId) === 'finished';

  const lastOf = (key: string) =>
    heads.find(
      ({ paramKey, source }) => paramKey === key && source === 'manual',
    )?.newest;

  const save = useAction(async (edit: TestEdit, store) => {
    const plan = await planTest(edit, store);
    if (!plan) return undefined;
    const done = await completionsByTest(store, plan.writes);
    await store.write([...plan.writes, ...done], draft.key);
    draft.forget();
    setTankId(tankId);
    hapticTick();
    return testChanges(plan.readings, lastOf, catalogue);
  });

  const changes = query.isPending ? undefined : save.data;
  const alerts =
    attention?.alerts.filter((alert) => changes && restsOn(alert, changes)) ??
    [];
  // Settled once: what the keeper does from the outcome must not close it.
  const [ending, setEnding] = useState<'outcome' | 'toast'>();
  if (changes && !ending)
    setEnding(alerts.length > 0 || hasCycled ? 'outcome' : 'toast');

  const close = useEffectEvent(() => {
    go.back();
    toast.success(describeQuietTest(changes ?? [], targetOf, settings), {
      label: 'Verdict',
      onPress: () => go.to('TankDashboard', { tankId }),
    });
  });
  useEffect(() => {
    if (ending === 'toast') close();
  }, [ending]);

  return {
    save: save.mutate,
    isSaving: save.isPending || !!save.data,
    outcome: changes && ending === 'outcome' ? { alerts, changes } : undefined,
  };
}

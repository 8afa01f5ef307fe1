import { alertSettingId } from '@reef/core/records/ids';
import type { Alert } from '@reef/core/verdict/alerts';
import {
  type AlertSetting,
  attentionOf,
  markSeen,
} from '@reef/core/verdict/attention';
import type { Parameter } from '@reef/core/parameters/catalogue';
import { useMemo } from 'react';
import type { Write } from '@/lib/store/recordStore';
import { useClock } from './clock';
import { useRecords, useWrite } from './records';
import { useAction } from './store';
import { useVerdicts } from './verdicts';

/** Every tank's are few, and the shell loads them before any screen. */
export function useAlertSettings(tankId: string | undefined) {
  const { data } = useRecords('alertSetting');
  return useMemo(
    () => data?.filter((setting) => setting.tankId === tankId) ?? [],
    [data, tankId],
  );
}

/** A tank's verdicts, and what they ask of the keeper once `query` has its answer. */
export function useAttention(tankId: string) {
  const judged = useVerdicts(tankId);
  const settings = useAlertSettings(tankId);
  const { now } = useClock();
  const attention = useMemo(
    () => judged.verdicts && attentionOf(judged.verdicts, settings, now),
    [judged.verdicts, settings, now],
  );
  return { ...judged, attention };
}

/** While one can't be read, the tank's values may look better than they are. */
export const useFailingControllers = (tankId: string) =>
  useRecords('controllerLink').data?.filter(
    (link) => link.tankId === tankId && link.status !== 'connected',
  ) ?? [];

const settingWrite = (tankId: string, setting: AlertSetting): Write => ({
  kind: 'alertSetting',
  id: alertSettingId(tankId, setting.paramKey),
  data: { ...setting, tankId },
});

/** Quiets alerts until their next result, or brings them back. */
export const useMarkSeen = (tankId: string) =>
  useAction(({ alerts, seen }: { alerts: Alert[]; seen: boolean }, store) =>
    // Two alerts can share a record, so a second tap waits for the first.
    store.lock('alertSettings', async () => {
      const settings = await store.list('alertSetting', { tankId });
      await store.write(
        markSeen(alerts, seen, settings).map((setting) =>
          settingWrite(tankId, setting),
        ),
      );
    }),
  );

export function useSetTracked(tankId: string) {
  const settings = useAlertSettings(tankId);
  const write = useWrite();
  return ({ key: paramKey, label }: Parameter, tracked: boolean) => {
    const before = settings.find((each) => each.paramKey === paramKey);
    const setTo = (value: boolean) => [
      settingWrite(tankId, { ...before, paramKey, tracked: value }),
    ];
    write.mutate({
      writes: setTo(tracked),
      undo: setTo(!tracked),
      done: `${label} is ${tracked ? 'tracked again' : 'no longer tracked'}`,
    });
  };
}

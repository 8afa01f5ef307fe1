import { useEffect } from 'react';
import { useAction } from '@/hooks/store';
import { recordMissingRates } from '@/lib/dosing/rates';
import { useSyncStatus } from '@/lib/sync/status';

/** After each sync, dates the plans that were changed with no rate recorded. */
export function RateRecorder() {
  const { mutate: record } = useAction((_: void, store) =>
    recordMissingRates(store),
  );
  useEffect(
    () =>
      useSyncStatus.subscribe(({ lastSyncAt }, before) => {
        if (lastSyncAt && lastSyncAt !== before.lastSyncAt) record();
      }),
    [record],
  );
  return null;
}

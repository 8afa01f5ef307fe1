import { useEffect } from 'react';
import { useAction } from '@/hooks/store';
import { recordMissingRates } from '@/lib/dosing/rates';
import { useSyncStatus } from '@/lib/sync/status';

/** After each sync, dates the plans that were changed with no rate recorded. */
export function RateRecorder() {
  const lastSyncAt = useSyncStatus((status) => status.lastSyncAt);
  const { mutate: record } = useAction((_syncedAt: number, store) =>
    recordMissingRates(store),
  );
  useEffect(() => {
    if (lastSyncAt) record(lastSyncAt);
  }, [lastSyncAt, record]);
  return null;
}

import { MINUTE } from '@reef/core/time/zoned';
import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { useIsPremium } from '@/hooks/premium';
import { refreshEveryLink } from '@/lib/controllers/service';
import { useSyncStatus } from '@/lib/sync/status';

/** A glance at another app or tab is not a new opening. */
const REST_MS = 5 * MINUTE;

export function RefreshOnOpen() {
  const isPremium = useIsPremium();
  const online = useSyncStatus((status) => status.online);
  const askedAt = useRef(-Infinity);

  useEffect(() => {
    if (!isPremium || !online) return;
    function refresh() {
      if (Date.now() - askedAt.current < REST_MS) return;
      askedAt.current = Date.now();
      // Nobody asked, so nothing is said: each link shows its own trouble.
      refreshEveryLink().catch(() => (askedAt.current = -Infinity));
    }
    refresh();
    const returns = AppState.addEventListener('change', (state) => {
      if (state === 'active') refresh();
    });
    return () => returns.remove();
  }, [isPremium, online]);

  return null;
}

import { RECORD_KINDS } from '@reef/core/records/kinds';
import {
  type Clock,
  correctedNow,
  correctSystemClock,
  localDate,
  MINUTE,
  systemClock,
} from '@reef/core/time/zoned';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useSyncStatus } from '@/lib/sync/status';
import { useStoreQuery } from './store';

const listeners = new Set<() => void>();
let current = systemClock();

function read() {
  if (
    Math.floor(correctedNow() / MINUTE) !== Math.floor(current.now / MINUTE)
  ) {
    current = systemClock();
  }
  return current;
}

function subscribe(notify: () => void) {
  const timer = setInterval(notify, MINUTE);
  const foreground = AppState.addEventListener('change', notify);
  listeners.add(notify);
  return () => {
    clearInterval(timer);
    foreground.remove();
    listeners.delete(notify);
  };
}

/** Keeps the app's clock on the server's time, as sync last found it. */
export function useServerTime() {
  const query = useStoreQuery(RECORD_KINDS, ['clockOffset'], async (store) => {
    const offset = await store.clockOffset();
    correctSystemClock(offset);
    listeners.forEach((notify) => notify());
    return offset;
  });
  const { refetch } = query;
  useEffect(
    () =>
      useSyncStatus.subscribe((status, was) => {
        if (was.syncing && !status.syncing) void refetch();
      }),
    [refetch],
  );
  return query;
}

/** For display: up to a minute behind. Date records with `nowInstant()`. */
export const useClock = (): Clock => useSyncExternalStore(subscribe, read);

/** The local date, which draws its component again only at midnight. */
export const useToday = () =>
  useSyncExternalStore(subscribe, () => {
    const { now, timeZone } = read();
    return localDate(now, timeZone);
  });

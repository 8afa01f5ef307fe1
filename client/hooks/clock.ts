import {
  type Clock,
  correctedNow,
  correctSystemClock,
  localDate,
  MINUTE,
  systemClock,
} from '@reef/core/time/zoned';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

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

/** Sets the app's clock by the server's, and redraws whatever shows the time. */
export function setClockOffset(offset: number) {
  correctSystemClock(offset);
  listeners.forEach((notify) => notify());
}

/** For display: up to a minute behind. Date records with `nowInstant()`. */
export const useClock = (): Clock => useSyncExternalStore(subscribe, read);

/** The local date, which draws its component again only at midnight. */
export const useToday = () =>
  useSyncExternalStore(subscribe, () => {
    const { now, timeZone } = read();
    return localDate(now, timeZone);
  });

import { type Clock, MINUTE, systemClock } from '@reef/core/time/zoned';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

let current = systemClock();

function read() {
  if (Math.floor(Date.now() / MINUTE) !== Math.floor(current.now / MINUTE)) {
    current = systemClock();
  }
  return current;
}

function subscribe(notify: () => void) {
  const timer = setInterval(notify, MINUTE);
  const foreground = AppState.addEventListener('change', notify);
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}

/** For display: up to a minute behind. Stamp records with `Date.now()`. */
export const useClock = (): Clock => useSyncExternalStore(subscribe, read);

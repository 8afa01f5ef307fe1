import AsyncStorage from '@react-native-async-storage/async-storage';
import { http } from '../api/http';
import { onWakeUp } from '../sync/wakeUps';

const COOKIE_LEFT = 'cookieLeft';
const TIMEOUT_MS = 5_000;

let stopRetrying: (() => void) | undefined;
let retrying: Promise<unknown> | undefined;

const logOut = (refreshToken?: string) =>
  http
    .post(
      '/auth/logout',
      { refreshToken },
      { anonymous: true, timeout: TIMEOUT_MS },
    )
    .then(
      () => true,
      () => false,
    );

/**
 * Ends a session on the server. A token can simply be dropped when that fails,
 * but only the server can clear its cookie, so that is tried until it works.
 */
export async function revoke(refreshToken: string | undefined) {
  if ((await logOut(refreshToken)) || refreshToken) return;
  await AsyncStorage.setItem(COOKIE_LEFT, 'yes');
  stopRetrying ??= onWakeUp(revokeLeftCookie);
}

export function revokeLeftCookie() {
  const attempt = async () => {
    if (!(await AsyncStorage.getItem(COOKIE_LEFT))) return;
    stopRetrying ??= onWakeUp(revokeLeftCookie);
    if (await logOut()) await forgetLeftCookie();
  };
  return (retrying ??= Promise.allSettled([attempt()]).then(
    () => (retrying = undefined),
  ));
}

/** A sign-in replaces the cookie, and that one must stay. */
export async function forgetLeftCookie() {
  stopRetrying?.();
  stopRetrying = undefined;
  await AsyncStorage.removeItem(COOKIE_LEFT);
}

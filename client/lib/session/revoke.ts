import AsyncStorage from '@react-native-async-storage/async-storage';
import { recordId } from '@reef/core/records/fields';
import { http } from '../api/http';
import { onWakeUp } from '../sync/wakeUps';
import type { Keyring } from './keyring';

const COOKIE_LEFT = 'cookieLeft';
const TIMEOUT_MS = 5_000;

let stopRetrying: (() => void) | undefined;
let retrying: Promise<unknown> | undefined;

const logOut = (userId?: string, refreshToken?: string) =>
  http
    .post(
      '/auth/logout',
      { userId, refreshToken },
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
export async function revoke(userId: string, keyring: Keyring) {
  const isRevoked = await logOut(userId, await keyring.refreshToken());
  if (isRevoked || !keyring.hasCookie) return;
  await AsyncStorage.setItem(COOKIE_LEFT, userId);
  stopRetrying ??= onWakeUp(revokeLeftCookie);
}

export function revokeLeftCookie() {
  const attempt = async () => {
    const left = await AsyncStorage.getItem(COOKIE_LEFT);
    if (!left) return;
    stopRetrying ??= onWakeUp(revokeLeftCookie);
    // Version 0.1 noted no id.
    if (await logOut(recordId.safeParse(left).data)) await forgetLeftCookie();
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

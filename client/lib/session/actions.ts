import {
  sessionSchema,
  userSchema,
  type Credentials,
  type User,
} from '@reef/core/account/contract';
import { describeError } from '../api/errors';
import { http, setTokenSource } from '../api/http';
import { loadServerAddress } from '../api/serverAddress';
import { createStore, type DeviceStore } from '../store/createStore';
import { startSync } from '../sync/scheduler';
import type { Keyring } from './keyring';
import { forgetLeftCookie, revoke, revokeLeftCookie } from './revoke';
import { useSession } from './session';
import { createTokenSource, SESSION_ENDED } from './tokens';
import { recall, unlock, vaultProblem } from './vault';

const USER_KEY = 'session/user';

interface Active {
  keyring: Keyring;
  stopSync(): void;
}

interface Ending {
  notice?: string;
  erase?: boolean;
}

let active: Active | undefined;

async function requestSession(path: string, body: object) {
  const { data } = await http.post(path, body, { anonymous: true });
  return sessionSchema.parse(data);
}

function begin(
  keyring: Keyring,
  store: DeviceStore,
  user: User,
  accessToken?: string,
) {
  const isCurrent = () => active?.keyring === keyring;
  setTokenSource(
    createTokenSource({
      userId: user.id,
      accessToken,
      refresh: () =>
        keyring.storage.lock('refresh', async () => {
          if (!isCurrent()) throw new Error(SESSION_ENDED);
          const refreshToken = await keyring.refreshToken();
          const next = await requestSession('/auth/refresh', { refreshToken });
          if (isCurrent()) await keyring.keepRefreshToken(next.refreshToken);
          return next;
        }),
      onRefused: () => void (isCurrent() && end({ notice: SESSION_ENDED })),
    }),
  );
  keyring.onSignOut?.(() => void (isCurrent() && end()));
  useSession.setState({ status: 'signedIn', user, store }, true);
  active = { keyring, stopSync: startSync(store, http, refreshUser) };
}

async function end({ notice, erase }: Ending = {}) {
  if (!active) return;
  const { keyring, stopSync } = active;
  active = undefined;
  stopSync();
  setTokenSource(undefined);
  await keyring.forget();
  useSession.setState({ status: 'signedOut', notice }, true);
  const { storage } = keyring;
  await storage.lock('records', erase ? storage.erase : storage.close);
}

async function enter(path: string, credentials: Credentials) {
  const problem = vaultProblem();
  if (problem) throw new Error(problem);
  await revokeLeftCookie();
  const session = await requestSession(path, credentials);
  await forgetLeftCookie();
  await end();
  const keyring = await unlock(session, credentials.remember ?? false);
  const store = createStore(keyring.storage);
  await cacheUser(store, session.user);
  begin(keyring, store, session.user, session.accessToken);
}

/** The cache only serves offline starts, so a full disk must not stop sign-in. */
const cacheUser = (store: Pick<DeviceStore, 'setLocal'>, user: User) =>
  Promise.allSettled([store.setLocal(USER_KEY, user)]);

/** Opens the remembered account, if any, without waiting for the network. */
export async function resumeSession() {
  if (active) return;
  let notice = vaultProblem();
  try {
    await loadServerAddress();
    void revokeLeftCookie();
    const keyring = notice ? undefined : await recall();
    if (keyring) {
      const store = createStore(keyring.storage);
      const user = await store.getLocal<User>(USER_KEY);
      if (user) return begin(keyring, store, user);
      await keyring.storage.close();
    }
  } catch (error) {
    notice = `Your records could not be opened. ${describeError(error)}`;
  }
  useSession.setState({ status: 'signedOut', notice }, true);
}

export const signIn = (credentials: Credentials) =>
  enter('/auth/login', credentials);

export const signUp = (credentials: Credentials) =>
  enter('/auth/signup', credentials);

/** Works offline too. The records stay, sealed, unless `erase` is set. */
export async function signOut(options?: Ending) {
  if (!active) return;
  const { keyring } = active;
  await revoke(await keyring.refreshToken());
  if (active?.keyring !== keyring) return;
  keyring.announceSignOut?.();
  await end(options);
}

export async function setUser(user: User) {
  const { user: known, store } = useSession.getState();
  if (!store || known?.id !== user.id) return;
  if (JSON.stringify(known) === JSON.stringify(user)) return;
  useSession.setState({ user });
  await cacheUser(store, user);
}

export async function refreshUser() {
  const { user: before } = useSession.getState();
  const user = userSchema.parse((await http.get('/account')).data);
  // A purchase that finished meanwhile is newer than this answer.
  if (useSession.getState().user === before) await setUser(user);
}

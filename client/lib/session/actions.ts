import {
  sessionSchema,
  userSchema,
  type Credentials,
  type User,
} from '@reef/core/account/contract';
import { describeError } from '../api/errors';
import { http, setTokenSource } from '../api/http';
import { loadServerAddress, requireServerAddress } from '../api/serverAddress';
import { useQuestion } from '../feedback/confirm';
import { toast } from '../feedback/toast';
import type { DeviceStore } from '../store/createStore';
import { useSyncStatus } from '../sync/status';
import { noteSynced, recallLastSync, watchSync } from '../sync/watch';
import { deviceId } from './deviceId';
import { type Ending, endingOf } from './endings';
import type { KeptCopy, Keyring } from './keyring';
import { loadStoreAndSync } from './loadStoreAndSync';
import { forgetLeftCookie, revoke, revokeLeftCookie } from './revoke';
import { useSession } from './session';
import { createTokenSource, NO_TOKENS, SESSION_ENDED } from './tokens';
import { followUnsent, markUnsent, unsentNotice } from './unsent';
import { keptCopies, recall, unlock, vaultProblem } from './vault';

const USER_KEY = 'session/user';

interface Active {
  keyring: Keyring;
  userId: string;
  stops: (() => void)[];
  /** The keeper is signing out, so a refusal is no news. */
  isLeaving?: boolean;
}

let active: Active | undefined;

async function requestSession(path: string, body: object) {
  const { data } = await http.post(
    path,
    { ...body, deviceId: await deviceId() },
    { anonymous: true },
  );
  return sessionSchema.parse(data);
}

async function begin(
  keyring: Keyring,
  store: DeviceStore,
  user: User,
  accessToken?: string,
) {
  const { startSync } = await loadStoreAndSync();
  const earlierSyncAt = await recallLastSync(store);
  const userId = user.id;
  const isCurrent = () => active?.keyring === keyring;
  setTokenSource(
    createTokenSource({
      userId,
      accessToken,
      refresh: () =>
        keyring.storage.lock('refresh', async () => {
          if (!isCurrent()) throw new Error(SESSION_ENDED);
          const refreshToken = await keyring.refreshToken();
          const next = await requestSession('/auth/refresh', { refreshToken });
          if (isCurrent() && next.user.id === userId)
            await keyring.keepRefreshToken(next.refreshToken);
          return next;
        }),
      onRefused: (ended) =>
        void (isCurrent() && !active?.isLeaving && end(endingOf(ended))),
    }),
  );
  keyring.onSignOut?.(() => void (isCurrent() && end()));
  useSession.setState({ status: 'signedIn', user, store }, true);
  const stopSync = startSync(store, http, refreshUser);
  useSyncStatus.setState({ earlierSyncAt });
  active = {
    keyring,
    userId,
    stops: [followUnsent(userId), watchSync(store), stopSync],
  };
}

async function showSignIn(notice?: string) {
  const copies = await keptCopies().catch(() => []);
  if (copies.length === 0)
    notice ??= await unsentNotice().catch(() => undefined);
  useSession.setState({ status: 'signedOut', notice, copies }, true);
}

async function end({ notice, records = 'sealed' }: Ending = {}) {
  if (!active) return;
  const { keyring, userId, stops } = active;
  active = undefined;
  stops.forEach((stop) => stop());
  setTokenSource(undefined);
  // An Undo or an open question would act on a store that is closed.
  toast.dismiss();
  useQuestion.getState().open?.answer(false);
  const email = useSession.getState().user?.email ?? '';
  if (records === 'readable') await keyring.keepCopy({ id: userId, email });
  if (records === 'doomed' || records === 'erased')
    await markUnsent(userId, false);
  await keyring.forget();
  await showSignIn(notice);
  const { storage } = keyring;
  await storage.lock(
    'records',
    records === 'erased' ? storage.erase : storage.close,
  );
}

async function enter(path: string, credentials: Credentials, isNew = false) {
  const problem = vaultProblem();
  if (problem) throw new Error(problem);
  requireServerAddress();
  await revokeLeftCookie();
  const [session, { createStore }] = await Promise.all([
    requestSession(path, credentials),
    loadStoreAndSync(),
  ]);
  await forgetLeftCookie();
  await end();
  const keyring = await unlock(session, credentials.remember ?? false);
  await keyring.dropCopy();
  const store = createStore(keyring.storage);
  await cacheUser(store, session.user);
  // A new account has nothing to wait for.
  if (isNew) await noteSynced(store, Date.now());
  await begin(keyring, store, session.user, session.accessToken);
}

/** The cache only serves offline starts, so a full disk must not stop sign-in. */
const cacheUser = (store: Pick<DeviceStore, 'setLocal'>, user: User) =>
  Promise.allSettled([store.setLocal(USER_KEY, user)]);

/** Opens the remembered account, if any, without waiting for the network. */
export async function resumeSession(onRemembered?: () => void) {
  if (active) return;
  let notice = vaultProblem();
  try {
    await loadServerAddress();
    void revokeLeftCookie();
    const keyring = notice ? undefined : await recall();
    if (keyring) {
      onRemembered?.();
      const { createStore } = await loadStoreAndSync();
      const store = createStore(keyring.storage);
      const user = await store.getLocal<User>(USER_KEY);
      if (user) return await begin(keyring, store, user);
      await keyring.storage.close();
    }
  } catch (error) {
    notice = `Your records could not be opened. ${describeError(error)}`;
  }
  await showSignIn(notice);
}

export const signIn = (credentials: Credentials) =>
  enter('/auth/login', credentials);

export const signUp = (credentials: Credentials) =>
  enter('/auth/signup', credentials, true);

export async function openCopy({ owner, open }: KeptCopy) {
  const { createStore } = await loadStoreAndSync();
  const keyring = await open();
  const store = createStore(keyring.storage);
  const user = await store.getLocal<User>(USER_KEY);
  setTokenSource(NO_TOKENS);
  active = { keyring, userId: owner.id, stops: [] };
  useSession.setState({ status: 'signedIn', user, store, isCopy: true }, true);
}

export async function eraseCopy({ owner, open }: KeptCopy) {
  const keyring = await open();
  await keyring.dropCopy();
  active = { keyring, userId: owner.id, stops: [] };
  await end({ records: 'erased' });
}

/** Works offline too. The records stay, sealed, unless the ending says otherwise. */
export async function signOut(ending?: Ending) {
  if (!active) return;
  const { keyring, userId } = active;
  // First, or another tab could take the revoked session for a lost one.
  keyring.announceSignOut?.();
  active.isLeaving = true;
  if (!useSession.getState().isCopy) await revoke(userId, keyring);
  if (active?.keyring === keyring) await end(ending);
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

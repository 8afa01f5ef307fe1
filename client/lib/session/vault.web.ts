import type { Session } from '@reef/core/account/contract';
import { openDB, type IDBPDatabase } from 'idb';
import { openIndexedDbStorage } from '../store/adapters/indexedDb';
import type { KeptCopy, Keyring, Owner } from './keyring';

interface Access {
  storeName: string;
  key: CryptoKey;
}

interface Copy {
  owner: Owner;
  access: Access;
  isFleeting?: boolean;
}

const TABLE = 'remembered';
const ACCESS = 'access';
const COPY = 'copy/';

/** Without “Keep me signed in”, no key is ever stored. */
const fleetingCopies = new Map<string, Copy>();

async function withVault<T>(work: (db: IDBPDatabase) => Promise<T>) {
  const db = await openDB('reef-vault', 1, {
    upgrade: (fresh) => void fresh.createObjectStore(TABLE),
  });
  return work(db).finally(() => db.close());
}

const rememberedAccess = () =>
  withVault<Access | undefined>((db) => db.get(TABLE, ACCESS));

const forgetAccess = () => withVault((db) => db.delete(TABLE, ACCESS));

/** Named after the key too: under another key, its contents could not be read. */
async function accessFor({ user, storeKey }: Session): Promise<Access> {
  const bytes = Uint8Array.from(atob(storeKey), (char) => char.charCodeAt(0));
  const [print] = new Uint32Array(await crypto.subtle.digest('SHA-256', bytes));
  const key = await crypto.subtle.importKey('raw', bytes, 'AES-GCM', false, [
    'encrypt',
    'decrypt',
  ]);
  return { storeName: `reef-${user.id}-${print}`, key };
}

/**
 * Has the browser save every chunk and font, or check for a new release. It
 * waits for a sign-in, so that a visitor downloads no more than the first page.
 */
function keepAppOffline() {
  // The development server has no service worker, and private windows may not.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  navigator.serviceWorker.register('/sw.js').catch((error: unknown) => {
    console.warn('The app will not open offline.', error);
  });
}

async function open(
  access: Access,
  hasCookie: boolean,
  refreshToken?: string,
): Promise<Keyring> {
  const { storeName, key } = access;
  const storage = await openIndexedDbStorage(storeName, key);
  keepAppOffline();
  const tabs = new BroadcastChannel(`${storeName}/signOut`);
  const isRemembered = async () =>
    (await rememberedAccess())?.storeName === storeName;
  return {
    storage,
    hasCookie,
    // Held beside the cookie, which a sign-in in another tab may replace.
    refreshToken: async () => refreshToken,
    async keepRefreshToken(token) {
      refreshToken = token;
    },
    async keepCopy(owner) {
      if (await isRemembered()) {
        await withVault((db) =>
          db.put(TABLE, { owner, access }, COPY + storeName),
        );
      } else fleetingCopies.set(storeName, { owner, access, isFleeting: true });
    },
    async dropCopy() {
      fleetingCopies.delete(storeName);
      await withVault((db) => db.delete(TABLE, COPY + storeName));
    },
    async forget() {
      tabs.close();
      if (await isRemembered()) await forgetAccess();
    },
    announceSignOut: () => tabs.postMessage(null),
    onSignOut: (listener) => tabs.addEventListener('message', listener),
  };
}

export const vaultProblem = () =>
  isSecureContext
    ? undefined
    : 'This address needs HTTPS: without it, a browser cannot encrypt your records.';

export async function unlock(session: Session, remember: boolean) {
  const access = await accessFor(session);
  // Firefox asks the keeper, so the answer is not waited for.
  void navigator.storage.persist();
  if (!remember) {
    await forgetAccess();
    return open(access, false, session.refreshToken);
  }
  await withVault((db) => db.put(TABLE, access, ACCESS));
  return open(access, true, session.refreshToken);
}

export async function recall() {
  const access = await rememberedAccess();
  return access && open(access, true);
}

export async function keptCopies(): Promise<KeptCopy[]> {
  const stored = await withVault<Copy[]>((db) =>
    db.getAll(TABLE, IDBKeyRange.bound(COPY, `${COPY}\uffff`)),
  );
  const copies = new Map(fleetingCopies);
  for (const copy of stored) copies.set(copy.access.storeName, copy);
  return [...copies.values()].map(({ access, ...copy }) => ({
    ...copy,
    open: () => open(access, false),
  }));
}

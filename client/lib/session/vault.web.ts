import type { Session } from '@reef/core/account/contract';
import { openDB, type IDBPDatabase } from 'idb';
import { openIndexedDbStorage } from '../store/adapters/indexedDb';
import type { Keyring } from './keyring';
import { keepAppOffline } from './offlineCopy';

interface Access {
  storeName: string;
  key: CryptoKey;
}

const TABLE = 'remembered';
const ACCESS = 'access';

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

/** Without a refresh token in memory, the session rests on the cookie. */
async function open(access: Access, refreshToken?: string): Promise<Keyring> {
  const storage = await openIndexedDbStorage(access.storeName, access.key);
  keepAppOffline();
  const tabs = new BroadcastChannel(`${access.storeName}/signOut`);
  return {
    storage,
    refreshToken: async () => refreshToken,
    async keepRefreshToken(token) {
      if (refreshToken) refreshToken = token;
    },
    async forget() {
      tabs.close();
      const remembered = await rememberedAccess();
      if (remembered?.storeName === access.storeName) await forgetAccess();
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
    return open(access, session.refreshToken);
  }
  await withVault((db) => db.put(TABLE, access, ACCESS));
  return open(access);
}

export async function recall() {
  const access = await rememberedAccess();
  return access && open(access);
}

import type { Session } from '@reef/core/account/contract';
import { getRandomBytes } from 'expo-crypto';
import { File } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import {
  defaultDatabaseDirectory,
  deleteDatabaseAsync,
  openDatabaseAsync,
} from 'expo-sqlite';
import { openSqliteStorage } from '../store/adapters/sqlite';
import type { KeptCopy, Keyring, Owner } from './keyring';

const ACCOUNT = 'account';
const COPIES = 'copies';
const REFRESH_TOKEN = 'refreshToken';

// Sync may still be running when the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

const load = async (name: string) =>
  (await SecureStore.getItemAsync(name, OPTIONS)) ?? undefined;

const keep = (name: string, value: string) =>
  SecureStore.setItemAsync(name, value, OPTIONS);

const randomHex = (length: number) =>
  Array.from(getRandomBytes(length), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');

/** A new key gets a new file: a phone's backup may bring one back without it. */
async function databaseOf(userId: string) {
  const name = `database.${userId}`;
  const known = await load(name);
  if (known) return JSON.parse(known) as { key: string; file: string };
  const fresh = { key: randomHex(32), file: `records-${randomHex(8)}.db` };
  await keep(name, JSON.stringify(fresh));
  return fresh;
}

const copyOwners = async () =>
  JSON.parse((await load(COPIES)) ?? '[]') as Owner[];

async function listCopy(userId: string, owner?: Owner) {
  const others = (await copyOwners()).filter(({ id }) => id !== userId);
  await keep(COPIES, JSON.stringify(others.concat(owner ?? [])));
}

async function open(userId: string): Promise<Keyring> {
  const { key, file } = await databaseOf(userId);
  const db = await openDatabaseAsync(file, { useNewConnection: true });
  return {
    storage: await openSqliteStorage(db, key, () => deleteDatabaseAsync(file)),
    refreshToken: () => load(REFRESH_TOKEN),
    keepRefreshToken: (token) => keep(REFRESH_TOKEN, token),
    keepCopy: (owner) => listCopy(userId, owner),
    dropCopy: () => listCopy(userId),
    async forget() {
      await SecureStore.deleteItemAsync(ACCOUNT, OPTIONS);
      await SecureStore.deleteItemAsync(REFRESH_TOKEN, OPTIONS);
    },
  };
}

/** Why this device can't keep records, if it can't. */
export const vaultProblem = (): string | undefined => undefined;

/** A phone always stays signed in. */
export async function unlock(session: Session, _remember: boolean) {
  const keyring = await open(session.user.id);
  await keyring.keepRefreshToken(session.refreshToken);
  await keep(ACCOUNT, session.user.id);
  return keyring;
}

export async function recall() {
  const userId = await load(ACCOUNT);
  return userId ? open(userId) : undefined;
}

/** The keychain outlives an uninstall on iOS, and the files do not. */
export async function keptCopies() {
  const copies: KeptCopy[] = [];
  for (const owner of await copyOwners()) {
    const { file } = await databaseOf(owner.id);
    if (new File(`file://${defaultDatabaseDirectory}`, file).exists)
      copies.push({ owner, open: () => open(owner.id) });
  }
  return copies;
}

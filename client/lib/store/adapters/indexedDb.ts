import { deleteDB, openDB } from 'idb';
import type { Storage, StoredValue } from '../storage';

interface Sealed {
  iv: Uint8Array<ArrayBuffer>;
  cipherText: ArrayBuffer;
  isText: boolean;
}

const TABLE = 'entries';
const GROUP = 256;
const encoder = new TextEncoder();
const decoder = new TextDecoder();

/** The entry's key is authenticated, so that values can't be swapped about. */
const gcm = (key: string, iv: Sealed['iv']) => ({
  name: 'AES-GCM',
  iv,
  additionalData: encoder.encode(key),
});

/** A group at a time, so that a large import does not freeze the page. */
async function inGroups<T, R>(items: T[], work: (item: T) => Promise<R>) {
  const results: R[] = [];
  for (let start = 0; start < items.length; start += GROUP) {
    const group = items.slice(start, start + GROUP);
    results.push(...(await Promise.all(group.map(work))));
  }
  return results;
}

export async function openIndexedDbStorage(
  name: string,
  secret: CryptoKey,
): Promise<Storage> {
  const db = await openDB(name, 1, {
    upgrade: (fresh) => void fresh.createObjectStore(TABLE),
    blocking: () => db.close(),
  });
  const channel = new BroadcastChannel(name);

  async function seal(key: string, value: StoredValue): Promise<Sealed> {
    const iv = crypto.getRandomValues(new Uint8Array(12));
    const isText = typeof value === 'string';
    const bytes = (isText ? encoder.encode(value) : value) as BufferSource;
    const cipherText = await crypto.subtle.encrypt(gcm(key, iv), secret, bytes);
    return { iv, cipherText, isText };
  }

  async function unseal(key: string, { iv, cipherText, isText }: Sealed) {
    const bytes = await crypto.subtle.decrypt(gcm(key, iv), secret, cipherText);
    return isText ? decoder.decode(bytes) : new Uint8Array(bytes);
  }

  async function close() {
    channel.close();
    db.close();
  }

  return {
    read(keys) {
      const { store } = db.transaction(TABLE);
      return Promise.all(
        keys.map(async (key) => {
          const sealed: Sealed | undefined = await store.get(key);
          return sealed && unseal(key, sealed);
        }),
      );
    },
    async commit(entries) {
      // Awaiting WebCrypto would close the transaction, so sealing comes first.
      const sealed = await inGroups([...entries], async ([key, value]) => ({
        key,
        value: value === undefined ? undefined : await seal(key, value),
      }));
      const tx = db.transaction(TABLE, 'readwrite', { durability: 'strict' });
      const requests = inGroups(sealed, async ({ key, value }) => {
        try {
          await (value ? tx.store.put(value, key) : tx.store.delete(key));
        } catch (error) {
          // A request that throws at once leaves the others to commit.
          if (!tx.error) tx.abort();
          throw error;
        }
      });
      await Promise.all([requests, tx.done]);
    },
    lock: async (lock, work) =>
      await navigator.locks.request(`${name}/${lock}`, work),
    announce: (kinds) => channel.postMessage(kinds),
    listen: (listener) =>
      channel.addEventListener('message', ({ data }) => listener(data)),
    close,
    erase: () => close().then(() => deleteDB(name)),
  };
}

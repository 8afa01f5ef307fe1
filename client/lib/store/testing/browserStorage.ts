import 'fake-indexeddb/auto';
import { openIndexedDbStorage } from '../adapters/indexedDb';
import { createLocalLocks } from '../localLocks';

// Node has WebCrypto and BroadcastChannel, but no Web Locks.
Object.defineProperty(globalThis, 'navigator', {
  configurable: true,
  value: { locks: { request: createLocalLocks() } },
});

export async function openBrowserStorage(name: string, keyByte = 1) {
  const bytes = new Uint8Array(32).fill(keyByte);
  const key = await crypto.subtle.importKey('raw', bytes, 'AES-GCM', false, [
    'encrypt',
    'decrypt',
  ]);
  return openIndexedDbStorage(name, key);
}

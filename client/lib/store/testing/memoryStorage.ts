import { createLocalLocks } from '../localLocks';
import type { Storage } from '../storage';

export function createMemoryStorage(values = new Map()): Storage {
  return {
    lock: createLocalLocks(),
    read: async (keys) => keys.map((key) => values.get(key)),
    async commit(entries) {
      for (const [key, value] of entries) {
        if (value === undefined) values.delete(key);
        else values.set(key, value);
      }
    },
    close: async () => {},
    erase: async () => values.clear(),
  };
}

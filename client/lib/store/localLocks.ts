import type { Storage } from './storage';

/** Named locks for a platform with a single JavaScript context. */
export function createLocalLocks(): Storage['lock'] {
  const tails = new Map<string, Promise<unknown>>();
  return (name, work) => {
    const result = (tails.get(name) ?? Promise.resolve()).then(work);
    tails.set(name, Promise.allSettled([result]));
    return result;
  };
}

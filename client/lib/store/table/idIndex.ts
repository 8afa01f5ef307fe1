import { groupBy } from '@reef/core/groupBy';
import type { Transaction } from './transaction';

/**
 * Says where an id has been stored. A pointer is some 13 characters and is never
 * removed, so the caller checks it. A key for each id would make a large import
 * take minutes in IndexedDB.
 */
export interface Pointer {
  id: string;
  partition: number;
  day: number;
}

const BUCKETS = Array.from({ length: 512 }, (_, number) => `ids/${number}`);

/** FNV-1a with a seed. Stored data depends on it. */
export function hashId(id: string, seed: number) {
  let hash = 0x811c9dc5 ^ seed;
  for (let index = 0; index < id.length; index++) {
    hash = Math.imul(hash ^ id.charCodeAt(index), 0x01000193);
  }
  return (hash ^ (hash >>> 15)) >>> 2;
}

const bucketOf = (id: string) => BUCKETS[hashId(id, 1) % BUCKETS.length]!;

const tagOf = (id: string) => `${hashId(id, 2).toString(36).padStart(6, '0')}:`;

export async function readPointers(tx: Transaction, ids: string[]) {
  const buckets = [...groupBy(ids, bucketOf)];
  const texts = await tx.getMany<string>(buckets.map(([key]) => key));
  const pointers: Pointer[] = [];
  buckets.forEach(([, members], index) => {
    const text = texts[index];
    if (!text) return;
    for (const id of members) {
      const tag = tagOf(id);
      let start = text.indexOf(tag);
      while (start >= 0) {
        const end = text.indexOf(' ', start);
        const [partition, day] = text.slice(start + tag.length, end).split('.');
        pointers.push({
          id,
          partition: parseInt(partition!, 36),
          day: parseInt(day!, 36),
        });
        start = text.indexOf(tag, end);
      }
    }
  });
  return pointers;
}

export async function addPointers(tx: Transaction, pointers: Pointer[]) {
  const buckets = [...groupBy(pointers, ({ id }) => bucketOf(id))];
  const texts = await tx.getMany<string>(buckets.map(([key]) => key));
  buckets.forEach(([key, members], index) => {
    const added = members.map(
      ({ id, partition, day }) =>
        `${tagOf(id)}${partition.toString(36)}.${day.toString(36)} `,
    );
    tx.set(key, (texts[index] ?? '') + added.join(''));
  });
}

import type { RecordKind } from '@reef/core/records/kinds';

export type StoredValue = string | Uint8Array;

/** All that a platform supplies: one account's encrypted keys and values. */
export interface Storage {
  read(keys: string[]): Promise<(StoredValue | undefined)[]>;
  /** Stores every entry durably, or none. `undefined` removes a key. */
  commit(entries: Map<string, StoredValue | undefined>): Promise<void>;
  /** Runs `work` while nobody else, in any tab, holds the named lock. */
  lock<T>(name: string, work: () => Promise<T>): Promise<T>;
  /** Tells the other tabs, where there are any, what has changed. */
  announce?(kinds: RecordKind[]): void;
  listen?(listener: (kinds: RecordKind[]) => void): void;
  close(): Promise<void>;
  /** Closes the storage and removes it from the device. */
  erase(): Promise<void>;
}

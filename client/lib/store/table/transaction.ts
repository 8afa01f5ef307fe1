import { notSaved } from '../errors';
import { letScreenRespond } from '../pace';
import type { Storage, StoredValue } from '../storage';

const BUSY_MS = 100;

/** JSON values read through a cache, with changes held back until `commit`. */
export class Transaction {
  private readonly values = new Map<string, unknown>();
  private readonly changed = new Set<string>();
  private readonly loading = new Map<string, Promise<void>>();

  constructor(private readonly storage: Storage) {}

  private async load(keys: string[]) {
    const texts = await this.storage.read(keys);
    keys.forEach((key, index) => {
      const text = texts[index];
      if (this.values.has(key)) return;
      this.values.set(key, text && JSON.parse(text as string));
    });
  }

  async getMany<T>(keys: string[]) {
    const missing = [...new Set(keys)].filter((key) => !this.values.has(key));
    const unasked = missing.filter((key) => !this.loading.has(key));
    if (unasked.length > 0) {
      const loaded = this.load(unasked);
      for (const key of unasked) this.loading.set(key, loaded);
    }
    await Promise.all(new Set(missing.map((key) => this.loading.get(key))));
    return keys.map((key) => this.values.get(key) as T | undefined);
  }

  async get<T>(key: string) {
    const [value] = await this.getMany<T>([key]);
    return value;
  }

  set(key: string, value: unknown) {
    this.values.set(key, value);
    this.changed.add(key);
  }

  async commit() {
    const entries = new Map<string, StoredValue | undefined>();
    let busySince = Date.now();
    for (const key of this.changed) {
      entries.set(key, JSON.stringify(this.values.get(key)));
      if (entries.size % 500 === 0 && Date.now() - busySince > BUSY_MS) {
        await letScreenRespond();
        busySince = Date.now();
      }
    }
    if (entries.size > 0) await save(this.storage, entries);
  }
}

export async function save(
  storage: Storage,
  entries: Map<string, StoredValue | undefined>,
) {
  try {
    await storage.commit(entries);
  } catch (cause) {
    throw notSaved(cause);
  }
}

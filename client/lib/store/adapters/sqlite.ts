import type { SQLiteBindValue } from 'expo-sqlite';
import { StoreError } from '../errors';
import { createLocalLocks } from '../localLocks';
import type { Storage, StoredValue } from '../storage';

/** The part of expo-sqlite's database that the adapter uses. */
interface SqliteConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SQLiteBindValue[]): Promise<unknown>;
  getAllAsync<T>(sql: string, params: SQLiteBindValue[]): Promise<T[]>;
  closeAsync(): Promise<void>;
}

const ROWS_PER_STATEMENT = 128;
const IN_KEYS = 'key IN (SELECT value FROM json_each(?))';

export async function openSqliteStorage(
  db: SqliteConnection,
  hexKey: string,
  removeFile: () => Promise<void>,
): Promise<Storage> {
  await db.execAsync(`PRAGMA key = "x'${hexKey}'"`);
  if ((await db.getAllAsync('PRAGMA cipher_version', [])).length === 0) {
    await db.closeAsync();
    throw new StoreError(
      "This build can't encrypt your records. Use one with SQLCipher; Expo Go has none.",
    );
  }
  await db.execAsync(`
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = FULL;
    CREATE TABLE IF NOT EXISTS entries (key TEXT PRIMARY KEY, value NOT NULL);
  `);

  // One connection, taken in turns: expo-sqlite's exclusive transactions open a
  // second one, which has no key.
  const lock = createLocalLocks();
  const inTurn = <T>(work: () => Promise<T>) => lock('connection', work);
  const close = () => inTurn(() => db.closeAsync());

  async function writeAll(entries: [string, StoredValue | undefined][]) {
    const removed = entries.filter(([, value]) => value === undefined);
    const kept = entries.filter(([, value]) => value !== undefined);
    await db.runAsync(`DELETE FROM entries WHERE ${IN_KEYS}`, [
      JSON.stringify(removed.map(([key]) => key)),
    ]);
    while (kept.length > 0) {
      const rows = kept.splice(0, ROWS_PER_STATEMENT);
      await db.runAsync(
        `INSERT INTO entries VALUES ${rows.map(() => '(?, ?)').join()}
         ON CONFLICT (key) DO UPDATE SET value = excluded.value`,
        rows.flat() as StoredValue[],
      );
    }
  }

  return {
    lock,
    close,
    erase: () => close().then(removeFile),
    read: (keys) =>
      inTurn(async () => {
        const rows = await db.getAllAsync<{ key: string; value: StoredValue }>(
          `SELECT key, value FROM entries WHERE ${IN_KEYS}`,
          [JSON.stringify(keys)],
        );
        const values = new Map(rows.map(({ key, value }) => [key, value]));
        return keys.map((key) => values.get(key));
      }),
    commit: (entries) =>
      inTurn(async () => {
        await db.execAsync('BEGIN IMMEDIATE');
        try {
          await writeAll([...entries]);
          await db.execAsync('COMMIT');
        } catch (error) {
          // On a full disk SQLite has rolled back already, and this one fails.
          await Promise.allSettled([db.execAsync('ROLLBACK')]);
          throw error;
        }
      }),
  };
}

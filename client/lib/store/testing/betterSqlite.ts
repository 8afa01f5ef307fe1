import Database from 'better-sqlite3';
import { rm } from 'node:fs/promises';
import { openSqliteStorage } from '../adapters/sqlite';

/** better-sqlite3 behind expo-sqlite's calls. It has no SQLCipher. */
export function connect(file: string, { claimsCipher = true } = {}) {
  const db = new Database(file);
  return {
    db,
    execAsync: async (sql) => void db.exec(sql),
    runAsync: async (sql, params) => db.prepare(sql).run(params),
    async getAllAsync(sql, params) {
      if (sql !== 'PRAGMA cipher_version') return db.prepare(sql).all(params);
      return claimsCipher ? [{ cipher_version: 'stand-in' }] : [];
    },
    closeAsync: async () => void db.close(),
  };
}

export const openSqliteFile = (file: string, connection = connect(file)) =>
  openSqliteStorage(connection, '00'.repeat(32), () => rm(file));

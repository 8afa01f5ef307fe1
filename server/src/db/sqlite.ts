import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  sql,
} from 'kysely';
import { OperatorError } from '../app/operatorError';
import type { Database } from './tables';

class Driver extends SqliteDriver {
  constructor(private readonly database: Sqlite.Database) {
    super({ database });
  }

  /** Waits for a command in another process, instead of failing midway. */
  override async beginTransaction(connection: DatabaseConnection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }

  /** A full disk rolls back by itself, and a second rollback would hide why. */
  override async rollbackTransaction(connection: DatabaseConnection) {
    if (this.database.inTransaction) {
      await super.rollbackTransaction(connection);
    }
  }
}

/** Makes a migration that is cut off leave nothing behind. */
class Adapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

export function sqliteDialect(file: string) {
  const database = new Sqlite(file, { timeout: 30_000 });
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  database.pragma('secure_delete = ON');
  return Object.assign(new SqliteDialect({ database }), {
    createDriver: () => new Driver(database),
    createAdapter: () => new Adapter(),
  });
}

export async function checkIntegrity(db: Database) {
  const finding = await sql<{ quick_check: string }>`pragma quick_check(1)`
    .execute(db)
    .then(
      ({ rows }) => rows[0]?.quick_check,
      (error: Error) => error.message,
    );
  if (finding !== 'ok')
    throw new OperatorError(`The database is damaged: ${finding}`);
}

import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  sql,
  type SqliteDatabase,
} from 'kysely';
import { OperatorError } from '../app/operatorError';
import type { Database } from './tables';

const BUSY_TIMEOUT_MS = 30_000;
const KEPT_STATEMENTS = 64;

/** Kysely prepares every query afresh, which costs more than most take to run. */
function reusingStatements(database: Sqlite.Database): SqliteDatabase {
  const recent = new Map<string, Sqlite.Statement>();
  return {
    close: () => database.close(),
    prepare(text) {
      const statement = recent.get(text) ?? database.prepare(text);
      recent.delete(text);
      recent.set(text, statement);
      if (recent.size > KEPT_STATEMENTS)
        recent.delete(recent.keys().next().value!);
      return statement;
    },
  };
}

class Driver extends SqliteDriver {
  constructor(private readonly database: Sqlite.Database) {
    super({ database: reusingStatements(database) });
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
  const database = new Sqlite(file, { timeout: BUSY_TIMEOUT_MS });
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  database.pragma('secure_delete = ON');
  // Ids are random, so a large push touches most of an account's index. These
  // keep it from copying those pages to a temporary file and a checkpoint too.
  database.pragma('temp_store = MEMORY');
  database.pragma('wal_autocheckpoint = 8000');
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

/** The write-ahead log holds replaced pages, and so deleted records, until then. */
export const emptyWriteAheadLog = (db: Database) =>
  db.connection().execute(async (connection) => {
    const pragma = (text: string) =>
      sql.raw(`pragma ${text}`).execute(connection);
    // Waiting for a backup to finish would stop every request.
    await pragma('busy_timeout = 0');
    try {
      await pragma('wal_checkpoint(truncate)');
    } finally {
      await pragma(`busy_timeout = ${BUSY_TIMEOUT_MS}`);
    }
  });

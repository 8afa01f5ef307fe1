import { existsSync } from 'node:fs';
import type { FastifyBaseLogger } from 'fastify';
import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { OperatorError } from '../app/operatorError';
import type { Config } from '../config/config';
import { sqliteDialect } from './sqlite';
import type { Database, Tables } from './tables';

function postgresDialect(connectionString: string, log: FastifyBaseLogger) {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: 30_000,
  });
  // Without listeners, a restart of PostgreSQL would end this process.
  pool.on('connect', (client) =>
    client.on('error', (err) => log.warn({ err }, 'Lost a connection')),
  );
  pool.on('error', () => undefined);
  return new PostgresDialect({ pool });
}

/** Only `serve` makes a database: an empty one would be in a restore's way. */
export function requireDatabase({ databaseUrl, databaseFile }: Config) {
  if (databaseUrl || existsSync(databaseFile)) return;
  throw new OperatorError(
    `There is no database at ${databaseFile}. Set DATA_DIR as the server has it.`,
  );
}

export async function connect(
  { databaseUrl, databaseFile }: Config,
  log: FastifyBaseLogger,
): Promise<Database> {
  try {
    const db = new Kysely<Tables>({
      dialect: databaseUrl
        ? postgresDialect(databaseUrl, log)
        : sqliteDialect(databaseFile),
    });
    await sql`select 1`.execute(db);
    return db;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      `Can't open the database at ${databaseUrl ? 'DATABASE_URL' : databaseFile}: ${message || code}`,
    );
  }
}

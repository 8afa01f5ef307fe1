import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { sql } from 'kysely';
import type { Context } from '../app/context';
import { createLog } from '../app/log';
import { OperatorError } from '../app/operatorError';
import type { Config } from '../config/config';
import { connect } from '../db/connect';
import { removeMeta, settleMeta } from '../db/meta';
import type { Database } from '../db/tables';
import { moveIntoPlace } from './files';

/** Opens a database as whichever version left it, without migrating it. */
export async function withDatabase<T>(
  config: Config,
  action: (db: Database) => Promise<T>,
) {
  const db = await connect(config, createLog(config));
  try {
    const tables = await db.introspection.getTables();
    if (!tables.some(({ name }) => name === 'accounts')) {
      throw new OperatorError(
        'The database has no accounts. To restore with DATABASE_URL, run pg_restore first.',
      );
    }
    return await action(db);
  } finally {
    await db.destroy();
  }
}

/** SQLite would play a log that a killed run left into the next file. */
export async function removeDatabase(file: string) {
  for (const end of ['-journal', '-wal', '-shm', ''])
    await rm(file + end, { force: true });
}

/**
 * A copy lacks whatever happened after it was made. Without the epoch, every
 * cursor expires, and devices send all that they hold.
 */
export async function markAsCopy(db: Database) {
  await removeMeta(db, 'epoch');
  await settleMeta(db, 'copy', 'yes');
}

/** The copy is marked, so it is safe to serve even if put back by hand. */
export async function copyDatabase(
  { config, db }: Pick<Context, 'config' | 'db'>,
  target: string,
) {
  const draft = `${target}.${process.pid}.part`;
  try {
    await removeDatabase(draft);
    await sql`vacuum into ${draft}`.execute(db);
    await withDatabase({ ...config, databaseFile: draft }, markAsCopy);
    await moveIntoPlace(draft, target);
  } catch (error) {
    throw new OperatorError(
      `Can't copy the database to ${target}: ${(error as Error).message}`,
    );
  } finally {
    await removeDatabase(draft);
  }
}

/** Tells the subjects, once, that the server now runs on a copy. */
export const adoptIfCopy = (context: Context) =>
  context.db.transaction().execute(async (db) => {
    if (!(await removeMeta(db, 'copy'))) return;
    for (const subject of context.subjects)
      await subject.onRestore?.({ ...context, db });
  });

/** It is there from a restore's first write until its last. */
export const restoreDraft = (config: Config) =>
  `${config.databaseFile}.restoring`;

export function refuseUnfinishedRestore(config: Config) {
  const draft = restoreDraft(config);
  if (!existsSync(draft)) return;
  throw new OperatorError(
    `A restore into ${config.dataDir} did not finish. Run it again, or delete ${draft} to start without it.`,
  );
}

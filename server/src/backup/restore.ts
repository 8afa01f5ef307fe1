import { existsSync } from 'node:fs';
import { copyFile, mkdir, rename, rm } from 'node:fs/promises';
import { createLog } from '../app/log';
import { OperatorError } from '../app/operatorError';
import type { Config } from '../config/config';
import {
  findMasterKey,
  keepMasterKey,
  loadMasterKey,
} from '../crypto/masterKey';
import { connect } from '../db/connect';
import { checkIntegrity } from '../db/sqlite';
import { endEpoch } from '../sync/cursor';
import { copyMissingFiles } from './copyFiles';
import { backupPaths, readManifest } from './manifest';

/** Checks that the key fits the data, and makes devices send all they have. */
async function adopt(config: Config, masterKey: Buffer) {
  const db = await connect(config, createLog(config));
  try {
    const tables = await db.introspection.getTables();
    if (!tables.some(({ name }) => name === 'accounts')) {
      throw new OperatorError(
        'The database has no accounts. With DATABASE_URL, run pg_restore first.',
      );
    }
    if (!config.databaseUrl) await checkIntegrity(db);
    await loadMasterKey(db, {
      ...config,
      masterKey: masterKey.toString('base64'),
    });
    await endEpoch(db);
  } finally {
    await db.destroy();
  }
}

/** Returns when the backup was made. It never replaces a database or a key. */
export async function restore(
  config: Config,
  folder: string,
  passphrase: string,
) {
  const { masterKey, embeddedDatabase, createdAt } = await readManifest(
    folder,
    passphrase,
  );
  if (embeddedDatabase === !!config.databaseUrl) {
    throw new OperatorError(
      embeddedDatabase
        ? 'This backup holds the embedded database. Unset DATABASE_URL.'
        : 'This backup is of a PostgreSQL server. Set DATABASE_URL.',
    );
  }
  const existing = ['', '-wal'].some((end) =>
    existsSync(config.databaseFile + end),
  );
  if (embeddedDatabase && existing) {
    throw new OperatorError(
      `${config.dataDir} already holds a database. Move it away, or set DATA_DIR to an empty folder.`,
    );
  }
  const currentKey = await findMasterKey(config);
  if (currentKey && !currentKey.equals(masterKey)) {
    throw new OperatorError(
      `Another master key is in place. Unset MASTER_KEY, and move ${config.masterKeyFile} away if it exists.`,
    );
  }

  const paths = backupPaths(folder);
  const draft = `${config.databaseFile}.restoring`;
  await mkdir(config.dataDir, { recursive: true, mode: 0o700 });
  try {
    if (embeddedDatabase) await copyFile(paths.database, draft);
    await adopt({ ...config, databaseFile: draft }, masterKey);
    await copyMissingFiles(paths.media, config.mediaDir);
    if (!currentKey) await keepMasterKey(config, masterKey);
    if (embeddedDatabase) await rename(draft, config.databaseFile);
  } finally {
    await rm(draft, { force: true });
  }
  return createdAt;
}

import { existsSync } from 'node:fs';
import { copyFile, mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { counted } from '@reef/core/verdict/wording';
import { OperatorError } from '../app/operatorError';
import type { Config } from '../config/config';
import {
  findMasterKey,
  keepMasterKey,
  loadMasterKey,
} from '../crypto/masterKey';
import { checkIntegrity } from '../db/sqlite';
import { checkFiles, findDamage, unlistedMedia } from './check';
import {
  markAsCopy,
  removeDatabase,
  restoreDraft,
  withDatabase,
} from './databaseCopy';
import { copyWhole, moveIntoPlace } from './files';
import { DATABASE, readManifest, type Manifest } from './manifest';

const NAMED_AT_MOST = 10;

async function requireEmptyMachine(config: Config, manifest: Manifest) {
  if (manifest.embeddedDatabase === !!config.databaseUrl) {
    throw new OperatorError(
      manifest.embeddedDatabase
        ? 'This backup holds the embedded database. Unset DATABASE_URL.'
        : 'This backup is of a PostgreSQL server. Set DATABASE_URL.',
    );
  }
  const existing = ['', '-wal'].some((end) =>
    existsSync(config.databaseFile + end),
  );
  if (manifest.embeddedDatabase && existing) {
    throw new OperatorError(
      `${config.dataDir} already holds a database. Move it away, or set DATA_DIR to an empty folder.`,
    );
  }
  const currentKey = await findMasterKey(config);
  if (currentKey && !currentKey.equals(manifest.masterKey)) {
    throw new OperatorError(
      `Another master key is in place. Unset MASTER_KEY, and move ${config.masterKeyFile} away if it exists.`,
    );
  }
}

/** With PostgreSQL the draft is empty, and only shows a restore under way. */
async function draftDatabase(
  draft: string,
  folder: string,
  { embeddedDatabase, files }: Manifest,
) {
  await removeDatabase(draft);
  if (!embeddedDatabase) return writeFile(draft, '');
  const listed = files?.find(({ path }) => path === DATABASE);
  const damage = await findDamage(folder, listed ?? { path: DATABASE });
  if (damage)
    throw new OperatorError(`The backup is damaged: ${DATABASE} ${damage}.`);
  await copyFile(join(folder, DATABASE), draft);
}

/** Checks the database, its key and the media, and sorts the media's files. */
const examine = (
  config: Config,
  folder: string,
  { files, masterKey }: Manifest,
  skipDamaged: boolean,
) =>
  withDatabase(config, async (db) => {
    if (!config.databaseUrl) await checkIntegrity(db);
    await loadMasterKey(db, {
      ...config,
      masterKey: masterKey.toString('base64'),
    });
    const { whole, damaged } = await checkFiles(
      folder,
      files?.filter(({ path }) => path !== DATABASE) ??
        (await unlistedMedia(db, folder)),
    );
    if (damaged.length > 0 && !skipDamaged) {
      throw new OperatorError(
        [
          `The backup is damaged in ${counted(damaged.length, 'file')}, so nothing was restored.`,
          ...damaged.slice(0, NAMED_AT_MOST),
          'Use another backup, or add --skip-damaged to restore all but these.',
        ].join('\n'),
      );
    }
    await markAsCopy(db);
    return { whole, damaged };
  });

/**
 * Never replaces a database or a key. The database takes its place last, so a
 * restore that was stopped can be run again.
 */
export async function restore(
  config: Config,
  folder: string,
  passphrase: string,
  { skipDamaged = false } = {},
) {
  const manifest = await readManifest(folder, passphrase);
  await requireEmptyMachine(config, manifest);

  const draft = restoreDraft(config);
  await mkdir(config.dataDir, { recursive: true, mode: 0o700 });
  const { whole, damaged } = await draftDatabase(draft, folder, manifest)
    .then(() =>
      examine(
        { ...config, databaseFile: draft },
        folder,
        manifest,
        skipDamaged,
      ),
    )
    .catch(async (error: unknown) => {
      await removeDatabase(draft);
      throw error;
    });
  for (const path of whole)
    await copyWhole(join(folder, path), join(config.dataDir, path));
  if (!config.masterKey) await keepMasterKey(config, manifest.masterKey);
  if (manifest.embeddedDatabase)
    await moveIntoPlace(draft, config.databaseFile);
  else await rm(draft);
  return { madeAt: manifest.createdAt, skipped: damaged };
}

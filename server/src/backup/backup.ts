import { mkdir, readdir } from 'node:fs/promises';
import { sep } from 'node:path';
import { sql } from 'kysely';
import type { Context } from '../app/context';
import { OperatorError } from '../app/operatorError';
import { findMasterKey } from '../crypto/masterKey';
import { copyMissingFiles } from './copyFiles';
import { backupPaths, writeManifest } from './manifest';

export async function backUp(
  { db, config }: Context,
  folder: string,
  passphrase: string,
) {
  if ((folder + sep).startsWith(config.mediaDir + sep)) {
    throw new OperatorError("A backup can't go inside the media folder.");
  }
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if ((await readdir(folder)).length) {
    throw new OperatorError(
      `${folder} is not empty. Give each backup a new folder.`,
    );
  }
  const paths = backupPaths(folder);
  const embeddedDatabase = !config.databaseUrl;
  // Before and after, for files deleted or added around the database's copy.
  await copyMissingFiles(config.mediaDir, paths.media);
  if (embeddedDatabase) await sql`vacuum into ${paths.database}`.execute(db);
  await copyMissingFiles(config.mediaDir, paths.media);
  // Last, so that a backup that was cut off is never taken for a whole one.
  await writeManifest(folder, passphrase, {
    masterKey: (await findMasterKey(config))!,
    embeddedDatabase,
  });
}

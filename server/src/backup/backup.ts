import { existsSync } from 'node:fs';
import { mkdir, readdir } from 'node:fs/promises';
import { join, sep } from 'node:path';
import { OperatorError } from '../app/operatorError';
import type { Config } from '../config/config';
import { findMasterKey, loadMasterKey } from '../crypto/masterKey';
import { INCOMING } from '../media/folders';
import { copyDatabase, withDatabase } from './databaseCopy';
import { copyWhole, fingerprint, listFiles, unlessGone } from './files';
import { DATABASE, MEDIA, writeManifest } from './manifest';

async function copyNewMedia({ dataDir }: Config, folder: string) {
  for (const path of await listFiles(dataDir, MEDIA)) {
    const [source, target] = [join(dataDir, path), join(folder, path)];
    if (path.startsWith(`${MEDIA}/${INCOMING}/`) || existsSync(target))
      continue;
    await copyWhole(source, target).catch(unlessGone(source));
  }
}

/** Changes nothing in the server's data, whichever version wrote it. */
export async function backUp(
  config: Config,
  folder: string,
  passphrase: string,
) {
  if ((folder + sep).startsWith(config.mediaDir + sep)) {
    throw new OperatorError("A backup can't go inside the media folder.");
  }
  const embeddedDatabase = !config.databaseUrl;
  await withDatabase(config, async (db) => {
    await loadMasterKey(db, config);
    await mkdir(folder, { recursive: true, mode: 0o700 });
    if ((await readdir(folder)).length) {
      throw new OperatorError(
        `${folder} is not empty. Give each backup a new folder.`,
      );
    }
    // Before and after, for files deleted or added around the database's copy.
    await copyNewMedia(config, folder);
    if (embeddedDatabase)
      await copyDatabase({ config, db }, join(folder, DATABASE));
    await copyNewMedia(config, folder);
  });

  const paths = await listFiles(folder, MEDIA);
  if (embeddedDatabase) paths.push(DATABASE);
  const files = [];
  for (const path of paths)
    files.push({ path, ...(await fingerprint(join(folder, path))) });
  // Last, so that a backup that was cut off is never taken for a whole one.
  await writeManifest(folder, passphrase, {
    masterKey: (await findMasterKey(config))!,
    embeddedDatabase,
    files,
  });
}

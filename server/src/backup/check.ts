import { existsSync } from 'node:fs';
import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Database } from '../db/tables';
import { sealedSize } from '../media/sealedFile';
import { fingerprint, listFiles } from './files';
import { MEDIA, type ListedFile } from './manifest';

/** A listed file, or one of which less is known. */
type Expected = Pick<ListedFile, 'path'> & Partial<ListedFile>;

/** Undefined for a file that is whole. */
export async function findDamage(folder: string, expected: Expected) {
  const path = join(folder, expected.path);
  if (!existsSync(path)) return 'is missing';
  const { size } = await stat(path);
  const { bytes = size, sha256 } = expected;
  if (size !== bytes) return `has ${size} bytes of ${bytes}`;
  if (sha256 && sha256 !== (await fingerprint(path)).sha256)
    return 'has changed';
  return undefined;
}

/** Version 0.1 listed no files, but its database knows each original's size. */
export async function unlistedMedia(db: Database, folder: string) {
  const expected = new Map<string, Expected>();
  for (const path of await listFiles(folder, MEDIA))
    expected.set(path, { path });
  const originals = await db
    .selectFrom('mediaFiles')
    .select(['accountId', 'id', 'bytes'])
    .execute();
  for (const { accountId, id, bytes } of originals) {
    const path = `${MEDIA}/${accountId}/${id}.original`;
    expected.set(path, { path, bytes: sealedSize(bytes) });
  }
  return [...expected.values()];
}

export async function checkFiles(folder: string, files: Expected[]) {
  const whole: string[] = [];
  const damaged: string[] = [];
  for (const file of files) {
    const damage = await findDamage(folder, file);
    if (damage) damaged.push(`${file.path} ${damage}`);
    else whole.push(file.path);
  }
  return { whole, damaged };
}

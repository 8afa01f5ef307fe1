import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { copyFile, mkdir, readdir, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { flush } from '../app/flush';

/** The server may remove a file or a folder at any moment of a backup. */
export const unlessGone = (source: string) => (error: unknown) => {
  if (existsSync(source)) throw error;
  return [];
};

/** Paths from `root`, with forward slashes on every system. */
export async function listFiles(
  root: string,
  folder: string,
): Promise<string[]> {
  const path = join(root, folder);
  const entries = await readdir(path, { withFileTypes: true }).catch(
    unlessGone(path),
  );
  const lists = [];
  for (const entry of entries) {
    const inner = `${folder}/${entry.name}`;
    lists.push(entry.isDirectory() ? await listFiles(root, inner) : [inner]);
  }
  return lists.flat();
}

export async function fingerprint(path: string) {
  const hash = createHash('sha256');
  let bytes = 0;
  for await (const piece of createReadStream(path) as AsyncIterable<Buffer>) {
    hash.update(piece);
    bytes += piece.length;
  }
  return { bytes, sha256: hash.digest('hex') };
}

export async function moveIntoPlace(draft: string, target: string) {
  await flush(draft);
  await rename(draft, target);
  await flush(dirname(target));
}

/** However it is stopped, `target` is never part of a file. */
export async function copyWhole(source: string, target: string) {
  const draft = `${target}.part`;
  await mkdir(dirname(target), { recursive: true, mode: 0o700 });
  try {
    await copyFile(source, draft);
    await moveIntoPlace(draft, target);
  } finally {
    await rm(draft, { force: true });
  }
}

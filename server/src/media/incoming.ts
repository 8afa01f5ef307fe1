import { randomBytes, randomUUID } from 'node:crypto';
import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Context } from '../app/context';
import { KEY_BYTES } from '../crypto/sealingKey';
import { incomingFolder } from './folders';

export const ABANDONED_AFTER_MS = 6 * 3_600_000;

export interface IncomingFile {
  path: string;
  key: Buffer;
}

/** Lends out places to write, and clears whatever is still in them after. */
export async function withIncomingFiles<T>(
  context: Context,
  work: (newFile: () => IncomingFile) => Promise<T>,
) {
  const folder = incomingFolder(context);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const paths: string[] = [];
  try {
    return await work(() => {
      const path = join(folder, randomUUID());
      paths.push(path);
      return { path, key: randomBytes(KEY_BYTES) };
    });
  } finally {
    await Promise.all(paths.map((path) => rm(path, { force: true })));
  }
}

/** Clears what a process left when it was killed during an upload. */
export async function sweepIncoming(context: Context) {
  const folder = incomingFolder(context);
  for (const name of await readdir(folder).catch(() => [])) {
    const path = join(folder, name);
    const written = (await stat(path).catch(() => undefined))?.mtimeMs;
    if (written && context.now() - written > ABANDONED_AFTER_MS) {
      await rm(path, { force: true });
    }
  }
}

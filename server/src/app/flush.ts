import { open } from 'node:fs/promises';

/** Makes a file's bytes, or a folder's renames, safe from a power cut. */
export async function flush(path: string) {
  if (process.platform === 'win32') return;
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

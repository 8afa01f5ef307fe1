import { existsSync } from 'node:fs';
import { copyFile, mkdir, readdir } from 'node:fs/promises';
import { join } from 'node:path';

/** Unlike `fs.cp`, it carries on when the server removes a file meanwhile. */
export async function copyMissingFiles(from: string, to: string) {
  const unlessGone = (source: string) => (error: unknown) => {
    if (existsSync(source)) throw error;
    return [];
  };
  await mkdir(to, { recursive: true, mode: 0o700 });
  const entries = await readdir(from, { withFileTypes: true }).catch(
    unlessGone(from),
  );
  for (const entry of entries) {
    const [source, target] = [join(from, entry.name), join(to, entry.name)];
    if (entry.isDirectory()) await copyMissingFiles(source, target);
    else if (!existsSync(target))
      await copyFile(source, target).catch(unlessGone(source));
  }
}

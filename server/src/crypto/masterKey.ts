import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { OperatorError } from '../app/operatorError';
import type { Config } from '../config/config';
import { readMeta, settleMeta } from '../db/meta';
import type { Database } from '../db/tables';
import { KEY_BYTES, SealingKey } from './sealingKey';

const sourceOf = (config: Config) =>
  config.masterKey ? 'MASTER_KEY' : config.masterKeyFile;

export async function findMasterKey(config: Config) {
  if (!config.masterKey && !existsSync(config.masterKeyFile)) return undefined;
  const text = config.masterKey ?? (await readFile(config.masterKeyFile));
  const bytes = Buffer.from(text.toString().trim(), 'base64');
  if (bytes.length === KEY_BYTES) return bytes;
  throw new OperatorError(
    `The master key in ${sourceOf(config)} must be 32 bytes in base64. "openssl rand -base64 32" makes one.`,
  );
}

/** Never replaces a key: of two processes that start together, one wins. */
export async function keepMasterKey({ masterKeyFile }: Config, bytes: Buffer) {
  await mkdir(dirname(masterKeyFile), { recursive: true, mode: 0o700 });
  const draft = `${masterKeyFile}.${randomUUID()}`;
  try {
    await writeFile(draft, `${bytes.toString('base64')}\n`, {
      mode: 0o600,
      flush: true,
    });
    await link(draft, masterKeyFile);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EEXIST') throw error;
  } finally {
    await rm(draft, { force: true });
  }
}

export async function loadMasterKey(
  db: Database,
  config: Config,
): Promise<SealingKey> {
  const bytes = await findMasterKey(config);
  if (!bytes) {
    if (await readMeta(db, 'keyCheck')) {
      throw new OperatorError(
        `The master key for the existing data is missing. Set MASTER_KEY, or put the key back in ${config.masterKeyFile}.`,
      );
    }
    await keepMasterKey(config, randomBytes(KEY_BYTES));
    return loadMasterKey(db, config);
  }
  const key = new SealingKey(bytes);
  const check = key.derive('key check').toString('base64');
  if ((await settleMeta(db, 'keyCheck', check)) === check) return key;
  throw new OperatorError(
    `The master key in ${sourceOf(config)} is wrong: the existing data was sealed with another. Set MASTER_KEY to that one.`,
  );
}

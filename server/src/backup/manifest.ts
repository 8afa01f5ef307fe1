import { randomBytes } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { hashRaw } from '@node-rs/argon2';
import * as z from 'zod';
import { OperatorError } from '../app/operatorError';
import { SealingKey } from '../crypto/sealingKey';

const MANIFEST = 'backup.json';
/** These two are named alike in a backup and in the data folder. */
export const DATABASE = 'reef.sqlite';
export const MEDIA = 'media';

const fileSchema = z.object({
  path: z.string().refine((path) => !path.split(/[/\\]/).includes('..')),
  bytes: z.int(),
  sha256: z.string(),
});

export type ListedFile = z.infer<typeof fileSchema>;

const manifestSchema = z.object({
  format: z.literal(1),
  createdAt: z.string(),
  embeddedDatabase: z.boolean(),
  salt: z.base64(),
  wrappedKey: z.base64(),
  /** Version 0.1 neither writes nor minds this, so it can restore ours too. */
  files: z.array(fileSchema).optional(),
});

const KEY_LABEL = 'master key';

/** Costlier than a sign-in, as a stolen backup can be guessed at freely. */
const wrappingKey = async (passphrase: string, salt: Buffer) =>
  new SealingKey(
    await hashRaw(passphrase.normalize(), {
      salt,
      memoryCost: 64 * 1024,
      timeCost: 3,
      parallelism: 1,
    }),
  );

export async function writeManifest(
  folder: string,
  passphrase: string,
  contents: {
    masterKey: Buffer;
    embeddedDatabase: boolean;
    files: ListedFile[];
  },
) {
  const salt = randomBytes(16);
  const key = await wrappingKey(passphrase, salt);
  const manifest: z.infer<typeof manifestSchema> = {
    format: 1,
    createdAt: new Date().toISOString(),
    embeddedDatabase: contents.embeddedDatabase,
    salt: salt.toString('base64'),
    wrappedKey: key.seal(contents.masterKey, KEY_LABEL).toString('base64'),
    files: contents.files,
  };
  await writeFile(join(folder, MANIFEST), JSON.stringify(manifest, null, 2), {
    flush: true,
  });
}

export async function readManifest(folder: string, passphrase: string) {
  const manifest = await readFile(join(folder, MANIFEST), 'utf8')
    .then((text) => manifestSchema.parse(JSON.parse(text)))
    .catch(() => {
      throw new OperatorError(
        `${folder} is not a complete backup: its backup.json is missing or damaged.`,
      );
    });
  const key = await wrappingKey(
    passphrase,
    Buffer.from(manifest.salt, 'base64'),
  );
  try {
    const wrapped = Buffer.from(manifest.wrappedKey, 'base64');
    return { ...manifest, masterKey: key.unseal(wrapped, KEY_LABEL) };
  } catch {
    throw new OperatorError('The passphrase is wrong for this backup.');
  }
}

export type Manifest = Awaited<ReturnType<typeof readManifest>>;

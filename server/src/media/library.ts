import { mkdir, rename, rm } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { JPEG } from '@reef/core/media/formats';
import { withAccount } from '../accounts/withAccount';
import type { Account, AccountTransaction, Context } from '../app/context';
import { flush } from '../app/flush';
import { HttpError } from '../http/errors';
import { wasDeleted } from '../records/read';
import { accountFolder, mediaPath, VARIANTS, type Variant } from './folders';
import type { Upload } from './receive';
import { admitToRoom, roomFor } from './room';
import { openSealed } from './sealedFile';

/** Each file has its own key, so deleting the row makes it unreadable. */
interface Description extends Pick<Upload, 'mimeType' | 'sha256'> {
  keys: Partial<Record<Variant, string>>;
}

const labelOf = (id: string) => `media ${id}`;

async function describe({ db }: Context, account: Account, id: string) {
  const row = await db
    .selectFrom('mediaFiles')
    .select(['sealed', 'bytes'])
    .where((is) => is.and({ accountId: account.id, id }))
    .executeTakeFirst();
  if (!row) return undefined;
  const { sealed, bytes } = row;
  return { ...account.key.unsealJson<Description>(sealed, labelOf(id)), bytes };
}

/** Whether the id is stored, but its files can't be read to their ends. */
async function isDamaged(context: Context, account: Account, id: string) {
  if (!(await describe(context, account, id))) return false;
  try {
    for (const variant of VARIANTS) {
      const file = await openMedia(context, account, id, variant);
      if (file) await finished(Readable.from(file.read()).resume());
    }
    return false;
  } catch {
    return true;
  }
}

/**
 * The same file again repairs a damaged one, and otherwise changes nothing.
 * Another under its id is refused.
 */
export async function storeUpload(
  context: Context,
  account: Account,
  upload: Upload,
) {
  const needsRepair = await isDamaged(context, account, upload.id);
  await withAccount(context, account, async (transaction) => {
    const { id, bytes, thumbnailBytes, mimeType, sha256 } = upload;
    const pathOf = (variant: Variant) =>
      mediaPath(context, account, id, variant);
    if (await wasDeleted(transaction, account, id)) {
      throw new HttpError(410, 'deleted', 'This photo or video was deleted');
    }
    const stored = await describe(transaction, account, id);
    if (stored && stored.sha256 !== sha256) {
      throw new HttpError(409, 'id_taken', 'Another file has this id');
    }
    if (stored && !needsRepair) return;
    admitToRoom(bytes, await roomFor(transaction, account, id));

    const folder = accountFolder(context, account);
    await mkdir(folder, { recursive: true, mode: 0o700 });
    const description: Description = { mimeType, sha256, keys: {} };
    for (const variant of VARIANTS) {
      const file = upload.files[variant];
      if (!file) continue;
      await rename(file.path, pathOf(variant));
      description.keys[variant] = file.key.toString('base64');
    }
    await flush(folder);
    const sealed = account.key.sealJson(description, labelOf(id));
    await transaction.db
      .insertInto('mediaFiles')
      .values({ accountId: account.id, id, bytes, thumbnailBytes, sealed })
      .onConflict((conflict) =>
        conflict
          .columns(['accountId', 'id'])
          .doUpdateSet({ sealed, thumbnailBytes }),
      )
      .execute();
  });
}

/** Undefined for the thumbnail of a video that came without one. */
export async function openMedia(
  context: Context,
  account: Account,
  id: string,
  variant: Variant,
) {
  const missing = new HttpError(404, 'not_found', 'No such photo or video');
  const stored = await describe(context, account, id);
  if (!stored) throw missing;
  const key = stored.keys[variant];
  if (!key) return undefined;
  const file = await openSealed(
    mediaPath(context, account, id, variant),
    Buffer.from(key, 'base64'),
  ).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ENOENT' ? missing : error;
  });
  if (variant === 'original' && file.size !== stored.bytes) throw missing;
  const { mimeType } = variant === 'original' ? stored : JPEG;
  return { ...file, mimeType };
}

export async function removeMedia(
  transaction: AccountTransaction,
  ids: string[],
) {
  const { db, account } = transaction;
  const removed = await db
    .deleteFrom('mediaFiles')
    .where('accountId', '=', account.id)
    .where('id', 'in', ids)
    .returning('id')
    .execute();
  const paths = removed.flatMap(({ id }) =>
    VARIANTS.map((variant) => mediaPath(transaction, account, id, variant)),
  );
  transaction.afterCommit(() =>
    Promise.all(paths.map((path) => rm(path, { force: true }))),
  );
}

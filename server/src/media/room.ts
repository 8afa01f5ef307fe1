import { LIMITS } from '@reef/core/limits';
import type { Account, Context } from '../app/context';
import { HttpError } from '../http/errors';

/** Each takes room on the disk, however small it is. */
export const MOST_FILES = 100_000;

/** The bytes left for a file. Its own don't count, so it can be sent again. */
export async function roomFor({ db }: Context, account: Account, id: string) {
  const { used, files } = await db
    .selectFrom('mediaFiles')
    .select((row) => [
      row.fn.sum(row('bytes', '+', row.ref('thumbnailBytes'))).as('used'),
      row.fn.countAll().as('files'),
    ])
    .where('accountId', '=', account.id)
    .where('id', '!=', id)
    .executeTakeFirstOrThrow();
  if (Number(files) >= MOST_FILES) return 0;
  return LIMITS.accountMediaBytes - Number(used);
}

export function admitToRoom(bytes: number, room: number) {
  if (bytes <= room) return;
  throw new HttpError(
    413,
    'media_full',
    `An account holds at most ${LIMITS.accountMediaBytes / 2 ** 30} GB of photos and videos, in ${MOST_FILES.toLocaleString('en')} files. Delete some to make room.`,
  );
}

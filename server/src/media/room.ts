import { LIMITS } from '@reef/core/limits';
import type { Account, Context } from '../app/context';
import { HttpError } from '../http/errors';

/** The bytes left for a file. Its own don't count, so it can be sent again. */
export async function roomFor({ db }: Context, account: Account, id: string) {
  const { used } = await db
    .selectFrom('mediaFiles')
    .select(({ fn }) => fn.sum('bytes').as('used'))
    .where('accountId', '=', account.id)
    .where('id', '!=', id)
    .executeTakeFirstOrThrow();
  return LIMITS.accountMediaBytes - Number(used);
}

export function admitToRoom(bytes: number, room: number) {
  if (bytes <= room) return;
  throw new HttpError(
    413,
    'media_full',
    `An account holds at most ${LIMITS.accountMediaBytes / 2 ** 30} GB of photos and videos. Delete some to make room.`,
  );
}

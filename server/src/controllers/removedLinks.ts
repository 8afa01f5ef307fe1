import type { Feed, NewLink } from '@reef/core/controllers/contract';
import { sharesSensor } from '@reef/core/controllers/feeds';
import type { AccountTransaction } from '../app/context';
import type { Link } from './links';
import type { Progress } from './progress';

const MOST_REMEMBERED = 20;

/** What lets a link that is added again carry on its series. No sign-in. */
interface RemovedLink {
  id: string;
  revision: number;
  provider: string;
  feeds?: Feed[];
  progress: Record<string, Progress>;
}

const labelOf = (id: string) => `removed controller ${id}`;

export async function rememberLink(
  { db, account, now }: AccountTransaction,
  { id, revision, record, secrets }: Link,
) {
  const { provider, feeds, tankId } = record;
  const { progress } = secrets;
  const removed: RemovedLink = { id, revision, provider, feeds, progress };
  const sealed = account.key.sealJson(removed, labelOf(id));
  await db
    .insertInto('removedControllers')
    .values({
      id,
      accountId: account.id,
      tankId: tankId.toLowerCase(),
      removedAt: now(),
      sealed,
    })
    .execute();
  const latest = db
    .selectFrom('removedControllers')
    .select('id')
    .where('accountId', '=', account.id)
    .orderBy('removedAt', 'desc')
    .limit(MOST_REMEMBERED);
  await db
    .deleteFrom('removedControllers')
    .where('accountId', '=', account.id)
    .where('id', 'not in', latest)
    .execute();
}

/** The address may have changed, so a controller is known by its sensors. */
export async function takeRemovedLink(
  { db, account }: AccountTransaction,
  { tankId, access, feeds }: NewLink,
) {
  const rows = await db
    .selectFrom('removedControllers')
    .select(['id', 'sealed'])
    .where('accountId', '=', account.id)
    .where('tankId', '=', tankId.toLowerCase())
    .orderBy('removedAt', 'desc')
    .execute();
  const same = rows
    .map(({ id, sealed }) =>
      account.key.unsealJson<RemovedLink>(sealed, labelOf(id)),
    )
    .find(
      (old) =>
        old.provider === access.provider && sharesSensor(feeds, old.feeds),
    );
  if (same)
    await db
      .deleteFrom('removedControllers')
      .where((is) => is.and({ accountId: account.id, id: same.id }))
      .execute();
  return same;
}

export async function forgetRemovedLinks(
  { db, account }: AccountTransaction,
  tankIds: string[],
) {
  await db
    .deleteFrom('removedControllers')
    .where('accountId', '=', account.id)
    .where('tankId', 'in', tankIds)
    .execute();
}

import { groupBy } from '@reef/core/groupBy';
import { MINUTE } from '@reef/core/time/zoned';
import { findAccount } from '../accounts/accounts';
import { describeUser } from '../accounts/user';
import type { Context, Job } from '../app/context';
import { makeDueNow } from '../jobs/jobs';
import { refreshLink, VISITS_AT_ONCE } from './refresh';

const AT_ONCE = 16;
/** Enough that one account's links can't hide the others'. */
const LOOK_AHEAD = 10 * AT_ONCE;
/** A run ends after this, so that a shutdown never waits for a long queue. */
const RUN_MS = 20_000;
/** For a link that is passed over, or whose refresh fails on our side. */
const RETRY_MS = 15 * MINUTE;

async function refreshDue(context: Context, id: string, accountId: string) {
  await context.db
    .updateTable('controllerSecrets')
    .set({ dueAt: context.now() + RETRY_MS })
    .where('id', '=', id)
    .where('dueAt', 'is not', null)
    .execute();
  try {
    const account = await findAccount(context, { id: accountId });
    if (!account) return;
    const { premium, wipeAt } = await describeUser(context, account);
    if (premium && !wipeAt) await refreshLink(context, account, id);
  } catch (err) {
    context.log.error({ err, id }, 'A controller could not be refreshed');
  }
}

export const refreshJob: Job = {
  name: 'refresh controllers',
  everyMs: MINUTE / 2,
  onClockSetBack: makeDueNow('controllerSecrets'),
  async run(context) {
    const start = context.now();
    while (context.now() < start + RUN_MS) {
      const due = await context.db
        .selectFrom('controllerSecrets')
        .select(['id', 'accountId'])
        .where('dueAt', '<=', start)
        .orderBy('dueAt')
        .limit(LOOK_AHEAD)
        .execute();
      if (due.length === 0) return;
      const round = [...groupBy(due, ({ accountId }) => accountId).values()]
        .flatMap((links) => links.slice(0, VISITS_AT_ONCE))
        .slice(0, AT_ONCE);
      await Promise.all(
        round.map(({ id, accountId }) => refreshDue(context, id, accountId)),
      );
    }
  },
};

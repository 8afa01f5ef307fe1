import { findAccount } from '../../accounts/accounts';
import { readSettings } from '../../accounts/user';
import type { Context } from '../../app/context';
import { findWipeTime } from '../../deletion/deletions';
import { createLink } from '../links';
import { mailerOf, requireMailer, sendLetter } from '../mailer';
import { clockOf, composeSummary } from './compose';
import { periodOf } from './period';

/** SMTP's 4xx: certainly not delivered, and worth another try. */
function wasDeferred(error: unknown) {
  const { responseCode = 0 } = error as { responseCode?: number };
  return responseCode >= 400 && responseCode < 500;
}

async function sendIfDue(context: Context, accountId: string) {
  const { db } = context;
  const account = await findAccount(context, { id: accountId });
  if (!account) return;
  const settings = await readSettings(context, account);
  const frequency = settings.summaryFrequency;
  if (frequency === 'off' || (await findWipeTime(context, account))) return;

  const claim = {
    accountId,
    period: periodOf(frequency, clockOf(context, settings)),
  };
  const sent = await db
    .selectFrom('summariesSent')
    .selectAll()
    .where((is) => is.and(claim))
    .executeTakeFirst();
  if (sent) return;
  const summary = await composeSummary(context, account, settings, frequency);
  if (summary.sections.length === 0) return;

  // The period is claimed before sending, so a crash can't send it twice. The
  // check comes first, so that a mail server's outage spends no claims.
  await requireMailer(context).check();
  const unsubscribeUrl = await createLink(context, account, 'unsubscribe');
  const { numInsertedOrUpdatedRows: won } = await db
    .insertInto('summariesSent')
    .values(claim)
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  if (!won) return;
  try {
    await sendLetter(context, account, { ...summary, unsubscribeUrl });
  } catch (error) {
    if (wasDeferred(error))
      await db
        .deleteFrom('summariesSent')
        .where((is) => is.and(claim))
        .execute();
    throw error;
  }
}

export async function sendDueSummaries(context: Context) {
  if (!mailerOf(context)) return;
  const confirmed = await context.db
    .selectFrom('confirmedAddresses')
    .select('accountId')
    .execute();
  for (const { accountId } of confirmed) {
    await sendIfDue(context, accountId).catch((err: unknown) =>
      context.log.error({ err, accountId }, 'A summary was not sent'),
    );
  }
}

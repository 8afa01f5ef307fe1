import { randomUUID } from 'node:crypto';
import type { Selectable } from 'kysely';
import { DAY, HOUR, MINUTE } from '@reef/core/time/zoned';
import { findAccount } from '../accounts/accounts';
import { withAccount } from '../accounts/withAccount';
import type { Account, AccountTransaction, Context } from '../app/context';
import type { Tables } from '../db/tables';
import { createLink } from './links';
import { inBackground, mailerOf, sendLetter } from './mailer';
import type { Notice } from './notices';

const GIVE_UP_MS = DAY;
/** From here up, SMTP refuses this recipient or this message for good. */
const REFUSED = 550;

interface Envelope {
  email: string;
  notice: Notice;
}

const labelOf = (id: string) => `outbox ${id}`;

/** The link is made now, so that a late letter's link has its whole life. */
async function urlFor(
  context: Context,
  accountId: string | null,
  { email, notice }: Envelope,
) {
  const { purpose } = notice.link;
  if (!purpose) return `${context.config.publicUrl}/`;
  const account = accountId && (await findAccount(context, { id: accountId }));
  if (!account) return undefined;
  return withAccount(context, account, async (transaction) => {
    // An address that was replaced meanwhile must get no way into the account.
    const holder = await findAccount(transaction, { email });
    return holder?.id === account.id
      ? createLink(transaction, account, purpose)
      : undefined;
  });
}

async function deliver(context: Context, row: Selectable<Tables['outbox']>) {
  const { db, masterKey, now } = context;
  const waited = now() - row.queuedAt;
  // The claim keeps other processes off, and is the next try's date as well.
  const claim = await db
    .updateTable('outbox')
    .set({ dueAt: now() + Math.min(Math.max(waited, MINUTE), HOUR) })
    .where((is) => is.and({ id: row.id, dueAt: row.dueAt }))
    .executeTakeFirst();
  if (!claim.numUpdatedRows) return;
  try {
    const envelope = JSON.parse(
      masterKey.unseal(row.sealed, labelOf(row.id)).toString(),
    ) as Envelope;
    const { notice } = envelope;
    const url = await urlFor(context, row.accountId, envelope);
    if (url)
      await sendLetter(context, envelope, {
        ...notice,
        link: { label: notice.link.label, url },
      });
  } catch (err) {
    const { responseCode = 0 } = err as { responseCode?: number };
    const willRetry = responseCode < REFUSED && waited < GIVE_UP_MS;
    context.log.error({ err, willRetry }, 'An e-mail was not sent');
    if (willRetry) return;
  }
  await db.deleteFrom('outbox').where('id', '=', row.id).execute();
}

export async function sendQueuedLetters(context: Context) {
  const due = await context.db
    .selectFrom('outbox')
    .selectAll()
    .where('dueAt', '<=', context.now())
    .orderBy('queuedAt')
    .execute();
  for (const row of due) await deliver(context, row);
}

/** Leaves a notice for the timed job to send. Without mail it does nothing. */
export async function storeLetter(
  context: Context,
  account: Pick<Account, 'id' | 'email'>,
  notice: Notice,
) {
  if (!mailerOf(context)) return undefined;
  const { db, masterKey, now } = context;
  const id = randomUUID();
  const envelope: Envelope = { email: account.email, notice };
  const row = {
    id,
    accountId: notice.link.purpose ? account.id : null,
    sealed: masterKey.seal(Buffer.from(JSON.stringify(envelope)), labelOf(id)),
    queuedAt: now(),
    dueAt: now(),
  };
  await db.insertInto('outbox').values(row).execute();
  return row;
}

/** Stores a notice for the transaction's account, and first tries it on commit. */
export async function queueLetter(
  transaction: AccountTransaction,
  notice: Notice,
  email = transaction.account.email,
) {
  const row = await storeLetter(
    transaction,
    { ...transaction.account, email },
    notice,
  );
  if (row)
    transaction.afterCommit(async (context) =>
      inBackground(context, deliver(context, row)),
    );
}

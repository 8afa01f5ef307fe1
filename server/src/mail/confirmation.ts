import * as z from 'zod';
import { HOUR } from '@reef/core/time/zoned';
import type { Account, AccountTransaction, Api, Context } from '../app/context';
import { spendAttempt } from '../auth/rateLimit';
import { HttpError } from '../http/errors';
import { html } from '../pages/html';
import { createLink, type LinkPage, serveLinkPage, spendLinks } from './links';
import { requireMailer, sendLetter } from './mailer';
import { addressChanged, confirmAddress } from './notices';
import { queueLetter } from './outbox';

export async function isConfirmed({ db }: Context, account: Account) {
  const row = await db
    .selectFrom('confirmedAddresses')
    .select('accountId')
    .where('accountId', '=', account.id)
    .executeTakeFirst();
  return row !== undefined;
}

/** The old address keeps no way into the account, and the new one is asked. */
export async function replaceAddress(
  transaction: AccountTransaction,
  email: string,
) {
  const { db, account } = transaction;
  // An unconfirmed one may be a stranger's, by a slip of the finger.
  if (await isConfirmed(transaction, account))
    await queueLetter(transaction, addressChanged(email));
  for (const table of ['confirmedAddresses', 'mailLinks'] as const) {
    await db.deleteFrom(table).where('accountId', '=', account.id).execute();
  }
  await queueLetter(transaction, confirmAddress, email);
}

const confirmPage: LinkPage = {
  purpose: 'confirm',
  title: 'Confirm your address',
  button: 'Confirm address',
  doneTitle: 'Your address is confirmed',
  instead:
    'If your address still needs confirming, Settings offers a new link.',
  form: ({ email }) => html`<div>Is ${email} yours?</div>`,
  done: 'Choose how often you get a summary in Settings.',
  async submit(transaction) {
    const { db, account } = transaction;
    await db
      .insertInto('confirmedAddresses')
      .values({ accountId: account.id })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await spendLinks(transaction, account, 'confirm');
  },
};

export function confirmationRoutes(api: Api, context: Context) {
  serveLinkPage(api, context, confirmPage);
  api.post(
    '/account/confirmation',
    {
      schema: {
        summary: "E-mail a link that confirms the account's address",
        response: { 202: z.object({}) },
      },
    },
    async ({ account, log }, reply) => {
      requireMailer(context);
      await spendAttempt(context, {
        key: `confirmation ${account.id}`,
        max: 5,
        windowMs: HOUR,
      });
      // Not queued: the keeper is waiting, and can be told of a failure.
      const url = await createLink(context, account, 'confirm');
      const link = { label: confirmAddress.link.label, url };
      await sendLetter(context, account, { ...confirmAddress, link }).catch(
        (err: unknown) => {
          log.error({ err }, 'An e-mail was not sent');
          throw new HttpError(
            502,
            'mail_failed',
            "The mail server didn't take the e-mail. Try again later",
          );
        },
      );
      return reply.code(202).send({});
    },
  );
}

import * as z from 'zod';
import { HOUR } from '@reef/core/time/zoned';
import type { Account, Api, Context } from '../app/context';
import { spendAttempt } from '../auth/rateLimit';
import { HttpError } from '../http/errors';
import { html } from '../pages/html';
import { createLink, type LinkPage, serveLinkPage, spendLinks } from './links';
import { requireMailer, sendLetter } from './mailer';

export async function isConfirmed({ db }: Context, account: Account) {
  const row = await db
    .selectFrom('confirmedAddresses')
    .select('accountId')
    .where('accountId', '=', account.id)
    .executeTakeFirst();
  return row !== undefined;
}

export const sendConfirmationLink = async (
  context: Context,
  account: Account,
) =>
  sendLetter(context, account, {
    subject: 'Confirm your e-mail address',
    intro: 'Tank summaries go only to an address that you have confirmed.',
    link: {
      label: 'Confirm address',
      url: await createLink(context, account, 'confirm'),
    },
    outro:
      "The link works for 7 days. If this account isn't yours, ignore this e-mail.",
  });

const confirmPage: LinkPage = {
  purpose: 'confirm',
  title: 'Confirm your address',
  button: 'Confirm address',
  doneTitle: 'Your address is confirmed',
  instead:
    'If your address still needs confirming, Settings offers a new link.',
  form: ({ email }) => html`<div>Is ${email} yours?</div>`,
  async submit(context, account) {
    await context.db
      .insertInto('confirmedAddresses')
      .values({ accountId: account.id })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await spendLinks(context, account, 'confirm');
    return {
      done: 'Choose how often you get a summary in Settings.',
    };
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
      await sendConfirmationLink(context, account).catch((err: unknown) => {
        log.error({ err }, 'An e-mail was not sent');
        throw new HttpError(
          502,
          'mail_failed',
          "The mail server didn't take the e-mail. Try again later",
        );
      });
      return reply.code(202).send({});
    },
  );
}

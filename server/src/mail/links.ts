import type { FastifyReply } from 'fastify';
import * as z from 'zod';
import { DAY, HOUR, MINUTE } from '@reef/core/time/zoned';
import { findAccount } from '../accounts/accounts';
import { withAccount } from '../accounts/withAccount';
import type { Account, AccountTransaction, Api, Context } from '../app/context';
import { hashToken, randomToken } from '../crypto/tokens';
import type { Tables } from '../db/tables';
import { type Html, html } from '../pages/html';
import { sendPage } from '../pages/page';
import type { LinkPurpose } from './tables';

type StoredPurpose = Tables['mailLinks']['purpose'];

const LIFETIMES: Record<StoredPurpose, number> = {
  reset: HOUR,
  confirm: 7 * DAY,
  unsubscribe: 365 * DAY,
  answered: 5 * MINUTE,
};

const keepToken = (
  { db, now }: Context,
  account: Account,
  purpose: StoredPurpose,
  token: string,
) =>
  db
    .insertInto('mailLinks')
    .values({
      tokenHash: hashToken(token),
      accountId: account.id,
      purpose,
      expiresAt: now() + LIFETIMES[purpose],
    })
    .onConflict((conflict) =>
      conflict
        .column('tokenHash')
        .doUpdateSet((row) => ({ expiresAt: row.ref('excluded.expiresAt') })),
    )
    .execute();

export async function createLink(
  context: Context,
  account: Account,
  purpose: LinkPurpose,
) {
  const token = randomToken();
  await keepToken(context, account, purpose, token);
  return `${context.config.publicUrl}/mail/${purpose}?token=${token}`;
}

export const spendLinks = (
  { db }: Context,
  account: Account,
  purpose: LinkPurpose,
) =>
  db
    .deleteFrom('mailLinks')
    .where((is) => is.and({ accountId: account.id, purpose }))
    .execute();

export const forgetExpiredLinks = ({ db, now }: Context) =>
  db.deleteFrom('mailLinks').where('expiresAt', '<=', now()).execute();

async function findLinkAccount(
  context: Context,
  purpose: StoredPurpose,
  token: string,
) {
  const link = await context.db
    .selectFrom('mailLinks')
    .select('accountId')
    .where((is) => is.and({ tokenHash: hashToken(token), purpose }))
    .where('expiresAt', '>', context.now())
    .executeTakeFirst();
  return link && findAccount(context, { id: link.accountId });
}

export interface LinkPage {
  purpose: LinkPurpose;
  title: string;
  button: string;
  doneTitle: string;
  done: string;
  /** What to do when the link has expired or was used. */
  instead: string;
  /** What stands above the button. */
  form(account: Account): Html;
  /** Returns what is wrong with the fields, if anything. */
  submit(
    transaction: AccountTransaction,
    fields: unknown,
  ): Promise<string | void>;
  /** Runs before each answer that says it is done. */
  onDone?(
    context: Context,
    account: Account,
    reply: FastifyReply,
  ): Promise<void>;
}

/** Opening a link only shows a form, because mail scanners open links too. */
export function serveLinkPage(api: Api, context: Context, page: LinkPage) {
  const appLink = () =>
    html`<p>
      <a class="button" href="${context.config.publicUrl}/">Open the app</a>
    </p>`;

  const sendSpent = (reply: FastifyReply) =>
    sendPage(
      reply.code(410),
      'This link no longer works',
      html`<p>It has expired or was used already. ${page.instead}</p>
        ${appLink()}`,
    );

  const sendForm = (reply: FastifyReply, account: Account, problem?: string) =>
    sendPage(
      reply,
      page.title,
      html`<form method="post">
        ${page.form(account)}
        ${problem && html`<div role="alert">${problem}</div>`}
        <button>${page.button}</button>
      </form>`,
    );

  const submit = (
    account: Account,
    token: string,
    fields: unknown,
    answer: string,
  ) =>
    withAccount(context, account, async (transaction) => {
      if (!(await findLinkAccount(transaction, page.purpose, token))) return;
      const problem = await page.submit(transaction, fields);
      if (!problem) await keepToken(transaction, account, 'answered', answer);
      return problem;
    });

  api.route({
    method: ['GET', 'POST'],
    url: `/mail/${page.purpose}`,
    config: { public: true },
    schema: {
      summary: `${page.title}, as the page behind a link`,
      querystring: z.object({ token: z.string().default('') }),
    },
    async handler({ method, query: { token }, body }, reply) {
      const account = await findLinkAccount(context, page.purpose, token);
      if (method !== 'POST')
        return account ? sendForm(reply, account) : sendSpent(reply);
      // A double tap sends the form twice, and the browser shows the second answer.
      const answer = JSON.stringify([page.purpose, token, body]);
      if (account) {
        const problem = await submit(account, token, body, answer);
        if (problem) return sendForm(reply.code(400), account, problem);
      }
      const answered = await findLinkAccount(context, 'answered', answer);
      if (!answered) return sendSpent(reply);
      await page.onDone?.(context, answered, reply);
      return sendPage(
        reply,
        page.doneTitle,
        html`<p>${page.done}</p>
          ${appLink()}`,
      );
    },
  });
}

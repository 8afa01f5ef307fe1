import type { FastifyReply } from 'fastify';
import * as z from 'zod';
import { DAY, HOUR } from '@reef/core/time/zoned';
import { findAccount } from '../accounts/accounts';
import type { Account, Api, Context } from '../app/context';
import { hashToken, randomToken } from '../crypto/tokens';
import { type Html, html } from '../pages/html';
import { sendPage } from '../pages/page';
import type { LinkPurpose } from './tables';

const LIFETIMES: Record<LinkPurpose, number> = {
  reset: HOUR,
  confirm: 7 * DAY,
  unsubscribe: 365 * DAY,
};

export async function createLink(
  { db, config, now }: Context,
  account: Account,
  purpose: LinkPurpose,
) {
  const token = randomToken();
  await db
    .insertInto('mailLinks')
    .values({
      tokenHash: hashToken(token),
      accountId: account.id,
      purpose,
      expiresAt: now() + LIFETIMES[purpose],
    })
    .execute();
  return `${config.publicUrl}/mail/${purpose}?token=${token}`;
}

/** False when there were none left, as for the loser of a race. */
export async function spendLinks(
  { db }: Context,
  account: Account,
  purpose: LinkPurpose,
) {
  const { numDeletedRows } = await db
    .deleteFrom('mailLinks')
    .where((is) => is.and({ accountId: account.id, purpose }))
    .executeTakeFirst();
  return numDeletedRows > 0;
}

export const forgetExpiredLinks = ({ db, now }: Context) =>
  db.deleteFrom('mailLinks').where('expiresAt', '<=', now()).execute();

async function findLinkAccount(
  context: Context,
  purpose: LinkPurpose,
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

type FormOutcome = { done: string } | { problem: string } | 'spent';

export interface LinkPage {
  purpose: LinkPurpose;
  title: string;
  button: string;
  doneTitle: string;
  /** What to do when the link has expired or was used. */
  instead: string;
  /** What stands above the button. */
  form(account: Account): Html;
  submit(
    context: Context,
    account: Account,
    fields: unknown,
  ): Promise<FormOutcome>;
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

  api.route({
    method: ['GET', 'POST'],
    url: `/mail/${page.purpose}`,
    config: { public: true },
    schema: {
      summary: `${page.title}, as the page behind a link`,
      querystring: z.object({ token: z.string().default('') }),
    },
    async handler({ method, query, body }, reply) {
      const account = await findLinkAccount(context, page.purpose, query.token);
      if (!account) return sendSpent(reply);
      if (method !== 'POST') return sendForm(reply, account);
      const outcome = await page.submit(context, account, body);
      if (outcome === 'spent') return sendSpent(reply);
      if ('problem' in outcome)
        return sendForm(reply.code(400), account, outcome.problem);
      return sendPage(
        reply,
        page.doneTitle,
        html`<p>${outcome.done}</p>
          ${appLink()}`,
      );
    },
  });
}

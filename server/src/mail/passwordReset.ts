import * as z from 'zod';
import { newPasswordSchema } from '@reef/core/account/contract';
import { forgotPasswordSchema } from '@reef/core/mail/contract';
import { HOUR } from '@reef/core/time/zoned';
import { findAccount } from '../accounts/accounts';
import { setPassword } from '../accounts/passwords';
import { withAccount } from '../accounts/withAccount';
import type { Api, Context } from '../app/context';
import { publicNetworkOf, spendAttempt } from '../auth/rateLimit';
import { revokeSessions } from '../auth/sessions';
import { html } from '../pages/html';
import { createLink, type LinkPage, serveLinkPage, spendLinks } from './links';
import { inBackground, requireMailer, sendLetter } from './mailer';

const formSchema = z.object(
  { password: newPasswordSchema },
  'Enter a password',
);

const resetPage: LinkPage = {
  purpose: 'reset',
  title: 'Choose a new password',
  button: 'Save password',
  doneTitle: 'Your password is changed',
  instead: 'For a new one, choose “Forgot password?” on Sign in.',
  form: ({ email }) =>
    html`<div>For ${email}. Use at least 8 characters.</div>
      <input hidden autocomplete="username" value="${email}" />
      <label for="password">New password</label>
      <input
        id="password"
        name="password"
        type="password"
        autocomplete="new-password"
        required
      />`,
  async submit(context, account, fields) {
    const { data, error } = formSchema.safeParse(fields);
    if (error) return { problem: error.issues[0]!.message };
    return withAccount(context, account, async (transaction) => {
      if (!(await spendLinks(transaction, account, 'reset'))) return 'spent';
      await setPassword(transaction, account, data.password);
      await revokeSessions(transaction, account);
      return {
        done: 'Sign in with it on each of your devices.',
      };
    });
  },
};

async function sendResetLink(context: Context, email: string) {
  const account = await findAccount(context, { email });
  if (!account) return;
  await sendLetter(context, account, {
    subject: 'Reset your password',
    intro: 'This link works once, within an hour. Your records are kept.',
    link: {
      label: 'Choose a new password',
      url: await createLink(context, account, 'reset'),
    },
    outro: "If you didn't ask for it, ignore this e-mail: nothing has changed.",
  });
}

export function passwordResetRoutes(api: Api, context: Context) {
  serveLinkPage(api, context, resetPage);
  api.post(
    '/auth/forgot-password',
    {
      config: { public: true },
      schema: {
        summary: 'E-mail a password reset link, if the address has an account',
        body: forgotPasswordSchema,
        response: { 202: z.object({}) },
      },
    },
    async ({ body: { email }, ip }, reply) => {
      requireMailer(context);
      const network = publicNetworkOf(ip);
      if (network)
        await spendAttempt(context, {
          key: `reset from ${network}`,
          max: 30,
          windowMs: HOUR,
        });
      await spendAttempt(context, {
        key: `reset ${email}`,
        max: 5,
        windowMs: HOUR,
      });
      // Waiting would show, by its time, which addresses have accounts.
      inBackground(context, sendResetLink(context, email));
      return reply.code(202).send({});
    },
  );
}

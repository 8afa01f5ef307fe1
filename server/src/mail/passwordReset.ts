import * as z from 'zod';
import { newPasswordSchema } from '@reef/core/account/contract';
import { forgotPasswordSchema } from '@reef/core/mail/contract';
import { HOUR } from '@reef/core/time/zoned';
import { findAccount } from '../accounts/accounts';
import { withAccount } from '../accounts/withAccount';
import type { Api, Context } from '../app/context';
import { replacePassword } from '../auth/credentials';
import { rememberBrowser } from '../auth/knownSources';
import { publicNetworkOf, spendAttempt } from '../auth/rateLimit';
import { html } from '../pages/html';
import { showPassword } from '../pages/page';
import { type LinkPage, serveLinkPage } from './links';
import { inBackground, requireMailer } from './mailer';
import { resetPassword } from './notices';
import { queueLetter } from './outbox';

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
      />
      ${showPassword('password')}`,
  done: 'Sign in with it on each of your devices.',
  async submit(transaction, fields) {
    const { data, error } = formSchema.safeParse(fields);
    if (error) return error.issues[0]!.message;
    return replacePassword(transaction, data.password);
  },
  // Strangers' guesses must not keep the owner from using the new password.
  onDone: rememberBrowser,
};

async function sendResetLink(context: Context, email: string) {
  const account = await findAccount(context, { email });
  if (!account) return;
  await withAccount(context, account, (transaction) =>
    queueLetter(transaction, resetPassword),
  );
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

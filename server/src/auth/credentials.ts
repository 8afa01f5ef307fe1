import {
  emailChangeSchema,
  passwordChangeSchema,
  userSchema,
} from '@reef/core/account/contract';
import { setEmail } from '../accounts/accounts';
import { setPassword } from '../accounts/passwords';
import { describeUser } from '../accounts/user';
import { withAccount } from '../accounts/withAccount';
import type { AccountTransaction, Api, Context } from '../app/context';
import { HttpError } from '../http/errors';
import { replaceAddress } from '../mail/confirmation';
import { spendLinks } from '../mail/links';
import { passwordChanged } from '../mail/notices';
import { queueLetter } from '../mail/outbox';
import { currentSessionId } from './accessTokens';
import { revokeSessions } from './sessions';
import { requirePassword } from './signIn';

const response = { 200: userSchema };

/** Ends all that the old password had opened, but for the spared session. */
export async function replacePassword(
  transaction: AccountTransaction,
  password: string,
  sparedSessionId?: string,
) {
  const { account } = transaction;
  await setPassword(transaction, account, password);
  await spendLinks(transaction, account, 'reset');
  await revokeSessions(transaction, account, 'password', sparedSessionId);
}

export function credentialRoutes(api: Api, context: Context) {
  api.post(
    '/account/password',
    {
      schema: {
        summary: 'Change the password, and sign out the other devices',
        body: passwordChangeSchema,
        response,
      },
    },
    async ({ account, body, headers }) => {
      await requirePassword(context, account, body.password);
      const sessionId = currentSessionId(headers.authorization);
      await withAccount(context, account, async (transaction) => {
        await replacePassword(transaction, body.newPassword, sessionId);
        await queueLetter(transaction, passwordChanged);
      });
      return describeUser(context, account);
    },
  );

  api.post(
    '/account/email',
    {
      schema: {
        summary: "Change the account's address",
        body: emailChangeSchema,
        response,
      },
    },
    async ({ account, body: { email, password } }) => {
      await requirePassword(context, account, password);
      if (email !== account.email) {
        await withAccount(context, account, async (transaction) => {
          if (!(await setEmail(transaction, account, email))) {
            throw new HttpError(
              409,
              'email_taken',
              'This e-mail address already has an account',
            );
          }
          await replaceAddress(transaction, email);
        });
      }
      return describeUser(context, { ...account, email });
    },
  );
}

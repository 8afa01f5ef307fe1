import * as z from 'zod';
import type { Credentials } from '@reef/core/account/contract';
import { MINUTE } from '@reef/core/time/zoned';
import { createAccount, findAccount } from '../accounts/accounts';
import { checkPassword, findPasswordHash } from '../accounts/passwords';
import type { Account, Context } from '../app/context';
import { perServer } from '../app/perServer';
import { defineSettings } from '../config/settings';
import { HttpError } from '../http/errors';
import { findKnownSource, type Source } from './knownSources';
import {
  countAttempt,
  publicNetworkOf,
  refuseIfSpent,
  spendAttempt,
  type RateLimit,
} from './rateLimit';

const QUARTER_HOUR = 15 * MINUTE;

export const authSettings = defineSettings({
  SIGNUPS: z.enum(['open', 'closed'], 'Must be open or closed').default('open'),
});

export const signUpsClosed = (context: Context) =>
  !context.config.demo && authSettings(context).SIGNUPS === 'closed';

const perQuarterHour = (maxima: Record<string, number>): RateLimit[] =>
  Object.entries(maxima).map(([key, max]) => ({
    key,
    max,
    windowMs: QUARTER_HOUR,
  }));

/**
 * Where the owner has signed in before, only guesses from there count. They
 * count against the password, so a new one starts afresh. The server's ceiling
 * holds where a proxy hides addresses, or passes on made-up ones.
 */
async function failureLimits(
  context: Context,
  email: string,
  account: Account | undefined,
  source: Source,
) {
  const target = `${email} ${await findPasswordHash(context, email)}`;
  const known = account && (await findKnownSource(context, account, source));
  if (known)
    return perQuarterHour({ [`sign-in ${target} from ${known.hash}`]: 10 });
  const network = publicNetworkOf(source.ip);
  return perQuarterHour({
    [`sign-in ${target} from ${network ?? source.ip}`]: 10,
    [`sign-in ${target}`]: 30,
    ...(network && { [`sign-in from ${network}`]: 100 }),
    'sign-in from anywhere': 1_000,
  });
}

const attemptsUnderWay = perServer(() => new Map<string, Promise<unknown>>());

/** Guesses sent all at once would each pass the limit before any was counted. */
function inTurn<T>(context: Context, email: string, attempt: () => Promise<T>) {
  const queue = attemptsUnderWay(context);
  const turn: Promise<T> = (queue.get(email) ?? Promise.resolve())
    .then(attempt, attempt)
    .finally(() => queue.get(email) === turn && queue.delete(email));
  queue.set(email, turn);
  return turn;
}

export const signIn = (
  context: Context,
  credentials: Credentials,
  source: Source,
): Promise<Account> =>
  inTurn(context, credentials.email, async () => {
    const { email } = credentials;
    const account = await findAccount(context, { email });
    const limits = await failureLimits(context, email, account, source);
    for (const limit of limits) await refuseIfSpent(context, limit);
    if (!account && context.config.demo) {
      return signUp(context, credentials, source);
    }
    const right = await checkPassword(context, email, credentials.password);
    if (account && right) return account;
    for (const limit of limits) await countAttempt(context, limit);
    throw new HttpError(
      401,
      'wrong_credentials',
      'The e-mail address or the password is wrong',
    );
  });

export async function signUp(
  context: Context,
  credentials: Credentials,
  { ip }: Source,
): Promise<Account> {
  if (signUpsClosed(context)) {
    throw new HttpError(
      403,
      'signups_closed',
      'This server takes no new accounts. Ask whoever runs it',
    );
  }
  const network = publicNetworkOf(ip);
  const limits = perQuarterHour({
    ...(network && { [`sign-up from ${network}`]: 30 }),
    'sign-up from anywhere': 500,
  });
  for (const limit of limits) await spendAttempt(context, limit);
  const account = await createAccount(context, credentials);
  if (account) return account;
  throw new HttpError(
    409,
    'email_taken',
    'This e-mail address already has an account. Sign in instead',
  );
}

/** For what a signed-in keeper must give the password for again. */
export async function requirePassword(
  context: Context,
  account: Account,
  password: string,
) {
  await spendAttempt(context, {
    key: `password of ${account.id}`,
    max: 10,
    windowMs: QUARTER_HOUR,
  });
  // Not 401, which would tell the app that its session had ended.
  if (!(await checkPassword(context, account.email, password)))
    throw new HttpError(403, 'wrong_password', 'The password is wrong');
}

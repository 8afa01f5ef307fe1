import type { Credentials } from '@reef/core/account/contract';
import { MINUTE } from '@reef/core/time/zoned';
import { createAccount, findAccount } from '../accounts/accounts';
import { checkPassword, findPasswordHash } from '../accounts/passwords';
import type { Account, Context } from '../app/context';
import { perServer } from '../app/perServer';
import { HttpError } from '../http/errors';
import {
  countAttempt,
  publicNetworkOf,
  refuseIfSpent,
  spendAttempt,
  type RateLimit,
} from './rateLimit';

const QUARTER_HOUR = 15 * MINUTE;

/**
 * One guesser is stopped well before the owner elsewhere is. Guesses count
 * against the password, so an owner who resets it can sign in at once.
 */
async function failureLimits(
  context: Context,
  email: string,
  ip: string,
): Promise<RateLimit[]> {
  const target = `${email} ${await findPasswordHash(context, email)}`;
  const network = publicNetworkOf(ip);
  return [
    { key: `sign-in ${target} from ${network}`, max: 10 },
    { key: `sign-in ${target}`, max: 30 },
    ...(network ? [{ key: `sign-in from ${network}`, max: 100 }] : []),
  ].map((limit) => ({ ...limit, windowMs: QUARTER_HOUR }));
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
  ip: string,
): Promise<Account> =>
  inTurn(context, credentials.email, async () => {
    const limits = await failureLimits(context, credentials.email, ip);
    for (const limit of limits) await refuseIfSpent(context, limit);
    const account = await findAccount(context, { email: credentials.email });
    if (!account && context.config.demo) {
      return signUp(context, credentials, ip);
    }
    const right = await checkPassword(
      context,
      credentials.email,
      credentials.password,
    );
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
  ip: string,
): Promise<Account> {
  const network = publicNetworkOf(ip);
  if (network) {
    await spendAttempt(context, {
      key: `sign-up from ${network}`,
      max: 30,
      windowMs: QUARTER_HOUR,
    });
  }
  const account = await createAccount(context, credentials);
  if (account) return account;
  throw new HttpError(
    409,
    'email_taken',
    'This e-mail address already has an account. Sign in instead',
  );
}

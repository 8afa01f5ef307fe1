import { randomUUID } from 'node:crypto';
import { decodeJwt, jwtVerify, SignJWT } from 'jose';
import type { Account, Context } from '../app/context';
import { perServer } from '../app/perServer';
import { HttpError } from '../http/errors';
import { findSessionAccount } from './sessions';

const LIFETIME_SECONDS = 15 * 60;

const signingKey = perServer(({ masterKey }: Context) =>
  crypto.subtle.importKey(
    'raw',
    masterKey.derive('access tokens'),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  ),
);

export async function issueAccessToken(
  context: Context,
  account: Account,
  sessionId: string,
) {
  const issuedAt = Math.floor(context.now() / 1000);
  return new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(account.id)
    .setJti(randomUUID())
    .setIssuedAt(issuedAt)
    .setExpirationTime(issuedAt + LIFETIME_SECONDS)
    .sign(await signingKey(context));
}

const tokenIn = (authorization = '') =>
  /^Bearer (.+)$/i.exec(authorization)?.[1] ?? '';

/** For a request that `authenticate` has let in. */
export const currentSessionId = (authorization?: string) =>
  decodeJwt<{ sid: string }>(tokenIn(authorization)).sid;

export async function authenticate(context: Context, authorization?: string) {
  const token = tokenIn(authorization);
  const verified = await jwtVerify<{ sid: string }>(
    token,
    await signingKey(context),
    { algorithms: ['HS256'], currentDate: new Date(context.now()) },
  ).catch(() => undefined);
  const account =
    verified && (await findSessionAccount(context, verified.payload.sid));
  if (account) return account;
  throw new HttpError(401, 'unauthorized', 'Sign in to continue', {
    'www-authenticate': 'Bearer',
  });
}

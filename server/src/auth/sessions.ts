import { randomUUID } from 'node:crypto';
import { DAY } from '@reef/core/time/zoned';
import { toAccount } from '../accounts/accounts';
import type { Account, Context } from '../app/context';
import { hashToken, randomToken } from '../crypto/tokens';
import type { Tables } from '../db/tables';

/** A session ends after this long without a refresh. */
export const SESSION_MS = 180 * DAY;

/** Past this many, a sign-in ends the session that was used the longest ago. */
export const MOST_SESSIONS = 1_000;

const TOKEN_SHAPE = /^[0-9a-f-]{36}\.[\w-]{43}$/;

/** A refresh token is its session's id, a dot and a secret. */
export const sessionIdOf = (refreshToken: string) =>
  TOKEN_SHAPE.test(refreshToken) ? refreshToken.slice(0, 36) : '';

export async function findSessionAccount(context: Context, sessionId: string) {
  const row = await context.db
    .selectFrom('sessions')
    .innerJoin('accounts', 'accounts.id', 'sessions.accountId')
    .selectAll('accounts')
    .where('sessions.id', '=', sessionId)
    .executeTakeFirst();
  return row && toAccount(context, row);
}

/** Returns the session's first refresh token. */
export async function openSession({ db, now }: Context, account: Account) {
  const id = randomUUID();
  const token = `${id}.${randomToken()}`;
  await db
    .insertInto('sessions')
    .values({
      id,
      accountId: account.id,
      tokenHash: hashToken(token),
      expiresAt: now() + SESSION_MS,
    })
    .execute();
  const latest = db
    .selectFrom('sessions')
    .select('id')
    .where('accountId', '=', account.id)
    .orderBy('expiresAt', 'desc')
    .limit(MOST_SESSIONS);
  await db
    .deleteFrom('sessions')
    .where('accountId', '=', account.id)
    .where('id', 'not in', latest)
    .execute();
  return token;
}

/**
 * The next token follows from this one and the master key, so a device that
 * lost the reply gets the same one again. Using that one retires this one.
 */
export async function rotateSession(context: Context, token: string) {
  const id = sessionIdOf(token);
  const secret = context.masterKey.derive(`token after ${token}`);
  const next = `${id}.${secret.toString('base64url')}`;
  const hash = hashToken(token);
  const { numUpdatedRows } = await context.db
    .updateTable('sessions')
    .set({
      tokenHash: hashToken(next),
      previousHash: hash,
      expiresAt: context.now() + SESSION_MS,
    })
    .where('id', '=', id)
    .where('expiresAt', '>', context.now())
    .where((is) => is('tokenHash', '=', hash).or('previousHash', '=', hash))
    .executeTakeFirst();
  return numUpdatedRows ? next : undefined;
}

export async function closeSession({ db }: Context, token: string) {
  const hash = hashToken(token);
  await db
    .deleteFrom('sessions')
    .where('id', '=', sessionIdOf(token))
    .where((is) => is('tokenHash', '=', hash).or('previousHash', '=', hash))
    .execute();
}

/** Signs the account out everywhere else; its access tokens stop at once too. */
export async function revokeSessions(
  { db, now }: Context,
  { id: accountId }: Account,
  cause: Tables['revokedSessions']['cause'],
  sparedSessionId = '',
) {
  const revoked = await db
    .deleteFrom('sessions')
    .where('accountId', '=', accountId)
    .where('id', '!=', sparedSessionId)
    .returning('id')
    .execute();
  const expiresAt = now() + SESSION_MS;
  for (const { id } of revoked) {
    await db
      .insertInto('revokedSessions')
      .values({ id, accountId, cause, expiresAt })
      .execute();
  }
}

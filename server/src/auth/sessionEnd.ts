import type { SessionEnd } from '@reef/core/account/contract';
import type { Context } from '../app/context';

/** Why a session was revoked, as things stand now. Undefined if it was not. */
export async function explainSessionEnd(
  { db }: Context,
  sessionId: string,
): Promise<SessionEnd | undefined> {
  const revoked = await db
    .selectFrom('revokedSessions')
    .leftJoin('deletions', 'deletions.accountId', 'revokedSessions.accountId')
    .select(['revokedSessions.accountId', 'cause', 'wipeAt'])
    .where('id', '=', sessionId)
    .executeTakeFirst();
  if (!revoked) return undefined;
  const { accountId, cause, wipeAt } = revoked;
  if (!accountId) return { reason: 'account_wiped' };
  if (wipeAt)
    return {
      reason: 'account_deleted',
      wipeAt: new Date(wipeAt).toISOString(),
    };
  return { reason: cause === 'password' ? 'password_changed' : 'account_kept' };
}

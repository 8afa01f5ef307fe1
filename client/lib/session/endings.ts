import type { SessionEnd } from '@reef/core/account/contract';
import { dateText } from '@reef/core/time/dateText';

export interface Ending {
  notice?: string;
  /**
   * What becomes of this device's records. Sealed ones open at the next
   * sign-in; so do doomed ones, but Sign in promises nothing about them.
   */
  records?: 'sealed' | 'doomed' | 'readable' | 'erased';
}

export const wipeNotice = (wipeAt: string) =>
  `Your account will be wiped on ${dateText(wipeAt)}. To keep it, sign in before then and choose “Keep my account”.`;

/** For a session that the server ended, or does not know. */
export function endingOf(ended?: SessionEnd): Ending {
  switch (ended?.reason) {
    case 'password_changed':
      return {
        notice:
          'Your password was changed. Sign in with the new one: your entries are still on this device.',
      };
    case 'account_deleted':
      return { notice: wipeNotice(ended.wipeAt), records: 'doomed' };
    case 'account_kept':
      return {
        notice:
          "Your account's deletion signed this device out, and has since been called off. Sign in again.",
      };
    case 'account_wiped':
      return {
        notice:
          'This account was deleted. Its entries are gone from the server, and now from this device.',
        records: 'erased',
      };
    case undefined:
      // The server may have lost everything, and this be the last copy.
      return {
        notice:
          'Your session has ended. Sign in again: your entries are still on this device.',
        records: 'readable',
      };
  }
}

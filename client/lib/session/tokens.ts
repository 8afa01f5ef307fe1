import {
  type Session,
  type SessionEnd,
  sessionEndSchema,
} from '@reef/core/account/contract';
import type { TokenSource } from '../api/bearer';
import { errorBody, errorStatus } from '../api/errors';

export const SESSION_ENDED = 'Your session has ended. Sign in again.';

interface Options {
  userId: string;
  accessToken?: string;
  /** Trades the refresh token or cookie for new tokens, and keeps them. */
  refresh(): Promise<Session>;
  /** The server refused the refresh. Not reaching it is no refusal. */
  onRefused(ended?: SessionEnd): void;
}

export function createTokenSource(options: Options): TokenSource {
  let { accessToken } = options;
  let refreshing: Promise<string> | undefined;

  async function refresh() {
    let ended: SessionEnd | undefined;
    const session = await options.refresh().catch((error: unknown) => {
      if (errorStatus(error) !== 401) throw error;
      ended = sessionEndSchema.safeParse(errorBody(error)?.ended).data;
    });
    // Another tab may have put a different account's cookie in place.
    if (!session || session.user.id !== options.userId) {
      options.onRefused(ended);
      throw new Error(SESSION_ENDED);
    }
    return (accessToken = session.accessToken);
  }

  const sharedRefresh = () =>
    (refreshing ??= refresh().finally(() => (refreshing = undefined)));

  return {
    token: async () => accessToken ?? sharedRefresh(),
    renew: async (refused) =>
      accessToken && accessToken !== refused ? accessToken : sharedRefresh(),
  };
}

const refuse = () => Promise.reject(new Error(SESSION_ENDED));

/** For a kept copy, which has no session to send anything under. */
export const NO_TOKENS: TokenSource = { token: refuse, renew: refuse };

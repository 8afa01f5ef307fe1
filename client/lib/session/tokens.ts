import type { Session } from '@reef/core/account/contract';
import type { TokenSource } from '../api/bearer';
import { errorStatus } from '../api/errors';

export const SESSION_ENDED =
  'Your session has ended. Sign in again: your entries are still on this device.';

interface Options {
  userId: string;
  accessToken?: string;
  /** Trades the refresh token or cookie for new tokens, and keeps them. */
  refresh(): Promise<Session>;
  /** The server refused the refresh. Not reaching it is no refusal. */
  onRefused(): void;
}

export function createTokenSource(options: Options): TokenSource {
  let { accessToken } = options;
  let refreshing: Promise<string> | undefined;

  async function refresh() {
    const session = await options.refresh().catch((error: unknown) => {
      if (errorStatus(error) !== 401) throw error;
    });
    // Another tab may have put a different account's cookie in place.
    if (!session || session.user.id !== options.userId) {
      options.onRefused();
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

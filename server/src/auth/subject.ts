import { HOUR } from '@reef/core/time/zoned';
import type { Subject } from '../app/context';
import { credentialRoutes } from './credentials';
import { authRoutes } from './routes';
import { revokeSessions } from './sessions';
import { authSettings, signUpsClosed } from './signIn';
import { authMigrations } from './tables';

export const authSubject: Subject = {
  name: 'auth',
  migrations: authMigrations,
  settings: authSettings,
  routes(api, context) {
    authRoutes(api, context);
    credentialRoutes(api, context);
  },
  describeServer: (context) => ({ signUpsClosed: signUpsClosed(context) }),
  onAccountWiped: (transaction) =>
    revokeSessions(transaction, transaction.account, 'deletion'),
  jobs: [
    {
      name: 'forget ended sessions and rate limits',
      everyMs: HOUR,
      async run({ db, now }) {
        for (const table of ['sessions', 'revokedSessions'] as const) {
          await db.deleteFrom(table).where('expiresAt', '<', now()).execute();
        }
        await db
          .deleteFrom('rateLimits')
          .where('resetsAt', '<', now())
          .execute();
      },
    },
  ],
};

import type { Subject } from '../app/context';
import { authRoutes } from './routes';
import { authMigrations } from './tables';

export const authSubject: Subject = {
  name: 'auth',
  migrations: authMigrations,
  routes: authRoutes,
  jobs: [
    {
      name: 'forget ended sessions and rate limits',
      everyMs: 60 * 60 * 1000,
      async run({ db, now }) {
        await db
          .deleteFrom('sessions')
          .where('expiresAt', '<', now())
          .execute();
        await db
          .deleteFrom('rateLimits')
          .where('resetsAt', '<', now())
          .execute();
      },
    },
  ],
};

import { HOUR } from '@reef/core/time/zoned';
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
      everyMs: HOUR,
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

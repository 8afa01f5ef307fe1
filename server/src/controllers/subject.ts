import type { Subject } from '../app/context';
import { forgetSecrets } from './links';
import { forgetRemovedLinks } from './removedLinks';
import { controllerRoutes } from './routes';
import { refreshJob } from './schedule';
import { controllerSettings } from './settings';
import { controllerMigrations } from './tables';

export const controllersSubject: Subject = {
  name: 'controllers',
  migrations: controllerMigrations,
  settings: controllerSettings,
  routes: controllerRoutes,
  jobs: [refreshJob],
  async onRecordsDeleted(transaction, { kind, ids }) {
    if (kind === 'controllerLink') await forgetSecrets(transaction, ids);
    if (kind === 'tank') await forgetRemovedLinks(transaction, ids);
  },
};

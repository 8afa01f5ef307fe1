import { rm } from 'node:fs/promises';
import type { Subject } from '../app/context';
import { accountFolder } from './folders';
import { ABANDONED_AFTER_MS, sweepIncoming } from './incoming';
import { removeMedia } from './library';
import { mediaRoutes } from './routes';
import { mediaMigrations } from './tables';

export const mediaSubject: Subject = {
  name: 'media',
  migrations: mediaMigrations,
  routes: mediaRoutes,
  jobs: [
    { name: 'sweep-uploads', everyMs: ABANDONED_AFTER_MS, run: sweepIncoming },
  ],
  async onRecordsDeleted(transaction, { kind, ids }) {
    if (kind === 'media') await removeMedia(transaction, ids);
  },
  async onAccountWiped(transaction) {
    const folder = accountFolder(transaction, transaction.account);
    transaction.afterCommit(() => rm(folder, { recursive: true, force: true }));
  },
};

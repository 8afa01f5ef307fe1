import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY } from '@reef/core/time/zoned';
import type { Context, Job } from '../app/context';
import { copyDatabase } from './databaseCopy';

const NAME = 'before-upgrade.sqlite';
/** Not for ever, as it still holds what keepers delete afterwards. */
const KEPT_DAYS = 30;

/** An older version refuses a migrated database, so this is the way back. */
export async function keepUpgradeCopy(
  context: Pick<Context, 'config' | 'db' | 'log'>,
) {
  if (context.config.databaseUrl) return;
  const file = join(context.config.dataDir, NAME);
  await copyDatabase(context, file);
  context.log.warn(
    { file },
    `Upgrading the database. A copy is kept for ${KEPT_DAYS} days`,
  );
}

export const upgradeCopyJob: Job = {
  name: 'remove the copy from before an upgrade',
  everyMs: DAY,
  async run({ config, now }) {
    // With any draft of it that a killed start left.
    for (const name of await readdir(config.dataDir)) {
      if (!name.startsWith(NAME)) continue;
      const path = join(config.dataDir, name);
      if (now() - (await stat(path)).mtimeMs > KEPT_DAYS * DAY) await rm(path);
    }
  },
};

import { mkdir } from 'node:fs/promises';
import { adoptIfCopy, refuseUnfinishedRestore } from '../backup/databaseCopy';
import { keepUpgradeCopy } from '../backup/upgradeCopy';
import type { Config } from '../config/config';
import { loadMasterKey } from '../crypto/masterKey';
import { connect } from '../db/connect';
import { migrate } from '../db/migrate';
import type { Context, Subject } from './context';
import { createLog } from './log';

export async function openContext(
  config: Config,
  subjects: readonly Subject[],
  now: () => number = Date.now,
): Promise<Context> {
  for (const subject of subjects) subject.settings?.({ config });
  refuseUnfinishedRestore(config);
  await mkdir(config.dataDir, { recursive: true, mode: 0o700 });
  const log = createLog(config);
  const db = await connect(config, log);
  try {
    const engine = config.databaseUrl ? 'postgres' : 'sqlite';
    await migrate(db, engine, subjects, () =>
      keepUpgradeCopy({ config, db, log }),
    );
    const masterKey = await loadMasterKey(db, config);
    const context = { config, db, masterKey, subjects, log, now };
    await adoptIfCopy(context);
    return context;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

export async function closeContext(context: Context) {
  for (const subject of context.subjects) await subject.onClose?.(context);
  await context.db.destroy();
}

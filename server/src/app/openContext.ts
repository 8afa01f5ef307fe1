import { mkdir } from 'node:fs/promises';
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
  await mkdir(config.dataDir, { recursive: true, mode: 0o700 });
  const log = createLog(config);
  const db = await connect(config, log);
  try {
    await migrate(db, config.databaseUrl ? 'postgres' : 'sqlite', subjects);
    const masterKey = await loadMasterKey(db, config);
    return { config, db, masterKey, subjects, log, now };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

export async function closeContext(context: Context) {
  for (const subject of context.subjects) await subject.onClose?.(context);
  await context.db.destroy();
}

import { resolve } from 'node:path';
import type { Subject } from '../app/context';
import { readConfig } from '../config/config';
import { requireDatabase } from '../db/connect';
import { backUp } from './backup';
import { readPassphrase } from './passphrase';
import { restore } from './restore';
import { upgradeCopyJob } from './upgradeCopy';

export const backupSubject: Subject = {
  name: 'backup',
  jobs: [upgradeCopyJob],
  commands(program) {
    program
      .command('backup <dir>')
      .description(
        'copy the database, the media and the master key to a new folder',
      )
      .action(async (folder: string) => {
        const config = readConfig(process.env);
        requireDatabase(config);
        const passphrase = await readPassphrase(config.env, { twice: true });
        await backUp(config, resolve(folder), passphrase);
        console.log(
          config.databaseUrl
            ? `Backed up the media and the master key to ${folder}. The database is not in it: copy that with pg_dump.`
            : `Backed up to ${folder}`,
        );
      });
    program
      .command('restore <dir>')
      .description('check a backup, and bring it back on an empty machine')
      .option('--skip-damaged', 'leave out photos and videos that are damaged')
      .action(async (folder: string, options: { skipDamaged?: boolean }) => {
        const config = readConfig(process.env);
        const passphrase = await readPassphrase(config.env);
        const { madeAt, skipped } = await restore(
          config,
          folder,
          passphrase,
          options,
        );
        for (const damage of skipped) console.error(`Left out: ${damage}`);
        console.log(`Restored the backup of ${madeAt} to ${config.dataDir}`);
      });
  },
};

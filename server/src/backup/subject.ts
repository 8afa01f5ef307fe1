import { resolve } from 'node:path';
import type { Subject } from '../app/context';
import { readConfig } from '../config/config';
import { backUp } from './backup';
import { readPassphrase } from './passphrase';
import { restore } from './restore';

export const backupSubject: Subject = {
  name: 'backup',
  commands(program, withContext) {
    program
      .command('backup <dir>')
      .description(
        'copy the database, the media and the master key to a new folder',
      )
      .action((folder: string) =>
        withContext(async (context) => {
          const { databaseUrl, env } = context.config;
          const passphrase = await readPassphrase(env, { twice: true });
          await backUp(context, resolve(folder), passphrase);
          console.log(
            databaseUrl
              ? `Backed up the media and the master key to ${folder}. The database is not in it: copy that with pg_dump.`
              : `Backed up to ${folder}`,
          );
        }),
      );
    program
      .command('restore <dir>')
      .description('bring a backup back on an empty machine')
      .action(async (folder: string) => {
        const config = readConfig(process.env);
        const passphrase = await readPassphrase(config.env);
        const madeAt = await restore(config, folder, passphrase);
        console.log(`Restored the backup of ${madeAt} to ${config.dataDir}`);
      });
  },
};

import { userSchema } from '@reef/core/account/contract';
import { DAYS_BEFORE_WIPE, deletionSchema } from '@reef/core/account/deletion';
import { MINUTE } from '@reef/core/time/zoned';
import { describeUser } from '../accounts/user';
import type { Subject } from '../app/context';
import { requirePassword } from '../auth/signIn';
import {
  deletionMigrations,
  findWipeTime,
  keepAccount,
  restartGracePeriods,
  scheduleWipe,
  wipeDueAccounts,
} from './deletions';
import { addRemoveCommand } from './removeCommand';

const response = { 200: userSchema };

export const deletionSubject: Subject = {
  name: 'deletion',
  migrations: deletionMigrations,
  commands: addRemoveCommand,
  jobs: [
    {
      name: 'wipe deleted accounts',
      everyMs: 5 * MINUTE,
      run: wipeDueAccounts,
    },
  ],
  onRestore: restartGracePeriods,

  async describeUser(context, account) {
    const wipeAt = await findWipeTime(context, account);
    return wipeAt ? { wipeAt: new Date(wipeAt).toISOString() } : {};
  },

  routes(api, context) {
    api.delete(
      '/account',
      {
        schema: {
          summary: `Sign out everywhere, and wipe the account in ${DAYS_BEFORE_WIPE} days`,
          body: deletionSchema,
          response,
        },
      },
      async ({ account, body }) => {
        await requirePassword(context, account, body.password);
        await scheduleWipe(context, account);
        return describeUser(context, account);
      },
    );

    api.post(
      '/account/keep',
      { schema: { summary: "Call off the account's deletion", response } },
      async ({ account }) => {
        await keepAccount(context, account);
        return describeUser(context, account);
      },
    );
  },
};

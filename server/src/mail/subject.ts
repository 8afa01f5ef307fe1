import formbody from '@fastify/formbody';
import { DAY, MINUTE } from '@reef/core/time/zoned';
import { lookUpAccount } from '../accounts/operatorLookup';
import { withAccount } from '../accounts/withAccount';
import type { Subject } from '../app/context';
import { makeDueNow } from '../jobs/jobs';
import { confirmationRoutes, isConfirmed } from './confirmation';
import { createLink, forgetExpiredLinks } from './links';
import { checkLinkAddress, finishSending, mailerOf } from './mailer';
import { accountWiped, confirmAddress } from './notices';
import { queueLetter, sendQueuedLetters } from './outbox';
import { passwordResetRoutes } from './passwordReset';
import { summaryRoutes } from './summaries/routes';
import { sendDueSummaries } from './summaries/send';
import { mailMigrations } from './tables';

export const mailSubject: Subject = {
  name: 'mail',
  migrations: mailMigrations,
  settings: mailerOf,
  onClose: finishSending,
  jobs: [
    {
      name: 'send queued letters',
      everyMs: MINUTE,
      run: sendQueuedLetters,
      onClockSetBack: makeDueNow('outbox'),
    },
    { name: 'send summaries', everyMs: 15 * MINUTE, run: sendDueSummaries },
    { name: 'forget expired links', everyMs: DAY, run: forgetExpiredLinks },
  ],

  describeServer: (context) => ({ sendsMail: !!mailerOf(context) }),

  describeUser: async (context, account) => ({
    emailConfirmed: await isConfirmed(context, account),
  }),

  async onSignUp(context, account) {
    if (context.config.demo) return;
    await withAccount(context, account, (transaction) =>
      queueLetter(transaction, confirmAddress),
    );
  },

  onAccountWiped: (transaction) => queueLetter(transaction, accountWiped),

  async routes(api, context) {
    checkLinkAddress(context);
    await api.register(formbody);
    confirmationRoutes(api, context);
    passwordResetRoutes(api, context);
    summaryRoutes(api, context);
  },

  commands(program, withContext) {
    program
      .command('reset-link <email>')
      .description('print a password reset link that works once, for an hour')
      .action((email: string) =>
        withContext(async (context) => {
          const account = await lookUpAccount(context, email);
          console.log(await createLink(context, account, 'reset'));
        }),
      );
  },
};

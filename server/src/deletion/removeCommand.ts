import { createInterface } from 'node:readline';
import type { Command } from 'commander';
import { wipeAccount } from '../accounts/accounts';
import { lookUpAccount } from '../accounts/operatorLookup';
import type { WithContext } from '../app/context';
import { OperatorError } from '../app/operatorError';

async function ask(question: string) {
  process.stderr.write(question);
  const lines = createInterface({ input: process.stdin });
  const { value = '' } = await lines[Symbol.asyncIterator]().next();
  lines.close();
  return value.trim().toLowerCase();
}

export function addRemoveCommand(program: Command, withContext: WithContext) {
  program
    .command('remove-account <email>')
    .description('wipe an account at once, with its records and media')
    .option('--yes', 'do not ask for confirmation')
    .action((email: string, { yes }: { yes?: boolean }) =>
      withContext(async (context) => {
        const account = await lookUpAccount(context, email);
        const question = `This wipes ${account.email} for good. Type the address to confirm: `;
        if (!yes && (await ask(question)) !== account.email) {
          throw new OperatorError(
            'That is not the address, so nothing was wiped.',
          );
        }
        await wipeAccount(context, account);
        console.log(`Wiped ${account.email}.`);
      }),
    );
}

import { createInterface } from 'node:readline';
import { Writable } from 'node:stream';
import { OperatorError } from '../app/operatorError';
import type { Env } from '../config/env';

/** Reads a line for each prompt without showing what is typed. */
async function askHidden(prompts: string[]) {
  const terminal = !!process.stdin.isTTY;
  const silent = new Writable({ write: (_chunk, _encoding, done) => done() });
  const input = createInterface({
    input: process.stdin,
    output: silent,
    terminal,
  });
  const lines = input[Symbol.asyncIterator]();
  const answers: string[] = [];
  for (const prompt of terminal ? prompts : prompts.slice(0, 1)) {
    if (terminal) process.stderr.write(prompt);
    answers.push((await lines.next()).value ?? '');
    if (terminal) process.stderr.write('\n');
  }
  input.close();
  return answers;
}

export async function readPassphrase(env: Env, { twice = false } = {}) {
  if (env.BACKUP_PASSPHRASE) return env.BACKUP_PASSPHRASE;
  const [passphrase, again = passphrase] = await askHidden(
    twice ? ['Passphrase: ', 'Again: '] : ['Passphrase: '],
  );
  if (!passphrase) {
    throw new OperatorError(
      'A passphrase is needed. Type it, pipe it in, or set BACKUP_PASSPHRASE.',
    );
  }
  if (again !== passphrase) throw new OperatorError('The passphrases differ.');
  return passphrase;
}

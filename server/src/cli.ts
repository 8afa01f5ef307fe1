import { Command } from 'commander';
import { description, name, version } from '../../package.json';
import { OperatorError } from './app/operatorError';
import { addInspectCommand } from './inspect/command';

// A data folder that the operator made may be open to other users.
process.umask(0o077);

const program = new Command(name)
  .description(description)
  .version(version)
  .showHelpAfterError('Add --help to see how it is used.');
// Loading the server takes longer than `inspect` needs for most files.
if (process.argv[2] !== 'inspect') {
  (await import('./app/commands')).addServerCommands(program);
}
addInspectCommand(program);

try {
  await program.parseAsync();
} catch (error) {
  // A system error, such as a folder that can't be written, explains itself.
  const known = error instanceof OperatorError || 'syscall' in Object(error);
  console.error(known ? (error as Error).message : error);
  process.exitCode = error instanceof OperatorError ? error.exitCode : 1;
}

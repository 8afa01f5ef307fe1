import type { Command } from 'commander';
import { inspectFile, type InspectOptions } from './inspectFile';

export function addInspectCommand(program: Command) {
  program
    .command('inspect')
    .description('print what the importer reads from a file, and its verdicts')
    .argument('<file>', 'a CSV, TSV or xlsx file')
    .option('--now <ISO>', 'judge as of this time')
    .option('--date-order <dmy|mdy>', 'how to read dates such as 03/04/2026')
    .option('--sheet <NAME>', 'the sheet of a workbook, or :all for every log')
    .option('--year <YYYY>', "the last row's year, where dates have none")
    .option(
      '--column <HEADING=AS>',
      'read a column as tank, date, time, note, skip, or a parameter key and :unit',
      (choice, others: string[] = []) => [...others, choice],
    )
    .option('--date <YYYY-MM-DD>', "a lab report's sample date")
    .option('--replay', 'add the verdict as it stood after each reading')
    .action(async (file: string, options: InspectOptions) => {
      console.log(JSON.stringify(await inspectFile(file, options), null, 2));
    });
}

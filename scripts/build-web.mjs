import { expoExport, fromRoot } from './run.mjs';

expoExport([
  '--platform',
  'web',
  '--output-dir',
  fromRoot('dist/web'),
  ...process.argv.slice(2),
]);

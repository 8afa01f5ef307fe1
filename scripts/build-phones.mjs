import { expoExport, fromRoot } from './run.mjs';

expoExport([
  '--platform',
  'ios',
  '--platform',
  'android',
  '--output-dir',
  fromRoot('client/dist'),
  // Hermes ships no bytecode compiler for Linux on Arm.
  ...(process.arch === 'x64' ? [] : ['--no-bytecode']),
]);

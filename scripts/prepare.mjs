import { existsSync } from 'node:fs';
import husky from 'husky';
import { fromRoot, run } from './run.mjs';

if (existsSync(fromRoot('.git')) && !process.env.CI) husky();

for (const step of ['build-web', 'build-server']) {
  run(process.execPath, [fromRoot(`scripts/${step}.mjs`)]);
}

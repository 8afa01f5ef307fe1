import { readFileSync, rmSync } from 'node:fs';
import { build } from 'esbuild';
import { fromRoot } from './run.mjs';

const { dependencies } = JSON.parse(readFileSync(fromRoot('package.json')));

const outdir = process.argv[2] ?? fromRoot('dist/server');
if (!process.argv[2]) rmSync(outdir, { recursive: true, force: true });

await build({
  entryPoints: [fromRoot('server/src/cli.ts')],
  outdir,
  bundle: true,
  splitting: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  external: Object.keys(dependencies),
  logLevel: 'warning',
  banner: {
    // The CommonJS packages that are bundled require Node's own modules.
    js: `#!/usr/bin/env node
import { createRequire as createBundleRequire } from 'node:module';
const require = createBundleRequire(import.meta.url);`,
  },
});

// Writes docs/openapi.json from the route schemas. With --check, it fails
// instead when that file is out of date.
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { format } from 'prettier';
import { register } from 'tsx/esm/api';
import { fromRoot } from './run.mjs';

register();
const { closeContext, openContext } =
  await import('../server/src/app/openContext.ts');
const { SUBJECTS } = await import('../server/src/app/subjects.ts');
const { demoConfig } = await import('../server/src/demo/demo.ts');
const { describeApi } = await import('../server/src/openapi/describeApi.ts');

const folder = mkdtempSync(join(tmpdir(), 'reef-openapi-'));
const context = await openContext(
  { ...demoConfig({}, folder), demo: false },
  SUBJECTS,
);
const text = await format(JSON.stringify(await describeApi(context)), {
  parser: 'json',
});
await closeContext(context);
rmSync(folder, { recursive: true });

const file = fromRoot('docs/openapi.json');
if (!process.argv.includes('--check')) writeFileSync(file, text);
else if (readFileSync(file, 'utf8') !== text) {
  console.error(
    'docs/openapi.json is out of date. Run: node scripts/write-openapi.mjs',
  );
  process.exitCode = 1;
}

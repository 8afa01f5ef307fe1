import { truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { LIMITS } from '@reef/core/limits';
import { MINUTE } from '@reef/core/time/zoned';
import { iso } from '../testing/changes';
import { buildCommandLine } from '../testing/commandLine';
import { storageForTest } from '../testing/forTest';

const cli = buildCommandLine();
afterAll(cli.remove);

async function refusalOf(text, size?) {
  const file = join(
    (await storageForTest({ embedded: true })).folder,
    'log.csv',
  );
  await writeFile(file, text);
  if (size) await truncate(file, size);
  const { code, stdout, stderr } = await cli.run(['inspect', file], {
    NODE_OPTIONS: '--max-old-space-size=256',
  });
  expect({ code, stdout }).toEqual({ code: 2, stdout: '' });
  return stderr;
}

test.each([LIMITS.importBytes + 1, 5 * 2 ** 30])(
  'a file of %i bytes',
  async (size) => {
    expect(await refusalOf('Date,pH\n', size)).toContain('20 MB');
  },
);

test('one reading over 500,000', async () => {
  const rows = Array.from(
    { length: LIMITS.importReadings + 1 },
    (_, row) => `${iso(row * MINUTE + Date.UTC(2020, 0))},8.1\n`,
  );
  expect(await refusalOf(`Date,pH\n${rows.join('')}`)).toContain(
    '500,000 readings',
  );
});

test('as many readings as fit in 20 MB', async () => {
  const heading = 'Date,pH,Alkalinity,Nitrate,Phosphate,Ammonia,Nitrite\n';
  const row = '2020-01-01,8,8,5,0,0,0\n';
  const rows = Math.floor((LIMITS.importBytes - heading.length) / row.length);
  expect(await refusalOf(heading + row.repeat(rows))).toContain(
    '500,000 readings',
  );
});

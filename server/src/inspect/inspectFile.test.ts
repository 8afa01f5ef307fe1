import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { inspectFile } from './inspectFile';

const folder = mkdtempSync(join(tmpdir(), 'reef-inspect-'));
afterAll(() => rmSync(folder, { recursive: true }));

function inspect(text, options = {}) {
  const path = join(folder, 'log.csv');
  writeFileSync(path, text);
  return inspectFile(path, { now: '2026-03-10T00:00:00Z', ...options });
}

it('gives readings, skipped rows and verdicts, with null for the unknown', async () => {
  const result = await inspect(
    'Date,Alk,Temp\n2026-03-02T12:00Z,8.6,\n2026-03-09T12:00Z,8,82\n,8.1,',
  );
  expect(result.readings).toEqual([
    { paramKey: 'alkalinity', value: 8.6, takenAt: '2026-03-02T12:00:00.000Z' },
    { paramKey: 'alkalinity', value: 8, takenAt: '2026-03-09T12:00:00.000Z' },
    {
      paramKey: 'temperature',
      value: 27.8,
      takenAt: '2026-03-09T12:00:00.000Z',
    },
  ]);
  expect(result.skipped).toEqual([{ row: 4, reason: 'The row has no date' }]);
  expect(result.verdicts).toEqual({
    alkalinity: {
      range: 'in',
      stale: false,
      drift: 'falling',
      changePerWeek: expect.closeTo(-0.6, 9),
      stability: expect.closeTo(71.715729, 5),
    },
    temperature: {
      range: 'high',
      stale: false,
      drift: 'unknown',
      changePerWeek: null,
      stability: null,
    },
  });
});

it('never pools two tanks in a verdict', async () => {
  const { verdicts } = await inspect(
    'Tank,Date,Alk\nDisplay,2026-03-02,9.5\nFrag,2026-03-09,7.7',
  );
  expect(verdicts.alkalinity).toMatchObject({ range: 'in', drift: 'unknown' });
});

it.each([
  ['Date,Alk\n03/02/2026,8', {}, '--date-order'],
  ['Element,Analysis,Unit\nCu,1,µg/l', {}, '--date'],
  ['Date,Alk\n2027-01-01,8', {}, 'in the future'],
  ['Date,Volts\n2026-01-01,8', {}, 'Volts'],
  ['', {}, 'empty'],
  ['Date,Alk\n2026-01-01,8', { now: 'soon' }, '--now'],
])('exits 2 on %j %j', async (text, options, cause) => {
  await expect(inspect(text, options)).rejects.toMatchObject({
    exitCode: 2,
    message: expect.stringContaining(cause),
  });
});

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
      trend: 'unknown',
      trendPerWeek: null,
      sudden: false,
    },
    temperature: {
      range: 'high',
      stale: false,
      drift: 'unknown',
      changePerWeek: null,
      stability: null,
      trend: 'unknown',
      trendPerWeek: null,
      sudden: false,
    },
  });
});

it('never pools two tanks in a verdict', async () => {
  const { verdicts } = await inspect(
    'Tank,Date,Alk\nDisplay,2026-03-02,9.5\nFrag,2026-03-09,7.7',
  );
  expect(verdicts.alkalinity).toMatchObject({ range: 'in', drift: 'unknown' });
});

it('replays every tank, oldest first, with no sight of later readings', async () => {
  const weeks = ['01-05', '01-12', '01-19', '01-26', '02-02', '02-09'];
  const rows = [9, 8.8, 8.5, 8.3, 8, 7.8].flatMap((value, week) => [
    `2026-${weeks[week]}T12:00Z,Display,${value}`,
    `2026-${weeks[week]}T13:00Z,Frag,${week === 4 ? 10.6 : 8.2}`,
  ]);
  const replay = async (lines) =>
    (await inspect(['Date,Tank,Alk', ...lines].join('\n'), { replay: true }))
      .replay;
  const whole = await replay([...rows].reverse());
  expect(whole.slice(-4)).toMatchObject([
    { tank: 'Display', paramKey: 'alkalinity', trend: 'falling', stale: false },
    {
      tank: 'Frag',
      takenAt: '2026-02-02T13:00:00.000Z',
      range: 'high',
      sudden: true,
    },
    { tank: 'Display', trendPerWeek: expect.closeTo(-0.24, 1) },
    { tank: 'Frag', range: 'in', sudden: false },
  ]);
  expect(await replay(rows.slice(0, 7))).toEqual(whole.slice(0, 7));
});

it("refuses to replay a probe's dense log", async () => {
  const rows = Array.from(
    { length: 4000 },
    (_, at) => `${new Date(Date.UTC(2026, 0, 1, 0, at)).toISOString()},8.1`,
  );
  await expect(
    inspect(['Date,pH', ...rows].join('\n'), { replay: true }),
  ).rejects.toMatchObject({
    exitCode: 2,
    message: expect.stringContaining('5,000,000'),
  });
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

it('takes answers about the year and the columns', async () => {
  const file = 'Date,Bak,Nitrite\n5 Jan,A,24\n5 Jan,B,31';
  await expect(inspect(file)).rejects.toThrow(
    /--column "HEADING=nitrite:ppb N".*\n.*--year.*\n.*HEADING=tank/,
  );
  const { readings } = await inspect(file, {
    year: '2026',
    column: ['bak=tank', 'Nitrite=nitrite:µg/L'],
  });
  expect(readings).toMatchObject([
    { tank: 'A', value: 0.024 },
    { tank: 'B', value: 0.031 },
  ]);
});

it.each([
  ['Tank=tank', 'no column is headed "Tank"'],
  ['Alk=hardness', 'as "hardness"'],
  ['Alk=alkalinity:ppb', 'dKH, meq/L'],
])('refuses --column %s', async (choice, message) => {
  await expect(
    inspect('Date,Alk\n2026-03-02,8', { column: [choice] }),
  ).rejects.toThrow(message);
});

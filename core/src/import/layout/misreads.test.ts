// Sheets whose figures look like tests of the tank, or like their dates, and are not.
import { expect, it } from 'vitest';
import {
  linesOf,
  plan,
  rowsSkipped,
  timesOf,
  valuesOf,
} from '../testing/importText';

it('takes the tests and not the doses from columns in labelled groups', async () => {
  const result = await plan(
    ',Dosing (ml/day),,Test results,\nDate,Alk,Ca,Alk,Ca\n2026-01-15,10,400,8.2,420',
  );
  expect(valuesOf(result)).toEqual(['alkalinity 8.2', 'calcium 420']);
  expect(result.skipped[0].reason).toBe(
    '"Alk" is left out: it stands under "Dosing (ml/day)"',
  );
});

it.each([
  'Dosing and tests,,',
  'My reef,,Dosing: two-part',
  ',Target 8.5,Target 420',
])('does not take %s for the labels of groups', async (above) => {
  const result = await plan(`${above}\nDate,Alk,Ca\n2026-01-15,8.2,420`);
  expect(valuesOf(result)).toEqual(['alkalinity 8.2', 'calcium 420']);
});

it('reads a second row of headings under a parameter', async () => {
  const result = await plan(
    ',Alkalinity,,Calcium,\nDate,Dose,Result,Dose,Result\n2026-01-15,12,8.2,400,420',
  );
  expect(valuesOf(result)).toEqual(['alkalinity 8.2', 'calcium 420']);
  expect(result.columns[1].heading).toBe('Alkalinity Dose');
});

it.each([
  'Date,Type,Parameter,Value\n2026-01-15,Test,Alk,8.2\n2026-01-16,Dose,Alk,9\n2026-01-17,Target,Alk,8.5',
  'Date,Water type,Alk\n2026-01-15,Tank,8.2\n2026-01-16,Fresh salt mix,11\n2026-01-17,RODI,0',
])('reports rows that are marked as something else', async (file) => {
  const result = await plan(file);
  expect(valuesOf(result)).toEqual(['alkalinity 8.2']);
  expect(rowsSkipped(result)).toEqual([1, 3, 4]);
});

it('takes the result and not the amount dosed', async () => {
  const result = await plan(
    'Date,Parameter,Amount,Result\n2026-01-15,Alk,10,8.2',
  );
  expect(valuesOf(result)).toEqual(['alkalinity 8.2']);
});

it('leaves out amounts of items, unless their unit makes them tests', async () => {
  const result = await plan(
    'Date,Item,Amount,Unit\n2026-01-15,Alk,10,\n2026-01-16,Alk,8.2,dKH',
  );
  expect(valuesOf(result)).toEqual(['alkalinity 8.2']);
  expect(result.skipped[0].reason).toMatch(/may be a dose/);
});

it.each([
  'Date,Time,pH,Time,Alk\n2026-01-15,07:00,7.9,19:00,8.3',
  'Date,pH,Time,Alk,Time\n2026-01-15,7.9,07:00,8.3,19:00',
  'Date,Time,AM/PM,pH,Time,AM/PM,Alk\n2026-01-15,7:00,AM,7.9,7:00,PM,8.3',
])('dates each value by the time column beside it', async (file) => {
  const result = await plan(file);
  expect(valuesOf(result)).toEqual(['ph 7.9', 'alkalinity 8.3']);
  const [ph, alkalinity] = result.readings;
  expect(alkalinity.takenAt - ph.takenAt).toBe(12 * 3_600_000);
});

it('reports a table of doses under the tests', async () => {
  const result = await plan(
    'Tests\nDate,Alk\n2026-01-15,8.2\n\nDosing (ml)\nDate,Alk\n2026-01-15,10',
  );
  expect([valuesOf(result), result.tanks]).toEqual([['alkalinity 8.2'], ['']]);
  expect(rowsSkipped(result)).toEqual([7]);
});

it('keeps apart the tanks that lines name under one row of headings', async () => {
  const { readings } = await plan(
    'Date,Alk\nDisplay tank,\n2026-01-15,8.2\nTank moved,\n2026-01-16,8.3\nFrag tank,\n2026-01-15,7.1',
  );
  expect(readings.map(({ tank, value }) => `${tank} ${value}`)).toEqual([
    'Display tank 8.2',
    'Frag tank 7.1',
    'Display tank 8.3',
  ]);
});

it('reports a cell beyond the last heading', async () => {
  const { skipped } = await plan('Date;Alk\n2026-01-15;8,2;;;;;430');
  expect(skipped).toEqual([
    { row: 2, reason: '"430" stands under no heading' },
  ]);
});

it("keeps a form's tanks apart, and prefers the test's date to the form's", async () => {
  const result = await plan(
    'Timestamp,Which tank?,Alk,Date of test\n1/20/2026 21:03,Display,8.2,1/19/2026\n1/20/2026 21:04,Frag,7.1,1/18/2026',
  );
  expect(timesOf(result)).toEqual(['2026-01-18T12:00', '2026-01-19T12:00']);
  expect(result.tanks).toEqual(['Frag', 'Display']);
});

it.each(['Reagent expiry', 'Last water change'])(
  'does not date a log by its %s',
  async (heading) => {
    const result = await plan(
      `${heading},Column1,Alk\n2026-01-01,2026-01-12,8.2\n2026-01-01,2026-01-19,8.1`,
    );
    expect(timesOf(result)).toEqual(['2026-01-12T12:00', '2026-01-19T12:00']);
  },
);

it.each([
  ['Date,Time,AM/PM,pH\n2026-01-15,7:30,PM,8.3', '19:30'],
  ['"Date Time, GMT-05:00",pH\n01/15/26 10:00:00 AM,8.3', '15:00'],
  ['Date,Time (UTC+1),pH\n2026-01-15,10:00,8.3', '09:00'],
])('times %j at %s UTC', async (file, time) => {
  expect(linesOf(await plan(file))).toEqual([`2026-01-15T${time} ph 8.3`]);
});

it('reports the dates that a spreadsheet set to the other order has swapped', async () => {
  const logOf = (...dates) =>
    plan(['Date,Alk', ...dates.map((date) => `${date},8.2`)].join('\n'));
  const swapped = await logOf(
    '2026-02-01',
    '2026-05-01',
    '16/01/2026',
    '2026-02-02',
    '2026-04-02',
    '13/02/2026',
  );
  expect(rowsSkipped(swapped)).toEqual([2, 3, 6]);
  expect(swapped.skipped[0].reason).toContain('swapped the day and month');
  const sound = await logOf('2026-01-02', '2026-01-05', '16/01/2026');
  expect([sound.readings.length, sound.skipped]).toEqual([3, []]);
});

it('finds a repeat among the readings of one tank and day', async () => {
  const result = await plan(
    [
      'Date,Tank,Alk',
      ...['A,8.1', 'B,8.1', 'A,8.2', 'B,8.3', 'A,8.2', 'B,8.1'].map(
        (row) => `2026-01-15,${row}`,
      ),
      '2026-01-16,A,8.1',
      '2026-01-16,A,8.2',
    ].join('\n'),
  );
  expect(result.skipped).toEqual([
    { row: 6, reason: '"Alk": it repeats row 4' },
    { row: 7, reason: '"Alk": it repeats row 3' },
  ]);
  expect(result.readings).toHaveLength(6);
});

it("takes a tank's name in any letter case for one tank", async () => {
  const result = await plan(
    'Date,Tank,KH\n2026-03-02,Frag,8.1\n2026-03-02,Main,8.4\n2026-03-09,FRAG,7.9',
  );
  expect(result.tanks).toEqual(['Frag', 'Main']);
});

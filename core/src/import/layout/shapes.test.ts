import { expect, it } from 'vitest';
import {
  kindsOf,
  linesOf,
  plan,
  rowsSkipped,
  valuesOf,
} from '../testing/importText';

const lines = (...rows) => rows.join('\n');
const SAMPLED = { sampleDate: '2026-03-18' };

it('reads dates that run across the top', async () => {
  const result = await plan(
    lines(
      'My reef',
      'Parameter,Unit,2026-03-02,2026-03-09',
      'Alk,meq/L,3,oops',
      'Calcium,ppm,430,425',
    ),
  );
  expect(linesOf(result)).toEqual([
    '2026-03-02T12:00 alkalinity 8.4',
    '2026-03-02T12:00 calcium 430',
    '2026-03-09T12:00 calcium 425',
  ]);
  expect(rowsSkipped(result)).toEqual([3]);
});

it('follows headings that change part of the way down', async () => {
  const result = await plan(
    lines(
      '2025',
      'Date,Alk,NO3',
      '2025-12-30,8.2,5',
      '',
      '2026',
      'Date,NO3,Alk',
      '2026-01-06,9,7.9',
    ),
  );
  expect(linesOf(result)).toEqual([
    '2025-12-30T12:00 alkalinity 8.2',
    '2025-12-30T12:00 nitrate 5',
    '2026-01-06T12:00 alkalinity 7.9',
    '2026-01-06T12:00 nitrate 9',
  ]);
  expect(result.tanks).toEqual(['']);
});

it('keeps stacked tables under different titles apart', async () => {
  const result = await plan(
    lines(
      'Display',
      'Date,Alk',
      '2026-03-02,8.2',
      '',
      'Frag',
      'Date,Alk',
      '2026-03-02,7.7',
    ),
  );
  expect(result.readings).toMatchObject([
    { tank: 'Display', value: 8.2 },
    { tank: 'Frag', value: 7.7 },
  ]);
  expect(result.skipped).toEqual([]);
});

it('dates tables that stand side by side from their own columns', async () => {
  const result = await plan(
    lines(
      'Date,Alk,,Date,Ca',
      '2026-03-02,8.2,,2026-03-05,430',
      '2026-03-03,8.1,,,',
    ),
  );
  expect(linesOf(result)).toEqual([
    '2026-03-02T12:00 alkalinity 8.2',
    '2026-03-03T12:00 alkalinity 8.1',
    '2026-03-05T12:00 calcium 430',
  ]);
});

it('takes nothing from a calculator beside the log', async () => {
  const result = await plan(
    lines(
      'Date,Alk (dKH),Ca,,Dose calculator,,Alk',
      '2026-03-02,8.2,430,,Volume,300,9',
      ',,,,Alk,Ca,',
      '2026-03-09,8.1,,,Value,12,7',
    ),
  );
  expect(valuesOf(result)).toEqual([
    'alkalinity 8.2',
    'calcium 430',
    'alkalinity 8.1',
  ]);
});

it("takes neither a parameter nor a tank from a calculator's headings", async () => {
  const result = await plan(
    lines('Date,Alk,,Tank,Current Mg,Dose', '2026-03-02,8.2,,300,1300,12'),
  );
  expect([valuesOf(result), result.tanks]).toEqual([['alkalinity 8.2'], ['']]);
});

it('prefers the column that names its unit to one that may be doses', async () => {
  const result = await plan(
    lines('Date,Alk,Alk (dKH)', '2026-03-02,12,8.2', '2026-03-03,12,'),
  );
  expect(valuesOf(result)).toEqual(['alkalinity 8.2']);
});

it("takes each row's unit from the column beside it", async () => {
  const result = await plan(
    lines('Date,Alk,Unit', '2026-03-02,3.0,meq/L', '2026-03-03,8.1,dKH'),
  );
  expect(valuesOf(result)).toEqual(['alkalinity 8.4', 'alkalinity 8.1']);
});

it('never mixes in a second column of the same parameter', async () => {
  const result = await plan(
    lines('Date,Alk,Alk', '2026-03-02,8.2,7.1', '2026-03-03,,7.2'),
  );
  expect(valuesOf(result)).toEqual(['alkalinity 8.2']);
  expect(result.columns[2].whyLeftOut).toContain('column B');
});

it.each([
  '2026-03-09,8,1,425,5,',
  '2026-03-09,8,1,425,,',
  '2026-03-09,8.1,425,2,5,Fed',
])('refuses the row %s, whose decimal comma shifts its cells', async (row) => {
  const result = await plan(
    lines('Date,Alk,Ca,NO3,Notes', '2026-03-02,8.4,430,5,', row),
  );
  expect(result.readings).toHaveLength(3);
  expect(result.skipped.at(-1)).toEqual({
    row: 3,
    reason: expect.stringContaining('more cells'),
  });
});

it('asks for the date of one undated test, and for the date column of several', async () => {
  expect(kindsOf(await plan('Alk,Ca\n8.2,430'))).toEqual(['sampleDate']);
  expect(kindsOf(await plan('Alk,Ca\n8.2,430\n8.1,425'))).toEqual([
    'dateColumn',
  ]);
});

it("reads Fauna Marin's ZIMS file as a lab report", async () => {
  const row = (name, value, unit) =>
    `2026-03-20,07:10:45,${name},${value},${unit} per litre,FaunaMarin Lab`;
  const result = await plan(
    lines(
      'Date,Time,Measurement,MeasurementValue,UnitofMeasure,MeasuredBy',
      row('Phosphorus (P)', 0.031, 'milligrams'),
      row('Orthophosphate (PO4)', 0.095, 'milligrams'),
      row('Phosphates', 0.021, 'milligrams'),
      row('Carbonate Hardness', 3, 'milliequivalents'),
      row('Sodium (Na+)', 11000, 'milligrams'),
      row('Cobalt (Co)', 0, 'micrograms'),
    ),
  );
  expect(valuesOf(result).sort()).toEqual([
    'alkalinity 8.4',
    'cobalt 0',
    'phosphate 0.021',
    'sodium 11000',
  ]);
  expect(result.readings.every(({ origin }) => origin.source === 'icp')).toBe(
    true,
  );
  expect(rowsSkipped(result)).toEqual([2, 3]);
});

it("knows Fauna Marin's units, and its second choice of phosphate", async () => {
  const result = await plan(
    lines(
      'id;water_type;s;si;v;cs;p;density;densityrel;po4g;po4er;analysis_date',
      '7;0;850;0,204;3,19;0,4;0,0145;1,02423;1,02727;;0,044;2026-03-20 14:00:00',
    ),
  );
  expect(valuesOf(result).sort()).toEqual([
    'caesium 0.0004',
    'phosphate 0.044',
    'salinity 36.18',
    'silicon 0.204',
    'sulphur 850',
    'vanadium 0.00319',
  ]);
  expect(result.newParameters).toMatchObject([
    { key: 'caesium', canonicalUnit: 'ppm' },
  ]);
});

it("tells a lab's not detected from not measured, and leaves out RO water", async () => {
  const result = await plan(
    lines(
      'Element,Value,Unit',
      'Zinc,n.n.,µg/l',
      'Tin,---,µg/l',
      'Lead,<0.5,µg/l',
      'Iron,n.b.,µg/l',
      'Rubidium,120,µg/l',
      '',
      'RO water',
      'Element,Value,Unit',
      'Copper,9,µg/l',
    ),
    SAMPLED,
  );
  expect(valuesOf(result)).toEqual([
    'zinc 0',
    'tin 0',
    'lead 0',
    'rubidium 0.12',
  ]);
  expect(result.readings.filter((each) => each.belowDetection)).toHaveLength(3);
  expect(result.skipped).toEqual([
    { row: 10, reason: expect.stringContaining('RO water') },
  ]);
});

it('reports each row of an unknown parameter or unit', async () => {
  const result = await plan(
    lines(
      'When,Parameter,Value,Unit',
      '2026-03-09,Alk,8.2,dKH',
      '2026-03-09,Ca,10,mmol/L',
      '2026-03-09,PAR,250,',
    ),
  );
  expect([valuesOf(result), rowsSkipped(result)]).toEqual([
    ['alkalinity 8.2'],
    [3, 4],
  ]);
});

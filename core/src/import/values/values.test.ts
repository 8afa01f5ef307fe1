import { expect, it } from 'vitest';
import { createCatalogue } from '../../parameters/catalogue';
import { LEAVE_OUT, NEW_PARAMETER } from '../plan';
import { kindsOf, plan, rowsSkipped, valuesOf } from '../testing/importText';

const column = (heading, ...cells) =>
  [
    `Date\t${heading}`,
    ...cells.map((cell, at) => `2026-03-1${at}\t${cell}`),
  ].join('\n');

it.each([
  ['Temp', ['78', '79.2'], ['temperature 25.6', 'temperature 26.2']],
  ['Temp', ['78°F', '25.5 C'], ['temperature 25.6', 'temperature 25.5']],
  [
    'Salinity',
    ['1.026', '35', '1,025', '1026'],
    ['salinity 34.51', 'salinity 35', 'salinity 33.19', 'salinity 34.51'],
  ],
  [
    'Temp',
    ['25.5', '25.4', '78'],
    ['temperature 25.5', 'temperature 25.4', 'temperature 25.6'],
  ],
  ['Salinity', ['53'], ['salinity 34.95']],
  ['SG', ['35', '34'], ['salinity 35', 'salinity 34']],
  ['Salinity (ppt)', ['1.026'], ['salinity 34.51']],
  ['Density (g/cm³)', ['1.02334'], ['salinity 35']],
  ['Alk', ['150'], ['alkalinity 8.4']],
  ['Mg', ['1,350', '1.350', '1 350'], Array(3).fill('magnesium 1350')],
  ['Iodine', ['60'], ['iodine 0.06']],
  ['Phosphorus', ['10'], ['phosphate 0.03066']],
  ['PO₄ (ppb)', ['40'], ['phosphate 0.04']],
  ['ORP', ['-120', '−80'], ['orp -120', 'orp -80']],
  ['NO2', ['5', '3'], ['nitrite 5', 'nitrite 3']],
  ['Iron', ['1.2'], ['iron 0.0012']],
  [
    'pH',
    ['8.1', '8,1', '8.10', '8.01', '8.12345', '8.1'],
    ['8.1', '8.1', '8.1', '8.01', '8.123', '8.1'].map((each) => `ph ${each}`),
  ],
  ['PO4', ['4E-02'], ['phosphate 0.04']],
])('reads %s %j', async (heading, cells, values) => {
  const result = await plan(column(heading, ...cells));
  expect([valuesOf(result), result.questions, result.skipped]).toEqual([
    values,
    [],
    [],
  ]);
});

it.each([
  ['Alk', ['3.0', '2.9'], 'meq/L', ['alkalinity 8.4', 'alkalinity 8.12']],
  ['PO4', ['0', '12'], 'ppb P', ['phosphate 0', 'phosphate 0.03679']],
  [
    'Ammonia',
    ['0', '15', '40', '120'],
    'ppb N',
    ['ammonia 0', 'ammonia 0.01824', 'ammonia 0.04864', 'ammonia 0.1459'],
  ],
  ['NO2', ['13', '16'], 'µg/L', ['nitrite 0.013', 'nitrite 0.016']],
  ['Temp (°C)', ['78', '79.2'], '°F', ['temperature 25.6', 'temperature 26.2']],
  [
    'PO4 (ppm)',
    ['12', '25', '31'],
    'µg/L',
    ['phosphate 0.012', 'phosphate 0.025', 'phosphate 0.031'],
  ],
  ['Copper', ['0.25'], 'ppm', ['copper 0.25']],
])('asks for the unit of %s %j', async (heading, cells, unitId, values) => {
  const file = column(heading, ...cells);
  const { questions } = await plan(file);
  expect(questions).toMatchObject([{ kind: 'unit' }]);
  const { columnId, paramKey, options } = questions[0];
  expect(options.map(({ id }) => id)).toContain(unitId);
  const result = await plan(file, {
    columns: { [columnId]: { paramKey, unitId } },
  });
  expect([valuesOf(result), result.questions]).toEqual([values, []]);
});

it('reports each cell that is not a believable number', async () => {
  const bad = ['83', '8-9', '~8', '<5', '>20', '#DIV/0!', '0x10'];
  const result = await plan(
    column('Alk', '8.1', '8.2', ...bad).replace('Alk', 'Alk (dKH)'),
  );
  expect(valuesOf(result)).toEqual(['alkalinity 8.1', 'alkalinity 8.2']);
  expect(rowsSkipped(result)).toEqual([4, 5, 6, 7, 8, 9, 10]);
});

it('points out figures that a form would ask to confirm', async () => {
  const { columns } = await plan(column('PO4', '0.04', '12', '0.05'));
  expect(columns[1].taken).toMatchObject({ readings: 3, unusualRows: [3] });
});

it('leaves out a calcium column that holds doses', async () => {
  const result = await plan(column('Ca', '12', '14'));
  expect(result.readings).toEqual([]);
  expect(result.columns[1].whyLeftOut).toContain('far too low');
});

it('settles 1,250 by the rest of the file, or asks', async () => {
  const catalogue = createCatalogue([
    {
      key: 'custom:par',
      label: 'PAR',
      canonicalUnit: '',
      defaultMin: 0,
      defaultMax: 2000,
    },
  ]);
  const read = (cells, answers = {}) =>
    plan(column('PAR', ...cells), answers, { catalogue });
  expect(kindsOf(await read(['1,250']))).toEqual(['decimalMark']);
  expect(valuesOf(await read(['1,250'], { decimalMark: ',' }))).toEqual([
    'custom:par 1.25',
  ]);
  expect(valuesOf(await read(['1,250', '0.5']))[0]).toBe('custom:par 1250');
});

it("follows the keeper's choice of parameter", async () => {
  const result = await plan(
    'Date,Hardness,Ca,TDS (ppm)\n2026-03-09,8.2,420,3',
    {
      columns: {
        hardness: { paramKey: 'alkalinity' },
        ca: { paramKey: LEAVE_OUT },
        'tds ppm': { paramKey: NEW_PARAMETER },
      },
    },
  );
  expect(valuesOf(result)).toEqual(['alkalinity 8.2', 'custom:tds 3']);
  expect(result.newParameters).toMatchObject([
    { label: 'TDS', canonicalUnit: 'ppm' },
  ]);
});

it('keeps one of two columns that give a parameter in different units', async () => {
  const result = await plan(
    'Date,SG,Salinity (ppt)\n2026-03-09,1.026,35\n2026-03-10,1.025,',
  );
  expect(valuesOf(result)).toEqual(['salinity 35', 'salinity 33.19']);
  expect(rowsSkipped(result)).toEqual([2]);
});

it('keeps a retest on the same day, but not a repeated row', async () => {
  const result = await plan(
    'Date,Alk\n2026-03-09,8.2\n2026-03-09,8.4\n2026-03-09,8.4',
  );
  expect([valuesOf(result), rowsSkipped(result)]).toEqual([
    ['alkalinity 8.2', 'alkalinity 8.4'],
    [4],
  ]);
});

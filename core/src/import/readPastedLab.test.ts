import { expect, it } from 'vitest';
import { createCatalogue } from '../parameters/catalogue';
import { readPastedLab } from './readPastedLab';
import { NOW, rowsSkipped, valuesOf } from './testing/importText';

const paste = (...lines) =>
  readPastedLab(lines.join('\r\n'), {
    now: NOW,
    timeZone: 'UTC',
    catalogue: createCatalogue(),
  });

it.each([
  ['Calcium Ca 432 mg/l 415-520', 'calcium 432'],
  ['Ca\tCalcium\t437.00 mg/l\t415 - 520 mg/l', 'calcium 437'],
  ['Calcium 415 – 520 432 mg/l', 'calcium 432'],
  ['Calcium (mg/l) 432 420', 'calcium 432'],
  ['Calcium: 432ppm (420)', 'calcium 432'],
  ['Magnesium 1.342 mg/l 1.300 - 1.400', 'magnesium 1342'],
  ['Natrium (Na) 10 800 mg/l', 'sodium 10800'],
  ['Silicon 85 100 µg/l', 'silicon 0.085'],
  ['Iod 0,071 mg/l 0,055 – 0,080', 'iodine 0.071'],
  ['Iodine I 48 μg/L 30 to 90', 'iodine 0.048'],
  ['Zinn (Sn) 4,8 µg/l < 10', 'tin 0.0048'],
  ['Phosphorus 12 µg/l', 'phosphate 0.03679'],
  ['PO4 Phosphate .040 mg/l', 'phosphate 0.04'],
  ['Karbonathärte 7,8 °dKH 7,5', 'alkalinity 7.8'],
  ['Salinity 34.8 PSU Ideal value: 35.00 PSU', 'salinity 34.8'],
  ['pH 8,12 7,9 - 8,3', 'ph 8.12'],
  ['Rubidium 120 µg/l', 'rubidium 0.12'],
])('reads %j', async (line, value) => {
  const result = await paste(line);
  expect([valuesOf(result), result.skipped]).toEqual([[value], []]);
});

it.each([
  'n.d.',
  'n.n. µg/l 2 - 6',
  '<LOD',
  '< LOQ µg/l',
  '< 0,5 µg/l 4',
  '---',
  '0.00 µg/l',
  'Not detected',
])('takes %j for not detected', async (result) => {
  const { readings } = await paste(`Copper ${result}`);
  expect(readings).toMatchObject([
    { paramKey: 'copper', value: 0, belowDetection: true },
  ]);
});

it("reads a report's tank water, and its sample date", async () => {
  const result = await paste(
    'Analysenbericht Nr. 20411',
    'Probeneingang: 23.03.2026',
    'Probenahme: 04.03.2026 18:30',
    'Volumen 300 l',
    'Mengenelemente (mg/l)',
    'Calcium 418 420',
    'Ca:Mg Verhältnis 3,2',
    'Spurenelemente (µg/l)',
    'Iod 62 60',
    'Eisen n.b. 1',
    'Seite 1 von 2',
    'Osmosewasser',
    'Kupfer 9 µg/l',
  );
  expect(valuesOf(result)).toEqual(['calcium 418', 'iodine 0.062']);
  expect(result.date).toBe('2026-03-04');
  expect(result.skipped).toMatchObject([{ row: 13, text: 'Kupfer 9 µg/l' }]);
});

it('follows headings that put the reference before the result', async () => {
  const result = await paste(
    'Element Setpoint Analysis Unit',
    'Calcium 440 418 mg/l',
    'Iodine 30 - 90 48 µg/l',
  );
  expect(valuesOf(result)).toEqual(['calcium 418', 'iodine 0.048']);
});

it("joins a page's cells that each come on a line", async () => {
  const result = await paste(
    'Ca',
    'Calcium',
    '437.00 mg/l',
    '415 - 520 mg/l',
    '',
    'Iodine',
    '48',
    'µg/l',
    'KH',
    '8.1',
  );
  expect(valuesOf(result)).toEqual([
    'calcium 437',
    'iodine 0.048',
    'alkalinity 8.1',
  ]);
});

it('reports a figure whose unit is in doubt, and guesses no date', async () => {
  const result = await paste(
    'Sample date 03/04/2026',
    'Copper 0.25',
    'Calcium 9000 mg/l',
  );
  expect([result.readings, result.date]).toEqual([[], undefined]);
  expect(rowsSkipped(result).sort()).toEqual([2, 3]);
});

it('makes no parameter of a sentence, and refuses text with no results', async () => {
  const result = await paste('Calcium 432 mg/l', 'We advise adding 5 mg/l');
  expect([valuesOf(result), result.newParameters]).toEqual([
    ['calcium 432'],
    [],
  ]);
  expect(rowsSkipped(result)).toEqual([2]);
  await expect(paste('Dear keeper,', 'add 12 ml')).rejects.toThrow(
    'No results',
  );
});

import { expect, test } from 'vitest';
import { readingSchema } from '../records/parameters';
import { readEntry } from './entry';
import { measure } from './testing/lookUp';

const read = (text, key, unitId?) => readEntry(text, ...measure(key, unitId));

test.each([
  ['8,2', 'alkalinity', 'dKH', 8.2],
  ['0', 'nitrate', 'ppm', 0],
  ['1,350', 'magnesium', 'ppm', 1350],
  ['1.350', 'magnesium', 'ppm', 1350],
  ['1,025', 'salinity', 'SG', 1.025],
  ['1,350', 'nitrate', 'ppm', 1.35],
  ['10,700', 'sodium', 'ppm', 10700],
])('%s for %s in %s is %d', (text, key, unitId, figure) => {
  expect(read(text, key, unitId)).toEqual({ status: 'ok', figure });
});

test('a blank is no reading, and words are refused', () => {
  expect(read('  ', 'nitrate').status).toBe('empty');
  expect(read('high', 'nitrate')).toMatchObject({
    status: 'refused',
    message: 'Enter a number',
  });
});

test('it asks when both readings of a number are believable', () => {
  const entry = read('1,350', 'custom:par');
  expect(entry).toMatchObject({
    status: 'refused',
    message: 'Is that 1.35 or 1350?',
  });
  expect(entry.offers.map(({ figure }) => figure)).toEqual([1.35, 1350]);
});

test.each([
  [
    '1.026',
    'salinity',
    'unusual',
    '1.026 looks like specific gravity',
    1.026,
    'SG',
  ],
  ['1026', 'salinity', 'refused', '1026: did you mean 1.026 SG?', 1.026, 'SG'],
  [
    '53',
    'salinity',
    'unusual',
    '53 looks like conductivity in mS/cm',
    53,
    'mS/cm',
  ],
  ['78', 'temperature', 'refused', '78 looks like Fahrenheit', 78, '°F'],
  [
    '150',
    'alkalinity',
    'refused',
    '150 looks like ppm CaCO₃',
    150,
    'ppm CaCO3',
  ],
  ['3.0', 'alkalinity', 'unusual', '3 looks like meq/L', 3, 'meq/L'],
  ['83', 'alkalinity', 'refused', '83: did you mean 8.3?', 8.3, 'dKH'],
  ['12', 'phosphate', 'unusual', '12 looks like ppb phosphorus', 12, 'ppb P'],
  ['60', 'iodine', 'refused', '60 looks like µg/L (ppb)', 60, 'µg/L'],
  ['815', 'ph', 'refused', '815: did you mean 8.15?', 8.15, 'pH'],
])(
  '%s for %s is %s with an offer',
  (text, key, status, message, figure, id) => {
    const entry = read(text, key);
    expect(entry.status).toBe(status);
    expect(entry.offers[0]).toMatchObject({ message, figure, unit: { id } });
  },
);

test.each([
  ['0.05', 'phosphate', 'ppb P'],
  ['0.05', 'nitrite', 'ppb N'],
  ['0.02', 'iodine', 'µg/L'],
  ['0.15', 'silicon', 'µg/L'],
  ['0.015', 'molybdenum', 'µg/L'],
])('%s for %s is too small for %s, and is offered in ppm', (text, key, id) => {
  expect(read(text, key, id)).toMatchObject({
    status: 'unusual',
    offers: [{ figure: Number(text), unit: { id: 'ppm' } }],
  });
});

test.each([
  ['0', 'phosphate', 'ppb P'],
  ['1', 'phosphate', 'ppb P'],
  ['0.004', 'phosphate', 'ppm'],
  ['0.01', 'nitrate', 'ppm'],
  ['0.05', 'cobalt', 'µg/L'],
  ['0.2', 'zinc', 'µg/L'],
])('%s for %s in %s is a real trace', (text, key, id) => {
  expect(read(text, key, id).status).toBe('ok');
});

test('an unusual value is named, and an impossible one gets the limits in its unit', () => {
  expect(read('15.5', 'alkalinity')).toEqual({
    status: 'unusual',
    figure: 15.5,
    message: '15.5 dKH is unusually high',
    offers: [],
  });
  expect(read('120', 'temperature', '°F').message).toBe(
    'Temperature must be within 32–113 °F',
  );
});

test('the record schema refuses what the form refuses', () => {
  const problems = (paramKey, value) =>
    readingSchema
      .safeParse({
        tankId: crypto.randomUUID(),
        takenAt: '2026-03-09T18:00:00Z',
        source: 'manual',
        paramKey,
        value,
      })
      .error?.issues.map(({ message }) => message);
  expect(problems('alkalinity', 40)).toBeUndefined();
  expect(problems('orp', -200)).toBeUndefined();
  expect(problems('custom:par', 90000)).toBeUndefined();
  expect(problems('alkalinity', 83)).toEqual([
    'Alkalinity must be within 0–40 dKH',
  ]);
  expect(problems('iron', -1)).toEqual(['Iron must be within 0–100 mg/L']);
  expect(problems('custom:par', 1e300)).toHaveLength(1);
});

import { expect, test } from 'vitest';
import { createCatalogue } from './catalogue';
import { storedValue } from './exactValue';
import { formatMeasured, formatRange, formatReading } from './format';
import { measure } from './testing/lookUp';

const [custom] = createCatalogue([
  {
    key: 'custom:x',
    label: 'X',
    canonicalUnit: '%',
    defaultMin: 0,
    defaultMax: 100,
  },
]).get('custom:x').units;
const [, dkh] = measure('alkalinity', 'dKH');

test.each([
  [100.25, custom, '100.25'],
  [12.34, custom, '12.34'],
  [1234567.25, custom, '1234567.25'],
  [7.495, dkh, '7.495'],
  [8, dkh, '8.0'],
  [24.7 / 3, dkh, '8.2'],
])(
  'a typed %d keeps its digits, and a computed one is rounded',
  (value, unit, text) => {
    expect(formatReading({ value }, unit)).toBe(text);
  },
);

test('a bound keeps the digits that were typed', () => {
  expect(formatRange({ min: 7.495, max: 9 }, dkh)).toBe('7.495–9');
});

test("a probe's figure is rounded, but never into its target", () => {
  const reading = { value: 7.4951, source: 'controller' };
  expect(formatReading(reading, dkh)).toBe('7.5');
  expect(formatReading(reading, dkh, { min: 7.5, max: 9 })).toBe('7.495');
});

test('ppb phosphorus is shown beside the ppm', () => {
  const [phosphate, ppb] = measure('phosphate', 'ppb P');
  const reading = storedValue(25, phosphate, ppb);
  expect(formatMeasured(reading, phosphate, phosphate.units[0])).toBe(
    '0.077 ppm (25 ppb P)',
  );
  expect(formatMeasured(reading, phosphate, ppb)).toBe('25 ppb P');
});

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { roundTo } from '../numbers/formatNumber';
import { exactValue, storedValue } from './exactValue';
import { formatRange, formatReading, formatValue } from './format';
import { rangeOf } from './targets';
import { catalogue, measure } from './testing/lookUp';
import { changeInUnit, chooseEntryUnit, displayUnit, entryUnit } from './units';
import { volumeUnit } from './volume';

const SEEDED = { seed: 20260309, numRuns: 3000 };

const reading = (figure, key, unitId?) => ({
  paramKey: key,
  ...storedValue(figure, ...measure(key, unitId)),
});
const shown = (stored, unitId?) =>
  formatReading(stored, measure(stored.paramKey, unitId)[1]);

test.each([
  ['alkalinity', 2.5, 'meq/L', 7, 6],
  ['alkalinity', 143, 'ppm CaCO3', 8.008, 3],
  ['salinity', 1.02, 'SG', 26.57, 2],
  ['salinity', 1.025, 'SG', 33.19, 2],
  ['salinity', 1.0264, 'SG', 35.04, 2],
  ['salinity', 1, 'SG', 0, 9],
  ['salinity', 50, 'mS/cm', 32.733, 3],
  ['salinity', 53, 'mS/cm', 34.947, 3],
  ['phosphate', 26, 'ppb P', 0.0797, 4],
  ['phosphate', 0.02, 'ppm P', 0.0613, 4],
  ['nitrate', 2, 'ppm N', 8.853, 3],
  ['nitrite', 50, 'ppb N', 0.1642, 4],
  ['ammonia', 0.1, 'ppm N', 0.1216, 4],
  ['iodine', 60, 'µg/L', 0.06, 9],
  ['iron', 1.5, 'µg/L', 0.0015, 9],
  ['temperature', 78, '°F', 25.5556, 4],
])('%s of %d %s is %d', (key, figure, unitId, canonical, digits) => {
  expect(measure(key, unitId)[1].toCanonical(figure)).toBeCloseTo(
    canonical,
    digits,
  );
});

describe('any usual value in any unit', () => {
  const anyValue = fc
    .tuple(
      fc.constantFrom(
        ...catalogue.all.flatMap((parameter) =>
          parameter.units.map((unit) => ({ parameter, unit })),
        ),
      ),
      fc.integer({ min: 0, max: 1e6 }),
    )
    .map(([{ parameter, unit }, share]) => {
      const { min, max } = parameter.usual;
      return { parameter, unit, canonical: min + ((max - min) * share) / 1e6 };
    });

  test('converts there and back', () => {
    fc.assert(
      fc.property(anyValue, ({ unit, canonical }) => {
        expect(unit.toCanonical(unit.fromCanonical(canonical))).toBeCloseTo(
          canonical,
          9,
        );
      }),
      SEEDED,
    );
  });

  test('is shown and judged as it was typed, after storage', () => {
    fc.assert(
      fc.property(anyValue, ({ parameter, unit, canonical }) => {
        const typed = roundTo(unit.fromCanonical(canonical), unit.decimals);
        const stored = JSON.parse(
          JSON.stringify(reading(typed, parameter.key, unit.id)),
        );
        expect(Number(formatReading(stored, unit))).toBe(typed);
        const bound = unit.toCanonical(typed);
        expect(rangeOf(exactValue(stored), { min: bound, max: bound })).toBe(
          'in',
        );
      }),
      SEEDED,
    );
  });
});

test('78 °F is stored as 25.6 °C, yet shows as 78 and meets a 78 °F maximum', () => {
  const stored = reading(78, 'temperature', '°F');
  expect(stored.value).toBe(25.6);
  expect(shown(stored, '°F')).toBe('78');
  expect(shown(stored, '°C')).toBe('25.6');
  expect(rangeOf(exactValue(stored), { min: 24, max: (78 - 32) / 1.8 })).toBe(
    'in',
  );
});

test('a typed figure that disagrees with the stored value is not judged', () => {
  expect(exactValue({ value: 20, entered: { value: 78, unit: '°F' } })).toBe(
    20,
  );
});

test('10 ppb phosphorus shows as 0.031 ppm phosphate', () => {
  expect(shown(reading(10, 'phosphate', 'ppb P'))).toBe('0.031');
});

test('readings keep the digits typed, and a trace never shows as zero', () => {
  expect(shown(reading(8, 'alkalinity'))).toBe('8.0');
  expect(shown(reading(8.25, 'alkalinity'))).toBe('8.25');
  expect(shown(reading(0, 'nitrate'))).toBe('0');
  expect(shown(reading(1.0264, 'salinity', 'SG'), 'SG')).toBe('1.0264');
  expect(shown(reading(1.026, 'salinity', 'SG'))).toBe('34.5');
  expect(shown({ paramKey: 'copper', value: 0, belowDetection: true })).toBe(
    'Not detected',
  );
  expect(formatValue(0.004, measure('phosphate')[1])).toBe('0.004');
});

test('ranges are fine enough to tell what is inside', () => {
  expect(formatRange(...measure('alkalinity'))).toBe('7.5–9');
  expect(formatRange(...measure('salinity', 'SG'))).toBe('1.0249–1.0271');
  expect(formatRange({ min: -50, max: 20 }, measure('orp')[1])).toBe(
    '-50 to 20',
  );
});

test("the keeper's unit outranks the system's, and an unknown one is ignored", () => {
  const [temperature] = measure('temperature');
  const unitFor = (units) =>
    displayUnit(temperature, { unitSystem: 'imperial', units }).id;
  expect(unitFor(undefined)).toBe('°F');
  expect(unitFor({ temperature: '°C' })).toBe('°C');
  expect(unitFor({ temperature: 'K' })).toBe('°F');
});

test('a change of 1 °C is 1.8 °F', () => {
  expect(changeInUnit(1, 25, measure('temperature', '°F')[1])).toBeCloseTo(1.8);
});

test('US and UK gallons differ', () => {
  expect(formatValue(300, volumeUnit({ unitSystem: 'imperial' }))).toBe('79.3');
  expect(
    formatValue(300, volumeUnit({ unitSystem: 'imperial', gallon: 'uk' })),
  ).toBe('66');
  expect(
    formatValue(300, volumeUnit({ unitSystem: 'metric', gallon: 'uk' })),
  ).toBe('300');
});

test.each([
  ['salinity', 'SG', 'SG'],
  ['phosphate', 'ppb P', 'ppm'],
])('%s typed in %s is then shown in %s', (key, typedIn, shownIn) => {
  const [parameter, unit] = measure(key, typedIn);
  const before = { unitSystem: 'metric' };
  const settings = { ...before, ...chooseEntryUnit(parameter, unit, before) };
  expect(entryUnit(parameter, settings).id).toBe(typedIn);
  expect(displayUnit(parameter, settings).id).toBe(shownIn);
  expect(chooseEntryUnit(...measure(key), settings)).toEqual({
    units: {},
    entryUnits: {},
  });
});

import { expect, test } from 'vitest';
import { createCatalogue } from './catalogue';
import { newCustomKey } from './customParameters';
import { searchParameters } from './search';
import { isWithin, targetFor } from './targets';
import { catalogue } from './testing/lookUp';
import { presetTarget, TANK_KINDS } from './tankKinds';

const custom = (key, label) => ({
  key,
  label,
  canonicalUnit: 'ppm',
  defaultMin: 0.5,
  defaultMax: 0.9,
});

test.each(catalogue.all)(
  '$key has a target inside its limits, and its canonical unit',
  (parameter) => {
    for (const { min, max } of TANK_KINDS.map((kind) =>
      presetTarget(parameter, kind),
    )) {
      expect(min).toBeLessThan(max);
      expect(
        [min, max].every((bound) => isWithin(bound, parameter.usual)),
      ).toBe(true);
    }
    expect(isWithin(parameter.usual.max, parameter.possible)).toBe(true);
    expect(parameter.units.map(({ id }) => id)).toContain(
      parameter.canonicalUnit,
    );
  },
);

test("a tank's own target outranks the default", () => {
  const own = [{ paramKey: 'alkalinity', min: 8, max: 10 }];
  expect(targetFor(catalogue.get('alkalinity'), own)).toEqual({
    min: 8,
    max: 10,
  });
  expect(targetFor(catalogue.get('calcium'), own)).toEqual({
    min: 400,
    max: 450,
  });
});

test('custom parameters join the catalogue but never replace a built-in one', () => {
  const own = createCatalogue([
    custom('custom:doc', 'DOC'),
    custom('calcium', 'Mine'),
  ]);
  expect(own.get('custom:doc')).toMatchObject({
    label: 'DOC',
    min: 0.5,
    staleDays: 35,
    units: [{ decimals: 2 }],
  });
  expect(own.get('calcium').label).toBe('Calcium');
  expect(own.all).toHaveLength(catalogue.all.length + 1);
  expect(own.get('custom:lost').label).toBe('lost');
});

test('a new custom key steps around one that was renamed', () => {
  expect(newCustomKey(' DOC ', catalogue)).toBe('custom:doc');
  expect(
    newCustomKey('DOC', createCatalogue([custom('custom:doc', 'Carbon')])),
  ).toBe('custom:doc 2');
});

test.each([
  ['k', 'potassium'],
  ['NO3', 'nitrate'],
  ['po₄', 'phosphate'],
  ['fe', 'iron'],
  ['ph', 'ph'],
  ['sulfur', 'sulphur'],
  ['stront', 'strontium'],
])('searching for %s finds %s first', (query, key) =>
  expect(searchParameters(catalogue.all, query)[0].parameter.key).toBe(key),
);

test.each([
  ['phosphorus', 'Phosphorus'],
  ['P', 'Phosphorus'],
  ['phosph', undefined],
  ['PO4', undefined],
  ['sg', 'Specific gravity'],
  ['nitrate', undefined],
  ['NO3-N', 'Nitrate nitrogen'],
])('searching for %s implies the unit of %s', (query, label) =>
  expect(searchParameters(catalogue.all, query)[0].measure?.label).toBe(label),
);

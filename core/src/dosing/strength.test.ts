import { expect, test } from 'vitest';
import { builtInParameter } from '../parameters/catalogue';
import { RECIPES } from './recipes';
import { labelOf, labelStrength, strengthFor } from './strength';
import { aProduct } from './testing/builders';

const alkalinity = builtInParameter('alkalinity');
const label = (ml, volume, volumeUnit, rise, riseUnit) => ({
  ml,
  volume,
  volumeUnit,
  rise,
  riseUnit,
});

test.each([
  ['alkalinity', label(5, 100, 'US gal', 0.1, 'dKH'), 0.075708],
  ['alkalinity', label(5, 100, 'UK gal', 0.1, 'dKH'), 0.090922],
  ['alkalinity', label(1, 100, 'L', 0.036, 'meq/L'), 0.1008],
  ['iron', label(1, 100, 'L', 10, 'µg/L'), 0.01],
  ['temperature', label(1, 100, 'L', 1.8, '°F'), 1],
])('%s: %j is %d from 1 ml in 100 L', (key, typed, strength) => {
  expect(labelStrength(typed, builtInParameter(key))).toBeCloseTo(strength, 6);
});

test('a label comes back as typed, unless the strength was changed without it', () => {
  const strengthLabel = label(5, 100, 'US gal', 0.1, 'dKH');
  const shown = (effectPerMlPer100L) =>
    labelOf(
      { effectPerMlPer100L, strengthLabel },
      alkalinity,
      alkalinity.units[1],
    );
  expect(shown(labelStrength(strengthLabel, alkalinity))).toEqual(
    strengthLabel,
  );
  expect(shown(0.056)).toEqual(label(1, 100, 'L', 0.02, 'meq/L'));
});

test('kalkwasser and all-in-one products move calcium with alkalinity', () => {
  const kalk = aProduct({ type: 'kalk', effectPerMlPer100L: 0.00113 });
  const allInOne = aProduct({
    type: 'all_in_one',
    paramKey: 'calcium',
    effectPerMlPer100L: 0.4,
  });
  expect(strengthFor(kalk, 'calcium')).toBeCloseTo(0.0081, 4);
  expect(strengthFor(allInOne, 'alkalinity')).toBeCloseTo(0.056, 3);
  expect(strengthFor(kalk, 'magnesium')).toBeUndefined();
  expect(strengthFor(aProduct(), 'calcium')).toBeUndefined();
});

test('each recipe is within 3% of what its salt gives', () => {
  const molar = (grams, molarMass, litres = 3.785) =>
    grams / molarMass / litres;
  const [dkhPerMolar, calciumPerMolar] = [2804, 40_078];
  const concentrations = [
    molar(594, 84.007) * dkhPerMolar,
    molar(500, 147.01) * calciumPerMolar,
    molar(297, 84.007) * dkhPerMolar,
    molar(250, 147.01) * calciumPerMolar,
    47_000,
    2 * molar(1.5, 74.093, 1) * dkhPerMolar,
  ];
  RECIPES.forEach(({ product }, at) => {
    const ratio = (product.effectPerMlPer100L * 100_000) / concentrations[at];
    expect(Math.abs(ratio - 1)).toBeLessThan(0.03);
  });
});

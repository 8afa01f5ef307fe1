import { expect, it } from 'vitest';
import { builtInMeaning } from './meaning';

it.each([
  ['TA_dKH', 'alkalinity', 'dKH'],
  ['alkalinityDkH', 'alkalinity', 'dKH'],
  ['KH (°dH)', 'alkalinity', 'dKH'],
  ['Alk (Ppm Ca Co3)', 'alkalinity', 'ppm CaCO3'],
  ['dKH', 'alkalinity', 'dKH'],
  ['Total Alkalinity [meq/l]', 'alkalinity', 'meq/L'],
  ['Carbonate Hardness milliequivalents per litre', 'alkalinity', 'meq/L'],
  ['Alk (mg/L as CaCO₃)', 'alkalinity', 'ppm CaCO3'],
  ['Alk (target 8-9)', 'alkalinity', undefined],
  ['Salinity_psu', 'salinity', 'ppt'],
  ['Salinity (‰)', 'salinity', 'ppt'],
  ['S.G.', 'salinity', 'SG'],
  ['Specific Gravity', 'salinity', 'SG'],
  ['Conductivity', 'salinity', 'mS/cm'],
  ['Cond (µS/cm)', 'salinity', 'µS/cm'],
  ['NO₃ (mg/L)', 'nitrate', 'ppm'],
  ['NO3-N (mg/L)', 'nitrate', 'ppm N'],
  ['Nitrite Marine ULR ppb', 'nitrite', 'ppb N'],
  ['NH3/NH4+', 'ammonia', undefined],
  ['PO₄ (ppb)', 'phosphate', 'µg/L'],
  ['PO4-P (ppm)', 'phosphate', 'ppm P'],
  ['Phosphorus (μg/L)', 'phosphate', 'ppb P'],
  ['Phosphate Marine ULR ppm PO₄³⁻', 'phosphate', 'ppm'],
  ['Mg (mg/L)', 'magnesium', 'ppm'],
  ['Magnesium (Mg2+) milligrams per litre', 'magnesium', 'ppm'],
  ['Calcium - Salifert', 'calcium', undefined],
  ['TempF', 'temperature', '°F'],
  ['Water temp ℃', 'temperature', '°C'],
  ['T (ºC)', 'temperature', '°C'],
  ['Redox (mV)', 'orp', 'mV'],
  ['pH pH', 'ph', undefined],
  ['Iodine (I2) ug/l', 'iodine', 'µg/L'],
  ['F (mg/L)', 'fluoride', 'ppm'],
  ['Aluminum ng/L', 'aluminium', 'ng/L'],
])('reads %s', (heading, paramKey, unitId) => {
  expect(builtInMeaning(heading)).toMatchObject({ paramKey, unitId });
});

it.each([
  'pH_mv',
  'Alk dose',
  'Calcium (ml)',
  'Alk target',
  'Δ Alk',
  'Alk +/-',
  'Alk/day',
  'Room temp',
  'Ca reactor pH',
  'Ca:Mg',
  'NO3/PO4',
  'Calcium (mmol/L)',
  'TDS (ppm)',
  'CO2 (ppm)',
  'mg/L',
  'V',
  'constructor',
])('leaves %s to the keeper', (heading) => {
  expect(builtInMeaning(heading)).toBeUndefined();
});

import {
  conductivityOfSalinity,
  gravityOfSalinity,
  salinityOfConductivity,
  salinityOfGravity,
} from './seawater';
import { microgramsPerLitre, ppm, scaledUnit, type Unit } from './unit';

const DKH_PER_MEQ = 2.8;
const CACO3_PER_MEQ = 50;
const PHOSPHATE_PER_PHOSPHORUS = 3.0661;
const NITRITE_PER_NITROGEN = 3.2844;

const asNitrogen = (ionPerNitrogen: number, decimals: number) =>
  scaledUnit('ppm N', decimals, 1 / ionPerNitrogen, {
    name: 'ppm nitrogen',
    kitOnly: true,
    rare: true,
  });

export const ALKALINITY_UNITS = [
  scaledUnit('dKH', 1),
  scaledUnit('meq/L', 2, 1 / DKH_PER_MEQ),
  scaledUnit('ppm CaCO3', 0, CACO3_PER_MEQ / DKH_PER_MEQ, {
    label: 'ppm CaCO₃',
    name: 'ppm CaCO₃',
  }),
] as const;

export const NITRATE_UNITS = [
  ppm(1, { dropsZeros: true }),
  asNitrogen(4.4266, 2),
] as const;

export const NITRITE_UNITS = [
  ppm(2),
  asNitrogen(NITRITE_PER_NITROGEN, 3),
  scaledUnit('ppb N', 0, 1000 / NITRITE_PER_NITROGEN, {
    name: 'ppb nitrogen',
    kitOnly: true,
  }),
] as const;

export const AMMONIA_UNITS = [ppm(2), asNitrogen(1.2159, 2)] as const;

export const PHOSPHATE_UNITS = [
  ppm(2, { convertedDecimals: 3 }),
  scaledUnit('ppb P', 0, 1000 / PHOSPHATE_PER_PHOSPHORUS, {
    name: 'ppb phosphorus',
    kitOnly: true,
  }),
  scaledUnit('ppm P', 3, 1 / PHOSPHATE_PER_PHOSPHORUS, {
    name: 'ppm phosphorus',
    kitOnly: true,
    rare: true,
  }),
  microgramsPerLitre(0, {
    name: 'µg/L (ppb) phosphate',
    kitOnly: true,
    rare: true,
  }),
] as const;

export const SALINITY_UNITS = [
  scaledUnit('ppt', 1),
  {
    id: 'SG',
    label: 'SG',
    name: 'specific gravity',
    decimals: 3,
    toCanonical: salinityOfGravity,
    fromCanonical: gravityOfSalinity,
  },
  {
    id: 'mS/cm',
    label: 'mS/cm',
    name: 'conductivity in mS/cm',
    decimals: 1,
    toCanonical: salinityOfConductivity,
    fromCanonical: conductivityOfSalinity,
  },
] as const satisfies Unit[];

export const FAHRENHEIT: Unit = {
  id: '°F',
  label: '°F',
  name: 'Fahrenheit',
  decimals: 1,
  dropsZeros: true,
  toCanonical: (degrees) => (degrees - 32) / 1.8,
  fromCanonical: (degrees) => degrees * 1.8 + 32,
};

export const TEMPERATURE_UNITS = [
  scaledUnit('°C', 1, 1, { name: 'Celsius', dropsZeros: true }),
  FAHRENHEIT,
] as const;

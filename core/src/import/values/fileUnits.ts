import type { Parameter } from '../../parameters/parameter';
import {
  salinityOfConductivity,
  salinityOfGravity,
} from '../../parameters/seawater';
import {
  microgramsPerLitre,
  scaledUnit,
  type Unit,
} from '../../parameters/unit';

const PURE_WATER_DENSITY = 0.99704642;
const SILICA_PER_SILICON = 2.1393;

const asNitrogenInPpb = (ppmN: Unit) =>
  scaledUnit('ppb N', 0, 1, {
    name: 'ppb nitrogen',
    toCanonical: (figure) => ppmN.toCanonical(figure / 1000),
  });

const SALINITY = [
  scaledUnit('µS/cm', 0, 1, {
    name: 'conductivity in µS/cm',
    toCanonical: (figure) => salinityOfConductivity(figure / 1000),
  }),
  scaledUnit('g/cm³', 4, 1, {
    name: 'density in g/cm³',
    toCanonical: (figure) => salinityOfGravity(figure / PURE_WATER_DENSITY),
  }),
];

const BY_MASS = [microgramsPerLitre(0), scaledUnit('ng/L', 0, 1e6)];

const SILICA = scaledUnit('ppm SiO2', 2, SILICA_PER_SILICON, {
  name: 'ppm silica (SiO₂)',
});

/** A parameter's own units, then those that only files use, and only read. */
export function fileUnits({ key, canonicalUnit, units }: Parameter): Unit[] {
  const extra = [
    ...(key === 'salinity' ? SALINITY : []),
    ...(key === 'silicon' ? [SILICA] : []),
    ...units.filter(({ id }) => id === 'ppm N').map(asNitrogenInPpb),
    ...(canonicalUnit === 'ppm' ? BY_MASS : []),
  ];
  return [
    ...units,
    ...extra.filter(({ id }) => !units.some((unit) => unit.id === id)),
  ];
}

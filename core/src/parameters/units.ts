import type { Settings } from '../records/settings';
import type { Parameter } from './parameter';
import type { Unit } from './unit';
import { FAHRENHEIT } from './waterUnits';

export type { Unit };

export type UnitSettings = Pick<Settings, 'unitSystem' | 'units'>;

export const unitsOf = (parameter: Parameter) => parameter.units;

export const findUnit = (parameter: Parameter, id: string | undefined) =>
  parameter.units.find((unit) => unit.id === id);

export const canonicalUnitOf = (parameter: Parameter) =>
  findUnit(parameter, parameter.canonicalUnit) ?? parameter.units[0];

/** The keeper's choice for this parameter, else their unit system's. */
export const displayUnit = (parameter: Parameter, settings: UnitSettings) =>
  findUnit(parameter, settings.units?.[parameter.key]) ??
  (settings.unitSystem === 'imperial'
    ? findUnit(parameter, FAHRENHEIT.id)
    : undefined) ??
  parameter.units[0];

/** Converts a difference around `near`: a rise of 1 °C is 1.8 °F, not 33.8. */
export const changeInUnit = (change: number, near: number, unit: Unit) =>
  unit.fromCanonical(near + change) - unit.fromCanonical(near);

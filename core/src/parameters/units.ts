import type { Settings } from '../records/settings';
import type { Parameter } from './parameter';
import type { Unit } from './unit';
import { FAHRENHEIT } from './waterUnits';

export type { Unit };

export type UnitSettings = Pick<
  Settings,
  'unitSystem' | 'units' | 'entryUnits'
>;

export const findUnit = (parameter: Parameter, id: string | undefined) =>
  parameter.units.find((unit) => unit.id === id);

export const canonicalUnitOf = (parameter: Parameter) =>
  findUnit(parameter, parameter.canonicalUnit) ?? parameter.units[0];

export const defaultUnit = (parameter: Parameter) =>
  findUnit(parameter, parameter.defaultUnitId) ?? parameter.units[0];

/** The keeper's choice for this parameter, else their unit system's. */
export const displayUnit = (parameter: Parameter, settings: UnitSettings) =>
  findUnit(parameter, settings.units?.[parameter.key]) ??
  (settings.unitSystem === 'imperial'
    ? findUnit(parameter, FAHRENHEIT.id)
    : undefined) ??
  defaultUnit(parameter);

/** Converts a difference around `near`: a rise of 1 °C is 1.8 °F, not 33.8. */
export const changeInUnit = (change: number, near: number, unit: Unit) =>
  unit.fromCanonical(near + change) - unit.fromCanonical(near);

/** The unit that a new test is typed in. */
export const entryUnit = (parameter: Parameter, settings: UnitSettings) =>
  findUnit(parameter, settings.entryUnits?.[parameter.key]) ??
  displayUnit(parameter, settings);

const without = (key: string, unitIds: Settings['units'] = {}) =>
  Object.fromEntries(Object.entries(unitIds).filter(([each]) => each !== key));

/** The settings change that returns a parameter to its unit system's unit. */
export const forgetUnit = (key: string, settings: UnitSettings) => ({
  units: without(key, settings.units),
  entryUnits: without(key, settings.entryUnits),
});

export function chooseDisplayUnit(
  parameter: Parameter,
  unit: Unit,
  settings: UnitSettings,
) {
  const change = forgetUnit(parameter.key, settings);
  if (displayUnit(parameter, { ...settings, ...change }).id !== unit.id) {
    change.units[parameter.key] = unit.id;
  }
  return change;
}

/** Who types SG wants to see SG; who types ppb phosphorus wants phosphate. */
export const chooseEntryUnit = (
  parameter: Parameter,
  unit: Unit,
  settings: UnitSettings,
) =>
  unit.kitOnly
    ? { entryUnits: { ...settings.entryUnits, [parameter.key]: unit.id } }
    : chooseDisplayUnit(parameter, unit, settings);

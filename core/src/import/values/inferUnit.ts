import { numberCandidates } from '../../numbers/parseNumber';
import { isPossible, isUsual } from '../../parameters/believable';
import type { Parameter } from '../../parameters/parameter';
import { isWithin } from '../../parameters/targets';
import type { Unit } from '../../parameters/unit';
import { canonicalUnitOf } from '../../parameters/units';
import type { Column } from '../layout/log';
import { cellText } from '../sheet';
import { fileUnits } from './fileUnits';

/** This share of a column may be slips of the pen, at either end. */
const SLIPS = 0.15;

/** A column's middle figure and its ends, zeros apart, as they fit most units. */
export function spreadOf(column: Column, parameter: Parameter) {
  const figures = column.cells
    .map((cell) => numberCandidates(cellText(cell), true))
    .map(
      (all) =>
        all.find((each) => isWithin(each, parameter.usual)) ?? all[0] ?? 0,
    )
    .filter((figure) => figure !== 0)
    .sort((a, b) => a - b);
  const middle = Math.floor((figures.length - 1) / 2);
  const slips = Math.min(middle, Math.floor(figures.length * SLIPS) || 1);
  const ends = [figures[slips] ?? [], figures.at(-1 - slips) ?? []].flat();
  return { typical: figures[middle], ends };
}

/** Where a fair share of a column doesn't fit its unit, the units that it does fit. */
export function betterUnits(ends: number[], parameter: Parameter, unit: Unit) {
  // No reef's kit reads this high, though a form would accept it.
  const isPpb =
    parameter.ceilingOnly &&
    parameter.group === 'water' &&
    unit.id === 'ppm' &&
    ends[0]! > 10;
  const fits = !isPpb && ends.every((end) => isPossible(end, parameter, unit));
  // A figure in ppt among specific gravities is read as what it is.
  if (fits || unit.id === 'SG') return [];
  return fileUnits(parameter).filter(
    (each) =>
      each.id !== 'ng/L' && ends.every((end) => isUsual(end, parameter, each)),
  );
}

function unitsThatFit(parameter: Parameter, typical: number): Unit[] {
  const canonical = canonicalUnitOf(parameter);
  const others = parameter.units.filter(
    (unit) => !unit.id.endsWith(' N') && isUsual(typical, parameter, unit),
  );
  if (others.length === 0 || others.includes(canonical)) return [canonical];
  // No reef lives at 1.026 or 53 ppt, though a form would accept either.
  if (parameter.key === 'salinity') return others;
  // Labs give traces in µg/L and home kits in ppm, and both may be believable.
  const isOpen =
    parameter.group === 'lab'
      ? typical < Math.max(0.5, parameter.min * 250)
      : isPossible(typical, parameter, canonical);
  const isLowAlkalinity =
    parameter.key === 'alkalinity' && typical >= 4 && typical < 5;
  return [...(isOpen ? [canonical] : []), ...(isLowAlkalinity ? [] : others)];
}

/**
 * The units that a column with none in its heading could be in. One settles
 * it, several are a question, and none means that it is something else.
 */
export function inferUnits(
  parameter: Parameter,
  element: string | undefined,
  typical = 0,
): Unit[] {
  const named = (id: string) =>
    parameter.units.filter((unit) => unit.id === id);
  if (element)
    return named(
      `${element === 'P' && typical >= 1 ? 'ppb' : 'ppm'} ${element}`,
    );
  if (typical === 0) return [canonicalUnitOf(parameter)];
  if (parameter.key === 'salinity' && isGravityWithoutPoint(typical))
    return named('SG');
  const units = unitsThatFit(parameter, typical);
  // A "Ca" column of twelves is millilitres dosed.
  const isFarTooLow = (unit: Unit) =>
    parameter.possible.min === 0 &&
    typical > 0 &&
    unit.toCanonical(typical) < parameter.usual.min / 3;
  return units.every(isFarTooLow) ? [] : units;
}

/** Specific gravity is often written as it is said: 1026. */
export const isGravityWithoutPoint = (figure: number) =>
  figure > 1000 && figure < 1050;

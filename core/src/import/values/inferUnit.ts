import { numberCandidates } from '../../numbers/parseNumber';
import { isPossible, isUsual } from '../../parameters/believable';
import type { Parameter } from '../../parameters/parameter';
import { isWithin } from '../../parameters/targets';
import type { Unit } from '../../parameters/unit';
import { canonicalUnitOf, findUnit } from '../../parameters/units';
import type { Meaning } from '../headings/meaning';
import type { Column } from '../layout/log';
import { cellText } from '../sheet';

/** The middle figure, zeros apart, as they are the same in most units. */
function typicalFigure(column: Column, parameter: Parameter) {
  const figures = column.sample
    .cells()
    .flatMap((cell) => {
      const candidates = numberCandidates(cellText(cell), true);
      const usual = candidates.find((figure) =>
        isWithin(figure, parameter.usual),
      );
      return usual ?? candidates[0] ?? [];
    })
    .filter((figure) => figure !== 0)
    .sort((a, b) => a - b);
  return figures[Math.floor((figures.length - 1) / 2)];
}

function unitsNamed(parameter: Parameter, ...ids: string[]) {
  return ids.flatMap((id) => findUnit(parameter, id) ?? []);
}

function unitsThatFit(parameter: Parameter, typical: number): Unit[] {
  const canonical = canonicalUnitOf(parameter);
  const others = parameter.units.filter(
    (unit) =>
      unit !== canonical &&
      !unit.id.endsWith(' N') &&
      isUsual(typical, parameter, unit),
  );
  // Labs give traces in µg/L and home kits in ppm, and both may be believable.
  const isTrace = parameter.group === 'lab' && parameter.units.length > 1;
  if (isUsual(typical, parameter, canonical)) return [canonical];
  if (others.length === 0) return [canonical];
  // No reef lives at 1.026 or 53 ppt, though a form would accept either.
  if (parameter.key === 'salinity') return others;
  if (parameter.key === 'alkalinity' && typical >= 4 && typical < 5) {
    return [canonical];
  }
  const isOpen = isTrace
    ? typical < parameter.min * 250 || typical < 0.5
    : isPossible(typical, parameter, canonical);
  return isOpen ? [canonical, ...others] : others;
}

/**
 * The units that a column with none in its heading could be in. One settles
 * it, several are a question, and none means that it is something else.
 */
export function inferUnits(
  parameter: Parameter,
  meaning: Meaning | undefined,
  column: Column,
): Unit[] {
  const typical = typicalFigure(column, parameter);
  const element = meaning?.countedAs;
  if (element) {
    const isPpb = element === 'P' && (typical ?? 0) >= 1;
    return unitsNamed(parameter, `${isPpb ? 'ppb' : 'ppm'} ${element}`);
  }
  if (typical === undefined) return [canonicalUnitOf(parameter)];
  if (parameter.key === 'salinity' && isGravityWithoutPoint(typical)) {
    return unitsNamed(parameter, 'SG');
  }
  const units = unitsThatFit(parameter, typical);
  // A "Ca" column of twelves is millilitres dosed.
  const isFarTooLow = (unit: Unit) =>
    parameter.possible.min === 0 &&
    unit.toCanonical(typical) < parameter.usual.min / 3 &&
    typical > 0;
  return units.every(isFarTooLow) ? [] : units;
}

/** Specific gravity is often written as it is said: 1026. */
export const isGravityWithoutPoint = (figure: number) =>
  figure > 1000 && figure < 1050;

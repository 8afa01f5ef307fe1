import { numberCandidates } from '../numbers/parseNumber';
import { formatRange, withUnit } from './format';
import type { Parameter } from './parameter';
import { isWithin } from './targets';
import type { Unit } from './unit';

export const isPossible = (figure: number, parameter: Parameter, unit: Unit) =>
  isWithin(unit.toCanonical(figure), parameter.possible);

export const isUsual = (figure: number, parameter: Parameter, unit: Unit) =>
  isWithin(unit.toCanonical(figure), parameter.usual);

export const refusalMessage = (parameter: Parameter, unit: Unit) =>
  `${parameter.label} must be within ${withUnit(formatRange(parameter.possible, unit), unit)}`;

/**
 * What a text can mean for this parameter: `1,350` is 1350 for magnesium and
 * `1,025` is 1.025 for specific gravity. None means that it is not a number,
 * and two that the keeper must be asked. A lone answer may still be impossible.
 */
export function believableFigures(
  text: string,
  parameter: Parameter,
  unit: Unit,
) {
  const candidates = numberCandidates(text, true);
  if (candidates.length < 2) return candidates;
  const usual = candidates.filter((each) => isUsual(each, parameter, unit));
  if (usual.length === 1) return usual;
  const plain = numberCandidates(text);
  const possible = plain.filter((each) => isPossible(each, parameter, unit));
  return possible.length > 0 ? possible : plain.slice(0, 1);
}

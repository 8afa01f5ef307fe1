import { formatNumber, roundTo } from '../numbers/formatNumber';
import { exactValue, type Measured } from './exactValue';
import type { Bounds, Parameter } from './parameter';
import { rangeOf } from './targets';
import type { Unit } from './unit';

export const NOT_DETECTED = 'Not detected';

const MOST_DECIMALS = 7;
const MOST_TYPED_DIGITS = 7;

/** Takes more decimals where the usual number would show a trace as zero. */
function formatFigure(figure: number, decimals: number, least: number) {
  let most = decimals;
  while (most < MOST_DECIMALS && roundTo(figure, most) === 0) most += 1;
  return formatNumber(figure, most, least);
}

const leastDecimals = (unit: Unit) => (unit.dropsZeros ? 0 : unit.decimals);

export const formatValue = (canonical: number, unit: Unit) =>
  formatFigure(
    unit.fromCanonical(canonical),
    unit.decimals,
    leastDecimals(unit),
  );

/** A figure that is already in `unit`, with the digits that were typed. */
export const formatTyped = (figure: number, unit: Unit) =>
  formatNumber(figure, MOST_DECIMALS, leastDecimals(unit));

const isExactly = (rounded: number, figure: number) =>
  Math.abs(rounded - figure) <= Math.abs(figure) * 1e-12;

/** Arithmetic leaves a long tail of digits, which typing does not. */
const looksTyped = (figure: number) =>
  isExactly(Number(figure.toPrecision(MOST_TYPED_DIGITS)), figure) ||
  isExactly(roundTo(figure, 2), figure);

function usualDecimals(reading: Measured, figure: number, unit: Unit) {
  const converted = unit.convertedDecimals ?? unit.decimals;
  if (reading.entered) return converted;
  if (reading.source !== 'controller' && looksTyped(figure))
    return MOST_DECIMALS;
  const finer = unit.decimals + 1;
  return isExactly(roundTo(figure, finer), figure) ? finer : converted;
}

/**
 * The number alone, as it was typed. Given the target, a converted figure is
 * never rounded to the other side of it.
 */
export function formatReading(reading: Measured, unit: Unit, target?: Bounds) {
  if (reading.belowDetection) return NOT_DETECTED;
  if (reading.entered?.unit === unit.id) {
    return formatTyped(reading.entered.value, unit);
  }
  const value = exactValue(reading);
  const figure = unit.fromCanonical(value);
  const misleads = (decimals: number) =>
    target &&
    rangeOf(unit.toCanonical(roundTo(figure, decimals)), target) !==
      rangeOf(value, target);
  let decimals = usualDecimals(reading, figure, unit);
  while (decimals < MOST_DECIMALS && misleads(decimals)) decimals += 1;
  return formatFigure(figure, decimals, leastDecimals(unit));
}

/** What the kit showed, where that measures something else: "25 ppb P". */
export function kitFigure(reading: Measured, parameter: Parameter, unit: Unit) {
  const { entered } = reading;
  const kitUnit = parameter.units.find(({ id }) => id === entered?.unit);
  if (!entered || !kitUnit?.kitOnly || kitUnit === unit) return undefined;
  return withUnit(formatTyped(entered.value, kitUnit), kitUnit);
}

/** A reading with its unit and its kit's figure: "0.077 ppm (25 ppb P)". */
export function formatMeasured(
  reading: Measured,
  parameter: Parameter,
  unit: Unit,
  target?: Bounds,
) {
  const shown = withUnit(formatReading(reading, unit, target), unit);
  const typed = kitFigure(reading, parameter, unit);
  return typed ? `${shown} (${typed})` : shown;
}

/** As typed, else one decimal finer than a value, so that it is never misread. */
export function formatBound(canonical: number, unit: Unit) {
  const figure = unit.fromCanonical(canonical);
  const decimals = looksTyped(figure) ? MOST_DECIMALS : unit.decimals + 1;
  return formatFigure(figure, decimals, 0);
}

export const formatRange = ({ min, max }: Bounds, unit: Unit) =>
  [min, max]
    .map((bound) => formatBound(bound, unit))
    .join(min < 0 ? ' to ' : '–');

/** Adds the unit to any of the texts above. */
export const withUnit = (text: string, unit: Unit) =>
  unit.label && text !== NOT_DETECTED ? `${text} ${unit.label}` : text;

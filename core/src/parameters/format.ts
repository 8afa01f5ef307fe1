import { formatNumber, roundTo } from '../numbers/formatNumber';
import { exactValue, type Measured } from './exactValue';
import type { Bounds } from './parameter';
import type { Unit } from './unit';

export const NOT_DETECTED = 'Not detected';

const MOST_DECIMALS = 7;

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
  formatFigure(figure, unit.decimals + 2, leastDecimals(unit));

/** The number alone, as typed where it was typed in this unit. */
export function formatReading(reading: Measured, unit: Unit) {
  if (reading.belowDetection) return NOT_DETECTED;
  if (reading.entered?.unit === unit.id) {
    return formatTyped(reading.entered.value, unit);
  }
  const figure = unit.fromCanonical(exactValue(reading));
  const looksTyped =
    Math.abs(roundTo(figure, unit.decimals + 1) - figure) < 1e-9;
  const decimals =
    looksTyped && !reading.entered
      ? unit.decimals + 1
      : (unit.convertedDecimals ?? unit.decimals);
  return formatFigure(figure, decimals, leastDecimals(unit));
}

/** One decimal finer than a value, so that a bound is never misread. */
export const formatBound = (canonical: number, unit: Unit) =>
  formatFigure(unit.fromCanonical(canonical), unit.decimals + 1, 0);

export const formatRange = ({ min, max }: Bounds, unit: Unit) =>
  [min, max]
    .map((bound) => formatBound(bound, unit))
    .join(min < 0 ? ' to ' : '–');

/** Adds the unit to any of the texts above. */
export const withUnit = (text: string, unit: Unit) =>
  unit.label && text !== NOT_DETECTED ? `${text} ${unit.label}` : text;

import { formatNumber } from '../numbers/formatNumber';
import { isUsual } from './believable';
import type { Parameter } from './parameter';
import type { Unit } from './unit';

/** What the keeper may have meant. */
export interface Offer {
  figure: number;
  unit: Unit;
  message: string;
}

const plain = (figure: number) => formatNumber(figure, 7);

function withLostPoint(figure: number, parameter: Parameter, unit: Unit) {
  if (!Number.isInteger(figure)) return undefined;
  return [10, 100, 1000, 10000]
    .map((divisor) => figure / divisor)
    .find((shifted) => isUsual(shifted, parameter, unit));
}

/** Units that differ by less than this are not told apart by a figure's size. */
const MUCH_LARGER = 100;

/**
 * For a figure too small to be meant in its unit, such as 0.05 ppb, the larger
 * units in which it would be ordinary.
 */
export function largerUnitOffers(
  figure: number,
  parameter: Parameter,
  unit: Unit,
) {
  const value = unit.toCanonical(figure);
  const isTooSmall =
    figure < 10 ** -unit.decimals || value < parameter.min / MUCH_LARGER;
  if (figure <= 0 || !isTooSmall) return [];
  return slipOffers(figure, parameter, unit).filter(
    (offer) => offer.unit.toCanonical(offer.figure) > value * MUCH_LARGER,
  );
}

/** Explanations of an unusual figure: another unit, or a lost decimal point. */
export function slipOffers(figure: number, parameter: Parameter, unit: Unit) {
  const others = parameter.units.filter(
    (other) => other.id !== unit.id && !other.rare,
  );
  const offers: Offer[] = others
    .filter((other) => isUsual(figure, parameter, other))
    .map((other) => ({
      figure,
      unit: other,
      message: `${plain(figure)} looks like ${other.name}`,
    }));

  // Specific gravity is often said without its point: "ten twenty-six".
  const gravity = others.filter((other) => other.id === 'SG');
  for (const each of [unit, ...gravity]) {
    const shifted = withLostPoint(figure, parameter, each);
    if (shifted === undefined) continue;
    const meant = plain(shifted) + (each === unit ? '' : ` ${each.label}`);
    offers.push({
      figure: shifted,
      unit: each,
      message: `${plain(figure)}: did you mean ${meant}?`,
    });
  }
  return offers;
}

import {
  believableFigures,
  isPossible,
  isUsual,
  refusalMessage,
} from './believable';
import { formatTyped, withUnit } from './format';
import type { Parameter } from './parameter';
import { largerUnitOffers, type Offer, slipOffers } from './slips';
import type { Unit } from './unit';

export type Entry =
  | { status: 'empty' }
  | { status: 'refused'; message: string; offers: Offer[] }
  | { status: 'unusual'; figure: number; message: string; offers: Offer[] }
  | { status: 'ok'; figure: number };

/** Judges a typed value. An `unusual` one is saved once it is confirmed. */
export function readEntry(
  text: string,
  parameter: Parameter,
  unit: Unit,
): Entry {
  if (text.trim() === '') return { status: 'empty' };
  const figures = believableFigures(text, parameter, unit);
  const [figure] = figures;
  if (figure === undefined) {
    return { status: 'refused', message: 'Enter a number', offers: [] };
  }
  if (figures.length > 1) {
    const message = `Is that ${figures.join(' or ')}?`;
    const offers = figures.map((each) => ({ figure: each, unit, message }));
    return { status: 'refused', message, offers };
  }
  const unusually = (way: string) =>
    `${withUnit(formatTyped(figure, unit), unit)} is unusually ${way}`;
  if (isUsual(figure, parameter, unit)) {
    const offers = largerUnitOffers(figure, parameter, unit);
    return offers.length > 0
      ? { status: 'unusual', figure, message: unusually('low'), offers }
      : { status: 'ok', figure };
  }

  const offers = slipOffers(figure, parameter, unit);
  if (!isPossible(figure, parameter, unit)) {
    const message = refusalMessage(parameter, unit);
    return { status: 'refused', message, offers };
  }
  const way = unit.toCanonical(figure) < parameter.usual.min ? 'low' : 'high';
  return { status: 'unusual', figure, message: unusually(way), offers };
}

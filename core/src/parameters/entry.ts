import {
  believableFigures,
  isPossible,
  isUsual,
  refusalMessage,
} from './believable';
import { formatTyped, withUnit } from './format';
import type { Parameter } from './parameter';
import { slipOffers, type Offer } from './slips';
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
  if (isUsual(figure, parameter, unit)) return { status: 'ok', figure };

  const offers = slipOffers(figure, parameter, unit);
  if (!isPossible(figure, parameter, unit)) {
    const message = refusalMessage(parameter, unit);
    return { status: 'refused', message, offers };
  }
  const way = unit.toCanonical(figure) < parameter.usual.min ? 'low' : 'high';
  const message = `${withUnit(formatTyped(figure, unit), unit)} is unusually ${way}`;
  return { status: 'unusual', figure, message, offers };
}

import { roundTo } from '../numbers/formatNumber';
import type { Unit } from '../parameters/unit';

/** To `decimals`, or to two digits of a trace that would otherwise be lost. */
export const rounded = (figure: number, decimals: number) =>
  Math.abs(figure) < 10 ** (1 - decimals)
    ? roundTo(Number(figure.toPrecision(2)), decimals + 4)
    : roundTo(figure, decimals);

/** A canonical value in the keeper's unit, one decimal finer than a tile. */
export const inUnit = (canonical: number, unit: Unit) =>
  rounded(unit.fromCanonical(canonical), unit.decimals + 1);

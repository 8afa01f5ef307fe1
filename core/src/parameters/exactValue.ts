import { roundTo } from '../numbers/formatNumber';
import type { Parameter } from './parameter';
import type { Unit } from './unit';
import { FAHRENHEIT } from './waterUnits';

export interface StoredValue {
  value: number;
  entered?: { value: number; unit: string };
}

export interface Measured extends StoredValue {
  paramKey: string;
  belowDetection?: boolean;
  source?: string;
}

const TEMPERATURE_DECIMALS = 1;

/** The fields that store a figure given in `unit`. */
export function storedValue(
  figure: number,
  parameter: Parameter,
  unit: Unit,
): StoredValue {
  const exact = unit.toCanonical(figure);
  const value =
    parameter.key === 'temperature'
      ? roundTo(exact, TEMPERATURE_DECIMALS)
      : exact;
  return unit.id === parameter.canonicalUnit
    ? { value }
    : { value, entered: { value: figure, unit: unit.id } };
}

/** The canonical figure before storage rounded it, as it does temperature. */
export function exactValue({ value, entered }: StoredValue) {
  if (entered?.unit !== FAHRENHEIT.id) return value;
  const exact = FAHRENHEIT.toCanonical(entered.value);
  return roundTo(exact, TEMPERATURE_DECIMALS) === value ? exact : value;
}

import type * as z from 'zod';
import type { Parameter } from '../parameters/parameter';
import type { Unit } from '../parameters/unit';
import { changeInUnit, findUnit } from '../parameters/units';
import { VOLUME_UNITS } from '../parameters/volume';
import type { strengthLabelSchema } from '../records/dosing';
import type { RecordData } from '../records/kinds';

type Product = RecordData<'product'>;
export type StrengthLabel = z.output<typeof strengthLabelSchema>;

/** Specific gravity and conductivity are not linear, so a rise starts from here. */
const middleOf = ({ min, max }: Parameter) => (min + max) / 2;

/** The rise from 1 ml in 100 L, in the canonical unit. */
export function labelStrength(label: StrengthLabel, parameter: Parameter) {
  const unit = findUnit(parameter, label.riseUnit);
  const volume = VOLUME_UNITS.find(({ id }) => id === label.volumeUnit);
  if (!unit || !volume) return undefined;
  const start = unit.fromCanonical(middleOf(parameter));
  const rise = unit.toCanonical(start + label.rise) - unit.toCanonical(start);
  return tidy((rise * volume.toCanonical(label.volume)) / 100 / label.ml);
}

const tidy = (figure: number) => Number(figure.toPrecision(9));

export const isSameStrength = (a = NaN, b = NaN) => Math.abs(a / b - 1) < 1e-6;

/** The product's label as it was typed, or else one that gives its strength. */
export function labelOf(
  {
    effectPerMlPer100L: strength,
    strengthLabel,
  }: Pick<Product, 'effectPerMlPer100L' | 'strengthLabel'>,
  parameter: Parameter,
  unit: Unit,
): StrengthLabel | undefined {
  if (!strength) return undefined;
  if (
    strengthLabel &&
    isSameStrength(labelStrength(strengthLabel, parameter), strength)
  ) {
    return strengthLabel;
  }
  const rise = tidy(changeInUnit(strength, middleOf(parameter), unit));
  return { ml: 1, volume: 100, volumeUnit: 'L', rise, riseUnit: unit.id };
}

/** The ppm of calcium that a skeleton takes, and these products give, for each dKH. */
const CALCIUM_PER_DKH = 7.16;

const BALANCED: Partial<Record<string, number>> = {
  alkalinity: 1,
  calcium: CALCIUM_PER_DKH,
};

/** Kalkwasser and all-in-one products raise alkalinity and calcium together. */
export const isBalanced = ({ type, paramKey = 'alkalinity' }: Product) =>
  (type === 'kalk' || type === 'all_in_one') && paramKey in BALANCED;

export const moves = (product: Product, paramKey: string) =>
  product.paramKey === paramKey ||
  (isBalanced(product) && paramKey in BALANCED);

/** A product's strength for any parameter that it moves, where that is known. */
export function strengthFor(product: Product, paramKey: string) {
  const { effectPerMlPer100L: strength, paramKey: linked } = product;
  if (!strength || !linked || !moves(product, paramKey)) return undefined;
  return linked === paramKey
    ? strength
    : (strength * BALANCED[paramKey]!) / BALANCED[linked]!;
}

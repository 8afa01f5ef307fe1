import type { Bounds, Parameter } from './parameter';

export type Target = Bounds;

export type RangeStatus = 'low' | 'in' | 'high';

const FLOATING_POINT_SLACK = 1e-9;

/** `tankTargets` are the `tankTarget` records of one tank. */
export function targetFor(
  parameter: Parameter,
  tankTargets: readonly (Target & { paramKey: string })[],
): Target {
  const { min, max } =
    tankTargets.find(({ paramKey }) => paramKey === parameter.key) ?? parameter;
  return { min, max };
}

export function rangeOf(value: number, { min, max }: Target): RangeStatus {
  if (value < min - FLOATING_POINT_SLACK) return 'low';
  return value > max + FLOATING_POINT_SLACK ? 'high' : 'in';
}

export const isWithin = (value: number, bounds: Bounds) =>
  rangeOf(value, bounds) === 'in';

export const isSameTarget = (a: Target, b: Target) =>
  Math.abs(a.min - b.min) < FLOATING_POINT_SLACK &&
  Math.abs(a.max - b.max) < FLOATING_POINT_SLACK;

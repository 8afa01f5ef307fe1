import { DAY } from '../time/zoned';

/** An exact canonical value at an instant. */
export interface Sample {
  time: number;
  value: number;
}

export const SLACK = 1e-9;

export const WEEK = 7 * DAY;

export const mean = (values: readonly number[]) =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

export const median = (values: readonly number[]) =>
  [...values].sort((a, b) => a - b)[values.length >> 1]!;

export const extremes = (values: readonly number[]) => ({
  low: values.reduce((a, b) => Math.min(a, b)),
  high: values.reduce((a, b) => Math.max(a, b)),
});

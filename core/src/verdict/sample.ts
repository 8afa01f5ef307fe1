/** An exact canonical value at an instant. */
export interface Sample {
  time: number;
  value: number;
}

export const SLACK = 1e-9;

export const mean = (values: readonly number[]) =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

export const extremes = (values: readonly number[]) => ({
  low: values.reduce((a, b) => Math.min(a, b)),
  high: values.reduce((a, b) => Math.max(a, b)),
});

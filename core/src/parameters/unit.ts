export interface Unit {
  /** Stored in settings and in a reading's `entered`. */
  id: string;
  /** Empty for pH. */
  label: string;
  /** The unit in words, for pickers and slip offers. */
  name: string;
  decimals: number;
  /** Shows 78 rather than 78.0. */
  dropsZeros?: boolean;
  /** Decimals for a reading that was typed in another unit. */
  convertedDecimals?: number;
  /** Too seldom printed by kits to explain a slip. */
  rare?: boolean;
  /** Read off some kits, though keepers think in the canonical unit. */
  kitOnly?: boolean;
  toCanonical(value: number): number;
  fromCanonical(value: number): number;
}

/** A unit of which `perCanonical` make one of the canonical unit. */
export const scaledUnit = (
  id: string,
  decimals: number,
  perCanonical = 1,
  details: Partial<Unit> = {},
): Unit => ({
  id,
  label: id,
  name: id,
  decimals,
  toCanonical: (value) => value / perCanonical,
  fromCanonical: (value) => value * perCanonical,
  ...details,
});

export const ppm = (decimals: number, details?: Partial<Unit>) =>
  scaledUnit('ppm', decimals, 1, { name: 'ppm (mg/L)', ...details });

export const microgramsPerLitre = (decimals: number, details?: Partial<Unit>) =>
  scaledUnit('µg/L', decimals, 1000, {
    name: 'µg/L (ppb)',
    dropsZeros: true,
    ...details,
  });

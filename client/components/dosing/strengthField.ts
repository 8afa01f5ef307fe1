import type { Parameter } from '@reef/core/parameters/catalogue';

/** Labels quote strengths in several units, so the field always names its own. */
export const strengthField = ({ label, canonicalUnit }: Parameter) => ({
  label: 'Strength',
  suffix: canonicalUnit,
  hint: `How much 1 ml raises ${label} in 100 L. For a label that gives it per US gallon, multiply by 0.03785.`,
});

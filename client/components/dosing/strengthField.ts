import type { Parameter } from '@reef/core/parameters/catalogue';

/** Labels quote strengths in several units, so the field always names its own. */
export const strengthField = ({ canonicalUnit }: Parameter) => ({
  label: 'Strength',
  suffix: canonicalUnit,
  hint: 'The rise from 1 ml in 100 L. If the label gives it for 1 ml in 1 US gallon, multiply by 0.03785.',
});

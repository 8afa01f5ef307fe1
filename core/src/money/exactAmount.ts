import type * as z from 'zod';
import { roundTo } from '../numbers/formatNumber';
import { minorDigits, type Money } from './amounts';

const MAX_AMOUNT = 1_000_000_000;

function amountProblem({ amount, currency }: Money) {
  if (amount > MAX_AMOUNT) return 'Enter at most 1,000,000,000';
  const digits = minorDigits(currency);
  if (roundTo(amount, digits) === amount) return undefined;
  return `${currency} has ${digits ? `at most ${digits}` : 'no'} decimals`;
}

/** For a form's `superRefine`: refuses an amount that would need rounding. */
export const exactAmount =
  <Field extends string>(field: Field) =>
  (
    values: Partial<Record<Field, number>> & { currency?: string },
    context: z.RefinementCtx,
  ) => {
    const amount: number | undefined = values[field];
    const { currency } = values;
    if (amount === undefined || !currency) return;
    const message = amountProblem({ amount, currency });
    if (message) context.addIssue({ code: 'custom', path: [field], message });
  };

import type { RecordData } from '../records/kinds';
import { totalsByCurrency, type Money } from './amounts';

type Expense = RecordData<'expense'>;

export interface CurrencyBreakdown {
  total: Money;
  /** Largest first. `share` runs from 0 to 1. */
  categories: { category: Expense['category']; sum: Money; share: number }[];
}

/** Totals by category, kept apart for each currency. */
export const breakDown = (expenses: readonly Expense[]): CurrencyBreakdown[] =>
  totalsByCurrency(expenses).map((total) => {
    const spent = expenses.filter((item) => item.currency === total.currency);
    const categories = [...new Set(spent.map((item) => item.category))]
      .flatMap((category) =>
        totalsByCurrency(
          spent.filter((item) => item.category === category),
        ).map((sum) => ({
          category,
          sum,
          share: total.amount ? sum.amount / total.amount : 0,
        })),
      )
      .sort((a, b) => b.sum.amount - a.sum.amount);
    return { total, categories };
  });

/** The `YYYY-MM` of a calendar date. */
export const monthOf = (date: string) => date.slice(0, 7);

export function shiftMonth(month: string, by: number) {
  const first = new Date(month);
  first.setUTCMonth(first.getUTCMonth() + by);
  return monthOf(first.toISOString());
}

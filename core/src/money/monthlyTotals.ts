import type { RecordData } from '../records/kinds';
import { totalsByCurrency, type Money } from './amounts';

type Expense = RecordData<'expense'>;

interface CurrencyBreakdown {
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

/** Newest first. */
export function byMonth<E extends Pick<Expense, 'date'>>(
  expenses: readonly E[],
) {
  const sorted = [...expenses].sort((a, b) => b.date.localeCompare(a.date));
  return [...new Set(sorted.map(({ date }) => monthOf(date)))].map((month) => ({
    month,
    expenses: sorted.filter(({ date }) => monthOf(date) === month),
  }));
}

import { defaultCurrency } from '@reef/core/money/currencies';
import { byMonth, monthOf } from '@reef/core/money/monthlyTotals';
import { getLocales } from 'expo-localization';
import { useState } from 'react';
import { useSettings } from './settings';
import { useStoreQuery } from './store';

export const useDefaultCurrency = () =>
  defaultCurrency(useSettings().currency, getLocales()[0]);

/** About a screenful; the oldest month among them is then made whole. */
const FIRST_ROWS = 6;
const MORE_ROWS = 40;

/** The newest months, each one whole so that its totals are true. */
export function useExpenseMonths(tankId: string | undefined) {
  const [limit, setLimit] = useState(FIRST_ROWS);
  const query = useStoreQuery(
    ['expense'],
    ['expenseMonths', tankId, limit],
    async (store) => {
      const oldest = (await store.list('expense', { tankId, limit })).at(-1);
      if (!oldest) return { months: [], count: 0, hasMore: false };
      const from = Date.parse(monthOf(oldest.date));
      const expenses = await store.list('expense', { tankId, from });
      const earlier = await store.list('expense', {
        tankId,
        to: from,
        limit: 1,
      });
      return {
        months: byMonth(expenses),
        count: expenses.length,
        hasMore: earlier.length > 0,
      };
    },
    { keepPrevious: true },
  );
  const { count = 0, hasMore } = query.data ?? {};
  return {
    query,
    showMore: hasMore ? () => setLimit(count + MORE_ROWS) : undefined,
  };
}

import { formatMoney } from '@reef/core/money/amounts';
import { EXPENSE_CATEGORY_NAMES } from '@reef/core/money/categories';
import { breakDown } from '@reef/core/money/monthlyTotals';
import type { RecordData } from '@reef/core/records/kinds';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ProgressBar } from '../ProgressBar';

export function MonthTotals({
  expenses,
}: {
  expenses: RecordData<'expense'>[];
}) {
  const currencies = breakDown(expenses);
  return (
    <Card testID="month-totals">
      {currencies.map(({ total, categories }) => (
        <View key={total.currency} className="gap-3">
          <View>
            <AppText variant="caption">
              {currencies.length > 1 ? `Spent in ${total.currency}` : 'Spent'}
            </AppText>
            <AppText variant="title">{formatMoney(total)}</AppText>
          </View>
          {categories.map(({ category, sum, share }) => (
            <View key={category} className="gap-1">
              <View className="flex-row justify-between gap-3">
                <AppText variant="label">
                  {EXPENSE_CATEGORY_NAMES[category]}
                </AppText>
                <AppText variant="label" colour="ink">
                  {formatMoney(sum)}
                </AppText>
              </View>
              <ProgressBar
                label={`Share of ${EXPENSE_CATEGORY_NAMES[category]}`}
                fraction={share}
              />
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}

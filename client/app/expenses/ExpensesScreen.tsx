import { monthText } from '@reef/core/time/dateText';
import Plus from 'lucide-react-native/icons/plus';
import Receipt from 'lucide-react-native/icons/receipt';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Segmented } from '@/components/Choices';
import { EmptyState } from '@/components/EmptyState';
import { ExpenseList } from '@/components/expenses/ExpenseList';
import { MonthTotals } from '@/components/expenses/MonthTotals';
import { Grid } from '@/components/Grid';
import { Loaded } from '@/components/Loaded';
import { ScanReceiptButton } from '@/components/receipts/ScanReceiptButton';
import { WaitingScans } from '@/components/receipts/WaitingScans';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useExpenseMonths } from '@/hooks/expenses';
import { useGo, useRouteTankId } from '@/hooks/navigation';
import { useIsWide } from '@/hooks/theme';

const SCOPES = [
  { value: false, label: 'This tank' },
  { value: true, label: 'All expenses' },
];

export function ExpensesScreen() {
  const tankId = useRouteTankId();
  const go = useGo();
  const [all, setAll] = useState(!tankId);
  const { query, showMore } = useExpenseMonths(all ? undefined : tankId);
  // On a phone no class can set the flex basis back to auto.
  const share = useIsWide() ? '' : 'flex-1';

  return (
    <Screen
      title="Expenses"
      eyebrow={all ? 'All tanks' : undefined}
      footer={
        <View className="flex-row gap-3 wide:justify-end">
          <ScanReceiptButton className={share} />
          <Button
            label="Add expense"
            icon={Plus}
            className={share}
            onPress={() => go.to('ExpenseForm', { tankId })}
          />
        </View>
      }
    >
      <WaitingScans />
      {!!tankId && (
        <Segmented
          label="Show"
          options={SCOPES}
          value={all}
          onChange={setAll}
        />
      )}
      <Loaded query={query}>
        {({ months }) =>
          months.length === 0 ? (
            <EmptyState
              icon={Receipt}
              title="No expenses yet"
              message="Add what you spend, and see each month's total by category."
            />
          ) : (
            months.map(({ month, expenses }) => (
              <Section key={month} title={monthText(month)}>
                <Grid columns={[1, 2]}>
                  <MonthTotals expenses={expenses} />
                  <ExpenseList expenses={expenses} nameTanks={all} />
                </Grid>
              </Section>
            ))
          )
        }
      </Loaded>
      {showMore && (
        <Button variant="plain" label="Show earlier" onPress={showMore} />
      )}
    </Screen>
  );
}

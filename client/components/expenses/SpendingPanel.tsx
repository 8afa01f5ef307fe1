import Receipt from 'lucide-react-native/icons/receipt';
import { View } from 'react-native';
import { useDefaultCurrency } from '@/hooks/expenses';
import { useGo } from '@/hooks/navigation';
import { useUpdateSettings } from '@/hooks/settings';
import { ListCard } from '../Card';
import { Select } from '../form/ChoiceFields';
import { Field } from '../form/Field';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { currencyOptions } from './currencyOptions';

export function SpendingPanel() {
  const go = useGo();
  const usual = useDefaultCurrency();
  const updateSettings = useUpdateSettings();
  return (
    <Section title="Spending">
      <ListCard>
        <View className="p-4">
          <Field label="Currency" hint="For new expenses and prices">
            <Select
              label="Currency"
              options={currencyOptions(usual)}
              value={usual}
              onChange={(currency) => updateSettings.mutate({ currency })}
            />
          </Field>
        </View>
        <ListRow
          icon={Receipt}
          tone="teal"
          title="All expenses"
          detail="Including those with no tank"
          onPress={() => go.to('AllExpenses')}
        />
      </ListCard>
    </Section>
  );
}

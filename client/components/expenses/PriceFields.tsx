import { type FieldPath, type FieldValues, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useDefaultCurrency } from '@/hooks/expenses';
import type { BoundField } from '@/hooks/forms';
import { SelectField } from '../form/ChoiceFields';
import { NumberField } from '../form/NumberField';
import { currencyOptions } from './currencyOptions';

/** An amount, beside the form's `currency` field. */
export function PriceFields<T extends FieldValues & { currency?: string }>(
  amount: BoundField<T>,
) {
  const currency = {
    control: amount.control,
    name: 'currency' as FieldPath<T>,
  };
  const usual = useDefaultCurrency();
  const chosen: string | undefined = useWatch(currency);
  return (
    <View className="flex-row gap-3">
      <View className="flex-[2]">
        <NumberField {...amount} />
      </View>
      <View className="flex-1">
        <SelectField
          {...currency}
          label="Currency"
          options={currencyOptions(chosen ?? usual)}
        />
      </View>
    </View>
  );
}

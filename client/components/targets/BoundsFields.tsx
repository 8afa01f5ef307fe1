import type { Unit } from '@reef/core/parameters/units';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { type TextInputProps, View } from 'react-native';
import { NumberField } from '../form/NumberField';

interface BoundsFieldsProps<T extends FieldValues> extends TextInputProps {
  control: Control<T>;
  names: [min: FieldPath<T>, max: FieldPath<T>];
  unit?: Unit;
}

export function BoundsFields<T extends FieldValues>({
  names,
  ...field
}: BoundsFieldsProps<T>) {
  return (
    <View className="flex-row gap-3">
      {names.map((name, index) => (
        <View key={name} className="flex-1">
          <NumberField
            {...field}
            name={name}
            label={index === 0 ? 'Minimum' : 'Maximum'}
          />
        </View>
      ))}
    </View>
  );
}

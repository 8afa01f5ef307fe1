import { View } from 'react-native';
import { AppText } from '../AppText';
import { RangeInput, type RangeInputProps } from './RangeInput';

export function StrengthSlider(props: Omit<RangeInputProps, 'label'>) {
  return (
    <View>
      <View className="flex-row items-baseline justify-between">
        <AppText variant="label">Strength</AppText>
        <AppText variant="heading">{props.value}</AppText>
      </View>
      <RangeInput label="Strength" {...props} />
    </View>
  );
}

import { View } from 'react-native';
import { AppText } from './AppText';

export function Fact({ label, value }: { label: string; value: string }) {
  return (
    <View>
      <AppText variant="caption">{label}</AppText>
      <AppText variant="strong">{value}</AppText>
    </View>
  );
}

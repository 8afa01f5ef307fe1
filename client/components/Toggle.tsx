import { View } from 'react-native';
import { PRESSABLE } from '@/lib/theme/tones';
import { AppText } from './AppText';
import { Checkable } from './Checkable';

interface ToggleProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so it is easy to hit. */
export function Toggle({ label, detail, value, onChange }: ToggleProps) {
  return (
    <Checkable
      role="switch"
      checked={value}
      onPress={() => onChange(!value)}
      className={`min-h-11 flex-row items-center gap-3 ${PRESSABLE}`}
    >
      <View className="flex-1">
        <AppText variant="strong">{label}</AppText>
        {!!detail && <AppText variant="caption">{detail}</AppText>}
      </View>
      <View
        className={`h-7 w-12 justify-center rounded-full px-0.5 ${value ? 'items-end bg-primary' : 'items-start bg-outline'}`}
      >
        <View className="h-6 w-6 rounded-full bg-card" />
      </View>
    </Checkable>
  );
}

import { View } from 'react-native';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import type { Look } from './looks';

/** A status in small type, after its icon. */
export function LookLine({ label, icon, tone }: Look) {
  return (
    <View className="flex-row gap-1.5">
      <View className="pt-px">
        <Icon icon={icon} colour={tone} size={14} />
      </View>
      <AppText variant="small" colour={tone} className="shrink">
        {label}
      </AppText>
    </View>
  );
}

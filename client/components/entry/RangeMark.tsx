import type { RangeStatus } from '@reef/core/parameters/targets';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { RANGE_LOOKS } from '../verdict/looks';

/** A range as an icon and a word, where a pill would take too much room. */
export function RangeMark({
  range,
  detail,
}: {
  range: RangeStatus;
  detail?: string;
}) {
  const { icon, label, tone } = RANGE_LOOKS[range];
  return (
    <View className="flex-row items-center gap-0.5">
      <Icon icon={icon} colour={tone} size={12} />
      <AppText variant="small" colour={tone} className="shrink">
        {detail ? `${label} · ${detail}` : label}
      </AppText>
    </View>
  );
}

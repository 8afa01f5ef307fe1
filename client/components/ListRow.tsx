import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { oneTap } from '@/lib/feedback/oneTap';
import { PRESSABLE, type Tone } from '@/lib/theme/tones';
import { AppText } from './AppText';
import { Icon, IconCircle } from './Icon';

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Pills and the like, under the text. */
  badges?: ReactNode;
  value?: string;
  onPress?: () => void;
  /** A control of its own, beside the pressable part. */
  action?: ReactNode;
  testID?: string;
}

const ROW = 'min-h-14 flex-1 flex-row items-center gap-3 px-4 py-3';

export function ListRow({
  title,
  detail,
  icon,
  tone,
  badges,
  value,
  onPress,
  action,
  testID,
}: ListRowProps) {
  const content = (
    <>
      {icon && <IconCircle icon={icon} tone={tone} />}
      <View className="flex-1">
        <AppText variant="strong">{title}</AppText>
        {!!detail && <AppText variant="caption">{detail}</AppText>}
        {badges && (
          <View className="flex-row flex-wrap gap-1.5 pt-1 web:empty:hidden">
            {badges}
          </View>
        )}
      </View>
      {!!value && (
        <AppText variant="strong" className="max-w-[50%] text-right">
          {value}
        </AppText>
      )}
      {onPress && !action && <Icon icon={ChevronRight} size={18} />}
    </>
  );
  return (
    <View testID={testID} className="flex-row items-center">
      {onPress ? (
        <Pressable
          role="button"
          onPress={oneTap(onPress)}
          className={`${ROW} ${PRESSABLE}`}
        >
          {content}
        </Pressable>
      ) : (
        <View className={ROW}>{content}</View>
      )}
      {action && <View className="flex-row items-center pr-3">{action}</View>}
    </View>
  );
}

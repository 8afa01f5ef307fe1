import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { type Tone, TONES } from '@/lib/theme/tones';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';

const ICONS: Partial<Record<Tone, LucideIcon>> = {
  bad: CircleAlert,
  warn: TriangleAlert,
  good: CircleCheck,
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'busy'>;
}

export function Notice({
  message,
  title,
  tone = 'primary',
  icon,
  action,
}: NoticeProps) {
  return (
    <View
      role={tone === 'bad' ? 'alert' : 'status'}
      className={`flex-row items-center gap-3 rounded-2xl px-4 py-3 ${TONES[tone].tint}`}
    >
      <Icon icon={icon ?? ICONS[tone] ?? Info} colour={tone} />
      <View className="flex-1">
        {!!title && (
          <AppText variant="strong" colour={tone}>
            {title}
          </AppText>
        )}
        <AppText variant="caption" colour="ink">
          {message}
        </AppText>
      </View>
      {action && (
        <Button variant="plain" compact className="-my-2 -mr-2" {...action} />
      )}
    </View>
  );
}

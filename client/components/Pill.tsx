import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { type Tone, TONES } from '@/lib/theme/tones';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** For a pill that sits on a tinted strip. */
  raised?: boolean;
}

export function Pill({ label, tone = 'muted', icon, raised }: PillProps) {
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 self-start rounded-full px-2.5 py-1 ${raised ? 'bg-card' : TONES[tone].tint}`}
    >
      {icon && <Icon icon={icon} colour={tone} size={13} />}
      <AppText variant="small" colour={tone} className="shrink">
        {label}
      </AppText>
    </View>
  );
}

import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { Tone } from '@/lib/theme/tones';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconCircle } from './Icon';

interface SectionLinkProps {
  title: string;
  detail?: string;
  icon: LucideIcon;
  tone?: Tone;
  onPress: () => void;
}

export function SectionLink({
  title,
  detail,
  icon,
  tone,
  onPress,
}: SectionLinkProps) {
  return (
    <Card flush onPress={onPress} className="grow">
      <View className="grow flex-row items-center gap-2.5 p-3">
        <IconCircle icon={icon} tone={tone} />
        <View className="flex-1">
          <AppText variant="label" colour="ink">
            {title}
          </AppText>
          {!!detail && <AppText variant="small">{detail}</AppText>}
        </View>
      </View>
    </Card>
  );
}

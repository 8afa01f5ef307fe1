import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useColours } from '@/hooks/theme';
import { type TextColour, type Tone, TONES } from '@/lib/theme/tones';

interface IconProps {
  icon: LucideIcon;
  colour?: TextColour;
  size?: number;
}

export function Icon({ icon: Glyph, colour = 'muted', size = 20 }: IconProps) {
  return (
    <View aria-hidden>
      <Glyph color={useColours()[colour]} size={size} />
    </View>
  );
}

interface IconCircleProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconCircle({
  icon,
  tone = 'primary',
  size = 36,
}: IconCircleProps) {
  return (
    <View
      className={`items-center justify-center rounded-full ${TONES[tone].tint}`}
      style={{ width: size, height: size }}
    >
      <Icon icon={icon} colour={tone} size={size / 2} />
    </View>
  );
}

import type { LucideIcon } from 'lucide-react-native';
import { Pressable } from 'react-native';
import { oneTap } from '@/lib/feedback/oneTap';
import { PRESSABLE, type TextColour } from '@/lib/theme/tones';
import { Icon } from './Icon';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  colour?: TextColour;
  onHeader?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  colour,
  onHeader,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={oneTap(onPress)}
      className={`h-11 w-11 items-center justify-center rounded-full ${onHeader ? 'bg-header-veil' : ''} ${PRESSABLE}`}
    >
      <Icon icon={icon} colour={onHeader ? 'on-header' : colour} />
    </Pressable>
  );
}

import type { LucideIcon } from 'lucide-react-native';
import type { Ref } from 'react';
import { ActivityIndicator, Pressable, type View } from 'react-native';
import { useColours } from '@/hooks/theme';
import { oneTap } from '@/lib/feedback/oneTap';
import { PRESSABLE } from '@/lib/theme/tones';
import { AppText } from './AppText';
import { Icon } from './Icon';

const VARIANTS = {
  primary: ['bg-primary px-5', 'on-primary'],
  secondary: ['bg-primary-tint px-4', 'primary'],
  danger: ['bg-bad-tint px-4', 'bad'],
  plain: ['px-3', 'primary'],
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  /** A fuller name for screen readers, where the label repeats in a list. */
  name?: string;
  busy?: boolean;
  disabled?: boolean;
  compact?: boolean;
  className?: string;
  ref?: Ref<View>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  name,
  busy,
  disabled,
  compact,
  className = '',
  ref,
}: ButtonProps) {
  const [ground, colour] = VARIANTS[variant];
  const colours = useColours();
  return (
    <Pressable
      ref={ref}
      role="button"
      aria-label={name}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={oneTap(onPress)}
      className={`flex-row items-center justify-center gap-2 rounded-xl py-2 ${compact ? 'min-h-11' : 'min-h-12'} ${ground} ${disabled ? 'opacity-50' : ''} ${PRESSABLE} ${className}`}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colours[colour]} />
      ) : (
        icon && <Icon icon={icon} colour={colour} size={18} />
      )}
      <AppText
        variant={compact ? 'label' : 'strong'}
        colour={colour}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Pressable>
  );
}

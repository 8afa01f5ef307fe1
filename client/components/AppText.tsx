import { Text, type TextProps } from 'react-native';
import { type TextColour, textClass } from '@/lib/theme/tones';

const VARIANTS = {
  hero: ['font-heavy text-4xl', 'ink'],
  title: ['font-heavy text-2xl', 'ink'],
  heading: ['font-heavy text-lg', 'ink'],
  strong: ['font-strong text-base', 'ink'],
  body: ['font-body text-base', 'ink'],
  label: ['font-strong text-sm', 'muted'],
  caption: ['font-body text-sm', 'muted'],
  small: ['font-strong text-xs', 'muted'],
  overline: ['font-heavy text-xs uppercase tracking-wider', 'muted'],
} as const;

export interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANTS;
  colour?: TextColour;
  /** Makes it a heading for screen readers. */
  level?: 1 | 2 | 3;
}

export function AppText({
  variant = 'body',
  colour,
  level,
  className = '',
  ...props
}: AppTextProps) {
  const [type, usualColour] = VARIANTS[variant];
  return (
    <Text
      {...(level && { role: 'heading', 'aria-level': level })}
      className={`min-w-0 ${type} ${textClass(colour ?? usualColour)} ${className}`}
      {...props}
    />
  );
}

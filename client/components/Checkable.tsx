import { Platform, Pressable, type PressableProps } from 'react-native';
import { oneTap } from '@/lib/feedback/oneTap';

interface CheckableProps extends Omit<PressableProps, 'onPress'> {
  role: 'radio' | 'checkbox' | 'switch' | 'button';
  checked: boolean;
  onPress: () => void;
}

/** A choice that Space works too: react-native-web gives that only to buttons. */
export function Checkable({ checked, onPress, ...props }: CheckableProps) {
  const isButton = props.role === 'button';
  const onKeyDown = (event: { key?: string; preventDefault(): void }) => {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  };
  return (
    <Pressable
      {...props}
      {...(Platform.OS === 'web' && !isButton && { onKeyDown })}
      aria-checked={isButton ? undefined : checked}
      // A choice may close its sheet; a switch may be flicked straight back.
      onPress={props.role === 'radio' ? oneTap(onPress) : () => onPress()}
    />
  );
}

import type { Ref } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { useColours } from '@/hooks/theme';
import { AppText } from '../AppText';

export const fieldBox = (invalid?: boolean) =>
  `min-h-12 flex-row items-center rounded-xl border bg-card ${invalid ? 'border-bad' : 'border-outline'}`;

interface InputProps extends TextInputProps {
  'aria-label': string;
  ref?: Ref<TextInput>;
  suffix?: string;
  invalid?: boolean;
}

export function Input({
  suffix,
  invalid,
  className = '',
  ...input
}: InputProps) {
  return (
    <View
      className={`${fieldBox(invalid)} web:outline-2 web:-outline-offset-1 web:outline-primary web:focus-within:outline`}
    >
      <TextInput
        aria-invalid={invalid}
        placeholderTextColor={useColours().muted}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={`min-w-0 flex-1 self-stretch px-3 py-2.5 font-body text-[16px] text-ink web:outline-none ${input.multiline ? 'min-h-24' : ''} ${className}`}
        {...input}
      />
      {!!suffix && (
        <AppText variant="label" className="pr-3">
          {suffix}
        </AppText>
      )}
    </View>
  );
}

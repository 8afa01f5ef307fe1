import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { useColours } from '@/hooks/theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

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
  secureTextEntry,
  className = '',
  ...input
}: InputProps) {
  const [revealed, setRevealed] = useState(false);
  return (
    <View
      className={`${fieldBox(invalid)} web:outline-2 web:-outline-offset-1 web:outline-primary web:focus-within:outline`}
    >
      <TextInput
        aria-invalid={invalid}
        secureTextEntry={secureTextEntry && !revealed}
        // Once shown, a secret must not reach a spelling service.
        autoCorrect={secureTextEntry ? false : undefined}
        placeholderTextColor={useColours().muted}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={`min-w-0 flex-1 self-stretch px-3 py-2.5 font-body text-[16px] text-ink web:outline-none ${input.multiline ? 'min-h-24' : ''} ${className}`}
        {...input}
      />
      {secureTextEntry && (
        <IconButton
          icon={revealed ? EyeOff : Eye}
          label={revealed ? 'Hide what is typed' : 'Show what is typed'}
          onPress={() => setRevealed(!revealed)}
        />
      )}
      {!!suffix && (
        <AppText variant="label" className="pr-3">
          {suffix}
        </AppText>
      )}
    </View>
  );
}

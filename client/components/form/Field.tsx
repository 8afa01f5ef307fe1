import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';

interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

export function Field({ label, hint, error, children }: FieldProps) {
  return (
    <View className="gap-1.5">
      <AppText variant="label">{label}</AppText>
      {children}
      {error ? (
        <AppText role="alert" variant="caption" colour="bad">
          {error}
        </AppText>
      ) : (
        !!hint && <AppText variant="caption">{hint}</AppText>
      )}
    </View>
  );
}

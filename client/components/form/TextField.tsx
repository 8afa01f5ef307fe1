import type { FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { type BoundField, useField } from '@/hooks/forms';
import { Field } from './Field';
import { Input } from './Input';

export function TextField<T extends FieldValues>({
  control,
  name,
  label,
  hint,
  ...input
}: BoundField<T> & TextInputProps) {
  const { value, error, onChange, attach } = useField<string, T>({
    control,
    name,
  });
  return (
    <Field label={label} hint={hint} error={error}>
      <Input
        {...input}
        ref={attach}
        aria-label={label}
        invalid={!!error}
        value={value ?? ''}
        onChangeText={(text) => onChange(text === '' ? undefined : text)}
      />
    </Field>
  );
}

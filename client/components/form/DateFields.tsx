import { format } from 'date-fns/format';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { type BoundField, useField } from '@/hooks/forms';
import { IconButton } from '../IconButton';
import { Field } from './Field';
import { MomentInput } from './MomentInput';

/** Holds `YYYY-MM-DD`. */
export function DateField<T extends FieldValues>({
  label,
  hint,
  optional,
  ...binding
}: BoundField<T> & { optional?: boolean }) {
  const { value, error, onChange } = useField<string, T>(binding);
  return (
    <Field label={label} hint={hint} error={error}>
      <View className="flex-row items-center">
        <View className="flex-1">
          <MomentInput
            mode="date"
            label={label}
            value={value}
            onChange={onChange}
            invalid={!!error}
          />
        </View>
        {optional && value !== undefined && (
          <IconButton
            icon={X}
            label={`Clear ${label.toLowerCase()}`}
            onPress={() => onChange(undefined)}
          />
        )}
      </View>
    </Field>
  );
}

interface DateTimeInputProps {
  /** An ISO instant. It is undefined while either half is blank. */
  value: string | undefined;
  onChange: (value: string | undefined) => void;
  invalid?: boolean;
}

export function DateTimeInput({
  value,
  onChange,
  invalid,
}: DateTimeInputProps) {
  const [typed, setTyped] = useState<{ date?: string; time?: string }>({});
  const halves = value
    ? { date: format(value, 'yyyy-MM-dd'), time: format(value, 'HH:mm') }
    : typed;
  const change = (half: typeof typed) => {
    const next = { ...halves, ...half };
    const moment = new Date(`${next.date}T${next.time}`);
    setTyped(next);
    onChange(next.date && next.time ? moment.toISOString() : undefined);
  };
  return (
    <View className="flex-row gap-3">
      <View className="flex-[4]">
        <MomentInput
          mode="date"
          label="Date"
          value={halves.date}
          onChange={(date) => change({ date })}
          invalid={invalid}
        />
      </View>
      <View className="flex-[3]">
        <MomentInput
          mode="time"
          label="Time"
          value={halves.time}
          onChange={(time) => change({ time })}
          invalid={invalid}
        />
      </View>
    </View>
  );
}

export function DateTimeField<T extends FieldValues>({
  label,
  hint,
  ...binding
}: BoundField<T>) {
  const { value, error, onChange } = useField<string, T>(binding);
  return (
    <Field
      label={label}
      hint={hint}
      error={error && (value ? error : 'Enter the date and the time')}
    >
      <DateTimeInput value={value} onChange={onChange} invalid={!!error} />
    </Field>
  );
}

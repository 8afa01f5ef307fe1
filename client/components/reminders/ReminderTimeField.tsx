import { DEFAULT_REMINDER_TIME } from '@reef/core/records/reminderTime';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { type BoundField, useField } from '@/hooks/forms';
import { Field } from '../form/Field';
import { MomentInput } from '../form/MomentInput';

/** Holds `HH:mm`; a blank means the default time. */
export function ReminderTimeField<T extends FieldValues>({
  label,
  hint,
  ...binding
}: BoundField<T>) {
  const { value, error, onChange } = useField<string, T>(binding);
  // A browser reports a half-typed time as blank, which must not be refilled.
  const [touched, setTouched] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <MomentInput
        mode="time"
        label={label}
        value={touched ? value : (value ?? DEFAULT_REMINDER_TIME)}
        onChange={(time) => {
          setTouched(true);
          onChange(time);
        }}
        invalid={!!error}
      />
    </Field>
  );
}

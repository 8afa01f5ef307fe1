import { useScheme } from '@/hooks/theme';
import { fieldBox } from './Input';
import type { MomentInputProps } from './momentProps';

export function MomentInput({
  label,
  mode,
  value,
  onChange,
  invalid,
}: MomentInputProps) {
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={invalid}
      max={mode === 'date' ? '9999-12-31' : undefined}
      value={value ?? ''}
      onChange={(event) => onChange(event.target.value || undefined)}
      style={{ colorScheme: useScheme() }}
      className={`w-full min-w-0 px-3 font-body text-base text-ink outline-primary ${fieldBox(invalid)}`}
    />
  );
}
